import IconBuildingSkyscraper from "@tabler/icons-react-native/IconBuildingSkyscraper";
import IconCurrentLocation from "@tabler/icons-react-native/IconCurrentLocation";
import IconGrid4x4 from "@tabler/icons-react-native/IconGrid4x4";
import IconWorldLatitude from "@tabler/icons-react-native/IconWorldLatitude";
import IconX from "@tabler/icons-react-native/IconX";
import { router, Stack } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Svg } from "react-native-svg";
import { useStore } from "zustand";

import { EarthMap, Pin } from "@/components/drawing/earth";
import { Stars } from "@/components/drawing/stars";
import { Button, IconButton, TextButton } from "@/components/ui/button";
import { Fact, FactGrid } from "@/components/ui/facts";
import { ListRow } from "@/components/ui/list-row";
import { ScrollScreen } from "@/components/ui/screen";
import { SettingsRow, SettingsSection } from "@/components/ui/settings";
import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/use-app";
import { usePlace, useStalePlaceAge } from "@/hooks/use-places";
import { formatCoordinates, formatNumber } from "@/lib/format";
import { haptics } from "@/lib/haptics";
import { isSamePlace, type Place, timeZoneOf } from "@/lib/places/place";
import { toLocator } from "@skyglint/astro/geometry/locator";

import { LocationProblem, useLocateDevice } from "./device-location";

const VIEW_WITH_NO_PLACE = { latDeg: 20, lonDeg: 0 };

function describeSource(place: Place | null, staleAge: string | null): string {
  if (!place) return "The sky and its passes depend on where you stand.";
  if (place.source === "manual") return "Check-ins need your phone’s own location.";
  return staleAge
    ? `Your phone was here ${staleAge}. Check-ins need its present location.`
    : "From your phone, while Skyglint is open.";
}

/** A zone at sea has a name such as "Etc/GMT+2", whose sign is the reverse of the usual one. */
function nameTimeZone(timeZone: string): string {
  return timeZone.startsWith("Etc/") ? "Nautical time" : timeZone.replaceAll("_", " ");
}

function CurrentPlace({ place }: { place: Place | null }): ReactNode {
  const staleAge = useStalePlaceAge();
  const timeZone = place && timeZoneOf(place);
  return (
    <View className="gap-3">
      <View aria-hidden className="-mt-4 -mb-2 aspect-[2/1] w-full">
        <Svg width="100%" height="100%" viewBox="-200 -100 400 200">
          <Stars width={400} height={200} count={40} />
          <EarthMap centre={place?.observer ?? VIEW_WITH_NO_PLACE} radius={80} />
          {place && <Pin scale={0.8} />}
        </Svg>
      </View>
      <View className="gap-1">
        <Text variant="figure" role="heading" className="text-center">
          {staleAge ? "Last known location" : (place?.label ?? "No location yet")}
        </Text>
        <Text variant="muted" className="text-center">
          {describeSource(place, staleAge)}
        </Text>
      </View>
      {place && (
        <FactGrid>
          <Fact
            mono
            label="Coordinates"
            value={formatCoordinates(place.observer)}
            className="w-auto grow"
          />
          <Fact mono label="Locator" value={toLocator(place.observer)} className="w-auto" />
          {timeZone && (
            <Fact label="Time zone" value={nameTimeZone(timeZone)} className="w-auto grow" />
          )}
          {timeZone && (
            <Fact
              label="Height"
              value={`${formatNumber(place.observer.heightM)} m`}
              className="w-auto"
            />
          )}
        </FactGrid>
      )}
    </View>
  );
}

function renderDoneButton(): ReactNode {
  return <TextButton label="Done" onPress={router.back} />;
}

function DeviceLocation({ place }: { place: Place | null }): ReactNode {
  const { locate, busy, problem } = useLocateDevice(haptics.success);
  const isStale = useStalePlaceAge() !== null;
  if (place?.source === "device" && !isStale)
    return place.approximate && <LocationProblem problem="approximate" />;
  return (
    <>
      {problem && <LocationProblem problem={problem} />}
      <Button
        variant={place?.source === "manual" ? "secondary" : "primary"}
        icon={IconCurrentLocation}
        label="Use my phone’s location"
        busy={busy}
        onPress={locate}
      />
    </>
  );
}

/** Shows nothing until there is another place to switch to. */
function RecentPlaces({ current }: { current: Place | null }): ReactNode {
  const { places } = useApp();
  const recent = useStore(places, (state) => state.recent);
  const others = recent.filter(
    (place) => current?.source !== "manual" || !isSamePlace(place, current),
  );
  if (others.length === 0) return null;

  function switchTo(place: Place): void {
    places.setManual(place);
    haptics.success();
  }

  return (
    <SettingsSection title="Recent places">
      {others.map((place) => (
        <ListRow
          key={`${place.observer.latDeg},${place.observer.lonDeg}`}
          title={place.label}
          facts={place.region}
          onPress={() => switchTo(place)}
          actions={
            <IconButton
              icon={IconX}
              label={`Remove ${place.label}`}
              colour="muted"
              onPress={() => places.removeRecent(place)}
            />
          }
        />
      ))}
    </SettingsSection>
  );
}

export function LocationScreen(): ReactNode {
  const place = usePlace();
  const chosenLabel = useStore(useApp().places, ({ manual }) => manual?.label);
  return (
    // Each choice starts again at the top, where its map shows that it was taken.
    <ScrollScreen key={chosenLabel}>
      <Stack.Screen
        options={{ title: "Location", headerRight: place ? renderDoneButton : undefined }}
      />
      <View className="gap-3">
        <CurrentPlace place={place} />
        <DeviceLocation place={place} />
      </View>
      <RecentPlaces current={place} />
      <SettingsSection title="Choose a place">
        <SettingsRow
          icon={IconBuildingSkyscraper}
          label="Find a city"
          onPress={() => router.push("/location/city")}
        />
        <SettingsRow
          icon={IconWorldLatitude}
          label="Enter coordinates"
          onPress={() => router.push("/location/coordinates")}
        />
        <SettingsRow
          icon={IconGrid4x4}
          label="Enter a locator"
          description="The grid square that radio amateurs use"
          onPress={() => router.push("/location/locator")}
        />
      </SettingsSection>
    </ScrollScreen>
  );
}
