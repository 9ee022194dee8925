import { wrap180 } from "../geometry/angles";
import { createSite, type Observer, toLocalState } from "../geometry/frames";
import type { GroundPoint } from "../geometry/ground";
import { length, normalise, type SkyPoint, toSkyPoint, type Vector } from "../geometry/vectors";
import { isSunlit } from "../light/sun";
import { isVisible } from "../light/visibility";
import { spanOfPass } from "../passes/pass-list";
import type { Pass } from "../passes/passes";
import { type Span, sampleTimes } from "../passes/spans";
import { SECOND_MS } from "../time";
import { groundPositionAt, type Orbit, orbitShape, stateAt } from "./orbit";

const TRACK_POINTS = 121;
/** Each side of a ring is about this share of its distance from the Earth's centre: 2° of a circle. */
const RING_STEP = 0.035;
const MIN_RING_POINTS = 120;

export interface TrackPoint extends SkyPoint {
  timeMs: number;
  direction: Vector;
  sunlit: boolean;
  visible: boolean;
}

export interface RingPoint {
  timeMs: number;
  positionKm: Vector;
}

/** A pass's path across the sky, at even times from rise to set. */
export function traceSkyTrack(orbit: Orbit, observer: Observer, pass: Pass): TrackPoint[] {
  const site = createSite(observer);
  return sampleTimes(spanOfPass(pass), TRACK_POINTS).flatMap((timeMs) => {
    const teme = stateAt(orbit, timeMs);
    if (!teme) return [];
    const direction = normalise(toLocalState(site, teme, timeMs).positionKm);
    return {
      ...toSkyPoint(direction),
      timeMs,
      direction,
      sunlit: isSunlit(teme.positionKm, timeMs),
      visible: isVisible(teme.positionKm, observer, timeMs),
    };
  });
}

/**
 * One revolution in TEME kilometres, centred on a time. The points crowd where the object is fast,
 * so that an eccentric orbit is smooth at perigee. The ends do not quite meet: the plane turns.
 */
export function traceOrbitRing(orbit: Orbit, centreMs: number): RingPoint[] {
  const { periodMs } = orbitShape(orbit.elements);
  if (!stateAt(orbit, centreMs)) return [];
  const longestStepMs = periodMs / MIN_RING_POINTS;
  const endMs = centreMs + periodMs / 2;
  const ring: RingPoint[] = [];
  for (let timeMs = endMs - periodMs; ;) {
    const state = stateAt(orbit, timeMs);
    if (state) ring.push({ timeMs, positionKm: state.positionKm });
    if (timeMs === endMs) return ring;
    const stepS = state
      ? (RING_STEP * length(state.positionKm)) / length(state.velocityKmS)
      : Infinity;
    timeMs = Math.min(timeMs + stepS * SECOND_MS, timeMs + longestStepMs, endMs);
  }
}

/** The path over the ground. Longitudes run on past ±180°, so that it takes the short way there. */
export function traceGroundTrack(orbit: Orbit, span: Span): GroundPoint[] {
  let lonDeg = 0;
  return sampleTimes(span, TRACK_POINTS).flatMap((timeMs) => {
    const position = groundPositionAt(orbit, timeMs);
    if (!position) return [];
    lonDeg += wrap180(position.lonDeg - lonDeg);
    return { latDeg: position.latDeg, lonDeg };
  });
}
