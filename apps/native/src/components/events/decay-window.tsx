import type { ReactNode } from "react";
import { type DimensionValue, View } from "react-native";

import { Fact, FactGrid } from "@/components/ui/facts";
import { Text } from "@/components/ui/text";
import { useNow, useTimeFormat } from "@/hooks/use-clock";
import { spanOfWindow } from "@/lib/events/decays";
import { formatDuration } from "@/lib/format";
import type { DecayPrediction } from "@skyglint/api/events/decays";
import type { Span } from "@skyglint/astro/passes/spans";
import { HOUR_MS, MINUTE_MS } from "@skyglint/astro/time";

/** The window as a band on a line of time, brightest around the best estimate at its middle. */
function Timeline({ fromMs, toMs, nowMs }: Span & { nowMs: number }): ReactNode {
  const startMs = Math.min(fromMs, nowMs);
  const lengthMs = Math.max(toMs, nowMs) - startMs;
  const toShare = (durationMs: number): DimensionValue => `${(100 * durationMs) / lengthMs}%`;
  return (
    <View aria-hidden className="w-full pt-6 pr-6 pb-5 pl-3">
      <View className="h-6 justify-center">
        <View className="bg-line h-0.5" />
        <View
          className="bg-glint/15 border-glint/30 absolute h-6 items-center rounded-full border"
          style={{ left: toShare(fromMs - startMs), width: toShare(toMs - fromMs) }}
        >
          <View className="bg-glint/15 h-full w-1/2 items-center justify-center rounded-full">
            <View className="bg-glint size-3 rounded-full" />
          </View>
          <Text variant="caption" className="text-glint absolute top-7 font-medium">
            Best estimate
          </Text>
        </View>
        <View
          className="absolute bottom-0 -ml-8 w-16 items-center"
          style={{ left: toShare(nowMs - startMs) }}
        >
          <Text variant="caption" className="text-ink font-medium">
            Now
          </Text>
          <View className="bg-ink h-7 w-0.5 rounded-full" />
        </View>
      </View>
    </View>
  );
}

export function DecayWindow({ decay }: { decay: DecayPrediction }): ReactNode {
  const nowMs = useNow(MINUTE_MS);
  const format = useTimeFormat();
  const span = spanOfWindow(decay);
  // Minutes would claim more than the estimate knows.
  function formatHour(timeMs: number): string {
    const offsetMs = format.utcOffsetMs(timeMs);
    return format.dayAndTime(Math.round((timeMs + offsetMs) / HOUR_MS) * HOUR_MS - offsetMs, nowMs);
  }
  return (
    <FactGrid>
      <Timeline {...span} nowMs={nowMs} />
      <Fact label="Earliest" value={formatHour(span.fromMs)} />
      <Fact label="Latest" value={formatHour(span.toMs)} />
      <Fact
        label={`Best estimate, give or take ${formatDuration(decay.windowHours * HOUR_MS)}`}
        value={formatHour(Date.parse(decay.predictedAt))}
        className="w-full"
      />
    </FactGrid>
  );
}
