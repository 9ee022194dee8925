import { EARTH_RADIUS_KM } from "../geometry/earth";
import type { Observer } from "../geometry/frames";
import { combine, dot, elevationDegOf } from "../geometry/vectors";
import type { Orbit } from "../orbit/orbit";
import { SECOND_MS } from "../time";
import {
  createHorizonSearch,
  sampleAt,
  stepToward,
  findFirstDownMs,
  findFirstUp,
  type Sample,
  type HorizonSearch,
} from "./horizon-search";
import { prepareSkip } from "./low-passes";
import { findRootMs, type Span } from "./spans";

/** From horizon to horizon. A rise or set outside the time that was searched is null. */
export interface Pass {
  riseMs: number | null;
  peakMs: number;
  setMs: number | null;
  peakElevationDeg: number;
}

export function isAlwaysUp({ riseMs, setMs }: Pass): boolean {
  return riseMs === null && setMs === null;
}

/** From rise to set, or to the end of the search where one is missing. */
export function spanWithin({ riseMs, setMs }: Pass, searched: Span): Span {
  return { fromMs: riseMs ?? searched.fromMs, toMs: setMs ?? searched.toMs };
}

/** When the horizon was crossed, given the sample that follows within a second. */
function crossingMs({ timeMs, local }: Sample): number {
  const sinceS = Math.abs(local.positionKm[2] / local.velocityKmS[2]);
  return Math.round(timeMs - Math.min(sinceS, 1) * SECOND_MS);
}

/** The elevation's rate, scaled to fall almost evenly through a pass, so that its root is found fast. */
function elevationRate({ local: { positionKm, velocityKmS } }: Sample): number {
  const upKm = positionKm[2];
  const rangeSquared = dot(positionKm, positionKm);
  const rate = velocityKmS[2] * rangeSquared - upKm * dot(positionKm, velocityKmS);
  return rate / (rangeSquared + EARTH_RADIUS_KM * upKm);
}

/** Over a fraction of a second, a straight line is as good as SGP4. */
function coastTo({ timeMs, local, isUp }: Sample, toMs: number): Sample {
  const { velocityKmS } = local;
  const positionKm = combine(local.positionKm, 1, velocityKmS, (toMs - timeMs) / SECOND_MS);
  return { timeMs: toMs, local: { positionKm, velocityKmS }, isUp };
}

function findPeakBetween(search: HorizonSearch, before: Sample, after: Sample): Sample | null {
  const rateBefore = elevationRate(before);
  const rateAfter = elevationRate(after);
  if (rateBefore <= 0 || rateAfter > 0) return null;

  let latest = after;
  function rateAt(timeMs: number): number {
    const sample = sampleAt(search, timeMs);
    latest = sample ?? latest;
    return sample ? elevationRate(sample) : 0;
  }
  const step = { fromMs: before.timeMs, toMs: after.timeMs };
  const peakMs = findRootMs(rateAt, step, rateBefore, rateAfter);
  return Math.abs(peakMs - latest.timeMs) < SECOND_MS ? coastTo(latest, peakMs) : null;
}

/** Follows a pass from its first sample. A high orbit can peak several times before it sets. */
function followPass(
  search: HorizonSearch,
  first: Sample,
  toMs: number,
): { peak: Sample; last: Sample } {
  const candidates = [first];
  let last = first;
  while (last.isUp && last.timeMs < toMs) {
    const next = sampleAt(search, stepToward(search, last, toMs));
    if (!next) break;
    const peak = findPeakBetween(search, last, next);
    if (peak) candidates.push(peak);
    last = next;
  }
  return { peak: candidates.reduce(higher, last), last };
}

function higher(a: Sample, b: Sample): Sample {
  return elevationDegOf(a.local.positionKm) > elevationDegOf(b.local.positionKm) ? a : b;
}

/**
 * Every span above 0° that lasts a second or more. A decay ends the pass, and the search. Passes that
 * are plainly under `minPeakDeg` are left out, but some of the rest may be under it too.
 */
export function findPasses(
  orbit: Orbit,
  observer: Observer,
  fromMs: number,
  toMs: number,
  minPeakDeg: number = 0,
): Pass[] {
  const search = createHorizonSearch(orbit, observer);
  const skipLowPasses = prepareSkip(search, minPeakDeg, toMs);
  const findNextUp = (timeMs: number): Sample | null =>
    findFirstUp(search, skipLowPasses(timeMs), toMs);
  const passes: Pass[] = [];
  let first = findNextUp(fromMs);
  while (first) {
    const { peak, last } = followPass(search, first, toMs);
    const isCut = last.isUp && last.timeMs === toMs;
    const endMs = last.isUp ? last.timeMs : crossingMs(last);
    passes.push({
      riseMs: first.timeMs === fromMs ? null : crossingMs(first),
      peakMs: peak.timeMs,
      setMs: isCut ? null : endMs,
      peakElevationDeg: elevationDegOf(peak.local.positionKm),
    });
    first = last.isUp ? null : findNextUp(stepToward(search, last, toMs));
  }
  return passes;
}

/** Whether the object was above the horizon at two times, in either order, and never set between. */
export function staysUp(orbit: Orbit, observer: Observer, aMs: number, bMs: number): boolean {
  return findFirstDownMs(createHorizonSearch(orbit, observer), aMs, bMs) === null;
}
