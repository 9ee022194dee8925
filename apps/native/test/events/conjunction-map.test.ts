import { expect, test } from "vitest";

import { drawConjunction } from "@/lib/events/conjunction-map";
import { createOrbit } from "@skyglint/astro/orbit/orbit";

const EQUINOX_NOON_MS = Date.parse("2027-03-20T12:00Z");

/** An orbit that crosses the equator then: under the Sun if `raan` is 0, at dusk if it is 90. */
function crossEquator(changes) {
  const circle = { meanMotion: 15.5, eccentricity: 0, argPerigee: 0, meanAnomaly: 0, bstar: 0 };
  return createOrbit({ ...circle, epochMs: EQUINOX_NOON_MS, inclination: 90, raan: 0, ...changes });
}

function listXs(path) {
  return [...path.matchAll(/[ML](-?[\d.]+)/g)].map(([, x]) => Number(x));
}

test("an object going north comes from below, and one going east from the left", () => {
  const orbits = [crossEquator({ inclination: 90 }), crossEquator({ inclination: 1 })];
  const [northbound, eastbound] = drawConjunction(orbits, EQUINOX_NOON_MS).tracks;
  expect(northbound.start.y).toBeGreaterThan(80);
  expect(eastbound.start.x).toBeLessThan(-80);
});

test("at dusk, night covers the eastern half of the picture", () => {
  const orbit = crossEquator({ raan: 90 });
  const xs = listXs(drawConjunction([orbit, orbit], EQUINOX_NOON_MS).night);
  expect(Math.min(...xs)).toBeCloseTo(0, -1);
  expect(Math.max(...xs)).toBeCloseTo(140, -1);
});

test("nothing is drawn if an object has come down by then", () => {
  const orbits = [crossEquator({}), crossEquator({ meanMotion: 16.3, bstar: 0.01 })];
  expect(drawConjunction(orbits, Date.parse("2027-06-01"))).toBeNull();
});
