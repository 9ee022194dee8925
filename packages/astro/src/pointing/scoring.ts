import type { Observer } from "../geometry/frames";
import type { GroundPoint } from "../geometry/ground";
import { angleBetweenDeg, toDirection, type SkyPoint } from "../geometry/vectors";
import { isVisibleAt } from "../light/visibility";
import { lookAt } from "../orbit/look";
import type { Orbit } from "../orbit/orbit";

export const OVERHEAD_DEG = 10;
const VISIBLE_BONUS = 1.2;
const FULL_POINTS = 100;
const MIN_POINTS = 10;
const NO_POINTS_ERROR_DEG = 10;

export interface Points {
  basePoints: number;
  /** With the bonus. Zero for a miss. */
  points: number;
  miss: boolean;
}

export interface Score extends Points {
  errorDeg: number;
  elevationDeg: number;
  overhead: boolean;
  visible: boolean;
}

/** To two decimals, about a kilometre: all that is ever sent or kept of a player's place. */
export function roundCoordinate(deg: number): number {
  return Math.round(deg * 100) / 100;
}

/** The place from which the phone draws a target and both sides score it, so that they agree. */
export function scoringObserver({ latDeg, lonDeg }: GroundPoint): Observer {
  return { latDeg: roundCoordinate(latDeg), lonDeg: roundCoordinate(lonDeg), heightM: 0 };
}

export function isOverhead(elevationDeg: number): boolean {
  return elevationDeg >= OVERHEAD_DEG;
}

/** A miss is judged before the bonus, which therefore never rescues one. */
export function pointsFor(errorDeg: number, visible: boolean): Points {
  const basePoints = Math.round(FULL_POINTS * Math.max(0, 1 - errorDeg / NO_POINTS_ERROR_DEG));
  if (basePoints < MIN_POINTS) return { basePoints, points: 0, miss: true };
  return {
    basePoints,
    points: visible ? Math.round(basePoints * VISIBLE_BONUS) : basePoints,
    miss: false,
  };
}

/** Null when the object has no position. */
export function scoreAim(
  orbit: Orbit,
  place: GroundPoint,
  timeMs: number,
  aim: SkyPoint,
): Score | null {
  const observer = scoringObserver(place);
  const look = lookAt(orbit, observer, timeMs);
  if (!look) return null;
  const { elevationDeg } = look;
  const errorDeg = angleBetweenDeg(toDirection(aim), toDirection(look));
  const visible = isVisibleAt(orbit, observer, timeMs);
  return {
    ...pointsFor(errorDeg, visible),
    errorDeg,
    elevationDeg,
    overhead: isOverhead(elevationDeg),
    visible,
  };
}

/** The sample that stands for a hold. Of two middle ones it is the better. */
export function pickMedianSample<Sample extends { errorDeg: number }>(
  samples: readonly Sample[],
): Sample | null {
  const byError = [...samples].sort((a, b) => a.errorDeg - b.errorDeg);
  return byError[Math.floor((byError.length - 1) / 2)] ?? null;
}
