import { groupBy, range } from "es-toolkit";

import { type Catalog, factsAt, findRow, type ObjectFacts, orbitAt } from "@/lib/catalog/catalog";
import type { SlicedWork } from "@/lib/slices";
import type { TimeFormat } from "@/lib/time-format";
import type { Observer } from "@skyglint/astro/geometry/frames";
import { type Look, lookAt } from "@skyglint/astro/orbit/look";
import type { Orbit } from "@skyglint/astro/orbit/orbit";
import { listPasses } from "@skyglint/astro/passes/pass-list";
import { isAlwaysUp, type Pass } from "@skyglint/astro/passes/passes";
import type { Span } from "@skyglint/astro/passes/spans";
import { findSightingsInPass, type Sighting } from "@skyglint/astro/sightings/sightings";
import { MINUTE_MS } from "@skyglint/astro/time";

import { findPassNear, type PassKey } from "./identity";

/** A long pass is marked at the shortest of these intervals that gives no more marks than this. */
const MARK_INTERVALS_MS = [1, 5, 15, 60].map((minutes) => minutes * MINUTE_MS);
const MAX_MINUTE_MARKS = 20;

/** An object with an orbit, seen from one place. */
export interface ObservedObject extends ObjectFacts {
  orbit: Orbit;
  observer: Observer;
}

/** One pass of that object over that place. */
export interface ObjectPass extends Pass, ObservedObject {
  sighting: Sighting | null;
}

export type PassStage = "coming" | "up" | "over";

export interface PassDay {
  heading: string;
  passes: ObjectPass[];
}

export function toObjectPass(object: ObservedObject, pass: Pass): ObjectPass {
  const [sighting = null] = findSightingsInPass(object.orbit, object.observer, pass);
  return { ...object, ...pass, sighting };
}

/** Null without a row, or for an object that has no orbit. */
export function observedObjectAt(
  catalog: Catalog,
  row: number | undefined,
  observer: Observer,
): ObservedObject | null {
  const orbit = row === undefined ? null : orbitAt(catalog, row);
  if (row === undefined || !orbit) return null;
  return { ...factsAt(catalog, row), orbit, observer };
}

export function findObservedObject(
  catalog: Catalog,
  noradId: number,
  observer: Observer,
): ObservedObject | null {
  return observedObjectAt(catalog, findRow(catalog, noradId), observer);
}

/** However low they are. An object that is always up has one, with neither rise nor set. */
export function* searchPasses(object: ObservedObject, span: Span): SlicedWork<ObjectPass[]> {
  const passes = listPasses(object.orbit, object.observer, { ...span, minPeakDeg: 0 });
  yield;
  return passes.map((pass) => toObjectPass(object, pass));
}

/** Null if, from this place and by these elements, the object does not rise near that time. */
export function findObjectPass(
  catalog: Catalog,
  key: PassKey,
  observer: Observer,
): ObjectPass | null {
  const object = findObservedObject(catalog, key.noradId, observer);
  const pass = object && findPassNear(object.orbit, observer, key.peakMs);
  return pass && !isAlwaysUp(pass) ? toObjectPass(object, pass) : null;
}

export function lookAtObject({ orbit, observer }: ObservedObject, timeMs: number): Look | null {
  return lookAt(orbit, observer, timeMs);
}

/** The whole minutes of the clock at which to mark a track. */
export function listMarkTimes({ fromMs, toMs }: Span): number[] {
  const intervalMs = MARK_INTERVALS_MS.find((ms) => toMs - fromMs <= MAX_MINUTE_MARKS * ms);
  return intervalMs ? range(Math.ceil(fromMs / intervalMs) * intervalMs, toMs, intervalMs) : [];
}

export function stageOfPass({ riseMs, setMs }: Pass, nowMs: number): PassStage {
  if (riseMs !== null && nowMs < riseMs) return "coming";
  return setMs === null || nowMs < setMs ? "up" : "over";
}

export function dropEnded<Listed extends Pass>(passes: Listed[], nowMs: number): Listed[] {
  return passes.filter((pass) => stageOfPass(pass, nowMs) !== "over");
}

/** Each pass goes under the day of its rise, in the zone of its times. Today, if that is not known. */
export function groupByDay(passes: ObjectPass[], times: TimeFormat, nowMs: number): PassDay[] {
  const days = groupBy(passes, (pass) => times.dayNumber(pass.riseMs ?? nowMs));
  return Object.values(days).map((ofDay) => ({
    heading: times.day(ofDay[0]!.riseMs ?? nowMs, nowMs),
    passes: ofDay,
  }));
}
