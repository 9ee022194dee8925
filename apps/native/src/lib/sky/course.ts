import { type Catalog, factsAt, type ObjectFacts, orbitAt } from "@/lib/catalog/catalog";
import type { Observer } from "@skyglint/astro/geometry/frames";
import { toDirection, type Vector } from "@skyglint/astro/geometry/vectors";
import { lookAt } from "@skyglint/astro/orbit/look";
import type { Orbit } from "@skyglint/astro/orbit/orbit";
import { traceSkyTrack, type TrackPoint } from "@skyglint/astro/orbit/tracks";
import { findNextPass, type NextPass } from "@skyglint/astro/passes/pass-list";
import { findPasses } from "@skyglint/astro/passes/passes";
import { HOUR_MS } from "@skyglint/astro/time";

import type { Marker } from "./markers";
import { findSkyRow } from "./sky";

/** The selected object's pass: the one under way, or else the next. */
export interface Course {
  object: ObjectFacts;
  orbit: Orbit;
  observer: Observer;
  next: NextPass;
  /** From rise to set. Empty if there is no pass. */
  track: TrackPoint[];
  /** When it must be plotted again: as the object rises or sets, or in an hour. */
  untilMs: number;
}

export interface CourseRequest {
  noradId: number;
  observer: Observer;
  leastPeakDeg: number;
}

/** Null for an object that has no orbit. */
export function plotCourse(catalog: Catalog, request: CourseRequest, nowMs: number): Course | null {
  const { noradId, observer, leastPeakDeg } = request;
  const row = findSkyRow(catalog, noradId);
  const orbit = row === undefined ? null : orbitAt(catalog, row);
  if (row === undefined || !orbit) return null;

  const [soonest] = findPasses(orbit, observer, nowMs, nowMs + HOUR_MS);
  const isUp = soonest?.riseMs === null;
  // A pass too low to wait for is still followed while it is under way.
  const next = findNextPass(orbit, observer, nowMs, isUp ? 0 : leastPeakDeg);
  return {
    object: factsAt(catalog, row),
    orbit,
    observer,
    next,
    track: "pass" in next ? traceSkyTrack(orbit, observer, next.pass) : [],
    untilMs: soonest?.riseMs ?? soonest?.setMs ?? nowMs + HOUR_MS,
  };
}

/** Marks the object, or while it is down, the point where it will rise. */
export function markCourse({ object, orbit, observer, next, track }: Course): Marker {
  const riseDirection = next.kind === "upcoming" ? track[0]?.direction : undefined;

  function locate(timeMs: number): Vector | null {
    if (riseDirection) return riseDirection;
    const look = lookAt(orbit, observer, timeMs);
    return look && look.elevationDeg > 0 ? toDirection(look) : null;
  }

  const name = riseDirection ? "Rises here" : object.name;
  return { id: object.noradId, kind: "target", name, locate };
}
