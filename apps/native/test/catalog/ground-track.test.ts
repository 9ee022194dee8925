import { expect, test } from "vitest";

import { drawGroundTrack, MAP_HEIGHT, MAP_WIDTH } from "@/lib/catalog/ground-track";
import { createOrbit, groundPositionAt } from "@skyglint/astro/orbit/orbit";

import { ISS_ELEMENTS, NOW_MS } from "./builders";

const ISS = createOrbit(ISS_ELEMENTS);
const GEOSTATIONARY = createOrbit({
  ...ISS_ELEMENTS,
  meanMotion: 1.0027,
  eccentricity: 0.0001,
  inclination: 0.02,
  bstar: 0,
});

/** Each unbroken line of an SVG path, as its points' x. */
function listLines(path) {
  return path
    .split("M")
    .slice(1)
    .map((line) => line.split("L").map(Number.parseFloat));
}

test("an object is marked in the quarter of the world that it is over", () => {
  const { latDeg, lonDeg } = groundPositionAt(ISS, NOW_MS);

  const { x, y } = drawGroundTrack(ISS, NOW_MS).position;

  expect([x > MAP_WIDTH / 2, y < MAP_HEIGHT / 2]).toEqual([lonDeg > 0, latDeg > 0]);
});

test("a track leaves by one edge of the map and returns by the other", () => {
  const [first, second] = listLines(drawGroundTrack(ISS, NOW_MS).ahead);

  expect(first.at(-1)).toBeGreaterThan(0.9 * MAP_WIDTH);
  expect(second[0]).toBeLessThan(0.1 * MAP_WIDTH);
});

test("a geostationary satellite stays over one spot", () => {
  const xs = listLines(drawGroundTrack(GEOSTATIONARY, NOW_MS).ahead).flat();

  expect(Math.max(...xs) - Math.min(...xs)).toBeLessThan(1);
});
