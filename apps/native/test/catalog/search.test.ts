import { without } from "es-toolkit";
import { expect, test } from "vitest";

import {
  buildSearchIndex,
  listSearchItems,
  matchedNameAt,
  searchCatalog,
} from "@/lib/catalog/search";
import { runToEnd } from "@/lib/slices";
import { GROUP_IDS } from "@skyglint/api/catalog/groups";

import { makeCatalog } from "./builders";

const catalog = makeCatalog([
  { noradId: 7, name: "SWISSCUBE" },
  { noradId: 8, name: "ISS DEB", intlDesignator: "1998-067AB" },
  { noradId: 9, name: "HUBBLE 7" },
  { noradId: 10, name: "SL-8 R/B", displayName: "Kosmos-3M rocket stage" },
  { noradId: 7530, name: "OSCAR 7 (AO-7)" },
  { noradId: 20_580, name: "HST", displayName: "Hubble Space Telescope", bright: true },
  { noradId: 22_675, name: "COSMOS 2251" },
  { noradId: 25_544, name: "ISS (ZARYA)", intlDesignator: "1998-067A", bright: true },
  { noradId: 27_607, name: "SAUDISAT 1C (SO-50)", intlDesignator: "2002-058C" },
  { noradId: 37_348, name: "USA 224", elements: null },
  { noradId: 38_012, name: "PLEIADES 1A" },
  { noradId: 43_700, name: "ES'HAIL 2", otherNames: ["QO-100"] },
  { noradId: 44_057, name: "ONEWEB-0012" },
  { noradId: 48_274, name: "CSS (TIANHE)" },
  { noradId: 60_001, name: "OBJECT A", otherNames: ["Берёзка-2"] },
  { noradId: 60_002, name: "OBJECT B", otherNames: ["玉山一號"] },
  { noradId: 60_003, name: "GREAT NORTHERN STAR", groups: without(GROUP_IDS, "galileo") },
  ...Array.from({ length: 120 }, (_, index) => ({
    noradId: 101_800 + index,
    name: `STARLINK-${120 - index}`,
  })),
]);
const index = runToEnd(buildSearchIndex(catalog));

function search(query) {
  return searchCatalog(catalog, index, query).hits.map(({ row }) => catalog.noradId[row]);
}

function searchGroups(query) {
  return searchCatalog(catalog, index, query).groups.map(({ id }) => id);
}

function listKinds(query, serverMatch) {
  const items = listSearchItems(searchCatalog(catalog, index, query), [{ match: serverMatch }]);
  return [...new Set(items.map(({ kind }) => kind))];
}

test.each([
  ["so50", 27_607],
  [" So – 50\n", 27_607],
  ["ＳＯ－５０", 27_607],
  ["Pléiades", 38_012],
  ["eshail", 43_700],
  ["one web 12", 44_057],
])("case, accents, spaces and punctuation make no difference to %j", (query, noradId) => {
  expect(search(query)[0]).toBe(noradId);
});

test.each([
  ["zarya iss", 25_544],
  ["telescope hub", 20_580],
  ["hubble hst", 20_580],
  ["the iss", 25_544],
  ["chinese space station", 48_274],
])("the words of %j find %d in any order, and in any of its names", (query, noradId) => {
  expect(search(query)[0]).toBe(noradId);
});

test.each([
  ["hubbel", 20_580],
  ["uhbble", 20_580],
  ["starlnk 100", 101_820],
  ["pleiaddes", 38_012],
  ["hubbel telescpe", 20_580],
  ["telasc", 20_580],
])("the slip in %j is forgiven", (query, noradId) => {
  expect(search(query)[0]).toBe(noradId);
});

test("a slip is forgiven even if it makes a word of another name", () => {
  expect(search("kosmos 2251")).toEqual([22_675]);
});

test("a word that finds something is not respelt", () => {
  expect(search("kosmos")).toEqual([10]);
});

test.each([
  ["AO-07", 7530],
  ["oneweb 12", 44_057],
  ["oneweb-00", 44_057],
  ["025544", 25_544],
])("leading zeros make no difference to %j", (query, noradId) => {
  expect(search(query)[0]).toBe(noradId);
});

test.each([
  ["101840", 101_840],
  ["NORAD ID: 25544", 25_544],
  ["#25,544", 25_544],
  ["1998-067a", 25_544],
  ["1998-67A", 25_544],
  ["COSPAR 98067A", 25_544],
  ["02058", 27_607],
])("the number or designator %j finds %d first", (query, noradId) => {
  expect(search(query)[0]).toBe(noradId);
});

test.each([
  ["БЕРЕЗКА", 60_001],
  ["берзка 2", 60_001],
  ["一號", 60_002],
])("%j is found in its own script", (query, noradId) => {
  expect(search(query)).toEqual([noradId]);
});

test("a whole word beats the inside of one", () => {
  expect(search("iss")).toEqual([25_544, 8, 7]);
});

test("a whole word comes first however many shorter names start with it", () => {
  expect(search("star")[0]).toBe(60_003);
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

test.each(["", " - ", ".*", "#", "|=|", "zarya hst", "usa 225", "ets"])(
  "%j finds nothing",
  (query) => {
    expect(search(query)).toEqual([]);
  },
);

test.each([
  ["qo100", "QO-100"],
  ["hst", "HST"],
  ["берзка", "Берёзка-2"],
  ["hubbel", null],
  ["43700", null],
])("the other name that %j matched is %j", (query, name) => {
  const { hits, words } = searchCatalog(catalog, index, query);

  expect(matchedNameAt(catalog, hits[0].row, words)).toBe(name);
});

test.each([
  ["gps", ["gps"]],
  ["amateur", ["amateur_fm", "amateur_linear"]],
  ["weather satellites", ["weather"]],
  ["wether", ["weather"]],
  ["starl", ["starlink"]],
  ["fengyun 1c debris", ["fengyun_1c_debris"]],
])("%j finds the groups %j", (query, ids) => {
  expect(searchGroups(query)).toEqual(ids);
});

test.each(["s", "3", "iss", "starlink 100", "cosmos 2251"])("%j finds no group", (query) => {
  expect(searchGroups(query)).toEqual([]);
});

test("a group with no members is not offered", () => {
  expect(searchGroups("galileo")).toEqual([]);
});

test("groups lead, and what is in orbit comes before what matches as well and is not", () => {
  expect(listKinds("starlink", "words")).toEqual(["group", "in-orbit", "out-of-orbit"]);
});

test("the whole name of something out of orbit beats the start of a word", () => {
  expect(listKinds("swiss", "exact")).toEqual(["out-of-orbit", "in-orbit"]);
});

test("the server's respellings are left out when the phone found the query as typed", () => {
  expect(listKinds("eshail", "respelt")).toEqual(["in-orbit"]);
});

test("an older index gives no object that has left the catalog", () => {
  const newer = makeCatalog([{ noradId: 20_580, name: "HST" }]);

  expect(searchCatalog(newer, index, "hubble").hits).toMatchObject([{ row: 0 }]);
});
