import { uniqBy } from "es-toolkit";

import type { SkyDarkness } from "@/lib/settings";
import type { SlicedWork } from "@/lib/slices";
import { createSite, type Observer } from "@skyglint/astro/geometry/frames";
import { type SkyPoint, toDirection } from "@skyglint/astro/geometry/vectors";
import { estimateSatelliteMagnitude } from "@skyglint/astro/light/brightness";
import { isSunlit, localSunDirection } from "@skyglint/astro/light/sun";
import { MAX_ALTITUDE_KM } from "@skyglint/astro/light/visibility";
import { type Orbit, orbitShape, stateAt } from "@skyglint/astro/orbit/orbit";
import { type Span, splitSpan } from "@skyglint/astro/passes/spans";
import { findSightings, type Sighting } from "@skyglint/astro/sightings/sightings";
import { DAY_MS, SECOND_MS } from "@skyglint/astro/time";

import type { PassKey } from "./identity";
import { lookAtObject, type ObjectPass, type ObservedObject, type PassStage } from "./passes";

/** How far ahead a sighting is predicted. */
export const SIGHTING_WINDOW_MS = 14 * DAY_MS;
/** Further from its elements' epoch, drag or a manoeuvre may have moved a sighting by minutes. */
const MAX_EXACT_MS = 5 * DAY_MS;

/** The twenty or so brightest stars reach this. */
export const BRIGHT_MAGNITUDE = 1.5;
/** The faintest moving light that someone who looks for it will find. */
export const LIMITING_MAGNITUDES: Record<SkyDarkness, number> = { town: 3, suburb: 4, dark: 5 };

interface SightedTrain {
  name: string;
  /** How many of its satellites are seen. */
  count: number;
  /** From when the first appears until the last is gone. */
  durationMs: number;
}

/** A sighting of one object from one place. As a `PassKey`, it names the pass that it is part of. */
export interface ObjectSighting extends Sighting, ObservedObject, PassKey {
  start: SkyPoint;
  highest: SkyPoint;
  end: SkyPoint;
  /** An estimate, for its highest point. */
  magnitude: number;
  /** Set if the object leads a train, for all of which the sighting then stands. */
  train?: SightedTrain;
}

export interface NextSightingQuery {
  observer: Observer;
  fromMs: number;
  maxMagnitude: number;
}

/** Null if the object has no position at either end. */
export function toObjectSighting(
  object: ObservedObject,
  sighting: Sighting,
): ObjectSighting | null {
  const { fromMs, highestMs, toMs, pass } = sighting;
  const start = lookAtObject(object, fromMs);
  const highest = lookAtObject(object, highestMs);
  const end = lookAtObject(object, toMs);
  if (!start || !highest || !end) return null;

  const sun = localSunDirection(createSite(object.observer), highestMs);
  const position = { direction: toDirection(highest), rangeKm: highest.rangeKm };
  const magnitude = estimateSatelliteMagnitude(object.standardMagnitude, position, sun);
  return { ...object, ...sighting, peakMs: pass.peakMs, start, highest, end, magnitude };
}

export function sightingOfPass(pass: ObjectPass): ObjectSighting | null {
  return pass.sighting && toObjectSighting(pass, pass.sighting);
}

/** Null also if the object is too faint for the eye. */
export function nakedEyeSightingOf(pass: ObjectPass): ObjectSighting | null {
  const sighting = sightingOfPass(pass);
  return sighting && isNakedEyeSighting(sighting) ? sighting : null;
}

/** It is never low enough to be visible. */
export function isTooFar({ orbit }: Pick<ObservedObject, "orbit">): boolean {
  return orbitShape(orbit.elements).perigeeKm > MAX_ALTITUDE_KM;
}

/** Under the darkest sky. */
export function isNakedEyeSighting({ magnitude }: ObjectSighting): boolean {
  return magnitude <= LIMITING_MAGNITUDES.dark;
}

export function passOfSighting(sighting: ObjectSighting): ObjectPass {
  return { ...sighting, ...sighting.pass, sighting };
}

/** Those that touch the span, however faint: each whole, and one to a pass. */
export function listSightings(object: ObservedObject, { fromMs, toMs }: Span): ObjectSighting[] {
  const sightings = findSightings(object.orbit, object.observer, fromMs, toMs);
  return uniqBy(sightings, ({ pass }) => pass).flatMap(
    (sighting) => toObjectSighting(object, sighting) ?? [],
  );
}

/** The sighting window in days, so that a search can pause or stop after each. */
export function listDaysAhead(fromMs: number): Span[] {
  return splitSpan({ fromMs, toMs: fromMs + SIGHTING_WINDOW_MS }, DAY_MS);
}

/** Every sighting of the next 14 days, however faint. The first may be under way. */
export function* searchSightings(
  object: ObservedObject,
  fromMs: number,
): SlicedWork<ObjectSighting[]> {
  if (isTooFar(object)) return [];
  const sightings: ObjectSighting[] = [];
  for (const day of listDaysAhead(fromMs)) {
    sightings.push(...listSightings(object, day));
    yield;
  }
  return uniqBy(sightings, (sighting) => sighting.fromMs);
}

/** The first in 14 days that is no fainter than `maxMagnitude`. It may be under way. */
export function* findNextSighting(
  object: ObservedObject,
  fromMs: number,
  maxMagnitude: number,
): SlicedWork<ObjectSighting | null> {
  for (const day of listDaysAhead(fromMs)) {
    const next = listSightings(object, day).find(({ magnitude }) => magnitude <= maxMagnitude);
    if (next) return next;
    yield;
  }
  return null;
}

/** While there is something to see. A train's lasts until its last satellite is gone. */
export function spanOfSighting({ fromMs, toMs, train }: ObjectSighting): Span {
  return { fromMs, toMs: train ? fromMs + train.durationMs : toMs };
}

export function stageOfSighting(sighting: ObjectSighting, nowMs: number): PassStage {
  if (nowMs < sighting.fromMs) return "coming";
  return nowMs < spanOfSighting(sighting).toMs ? "up" : "over";
}

export function dropEndedSightings(sightings: ObjectSighting[], nowMs: number): ObjectSighting[] {
  return sightings.filter((sighting) => stageOfSighting(sighting, nowMs) !== "over");
}

export function isApproximate({ fromMs, orbit }: ObjectSighting): boolean {
  return fromMs - orbit.elements.epochMs > MAX_EXACT_MS;
}

export function isInShadow(orbit: Orbit, timeMs: number): boolean {
  const state = stateAt(orbit, timeMs);
  return state !== null && !isSunlit(state.positionKm, timeMs);
}

export function startsInShadow(orbit: Orbit, { fromMs }: Sighting): boolean {
  return isInShadow(orbit, fromMs - SECOND_MS);
}

export function endsInShadow(orbit: Orbit, { toMs }: Sighting): boolean {
  return isInShadow(orbit, toMs + SECOND_MS);
}
