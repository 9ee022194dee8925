import type { PassKey } from "@/lib/passes/identity";
import { findObjectPass, type ObjectPass } from "@/lib/passes/passes";
import { LIMITING_MAGNITUDES } from "@/lib/passes/sightings";
import { type PassQuery, spanOfPass } from "@skyglint/astro/passes/pass-list";
import type { Pass } from "@skyglint/astro/passes/passes";
import type { Span } from "@skyglint/astro/passes/spans";
import { HOUR_MS } from "@skyglint/astro/time";

import { useSetting } from "./use-app";
import { useCatalog } from "./use-catalog";
import { QUARTER_HOUR_MS, useClockValue, useStartOf } from "./use-clock";
import { usePlace } from "./use-places";

/** A pass, by the latest elements and from the present place. */
export function useObjectPass({ noradId, peakMs }: PassKey): ObjectPass | null {
  const catalog = useCatalog();
  const place = usePlace();
  return catalog && place && findObjectPass(catalog, { noradId, peakMs }, place.observer);
}

/** What a list should search. It changes only on the hour, so it also finds passes that are over. */
export function usePassQuery(lengthMs: number): PassQuery {
  const minPeakDeg = useSetting("leastPeakElevationDeg");
  const fromMs = useStartOf(HOUR_MS);
  return { fromMs, toMs: fromMs + HOUR_MS + lengthMs, minPeakDeg };
}

/** The faintest sighting that is worth telling of, under the sky that the user has chosen. */
export function useLimitingMagnitude(): number {
  return LIMITING_MAGNITUDES[useSetting("skyDarkness")];
}

/** The time, moving on only as one of these spans starts or ends, and each quarter hour. */
export function useSpanTime(spans: Span[]): number {
  const endsMs = spans.flatMap(({ fromMs, toMs }) => [fromMs, toMs]);
  return useClockValue((nowMs) =>
    Math.max(nowMs - (nowMs % QUARTER_HOUR_MS), ...endsMs.filter((endMs) => endMs <= nowMs)),
  );
}

export function usePassTime(passes: Pass[]): number {
  return useSpanTime(passes.map(spanOfPass));
}
