import { range } from "es-toolkit";
import { afterAll, expect, test } from "vitest";

import { buildCatalog } from "@/lib/catalog/build";
import { describeSkyPoint } from "@/lib/passes/describe-sighting";
import { findDarkHours, findFirstNoonMs } from "@/lib/passes/nights";
import { observedObjectAt } from "@/lib/passes/passes";
import { LIMITING_MAGNITUDES, listSightings } from "@/lib/passes/sightings";
import { chooseBest, findHighlights, searchNight } from "@/lib/passes/tonight";
import { foldTrains } from "@/lib/passes/train-sightings";
import { runToEnd } from "@/lib/slices";
import { DAY_MS } from "@skyglint/astro/time";

import { near } from "../support/near";
import { startTestServer } from "../support/server";
import { RECORDINGS } from "./folders";

const server = await startTestServer({ recordings: RECORDINGS, jobs: ["object-facts", "catalog"] });
afterAll(() => server.stop());

const [objectsReply, elementsReply] = await Promise.all(
  ["/catalog", "/elements"].map((path) => server.api.get(path)),
);
const catalog = runToEnd(buildCatalog(null, objectsReply.body, elementsReply.body.elements));

const CAIRO = { latDeg: 30.06, lonDeg: 31.25, heightM: 23 };
const LONDON = { latDeg: 51.51, lonDeg: -0.13, heightM: 25 };

function nightOf(observer, time, maxMagnitude = LIMITING_MAGNITUDES.town) {
  return { observer, noonMs: findFirstNoonMs(observer, Date.parse(time)), maxMagnitude };
}

function findBest(query) {
  return chooseBest(runToEnd(findHighlights(catalog, query)), query.noonMs + DAY_MS / 2);
}

const toMinute = (timeMs) => new Date(timeMs).toISOString().slice(0, 16);
const toKeys = (sightings) =>
  sightings.map(({ noradId, fromMs, train }) => `${noradId} ${fromMs} ${train?.count}`).sort();

test.each([
  ["London in winter", LONDON, "2027-01-03T17:05Z"],
  ["Cairo, under a train", CAIRO, "2027-01-03T15:00Z"],
  [
    "Quito, high on the equator",
    { latDeg: -0.2, lonDeg: -78.5, heightM: 2850 },
    "2027-01-05T22:00Z",
  ],
  ["Ushuaia in summer", { latDeg: -54.8, lonDeg: -68.3, heightM: 0 }, "2027-01-03T22:00Z"],
  ["Svalbard's polar night", { latDeg: 78.2, lonDeg: 15.6, heightM: 0 }, "2027-01-03T12:00Z"],
  ["Tokyo, two weeks ahead", { latDeg: 35.7, lonDeg: 139.7, heightM: 40 }, "2027-01-16T08:00Z"],
])("in %s, the search finds all that following every object does", (_, observer, time) => {
  const { noonMs } = nightOf(observer, time);
  const dark = findDarkHours(observer, noonMs);
  const all = range(catalog.size).flatMap((row) => {
    const object = catalog.hostId[row] ? null : observedObjectAt(catalog, row, observer);
    return (object ? listSightings(object, dark) : []).filter(
      ({ highestMs }) => highestMs >= noonMs && highestMs < noonMs + DAY_MS,
    );
  });

  for (const limit of [1.5, ...Object.values(LIMITING_MAGNITUDES)]) {
    const bright = all.filter(({ magnitude }) => magnitude <= limit);
    const found = runToEnd(searchNight(catalog, nightOf(observer, time, limit)));
    expect(toKeys(found)).toEqual(toKeys(runToEnd(foldTrains(catalog, bright))));
  }
});

test("Cairo's best on 4 January is the end of an ISS pass, once it is out of the shadow", () => {
  const [best] = findBest(nightOf(CAIRO, "2027-01-04T17:00Z"));

  expect(best.noradId).toBe(25544);
  expect(toMinute(best.fromMs)).toBe("2027-01-05T02:37");
  expect(describeSkyPoint(best.highest)).toBe("low in the south-east");
  expect(best.highest.elevationDeg).toEqual(near(14, 0.5));
});

test("London's best at dusk on 3 January all come before the next dawn", () => {
  const best = findBest(nightOf(LONDON, "2027-01-03T17:05Z"));

  expect(best.map(({ fromMs }) => toMinute(fromMs))).toEqual(
    Array(3).fill(expect.stringMatching(/^2027-01-(03T(1[7-9]|2)|04T0[0-7])/)),
  );
});

test("a train in the verdict is the same as in the night's list", () => {
  const query = nightOf(CAIRO, "2027-01-03T15:00Z", LIMITING_MAGNITUDES.suburb);

  const sighting = findBest(query).find(({ train }) => train);

  expect(sighting.train).toMatchObject({ name: "Starlink train", count: 20 });
  expect(toKeys(runToEnd(searchNight(catalog, query)))).toContain(toKeys([sighting])[0]);
});

test("BlueWalker 3, which CelesTrak's list lacks, is in Tonight within a magnitude of 1.4", () => {
  const query = nightOf({ latDeg: -40, lonDeg: 5, heightM: 0 }, "2027-01-03T01:30Z");

  const { magnitude } = runToEnd(searchNight(catalog, query)).find(
    ({ noradId, fromMs }) => noradId === 53807 && toMinute(fromMs) >= "2027-01-03T01:30",
  );

  expect(magnitude).toEqual(near(1.4, 1));
});
