import { eciToGeodetic, json2satrec, type OMMJsonObject, type SatRec, sgp4 } from "satellite.js";

import { DEG_PER_RAD, RAD_PER_DEG, TWO_PI } from "../geometry/angles";
import { altitudeKmOf, EARTH_GM_KM3_S2, EARTH_RADIUS_KM } from "../geometry/earth";
import { siderealRad, type State } from "../geometry/frames";
import type { GroundPoint } from "../geometry/ground";
import { length } from "../geometry/vectors";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "../time";

const STALE_AFTER_MS = 14 * DAY_MS;
const EARTH_TURNS_A_DAY = 1.0027;
/** Until drag has changed an orbit's size by this share, SGP4's series for it surely holds. */
const MIN_DRAG_SHARE = 0.002;
/** The series diverges once it has raised an orbit by about this share of its height. */
const MAX_CLIMB_SHARE = 0.2;

/** SGP4 mean elements as they are published: revolutions a day, and angles in degrees. */
export interface OrbitElements {
  epochMs: number;
  meanMotion: number;
  eccentricity: number;
  inclination: number;
  raan: number;
  argPerigee: number;
  meanAnomaly: number;
  bstar: number;
}

/** It takes about 4 KB, so make one when it is needed rather than keeping one for every object. */
export interface Orbit {
  elements: OrbitElements;
  satrec: SatRec;
  /** It has no position after this time. */
  endMs: number;
  /** Nor once drag has brought its perigee under this height. */
  minPerigeeKm: number;
}

export interface OrbitShape {
  periodMs: number;
  /** Heights above the equator. */
  perigeeKm: number;
  apogeeKm: number;
}

/** The elements as an Orbit Mean-Elements Message, the form in which satellite.js takes them. */
export function toOmm(elements: OrbitElements): OMMJsonObject {
  return {
    // The format requires these six, but SGP4 uses none of them.
    OBJECT_NAME: "",
    OBJECT_ID: "",
    NORAD_CAT_ID: "",
    ELEMENT_SET_NO: 0,
    MEAN_MOTION_DOT: 0,
    MEAN_MOTION_DDOT: 0,
    EPOCH: new Date(elements.epochMs).toISOString(),
    MEAN_MOTION: elements.meanMotion,
    ECCENTRICITY: elements.eccentricity,
    INCLINATION: elements.inclination,
    RA_OF_ASC_NODE: elements.raan,
    ARG_OF_PERICENTER: elements.argPerigee,
    MEAN_ANOMALY: elements.meanAnomaly,
    BSTAR: elements.bstar,
  };
}

/** Follows SGP4 down to the ground. To show an object, use `createOrbitUntilDecay`. */
export function createOrbit(elements: OrbitElements): Orbit {
  const satrec = json2satrec(toOmm(elements));
  return { elements, satrec, endMs: Infinity, minPerigeeKm: -Infinity };
}

/** SGP4 models drag as a series in time, and reports no error when that has stopped making sense. */
function isBeyondDragModel({ satrec, minPerigeeKm }: Orbit, minutes: number): boolean {
  const growth = -2 * satrec.cc1 * minutes;
  if (Math.abs(growth) < MIN_DRAG_SHARE) return false;

  // Lengths are in Earth radii. An orbit grows under a negative drag term, or back in time.
  const { a, ecco, bstar, cc1, cc4, d2, d3, d4 } = satrec;
  if (growth > 0) return growth * a > MAX_CLIMB_SHARE * (a - 1);

  // This factor is squared, so days after a decay the orbit would grow again.
  const factor = 1 - minutes * (cc1 + minutes * (d2 + minutes * (d3 + minutes * d4)));
  const perigee = a * factor * factor * (1 - ecco + bstar * cc4 * minutes);
  return factor <= 0 || (perigee - 1) * EARTH_RADIUS_KM < minPerigeeKm;
}

/**
 * Position and velocity in TEME. Null once the object has decayed or drag has been extrapolated too
 * far, and if its elements are impossible.
 */
export function stateAt(orbit: Orbit, timeMs: number): State | null {
  const minutes = (timeMs - orbit.elements.epochMs) / MINUTE_MS;
  if (timeMs > orbit.endMs || isBeyondDragModel(orbit, minutes)) return null;
  const result = sgp4(orbit.satrec, minutes);
  if (!result || !Number.isFinite(result.position.x)) return null;
  const { position, velocity } = result;
  return {
    positionKm: [position.x, position.y, position.z],
    velocityKmS: [velocity.x, velocity.y, velocity.z],
  };
}

export function isStale(epochMs: number, nowMs: number): boolean {
  return nowMs - epochMs > STALE_AFTER_MS;
}

/** It keeps to one longitude, within a third of a degree a day. */
export function isGeosynchronous({ meanMotion }: Pick<OrbitElements, "meanMotion">): boolean {
  return Math.abs(meanMotion - EARTH_TURNS_A_DAY) < 0.001;
}

export function isGeostationary(
  elements: Pick<OrbitElements, "meanMotion" | "inclination" | "eccentricity">,
): boolean {
  return isGeosynchronous(elements) && elements.inclination < 1 && elements.eccentricity < 0.01;
}

export function semiMajorAxisKm(meanMotion: number): number {
  const secondsPerRad = DAY_MS / SECOND_MS / (meanMotion * TWO_PI);
  return Math.cbrt(EARTH_GM_KM3_S2 * secondsPerRad * secondsPerRad);
}

export function orbitShape({
  meanMotion,
  eccentricity,
}: Pick<OrbitElements, "meanMotion" | "eccentricity">): OrbitShape {
  const semiMajorKm = semiMajorAxisKm(meanMotion);
  return {
    periodMs: DAY_MS / meanMotion,
    perigeeKm: semiMajorKm * (1 - eccentricity) - EARTH_RADIUS_KM,
    apogeeKm: semiMajorKm * (1 + eccentricity) - EARTH_RADIUS_KM,
  };
}

/** How far north and south the ground track goes. */
export function maxLatitudeDeg({ inclination }: OrbitElements): number {
  return Math.min(inclination, 180 - inclination);
}

/** How far north and south the object is ever `elevationDeg` up, were it `marginKm` above its apogee. */
export function maxReachDeg(elements: OrbitElements, elevationDeg: number, marginKm = 0): number {
  const radiusKm = EARTH_RADIUS_KM + orbitShape(elements).apogeeKm + marginKm;
  const cosine = (EARTH_RADIUS_KM * Math.cos(elevationDeg * RAD_PER_DEG)) / radiusKm;
  const footprintDeg = Math.acos(cosine) * DEG_PER_RAD - elevationDeg;
  return maxLatitudeDeg(elements) + footprintDeg;
}

export interface GroundPosition extends GroundPoint {
  altitudeKm: number;
  /** Along the orbit, not over the turning ground. */
  speedKmS: number;
}

export function groundPositionAt(orbit: Orbit, timeMs: number): GroundPosition | null {
  const state = stateAt(orbit, timeMs);
  if (!state) return null;
  const [x, y, z] = state.positionKm;
  const { latitude, longitude } = eciToGeodetic({ x, y, z }, siderealRad(timeMs));
  return {
    latDeg: latitude * DEG_PER_RAD,
    lonDeg: longitude * DEG_PER_RAD,
    altitudeKm: altitudeKmOf(state.positionKm),
    speedKmS: length(state.velocityKmS),
  };
}
