import fc from "fast-check";
import { expect, test } from "vitest";

import { wrap180 } from "../src/geometry/angles";
import { centreOfLocator, toLocator } from "../src/geometry/locator";

const within = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });

test.each([
  ["IO91", 51.5, -1],
  ["IO91wm", 51.5208, -0.125],
  ["IO91wm41", 51.50625, -0.12917],
])("%s stands for the centre of its square", (locator, latDeg, lonDeg) => {
  expect(centreOfLocator(locator)).toEqual({
    latDeg: expect.closeTo(latDeg, 4),
    lonDeg: expect.closeTo(lonDeg, 4),
  });
});

test.each([
  [-33.87, 151.21, "QF56od"],
  [51.5208, -0.125, "IO91wm"],
  [52, 5, "JO22ma"],
  [0, 0, "JJ00aa"],
])("%d, %d is in %s", (latDeg, lonDeg, locator) => {
  expect(toLocator({ latDeg, lonDeg })).toBe(locator);
});

test.each([
  [90, 180, "AR09ax"],
  [-90, -180, "AA00aa"],
])("the corner of the map at %d, %d has a legal locator", (latDeg, lonDeg, locator) => {
  expect(toLocator({ latDeg, lonDeg })).toBe(locator);
});

test("a whole degree is in the square that begins there, despite rounding", () => {
  for (let degrees = -90; degrees < 90; degrees += 1) {
    expect(toLocator({ latDeg: degrees, lonDeg: 2 * degrees })).toMatch(/aa$/);
  }
});

test("every place is within half a square of its locator's centre", () => {
  fc.assert(
    fc.property(within(90), within(180), (latDeg, lonDeg) => {
      const centre = centreOfLocator(toLocator({ latDeg, lonDeg }));
      expect(Math.abs(centre.latDeg - latDeg)).toBeLessThan(1 / 48 + 1e-9);
      expect(Math.abs(wrap180(centre.lonDeg - lonDeg))).toBeLessThan(1 / 24 + 1e-9);
    }),
  );
});
