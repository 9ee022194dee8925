import IconAlertTriangle from "@tabler/icons-react-native/IconAlertTriangle";
import IconMap from "@tabler/icons-react-native/IconMap";
import IconSatelliteOff from "@tabler/icons-react-native/IconSatelliteOff";
import { router, Stack } from "expo-router";
import type { ReactNode } from "react";
import { Platform, View } from "react-native";

import { CatalogMissing } from "@/components/catalog/sync-status";
import { RemindButton } from "@/components/notifications/reminder-controls";
import { PlaceNeeded, StalePlaceBanner } from "@/components/places/device-location";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Fact, FactGrid } from "@/components/ui/facts";
import { ScrollScreen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/use-app";
import { useCatalog } from "@/hooks/use-catalog";
import { useClockValue, useNow, useTimeFormat } from "@/hooks/use-clock";
import { useKeepAwake } from "@/hooks/use-focus";
import { usePlace } from "@/hooks/use-places";
import {
  BODY_NAMES,
  describeViewpoint,
  formatTransitLength,
  formatTransitTime,
  nameTransit,
  toMapsUrl,
  warnOfSun,
} from "@/lib/events/describe-transit";
import { findObjectTransit, type ObjectTransit, type TransitKey } from "@/lib/events/transits";
import {
  formatCoordinates,
  formatCountdown,
  formatDegrees,
  formatDistance,
  formatRelative,
} from "@/lib/format";
import { formatBearing } from "@/lib/passes/format";
import { toast } from "@/lib/toast";
import { HOUR_MS, MINUTE_MS } from "@skyglint/astro/time";

import { TransitPicture } from "./transit-disc";

/** Someone at a camera counts down by the screen, with no hand free to wake it. */
const AWAKE_BEFORE_MS = 10 * MINUTE_MS;

function TransitTime({ transit }: { transit: ObjectTransit }): ReactNode {
  const times = useTimeFormat();
  const nowMs = useNow();
  const leftMs = transit.atMs - nowMs;
  useKeepAwake(leftMs > 0 && leftMs < AWAKE_BEFORE_MS);

  return (
    <View accessible role="timer" className="items-center gap-1">
      <Text variant="title" className="text-center">
        {formatTransitTime(transit, times)}
      </Text>
      <Text variant="muted" className="text-center">
        {`${times.day(transit.atMs, nowMs)}, for ${formatTransitLength(transit)}\nSeen from ${describeViewpoint(transit)}`}
      </Text>
      {leftMs <= 0 && <Text>{`Ended ${formatRelative(transit.atMs, nowMs)}`}</Text>}
      {leftMs > 0 && leftMs < HOUR_MS && (
        <Text variant="figure" className="text-glint font-mono">
          {formatCountdown(leftMs)}
        </Text>
      )}
    </View>
  );
}

function ViewpointSection({ transit }: { transit: ObjectTransit }): ReactNode {
  const { system } = useApp();
  const { centre, distanceKm, bearingDeg, stripWidthKm } = transit;

  function openMaps(): void {
    const url = toMapsUrl(transit, Platform.OS === "ios");
    system.openUrl(url).catch(() => toast.error("No maps app could open this place"));
  }

  return (
    <Section title="Where to stand">
      <Text>
        {`It shows only from a strip of ground ${formatDistance(stripWidthKm)} wide, and best from its centre line. That line can shift by kilometres from day to day, and by far more if the station fires its engines, so look again on the last day.`}
      </Text>
      <FactGrid>
        <Fact label="To the centre line" value={formatDistance(distanceKm)} />
        <Fact label="Bearing" value={formatBearing(bearingDeg)} />
        <Fact
          label="Its nearest point"
          value={formatCoordinates(centre, 4)}
          mono
          className="w-full"
        />
      </FactGrid>
      <Button label="Open in a maps app" icon={IconMap} variant="secondary" onPress={openMaps} />
    </Section>
  );
}

function TransitSections({ transit }: { transit: ObjectTransit }): ReactNode {
  const { body, atMs, azimuthDeg, elevationDeg, rangeKm } = transit;
  const warning = warnOfSun(transit);
  const isComing = useClockValue((nowMs) => nowMs < atMs);
  return (
    <ScrollScreen>
      <Stack.Screen options={{ title: nameTransit(transit) }} />
      <View className="gap-3">
        {warning !== null && <Banner icon={IconAlertTriangle} tone="danger" message={warning} />}
        <StalePlaceBanner />
        <TransitTime transit={transit} />
        <TransitPicture transit={transit} />
        {isComing && <RemindButton subject={{ kind: "transit", transit }} />}
      </View>
      <ViewpointSection transit={transit} />
      <Section title="Where to aim">
        <FactGrid>
          <Fact label={`Height of the ${BODY_NAMES[body]}`} value={formatDegrees(elevationDeg)} />
          <Fact label="Direction" value={formatBearing(azimuthDeg)} />
          <Fact
            label="Distance to the station"
            value={formatDistance(rangeKm)}
            className="w-full"
          />
        </FactGrid>
      </Section>
    </ScrollScreen>
  );
}

export function TransitScreen({ noradId, body, atMs }: TransitKey): ReactNode {
  const catalog = useCatalog();
  const place = usePlace();
  if (!catalog) return <CatalogMissing />;
  if (!place) return <PlaceNeeded />;

  const transit = findObjectTransit(catalog, { noradId, body, atMs }, place.observer);
  if (transit) return <TransitSections transit={transit} />;
  return (
    <EmptyState
      icon={IconSatelliteOff}
      title="No crossing near here"
      message="The orbit or your location has changed, and it cannot be seen from nearby."
      action={{ label: "See the others", onPress: () => router.replace(`/object/${noradId}`) }}
    />
  );
}
