import IconBuildingSkyscraper from "@tabler/icons-react-native/IconBuildingSkyscraper";
import IconCurrentLocation from "@tabler/icons-react-native/IconCurrentLocation";
import IconGrid4x4 from "@tabler/icons-react-native/IconGrid4x4";
import IconWorldLatitude from "@tabler/icons-react-native/IconWorldLatitude";
import { router, Stack } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { SettingsRow } from "@/components/ui/settings-row";
import { SettingsSection } from "@/components/ui/settings-section";
import { TextButton } from "@/components/ui/text-button";
import { usePlace, useStalePlaceAge } from "@/hooks/use-places";
import { haptics } from "@/lib/haptics";
import type { Place } from "@/lib/places/place";

import { CurrentPlace } from "./current-place";
import { LocationProblem } from "./location-problem";
import { useLocateDevice } from "./use-locate-device";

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

export function LocationScreen(): ReactNode {
  const place = usePlace();
  return (
    <ScrollScreen>
      <Stack.Screen
        options={{ title: "Location", headerRight: place ? renderDoneButton : undefined }}
      />
      <View className="gap-3">
        <CurrentPlace place={place} />
        <DeviceLocation place={place} />
      </View>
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
