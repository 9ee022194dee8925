// TEME is SGP4's frame: from the Earth's centre, with z to the north pole, not turning.
// The Earth-fixed frame is TEME turned about z by the sidereal angle, so that x meets longitude 0.
// The local frame is [east, north, up] from an observer.

import { SECOND_MS } from "../time";
import { RAD_PER_DEG, TWO_PI } from "./angles";
import { EARTH_FLATTENING, EARTH_RADIUS_KM, EARTH_ROTATION_RAD_S } from "./earth";
import { add, subtract, type Vector } from "./vectors";

export const J2000_MS = Date.UTC(2000, 0, 1, 12);
const SIDEREAL_AT_J2000_RAD = 280.46061837 * RAD_PER_DEG;
const AXIS_RATIO_SQUARED = (1 - EARTH_FLATTENING) ** 2;

export interface Observer {
  latDeg: number;
  lonDeg: number;
  heightM: number;
}

export interface State {
  positionKm: Vector;
  velocityKmS: Vector;
}

/** An observer with the trigonometry done once. */
export interface Site {
  lonRad: number;
  sinLat: number;
  cosLat: number;
  /** In the local frame. The Earth's bulge puts it up to 21 km from straight down. */
  earthCentreKm: Vector;
}

export function createSite({ latDeg, lonDeg, heightM }: Observer): Site {
  const sinLat = Math.sin(latDeg * RAD_PER_DEG);
  const cosLat = Math.cos(latDeg * RAD_PER_DEG);
  const normalKm =
    EARTH_RADIUS_KM / Math.sqrt(cosLat * cosLat + AXIS_RATIO_SQUARED * sinLat * sinLat);
  const fromAxisKm = (normalKm + heightM / 1000) * cosLat;
  const fromEquatorKm = (normalKm * AXIS_RATIO_SQUARED + heightM / 1000) * sinLat;
  return {
    lonRad: lonDeg * RAD_PER_DEG,
    sinLat,
    cosLat,
    earthCentreKm: [
      0,
      fromAxisKm * sinLat - fromEquatorKm * cosLat,
      -fromAxisKm * cosLat - fromEquatorKm * sinLat,
    ],
  };
}

/** Greenwich mean sidereal time (IAU 1982), without terms that stay under 0.0004° this century. */
export function siderealRad(timeMs: number): number {
  return (
    (SIDEREAL_AT_J2000_RAD + (EARTH_ROTATION_RAD_S * (timeMs - J2000_MS)) / SECOND_MS) % TWO_PI
  );
}

function rotateToLocal(site: Site, teme: Vector, sinSidereal: number, cosSidereal: number): Vector {
  const x = teme[0];
  const y = teme[1];
  const z = teme[2];
  const fromAxis = x * cosSidereal + y * sinSidereal;
  const { sinLat, cosLat } = site;
  return [
    y * cosSidereal - x * sinSidereal,
    z * cosLat - fromAxis * sinLat,
    z * sinLat + fromAxis * cosLat,
  ];
}

export function toLocalDirection(site: Site, teme: Vector, timeMs: number): Vector {
  const localSiderealRad = siderealRad(timeMs) + site.lonRad;
  return rotateToLocal(site, teme, Math.sin(localSiderealRad), Math.cos(localSiderealRad));
}

export function toLocalState(site: Site, teme: State, timeMs: number): State {
  const localSiderealRad = siderealRad(timeMs) + site.lonRad;
  const sinSidereal = Math.sin(localSiderealRad);
  const cosSidereal = Math.cos(localSiderealRad);
  const { positionKm, velocityKmS } = teme;
  const overGroundKmS: Vector = [
    velocityKmS[0] + EARTH_ROTATION_RAD_S * positionKm[1],
    velocityKmS[1] - EARTH_ROTATION_RAD_S * positionKm[0],
    velocityKmS[2],
  ];
  return {
    positionKm: add(rotateToLocal(site, positionKm, sinSidereal, cosSidereal), site.earthCentreKm),
    velocityKmS: rotateToLocal(site, overGroundKmS, sinSidereal, cosSidereal),
  };
}

export function toTemeDirection(site: Site, local: Vector, timeMs: number): Vector {
  const localSiderealRad = siderealRad(timeMs) + site.lonRad;
  const sinSidereal = Math.sin(localSiderealRad);
  const cosSidereal = Math.cos(localSiderealRad);
  const fromAxis = local[2] * site.cosLat - local[1] * site.sinLat;
  return [
    fromAxis * cosSidereal - local[0] * sinSidereal,
    fromAxis * sinSidereal + local[0] * cosSidereal,
    local[2] * site.sinLat + local[1] * site.cosLat,
  ];
}

export function toTemeKm(site: Site, localKm: Vector, timeMs: number): Vector {
  return toTemeDirection(site, subtract(localKm, site.earthCentreKm), timeMs);
}

/** Where something on or over the ground, such as an aircraft, lies in the observer's local frame. */
export function localOffsetKm(observer: Observer, target: Observer): Vector {
  const site = createSite(observer);
  // Both turn with the Earth, so any moment gives the same answer.
  const targetTemeKm = toTemeKm(createSite(target), [0, 0, 0], J2000_MS);
  return add(toLocalDirection(site, targetTemeKm, J2000_MS), site.earthCentreKm);
}
