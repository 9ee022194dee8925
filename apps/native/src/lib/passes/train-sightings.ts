import { sortBy, takeWhile, uniqBy } from "es-toolkit";

import type { Catalog } from "@/lib/catalog/catalog";
import { type Batch, findTrainOf, MAX_TRAIN_GAP_MS, type Train } from "@/lib/catalog/trains";
import type { SlicedWork } from "@/lib/slices";
import type { BrightQuery } from "@skyglint/astro/sightings/bright-zone";
import { HOUR_MS } from "@skyglint/astro/time";

import { searchBrightSightings } from "./bright-passes";
import {
  listDaysAhead,
  type NextSightingQuery,
  type ObjectSighting,
  spanOfSighting,
} from "./sightings";

/** A train cannot be longer than its orbit. */
const MAX_TRAIN_MS = 2 * HOUR_MS;
const MIN_LISTED_SIGHTINGS = 5;

/** The leader's sighting, then those of the members that come over after it with no long pause. */
function pickLine(
  catalog: Catalog,
  train: Train,
  leader: ObjectSighting,
  sightings: ObjectSighting[],
): ObjectSighting[] {
  const memberIds = new Set(train.rows.map((row) => catalog.noradId[row]));
  const later = sightings.filter(
    ({ noradId, peakMs }) => memberIds.has(noradId) && peakMs >= leader.peakMs,
  );
  const line = uniqBy([leader, ...sortBy(later, ["peakMs"])], ({ noradId }) => noradId);
  // Twice the gap, as a member in between may be too faint.
  return takeWhile(
    line,
    ({ peakMs }, index) => peakMs - (line[index - 1] ?? leader).peakMs <= 2 * MAX_TRAIN_GAP_MS,
  );
}

function toTrainSighting({ name }: Train, line: ObjectSighting[]): ObjectSighting {
  const leader = line[0]!;
  if (line.length === 1) return leader;
  const durationMs = Math.max(...line.map(({ toMs }) => toMs)) - leader.fromMs;
  // The first to be seen is often the faintest.
  const magnitude = Math.min(...line.map((member) => member.magnitude));
  return { ...leader, magnitude, train: { name, count: line.length, durationMs } };
}

/** In order of their starts, with one for each time that a train comes over in place of its members'. */
export function* foldTrains(
  catalog: Catalog,
  sightings: ObjectSighting[],
): SlicedWork<ObjectSighting[]> {
  const byPeak = sortBy(sightings, ["peakMs"]);
  const left = new Set(byPeak);
  const folded: ObjectSighting[] = [];
  for (const sighting of byPeak) {
    if (!left.has(sighting)) continue;
    const train = findTrainOf(catalog, sighting.noradId, sighting.peakMs);
    const line = train ? pickLine(catalog, train, sighting, [...left]) : [sighting];
    for (const member of line) left.delete(member);
    folded.push(train ? toTrainSighting(train, line) : sighting);
    yield;
  }
  return sortBy(folded, ["fromMs"]);
}

/** The same sighting, standing for its train if members that are bright enough follow it. */
export function* addFollowers(
  catalog: Catalog,
  sighting: ObjectSighting,
  maxMagnitude: number,
): SlicedWork<ObjectSighting> {
  const { noradId, observer, fromMs, toMs, peakMs } = sighting;
  const train = findTrainOf(catalog, noradId, peakMs);
  if (!train) return sighting;
  const members = yield* searchBrightSightings(catalog, {
    rows: train.rows,
    observer,
    maxMagnitude,
    fromMs,
    toMs: toMs + train.lengthMs + MAX_TRAIN_GAP_MS,
  });
  return toTrainSighting(train, pickLine(catalog, train, sighting, members));
}

/** The sightings of a batch's trains that touch a span, each whole. Its stragglers are left out. */
export function* listTrainSightings(
  catalog: Catalog,
  batch: Batch,
  query: BrightQuery,
): SlicedWork<ObjectSighting[]> {
  const { fromMs, toMs } = query;
  const around = {
    ...query,
    rows: batch.rows,
    fromMs: fromMs - MAX_TRAIN_MS,
    toMs: toMs + MAX_TRAIN_MS,
  };
  const sightings = yield* foldTrains(catalog, yield* searchBrightSightings(catalog, around));
  return sightings.filter(
    (sighting) =>
      sighting.train && sighting.fromMs < toMs && spanOfSighting(sighting).toMs > fromMs,
  );
}

/** The first in 14 days. It may be under way. */
export function* findNextTrainSighting(
  catalog: Catalog,
  batch: Batch,
  query: NextSightingQuery,
): SlicedWork<ObjectSighting | null> {
  for (const day of listDaysAhead(query.fromMs)) {
    const [next] = yield* listTrainSightings(catalog, batch, { ...query, ...day });
    if (next) return next;
  }
  return null;
}

/** The first few in 14 days. It yields what it has found after each, to be shown at once. */
export function* listNextTrainSightings(
  catalog: Catalog,
  batch: Batch,
  query: NextSightingQuery,
): Generator<ObjectSighting[] | void, ObjectSighting[], void> {
  let found: ObjectSighting[] = [];
  for (const day of listDaysAhead(query.fromMs)) {
    const ofDay = yield* listTrainSightings(catalog, batch, { ...query, ...day });
    found = uniqBy([...found, ...ofDay], (sighting) => sighting.fromMs);
    if (found.length >= MIN_LISTED_SIGHTINGS) break;
    if (ofDay.length > 0) yield found;
  }
  return found;
}
