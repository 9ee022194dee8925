import { expect, test } from "vitest";

import { extrapolateAircraft } from "../src/geometry/ground";
import { angleBetweenDeg, toSkyPoint } from "../src/geometry/vectors";

const HOME = { latDeg: 52, lonDeg: 5, heightM: 0 };
const FIFTY_KM_NORTH = { lat: 52.45, lon: 5, altM: 10_000, headingDeg: 90, groundSpeedMS: 250 };

test("the Earth's curve lowers an aircraft 50 km away from 11.3° to 11.1°", () => {
  const { direction, groundDistanceKm } = extrapolateAircraft(FIFTY_KM_NORTH, 0, HOME);

  expect(groundDistanceKm).toBeCloseTo(50, 0);
  expect(toSkyPoint(direction).elevationDeg).toBeCloseTo(11.1, 1);
});

test("an aircraft flies on between reports, 10 km in 40 seconds", () => {
  const { direction } = extrapolateAircraft(FIFTY_KM_NORTH, 40_000, HOME);

  expect(toSkyPoint(direction).azimuthDeg).toBeCloseTo(11.3, 1);
});

test("observers either side of the date line see an aircraft that has crossed it in one place", () => {
  const eastbound = { lat: -17, lon: 179.99, altM: 1000, headingDeg: 90, groundSpeedMS: 250 };

  const [west, east] = [179.99, -179.99].map((lonDeg) =>
    extrapolateAircraft(eastbound, 60_000, { latDeg: -17, lonDeg, heightM: 0 }),
  );

  expect([west.groundDistanceKm, east.groundDistanceKm]).toEqual([
    expect.closeTo(15, 1),
    expect.closeTo(12.9, 1),
  ]);
  expect(angleBetweenDeg(west.direction, east.direction)).toBeLessThan(1);
});
