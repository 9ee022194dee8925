import { readFileSync } from "node:fs";
import { join } from "node:path";

import { chunk, omit } from "es-toolkit";
import { afterAll, expect, test } from "vitest";

import { launchAt } from "@/lib/catalog/catalog";
import { findBatches, findTrains } from "@/lib/catalog/trains";
import { listTrainSightings } from "@/lib/passes/train-sightings";
import { runToEnd } from "@/lib/slices";
import { parseElementSets } from "@skyglint/astro/elements/parse";
import { HOUR_MS, MINUTE_MS } from "@skyglint/astro/time";

import { createHeadlessApp } from "../support/headless-app";
import { TEST_NOW } from "../support/now";
import { startTestServer } from "../support/server";
import { RECORDINGS } from "./folders";
import { ELEMENT_SETS } from "./recorded-orbits";

const NOW_MS = Date.parse(TEST_NOW);

// The folder has no supplemental file, which must not fail its job.
const server = await startTestServer({ recordings: RECORDINGS, jobs: ["catalog", "early-orbits"] });
afterAll(() => server.stop());

const app = createHeadlessApp({ apiUrl: server.url, network: { fetch } });
await app.catalog.sync();
const { catalog } = app.catalog.getState();

const launchOf = ({ rows }) => launchAt(catalog, rows[0]).intlDesignator.slice(0, 8);

test("the trains are those satellites of the month's launches that still follow one another", () => {
  const trains = findTrains(catalog, NOW_MS).map(
    (train) =>
      `${launchOf(train)} ${train.name}, ${train.rows.length} in ${Math.round(train.lengthMs / MINUTE_MS)} min`,
  );
  expect(trains).toEqual([
    // These 32 have spread round their whole orbit, in three runs.
    "2026-278 OneWeb train, 6 in 9 min",
    "2026-278 OneWeb train, 15 in 24 min",
    "2026-278 OneWeb train, 6 in 8 min",
    // Of 24, some of which have begun to climb.
    "2026-289 Kuiper train, 18 in 13 min",
    "2026-290 Guowang train, 9 in 16 min",
    // The 24th is falling, 110 km below.
    "2026-292 Starlink train, 23 in 37 min",
    "2026-296 Yaogan train, 6 in 2 min",
    "2026-297 Starlink train, 27 in 34 min",
    "2026-298 GeeSat train, 12 in 4 min",
    "2026-300 IRIDE train, 5 in 8 min",
  ]);
});

test("from 50°S 5°E, the 27 Starlinks of 2026-297 are one sighting each time that they come over", () => {
  const batch = findBatches(catalog, NOW_MS).find((other) => launchOf(other) === "2026-297");
  const observer = { latDeg: -50, lonDeg: 5, heightM: 0 };
  const night = { observer, fromMs: NOW_MS, toMs: NOW_MS + 8 * HOUR_MS, maxMagnitude: 9 };

  const sightings = runToEnd(listTrainSightings(catalog, batch, night));

  expect(
    sightings.map(({ fromMs, train }) => [
      new Date(fromMs).toISOString().slice(11, 16),
      train.count,
    ]),
  ).toEqual([
    ["23:00", 27],
    ["00:34", 3],
  ]);
});

test("pasted into the phone, the recorded CSV gives the elements that the server reads from it", () => {
  const [header, ...lines] = readFileSync(join(RECORDINGS, "celestrak/gp.csv"), "utf8").split("\n");
  const sets = chunk(lines, 2000).flatMap((part) => parseElementSets([header, ...part].join("\n")));

  expect(sets.map(({ noradId, elements }) => ({ noradId, ...elements }))).toEqual(
    ELEMENT_SETS.map((set) => omit(set, ["epoch", "meanMotionDot"])),
  );
});
