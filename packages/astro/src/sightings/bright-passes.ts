// Finds the few passes in which an object may look bright enough, without following the others.
// SGP4 is set up only once the object may be in its bright zone, with the Sun high enough to light it.
import { EARTH_RADIUS_KM, EARTH_ROTATION_RAD_S } from "../geometry/earth";
import {
  createSite,
  type Site,
  type State,
  toLocalDirection,
  toLocalState,
} from "../geometry/frames";
import { combine, dot, length, type Vector } from "../geometry/vectors";
import { sunDirectionTeme, sunElevationDeg } from "../light/sun";
import { createOrbitUntilDecay } from "../orbit/decay";
import { type Orbit, type OrbitElements, stateAt } from "../orbit/orbit";
import { minTimeToHorizonMs } from "../passes/horizon-bound";
import { MIN_MEAN_WAIT_MS } from "../passes/horizon-search";
import { raiseSite } from "../passes/low-passes";
import { listPasses, spanOfPass } from "../passes/pass-list";
import type { Pass } from "../passes/passes";
import { minTimeToDescendMs, minTimeToRiseMs } from "../passes/rise-bound";
import { findPositiveSpans, type Span } from "../passes/spans";
import { MINUTE_MS, SECOND_MS } from "../time";
import {
  type BrightQuery,
  type BrightZone,
  findBrightZone,
  SIN_MIN_ELEVATION,
} from "./bright-zone";

/** An object that could be seen this soon is taken to be seen. */
const MIN_WAIT_MS = 2 * SECOND_MS;
/** Gravity at the ground, with what the Earth's turning adds at the speed of escape. */
const MAX_ACCELERATION_KM_S2 = 0.012;
/** Nearly every low pass lies within this of any time in it, so that it is followed only once. */
const PASS_REACH_MS = 15 * MINUTE_MS;
const SUN_STEP_MS = 30 * MINUTE_MS;
const COS_MIN_ELEVATION = Math.sqrt(1 - SIN_MIN_ELEVATION ** 2);

/** What the searches of all objects share. */
export interface BrightSearch extends BrightQuery {
  site: Site;
  /** By whole degrees: when the Sun is less than that far below the horizon. */
  spansBySunDepth: Span[][];
}

export function createBrightSearch(query: BrightQuery): BrightSearch {
  return { ...query, site: createSite(query.observer), spansBySunDepth: [] };
}

function findLitSpans(search: BrightSearch, { maxSunDepthDeg }: BrightZone): Span[] {
  const depthDeg = Math.ceil(maxSunDepthDeg);
  const marginDeg = (timeMs: number): number => sunElevationDeg(search.observer, timeMs) + depthDeg;
  return (search.spansBySunDepth[depthDeg] ??= findPositiveSpans(marginDeg, search, SUN_STEP_MS));
}

/** A convex shape lies wholly beyond the plane at its nearest point, so the horizon bound holds. */
function minTimeToCloseMs(gapKm: number, gapKmS: number, maxKmS2: number): number {
  return gapKm > 0 ? minTimeToHorizonMs(gapKm, gapKmS, maxKmS2) : 0;
}

function minTimeToSunlightMs({ positionKm, velocityKmS }: State, sunTeme: Vector): number {
  const sunwardKm = dot(positionKm, sunTeme);
  if (sunwardKm > 0) return 0;
  const fromAxisKm = combine(positionKm, 1, sunTeme, -sunwardKm);
  const distanceKm = length(fromAxisKm);
  const depthKmS = -dot(fromAxisKm, velocityKmS) / distanceKm;
  // From inside, the shadow's edge curves toward the object, which counts as twice as much again.
  return minTimeToCloseMs(EARTH_RADIUS_KM - distanceKm, depthKmS, 3 * MAX_ACCELERATION_KM_S2);
}

/** To the cone of directions that are 10° up or more. */
function minTimeToConeMs({ positionKm, velocityKmS }: State): number {
  const level = SIN_MIN_ELEVATION / Math.hypot(positionKm[0], positionKm[1]);
  const outward: Vector = [positionKm[0] * level, positionKm[1] * level, -COS_MIN_ELEVATION];
  return minTimeToCloseMs(
    dot(positionKm, outward),
    dot(velocityKmS, outward),
    MAX_ACCELERATION_KM_S2,
  );
}

function minTimeToSphereMs(
  { positionKm, velocityKmS }: State,
  sun: Vector,
  zone: BrightZone,
): number {
  const fromCentreKm = combine(positionKm, 1, sun, zone.sphereOffsetKm);
  const distanceKm = length(fromCentreKm);
  const gapKmS =
    dot(fromCentreKm, velocityKmS) / distanceKm - zone.sphereOffsetKm * EARTH_ROTATION_RAD_S;
  return minTimeToCloseMs(distanceKm - zone.sphereRadiusKm, gapKmS, MAX_ACCELERATION_KM_S2);
}

/** From one SGP4 state: for how long the object is sure to be in shadow, too low or too faint. */
function minTimeToShowMs(teme: State, site: Site, zone: BrightZone, timeMs: number): number {
  const sunTeme = sunDirectionTeme(timeMs);
  const local = toLocalState(site, teme, timeMs);
  return Math.max(
    minTimeToSunlightMs(teme, sunTeme),
    minTimeToConeMs(local),
    minTimeToSphereMs(local, toLocalDirection(site, sunTeme, timeMs), zone),
  );
}

/** Those that are under way at a time, or begin soon after. */
function listPassesFrom(orbit: Orbit, { observer }: BrightSearch, timeMs: number): Pass[] {
  const query = { fromMs: timeMs - PASS_REACH_MS, toMs: timeMs + PASS_REACH_MS, minPeakDeg: 0 };
  return listPasses(orbit, observer, query).filter((pass) => spanOfPass(pass).toMs > timeMs);
}

/**
 * Every pass in which, within the span, the object is at once sunlit, 10° up, under 2,000 km and bright
 * enough, and a few in which it nearly is. Whether the sky is dark is left to the caller. Null if none.
 */
export function findBrightPasses(
  search: BrightSearch,
  elements: OrbitElements,
  standardMagnitude: number,
): { orbit: Orbit; passes: Pass[] } | null {
  const { site } = search;
  const zone = findBrightZone(elements, standardMagnitude, site, search);
  if (!zone) return null;

  // The zone's floor is the horizon plane of someone that much higher.
  const floor = raiseSite(site, zone.floorKm);
  const passes: Pass[] = [];
  let orbit: Orbit | undefined;
  let timeMs = search.fromMs;
  for (const { fromMs, toMs } of findLitSpans(search, zone)) {
    timeMs = Math.max(timeMs, fromMs);
    while (timeMs <= toMs) {
      const meanWaitMs = Math.max(
        minTimeToDescendMs(zone.meanOrbit, zone.ceilingKm, timeMs),
        minTimeToRiseMs(zone.meanOrbit, floor, timeMs),
      );
      timeMs += meanWaitMs;
      if (meanWaitMs > MIN_MEAN_WAIT_MS) continue;

      orbit ??= createOrbitUntilDecay(elements);
      const teme = stateAt(orbit, timeMs);
      if (!teme) break;
      const waitMs = minTimeToShowMs(teme, site, zone, timeMs);
      timeMs += waitMs;
      if (waitMs > MIN_WAIT_MS) continue;

      const found = listPassesFrom(orbit, search, timeMs);
      passes.push(...found);
      timeMs = Math.max(timeMs + PASS_REACH_MS, ...found.map((pass) => spanOfPass(pass).toMs));
    }
  }
  return orbit && passes.length > 0 ? { orbit, passes } : null;
}
