import { inRange, intersection, sortBy } from "es-toolkit";

import type { Catalog } from "@/lib/catalog/catalog";
import { findBatches } from "@/lib/catalog/trains";
import type { SlicedWork } from "@/lib/slices";
import { ISS_ID, STATION_IDS } from "@skyglint/api/catalog/objects";
import type { Observer } from "@skyglint/astro/geometry/frames";
import { DAY_MS, HOUR_MS } from "@skyglint/astro/time";

import { searchBrightSightings } from "./bright-passes";
import { findObservedObject } from "./passes";
import {
  BRIGHT_MAGNITUDE,
  findNextSighting,
  LIMITING_MAGNITUDES,
  type ObjectSighting,
} from "./sightings";
import { foldTrains } from "./train-sightings";

const MAX_BEST = 3;
/** In magnitudes. People go out for a station or a train, and would rather not get up for anything. */
const FAME_BONUS = 2;
const EVENING_BONUS = 1;
const MAX_OUTING_MS = 2 * HOUR_MS;

export interface NightQuery {
  observer: Observer;
  noonMs: number;
  maxMagnitude: number;
}

interface BrightNight {
  noonMs: number;
  highlights: ObjectSighting[];
}

/** Tonight and the Globe's card share these. A night has only a handful. */
const highlightsByCatalog = new WeakMap<Catalog, Map<string, ObjectSighting[]>>();

/** Of these rows, or of every row. */
function* listNightSightings(
  catalog: Catalog,
  { observer, noonMs, maxMagnitude }: NightQuery,
  rows?: number[],
): SlicedWork<ObjectSighting[]> {
  const query = { observer, maxMagnitude, rows, fromMs: noonMs, toMs: noonMs + DAY_MS };
  const sightings = yield* searchBrightSightings(catalog, query);
  return sightings.filter(({ highestMs }) => inRange(highestMs, query.fromMs, query.toMs));
}

/** Every sighting of a night that is bright enough, in order of time, with a train's as one. */
export function* searchNight(catalog: Catalog, query: NightQuery): SlicedWork<ObjectSighting[]> {
  return yield* foldTrains(catalog, yield* listNightSightings(catalog, query));
}

/** A line of lights catches the eye where one of them would not. */
function isHighlight({ magnitude, train }: ObjectSighting): boolean {
  return magnitude <= (train ? LIMITING_MAGNITUDES.town : BRIGHT_MAGNITUDE);
}

function* searchHighlights(catalog: Catalog, query: NightQuery): SlicedWork<ObjectSighting[]> {
  // A train's fainter members count toward its length, as they do in `searchNight`.
  const batches = [query.noonMs, query.noonMs + DAY_MS].flatMap((ms) => findBatches(catalog, ms));
  const batchRows = [...new Set(batches)].flatMap(({ rows }) => rows);
  const batchIds = new Set(batchRows.map((row) => catalog.noradId[row]));
  const ofBatches = yield* listNightSightings(catalog, query, batchRows);
  const bright = yield* listNightSightings(catalog, { ...query, maxMagnitude: BRIGHT_MAGNITUDE });
  const others = bright.filter(({ noradId }) => !batchIds.has(noradId));
  return (yield* foldTrains(catalog, [...ofBatches, ...others])).filter(isHighlight);
}

/** Those of `searchNight` that are worth going out for, found in a fraction of its time. */
export function* findHighlights(catalog: Catalog, query: NightQuery): SlicedWork<ObjectSighting[]> {
  if (!highlightsByCatalog.has(catalog)) highlightsByCatalog.set(catalog, new Map());
  const cache = highlightsByCatalog.get(catalog)!;
  const key = JSON.stringify([query.observer, query.noonMs, query.maxMagnitude]);
  if (!cache.has(key)) cache.set(key, yield* searchHighlights(catalog, query));
  return cache.get(key)!;
}

/** The first after the query's night, and no later than the last, to have a highlight. */
export function* findNextBrightNight(
  catalog: Catalog,
  query: NightQuery,
  lastNoonMs: number,
): SlicedWork<BrightNight | null> {
  for (let noonMs = query.noonMs + DAY_MS; noonMs <= lastNoonMs; noonMs += DAY_MS) {
    const highlights = yield* findHighlights(catalog, { ...query, noonMs });
    if (highlights.length > 0) return { noonMs, highlights };
  }
  return null;
}

/** The ISS's next sighting, unless that is in the night itself. */
export function* findLaterIssSighting(
  catalog: Catalog,
  { observer, noonMs, fromMs }: { observer: Observer; noonMs: number; fromMs: number },
): SlicedWork<ObjectSighting | null> {
  const iss = findObservedObject(catalog, ISS_ID, observer);
  const next = iss && (yield* findNextSighting(iss, fromMs, LIMITING_MAGNITUDES.town));
  return next && next.highestMs >= noonMs + DAY_MS ? next : null;
}

/** They keep their order. */
export function pickBrightest(sightings: ObjectSighting[], count: number): ObjectSighting[] {
  return intersection(sightings, sortBy(sightings, ["magnitude"]).slice(0, count));
}

/** The best few of a night's highlights, best first. */
export function chooseBest(highlights: ObjectSighting[], midnightMs: number): ObjectSighting[] {
  function rank({ noradId, magnitude, train, fromMs }: ObjectSighting): number {
    const isFamous = train !== undefined || STATION_IDS.includes(noradId);
    return magnitude - (isFamous ? FAME_BONUS : 0) - (fromMs < midnightMs ? EVENING_BONUS : 0);
  }
  return sortBy(highlights, [rank]).slice(0, MAX_BEST);
}

/** Of the best few, the best that can be seen on going out for the first. */
export function chooseNext(best: ObjectSighting[]): ObjectSighting | undefined {
  const firstMs = Math.min(...best.map(({ fromMs }) => fromMs));
  return best.find(({ fromMs }) => fromMs - firstMs <= MAX_OUTING_MS);
}
