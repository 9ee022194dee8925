import { expect, test } from "vitest";

import { near } from "@skyglint/tests/support/near";

import { createSite, localOffsetKm, toLocalState, toTemeKm } from "../src/geometry/frames";
import { angleBetweenDeg, toDirection, toSkyPoint } from "../src/geometry/vectors";
import { lookAt } from "../src/orbit/look";
import { stateAt } from "../src/orbit/orbit";
import { DAY_MS } from "../src/time";
import { at, FALLING, ISS, MADE_UP, MADE_UP_DAY, UTRECHT } from "./known-orbits";

test.each(MADE_UP)(
  "a $kind orbit is seen from latitude $observer.latDeg where Skyfield sees it",
  ({ orbit, observer, atStart }) => {
    expect(lookAt(orbit, observer, MADE_UP_DAY.fromMs)).toEqual({
      azimuthDeg: near(atStart.azimuthDeg, 0.01),
      elevationDeg: near(atStart.elevationDeg, 0.01),
      rangeKm: near(atStart.rangeKm, 0.2),
      rangeRateKmS: near(atStart.rangeRateKmS, 0.002),
    });
  },
);

test("there is nowhere to look for a decayed object", () => {
  expect(lookAt(FALLING, UTRECHT, at("00:00") + 30 * DAY_MS)).toBeNull();
});

test("a local position turns back into the TEME one that it came from", () => {
  const [site, timeMs] = [createSite(UTRECHT), at("12:00")];
  const teme = stateAt(ISS, timeMs);
  const localKm = toLocalState(site, teme, timeMs).positionKm;
  expect(toTemeKm(site, localKm, timeMs)).toEqual(teme.positionKm.map((km) => near(km, 1e-6)));
});

test("a point just across the date line is close by, to the east", () => {
  const observer = { latDeg: -17, lonDeg: 179.99, heightM: 0 };
  const target = { latDeg: -17, lonDeg: -179.99, heightM: 10_000 };
  expect(localOffsetKm(observer, target)).toEqual([2.13, 0, 10].map((km) => near(km, 0.01)));
});

test("due west is azimuth 270°", () => {
  expect(toSkyPoint([-2, 0, 2])).toEqual({ azimuthDeg: 270, elevationDeg: 45 });
});

test.each([
  ["across north", [359, 0], [1, 0], 2],
  ["over the zenith", [0, 89], [180, 89], 2],
  ["to itself", [123, 45], [123, 45], 0],
])("an angle is measured the short way %s", (_, from, to, expectedDeg) => {
  const [a, b] = [from, to].map(([azimuthDeg, elevationDeg]) =>
    toDirection({ azimuthDeg, elevationDeg }),
  );
  expect(angleBetweenDeg(a, b)).toBeCloseTo(expectedDeg, 9);
});
