import { range } from "es-toolkit";
import { expect, test } from "vitest";

import { orbitAt } from "@/lib/catalog/catalog";
import { listReferences } from "@/lib/sky/align";
import { createSky, hasDot, listRowsNear } from "@/lib/sky/sky";
import { groundPositionAt } from "@skyglint/astro/orbit/orbit";
import { MINUTE_MS } from "@skyglint/astro/time";

import { makeCatalog } from "../catalog/builders";
import { DUSK_MS, filterSky, HOME, makeFullCatalog, makeSky, runSkyTo } from "./builders";

const catalog = makeFullCatalog();
const ISS_OVERHEAD_MS = Date.parse("2027-01-02T00:02:45Z");

const listUp = (sky, nowMs) => listRowsNear(sky, [0, 0, 1], 90, nowMs);

test("a change of the altitude filter is judged by where each object is now", () => {
  const sky = makeSky(catalog);
  const up = listUp(sky, DUSK_MS);

  filterSky(sky, { altMaxKm: 700 }, DUSK_MS);

  const low = up.filter(
    (row) => groundPositionAt(orbitAt(catalog, row), DUSK_MS).altitudeKm <= 700,
  );
  expect(low.length).toBeGreaterThan(100);
  expect(up.filter((row) => hasDot(sky, row, DUSK_MS))).toEqual(low);
});

test("an altitude filter is still true a quarter of an hour later", () => {
  const sky = makeSky(catalog, { filters: { altMaxKm: 560 } });
  const laterMs = DUSK_MS + 15 * MINUTE_MS;

  for (const nowMs of range(DUSK_MS, laterMs + 1, MINUTE_MS)) runSkyTo(sky, nowMs);

  const wrong = listUp(sky, laterMs).filter((row) => {
    const overKm = groundPositionAt(orbitAt(catalog, row), laterMs).altitudeKm - 560;
    return hasDot(sky, row, laterMs) ? overKm > 1 : overKm < -1;
  });
  expect(wrong).toEqual([]);
});

test("every object has a dot even when more are up than there were slots", () => {
  const crowd = makeCatalog(range(1, 6001).map((noradId) => ({ noradId })));

  const sky = makeSky(crowd, { nowMs: ISS_OVERHEAD_MS });

  expect(
    listUp(sky, ISS_OVERHEAD_MS).filter((row) => hasDot(sky, row, ISS_OVERHEAD_MS)),
  ).toHaveLength(6000);
});

test("a craft docked to a station is not in the sky on its own", () => {
  const station = makeCatalog([{ noradId: 25544 }, { noradId: 100057, hostId: 25544 }]);

  expect(listUp(makeSky(station, { nowMs: ISS_OVERHEAD_MS }), ISS_OVERHEAD_MS)).toEqual([0]);
});

test.each([
  ["a morning Moon and Venus", "2027-01-02T09:00:00Z", ["Moon", "Venus"]],
  ["no Moon that is near the Sun", "2027-01-06T10:00:00Z", ["Venus"]],
])("by day, Align offers %s", (_, now, names) => {
  const nowMs = Date.parse(now);

  expect(
    listReferences(makeSky(makeCatalog([]), { nowMs }), nowMs).map(({ name }) => name),
  ).toEqual(names);
});

test("there is something to align on before the sky has filled", () => {
  const sky = createSky(catalog, HOME, DUSK_MS);

  expect(listReferences(sky, DUSK_MS)).not.toEqual([]);
});
