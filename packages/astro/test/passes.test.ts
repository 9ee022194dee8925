import { expect, test } from "vitest";

import { near, nearPasses } from "@skyglint/tests/support/near";

import { lookAt } from "../src/orbit/look";
import { createOrbit, groundPositionAt, stateAt } from "../src/orbit/orbit";
import { findPasses, staysUp } from "../src/passes/passes";
import { sampleTimes } from "../src/passes/spans";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../src/time";
import {
  at,
  FALLING,
  ISS,
  MADE_UP,
  MADE_UP_DAY,
  madeUpOrbit,
  PASTO,
  SO_50,
  UTRECHT,
} from "./known-orbits";

test.each(MADE_UP)(
  "a $kind orbit has Skyfield's passes at latitude $observer.latDeg",
  ({ orbit, observer, passes }) => {
    const found = findPasses(orbit, observer, MADE_UP_DAY.fromMs, MADE_UP_DAY.toMs);
    expect(found).toMatchObject(nearPasses(passes, orbit.elements));
  },
);

test("a low orbit peaks within a second of Skyfield's times", () => {
  const { orbit, observer, passes } = MADE_UP[0];
  const found = findPasses(orbit, observer, MADE_UP_DAY.fromMs, MADE_UP_DAY.toMs);
  expect(found.map(({ peakMs }) => peakMs)).toEqual(
    passes.map(({ peak }) => near(Date.parse(peak), 1000)),
  );
});

test("a window inside a pass cuts both its ends, and its peak", () => {
  const peakElevationDeg = lookAt(SO_50, UTRECHT, at("18:00")).elevationDeg;
  expect(findPasses(SO_50, UTRECHT, at("17:58"), at("18:00"))).toEqual([
    { riseMs: null, peakMs: at("18:00"), setMs: null, peakElevationDeg },
  ]);
});

test("a pass of a few seconds is found", () => {
  const [pass] = findPasses(
    ISS,
    { latDeg: 72.034, lonDeg: 5, heightM: 0 },
    at("01:00"),
    at("02:00"),
  );
  expect(pass.setMs - pass.riseMs).toBeLessThan(10_000);
});

test("a search that runs past a decay ends there", () => {
  const passes = findPasses(FALLING, UTRECHT, FALLING.elements.epochMs, at("00:00") + 60 * DAY_MS);
  expect(stateAt(FALLING, passes.at(-1).setMs)).not.toBeNull();
  expect(stateAt(FALLING, passes.at(-1).setMs + DAY_MS)).toBeNull();
});

test("from the pole, a polar orbit passes on every revolution", () => {
  const polar = createOrbit({ ...ISS.elements, inclination: 90, meanMotion: 15 });
  const { epochMs } = polar.elements;
  expect(
    findPasses(polar, { latDeg: 90, lonDeg: 0, heightM: 0 }, epochMs, epochMs + DAY_MS),
  ).toHaveLength(15);
});

test("observers on either side of the date line get the same passes", () => {
  const [west, east] = [179.99, -179.99].map((lonDeg) =>
    findPasses(ISS, { latDeg: -17, lonDeg, heightM: 0 }, at("00:00"), at("23:59")),
  );
  expect(west.length).toBeGreaterThan(3);
  expect(east.map(({ riseMs }) => riseMs)).toEqual(west.map(({ riseMs }) => near(riseMs, 3000)));
});

test("a pass over midnight is one pass, whichever moment comes first", () => {
  const beforeMs = Date.parse("2027-01-01T23:59:50Z");
  const afterMs = beforeMs + 3 * MINUTE_MS;
  expect(staysUp(ISS, UTRECHT, beforeMs, afterMs)).toBe(true);
  expect(staysUp(ISS, UTRECHT, afterMs, beforeMs)).toBe(true);
});

test("an object has set between one pass and the next, whichever comes first", () => {
  expect(staysUp(SO_50, UTRECHT, at("18:03"), at("19:43"))).toBe(false);
  expect(staysUp(SO_50, UTRECHT, at("19:43"), at("18:03"))).toBe(false);
});

test("a geostationary object stays up all day", () => {
  const { fromMs } = MADE_UP_DAY;
  expect(staysUp(madeUpOrbit("geostationary"), PASTO, fromMs, fromMs + 23 * HOUR_MS)).toBe(true);
});

test.each([
  ["held in place", { inclination: 0.1 }],
  ["inclined", { inclination: 14 }],
  ["drifting", { meanMotion: 0.98, eccentricity: 0.04, inclination: 5 }],
])("a belt object at the horizon, %s, is up in its passes and at no other time", (_, changes) => {
  const orbit = createOrbit({ ...madeUpOrbit("geostationary").elements, ...changes });
  const span = { fromMs: MADE_UP_DAY.fromMs, toMs: MADE_UP_DAY.fromMs + 3 * DAY_MS };
  const observer = { ...groundPositionAt(orbit, span.fromMs), latDeg: 81.33, heightM: 0 };
  const passes = findPasses(orbit, observer, span.fromMs, span.toMs);
  const isInPass = (ms) =>
    passes.some(({ riseMs, setMs }) => (riseMs ?? ms) <= ms && ms <= (setMs ?? ms));
  const times = sampleTimes(span, 500);

  expect(passes.length).toBeGreaterThan(2);
  expect(times.filter(isInPass)).toEqual(
    times.filter((ms) => lookAt(orbit, observer, ms).elevationDeg > 0),
  );
});
