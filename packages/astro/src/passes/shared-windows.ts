import type { Observer } from "../geometry/frames";
import type { Orbit } from "../orbit/orbit";
import { findPasses, spanWithin } from "./passes";
import type { Span } from "./spans";

/** While an object is above two horizons, so that two stations can talk through it. */
export interface SharedWindow extends Span {
  /** The greatest elevation within the window, for each observer. */
  peakADeg: number;
  peakBDeg: number;
}

/** A window that is open at either end of the search is cut there. */
export function findSharedWindows(
  orbit: Orbit,
  observerA: Observer,
  observerB: Observer,
  fromMs: number,
  toMs: number,
): SharedWindow[] {
  return findPasses(orbit, observerA, fromMs, toMs).flatMap((passA) => {
    const upAtA = spanWithin(passA, { fromMs, toMs });
    return findPasses(orbit, observerB, upAtA.fromMs, upAtA.toMs).map((partB) => {
      const window = spanWithin(partB, upAtA);
      const [partA] = findPasses(orbit, observerA, window.fromMs, window.toMs);
      return {
        ...window,
        peakADeg: partA?.peakElevationDeg ?? 0,
        peakBDeg: partB.peakElevationDeg,
      };
    });
  });
}
