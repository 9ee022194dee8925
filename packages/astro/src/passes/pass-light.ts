import type { Observer } from "../geometry/frames";
import { findSunlitSpans, findVisibleSpans } from "../light/visibility";
import { lookAt } from "../orbit/look";
import type { Orbit } from "../orbit/orbit";
import { listPasses, spanOfPass, type PassQuery } from "./pass-list";
import type { Pass } from "./passes";
import type { Span } from "./spans";

/** From the first moment of a pass at which the object is visible to the last. */
export interface Sighting extends Span {
  highestElevationDeg: number;
}

export interface VisiblePass extends Pass {
  sighting: Sighting;
}

export interface ShadowTimes {
  entersShadowMs: number | null;
  leavesShadowMs: number | null;
}

/** Null if the object is visible at no time in the pass. */
export function findSighting(orbit: Orbit, observer: Observer, pass: Pass): Sighting | null {
  function highestDeg({ fromMs, toMs }: Span): number {
    const nearestMs = Math.min(Math.max(pass.peakMs, fromMs), toMs);
    return lookAt(orbit, observer, nearestMs)?.elevationDeg ?? 0;
  }

  const spans = findVisibleSpans(orbit, observer, spanOfPass(pass));
  const first = spans[0];
  const last = spans[spans.length - 1];
  if (!first || !last) return null;
  return {
    fromMs: first.fromMs,
    toMs: last.toMs,
    highestElevationDeg: Math.max(...spans.map(highestDeg)),
  };
}

export function findShadowTimes(orbit: Orbit, pass: Pass): ShadowTimes {
  const whole = spanOfPass(pass);
  const sunlit = findSunlitSpans(orbit, whole);
  return {
    entersShadowMs: sunlit.find((span) => span.toMs < whole.toMs)?.toMs ?? null,
    leavesShadowMs: sunlit.find((span) => span.fromMs > whole.fromMs)?.fromMs ?? null,
  };
}

/** The passes worth going out for: those in which the object reaches `minPeakDeg` while visible. */
export function listVisiblePasses(
  orbit: Orbit,
  observer: Observer,
  query: PassQuery,
): VisiblePass[] {
  return listPasses(orbit, observer, query).flatMap((pass) => {
    const sighting = findSighting(orbit, observer, pass);
    return sighting && sighting.highestElevationDeg >= query.minPeakDeg
      ? { ...pass, sighting }
      : [];
  });
}
