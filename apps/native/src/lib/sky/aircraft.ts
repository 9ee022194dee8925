import { type Aircraft, AIRCRAFT_MAX_AGE_MS, AIRCRAFT_RANGE_KM } from "@skyglint/api/sky";
import type { Observer } from "@skyglint/astro/geometry/frames";
import { type AircraftPosition, extrapolateAircraft } from "@skyglint/astro/geometry/ground";

/** Null once it is out of range, below the horizon or has not been heard for too long. */
export function findAircraft(
  aircraft: Aircraft,
  observer: Observer,
  timeMs: number,
): AircraftPosition | null {
  const ageMs = timeMs - Date.parse(aircraft.seenAt);
  if (ageMs > AIRCRAFT_MAX_AGE_MS) return null;
  const position = extrapolateAircraft(aircraft, ageMs, observer);
  const inSight = position.groundDistanceKm <= AIRCRAFT_RANGE_KM && position.direction[2] > 0;
  return inSight ? position : null;
}

export function nameAircraft({ callsign }: Aircraft): string {
  return callsign ?? "Aircraft";
}

/** For a marker or an answer. */
export function aircraftId({ icao24 }: Aircraft): string {
  return `aircraft ${icao24}`;
}
