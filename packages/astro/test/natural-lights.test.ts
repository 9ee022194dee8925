import { Body, DefineStar, Equator, Horizon, Observer } from "astronomy-engine";
import { expect, test } from "vitest";

import { createSite, toLocalDirection } from "../src/geometry/frames";
import { angleBetweenDeg, toDirection } from "../src/geometry/vectors";
import { listNaturalLights } from "../src/light/natural-lights";
import { listConstellationLines, listStars } from "../src/light/stars";
import { sunDirectionTeme } from "../src/light/sun";

const HOME = { latDeg: 52, lonDeg: 5, heightM: 0 };
const NOW_MS = Date.parse("2027-01-02T21:00:00Z");

function findLight(name, observer, timeMs) {
  return listNaturalLights(observer, timeMs).find((light) => light.name === name);
}

test("Sirius is within 0.03° of where astronomy-engine's full reduction puts it", () => {
  const [date, place] = [new Date(NOW_MS), new Observer(52, 5, 0)];
  DefineStar(Body.Star1, 6.752477, -16.716116, 8.6);
  const { ra, dec } = Equator(Body.Star1, date, place, true, true);
  const { azimuth, altitude } = Horizon(date, place, ra, dec);

  const direction = toLocalDirection(
    createSite(HOME),
    findLight("Sirius", HOME, NOW_MS).teme,
    NOW_MS,
  );

  expect(
    angleBetweenDeg(direction, toDirection({ azimuthDeg: azimuth, elevationDeg: altitude })),
  ).toBeLessThan(0.03);
});

test("the Moon covers the Sun at Luxor in the eclipse of 2 August 2027", () => {
  const timeMs = Date.parse("2027-08-02T10:05:00Z");

  const moon = findLight("Moon", { latDeg: 25.69, lonDeg: 32.64, heightM: 0 }, timeMs);

  expect(angleBetweenDeg(moon.teme, sunDirectionTeme(timeMs))).toBeLessThan(0.03);
});

test("Jupiter and Saturn are a tenth of a degree apart on 21 December 2020", () => {
  const [jupiter, saturn] = ["Jupiter", "Saturn"].map((name) =>
    findLight(name, HOME, Date.parse("2020-12-21T18:00:00Z")),
  );

  expect(angleBetweenDeg(jupiter.teme, saturn.teme)).toBeCloseTo(0.1, 2);
});

test("Mars is 55.76 million km away at its closest, on 27 August 2003", () => {
  const mars = findLight("Mars", HOME, Date.parse("2003-08-27T09:51:00Z"));

  expect(mars.distanceKm / 1e6).toBeCloseTo(55.76, 1);
});

test("the lights come brightest first", () => {
  const brightest = listNaturalLights(HOME, NOW_MS).slice(0, 4);

  expect(brightest.map(({ name }) => name)).toEqual(["Moon", "Venus", "Jupiter", "Sirius"]);
});

test("the ten brightest stars each lie on a constellation's line", () => {
  const corners = listConstellationLines(NOW_MS).flat();

  const joined = listStars(NOW_MS)
    .slice(0, 10)
    .filter(({ teme }) => corners.some((corner) => angleBetweenDeg(corner, teme) < 0.02));

  expect(joined).toHaveLength(10);
});
