import { range, uniqBy } from "es-toolkit";
import { expect, test } from "vitest";

import { packElementSets } from "@skyglint/tests/support/ellipses";

import { length, subtract } from "../src/geometry/vectors";
import { createOrbitUntilDecay } from "../src/orbit/decay";
import { semiMajorAxisKm, stateAt } from "../src/orbit/orbit";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../src/time";
import { at, FALLING, ISS, MADE_UP, MADE_UP_DAY } from "./known-orbits";

function measureErrorKm(packed, orbit, timeMs) {
  return length(subtract(packed.positionAt(0, timeMs), stateAt(orbit, timeMs).positionKm));
}

test.each(uniqBy(MADE_UP, ({ kind }) => kind))(
  "a $kind orbit's ellipse keeps to SGP4, within 1% of its size, from a day ago to three days ahead",
  ({ orbit }) => {
    const { fromMs } = MADE_UP_DAY;
    const packed = packElementSets([orbit.elements], fromMs);

    const errorsKm = range(fromMs - DAY_MS, fromMs + 3 * DAY_MS, 17 * MINUTE_MS).map((timeMs) =>
      measureErrorKm(packed, orbit, timeMs),
    );
    expect(Math.max(...errorsKm)).toBeLessThan(0.01 * semiMajorAxisKm(orbit.elements.meanMotion));
  },
);

test("the station's ellipse has SGP4's height all the way round", () => {
  const packed = packElementSets([ISS.elements], at("12:00"));

  for (const timeMs of range(at("12:00"), at("13:33"), MINUTE_MS)) {
    expect(length(packed.positionAt(0, timeMs))).toBeCloseTo(
      length(stateAt(ISS, timeMs).positionKm),
      0,
    );
  }
});

test("a falling object has a position for just as long as SGP4 gives one", () => {
  const orbit = createOrbitUntilDecay(FALLING.elements);
  const packed = packElementSets([orbit.elements], at("12:00"));
  const times = range(at("12:00") - 4 * DAY_MS, at("12:00") + 4 * DAY_MS, HOUR_MS);

  const withPosition = times.filter((timeMs) => stateAt(orbit, timeMs));
  expect(withPosition.at(-1)).toBeLessThan(times.at(-1));
  expect(times.filter((timeMs) => packed.positionAt(0, timeMs))).toEqual(withPosition);
});

test("an object with no elements has no position", () => {
  const packed = packElementSets([{ ...ISS.elements, meanMotion: NaN }], at("12:00"));

  expect(packed.positionAt(0, at("12:00"))).toBeNull();
});

test("a refit brings an object under strong drag back to SGP4", () => {
  const packed = packElementSets([FALLING.elements], at("00:00"));
  expect(measureErrorKm(packed, FALLING, at("00:00"))).toBeGreaterThan(100);

  packed.refit(at("00:00"));

  expect(measureErrorKm(packed, FALLING, at("00:30"))).toBeLessThan(5);
});
