import { readFileSync } from "node:fs";
import { join } from "node:path";

import { range } from "es-toolkit";
import { afterAll, expect, test } from "vitest";

import { buildCatalog } from "@/lib/catalog/build";
import { findRow } from "@/lib/catalog/catalog";
import { identifyLight, createIdentifyQuery } from "@/lib/sky/identify";
import { hasDot, findSatellite } from "@/lib/sky/sky";
import { runToEnd } from "@/lib/slices";
import { angleBetweenDeg, toDirection } from "@skyglint/astro/geometry/vectors";
import { toCameraAxes } from "@skyglint/astro/pointing/pointing";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@skyglint/astro/time";

import { makeSky, runSkyTo } from "../../apps/native/test/sky/builders";
import { near } from "../support/near";
import { startTestServer } from "../support/server";
import { RECORDINGS, REFERENCE } from "./folders";
import { readSkyfield } from "./recorded-orbits";

const server = await startTestServer({ recordings: RECORDINGS, jobs: ["catalog"] });
afterAll(() => server.stop());

const [objectsReply, elementsReply] = await Promise.all(
  ["/catalog", "/elements"].map((path) => server.api.get(path)),
);
const catalog = runToEnd(buildCatalog(null, objectsReply.body, elementsReply.body.elements));
const { observer, at, objects } = readSkyfield("real-sky.json");
const { recordedIos } = JSON.parse(readFileSync(join(REFERENCE, "pointing-vectors.json"), "utf8"));
const atMs = Date.parse(at);

test.each([
  ["when first filled", 0, SECOND_MS],
  ["after an hour of running", HOUR_MS, SECOND_MS],
  ["after the clock jumps", 5 * HOUR_MS, 5 * HOUR_MS],
])(
  "the phone has a dot within 0.05° of each undocked object of Skyfield's sky %s",
  (_, beforeMs, stepMs) => {
    const sky = makeSky(catalog, { observer, nowMs: atMs - beforeMs });
    for (let nowMs = atMs - beforeMs; nowMs <= atMs; nowMs += stepMs) runSkyTo(sky, nowMs);

    const wrong = objects.filter((object) => {
      const row = findRow(catalog, object.noradId);
      if (catalog.hostId[row]) return false;
      const sighting = hasDot(sky, row, atMs) && findSatellite(sky, row, atMs);
      return !sighting || angleBetweenDeg(sighting.direction, toDirection(object)) > 0.05;
    });

    expect(wrong).toEqual([]);
  },
);

function askAboutRow(sky, row, nowMs) {
  return identifyLight(
    sky,
    createIdentifyQuery(sky, findSatellite(sky, row, nowMs).direction, nowMs),
    [],
  );
}

test("the sunlit ISS is named over Singapore, in a dawn too bright for it to count as visible", () => {
  const nowMs = Date.parse("2027-01-05T22:51:00Z");
  const sky = makeSky(catalog, { observer: { latDeg: 1.29, lonDeg: 103.85, heightM: 0 }, nowMs });
  const row = findRow(catalog, 25544);

  expect(findSatellite(sky, row, nowMs)).toMatchObject({ sunlit: true, visible: false });
  expect(askAboutRow(sky, row, nowMs)[0].id).toBe(25544);
});

test("through a dusk, an exact aim at a satellite of magnitude 4 or brighter names it first", () => {
  const fromMs = Date.parse("2027-01-02T16:45:00Z");
  const sky = makeSky(catalog, { nowMs: fromMs });

  const places = range(fromMs, fromMs + 2 * HOUR_MS, 2 * MINUTE_MS).flatMap((nowMs) => {
    runSkyTo(sky, nowMs);
    const bright = sky.snapshot.getState().brightest.filter(({ magnitude }) => magnitude <= 4);
    return bright.map(({ row }) =>
      askAboutRow(sky, row, nowMs).findIndex(({ id }) => id === catalog.noradId[row]),
    );
  });

  expect(places).not.toContain(-1);
  expect(places.filter((place) => place === 0).length / places.length).toBeGreaterThan(0.98);
});

test.each(recordedIos.rows)(
  "a real iPhone's angles agree with the gravity that it felt, row %#",
  ({ ios, gravity }) => {
    const { right, up, forward } = toCameraAxes(ios, "ios", 0);

    expect([-right[2], -up[2], forward[2]]).toEqual(
      gravity.map((g) => near(g, recordedIos.tolerance)),
    );
  },
);
