import { useMemo } from "react";

import { type PassQuery, spanOfPass } from "@skyglint/astro/passes/pass-list";
import type { Pass } from "@skyglint/astro/passes/passes";
import { HOUR_MS, MINUTE_MS } from "@skyglint/astro/time";

import { useClockValue } from "./use-now";
import { useSetting } from "./use-setting";

/** Midnight, when "Tomorrow" becomes "Today", falls on a quarter hour in every zone. */
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/** What a list should search. It changes only on the hour, so it also finds passes that are over. */
export function usePassQuery(lengthMs: number): PassQuery {
  const minPeakDeg = useSetting("leastPeakElevationDeg");
  const fromMs = useClockValue((nowMs) => nowMs - (nowMs % HOUR_MS));
  return useMemo(
    () => ({ fromMs, toMs: fromMs + HOUR_MS + lengthMs, minPeakDeg }),
    [fromMs, lengthMs, minPeakDeg],
  );
}

/** The time, moving on only as one of these passes rises or sets, and each quarter hour. */
export function usePassTime(passes: Pass[]): number {
  const endsMs = passes.map(spanOfPass).flatMap(({ fromMs, toMs }) => [fromMs, toMs]);
  return useClockValue((nowMs) =>
    Math.max(nowMs - (nowMs % QUARTER_HOUR_MS), ...endsMs.filter((endMs) => endMs <= nowMs)),
  );
}
