import { useMemo } from "react";

import type { PassQuery } from "@skyglint/astro/pass-list";
import { HOUR_MS, SECOND_MS } from "@skyglint/astro/time";

import { useNow } from "./use-now";
import { useSetting } from "./use-setting";

/**
 * What a list of passes should search. The query changes only on the hour, so it reaches a little
 * into the past: leave out what is over by `nowMs`.
 */
export function usePassWindow(lengthMs: number): { query: PassQuery; nowMs: number } {
  const nowMs = useNow(5 * SECOND_MS);
  const minPeakDeg = useSetting("leastPeakElevationDeg");
  const fromMs = nowMs - (nowMs % HOUR_MS);
  const query = useMemo(
    () => ({ fromMs, toMs: fromMs + HOUR_MS + lengthMs, minPeakDeg }),
    [fromMs, lengthMs, minPeakDeg],
  );
  return { query, nowMs };
}
