import { range } from "es-toolkit";
import { expect, test } from "vitest";

import { moveOverGround } from "../src/geometry/ground";
import { angleBetweenDeg, toDirection, toSkyPoint } from "../src/geometry/vectors";
import { lookAt } from "../src/orbit/look";
import { DAY_MS } from "../src/time";
import { viewTransit } from "../src/transits/transit-view";
import { findTransits, locateBodyKm } from "../src/transits/transits";
import { at, FALLING, ISS, UTRECHT } from "./known-orbits";

const FROM_MS = at("21:00:00");
const TO_MS = FROM_MS + 14 * DAY_MS;
const [TRANSIT] = findTransits(ISS, UTRECHT, FROM_MS, TO_MS, 100);
const VIEW = viewTransit(ISS, UTRECHT, TRANSIT);

/** From the middle of the disc, in its radii. */
function measureOffset(observer, timeMs) {
  const station = toDirection(lookAt(ISS, observer, timeMs));
  return angleBetweenDeg(station, locateBodyKm("moon", observer, timeMs)) / (VIEW.discDeg / 2);
}

test("from the centre line, the object is in the middle of the disc at the transit's time", () => {
  expect(measureOffset(TRANSIT.centre, TRANSIT.atMs)).toBeCloseTo(0, 2);
});

test("a transit beyond the distance asked for is left out", () => {
  expect(findTransits(ISS, UTRECHT, FROM_MS, TO_MS, TRANSIT.distanceKm - 0.1)).toEqual([]);
});

test.each([-500, 500])("two searches that meet %i ms from a transit find it once", (offsetMs) => {
  const cutMs = TRANSIT.atMs + offsetMs;

  const before = findTransits(ISS, UTRECHT, cutMs - DAY_MS, cutMs, 100);
  const after = findTransits(ISS, UTRECHT, cutMs, cutMs + DAY_MS, 100);

  expect([...before, ...after]).toHaveLength(1);
});

test("an object that has come down has no transits", () => {
  expect(findTransits(FALLING, UTRECHT, TO_MS, TO_MS + 14 * DAY_MS, 500)).toEqual([]);
});

test("half its duration after the middle, the object is on the edge of the disc", () => {
  expect(measureOffset(TRANSIT.centre, TRANSIT.atMs + VIEW.durationMs / 2)).toBeCloseTo(1, 1);
});

test("from the edge of the strip, the object just touches the disc", () => {
  const edge = {
    ...moveOverGround(TRANSIT.centre, VIEW.bearingDeg, VIEW.stripWidthKm / 2),
    heightM: 0,
  };

  const offsets = range(-1000, 1000, 50).map((ms) => measureOffset(edge, TRANSIT.atMs + ms));

  expect(Math.min(...offsets)).toBeCloseTo(1, 1);
});

test("from north of the line, an eastbound object in the south passes leftwards under the disc", () => {
  const moon = toSkyPoint(locateBodyKm("moon", UTRECHT, TRANSIT.atMs));

  expect(lookAt(ISS, UTRECHT, TRANSIT.atMs).elevationDeg).toBeLessThan(moon.elevationDeg);
  expect([Math.sign(VIEW.headingDeg), Math.sign(VIEW.offsetRadii)]).toEqual([-1, -1]);
});
