// Steps along an orbit as far as the horizon bound allows. Every step lands on a whole second, so a
// rise or set is always met at the same instant, wherever the walk began.
import { createSite, type Observer, type Site, type State } from "../geometry/frames";
import { localStateAt } from "../orbit/look";
import type { Orbit } from "../orbit/orbit";
import { createRoughOrbit, type RoughOrbit } from "../orbit/rough-orbit";
import { MINUTE_MS, SECOND_MS } from "../time";
import { accelerationCeilingKmS2, timeToHorizonMs } from "./horizon";
import { timeOutOfSightMs } from "./out-of-sight";

export interface Walk {
  orbit: Orbit;
  site: Site;
  rough: RoughOrbit | null;
  ceilingKmS2: number;
}

export interface Sample {
  timeMs: number;
  local: State;
  isUp: boolean;
}

export function createWalk(orbit: Orbit, observer: Observer): Walk {
  const site = createSite(observer);
  const rough = createRoughOrbit(orbit.elements);
  return { orbit, site, rough, ceilingKmS2: accelerationCeilingKmS2(orbit.elements, site) };
}

export function sampleAt({ orbit, site }: Walk, timeMs: number): Sample | null {
  const local = localStateAt(orbit, site, timeMs);
  return local && { timeMs, local, isUp: local.positionKm[2] > 0 };
}

function nextSecondMs(timeMs: number): number {
  return (Math.floor(timeMs / SECOND_MS) + 1) * SECOND_MS;
}

/** The first whole second toward `limitMs`, earlier or later, by which the horizon may be crossed. */
export function stepToward(walk: Walk, { timeMs, local }: Sample, limitMs: number): number {
  const sign = limitMs > timeMs ? 1 : -1;
  const safeMs = timeToHorizonMs(
    local.positionKm[2],
    sign * local.velocityKmS[2],
    walk.ceilingKmS2,
  );
  return sign * Math.min(nextSecondMs(sign * timeMs + safeMs), sign * limitMs);
}

/** Null if the object stays down until `toMs`, or decays first. */
export function walkUntilUp(walk: Walk, fromMs: number, toMs: number): Sample | null {
  let timeMs = fromMs;
  while (timeMs <= toMs) {
    const waitMs = timeOutOfSightMs(walk.rough, walk.site, timeMs);
    if (waitMs > MINUTE_MS) {
      timeMs = nextSecondMs(timeMs + waitMs);
      continue;
    }
    const sample = sampleAt(walk, timeMs);
    if (!sample || sample.isUp) return sample;
    if (timeMs === toMs) break;
    timeMs = stepToward(walk, sample, toMs);
  }
  return null;
}

/** The first time toward `limitMs`, earlier or later, at which the object is not up. Null if none. */
export function walkUntilDownMs(walk: Walk, fromMs: number, limitMs: number): number | null {
  let timeMs = fromMs;
  let sample = sampleAt(walk, timeMs);
  while (sample?.isUp) {
    if (timeMs === limitMs) return null;
    timeMs = stepToward(walk, sample, limitMs);
    sample = sampleAt(walk, timeMs);
  }
  return timeMs;
}
