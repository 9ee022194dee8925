import { SECOND_MS } from "../time";
import { DEG_PER_RAD, RAD_PER_DEG, wrap180, wrap360 } from "./angles";
import { localOffsetKm, type Observer } from "./frames";
import { length, normalise, type Vector } from "./vectors";

const MEAN_EARTH_RADIUS_KM = 6371;

export interface GroundPoint {
  latDeg: number;
  lonDeg: number;
}

/** The great-circle distance, which takes the short way over the date line and the poles. */
export function measureGroundDistanceKm(from: GroundPoint, to: GroundPoint): number {
  const fromLat = from.latDeg * RAD_PER_DEG;
  const toLat = to.latDeg * RAD_PER_DEG;
  const lonGap = (to.lonDeg - from.lonDeg) * RAD_PER_DEG;
  const haversine =
    Math.sin((toLat - fromLat) / 2) ** 2 +
    Math.cos(fromLat) * Math.cos(toLat) * Math.sin(lonGap / 2) ** 2;
  return 2 * MEAN_EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Where a great circle leads, and the heading on arrival. A negative distance goes backwards. */
export function moveOverGround(
  from: GroundPoint,
  headingDeg: number,
  distanceKm: number,
): GroundPoint & { headingDeg: number } {
  const lat = from.latDeg * RAD_PER_DEG;
  const heading = headingDeg * RAD_PER_DEG;
  const arc = distanceKm / MEAN_EARTH_RADIUS_KM;

  // The destination as a unit vector, with x in the plane of the starting meridian.
  const northward = Math.sin(arc) * Math.cos(heading);
  const x = Math.cos(lat) * Math.cos(arc) - Math.sin(lat) * northward;
  const y = Math.sin(arc) * Math.sin(heading);
  const z = Math.sin(lat) * Math.cos(arc) + Math.cos(lat) * northward;
  const arrival = Math.atan2(
    Math.cos(lat) * Math.sin(heading),
    Math.cos(lat) * Math.cos(arc) * Math.cos(heading) - Math.sin(lat) * Math.sin(arc),
  );

  return {
    latDeg: Math.atan2(z, Math.hypot(x, y)) * DEG_PER_RAD,
    lonDeg: wrap180(from.lonDeg + Math.atan2(y, x) * DEG_PER_RAD),
    headingDeg: wrap360(arrival * DEG_PER_RAD),
  };
}

export interface AircraftReport {
  lat: number;
  lon: number;
  altM: number;
  headingDeg: number;
  groundSpeedMS: number;
}

export interface AircraftPosition {
  direction: Vector;
  rangeKm: number;
  groundDistanceKm: number;
}

/** Where an aircraft is if it has held its height, speed and heading since its report. */
export function extrapolateAircraft(
  report: AircraftReport,
  sinceReportMs: number,
  observer: Observer,
): AircraftPosition {
  const flownKm = (report.groundSpeedMS * (sinceReportMs / SECOND_MS)) / 1000;
  const below = moveOverGround(
    { latDeg: report.lat, lonDeg: report.lon },
    report.headingDeg,
    flownKm,
  );
  const localKm = localOffsetKm(observer, { ...below, heightM: report.altM });
  return {
    direction: normalise(localKm),
    rangeKm: length(localKm),
    groundDistanceKm: measureGroundDistanceKm(observer, below),
  };
}
