import { magvar } from "magvar";

// The sensor's three angles flip by half a turn as the camera crosses the horizon, so they are
// turned into vectors at once, and only vectors are ever smoothed or compared.
import { RAD_PER_DEG, wrap180 } from "../geometry/angles";
import type { Observer } from "../geometry/frames";
import {
  combine,
  cross,
  dot,
  normalise,
  toSkyPoint,
  rotateTowards,
  type Vector,
} from "../geometry/vectors";

const SMOOTHING_S = 0.06;
/** Axes further apart than 60° are not one movement, and a blend of opposites has no direction. */
const MIN_BLENDED_COSINE = 0.5;

/** With all angles zero, Android lies face up with its top edge north, and iOS its right edge. */
const YAW_ORIGIN_RAD = { android: 0, ios: Math.PI / 2 };
export type SensorPlatform = keyof typeof YAW_ORIGIN_RAD;

/** Yaw from magnetic north, pitch and roll, in radians. */
export interface Attitude {
  alpha: number;
  beta: number;
  gamma: number;
}

/** Where the screen's right edge, its top edge and the back camera point. */
export interface CameraAxes {
  right: Vector;
  up: Vector;
  forward: Vector;
}

/** `headingOffsetDeg` is added to every azimuth: the declination, plus any alignment. */
export function toCameraAxes(
  { alpha, beta, gamma }: Attitude,
  platform: SensorPlatform,
  headingOffsetDeg: number,
): CameraAxes {
  // The phone starts face up, and is yawed, pitched and then rolled.
  const yawRad = alpha + YAW_ORIGIN_RAD[platform] - headingOffsetDeg * RAD_PER_DEG;
  const yawedRight: Vector = [Math.cos(yawRad), Math.sin(yawRad), 0];
  const yawedTop: Vector = [-Math.sin(yawRad), Math.cos(yawRad), 0];
  const up = rotateTowards(yawedTop, [0, 0, 1], beta);
  const right = rotateTowards(yawedRight, cross(up, yawedRight), gamma);
  return { right, up, forward: cross(up, right) };
}

/** The sensor's axes are the device's. These are those of a screen that has turned to stay upright. */
export function applyScreenRotation(
  { right, up, forward }: CameraAxes,
  screenRotationDeg: number,
): CameraAxes {
  const screenUp = rotateTowards(up, right, screenRotationDeg * RAD_PER_DEG);
  return { right: cross(forward, screenUp), up: screenUp, forward };
}

/** A low-pass filter for hand tremor, with the same lag whatever the sensor's rate. */
export function smoothAxes(previous: CameraAxes, next: CameraAxes, elapsedS: number): CameraAxes {
  const agreement = Math.min(dot(previous.forward, next.forward), dot(previous.up, next.up));
  if (agreement < MIN_BLENDED_COSINE || elapsedS <= 0) return next;

  const kept = Math.exp(-elapsedS / SMOOTHING_S);
  const forward = normalise(combine(previous.forward, kept, next.forward, 1 - kept));
  const right = normalise(cross(forward, combine(previous.up, kept, next.up, 1 - kept)));
  return { right, up: cross(right, forward), forward };
}

export interface Misalignment {
  /** What to add to the heading offset to bring the aim round to the target. */
  turnDeg: number;
  /** Gravity gives the tilt, so much of this means that the aim is on something else. */
  tooHighDeg: number;
}

export function measureMisalignment(aim: Vector, target: Vector): Misalignment {
  const aimed = toSkyPoint(aim);
  const actual = toSkyPoint(target);
  return {
    turnDeg: wrap180(actual.azimuthDeg - aimed.azimuthDeg),
    tooHighDeg: aimed.elevationDeg - actual.elevationDeg,
  };
}

/** How far east of true north a compass points, by the World Magnetic Model for 2025 to 2030. */
export function magneticDeclinationDeg(observer: Observer, timeMs: number): number {
  return magvar(observer.latDeg, observer.lonDeg, observer.heightM / 1000, new Date(timeMs));
}
