import { range } from "es-toolkit";
import { afterAll, expect, test } from "vitest";

import { buildCatalog } from "@/lib/catalog/build";
import { findRow, objectAt } from "@/lib/catalog/catalog";
import { findTrains } from "@/lib/catalog/trains";
import { toCatch } from "@/lib/game/catches";
import { findNextChances } from "@/lib/game/chances";
import { createSky, findSatellite, listRowsNear } from "@/lib/sky/sky";
import { catchUpSky } from "@/lib/sky/snapshot";
import { isNearSun, MIN_FROM_SUN_DEG } from "@/lib/sky/visible-lights";
import { runToEnd } from "@/lib/slices";
import { CHALLENGES } from "@skyglint/api/game/challenges";
import { addCatches, EMPTY_COLLECTION } from "@skyglint/api/game/collection";
import { SETS } from "@skyglint/api/game/sets";
import { OVERHEAD_DEG } from "@skyglint/astro/pointing/scoring";
import { DAY_MS } from "@skyglint/astro/time";

import { startTestServer } from "../support/server";
import { RECORDINGS } from "./folders";

/** Six longitudes are six times of day. */
const GRID = range(-75, 90, 15).flatMap((lat) => range(-180, 180, 60).map((lon) => [lat, lon]));

const server = await startTestServer({
  recordings: RECORDINGS,
  jobs: ["object-facts", "transmitters", "catalog"],
});
afterAll(() => server.stop());

const nowMs = server.clock.now().getTime();
const read = async (path) => (await server.api.get(path)).body;
const catalog = runToEnd(
  buildCatalog(null, await read("/catalog"), (await read("/elements")).elements),
);

function catchNow(row, { elevationDeg = 40, lonDeg = 5 } = {}) {
  const object = objectAt(catalog, row);
  return toCatch(catalog, object, object.elements, {
    atMs: nowMs,
    lonDeg,
    elevationDeg,
    visible: false,
  });
}

function listLosers(rows, setId) {
  return rows
    .map((row) => catchNow(row))
    .filter((caught) => !addCatches(EMPTY_COLLECTION, [caught]).badges.includes(setId));
}

test.each([[-90, 0], ...GRID, [90, 0]])(
  "at %i°, %i° every challenge has an answer overhead, clear of the Sun",
  (latDeg, lonDeg) => {
    const sky = createSky(catalog, { latDeg, lonDeg, heightM: 0 }, nowMs);
    runToEnd(catchUpSky(sky, () => nowMs));

    const catches = listRowsNear(sky, [0, 0, 1], 90 - OVERHEAD_DEG, nowMs)
      .map((row) => findSatellite(sky, row, nowMs))
      .filter(({ direction }) => !isNearSun(sky, direction, MIN_FROM_SUN_DEG, nowMs))
      .map(({ row, elevationDeg }) => catchNow(row, { elevationDeg, lonDeg }));

    expect(CHALLENGES.filter(({ isMetBy }) => !catches.some(isMetBy))).toEqual([]);
  },
);

test.each(SETS)("from Miami, every piece of $name comes within three days", (set) => {
  const miami = { latDeg: 25.8, lonDeg: -80.2, heightM: 0 };
  // From the next day, since nothing in orbit has its birthday on 2 January.
  const nextChances = runToEnd(findNextChances(catalog, miami, set, [], nowMs + DAY_MS));
  expect(Object.entries(nextChances).filter(([, { chance }]) => !chance)).toEqual([]);
});

test("every member of a train that the app shows wins the badge for a train", () => {
  const rows = findTrains(catalog, nowMs).flatMap((train) => train.rows);
  expect(rows.length).toBeGreaterThan(20);
  expect(listLosers(rows, "train")).toEqual([]);
});

test("every object that Events expects down in six days wins the badge for a last week", async () => {
  const rows = (await read("/events")).decays
    .filter(({ predictedAt }) => Date.parse(predictedAt) < nowMs + 6 * DAY_MS)
    .map(({ noradId }) => findRow(catalog, noradId));
  expect(rows.length).toBeGreaterThan(3);
  expect(listLosers(rows, "last_week")).toEqual([]);
});
