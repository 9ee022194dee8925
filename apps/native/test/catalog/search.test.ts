import { expect, test } from "vitest";

import { buildSearchIndex, searchCatalog } from "@/lib/catalog/search";
import { runToEnd } from "@/lib/slices";

import { makeCatalog } from "./builders";

const catalog = makeCatalog([
  { noradId: 7, name: "SWISSCUBE" },
  { noradId: 8, name: "ISS DEB", intlDesignator: "1998-067AB" },
  { noradId: 9, name: "HUBBLE 7" },
  { noradId: 20_580, name: "HST", otherNames: ["Hubble Space Telescope"], bright: true },
  { noradId: 25_544, name: "ISS (ZARYA)", intlDesignator: "1998-067A" },
  { noradId: 27_607, name: "SAUDISAT 1C (SO-50)", intlDesignator: "2002-058C" },
  { noradId: 37_348, name: "USA 224", elements: null },
  { noradId: 38_012, name: "PLEIADES 1A" },
  ...Array.from({ length: 120 }, (_, index) => ({
    noradId: 101_800 + index,
    name: `STARLINK-${120 - index}`,
  })),
]);
const index = runToEnd(buildSearchIndex(catalog));

function search(query) {
  return searchCatalog(index, query).map((row) => catalog.noradId[row]);
}

test.each([
  ["so50", 27_607],
  [" So – 50\n", 27_607],
  ["iss zarya", 25_544],
  ["Pléiades", 38_012],
  ["space telescope", 20_580],
  ["025544", 25_544],
  ["101840", 101_840],
  ["1998-067a", 25_544],
  ["98067A", 25_544],
  ["02058c", 27_607],
])("%j finds %d first", (query, noradId) => {
  expect(search(query)[0]).toBe(noradId);
});

test("a whole name beats the start of one, which beats the inside of one", () => {
  expect(search("iss")).toEqual([25_544, 8, 7]);
});

test("a bright object beats an obscure one that matches as well", () => {
  expect(search("hubble")).toEqual([20_580, 9]);
});

test("a catalog number beats names that hold the same digits", () => {
  expect(search("7").slice(0, 2)).toEqual([7, 9]);
});

test("a whole name comes first however late it is in the catalog", () => {
  expect(search("starlink 1")[0]).toBe(101_919);
});

test("a launch's designator finds each of its objects", () => {
  expect(search("1998-067")).toEqual([8, 25_544]);
});

test("an object with no orbit is found", () => {
  expect(search("usa 224")).toEqual([37_348]);
});

test("a search stops at 50 hits", () => {
  expect(search("starlink")).toHaveLength(50);
});

test.each(["", " - ", ".*", "zarya hst"])("%j finds nothing", (query) => {
  expect(search(query)).toEqual([]);
});
