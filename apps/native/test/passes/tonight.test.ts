import { range } from "es-toolkit";
import { expect, test } from "vitest";

import { findFirstNoonMs } from "@/lib/passes/nights";
import {
  chooseBest,
  chooseNext,
  findHighlights,
  findLaterIssSighting,
  findNextBrightNight,
  searchNight,
} from "@/lib/passes/tonight";
import { runToEnd } from "@/lib/slices";
import { DAY_MS, HOUR_MS } from "@skyglint/astro/time";

import { makeBatch, makeCatalog, NOW_MS } from "../catalog/builders";
import { UTRECHT } from "./builders";

function nightOf(day, maxMagnitude = 4) {
  const noonMs = findFirstNoonMs(UTRECHT, Date.parse(`2027-01-${day}T15:00Z`));
  return { observer: UTRECHT, noonMs, maxMagnitude };
}

/** From Utrecht, the ISS's orbit is first seen on 12 January, and twice on the evening of the 15th. */
const NIGHT = nightOf("15");
const ISS = { noradId: 25544, standardMagnitude: -1.3 };

function listIds(search, objects, query = NIGHT) {
  return runToEnd(search(makeCatalog(objects), query)).map(({ noradId }) => noradId);
}

test("any object is listed if it is bright enough for the sky", () => {
  const objects = [{ noradId: 1, standardMagnitude: 4 }];

  expect(listIds(searchNight, objects, nightOf("15", 3))).toEqual([]);
  expect(listIds(searchNight, objects, nightOf("15", 5))).toEqual([1]);
});

test("a station and the craft docked to it are one sighting, under the station's name", () => {
  const objects = [ISS, { noradId: 60_000, hostId: 25544, standardMagnitude: 2 }];

  expect(listIds(searchNight, objects)).toEqual([25544, 25544]);
});

test("an object with no orbit is passed over", () => {
  expect(listIds(searchNight, [{ ...ISS, elements: null }])).toEqual([]);
});

test("a train is a highlight, though one of its satellites alone is too faint for that", () => {
  const catalog = makeCatalog(makeBatch([0, 10, 20, 30, 40, 500], { standardMagnitude: 3 }));

  const highlights = runToEnd(findHighlights(catalog, NIGHT));

  expect(highlights.map(({ train }) => train?.count)).toEqual([5]);
});

test("a night's highlights are searched for only once", () => {
  const catalog = makeCatalog([ISS]);
  const highlights = runToEnd(findHighlights(catalog, NIGHT));

  expect(findHighlights(catalog, nightOf("15")).next().value).toBe(highlights);
});

test("the next good night is the first with a highlight, up to the last that is asked for", () => {
  const findUntil = (day) =>
    runToEnd(findNextBrightNight(makeCatalog([ISS]), nightOf("02"), nightOf(day).noonMs));

  expect(findUntil("15").noonMs).toBe(nightOf("12").noonMs);
  expect(findUntil("11")).toBeNull();
});

test("the ISS's next sighting is given only if it is after the night", () => {
  const findAfter = (day) =>
    runToEnd(findLaterIssSighting(makeCatalog([ISS]), { ...nightOf(day), fromMs: NOW_MS }));

  expect(findAfter("11").fromMs - nightOf("12").noonMs).toBeLessThan(DAY_MS / 2);
  expect(findAfter("12")).toBeNull();
});

test("the best three favour a station, and the evening, over what is a little brighter", () => {
  const highlights = [
    { name: "faintest", magnitude: 1.4, fromMs: 5 },
    { name: "brightest", magnitude: 0.5, fromMs: 5 },
    { name: "evening", magnitude: 1, fromMs: -5 },
    { name: "station", magnitude: 1.2, fromMs: 5, noradId: 25544 },
  ];

  expect(chooseBest(highlights, 0).map(({ name }) => name)).toEqual([
    "station",
    "evening",
    "brightest",
  ]);
});

test("the next thing to see is the best of those that come soon, not the best of the night", () => {
  const best = [11, 1, 0].map((hours) => ({ fromMs: hours * HOUR_MS }));

  expect(chooseNext(best)).toBe(best[1]);
});

test("the search pauses after every few objects", () => {
  const catalog = makeCatalog(range(1, 81).map((noradId) => ({ noradId })));

  expect([...searchNight(catalog, NIGHT)].length).toBeGreaterThanOrEqual(10);
});
