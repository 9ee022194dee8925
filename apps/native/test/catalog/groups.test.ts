import { range } from "es-toolkit";
import { expect, test } from "vitest";

import { sketchGroup } from "@/lib/catalog/group-sketch";
import { findGroupSummary } from "@/lib/catalog/groups";
import { focalLengthOf, viewOfGroup } from "@/lib/globe/camera-geometry";
import { EARTH_RADIUS_KM } from "@skyglint/astro/geometry/earth";

import { ISS_ELEMENTS, makeCatalog } from "./builders";

const PHONE = { width: 390, height: 844 };

function summarise(orbits) {
  const objects = orbits.map((orbit, index) => ({
    noradId: index + 1,
    groups: index % 2 ? ["science"] : ["brightest", "science"],
    elements: orbit && { ...ISS_ELEMENTS, ...orbit },
  }));
  return findGroupSummary(makeCatalog(objects), "science");
}

/** Of the ends and the middle of a half orbit. */
function readPoints(path) {
  const points = path.match(/-?[\d.]+,-?[\d.]+/g).map((pair) => pair.split(",").map(Number));
  return [points[0], points[3], points[5]].map(([x, y]) => ({ x, y }));
}

test("a group counts its members that have an orbit, whatever other groups they are in", () => {
  expect(summarise([{}, {}, null, {}]).count).toBe(3);
});

test("a group with no orbit has nothing to show", () => {
  expect(summarise([null])).toBeUndefined();
});

test("one distant member does not set a group's height", () => {
  expect(summarise([{ meanMotion: 0.1 }, ...range(19).map(() => ({}))]).apogeeKm).toBeLessThan(500);
});

test("a ring over the equator spans the drawing, and passes in front below the Earth's centre", () => {
  const sketch = sketchGroup(summarise([{ meanMotion: 1, eccentricity: 0, inclination: 0 }]), 50);

  const [start, middle, end] = readPoints(sketch.near);
  expect(Math.abs(start.x - end.x)).toBe(100);
  expect(middle.y).toBeCloseTo(17, 0);
});

test("a polar orbit that is seen edge on is an upright line", () => {
  const sketch = sketchGroup(summarise([{ eccentricity: 0, inclination: 90, raan: 0 }]), 50);

  expect(readPoints(sketch.near).map(({ x }) => Math.abs(x))).toEqual([0, 0, 0]);
});

test.each([550, 20_200, 35_800])("orbits %i km up nearly fill the Globe's width", (apogeeKm) => {
  const { distance } = viewOfGroup({ latDeg: 0, lonDeg: 0 }, apogeeKm);

  const halfAngleRad = Math.asin((1 + apogeeKm / EARTH_RADIUS_KM) / distance);
  const share = (2 * Math.tan(halfAngleRad) * focalLengthOf(PHONE)) / PHONE.width;
  expect(share).toBeCloseTo(0.9, 1);
});
