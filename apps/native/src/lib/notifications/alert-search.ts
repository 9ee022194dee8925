import { z } from "zod";

import type { Catalog } from "@/lib/catalog/catalog";
import { findBatches } from "@/lib/catalog/trains";
import { findObservedObject } from "@/lib/passes/passes";
import {
  type NextSightingQuery,
  type ObjectSighting,
  searchSightings,
  spanOfSighting,
} from "@/lib/passes/sightings";
import { listTrainSightings } from "@/lib/passes/train-sightings";
import type { SlicedWork } from "@/lib/slices";
import type { TimeFormat } from "@/lib/time-format";
import { DAY_MS, MINUTE_MS } from "@skyglint/astro/time";

import { announceSighting } from "./reminder-forecast";

/** Lower than this, houses and trees hide most of a sighting. */
const MIN_ELEVATION_DEG = 20;
const MIN_LENGTH_MS = MINUTE_MS;
/** A train climbs under its own power, so an alert from further ahead would name the wrong time. */
const MAX_TRAIN_AHEAD_MS = 4 * DAY_MS;

/** A sighting that is worth a notification, as it is stored between searches. */
export const SightingAlert = z.object({
  noradId: z.number(),
  launchDate: z.string().nullable(),
  isTrain: z.boolean(),
  startMs: z.number(),
  peakMs: z.number(),
  /** The same from one noon to the next, by the Sun. */
  night: z.number(),
  magnitude: z.number(),
  title: z.string(),
  body: z.string(),
  /** When its notification goes off, or went off. Null while it has none. */
  dueMs: z.number().nullable(),
});
export type SightingAlert = z.infer<typeof SightingAlert>;

export interface AlertQuery extends NextSightingQuery {
  noradIds: number[];
  hasTrains: boolean;
}

function isGood(sighting: ObjectSighting, maxMagnitude: number): boolean {
  const { fromMs, toMs } = spanOfSighting(sighting);
  return (
    sighting.magnitude <= maxMagnitude &&
    sighting.highest.elevationDeg >= MIN_ELEVATION_DEG &&
    toMs - fromMs >= MIN_LENGTH_MS
  );
}

function toAlert(sighting: ObjectSighting, times: TimeFormat): SightingAlert {
  const { noradId, launchDate, train, fromMs, peakMs, magnitude, observer } = sighting;
  return {
    ...announceSighting(sighting, times),
    noradId,
    launchDate,
    isTrain: train !== undefined,
    startMs: fromMs,
    peakMs,
    night: Math.round(fromMs / DAY_MS + observer.lonDeg / 360),
    magnitude,
    dueMs: null,
  };
}

export function* searchAlerts(
  catalog: Catalog,
  { noradIds, hasTrains, ...query }: AlertQuery,
  times: TimeFormat,
): SlicedWork<SightingAlert[]> {
  const sightings: ObjectSighting[] = [];
  const objects = noradIds.flatMap((id) => findObservedObject(catalog, id, query.observer) ?? []);
  for (const object of objects) {
    const ofObject = yield* searchSightings(object, query.fromMs);
    sightings.push(...ofObject.filter(({ fromMs }) => fromMs >= query.fromMs));
  }
  const soon = { ...query, toMs: query.fromMs + MAX_TRAIN_AHEAD_MS };
  for (const batch of hasTrains ? findBatches(catalog, query.fromMs) : [])
    sightings.push(...(yield* listTrainSightings(catalog, batch, soon)));

  return sightings
    .filter((sighting) => isGood(sighting, query.maxMagnitude))
    .map((sighting) => toAlert(sighting, times));
}
