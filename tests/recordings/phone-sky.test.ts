import { readFileSync } from "node:fs";
import { join } from "node:path";

import { afterAll, expect, test } from "vitest";

import { buildCatalog } from "@/lib/catalog/build";
import { findRow } from "@/lib/catalog/catalog";
import { hasDot, sightRow } from "@/lib/sky/sky";
import { runToEnd } from "@/lib/slices";
import { toCameraAxes } from "@skyglint/astro/pointing";
import { HOUR_MS, SECOND_MS } from "@skyglint/astro/time";
import { angleBetweenDeg, toDirection } from "@skyglint/astro/vectors";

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
      const sighting = hasDot(sky, row) && sightRow(sky, row, atMs);
      return !sighting || angleBetweenDeg(sighting.direction, toDirection(object)) > 0.05;
    });

    expect(wrong).toEqual([]);
  },
);

test.each(recordedIos.rows)(
  "a real iPhone's angles agree with the gravity that it felt, row %#",
  ({ ios, gravity }) => {
    const { right, up, forward } = toCameraAxes(ios, "ios", 0);

    expect([-right[2], -up[2], forward[2]]).toEqual(
      gravity.map((g) => near(g, recordedIos.tolerance)),
    );
  },
);
