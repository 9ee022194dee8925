import { expect, test } from "vitest";

import { createCamera } from "@/lib/globe/camera";
import { pickDot } from "@/lib/globe/pick";
import { runToEnd } from "@/lib/slices";
import { groundPositionAt } from "@skyglint/astro/orbit/ground-position";
import { createOrbit } from "@skyglint/astro/orbit/orbit";

import { ISS_ELEMENTS, NOW_MS } from "../catalog/builders";
import { makeSwarm } from "./builders";

const MIDDLE = { x: 195, y: 422 };
const STATION = { noradId: 10 };
/** Drawn about 11 points from the station. */
const NEIGHBOUR = { noradId: 11, elements: { meanAnomaly: ISS_ELEMENTS.meanAnomaly + 3 } };
const underStation = groundPositionAt(createOrbit(ISS_ELEMENTS), NOW_MS);

function pick(swarm, tap, { latDeg, lonDeg } = underStation) {
  const camera = createCamera({ latDeg, lonDeg, distance: 4.8 }, { width: 390, height: 844 });
  const row = runToEnd(pickDot(swarm, camera, tap, NOW_MS));
  return row === null ? null : swarm.catalog.noradId[row];
}

test("a tap picks the nearest dot", () => {
  expect(pick(makeSwarm([{ ...NEIGHBOUR, noradId: 9 }, STATION]), MIDDLE)).toBe(10);
});

test.each([
  [20, 10],
  [24, null],
])("a tap %d points from a lone dot picks %s", (offset, noradId) => {
  expect(pick(makeSwarm([STATION]), { ...MIDDLE, x: MIDDLE.x + offset })).toBe(noradId);
});

test("a dot behind the Earth cannot be picked", () => {
  const farSide = { latDeg: -underStation.latDeg, lonDeg: underStation.lonDeg + 180 };

  expect(pick(makeSwarm([STATION]), MIDDLE, farSide)).toBeNull();
});

test("a dot that the filters hide cannot be picked", () => {
  const swarm = makeSwarm([STATION, { ...NEIGHBOUR, type: "debris" }], {
    filters: { types: ["debris"] },
  });

  expect(pick(swarm, MIDDLE)).toBe(11);
});

test("a station is picked before a craft docked to it", () => {
  expect(pick(makeSwarm([{ noradId: 9, hostId: 10 }, STATION]), MIDDLE)).toBe(10);
});

test("a favourite is picked out of a crowd", () => {
  const favourite = { noradId: 11, elements: { meanAnomaly: ISS_ELEMENTS.meanAnomaly + 1 } };

  expect(pick(makeSwarm([STATION, favourite], { favouriteIds: [11] }), MIDDLE)).toBe(11);
});
