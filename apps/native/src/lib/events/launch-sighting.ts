// "When can I see it?", asked of a launch that has flown.

import { minBy, uniq } from "es-toolkit";

import { type Catalog, findHostOrOwnRow, findRows, hasOrbit } from "@/lib/catalog/catalog";
import { findBatches } from "@/lib/catalog/trains";
import { searchBrightSightings } from "@/lib/passes/bright-passes";
import { listDaysAhead, type NextSightingQuery, type ObjectSighting } from "@/lib/passes/sightings";
import { findNextTrainSighting } from "@/lib/passes/train-sightings";
import type { SlicedWork } from "@/lib/slices";
import type { Launch } from "@skyglint/api/events/launches";
import { DAY_MS } from "@skyglint/astro/time";

type Reason = Record<"headline" | "detail", string>;

const NOT_CATALOGUED = {
  headline: "Not known yet",
  detail: "A launch’s orbits are usually published about five days after liftoff.",
};
const NOTHING_IN_ORBIT = {
  headline: "There is nothing to see",
  detail: "Nothing from this launch is known to be in orbit round the Earth.",
};
const NO_ORBITS = {
  headline: "Not known",
  detail: "No orbit is published for its objects, so they cannot be tracked.",
};
export const NONE_SOON = {
  headline: "Not in the next two weeks",
  detail:
    "From where you are, its objects are too faint or too low, or pass in daylight or shadow.",
};

/** A launch that still has no objects after this long left none. */
const MAX_CATALOGUING_MS = 30 * DAY_MS;

/** Why there is nothing to search, from any place. Null if there is something. */
export function explainNoOrbits(catalog: Catalog, launch: Launch, nowMs: number): Reason | null {
  const rows = findRows(catalog, launch.objectIds);
  if (rows.some((row) => hasOrbit(catalog, row))) return null;
  if (rows.length > 0) return NO_ORBITS;
  // A stage that came straight down can be catalogued before the satellites are.
  const isNew = nowMs - Date.parse(launch.date) < MAX_CATALOGUING_MS;
  return isNew ? NOT_CATALOGUED : NOTHING_IN_ORBIT;
}

/** A day at a time across all of them, so that a launch of many objects is answered as soon. */
function* findFirstSighting(
  catalog: Catalog,
  rows: number[],
  { observer, fromMs, maxMagnitude }: NextSightingQuery,
): SlicedWork<ObjectSighting | null> {
  for (const day of listDaysAhead(fromMs)) {
    const query = { ...day, rows, observer, maxMagnitude };
    const sightings = yield* searchBrightSightings(catalog, query);
    const coming = sightings.filter(({ toMs }) => toMs > fromMs);
    const first = minBy(coming, (sighting) => sighting.fromMs);
    if (first) return first;
  }
  return null;
}

/** Its train's next sighting, which is the better sight, or else the next of any of its objects. */
export function* findLaunchSighting(
  catalog: Catalog,
  noradIds: number[],
  query: NextSightingQuery,
): SlicedWork<ObjectSighting | null> {
  const rows = findRows(catalog, noradIds);
  const batch = findBatches(catalog, query.fromMs).find((other) => rows.includes(other.rows[0]!));
  const train = batch && (yield* findNextTrainSighting(catalog, batch, query));
  if (train) return train;
  const lights = uniq(noradIds.flatMap((noradId) => findHostOrOwnRow(catalog, noradId) ?? []));
  return yield* findFirstSighting(catalog, lights, query);
}
