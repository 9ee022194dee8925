import type { Observer } from "./frames";
import { createWalk, walkUntilDownMs } from "./horizon-walk";
import { stateAt, type Orbit } from "./orbit";
import { findPasses, type Pass } from "./passes";
import type { Span } from "./spans";
import { DAY_MS } from "./time";

export const PASS_WINDOW_MS = 3 * DAY_MS;
export const DEFAULT_MIN_PEAK_DEG = 10;

export interface PassQuery extends Span {
  minPeakDeg: number;
}

/** Each answer speaks for the next three days. */
export type NextPass =
  | { kind: "upcoming"; pass: Pass & { riseMs: number } }
  | { kind: "up-now"; pass: Pass }
  | { kind: "always-up" }
  | { kind: "stays-low" }
  | { kind: "does-not-rise" }
  | { kind: "no-position" };

/**
 * The passes that touch a window, each whole and the same whenever it is asked for. A rise or set
 * is null only if it lies over three days outside the window.
 */
export function listPasses(orbit: Orbit, observer: Observer, query: PassQuery): Pass[] {
  const walk = createWalk(orbit, observer);
  const fromMs = walkUntilDownMs(walk, query.fromMs, query.fromMs - PASS_WINDOW_MS) ?? query.fromMs;
  const toMs = walkUntilDownMs(walk, query.toMs, query.toMs + PASS_WINDOW_MS) ?? query.toMs;
  const passes = findPasses(orbit, observer, fromMs, toMs);
  return passes.filter((pass) => pass.peakElevationDeg >= query.minPeakDeg);
}

/** The first pass that `listPasses` would give, or why there is none. */
export function findNextPass(
  orbit: Orbit,
  observer: Observer,
  nowMs: number,
  minPeakDeg: number,
): NextPass {
  if (!stateAt(orbit, nowMs)) return { kind: "no-position" };
  const passes = listPasses(orbit, observer, {
    fromMs: nowMs,
    toMs: nowMs + PASS_WINDOW_MS,
    minPeakDeg: 0,
  });
  if (passes.length === 0) return { kind: "does-not-rise" };
  if (passes.some((pass) => pass.riseMs === null && pass.setMs === null))
    return { kind: "always-up" };

  const pass = passes.find(({ peakElevationDeg }) => peakElevationDeg >= minPeakDeg);
  if (!pass) return { kind: "stays-low" };
  const { riseMs } = pass;
  if (riseMs === null || riseMs <= nowMs) return { kind: "up-now", pass };
  return { kind: "upcoming", pass: { ...pass, riseMs } };
}

/** From rise to set. A missing end is taken to be half a day from the peak. */
export function spanOfPass({ riseMs, peakMs, setMs }: Pass): Span {
  return { fromMs: riseMs ?? peakMs - DAY_MS / 2, toMs: setMs ?? peakMs + DAY_MS / 2 };
}
