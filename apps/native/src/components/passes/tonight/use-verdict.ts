import { useClockValue, useStartOf, useTimeFormat } from "@/hooks/use-clock";
import { useLastResult, useSlicedWork } from "@/hooks/use-sliced-work";
import type { Catalog } from "@/lib/catalog/catalog";
import { findFirstNoonMs, findMidnightMs, listNoonsMs } from "@/lib/passes/nights";
import { dropEndedSightings, type ObjectSighting } from "@/lib/passes/sightings";
import {
  chooseBest,
  findHighlights,
  findNextBrightNight,
  type NightQuery,
} from "@/lib/passes/tonight";
import type { Observer } from "@skyglint/astro/geometry/frames";
import { MINUTE_MS } from "@skyglint/astro/time";

export interface Verdict {
  /** The best few that are still to come, best first. Undefined during the search. */
  best: ObjectSighting[] | undefined;
  /** If there are none, the next night that has some. Undefined during that search, and null without one. */
  next: { noonMs: number; best: ObjectSighting[] } | null | undefined;
}

export function useFirstNoonMs(observer: Observer): number {
  return useClockValue((nowMs) => findFirstNoonMs(observer, nowMs));
}

/** While new elements or another sky are searched, the last answer for that night and place stays. */
export function useNightSearch(
  search: typeof findHighlights,
  catalog: Catalog | null,
  query: NightQuery,
): { sightings: ObjectSighting[] | undefined; isDone: boolean } {
  const { result, isDone } = useSlicedWork(search, catalog && [catalog, query]);
  return { sightings: useLastResult(result, [query.noonMs, query.observer]), isDone };
}

/** Nothing is searched without a catalog. */
export function useVerdict(catalog: Catalog | null, query: NightQuery): Verdict {
  const times = useTimeFormat();
  const nowMs = useStartOf(MINUTE_MS);
  const lastNoonMs = Math.max(...listNoonsMs(useFirstNoonMs(query.observer)));
  const { sightings } = useNightSearch(findHighlights, catalog, query);
  const best =
    sightings &&
    chooseBest(dropEndedSightings(sightings, nowMs), findMidnightMs(query.noonMs, times));
  const { result: next } = useSlicedWork(
    findNextBrightNight,
    catalog && best?.length === 0 ? [catalog, query, lastNoonMs] : null,
  );
  return {
    best,
    next: next && {
      noonMs: next.noonMs,
      best: chooseBest(next.highlights, findMidnightMs(next.noonMs, times)),
    },
  };
}
