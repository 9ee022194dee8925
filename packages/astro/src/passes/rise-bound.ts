// A lower bound on the time to a rise, from the mean orbit alone, without SGP4.
//
// With the horizon plane d from the Earth's centre, an object at radius r is up when r cos γ > d,
// where γ is its angle from the observer's zenith at the Earth's centre. So γ must fall below the
// footprint's radius, ρ = acos(d/r). If the observer is β across the orbit's plane and Δ along it
// from the object, cos γ = cos β cos Δ. Each bound is a gap in angle over its fastest closing rate.
import { RAD_PER_DEG, TWO_PI, wrapTwoPi } from "../geometry/angles";
import { EARTH_ROTATION_RAD_S } from "../geometry/earth";
import { siderealRad, type Site } from "../geometry/frames";
import { eccentricAnomalyRad, type MeanOrbit } from "../orbit/mean-orbit";
import { DAY_MS, SECOND_MS } from "../time";

const EARTH_ROTATION_RAD_DAY = (EARTH_ROTATION_RAD_S * DAY_MS) / SECOND_MS;
const RIGHT_ANGLE_RAD = Math.PI / 2;
const MAX_AGE_DAYS = 60;
const MAX_WAIT_DAYS = 0.25;
const MIN_WAIT_DAYS = (5 * SECOND_MS) / DAY_MS;

/** Empirical margins for SGP4's periodic terms, and its other secular ones: Moon, Sun and J4. */
const PERIODIC_ERROR_KM = 20;
const PERIODIC_ERROR_RAD = 0.3 * RAD_PER_DEG;
const SECULAR_ERROR_RAD_DAY = 0.1 * RAD_PER_DEG;
/** Drag turns the plane by less than this share of what it moves the object along it. */
const PLANE_SHARE_OF_DRAG = 0.02;

/** The observer relative to an orbit, as angles at the Earth's centre. */
interface Geometry {
  crossTrackRad: number;
  /** From the perigee. */
  alongTrackRad: number;
  /** The observer's speed relative to the precessing plane. */
  speedRadDay: number;
  /** How far the horizon plane is from the Earth's centre, at least. */
  horizonKm: number;
  /** How far the object may be from its place on the mean orbit, drag aside. */
  modelErrorRad: number;
  dragErrorRad: number;
}

function computeGeometry(orbit: MeanOrbit, site: Site, timeMs: number, days: number): Geometry {
  const { sinLat, cosLat } = site;
  const { elements, sinInclination, cosInclination, nodeRadDay } = orbit;
  const nodeRad = elements.raan * RAD_PER_DEG + nodeRadDay * days;
  const perigeeRad = elements.argPerigee * RAD_PER_DEG + orbit.perigeeRadDay * days;
  const fromNodeRad = siderealRad(timeMs) + site.lonRad - nodeRad;
  const sideways = cosLat * Math.sin(fromNodeRad);
  const across = sideways * cosInclination + sinLat * sinInclination;
  // The margins have to hold until the end of the wait.
  const ageDays = Math.abs(days) + MAX_WAIT_DAYS;
  return {
    crossTrackRad: Math.abs(Math.asin(sinLat * cosInclination - sideways * sinInclination)),
    alongTrackRad: Math.atan2(across, cosLat * Math.cos(fromNodeRad)) - perigeeRad,
    speedRadDay: cosLat * (EARTH_ROTATION_RAD_DAY - nodeRadDay),
    horizonKm: -site.earthCentreKm[2] - PERIODIC_ERROR_KM,
    modelErrorRad: PERIODIC_ERROR_RAD + SECULAR_ERROR_RAD_DAY * ageDays,
    dragErrorRad: orbit.dragRadDay2 * ageDays * ageDays,
  };
}

/** γ ≥ β, and β changes no faster than the observer moves. */
function daysCrossTrack(geometry: Geometry, maxFootprintRad: number): number {
  return (
    (geometry.crossTrackRad - maxFootprintRad - PLANE_SHARE_OF_DRAG * geometry.dragErrorRad) /
    geometry.speedRadDay
  );
}

/** γ ≥ min(Δ, 90°), so an object that has gone by must come round again. */
function daysAlongTrack(
  orbit: MeanOrbit,
  geometry: Geometry,
  maxFootprintRad: number,
  days: number,
): number {
  const { elements, motionRadDay } = orbit;
  // The equation of the centre is at most πe: it peaks at 2e for small e, and at π as e nears 1.
  const zoneRad = maxFootprintRad + Math.PI * elements.eccentricity + geometry.dragErrorRad;
  const toGoRad = wrapTwoPi(
    geometry.alongTrackRad - elements.meanAnomaly * RAD_PER_DEG - motionRadDay * days,
  );
  if (toGoRad > TWO_PI - zoneRad) return 0;
  return Math.min(
    (toGoRad - zoneRad) / (motionRadDay + orbit.perigeeRadDay + geometry.speedRadDay),
    // The observer's movement widens the zone, and the bound holds only up to 90°.
    (RIGHT_ANGLE_RAD - zoneRad) / geometry.speedRadDay,
  );
}

/**
 * γ − ρ closes as the footprint moves and grows. It moves fastest at perigee, where the true anomaly
 * has the rate ν′ = n√(1 − e²) / (1 − e)². It grows at ρ′ = r′d / (r√(r² − d²)). Putting the perigee
 * radius q for d, and vis-viva for r′, gives ρ′² ≤ GMe/q³ ≤ eν′². The sum is at most (1 + √e)ν′.
 */
function daysToFootprint(orbit: MeanOrbit, geometry: Geometry, days: number): number {
  const { semiMajorKm, motionRadDay } = orbit;
  const { eccentricity } = orbit.elements;
  const anomalyRad = eccentricAnomalyRad(orbit, days);
  const axisRatio = Math.sqrt(1 - eccentricity * eccentricity);
  const cosAnomaly = Math.cos(anomalyRad);
  const trueAnomalyRad = Math.atan2(axisRatio * Math.sin(anomalyRad), cosAnomaly - eccentricity);
  const separationRad = Math.acos(
    Math.cos(geometry.crossTrackRad) * Math.cos(geometry.alongTrackRad - trueAnomalyRad),
  );
  const footprintRad = Math.acos(
    geometry.horizonKm / (semiMajorKm * (1 - eccentricity * cosAnomaly)),
  );
  const maxRateRatio = (axisRatio * (1 + Math.sqrt(eccentricity))) / (1 - eccentricity) ** 2;
  const gapRad =
    separationRad - footprintRad - maxRateRatio * (geometry.modelErrorRad + geometry.dragErrorRad);
  return gapRad / (maxRateRatio * motionRadDay + orbit.perigeeRadDay + geometry.speedRadDay);
}

/** For how long the object is sure to stay below the horizon. Zero when it may be up within seconds. */
export function minTimeToRiseMs(orbit: MeanOrbit | null, site: Site, timeMs: number): number {
  if (!orbit) return 0;
  const { elements } = orbit;
  const days = (timeMs - elements.epochMs) / DAY_MS;
  if (Math.abs(days) > MAX_AGE_DAYS) return 0;

  const geometry = computeGeometry(orbit, site, timeMs, days);
  const apogeeRadiusKm = orbit.semiMajorKm * (1 + elements.eccentricity);
  const maxFootprintRad = Math.acos(geometry.horizonKm / apogeeRadiusKm) + geometry.modelErrorRad;
  const coarseDays = Math.max(
    daysCrossTrack(geometry, maxFootprintRad),
    daysAlongTrack(orbit, geometry, maxFootprintRad, days),
  );
  const waitDays = coarseDays > MIN_WAIT_DAYS ? coarseDays : daysToFootprint(orbit, geometry, days);
  return waitDays > MIN_WAIT_DAYS ? Math.min(waitDays, MAX_WAIT_DAYS) * DAY_MS : 0;
}

/** For how long the mean orbit is sure to keep the object over this far from the Earth's centre. */
export function minTimeToDescendMs(
  orbit: MeanOrbit | null,
  radiusKm: number,
  timeMs: number,
): number {
  if (!orbit) return 0;
  const { eccentricity, meanAnomaly, epochMs } = orbit.elements;
  const cosAnomaly = (1 - radiusKm / orbit.semiMajorKm) / eccentricity;
  const days = (timeMs - epochMs) / DAY_MS;
  if (cosAnomaly <= -1 || Math.abs(days) > MAX_AGE_DAYS) return 0;

  const anomalyRad = Math.acos(Math.min(cosAnomaly, 1));
  const ageDays = Math.abs(days) + MAX_WAIT_DAYS;
  const errorRad =
    PERIODIC_ERROR_RAD + (SECULAR_ERROR_RAD_DAY + orbit.dragRadDay2 * ageDays) * ageDays;
  // It is low enough within this mean anomaly of its perigee.
  const zoneRad = anomalyRad - eccentricity * Math.sin(anomalyRad) + errorRad;
  const toGoRad = wrapTwoPi(-meanAnomaly * RAD_PER_DEG - orbit.motionRadDay * days);
  if (toGoRad < zoneRad || toGoRad > TWO_PI - zoneRad) return 0;
  return Math.min((toGoRad - zoneRad) / orbit.motionRadDay, MAX_WAIT_DAYS) * DAY_MS;
}
