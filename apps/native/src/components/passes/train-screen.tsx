import IconLineDotted from "@tabler/icons-react-native/IconLineDotted";
import IconMapPin from "@tabler/icons-react-native/IconMapPin";
import { groupBy } from "es-toolkit";
import { router, Stack } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, G } from "react-native-svg";

import { CatalogMissing } from "@/components/catalog/sync-status";
import { Stars } from "@/components/drawing/stars";
import { Banner } from "@/components/ui/banner";
import { TextButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { SkeletonRows } from "@/components/ui/loading";
import { ScrollScreen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { SettingsSection } from "@/components/ui/settings";
import { Text } from "@/components/ui/text";
import { useCatalog } from "@/hooks/use-catalog";
import { useNow, useStartOf, useTimeFormat } from "@/hooks/use-clock";
import { useColour } from "@/hooks/use-colours";
import { useOpenTab } from "@/hooks/use-navigation";
import { useLimitingMagnitude } from "@/hooks/use-passes";
import { usePlace } from "@/hooks/use-places";
import { useSlicedWork } from "@/hooks/use-sliced-work";
import type { Catalog } from "@/lib/catalog/catalog";
import { describeSpread, describeTrain } from "@/lib/catalog/describe-object";
import {
  type Batch,
  findBatchOf,
  findLongestTrain,
  findTrainOf,
  type Train,
} from "@/lib/catalog/trains";
import { dropEndedSightings } from "@/lib/passes/sightings";
import { listNextTrainSightings } from "@/lib/passes/train-sightings";
import type { Observer } from "@skyglint/astro/geometry/frames";
import { HOUR_MS, MINUTE_MS } from "@skyglint/astro/time";

import { PlaceLine } from "./place-line";
import { SightingRow } from "./sighting-row";

const SKY = { width: 360, height: 110 };

/** Its members along an arc of the sky, spaced as they really are. */
function TrainDrawing({ train: { behindMs, lengthMs } }: { train: Train }): ReactNode {
  const glint = useColour("glint");
  const { width, height } = SKY;
  const dots = behindMs.map((ms, place) => {
    const share = ms / (lengthMs || 1);
    return { place, cx: (0.42 - 0.84 * share) * width, cy: (0.7 * share ** 2 - 0.33) * height };
  });
  return (
    <View aria-hidden style={{ aspectRatio: width / height }}>
      <Svg width="100%" height="100%" viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
        <Stars {...SKY} count={45} />
        {dots.map(({ place, ...centre }) => (
          <G key={place} fill={glint}>
            <Circle {...centre} r={5} opacity={0.12} />
            <Circle {...centre} r={1.8} />
          </G>
        ))}
      </Svg>
    </View>
  );
}

interface NextSightingsProps {
  catalog: Catalog;
  batch: Batch;
  observer: Observer;
}

function NextSightings({ catalog, batch, observer }: NextSightingsProps): ReactNode {
  const times = useTimeFormat();
  const nowMs = useNow(MINUTE_MS);
  const query = { observer, fromMs: useStartOf(HOUR_MS), maxMagnitude: useLimitingMagnitude() };
  const { result = [], isDone } = useSlicedWork(listNextTrainSightings, [catalog, batch, query]);
  const coming = dropEndedSightings(result, nowMs);
  if (coming.length === 0) {
    return isDone ? (
      <Banner message="Not from here in the next two weeks. It comes over only by day, in the Earth’s shadow or too faint for your sky." />
    ) : (
      <Card className="p-0">
        <SkeletonRows count={2} />
      </Card>
    );
  }

  const days = groupBy(coming, ({ fromMs }) => times.day(fromMs, nowMs));
  return Object.entries(days).map(([day, sightings]) => (
    <SettingsSection key={day} title={day}>
      {sightings.map((sighting) => (
        <SightingRow key={sighting.fromMs} sighting={sighting} isNamed={false} />
      ))}
    </SettingsSection>
  ));
}

/** The train that an object is in, or else the longest of its launch. */
export function TrainScreen({ noradId }: { noradId: number }): ReactNode {
  const catalog = useCatalog();
  const place = usePlace();
  const nowMs = useNow(HOUR_MS);
  const openTab = useOpenTab();
  if (!catalog) return <CatalogMissing />;

  const batch = findBatchOf(catalog, noradId, nowMs);
  const train =
    batch && (findTrainOf(catalog, noradId, nowMs) ?? findLongestTrain(catalog, batch, nowMs));
  if (!batch || !train) {
    return (
      <EmptyState
        icon={IconLineDotted}
        title="No train here"
        message="Its satellites have spread out, or have been given new numbers."
        action={{ label: "Search for trains", onPress: () => router.replace("/search") }}
      />
    );
  }

  const headerRight = () => (
    <TextButton
      label="Show on the Globe"
      onPress={() => openTab(`/?train=${train.leaderId}&at=now`)}
    />
  );
  return (
    <ScrollScreen className="pt-0">
      <Stack.Screen options={{ headerRight }} />
      <View className="gap-2">
        <TrainDrawing train={train} />
        <Text variant="title" role="heading">
          {train.name}
        </Text>
        <Text variant="row">{describeTrain(train)}.</Text>
        <Text variant="muted">{describeSpread(train)}</Text>
      </View>
      <Section title="When to see it">
        <PlaceLine />
        {place ? (
          <NextSightings catalog={catalog} batch={batch} observer={place.observer} />
        ) : (
          <Banner
            icon={IconMapPin}
            message="That depends on where you are."
            action={{ label: "Set location", onPress: () => router.push("/location") }}
          />
        )}
      </Section>
    </ScrollScreen>
  );
}
