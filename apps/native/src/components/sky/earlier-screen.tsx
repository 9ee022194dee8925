import IconFocus2 from "@tabler/icons-react-native/IconFocus2";
import IconHistory from "@tabler/icons-react-native/IconHistory";
import { upperFirst } from "es-toolkit";
import { router, Stack } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { CatalogMissing } from "@/components/catalog/sync-status";
import { PlaceLine } from "@/components/passes/place-line";
import { PlaceNeeded } from "@/components/places/device-location";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { PickerField } from "@/components/ui/picker-field";
import { ScrollScreen } from "@/components/ui/screen";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { SettingsRow } from "@/components/ui/settings";
import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/use-app";
import { useCatalog } from "@/hooks/use-catalog";
import { useTimeFormat } from "@/hooks/use-clock";
import { useLimitingMagnitude } from "@/hooks/use-passes";
import { usePlace } from "@/hooks/use-places";
import { useHasMotion, usePointingSensors } from "@/hooks/use-sky";
import type { Catalog } from "@/lib/catalog/catalog";
import { haptics } from "@/lib/haptics";
import { describeSkyPoint } from "@/lib/passes/describe-sighting";
import { listEarlierTimes, PLACES_IN_SKY } from "@/lib/sky/earlier";
import type { Observer } from "@skyglint/astro/geometry/frames";
import { type SkyPoint, toSkyPoint } from "@skyglint/astro/geometry/vectors";

import { EarlierAnswers } from "./earlier-answers";

const NO_TIME = { label: "Choose a time", value: undefined };
const SHAPES = [
  { label: "One light", value: false },
  { label: "A line of lights", value: true },
];

interface PointingCardProps {
  observer: Observer;
  onPoint(where: SkyPoint): void;
  onCancel(): void;
}

function PointingCard({ observer, onPoint, onCancel }: PointingCardProps): ReactNode {
  const { pointing } = useApp();
  usePointingSensors(observer);
  const aim = useStore(pointing, ({ axes }) =>
    axes && axes.forward[2] > 0 ? describeSkyPoint(toSkyPoint(axes.forward)) : null,
  );

  function confirm(): void {
    const { axes } = pointing.getState();
    if (!axes) return;
    haptics.success();
    onPoint(toSkyPoint(axes.forward));
  }

  return (
    <Card className="gap-3 pt-8">
      <Text variant="figure" className="text-center">
        {upperFirst(aim ?? "raise the phone")}
      </Text>
      <Text variant="muted" className="pb-3 text-center">
        Aim at where the light was, as if to take its picture.
      </Text>
      <Button label="It was there" disabled={aim === null} onPress={confirm} />
      <Button label="Cancel" variant="plain" onPress={onCancel} />
    </Card>
  );
}

function Earlier({ catalog, observer }: { catalog: Catalog; observer: Observer }): ReactNode {
  // Fixed while the screen is open, so that "the last ten minutes" does not slip past the answer.
  const [openedAtMs] = useState(useApp().clock.nowMs);
  const times = listEarlierTimes(observer, useTimeFormat(), openedAtMs);
  const maxMagnitude = useLimitingMagnitude();
  const hasMotion = useHasMotion();
  const [fromMs, setFromMs] = useState<number>();
  const [where, setWhere] = useState<SkyPoint | null>(null);
  const [isLine, setIsLine] = useState(false);
  const [isPointing, setIsPointing] = useState(false);

  const span = times.find(({ value }) => value.fromMs === fromMs)?.value;
  const isPointed = where && !PLACES_IN_SKY.some(({ value }) => value === where);
  const pointed = isPointed ? [{ label: upperFirst(describeSkyPoint(where)), value: where }] : [];

  function point(aim: SkyPoint): void {
    setWhere(aim);
    setIsPointing(false);
  }

  if (isPointing) {
    return (
      <PointingCard observer={observer} onPoint={point} onCancel={() => setIsPointing(false)} />
    );
  }
  return (
    <>
      <View className="gap-3">
        <SegmentedControl options={SHAPES} value={isLine} onChange={setIsLine} />
        <PickerField
          label="When"
          options={span ? times : [NO_TIME, ...times]}
          value={span}
          onChange={(chosen) => setFromMs(chosen?.fromMs)}
        />
        <View className="flex-row items-end gap-2">
          <PickerField
            label="Where"
            options={[...pointed, ...PLACES_IN_SKY]}
            value={where}
            onChange={setWhere}
            className="flex-1"
          />
          {hasMotion && (
            <Button
              label="Point"
              variant="secondary"
              icon={IconFocus2}
              onPress={() => setIsPointing(true)}
              className="px-3"
            />
          )}
        </View>
      </View>
      {span ? (
        <EarlierAnswers
          catalog={catalog}
          observation={{ ...span, observer, where, isLine, maxMagnitude }}
        />
      ) : (
        <Text variant="muted">
          Roughly will do. Skyglint looks back at which satellites crossed your sky.
        </Text>
      )}
      <PlaceLine />
    </>
  );
}

/** In the Sky's answers, and in Tonight too, for a phone that has no Sky. */
export function EarlierRow(): ReactNode {
  return (
    <SettingsRow
      icon={IconHistory}
      label="I saw something earlier"
      onPress={() => router.push("/earlier")}
    />
  );
}

export function EarlierScreen(): ReactNode {
  const catalog = useCatalog();
  const place = usePlace();
  const missing = catalog ? <PlaceNeeded /> : <CatalogMissing />;
  return (
    <ScrollScreen>
      <Stack.Screen options={{ title: "What did you see?" }} />
      {catalog && place ? <Earlier catalog={catalog} observer={place.observer} /> : missing}
    </ScrollScreen>
  );
}
