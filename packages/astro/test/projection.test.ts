import { expect, test } from "vitest";

import { angleBetweenDeg, toDirection } from "../src/geometry/vectors";
import {
  createViewport,
  placeEdgeArrow,
  project,
  unproject,
  verticalFieldDeg,
} from "../src/pointing/projection";

const PHONE = createViewport(390, 844);
const FACING_NORTH = { right: [1, 0, 0], up: [0, 0, 1], forward: [0, 1, 0] };
const BOX = { left: 20, top: 100, right: 370, bottom: 700 };

const towards = (azimuthDeg, elevationDeg) => toDirection({ azimuthDeg, elevationDeg });

test("what the camera faces lands in the middle of the screen", () => {
  expect(project([0, 500, 0], FACING_NORTH, PHONE)).toEqual({ x: 195, y: 422 });
});

test("a phone's screen shows 68° from top to bottom and 35° across", () => {
  expect(project(towards(0, 34), FACING_NORTH, PHONE).y).toBeCloseTo(0, 6);
  expect(project(towards(17.3, 0), FACING_NORTH, PHONE).x).toBeCloseTo(390, 0);
});

test("a squat screen crops the top and bottom of the camera's picture", () => {
  expect(verticalFieldDeg(createViewport(600, 600))).toBeCloseTo(53.7, 1);
});

test("a tablet on its side shows the 68° from left to right", () => {
  const tablet = createViewport(1280, 800);

  expect(project(towards(34, 0), FACING_NORTH, tablet).x).toBeCloseTo(1280, 6);
});

test("what is behind the camera has no place on the screen", () => {
  expect(project(towards(170, 5), FACING_NORTH, PHONE)).toBeNull();
});

test("a point on the screen leads back to its direction", () => {
  const direction = towards(350, 21);

  const found = unproject(project(direction, FACING_NORTH, PHONE), FACING_NORTH, PHONE);

  expect(angleBetweenDeg(found, direction)).toBeCloseTo(0, 9);
});

test.each([
  ["to the right", towards(60, 0), 370, 422, 90],
  ["overhead", towards(0, 80), 195, 100, 0],
  ["behind the left shoulder", towards(200, 0), 20, 422, -90],
  ["dead behind", [0, -1, 0], 195, 100, 0],
])(
  "the arrow to something %s sits on that edge and points at it",
  (_, direction, x, y, turnDeg) => {
    expect(placeEdgeArrow(direction, FACING_NORTH, PHONE, BOX)).toEqual({
      x: expect.closeTo(x),
      y: expect.closeTo(y),
      turnRad: expect.closeTo((turnDeg * Math.PI) / 180),
    });
  },
);

test("an arrow appears just where its object leaves the box", () => {
  const leaving = unproject({ x: 370, y: 250 }, FACING_NORTH, PHONE);

  expect(placeEdgeArrow(leaving, FACING_NORTH, PHONE, BOX)).toMatchObject({
    x: expect.closeTo(370),
    y: expect.closeTo(250),
  });
});
