import { range } from "es-toolkit";
import { expect, test } from "vitest";

import { searchTrains } from "@/lib/catalog/search";
import { findTrainOf, findTrains } from "@/lib/catalog/trains";
import { DAY_MS, MINUTE_MS } from "@skyglint/astro/time";

import { makeBatch, makeCatalog, NOW_MS } from "./builders";

const FIVE = [0, 10, 20, 30, 40];

/** Each train's members, by the last digits of their numbers. */
function listMembers(objects, timeMs = NOW_MS) {
  const catalog = makeCatalog(objects);
  return findTrains(catalog, timeMs).map(({ rows }) =>
    rows.map((row) => catalog.noradId[row] % 1000),
  );
}

test("five satellites that follow one another are a train, in the order in which they fly", () => {
  expect(listMembers(makeBatch([20, 0, 40, 10, 30]))).toEqual([[2, 4, 1, 5, 3]]);
});

test("four are too few", () => {
  expect(listMembers(makeBatch([0, 10, 20, 30]))).toEqual([]);
});

test("a train is as long as the time between its first member and its last", () => {
  const [train] = findTrains(makeCatalog(makeBatch([0, 60, 120, 180, 240])), NOW_MS);
  expect(train.lengthMs / MINUTE_MS).toBeCloseTo(4, 1);
});

test("a train that reaches most of the way round the Earth is still one", () => {
  expect(listMembers(makeBatch(range(0, 4400, 200)))).toEqual([range(1, 23)]);
});

test("a straggler is in no train", () => {
  const catalog = makeCatalog(makeBatch([...FIVE, 600]));
  expect(findTrainOf(catalog, 100_005, NOW_MS).rows).toHaveLength(5);
  expect(findTrainOf(catalog, 100_006, NOW_MS)).toBeUndefined();
});

test("a batch that has split is two trains", () => {
  expect(listMembers(makeBatch([...FIVE, 900, 910, 920, 930, 940]))).toEqual([
    [1, 2, 3, 4, 5],
    [6, 7, 8, 9, 10],
  ]);
});

test.each([
  ["the rocket's stage", { type: "rocket_body" }],
  ["a satellite of another launch", { intlDesignator: "2026-302A" }],
  ["a satellite left in another plane", { elements: { inclination: 53 } }],
  ["a satellite that passes far below", { elements: { meanMotion: 16 } }],
])("%s is no member", (_, facts) => {
  const [other] = makeBatch([25], { firstId: 100_006, ...facts });
  const atEpochMs = Date.parse("2027-01-01T09:47Z");
  expect(listMembers([...makeBatch(FIVE), other], atEpochMs)).toEqual([[1, 2, 3, 4, 5]]);
});

test("a train lasts from its launch until it is 30 days old", () => {
  const launchMs = Date.parse("2026-12-30");
  const countAfter = (days) => listMembers(makeBatch(FIVE), launchMs + days * DAY_MS).length;
  expect([-0.1, 0.1, 29.9, 30.1].map(countAfter)).toEqual([0, 1, 1, 0]);
});

test.each([
  ["Starlink train", ["Starlink 1", "Starlink 2", "Starlink 3", "Starlink 4", "USA 900"]],
  ["Satellite train", ["Flock 1", "Flock 2", "Lemur-2", "ICEYE-X9", "Umbra 12"]],
  ["Satellite train", ["Object A", "Object B", "Object C", "Object D", "Object E"]],
])("%s is the name for %j", (name, names) => {
  const objects = makeBatch(FIVE).map((object, index) => ({ ...object, name: names[index] }));
  expect(findTrains(makeCatalog(objects), NOW_MS)[0].name).toBe(name);
});

test.each([
  ["train", ["Starlink train", "Kuiper train"]],
  ["a line of lights", ["Starlink train", "Kuiper train"]],
  ["starl", ["Starlink train"]],
  ["Kuiper trains", ["Kuiper train"]],
  ["starlink 1008", []],
  ["lightsail", []],
])("a search for %j finds %j, each launch once", (query, names) => {
  const catalog = makeCatalog([
    ...makeBatch(FIVE, { name: "Kuiper 1", intlDesignator: "2026-300A", standardMagnitude: 7 }),
    ...makeBatch([...FIVE, 900, 910, 920, 930, 940], { firstId: 100_101 }),
  ]);
  expect(searchTrains(catalog, query, NOW_MS).map(({ name }) => name)).toEqual(names);
});
