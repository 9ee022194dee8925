import { compact } from "es-toolkit";
import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { ReminderBell } from "@/components/notifications/reminder-controls";
import { Badge } from "@/components/ui/badge";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useTimeFormat } from "@/hooks/use-clock";
import { twMerge } from "@/lib/classes";
import { formatCount, formatDegrees } from "@/lib/format";
import { routeOfRadio } from "@/lib/passes/identity";
import { stageOfPass } from "@/lib/passes/passes";
import { roundToChannel } from "@/lib/radio/dials";
import { formatMegahertz } from "@/lib/radio/format";
import { KIND_LABELS } from "@/lib/radio/planner";
import { tuneToMiddle } from "@/lib/radio/tuning";
import type { RadioWindow, TimetableEntry } from "@/lib/radio/week";
import type { TimeFormat } from "@/lib/time-format";
import { findKind, type Transmitter } from "@skyglint/api/radio";
import { DAY_MS } from "@skyglint/astro/time";

interface PlannerRowProps {
  entry: TimetableEntry;
  nowMs: number;
}

function nameMode(transmitter: Transmitter): string | null {
  const kind = findKind(transmitter);
  return kind === "other" ? transmitter.mode : KIND_LABELS[kind];
}

/** Where to listen: a repeater's nearest channel, or the middle of a transponder's band. */
function formatFrequency(transmitter: Transmitter): string | null {
  const { downlink } = tuneToMiddle(transmitter);
  if (downlink === null) return null;
  return formatMegahertz(findKind(transmitter) === "fm" ? roundToChannel(downlink) : downlink);
}

function formatOverlaps(names: string[]): string | null {
  if (names.length === 0) return null;
  return names.length === 1 ? `Overlaps ${names[0]}` : `${names.length} overlaps`;
}

/** A time of day would mislead at the end of a pass that lasts for days. */
function formatEnd({ fromMs, toMs }: RadioWindow, times: TimeFormat): string {
  const days = Math.floor((toMs - fromMs) / DAY_MS);
  return days > 0 ? formatCount(days, "day") : times.shortTime(toMs);
}

export const PlannerRow = memo(function PlannerRow({ entry, nowMs }: PlannerRowProps): ReactNode {
  const times = useTimeFormat();
  const { window, satellite, overlaps } = entry;
  const { name, transmitter } = satellite;
  const pass = { ...window.object, ...window.pass, sighting: null };
  const isUp = window.fromMs <= nowMs;
  const mode = transmitter && nameMode(transmitter);
  const frequency = transmitter && formatFrequency(transmitter);
  const overlap = formatOverlaps(overlaps);
  const start = isUp ? "Now" : times.shortTime(window.fromMs);
  const end = formatEnd(window, times);
  const peak = formatDegrees(window.peakDeg);
  const otherPeak =
    window.otherPeakDeg === null ? null : `${formatDegrees(window.otherPeakDeg)} there`;
  const spoken = [
    name,
    `${start} to ${end}`,
    mode,
    frequency && `${frequency} MHz`,
    `${peak} high`,
  ];

  return (
    <View className="flex-row items-center pr-1">
      <Pressable
        role="button"
        aria-label={compact([...spoken, otherPeak, overlap]).join(", ")}
        onPress={() => router.push(routeOfRadio(pass))}
        className="active:bg-raised min-h-16 flex-1 flex-row items-center gap-3 py-2.5 pr-1 pl-4"
      >
        <View className="min-w-12 gap-0.5">
          <Text variant="row" className={twMerge("font-mono", isUp && "text-good")}>
            {start}
          </Text>
          <Text variant="muted" className="font-mono">
            {end}
          </Text>
        </View>
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="row" numberOfLines={1} className="shrink font-medium">
              {name}
            </Text>
            {mode ? <Badge label={mode} /> : null}
          </View>
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            {frequency ? (
              <Text variant="muted" className="font-mono">
                {frequency}
              </Text>
            ) : null}
            {overlap !== null && (
              <Text variant="caption" numberOfLines={1}>
                {overlap}
              </Text>
            )}
          </View>
        </View>
        <View className="items-end">
          <Text variant="section">{peak}</Text>
          {otherPeak !== null && <Text variant="caption">{otherPeak}</Text>}
        </View>
      </Pressable>
      <View className="w-11">
        {stageOfPass(pass, nowMs) === "coming" && (
          <ReminderBell subject={{ kind: "radio", pass }} />
        )}
      </View>
    </View>
  );
});
