// "Does it come over me?" A falling object keeps to the plane of its orbit, but its place along the
// orbit soon grows uncertain. So the answer is no only where no likely error could make it yes.

import { inRange } from "es-toolkit";

import { type Catalog, findObject } from "@/lib/catalog/catalog";
import type { SlicedWork } from "@/lib/slices";
import type { DecayPrediction } from "@skyglint/api/events/decays";
import type { Observer } from "@skyglint/astro/geometry/frames";
import type { SkyPoint } from "@skyglint/astro/geometry/vectors";
import { createOrbitUntilDecay } from "@skyglint/astro/orbit/decay";
import { lookAt } from "@skyglint/astro/orbit/look";
import { maxReachDeg, type Orbit, type OrbitElements, stateAt } from "@skyglint/astro/orbit/orbit";
import { listPasses } from "@skyglint/astro/passes/pass-list";
import type { Pass } from "@skyglint/astro/passes/passes";
import { type Span, splitSpan } from "@skyglint/astro/passes/spans";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@skyglint/astro/time";

import { spanOfWindow } from "./decays";

/** A pass that climbs this high comes over the user. */
const MIN_PEAK_DEG = 10;
/** Further from its elements' epoch, a falling object could be anywhere along its orbit. */
const MAX_TRACKED_MS = 5 * DAY_MS;
/** Half a lap: how early or late it is by then, if its drag is 50% off. */
const MAX_TIMING_ERROR_MS = 45 * MINUTE_MS;
/** For the Earth's flattening, and the real orbit's swing about the mean one. */
const HEIGHT_MARGIN_KM = 40;
const SEARCH_STEP_MS = 6 * HOUR_MS;

export interface DecayPass extends Pass {
  highest: SkyPoint;
}

export type DecayPath =
  | { kind: "no-orbit" | "out-of-reach" | "too-early" }
  | {
      kind: "tracked";
      window: Span;
      /** Every one above the horizon, in the window or within the timing error of it. */
      passes: DecayPass[];
      /** False if SGP4 brings the object down before the window ends. */
      isWhole: boolean;
    };

export interface DecaySummary {
  likelihood: "yes" | "maybe" | "unlikely" | "no";
  headline: string;
  detail: string;
  /** Those that are still to come over the user. */
  passes: DecayPass[];
}

const SUMMARIES = {
  "no-orbit": {
    likelihood: "maybe",
    headline: "Not known",
    detail: "Its orbit has not reached this phone yet.",
  },
  "out-of-reach": {
    likelihood: "no",
    headline: "No",
    detail: "Its orbit keeps too near the equator to reach you.",
  },
  "too-early": {
    likelihood: "maybe",
    headline: "Too early to tell",
    detail:
      "Its orbit can bring it into your sky. Its passes are listed here in its last few days.",
  },
  "cut-short": {
    likelihood: "maybe",
    headline: "Possibly",
    detail: "It is sinking too fast for its last laps to be worked out.",
  },
  "near-miss": {
    likelihood: "unlikely",
    headline: "Probably not",
    detail: "It comes near, but none of the laps that are left should take it over you.",
  },
  miss: {
    likelihood: "no",
    headline: "No",
    detail: "It stays below your horizon for all the time in which it is due to come down.",
  },
} satisfies Record<string, Omit<DecaySummary, "passes">>;

/** The orbit to follow through a window. Null if that ends too far ahead for a track to be trusted. */
export function createFallingOrbit(elements: OrbitElements, window: Span): Orbit | null {
  if (window.toMs - elements.epochMs > MAX_TRACKED_MS) return null;
  // The phone's own estimate of the window can end hours before the server's.
  return { ...createOrbitUntilDecay(elements), endMs: Infinity };
}

export function* findDecayPath(
  elements: OrbitElements,
  window: Span,
  observer: Observer,
): SlicedWork<DecayPath> {
  if (Math.abs(observer.latDeg) > maxReachDeg(elements, MIN_PEAK_DEG, HEIGHT_MARGIN_KM)) {
    return { kind: "out-of-reach" };
  }
  const orbit = createFallingOrbit(elements, window);
  if (!orbit) return { kind: "too-early" };

  // A window can open before the epoch, when the object was certainly still up.
  const startMs = Math.max(window.fromMs - MAX_TIMING_ERROR_MS, elements.epochMs);
  const endMs = window.toMs + MAX_TIMING_ERROR_MS;
  const passes: DecayPass[] = [];
  for (const { fromMs, toMs } of splitSpan({ fromMs: startMs, toMs: endMs }, SEARCH_STEP_MS)) {
    for (const pass of listPasses(orbit, observer, { fromMs, toMs, minPeakDeg: 0 })) {
      const highest = inRange(pass.peakMs, fromMs, toMs) && lookAt(orbit, observer, pass.peakMs);
      if (highest) passes.push({ ...pass, highest });
    }
    yield;
  }
  return { kind: "tracked", window, passes, isWhole: stateAt(orbit, endMs) !== null };
}

/** By catalog number. */
export function* findDecayPaths(
  catalog: Catalog,
  decays: DecayPrediction[],
  observer: Observer,
): SlicedWork<Map<number, DecayPath>> {
  const paths = new Map<number, DecayPath>();
  for (const decay of decays) {
    const elements = findObject(catalog, decay.noradId)?.elements;
    const path = elements && (yield* findDecayPath(elements, spanOfWindow(decay), observer));
    paths.set(decay.noradId, path ?? { kind: "no-orbit" });
    yield;
  }
  return paths;
}

export function summariseDecayPath(path: DecayPath, nowMs: number): DecaySummary {
  if (path.kind !== "tracked") return { ...SUMMARIES[path.kind], passes: [] };

  const { window, isWhole } = path;
  const possible = path.passes.filter(({ peakMs }) => peakMs > nowMs - MAX_TIMING_ERROR_MS);
  const passes = possible.filter(
    ({ peakMs, peakElevationDeg }) =>
      peakElevationDeg >= MIN_PEAK_DEG &&
      peakMs > Math.max(nowMs, window.fromMs) &&
      peakMs < window.toMs,
  );
  if (passes.length === 0) {
    // The Earth turns under a late object, so any pass above the horizon could become a high one.
    const miss = possible.length > 0 ? "near-miss" : "miss";
    return { ...SUMMARIES[isWhole ? miss : "cut-short"], passes };
  }
  return {
    likelihood: "yes",
    headline: `Yes, ${["once", "twice"][passes.length - 1] ?? `${passes.length} times`}`,
    detail: isWhole
      ? "It crosses your sky at these times, if it is still in orbit."
      : "There may be more, as its last laps cannot be worked out.",
    passes,
  };
}
