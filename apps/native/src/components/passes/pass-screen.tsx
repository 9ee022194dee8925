import IconCalendarPlus from "@tabler/icons-react-native/IconCalendarPlus";
import IconSatellite from "@tabler/icons-react-native/IconSatellite";
import IconShare2 from "@tabler/icons-react-native/IconShare2";
import { clamp } from "es-toolkit";
import { router, Stack } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { RemindButton } from "@/components/notifications/reminder-controls";
import { RadioRow } from "@/components/radio/radio-row";
import { FindInSkyButton } from "@/components/sky/find-in-sky-button";
import { ViewButtons } from "@/components/time/view-buttons";
import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/list-row";
import { ScrollScreen } from "@/components/ui/screen";
import { SettingsRow } from "@/components/ui/settings";
import { useApp } from "@/hooks/use-app";
import { useCatalog } from "@/hooks/use-catalog";
import { useClockValue, useNow, useTimeFormat } from "@/hooks/use-clock";
import { useKeepAwake } from "@/hooks/use-focus";
import { useLimitingMagnitude, useObjectPass } from "@/hooks/use-passes";
import { useSlicedWork } from "@/hooks/use-sliced-work";
import { type Catalog, shortNameOf } from "@/lib/catalog/catalog";
import { type PassKey, routeOfPass } from "@/lib/passes/identity";
import { describeNextSighting } from "@/lib/passes/next-sighting";
import {
  describeSteps,
  needsScreenAwake,
  stageForWatcher,
  type PassWithSighting,
} from "@/lib/passes/pass-status";
import type { ObjectPass, ObservedObject } from "@/lib/passes/passes";
import { createCalendarEvent } from "@/lib/passes/share";
import { nakedEyeSightingOf, type ObjectSighting } from "@/lib/passes/sightings";
import { addFollowers } from "@/lib/passes/train-sightings";
import { toast } from "@/lib/toast";
import { MINUTE_MS, SECOND_MS } from "@skyglint/astro/time";

import { PassChart } from "./pass-chart";
import { PassFigures } from "./pass-figures";
import { PassHeader } from "./pass-header";
import { NextPassButton, PassMissing, StaleBanners } from "./pass-states";
import { ShareSheet } from "./share-sheet";
import { useNextSighting } from "./use-predictions";

/** What the eye can see of a pass. If the object leads a train, that is the whole train. */
function useSighting(catalog: Catalog, pass: ObjectPass): ObjectSighting | null {
  const own = nakedEyeSightingOf(pass);
  const maxMagnitude = useLimitingMagnitude();
  return useSlicedWork(addFollowers, own && [catalog, own, maxMagnitude]).result ?? own;
}

/** Leads on from a pass that has nothing, or nothing more, to see. */
function NextButton({ object, isOver }: { object: ObservedObject; isOver: boolean }): ReactNode {
  const next = useNextSighting(object);
  const nowMs = useNow(MINUTE_MS);
  const times = useTimeFormat();
  if (!next) return null;
  if (typeof next === "string")
    return isOver && <NextPassButton object={object} routeOf={routeOfPass} />;
  return (
    <Button
      label={describeNextSighting(next, times, nowMs).headline}
      onPress={() => router.replace(routeOfPass(next))}
    />
  );
}

function Steps({ sighting }: { sighting: ObjectSighting }): ReactNode {
  return (
    <RowGroup>
      {describeSteps(sighting, useTimeFormat()).map(({ headline, detail }) => (
        <SettingsRow key={headline} label={headline} description={detail} />
      ))}
    </RowGroup>
  );
}

function CalendarRow(watched: PassWithSighting): ReactNode {
  const { system } = useApp();
  const times = useTimeFormat();

  async function addToCalendar(): Promise<void> {
    const isAllowed = await system.editCalendarEvent(createCalendarEvent(watched, times));
    if (isAllowed) return;
    toast.info("Calendar access is off", { label: "Settings", onPress: system.openSettings });
  }

  return (
    <SettingsRow
      icon={IconCalendarPlus}
      label="Add to calendar"
      onPress={() => addToCalendar().catch(() => toast.error("Could not open your calendar"))}
    />
  );
}

/** A moment that is surely within the sighting, as near as can be to its highest. */
function findBestMs({ peakMs, sighting }: ObjectPass): number {
  if (!sighting) return peakMs;
  return clamp(sighting.highestMs, sighting.fromMs + SECOND_MS, sighting.toMs - SECOND_MS);
}

function PassSections({ catalog, pass }: { catalog: Catalog; pass: ObjectPass }): ReactNode {
  const { noradId } = pass;
  const sighting = useSighting(catalog, pass);
  const watched = { pass, sighting };
  const stage = useClockValue((nowMs) => stageForWatcher(watched, nowMs));
  const hasLeaderGone = useClockValue((nowMs) => sighting !== null && nowMs >= sighting.toMs);
  const [isSharing, setIsSharing] = useState(false);
  const name = sighting?.train?.name ?? shortNameOf(pass);
  const variant = sighting ? "primary" : "secondary";

  useKeepAwake(useClockValue((nowMs) => needsScreenAwake(watched, nowMs)));

  return (
    <View className="flex-1">
      <Stack.Screen options={{ title: name }} />
      <PassHeader {...watched} />
      <ScrollScreen className="gap-3 pt-2">
        <StaleBanners object={pass} />
        <PassChart {...watched} isLive={stage === "up"} />
        {(!sighting || stage === "over") && <NextButton object={pass} isOver={stage === "over"} />}
        {stage === "coming" && <RemindButton subject={{ kind: "pass", pass }} variant={variant} />}
        {stage === "up" && !hasLeaderGone && (
          <FindInSkyButton noradId={noradId} variant={variant} />
        )}
        {sighting && <Steps sighting={sighting} />}
        {stage !== "up" && <ViewButtons noradId={noradId} timeMs={findBestMs(pass)} isUp />}
        <RowGroup>
          {sighting && (
            <SettingsRow icon={IconShare2} label="Share" onPress={() => setIsSharing(true)} />
          )}
          {stage === "coming" && pass.setMs !== null && <CalendarRow {...watched} />}
          <SettingsRow
            icon={IconSatellite}
            label={sighting?.train ? "About this train" : `About ${name}`}
            onPress={() =>
              router.push(sighting?.train ? `/train/${noradId}` : `/object/${noradId}`)
            }
          />
        </RowGroup>
        <PassFigures pass={pass} />
        {stage !== "over" && <RadioRow passKey={pass} />}
      </ScrollScreen>
      {sighting && isSharing && (
        <ShareSheet sighting={sighting} onClose={() => setIsSharing(false)} />
      )}
    </View>
  );
}

export function PassScreen({ passKey }: { passKey: PassKey }): ReactNode {
  const catalog = useCatalog();
  const pass = useObjectPass(passKey);

  if (!catalog || !pass) return <PassMissing noradId={passKey.noradId} />;
  return <PassSections catalog={catalog} pass={pass} />;
}
