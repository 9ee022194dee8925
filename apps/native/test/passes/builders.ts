import { wrap360 } from "@skyglint/astro/geometry/angles";
import { DAY_MS } from "@skyglint/astro/time";

export const UTRECHT = { latDeg: 52, lonDeg: 5, heightM: 0 };

/** By Skyfield 1.54, these elements give a rise over Utrecht at this time. */
export const RISE_MS = Date.parse("2027-01-02T17:56:44Z");
export const SO_50_ELEMENTS = {
  epochMs: Date.parse("2027-01-01T05:55:01.155Z"),
  meanMotion: 14.83420846,
  eccentricity: 0.0063729,
  inclination: 64.5509,
  raan: 236.0249,
  argPerigee: 225.4475,
  meanAnomaly: 134.1418,
  bstar: 8.3639e-5,
};

/** The same pass at another time: the orbit is turned along with the Earth. */
export function riseAt(timeMs) {
  const laterMs = timeMs - RISE_MS;
  const raan = wrap360(SO_50_ELEMENTS.raan + (laterMs / DAY_MS) * 360.98564737);
  return { ...SO_50_ELEMENTS, epochMs: SO_50_ELEMENTS.epochMs + laterMs, raan };
}
