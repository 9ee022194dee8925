import { expect, test } from "vitest";

import { createCamera } from "@/lib/globe/camera";
import { locateLabels, pickLabel, pickObject } from "@/lib/globe/pick";
import { runToEnd } from "@/lib/slices";
import { createOrbit, groundPositionAt } from "@skyglint/astro/orbit/orbit";

import { ISS_ELEMENTS, NOW_MS } from "../catalog/builders";
import { makeDots } from "./builders";

const MIDDLE = { x: 195, y: 422 };
const STATION = { noradId: 10 };
/** Drawn about 11 points from the station. */
const NEIGHBOUR = { noradId: 11, elements: { meanAnomaly: ISS_ELEMENTS.meanAnomaly + 3 } };
const underStation = groundPositionAt(createOrbit(ISS_ELEMENTS), NOW_MS);

function lookFrom({ latDeg, lonDeg }) {
  return createCamera({ latDeg, lonDeg, distance: 4.8 }, { width: 390, height: 844 });
}

function pick(dots, tap, above = underStation) {
  return runToEnd(pickObject(dots, lookFrom(above), tap, NOW_MS));
}

test("a tap picks the nearest dot", () => {
  expect(pick(makeDots([{ ...NEIGHBOUR, noradId: 9 }, STATION]), MIDDLE)).toBe(10);
});

test.each([
  [20, 10],
  [24, null],
])("a tap %d points from a lone dot picks %s", (offset, noradId) => {
  expect(pick(makeDots([STATION]), { ...MIDDLE, x: MIDDLE.x + offset })).toBe(noradId);
});

test("a dot behind the Earth cannot be picked", () => {
  const farSide = { latDeg: -underStation.latDeg, lonDeg: underStation.lonDeg + 180 };

  expect(pick(makeDots([STATION]), MIDDLE, farSide)).toBeNull();
});

test("a dot that the filters hide cannot be picked", () => {
  const dots = makeDots([STATION, { ...NEIGHBOUR, type: "debris" }], {
    filters: { types: ["debris"] },
  });

  expect(pick(dots, MIDDLE)).toBe(11);
});

test("a station is picked before a craft docked to it", () => {
  expect(pick(makeDots([{ noradId: 9, hostId: 10 }, STATION]), MIDDLE)).toBe(10);
});

test("a favourite is picked out of a crowd", () => {
  const favourite = { noradId: 11, elements: { meanAnomaly: ISS_ELEMENTS.meanAnomaly + 1 } };

  expect(pick(makeDots([STATION, favourite], { favouriteIds: [11] }), MIDDLE)).toBe(11);
});

test("a tap on a station's label picks the station", () => {
  const dots = makeDots([{ noradId: 48_274 }]);
  const points = locateLabels(dots, lookFrom(underStation), NOW_MS);

  expect(pickLabel(dots.labels, points, { x: MIDDLE.x + 30, y: MIDDLE.y - 15 })).toBe(48_274);
});

test("a station that the filters hide has no label", () => {
  const dots = makeDots([{ noradId: 25_544 }], { filters: { altMinKm: 1000 } });

  expect(locateLabels(dots, lookFrom(underStation), NOW_MS)).toEqual([null, null]);
});

test("where the two objects of a close approach meet, one is named above and one below", () => {
  const objects = [
    { noradId: 10, name: "Lark" },
    { noradId: 11, name: "Wren" },
  ];
  const dots = makeDots(objects, { subset: { noradIds: [10, 11], isApproach: true } });
  const points = locateLabels(dots, lookFrom(underStation), NOW_MS);
  const pickAt = (down) => pickLabel(dots.labels, points, { ...MIDDLE, y: MIDDLE.y + down });

  expect(dots.labels.map(({ text }) => text)).toEqual(["Lark", "Wren"]);
  expect([-30, 30].map(pickAt)).toEqual([10, 11]);
});
