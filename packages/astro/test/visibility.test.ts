import { expect, test } from "vitest";

import { near } from "@skyglint/tests/support/near";

import { shadowClearanceKm, sunElevationDeg } from "../src/light/sun";
import { findDarkSpans, findVisibleSpans, isVisibleAt } from "../src/light/visibility";
import { createOrbit, stateAt } from "../src/orbit/orbit";
import { sampleTimes } from "../src/passes/spans";
import { DAY_MS } from "../src/time";
import { at, ISS, MADE_UP, MADE_UP_DAY, madeUpOrbit, UTRECHT } from "./known-orbits";

const { fromMs } = MADE_UP_DAY;
const THREE_DAYS = { fromMs: at("00:00"), toMs: at("00:00") + 3 * DAY_MS };

test.each(MADE_UP.slice(0, 3))(
  "the Sun is as high as Skyfield has it at latitude $observer.latDeg",
  ({ observer, atStart }) => {
    expect(sunElevationDeg(observer, fromMs)).toEqual(near(atStart.sunElevationDeg, 0.02));
  },
);

test.each(MADE_UP.filter((_, i) => i % 3 === 0))(
  "a $kind orbit is as far from the shadow as Skyfield has it",
  ({ orbit, atStart }) => {
    expect(shadowClearanceKm(stateAt(orbit, fromMs).positionKm, fromMs)).toEqual(
      near(atStart.shadowClearanceKm, 10),
    );
  },
);

test.each([
  ["a low, sunlit object at night is visible", "station", 0, true],
  ["an object in shadow is not visible", "retrograde", 0, false],
  ["an object over 2,000 km high is not visible", "molniya", 0, false],
  ["nothing is visible by day", "station", 2, false],
])("%s", (_, kind, place, expected) => {
  expect(isVisibleAt(madeUpOrbit(kind), MADE_UP[place].observer, fromMs)).toBe(expected);
});

test("the dark starts and ends with the Sun at −6°", () => {
  const [night] = findDarkSpans(UTRECHT, { fromMs: at("12:00"), toMs: at("12:00") + DAY_MS });
  expect(sunElevationDeg(UTRECHT, night.fromMs)).toBeCloseTo(-6);
  expect(sunElevationDeg(UTRECHT, night.toMs)).toBeCloseTo(-6);
});

test("an orbit that climbs past 2,000 km is visible in its spans and at no other time", () => {
  const orbit = createOrbit({ ...ISS.elements, meanMotion: 11, eccentricity: 0.18 });
  const spans = findVisibleSpans(orbit, UTRECHT, THREE_DAYS);
  const times = sampleTimes(THREE_DAYS, 500);
  expect(spans).not.toEqual([]);
  expect(times.filter((ms) => spans.some((span) => span.fromMs <= ms && ms <= span.toMs))).toEqual(
    times.filter((ms) => isVisibleAt(orbit, UTRECHT, ms)),
  );
});
