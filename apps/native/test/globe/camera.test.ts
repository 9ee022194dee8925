import { expect, test } from "vitest";

import { createCamera, drag, glideTo, pinch, setFling, stepCamera, zoom } from "@/lib/globe/camera";
import { focalLengthOf, viewOfObject } from "@/lib/globe/camera-geometry";

const PHONE = { width: 390, height: 844 };
const GEOSTATIONARY_RADIUS = 6.61;

function makeCamera(position) {
  return createCamera({ latDeg: 0, lonDeg: 0, distance: 5, ...position }, PHONE);
}

/** The poses that it passes through. */
function runUntilStill(camera) {
  const poses = [];
  while (stepCamera(camera, 1 / 60)) poses.push(camera.pose);
  return poses;
}

test("the ground follows a finger that drags it to the right", () => {
  const camera = makeCamera();

  drag(camera, { x: 10, y: 0 });

  const shift = (Math.sin((-camera.pose.lonDeg * Math.PI) / 180) * focalLengthOf(PHONE)) / 4;
  expect(shift).toBeCloseTo(10, 1);
});

test("dragging stops short of the pole", () => {
  const camera = makeCamera();

  drag(camera, { x: 0, y: 5000 });

  expect(camera.pose.latDeg).toBe(85);
});

test("a fling turns the Earth on, and dies away within three seconds", () => {
  const camera = makeCamera();

  setFling(camera, { x: -500, y: 0 });

  expect(runUntilStill(camera).length).toBeLessThan(180);
  expect(camera.pose.lonDeg).toBeGreaterThan(60);
});

test("a glide takes the short way over the date line", () => {
  const camera = makeCamera({ lonDeg: 170 });

  glideTo(camera, { lonDeg: -170 });

  expect(runUntilStill(camera).filter(({ lonDeg }) => Math.abs(lonDeg) < 170)).toEqual([]);
  expect(camera.pose.lonDeg).toBe(-170);
});

test("two quick presses of zoom add up", () => {
  const camera = makeCamera();

  zoom(camera, 2);
  zoom(camera, 2);
  runUntilStill(camera);

  expect(camera.pose.distance).toBe(2);
});

test("pinching out reaches the whole geostationary ring", () => {
  const camera = makeCamera();

  pinch(camera, 0.001);

  const ringRadius =
    Math.tan(Math.asin(GEOSTATIONARY_RADIUS / camera.pose.distance)) * focalLengthOf(PHONE);
  expect(ringRadius).toBeLessThan(PHONE.width / 2);
});

test("the view of an object as far as the Moon is from beyond it", () => {
  expect(viewOfObject({ latDeg: 0, lonDeg: 0, altitudeKm: 380_000 }).distance).toBeGreaterThan(61);
});
