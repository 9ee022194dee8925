// The Globe's scene is in TEME, measured in Earth radii, with z to the north.
import { DEG_PER_RAD, RAD_PER_DEG } from "@skyglint/astro/geometry/angles";
import { EARTH_RADIUS_KM } from "@skyglint/astro/geometry/earth";
import { siderealRad } from "@skyglint/astro/geometry/frames";
import type { GroundPoint } from "@skyglint/astro/geometry/ground";
import { cross, normalise, scale, type Vector } from "@skyglint/astro/geometry/vectors";
import type { CameraAxes } from "@skyglint/astro/pointing/pointing";
import { DAY_MS } from "@skyglint/astro/time";

export const HOME_DISTANCE = 4.8;
export const MIN_DISTANCE = 1.7;
/** Far enough for the geostationary ring with room around it. */
export const MAX_DISTANCE = 40;

/** From this many of its own radii away, a shell of orbits nearly fills the scene's width. */
const GROUP_DISTANCE = 4.4;
const HALF_FIELD_TAN = Math.tan(15 * RAD_PER_DEG);
/** The share of the screen's height that the controls above and below leave to the scene. */
const CLEAR_HEIGHT = 0.5;
/** From straight above an object, its orbit would be a bare line. */
const ORBIT_TILT_DEG = 14;

/** The camera is above this point and turns with the Earth. */
export interface CameraPosition extends GroundPoint {
  /** From the Earth's centre. */
  distance: number;
}

/** In points. */
export interface Size {
  width: number;
  height: number;
}

export interface CameraFrame extends CameraAxes {
  position: Vector;
}

/** Above the user, or failing that above the middle of their time zone. */
export function viewOfHome(place: GroundPoint | undefined, utcOffsetMs: number): CameraPosition {
  const zoneLonDeg = (360 * utcOffsetMs) / DAY_MS;
  return {
    // Nearer the equator than the user, where the Earth looks as people know it.
    latDeg: 0.7 * (place?.latDeg ?? 30),
    lonDeg: place?.lonDeg ?? zoneLonDeg,
    distance: HOME_DISTANCE,
  };
}

/** Nearly above an object, and far enough out to see an orbit of its height whole. */
export function viewOfObject(position: GroundPoint & { altitudeKm: number }): CameraPosition {
  const radius = 1 + position.altitudeKm / EARTH_RADIUS_KM;
  return {
    latDeg: position.latDeg - ORBIT_TILT_DEG,
    lonDeg: position.lonDeg,
    distance: Math.max(Math.min(radius * HOME_DISTANCE, MAX_DISTANCE), 3 * radius),
  };
}

/** Far enough out to see a group's orbits whole, and off the equator so that a ring there opens. */
export function viewOfGroup(above: GroundPoint, apogeeKm: number): CameraPosition {
  const side = above.latDeg < 0 ? -1 : 1;
  return {
    latDeg: side * Math.max(Math.abs(above.latDeg), 2 * ORBIT_TILT_DEG),
    lonDeg: above.lonDeg,
    distance: Math.min((1 + apogeeKm / EARTH_RADIUS_KM) * GROUP_DISTANCE, MAX_DISTANCE),
  };
}

export function focalLengthOf({ width, height }: Size): number {
  return Math.min(width, height * CLEAR_HEIGHT) / 2 / HALF_FIELD_TAN;
}

export function verticalFieldDegOf(size: Size): number {
  return 2 * Math.atan(size.height / 2 / focalLengthOf(size)) * DEG_PER_RAD;
}

/** Where a point of the Earth's surface is in the scene. */
export function toScenePosition({ latDeg, lonDeg }: GroundPoint, timeMs: number): Vector {
  const latRad = latDeg * RAD_PER_DEG;
  const turnRad = lonDeg * RAD_PER_DEG + siderealRad(timeMs);
  const fromAxis = Math.cos(latRad);
  return [fromAxis * Math.cos(turnRad), fromAxis * Math.sin(turnRad), Math.sin(latRad)];
}

export function cameraFrameAt(position: CameraPosition, timeMs: number): CameraFrame {
  const outward = toScenePosition(position, timeMs);
  const right = normalise(cross([0, 0, 1], outward));
  return {
    position: scale(outward, position.distance),
    right,
    up: cross(outward, right),
    forward: scale(outward, -1),
  };
}
