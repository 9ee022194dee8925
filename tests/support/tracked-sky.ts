import { angleBetweenDeg, toDirection } from "@skyglint/astro/geometry/vectors";
import { createOrbitUntilDecay } from "@skyglint/astro/orbit/decay";
import { lookAt } from "@skyglint/astro/orbit/look";
import { findInSky } from "@skyglint/astro/sky/sky-queries";
import { advanceSky, createSkyTracker } from "@skyglint/astro/sky/sky-tracker";
import { SECOND_MS } from "@skyglint/astro/time";

const TOLERANCE_DEG = 0.03;

export function catchUpSky(sky, nowMs) {
  while (advanceSky(sky, nowMs));
}

export function trackSky(elementSets, observer, nowMs) {
  const elementsAt = (index) => elementSets[index];
  const source = { count: elementSets.length, elementsAt, observer };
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
