import { angleBetweenDeg, toDirection } from "@skyglint/astro/geometry/vectors";
import { ARC_FLOATS, GLOBE_ARC_MS, writeGlobeArc } from "@skyglint/astro/orbit/arcs";
import { createOrbitUntilDecay } from "@skyglint/astro/orbit/decay";
import { lookAt } from "@skyglint/astro/orbit/look";
import { findInSky } from "@skyglint/astro/sky/sky-queries";
import { advanceSky, createSkyTracker } from "@skyglint/astro/sky/sky-tracker";
import { HOUR_MS, SECOND_MS } from "@skyglint/astro/time";

const TOLERANCE_DEG = 0.03;

export function catchUpSky(sky, nowMs) {
  while (advanceSky(sky, nowMs));
}

/** A `globeArcAt` for a Globe that has run for a while, so that its arcs are of every age. */
export function createGlobeArcs(elementSets, nowMs) {
  const arcs = new Float32Array(elementSets.length * ARC_FLOATS);
  const placeOf = (slot) => ({ arcs, slot, originMs: nowMs - HOUR_MS });
  elementSets.forEach((elements, slot) => {
    const fromMs = nowMs - ((slot * 101 * SECOND_MS) % GLOBE_ARC_MS);
    writeGlobeArc(placeOf(slot), createOrbitUntilDecay(elements), {
      fromMs,
      toMs: fromMs + GLOBE_ARC_MS,
    });
  });
  return placeOf;
}

export function trackSky(elementSets, observer, nowMs, globeArcAt) {
  const elementsAt = (index) => elementSets[index];
  const source = { count: elementSets.length, elementsAt, globeArcAt, observer };
  const sky = createSkyTracker(source, nowMs);
  catchUpSky(sky, nowMs);
  return sky;
}

export function runSkyUntil(sky, endMs) {
  for (let nowMs = sky.latestMs; nowMs <= endMs; nowMs += SECOND_MS) catchUpSky(sky, nowMs);
}

/** The indexes of the objects that the tracker misses, invents or misplaces, going by SGP4. */
export function findSkyFaults(sky, timeMs) {
  const { count, elementsAt, observer } = sky.source;
  return Array.from({ length: count }, (_, index) => index).filter((index) => {
    const tracked = findInSky(sky, index, timeMs);
    const look = lookAt(createOrbitUntilDecay(elementsAt(index)), observer, timeMs);
    if (!look) return tracked !== null;
    const errorDeg = tracked
      ? angleBetweenDeg(tracked.direction, toDirection(look))
      : look.elevationDeg;
    return errorDeg > TOLERANCE_DEG;
  });
}
