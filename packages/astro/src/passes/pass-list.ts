import type { Observer } from "../geometry/frames";
import { isGeosynchronous, stateAt, type Orbit } from "../orbit/orbit";
import { DAY_MS, SECOND_MS } from "../time";
import { createHorizonSearch, findFirstDownMs } from "./horizon-search";
import { findPasses, isAlwaysUp, type Pass } from "./passes";
import type { Span } from "./spans";

export const PASS_WINDOW_MS = 3 * DAY_MS;
export const DEFAULT_MIN_PEAK_DEG = 10;
/** A satellite that drifts along the geostationary belt takes weeks to cross the sky. */
const MAX_PASS_MS = 30 * DAY_MS;

export interface PassQuery extends Span {
  minPeakDeg: number;
}

/** Each answer speaks for the next three days. */
export type NextPass =
  | { kind: "upcoming"; pass: Pass & { riseMs: number } }
  | { kind: "up-now"; pass: Pass }
  | { kind: "always-up" }
  | { kind: "stays-low"; highestPeakDeg: number; minPeakDeg: number }
  | { kind: "does-not-rise" }
  | { kind: "no-position" };

/** A pass with one end is searched from that end, so that its peak does not depend on the window. */
function searchFromEnd(orbit: Orbit, observer: Observer, pass: Pass, maxPassMs: number): Pass {
  const { riseMs, setMs } = pass;
  if (riseMs !== null && setMs === null) {
    return findPasses(orbit, observer, riseMs - SECOND_MS, riseMs + maxPassMs).pop() ?? pass;
  }
  if (riseMs === null && setMs !== null) {
    return findPasses(orbit, observer, setMs - maxPassMs, setMs + SECOND_MS)[0] ?? pass;
  }
  return pass;
}

/**
 * The passes that touch a window, each whole and the same whenever it is asked for. A rise or set
 * is null only if it lies over 30 days outside the window, or three for a geosynchronous object.
 */
export function listPasses(orbit: Orbit, observer: Observer, query: PassQuery): Pass[] {
  const search = createHorizonSearch(orbit, observer);
  const maxPassMs = isGeosynchronous(orbit.elements) ? PASS_WINDOW_MS : MAX_PASS_MS;
  const fromMs = findFirstDownMs(search, query.fromMs, query.fromMs - maxPassMs) ?? query.fromMs;
  const toMs = findFirstDownMs(search, query.toMs, query.toMs + maxPassMs) ?? query.toMs;
  return findPasses(orbit, observer, fromMs, toMs, query.minPeakDeg)
    .map((pass) => searchFromEnd(orbit, observer, pass, maxPassMs))
    .filter((pass) => pass.peakElevationDeg >= query.minPeakDeg);
}

/** The next of these passes to reach `minPeakDeg`, or why there is none. */
export function chooseNextPass(listed: Pass[], nowMs: number, minPeakDeg: number): NextPass {
  const passes = listed.filter(({ setMs }) => setMs === null || setMs > nowMs);
  if (passes.length === 0) return { kind: "does-not-rise" };
  if (passes.some(isAlwaysUp)) return { kind: "always-up" };

  const pass = passes.find(({ peakElevationDeg }) => peakElevationDeg >= minPeakDeg);
  if (!pass) {
    const highestPeakDeg = Math.max(...passes.map(({ peakElevationDeg }) => peakElevationDeg));
    return { kind: "stays-low", highestPeakDeg, minPeakDeg };
  }
  const { riseMs } = pass;
  if (riseMs === null || riseMs <= nowMs) return { kind: "up-now", pass };
  return { kind: "upcoming", pass: { ...pass, riseMs } };
}

/** The first pass that `listPasses` would give, or why there is none. */
export function findNextPass(
  orbit: Orbit,
  observer: Observer,
  nowMs: number,
  minPeakDeg: number,
): NextPass {
  if (!stateAt(orbit, nowMs)) return { kind: "no-position" };
  const query = { fromMs: nowMs, toMs: nowMs + PASS_WINDOW_MS, minPeakDeg: 0 };
  return chooseNextPass(listPasses(orbit, observer, query), nowMs, minPeakDeg);
}

/** From rise to set. A missing end is taken to be half a day from the peak. */
export function spanOfPass({ riseMs, peakMs, setMs }: Pass): Span {
  return { fromMs: riseMs ?? peakMs - DAY_MS / 2, toMs: setMs ?? peakMs + DAY_MS / 2 };
}
