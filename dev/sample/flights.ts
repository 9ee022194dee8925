import { type GroundPoint, moveOverGround } from "@skyglint/astro/geometry/ground";
import { SECOND_MS } from "@skyglint/astro/time";

import type { Flight } from "../feeds/aircraft-reply";

/** About a third of them are in range at a time. */
const FLIGHT_COUNT = 18;
/** Long enough that a flight starts over out of everyone's sight. */
const ROUTE_KM = 400;
const LANE_KM = 9;

const KINDS = [
  { operator: "SKG", altM: 10_700, groundSpeedMS: 240 },
  { operator: "NOV", altM: 11_600, groundSpeedMS: 255 },
  { operator: "ORB", altM: 9100, groundSpeedMS: 225 },
  { operator: "ZEN", altM: 6400, groundSpeedMS: 170 },
  { operator: "LYR", altM: 3000, groundSpeedMS: 120 },
];

/** Made-up traffic on straight routes that criss-cross the area. Only the time moves it. */
export function flySampleFlights(centre: GroundPoint, nowMs: number): Flight[] {
  return Array.from({ length: FLIGHT_COUNT }, (_, index) => {
    const { operator, altM, groundSpeedMS } = KINDS[index % KINDS.length]!;
    const midpoint = moveOverGround(centre, index * 137.5, (index - FLIGHT_COUNT / 2) * LANE_KM);
    const flownKm = index * 149 + (groundSpeedMS * (nowMs / SECOND_MS)) / 1000;
    const at = moveOverGround(
      midpoint,
      midpoint.headingDeg + 90,
      (flownKm % ROUTE_KM) - ROUTE_KM / 2,
    );
    return {
      icao24: (0xf0_00_00 + index).toString(16),
      callsign: `${operator}${104 + index * 47}`,
      lat: at.latDeg,
      lon: at.lonDeg,
      headingDeg: at.headingDeg,
      altM,
      groundSpeedMS,
    };
  });
}
