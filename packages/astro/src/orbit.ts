import { json2satrec, sgp4, type OMMJsonObject, type SatRec } from "satellite.js";

import { TURN_RAD } from "./angles";
import { EARTH_GM_KM3_S2, EARTH_RADIUS_KM } from "./earth";
import type { State } from "./frames";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "./time";

const STALE_AFTER_MS = 14 * DAY_MS;
const DEEP_SPACE_MEAN_MOTION = 6.4;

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

export function createOrbit(elements: OrbitElements): Orbit {
  return { elements, satrec: json2satrec(toOmm(elements)) };
}

/** The work of making and sampling an orbit, as 1 for a low one. High ones add the Sun and the Moon. */
export function estimateOrbitWork({ meanMotion }: OrbitElements): number {
  return meanMotion > DEEP_SPACE_MEAN_MOTION ? 1 : 2.5;
}

/** SGP4 squares its drag factor, so days after a decay the orbit would grow again with no error. */
function hasDecayed({ cc1, d2, d3, d4 }: SatRec, minutes: number): boolean {
  return 1 - minutes * (cc1 + minutes * (d2 + minutes * (d3 + minutes * d4))) <= 0;
}

/** Position and velocity in TEME. Null once the object has decayed, or if its elements are impossible. */
export function stateAt({ elements, satrec }: Orbit, timeMs: number): State | null {
  const minutes = (timeMs - elements.epochMs) / MINUTE_MS;
  const result = hasDecayed(satrec, minutes) ? null : sgp4(satrec, minutes);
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

export function semiMajorAxisKm(meanMotion: number): number {
  const secondsPerRad = DAY_MS / SECOND_MS / (meanMotion * TURN_RAD);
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
