// Steps along an orbit as far as the horizon bound allows. Every step lands on a whole second, so a
// rise or set is always met at the same instant, wherever the search began.
import { createSite, type Observer, type Site, type State } from "../geometry/frames";
import { localStateAt } from "../orbit/look";
import { createMeanOrbit, type MeanOrbit } from "../orbit/mean-orbit";
import type { Orbit, OrbitElements } from "../orbit/orbit";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "../time";
import { maxAccelerationKmS2, maxBeltAccelerationKmS2, minTimeToHorizonMs } from "./horizon-bound";
import { minTimeToRiseMs } from "./rise-bound";

/** A high object can peak twice a day, and a longer step might pass over a peak. */
const MAX_STEP_MS = 3 * HOUR_MS;

/** After a shorter wait from the mean orbit, SGP4 will give a longer one. */
export const MIN_MEAN_WAIT_MS = 30 * SECOND_MS;

export interface HorizonSearch {
  orbit: Orbit;
  site: Site;
  meanOrbit: MeanOrbit | null;
  maxKmS2: number;
}

export interface Sample {
  timeMs: number;
  local: State;
  isUp: boolean;
}

function isNearBelt({ meanMotion, eccentricity, inclination }: OrbitElements): boolean {
  return Math.abs(meanMotion - 1) < 0.1 && eccentricity < 0.05 && inclination < 20;
}

export function createHorizonSearch(orbit: Orbit, observer: Observer): HorizonSearch {
  const site = createSite(observer);
  const meanOrbit = createMeanOrbit(orbit.elements);
  const bound = isNearBelt(orbit.elements) ? maxBeltAccelerationKmS2 : maxAccelerationKmS2;
  return { orbit, site, meanOrbit, maxKmS2: bound(orbit.elements, site) };
}

export function sampleAt({ orbit, site }: HorizonSearch, timeMs: number): Sample | null {
  const local = localStateAt(orbit, site, timeMs);
  return local && { timeMs, local, isUp: local.positionKm[2] > 0 };
}

function nextSecondMs(timeMs: number): number {
  return (Math.floor(timeMs / SECOND_MS) + 1) * SECOND_MS;
}

/** The first whole second toward `limitMs`, earlier or later, by which the horizon may be crossed. */
export function stepToward(
  search: HorizonSearch,
  { timeMs, local }: Sample,
  limitMs: number,
): number {
  const sign = limitMs > timeMs ? 1 : -1;
  const safeMs = minTimeToHorizonMs(
    local.positionKm[2],
    sign * local.velocityKmS[2],
    search.maxKmS2,
  );
  const stepMs = Math.min(safeMs, MAX_STEP_MS);
  return sign * Math.min(nextSecondMs(sign * timeMs + stepMs), sign * limitMs);
}

/** Null if the object stays down until `toMs`, or decays first. */
export function findFirstUp(search: HorizonSearch, fromMs: number, toMs: number): Sample | null {
  let timeMs = fromMs;
  // Close to the horizon, the mean orbit is too rough to rule anything out.
  let isClose = false;
  while (timeMs <= toMs) {
    const waitMs = isClose ? 0 : minTimeToRiseMs(search.meanOrbit, search.site, timeMs);
    if (waitMs > 0) timeMs = nextSecondMs(timeMs + waitMs);
    if (waitMs > MIN_MEAN_WAIT_MS || timeMs > toMs) continue;
    const sample = sampleAt(search, timeMs);
    if (!sample || sample.isUp) return sample;
    if (timeMs === toMs) break;
    timeMs = stepToward(search, sample, toMs);
    isClose = timeMs - sample.timeMs < 2 * MINUTE_MS;
  }
  return null;
}

/** The first time toward `limitMs`, earlier or later, at which the object is not up. Null if none. */
export function findFirstDownMs(
  search: HorizonSearch,
  fromMs: number,
  limitMs: number,
): number | null {
  let timeMs = fromMs;
  let sample = sampleAt(search, timeMs);
  while (sample?.isUp) {
    if (timeMs === limitMs) return null;
    timeMs = stepToward(search, sample, limitMs);
    sample = sampleAt(search, timeMs);
  }
  return timeMs;
}
