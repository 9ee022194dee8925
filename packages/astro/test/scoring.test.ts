import { expect, test } from "vitest";

import { near } from "@skyglint/tests/support/near";

import { lookAt } from "../src/orbit/look";
import {
  isOverhead,
  pickMedianSample,
  pointsFor,
  scoreAim,
  scoringObserver,
} from "../src/pointing/scoring";
import { at, SO_50, UTRECHT } from "./known-orbits";

function aimAbove(time, offDeg) {
  const { azimuthDeg, elevationDeg } = lookAt(SO_50, UTRECHT, at(time));
  return { azimuthDeg, elevationDeg: elevationDeg + offDeg };
}

test.each([
  [0, 100, 120],
  [1, 90, 108],
  [1.26, 87, 104],
  [9.04, 10, 12],
])(
  "an error of %s° earns %i points, or %i when the object is visible",
  (errorDeg, plain, withBonus) => {
    expect(pointsFor(errorDeg, false)).toEqual({ basePoints: plain, points: plain, miss: false });
    expect(pointsFor(errorDeg, true)).toEqual({
      basePoints: plain,
      points: withBonus,
      miss: false,
    });
  },
);

test.each([9.1, 10, 180])(
  "an error of %s° is a miss that the bonus does not rescue",
  (errorDeg) => {
    expect(pointsFor(errorDeg, true)).toMatchObject({ points: 0, miss: true });
  },
);

test("overhead starts at 10°", () => {
  expect([9.99, 10].map(isOverhead)).toEqual([false, true]);
});

test("an aim 2° off a visible object scores 80 and the bonus", () => {
  expect(scoreAim(SO_50, UTRECHT, at("18:01"), aimAbove("18:01", 2))).toMatchObject({
    errorDeg: near(2, 1e-9),
    overhead: true,
    visible: true,
    basePoints: 80,
    points: 96,
  });
});

test("an object that has only just risen is not overhead", () => {
  expect(scoreAim(SO_50, UTRECHT, at("17:57"), aimAbove("17:57", 0)).overhead).toBe(false);
});

test("a place is rounded to two decimals and put at sea level", () => {
  expect(scoringObserver({ latDeg: -33.8688, lonDeg: 151.2049, heightM: 58 })).toEqual({
    latDeg: -33.87,
    lonDeg: 151.2,
    heightM: 0,
  });
});

test("the phone's exact place scores the same as the rounded one that the server gets", () => {
  const aim = aimAbove("18:03", 1);
  const exact = { latDeg: 52.0049, lonDeg: 4.9951, heightM: 900 };
  expect(scoreAim(SO_50, exact, at("18:03"), aim)).toEqual(
    scoreAim(SO_50, UTRECHT, at("18:03"), aim),
  );
});

test("a hold is judged by the sample with the median error", () => {
  const samples = [9, 0.5, 10, 2, 1].map((errorDeg, timeMs) => ({ errorDeg, timeMs }));
  expect(pickMedianSample(samples)).toEqual({ errorDeg: 2, timeMs: 3 });
});

test("a hold with no samples has no median", () => {
  expect(pickMedianSample([])).toBeNull();
});
