import type { Observer } from "../geometry/frames";
import { findSunlitSpans, findVisibleSpans, staysTooHigh } from "../light/visibility";
import { lookAt } from "../orbit/look";
import type { Orbit } from "../orbit/orbit";
import { listPasses, spanOfPass } from "../passes/pass-list";
import { findPasses, type Pass } from "../passes/passes";
import { findRootMs, type Span } from "../passes/spans";
import { SECOND_MS } from "../time";

/** Houses, trees and haze hide what is lower. */
export const MIN_SIGHTING_ELEVATION_DEG = 10;
const MIN_SIGHTING_MS = 30 * SECOND_MS;

/** A part of a pass in which the object is visible and at least 10° up, for 30 seconds or more. */
export interface Sighting extends Span {
  /** When it is highest, which is at the peak of the pass only if it is visible then. */
  highestMs: number;
  pass: Pass;
}

export interface ShadowTimes {
  entersShadowMs: number | null;
  leavesShadowMs: number | null;
}

/** Almost always one or none. There are two if the object dips through the edge of the shadow. */
export function findSightingsInPass(orbit: Orbit, observer: Observer, pass: Pass): Sighting[] {
  function marginDeg(timeMs: number): number {
    return (lookAt(orbit, observer, timeMs)?.elevationDeg ?? 0) - MIN_SIGHTING_ELEVATION_DEG;
  }

  function trimLowEnds({ fromMs, toMs }: Span): Sighting[] {
    const holdsPeak = fromMs <= pass.peakMs && pass.peakMs <= toMs;
    const top = holdsPeak ? pass : findPasses(orbit, observer, fromMs, toMs)[0];
    if (!top || top.peakElevationDeg <= MIN_SIGHTING_ELEVATION_DEG) return [];

    const highestMs = top.peakMs;
    const topDeg = top.peakElevationDeg - MIN_SIGHTING_ELEVATION_DEG;
    const fromDeg = marginDeg(fromMs);
    const toDeg = marginDeg(toMs);
    const climb = { fromMs, toMs: highestMs };
    const descent = { fromMs: highestMs, toMs };
    return [
      {
        fromMs: fromDeg < 0 ? findRootMs(marginDeg, climb, fromDeg, topDeg) : fromMs,
        toMs: toDeg < 0 ? findRootMs(marginDeg, descent, topDeg, toDeg) : toMs,
        highestMs,
        pass,
      },
    ];
  }

  if (pass.peakElevationDeg <= MIN_SIGHTING_ELEVATION_DEG) return [];
  return findVisibleSpans(orbit, observer, spanOfPass(pass))
    .flatMap(trimLowEnds)
    .filter(({ fromMs, toMs }) => toMs - fromMs >= MIN_SIGHTING_MS);
}

/** The sightings that touch a window, each whole and the same whenever it is asked for. */
export function findSightings(
  orbit: Orbit,
  observer: Observer,
  fromMs: number,
  toMs: number,
): Sighting[] {
  if (staysTooHigh(orbit)) return [];
  return listPasses(orbit, observer, { fromMs, toMs, minPeakDeg: MIN_SIGHTING_ELEVATION_DEG })
    .flatMap((pass) => findSightingsInPass(orbit, observer, pass))
    .filter((sighting) => sighting.toMs > fromMs && sighting.fromMs < toMs);
}

export function findShadowTimes(orbit: Orbit, pass: Pass): ShadowTimes {
  const whole = spanOfPass(pass);
  const sunlit = findSunlitSpans(orbit, whole);
  return {
    entersShadowMs: sunlit.find((span) => span.toMs < whole.toMs)?.toMs ?? null,
    leavesShadowMs: sunlit.find((span) => span.fromMs > whole.fromMs)?.fromMs ?? null,
  };
}
