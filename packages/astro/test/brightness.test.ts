import { expect, test } from "vitest";

import { toDirection } from "../src/geometry/vectors";
import {
  estimateSatelliteMagnitude,
  extinctionMagnitude,
  limitingMagnitude,
  standardMagnitudeOf,
} from "../src/light/brightness";

const SUN_IN_THE_WEST = [-1, 0, 0];

function estimate(azimuthDeg, elevationDeg, rangeKm) {
  const direction = toDirection({ azimuthDeg, elevationDeg });
  return estimateSatelliteMagnitude(4, { direction, rangeKm }, SUN_IN_THE_WEST);
}

test("a half-lit object 1,000 km overhead has its standard magnitude", () => {
  expect(estimate(0, 90, 1000)).toBeCloseTo(4, 3);
});

test("ten times as far is five magnitudes fainter", () => {
  expect(estimate(0, 90, 10_000)).toBeCloseTo(9, 3);
});

test("an object opposite the Sun is three magnitudes brighter than one towards it", () => {
  expect(estimate(270, 45, 1000) - estimate(90, 45, 1000)).toBeCloseTo(3, 1);
});

test("a hundred times the cross-section is five magnitudes brighter", () => {
  expect(standardMagnitudeOf(0.1) - standardMagnitudeOf(10)).toBeCloseTo(5, 9);
});

test("the air takes nearly two magnitudes at 5° up", () => {
  expect(extinctionMagnitude(toDirection({ azimuthDeg: 0, elevationDeg: 5 }))).toBeCloseTo(1.9, 1);
});

test.each([
  [30, -3.8],
  [-6, 1.6],
  [-40, 6.5],
])("with the Sun at %d°, the faintest light that shows has magnitude %d", (sunDeg, magnitude) => {
  expect(limitingMagnitude(sunDeg)).toBeCloseTo(magnitude, 6);
});
