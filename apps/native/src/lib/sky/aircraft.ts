import { type Aircraft, AIRCRAFT_MAX_AGE_MS, AIRCRAFT_RANGE_KM } from "@skyglint/api/aircraft";
import { type AircraftSighting, sightAircraft } from "@skyglint/astro/aircraft";
import type { Observer } from "@skyglint/astro/frames";

/** Null once it is out of range, below the horizon or has not been heard for too long. */
export function findAircraft(
  aircraft: Aircraft,
  observer: Observer,
  timeMs: number,
): AircraftSighting | null {
  const ageMs = timeMs - Date.parse(aircraft.seenAt);
  if (ageMs > AIRCRAFT_MAX_AGE_MS) return null;
  const sighting = sightAircraft(aircraft, ageMs, observer);
  const inSight = sighting.groundDistanceKm <= AIRCRAFT_RANGE_KM && sighting.direction[2] > 0;
  return inSight ? sighting : null;
}

export function nameAircraft({ callsign }: Aircraft): string {
  return callsign ?? "Aircraft";
}
