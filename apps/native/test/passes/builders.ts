import { findObjectPass } from "@/lib/passes/passes";
import { nakedEyeSightingOf } from "@/lib/passes/sightings";
import { wrap360 } from "@skyglint/astro/geometry/angles";
import { DAY_MS } from "@skyglint/astro/time";

import { makeCatalog } from "../catalog/builders";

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

/** That pass, by an object that is bright unless `facts` say otherwise. It ends in the shadow. */
export function watchEveningPass(facts = {}, observer = UTRECHT) {
  const object = { noradId: 1, elements: SO_50_ELEMENTS, standardMagnitude: 1, ...facts };
  const pass = findObjectPass(makeCatalog([object]), { noradId: 1, peakMs: RISE_MS }, observer);
  return { pass, sighting: nakedEyeSightingOf(pass) };
}
