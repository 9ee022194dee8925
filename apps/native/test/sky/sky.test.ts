import { range } from "es-toolkit";
import { expect, test } from "vitest";

import { orbitAt } from "@/lib/catalog/catalog";
import { createDots } from "@/lib/globe/dots";
import { listReferences } from "@/lib/sky/align";
import { createSky, hasDot, listRowsNear } from "@/lib/sky/sky";
import { catchUpSky } from "@/lib/sky/snapshot";
import { groundPositionAt } from "@skyglint/astro/orbit/orbit";

import { makeCatalog } from "../catalog/builders";
import { catchUp, makeDotFilter } from "../globe/builders";
import { DUSK_MS, filterSky, HOME, makeFullCatalog, makeSky } from "./builders";

const catalog = makeFullCatalog();
const ISS_OVERHEAD_MS = Date.parse("2027-01-02T00:02:45Z");

const listUp = (sky, nowMs) => listRowsNear(sky, [0, 0, 1], 90, nowMs);

/** Geostationary, so that its arc on the Globe is good enough for the sky. */
function overEurope(object) {
  const elements = { epochMs: DUSK_MS, meanMotion: 1.0027, inclination: 0, meanAnomaly: 130 };
  return { ...object, elements };
}

function fillDots(ofCatalog) {
  const dots = createDots(ofCatalog, [], makeDotFilter(ofCatalog), DUSK_MS);
  catchUp(dots, DUSK_MS);
  return dots;
}

test("a change of the altitude filter is judged by where each object is now", () => {
  const sky = makeSky(catalog);
  const up = listUp(sky, DUSK_MS);

  filterSky(sky, { altMaxKm: 700 }, DUSK_MS);

  const low = up.filter(
    (row) => groundPositionAt(orbitAt(catalog, row), DUSK_MS).altitudeKm <= 700,
  );
  expect(low.length).toBeGreaterThan(100);
  expect(up.filter((row) => hasDot(sky, row))).toEqual(low);
});

test("every object has a dot even when more are up than there were slots", () => {
  const crowd = makeCatalog(range(1, 6001).map((noradId) => ({ noradId })));

  const sky = makeSky(crowd, { nowMs: ISS_OVERHEAD_MS });

  expect(listUp(sky, ISS_OVERHEAD_MS).filter((row) => hasDot(sky, row))).toHaveLength(6000);
});

test("a craft docked to a station is not in the sky on its own", () => {
  const station = makeCatalog([{ noradId: 25544 }, { noradId: 100057, hostId: 25544 }]);

  expect(listUp(makeSky(station, { nowMs: ISS_OVERHEAD_MS }), ISS_OVERHEAD_MS)).toEqual([0]);
});

test("a docked craft stays out of a sky that starts from the Globe", () => {
  const station = makeCatalog(
    [{ noradId: 25544 }, { noradId: 100057, hostId: 25544 }].map(overEurope),
  );

  const sky = makeSky(station, { dots: fillDots(station) });

  expect(listUp(sky, DUSK_MS)).toEqual([0]);
});

test("a sky takes no arcs from the Globe of an older catalog", () => {
  const older = makeCatalog([overEurope({ noradId: 1 })]);

  const sky = makeSky(makeCatalog([{ noradId: 1, elements: null }]), { dots: fillDots(older) });

  expect(listUp(sky, DUSK_MS)).toEqual([]);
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
  const sky = createSky(catalog, HOME, () => null, DUSK_MS);

  catchUpSky(sky, () => DUSK_MS).next();

  expect(listReferences(sky, DUSK_MS)).not.toEqual([]);
});
