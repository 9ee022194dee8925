import { z } from "zod";

import type { Catalog } from "@/lib/catalog/catalog";
import { findBatches, findTrainOf } from "@/lib/catalog/trains";
import type { PassKey } from "@/lib/passes/identity";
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
  /** Of the train that it is in, which outlasts a change of leader or of numbers. Otherwise null. */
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

export type AlertedPass = Pick<SightingAlert, "noradId" | "launchDate" | "peakMs">;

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

export function toAlertedPass(catalog: Catalog | null, { noradId, peakMs }: PassKey): AlertedPass {
  const train = catalog && findTrainOf(catalog, noradId, peakMs);
  return { noradId, peakMs, launchDate: train?.launchDate ?? null };
}

function toAlert(catalog: Catalog, sighting: ObjectSighting, times: TimeFormat): SightingAlert {
  const { train, fromMs, magnitude, observer } = sighting;
  return {
    ...announceSighting(sighting, times),
    ...toAlertedPass(catalog, sighting),
    isTrain: train !== undefined,
    startMs: fromMs,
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

  const alerts: SightingAlert[] = [];
  for (const sighting of sightings) {
    if (isGood(sighting, query.maxMagnitude)) alerts.push(toAlert(catalog, sighting, times));
    yield;
  }
  return alerts;
}
