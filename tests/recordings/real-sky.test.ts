import { expect, test } from "vitest";

import { angleBetweenDeg, toDirection } from "@skyglint/astro/geometry/vectors";
import { isSunlit } from "@skyglint/astro/light/sun";
import { lookAt } from "@skyglint/astro/orbit/look";
import { stateAt } from "@skyglint/astro/orbit/orbit";
import { findInSky } from "@skyglint/astro/sky/sky-queries";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@skyglint/astro/time";

import { catchUpSky, findSkyFaults, runSkyUntil, trackSky } from "../support/tracked-sky";
import { ELEMENT_SETS, indexOf, orbitOf, readSkyfield } from "./recorded-orbits";

const { observer, at, objects } = readSkyfield("real-sky.json");
const atMs = Date.parse(at);
/** Nearer than this to the shadow's edge, either answer is right. */
const clearCases = objects.filter(({ shadowClearanceKm }) => Math.abs(shadowClearanceKm) > 30);

test("each of the 3,306 objects is within 0.02° and 2 m/s of where Skyfield sees it", () => {
  const right = objects.filter((object) => {
    const look = lookAt(orbitOf(object.noradId), observer, atMs);
    const errorDeg = angleBetweenDeg(toDirection(look), toDirection(object));
    return errorDeg < 0.02 && Math.abs(look.rangeRateKmS - object.rangeRateKmS) < 0.002;
  });
  expect(right.length).toBe(3306);
});

test("the same objects are sunlit as in Skyfield", () => {
  const sunlit = clearCases.map(({ noradId }) =>
    isSunlit(stateAt(orbitOf(noradId), atMs).positionKm, atMs),
  );
  expect(sunlit).toEqual(clearCases.map(({ shadowClearanceKm }) => shadowClearanceKm > 0));
});

test.each([
  ["when first filled", 0, catchUpSky],
  ["after an hour of running", -HOUR_MS, runSkyUntil],
  ["after the clock jumps 20 minutes on", -20 * MINUTE_MS, catchUpSky],
  ["after the clock jumps five hours on", -5 * HOUR_MS, catchUpSky],
  ["after the clock jumps an hour back", HOUR_MS, catchUpSky],
])("the tracker holds Skyfield's sky and its shadows %s", (_, startOffsetMs, moveTo) => {
  const sky = trackSky(ELEMENT_SETS, observer, atMs + startOffsetMs);
  moveTo(sky, atMs);
  const find = ({ noradId }) => findInSky(sky, indexOf(noradId), atMs);
  const errorDeg = (object) => angleBetweenDeg(find(object).direction, toDirection(object));

  expect(objects.filter((object) => !find(object) || errorDeg(object) > 0.05)).toEqual([]);
  expect(
    clearCases.filter((object) => find(object).sunlit !== object.shadowClearanceKm > 0),
  ).toEqual([]);
});

test.each([
  ["at the pole", { latDeg: 90, lonDeg: 0, heightM: 0 }, 0],
  ["high on the equator", { latDeg: 0, lonDeg: -78.5, heightM: 2850 }, 0],
  ["with elements a fortnight old", observer, 14 * DAY_MS],
])("the tracker agrees with SGP4 on every object %s", (_, place, laterMs) => {
  const sky = trackSky(ELEMENT_SETS, place, atMs + laterMs);
  for (const minutes of [0, 7, 25, 60]) {
    const nowMs = atMs + laterMs + minutes * MINUTE_MS;
    runSkyUntil(sky, nowMs);
    expect(findSkyFaults(sky, nowMs)).toEqual([]);
  }
});
