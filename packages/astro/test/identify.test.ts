import { expect, test } from "vitest";

import { toDirection } from "../src/geometry/vectors";
import { rankLights } from "../src/light/identify";

/** Each light is `[azimuthDeg, elevationDeg, magnitude]`, and the aim is 30° up in the south. */
function rank(lightsByName, aim = { azimuthDeg: 180, elevationDeg: 30 }) {
  const lights = Object.entries(lightsByName).map(
    ([name, [azimuthDeg, elevationDeg, magnitude]]) => ({
      name,
      magnitude,
      direction: toDirection({ azimuthDeg, elevationDeg }),
    }),
  );
  return rankLights(lights, toDirection(aim)).map(({ name }) => name);
}

test("a bright light several degrees away beats a faint one under the crosshair", () => {
  expect(rank({ faint: [180, 30, 5], bright: [188, 30, -2] })).toEqual(["bright", "faint"]);
});

test("a light exactly under the crosshair beats a brighter one 5° away", () => {
  expect(rank({ aimedAt: [180, 30, 3], star: [185.8, 30, 0] })).toEqual(["aimedAt", "star"]);
});

test("a light 2° from the crosshair loses to a brighter one 5° away", () => {
  expect(rank({ near: [178, 30, 3], star: [185.8, 30, 0] })).toEqual(["star", "near"]);
});

test("of equally bright lights, the three nearest are given in order", () => {
  const lights = {
    fourth: [188, 30, 2],
    second: [176, 30, 2],
    first: [181, 30, 2],
    third: [186, 30, 2],
  };

  expect(rank(lights)).toEqual(["first", "second", "third"]);
});

test("the compass may be well off to the side, but the tilt may not", () => {
  expect(rank({ beside: [190, 30, 1], above: [180, 38, 1] })).toEqual(["beside"]);
});

test("even the Moon is no match from 25° away", () => {
  expect(rank({ moon: [209, 30, -12] })).toEqual([]);
});

test("the Moon does not outrank a planet that is under the crosshair", () => {
  expect(rank({ moon: [185, 30, -12], jupiter: [180, 30, -2.4] })).toEqual(["jupiter", "moon"]);
});

test("a light just across the zenith is a match, though its azimuth is opposite", () => {
  expect(rank({ across: [0, 89, 2] }, { azimuthDeg: 180, elevationDeg: 89 })).toEqual(["across"]);
});
