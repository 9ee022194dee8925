import { expect, test } from "vitest";

import { measureGroundDistanceKm, moveOverGround } from "../src/geometry/ground";

const DEGREE_KM = 111.195;

test.each([
  ["along a meridian", { latDeg: 52, lonDeg: 5 }, { latDeg: 53, lonDeg: 5 }],
  ["over the date line", { latDeg: 0, lonDeg: 179.5 }, { latDeg: 0, lonDeg: -179.5 }],
  ["over the pole", { latDeg: 89.5, lonDeg: 10 }, { latDeg: 89.5, lonDeg: -170 }],
])("one degree %s is 111 km", (_, from, to) => {
  expect(measureGroundDistanceKm(from, to)).toBeCloseTo(DEGREE_KM, 2);
});

test("moving east over the date line arrives at a western longitude", () => {
  expect(moveOverGround({ latDeg: 0, lonDeg: 179.5 }, 90, DEGREE_KM).lonDeg).toBeCloseTo(-179.5, 4);
});

test("moving north over the pole arrives heading south", () => {
  expect(moveOverGround({ latDeg: 89.5, lonDeg: 10 }, 0, DEGREE_KM)).toEqual({
    latDeg: expect.closeTo(89.5, 4),
    lonDeg: expect.closeTo(-170, 4),
    headingDeg: expect.closeTo(180, 4),
  });
});
