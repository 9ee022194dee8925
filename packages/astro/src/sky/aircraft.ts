import { localOffsetKm, type Observer } from "../geometry/frames";
import { measureGroundDistanceKm, moveOverGround } from "../geometry/ground";
import { length, normalise, type Vector } from "../geometry/vectors";
import { SECOND_MS } from "../time";

export interface AircraftReport {
  lat: number;
  lon: number;
  altM: number;
  headingDeg: number;
  groundSpeedMS: number;
}

export interface AircraftSighting {
  direction: Vector;
  rangeKm: number;
  groundDistanceKm: number;
}

/** Where an aircraft is if it has held its height, speed and heading since its report. */
export function sightAircraft(
  report: AircraftReport,
  sinceReportMs: number,
  observer: Observer,
): AircraftSighting {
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
