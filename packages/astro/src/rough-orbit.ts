// An object as a point that circles evenly in a slowly turning plane, with an allowance for all that
// this leaves out. That is enough to rule most objects out of the sky, for long, without SGP4.
import { RAD_PER_DEG, TURN_RAD } from "./angles";
import { EARTH_RADIUS_KM, EARTH_SPIN_RAD_S } from "./earth";
import { siderealRad, type Site } from "./frames";
import { orbitShape, type OrbitElements } from "./orbit";
import { DAY_MS, SECOND_MS } from "./time";

const J2 = 0.001082616;
const EARTH_SPIN_RAD_DAY = (EARTH_SPIN_RAD_S * DAY_MS) / SECOND_MS;
const QUARTER_TURN_RAD = TURN_RAD / 4;
/** Below this the Moon's pull is too strong to leave out, and the observer overtakes the object. */
const MIN_MEAN_MOTION = 0.95;
/** Below this SGP4 changes its model of the air. */
const MIN_PERIGEE_KM = 160;
const MAX_AGE_DAYS = 60;
const MAX_WAIT_DAYS = 0.25;
/** The polar radius, less the height by which SGP4's periodic terms can lift an object. */
const LOWEST_HORIZON_KM = 6330;
/** Allowances for SGP4's periodic terms, and for its slow ones: the Moon, the Sun and J4. */
const WOBBLE_RAD = 0.5 * RAD_PER_DEG;
const DRIFT_RAD_DAY = 0.1 * RAD_PER_DEG;
/** Drag turns the plane by less than this share of what it moves the object along it. */
const PLANE_SHARE_OF_DRAG = 0.02;

export interface RoughOrbit {
  epochMs: number;
  sinInclination: number;
  cosInclination: number;
  nodeRad: number;
  nodeRadDay: number;
  /** The angle along the orbit from the ascending node. */
  phaseRad: number;
  phaseRadDay: number;
  /** The widest angle at the Earth's centre between the point and an observer who sees the object. */
  reachRad: number;
  /** A ceiling on the lead or lag that drag causes, which grows with the square of the time. */
  dragRadDay2: number;
}

/** Null for the few orbits that so simple a model cannot vouch for. */
export function createRoughOrbit(elements: OrbitElements): RoughOrbit | null {
  const { meanMotion, eccentricity } = elements;
  const { perigeeKm, apogeeKm } = orbitShape(elements);
  if (meanMotion < MIN_MEAN_MOTION || perigeeKm < MIN_PERIGEE_KM) return null;

  const inclinationRad = elements.inclination * RAD_PER_DEG;
  const cosInclination = Math.cos(inclinationRad);
  const motionRadDay = meanMotion * TURN_RAD;
  const semiMajorRadii = 1 + (perigeeKm + apogeeKm) / 2 / EARTH_RADIUS_KM;
  const semiLatusRadii = semiMajorRadii * (1 - eccentricity * eccentricity);
  const bulgeRadDay = (0.75 * J2 * motionRadDay) / (semiLatusRadii * semiLatusRadii);
  // SGP4's air density and its drag term C1 (Spacetrack Report 3), as if always at perigee.
  const density = (42 / (perigeeKm - 78)) ** 4;
  const c1PerDay = Math.abs(elements.bstar) * density * semiMajorRadii * motionRadDay;
  return {
    epochMs: elements.epochMs,
    sinInclination: Math.sin(inclinationRad),
    cosInclination,
    nodeRad: elements.raan * RAD_PER_DEG,
    nodeRadDay: -2 * bulgeRadDay * cosInclination,
    phaseRad: (elements.argPerigee + elements.meanAnomaly) * RAD_PER_DEG,
    phaseRadDay: motionRadDay + bulgeRadDay * (5 * cosInclination * cosInclination - 1),
    // On an ellipse the object runs at most π × eccentricity ahead of the point, or behind it.
    reachRad:
      Math.acos(LOWEST_HORIZON_KM / (EARTH_RADIUS_KM + apogeeKm)) +
      Math.PI * eccentricity +
      WOBBLE_RAD,
    // Twice SGP4's leading term, to cover the later ones.
    dragRadDay2: 3 * c1PerDay * motionRadDay,
  };
}

/** For how long the object is sure to stay below the horizon. Zero when it may be up. */
export function timeOutOfSightMs(rough: RoughOrbit | null, site: Site, timeMs: number): number {
  if (!rough) return 0;
  const days = (timeMs - rough.epochMs) / DAY_MS;
  // The allowances have to hold until the end of the wait.
  const ageDays = Math.abs(days) + MAX_WAIT_DAYS;
  if (ageDays > MAX_AGE_DAYS) return 0;
  const reachRad = rough.reachRad + DRIFT_RAD_DAY * ageDays;
  const dragRad = rough.dragRadDay2 * ageDays * ageDays;

  // The observer's zenith, along the line of nodes, across it in the plane, and out of the plane.
  const { sinLat, cosLat } = site;
  const { sinInclination, cosInclination, nodeRadDay, phaseRadDay } = rough;
  const fromNodeRad = siderealRad(timeMs) + site.lonRad - rough.nodeRad - nodeRadDay * days;
  const sideways = cosLat * Math.sin(fromNodeRad);
  const along = cosLat * Math.cos(fromNodeRad);
  const across = sideways * cosInclination + sinLat * sinInclination;
  const outOfPlane = sinLat * cosInclination - sideways * sinInclination;
  const zenithRadDay = cosLat * (EARTH_SPIN_RAD_DAY - nodeRadDay);

  // The Earth has to turn the observer within reach of the plane.
  const offPlaneRad = Math.abs(Math.asin(outOfPlane));
  const planeDays = (offPlaneRad - reachRad - PLANE_SHARE_OF_DRAG * dragRad) / zenithRadDay;

  // An object that is out of reach along the plane has to come round again.
  const turns = (Math.atan2(across, along) - rough.phaseRad - phaseRadDay * days) / TURN_RAD;
  const toGoRad = (turns - Math.floor(turns)) * TURN_RAD;
  const lapReachRad = reachRad + dragRad;
  const lapDays =
    toGoRad > TURN_RAD - lapReachRad
      ? 0
      : Math.min(
          (toGoRad - lapReachRad) / (phaseRadDay + zenithRadDay),
          // An angle along the plane is no wider than the true one only up to a quarter turn.
          (QUARTER_TURN_RAD - lapReachRad) / zenithRadDay,
        );

  const waitDays = Math.max(planeDays, lapDays);
  return waitDays > 0 ? Math.min(waitDays, MAX_WAIT_DAYS) * DAY_MS : 0;
}
