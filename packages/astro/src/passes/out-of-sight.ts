// Three reasons why an object cannot rise yet, each from its rough orbit alone.
import { RAD_PER_DEG, TURN_RAD, wrapTurn } from "../geometry/angles";
import { EARTH_SPIN_RAD_S } from "../geometry/earth";
import { siderealRad, type Site } from "../geometry/frames";
import { eccentricAnomalyRad, type RoughOrbit } from "../orbit/rough-orbit";
import { DAY_MS, SECOND_MS } from "../time";

const EARTH_SPIN_RAD_DAY = (EARTH_SPIN_RAD_S * DAY_MS) / SECOND_MS;
const QUARTER_TURN_RAD = TURN_RAD / 4;
const MAX_AGE_DAYS = 60;
const MAX_WAIT_DAYS = 0.25;
const MIN_WAIT_DAYS = (5 * SECOND_MS) / DAY_MS;

/** Allowances for SGP4's periodic terms, and for its slow ones: the Moon, the Sun and J4. */
const LIFT_KM = 20;
const WOBBLE_RAD = 0.3 * RAD_PER_DEG;
const DRIFT_RAD_DAY = 0.1 * RAD_PER_DEG;
/** Drag turns the plane by less than this share of what it moves the object along it. */
const PLANE_SHARE_OF_DRAG = 0.02;

/** Where the observer stands to an orbit, as angles at the Earth's centre. */
interface Vantage {
  offPlaneRad: number;
  /** Along the plane, from the perigee. */
  alongRad: number;
  /** The fastest that the Earth's spin moves the observer. */
  speedRadDay: number;
  /** How far the horizon plane is from the Earth's centre, at least. */
  horizonKm: number;
  /** How far the object may be from where the rough orbit has it, drag aside. */
  slackRad: number;
  dragRad: number;
}

function findVantage(rough: RoughOrbit, site: Site, timeMs: number, days: number): Vantage {
  const { sinLat, cosLat } = site;
  const { elements, sinInclination, cosInclination, nodeRadDay } = rough;
  const nodeRad = elements.raan * RAD_PER_DEG + nodeRadDay * days;
  const perigeeRad = elements.argPerigee * RAD_PER_DEG + rough.perigeeRadDay * days;
  const fromNodeRad = siderealRad(timeMs) + site.lonRad - nodeRad;
  const sideways = cosLat * Math.sin(fromNodeRad);
  const across = sideways * cosInclination + sinLat * sinInclination;
  // The allowances have to hold until the end of the wait.
  const ageDays = Math.abs(days) + MAX_WAIT_DAYS;
  return {
    offPlaneRad: Math.abs(Math.asin(sinLat * cosInclination - sideways * sinInclination)),
    alongRad: Math.atan2(across, cosLat * Math.cos(fromNodeRad)) - perigeeRad,
    speedRadDay: cosLat * (EARTH_SPIN_RAD_DAY - nodeRadDay),
    horizonKm: -site.earthCentreKm[2] - LIFT_KM,
    slackRad: WOBBLE_RAD + DRIFT_RAD_DAY * ageDays,
    dragRad: rough.dragRadDay2 * ageDays * ageDays,
  };
}

/** The Earth has to turn the observer within reach of the orbit's plane. */
function daysToPlane(vantage: Vantage, reachRad: number): number {
  return (
    (vantage.offPlaneRad - reachRad - PLANE_SHARE_OF_DRAG * vantage.dragRad) / vantage.speedRadDay
  );
}

/** An object that is out of reach along the plane has to come round again. */
function daysToNextLap(
  rough: RoughOrbit,
  vantage: Vantage,
  reachRad: number,
  days: number,
): number {
  const { elements, motionRadDay } = rough;
  // On an ellipse an object runs at most π × eccentricity ahead of its mean place, or behind it.
  const zoneRad = reachRad + Math.PI * elements.eccentricity + vantage.dragRad;
  const toGoRad = wrapTurn(
    vantage.alongRad - elements.meanAnomaly * RAD_PER_DEG - motionRadDay * days,
  );
  if (toGoRad > TURN_RAD - zoneRad) return 0;
  return Math.min(
    (toGoRad - zoneRad) / (motionRadDay + rough.perigeeRadDay + vantage.speedRadDay),
    // An angle along the plane is no wider than the true one only up to a quarter turn.
    (QUARTER_TURN_RAD - zoneRad) / vantage.speedRadDay,
  );
}

/** The object's footprint, the ground from which it is up, has to slide or grow over the observer. */
function daysToFootprint(rough: RoughOrbit, vantage: Vantage, days: number): number {
  const { semiMajorKm, motionRadDay } = rough;
  const { eccentricity } = rough.elements;
  const anomalyRad = eccentricAnomalyRad(rough, days);
  const roundness = Math.sqrt(1 - eccentricity * eccentricity);
  const cosAnomaly = Math.cos(anomalyRad);
  const trueRad = Math.atan2(roundness * Math.sin(anomalyRad), cosAnomaly - eccentricity);
  const apartRad = Math.acos(Math.cos(vantage.offPlaneRad) * Math.cos(vantage.alongRad - trueRad));
  const footprintRad = Math.acos(
    vantage.horizonKm / (semiMajorKm * (1 - eccentricity * cosAnomaly)),
  );
  // Its edge moves at most this many times faster than the mean motion: at perigee's pace, and growing.
  const haste = (roundness * (1 + Math.sqrt(eccentricity))) / (1 - eccentricity) ** 2;
  const gapRad = apartRad - footprintRad - haste * (vantage.slackRad + vantage.dragRad);
  return gapRad / (haste * motionRadDay + rough.perigeeRadDay + vantage.speedRadDay);
}

/** For how long the object is sure to stay below the horizon. Zero when it may be up within seconds. */
export function timeOutOfSightMs(rough: RoughOrbit | null, site: Site, timeMs: number): number {
  if (!rough) return 0;
  const { elements } = rough;
  const days = (timeMs - elements.epochMs) / DAY_MS;
  if (Math.abs(days) > MAX_AGE_DAYS) return 0;

  const vantage = findVantage(rough, site, timeMs, days);
  const farthestKm = rough.semiMajorKm * (1 + elements.eccentricity);
  const reachRad = Math.acos(vantage.horizonKm / farthestKm) + vantage.slackRad;
  const longDays = Math.max(
    daysToPlane(vantage, reachRad),
    daysToNextLap(rough, vantage, reachRad, days),
  );
  const waitDays = longDays > MIN_WAIT_DAYS ? longDays : daysToFootprint(rough, vantage, days);
  return waitDays > MIN_WAIT_DAYS ? Math.min(waitDays, MAX_WAIT_DAYS) * DAY_MS : 0;
}
