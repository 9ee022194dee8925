import { gzipSync } from "node:zlib";

import { afterAll, expect, test } from "vitest";

import { factsAt, findObject, hasOrbit, namesAt } from "@/lib/catalog/catalog";
import { describeFate } from "@/lib/catalog/describe-object";
import { listSearchItems, matchedNameAt, searchCatalog } from "@/lib/catalog/search";
import { listNames } from "@skyglint/api/catalog/search/search-index";
import { createMemoryStorage } from "@skyglint/dev-app/stand-ins/storage";

import { createHeadlessApp } from "../support/headless-app";
import { startTestServer } from "../support/server";
import { RECORDINGS } from "./folders";

const server = await startTestServer({
  recordings: RECORDINGS,
  jobs: ["catalog", "transmitters", "descriptions", "object-facts"],
});
afterAll(() => server.stop());

const catalogStorage = createMemoryStorage();
const firstRun = createHeadlessApp({ apiUrl: server.url, network: { fetch }, catalogStorage });
await firstRun.catalog.sync();
await firstRun.catalog.searchIndex.refresh();
// As on the next launch, from the cache.
const phone = createHeadlessApp({ catalogStorage });
phone.catalog.searchIndex.load();
const { catalog } = phone.catalog.getState();
const { index } = phone.catalog.searchIndex.getState();
const rows = [...catalog.noradId.keys()];

function listNamesAt(row) {
  return listNames(namesAt(catalog, row));
}

/** What the screen lists once the server has answered. */
async function search(q) {
  const { body } = await server.api.get(`/objects?${new URLSearchParams({ q })}`);
  return listSearchItems(searchCatalog(catalog, index, q), body.objects);
}

async function findFirst(query) {
  const [{ group, object, row }] = await search(query);
  return group?.id ?? object?.noradId ?? catalog.noradId[row];
}

test("the first download, with every source's names, is under 1.8 MB", async () => {
  let bytes = 0;
  for (const path of ["/catalog", "/elements"]) {
    bytes += gzipSync(JSON.stringify((await server.api.get(path)).body)).length;
  }

  expect(bytes).toBeLessThan(1_800_000);
});

test("the phone holds all 35,511 objects, 32,535 of them with an orbit", () => {
  expect([catalog.size, rows.filter((row) => hasOrbit(catalog, row)).length]).toEqual([
    35_511, 32_535,
  ]);
});

const FIRST_HITS = {
  "usual names": {
    "AO-91": 43_017,
    so50: 27_607,
    "meteor m2-3": 57_166,
    "RS-44": 44_909,
    iss: 25_544,
    hubble: 20_580,
    "1998-067A": 25_544,
    25544: 25_544,
    101840: 101_840,
    "qo-100": 43_700,
    tiangong: 48_274,
    "eshail 2": 43_700,
    "blue walker 3": 53_807,
  },
  "words in any order": {
    "hubble telescope": 20_580,
    "the iss": 25_544,
    "zarya iss": 25_544,
    "NORAD 25544": 25_544,
    "chinese space station": 48_274,
    "soyuz 29": 100_057,
    "China's space station": 48_274,
    "19 noaa": 33_591,
    "the terra satellite": 25_994,
  },
  spelling: {
    hubbel: 20_580,
    "starlnk 1008": 44_714,
    "kosmos 2251": 22_675,
    "sentinal 2a": 40_697,
    enivsat: 27_386,
    taingong: 48_274,
    "irridium 33": 24_946,
    "internatonal space staton": 25_544,
  },
  "zeros and short forms": {
    "AO-07": 7530,
    "oneweb 12": 44_057,
    "kuiper 8": 63_724,
    "1998-67A": 25_544,
    98067: 25_544,
    "landsat 09": 49_260,
    "90037b": 20_580,
    "00005": 5,
  },
  "other scripts": { САТУРН: 57_174, Импульс: 57_181, 山雀: 62_656, 天和: 48_274 },
  "gone, or far away": {
    jwst: 50_463,
    50463: 50_463,
    "SO-125": 63_492,
    "sputnik 1": 2,
    "voyger 1": 10_321,
    "tesla roadster": 43_205,
  },
  "a kind of thing": {
    gps: "gps",
    amateur: "amateur_fm",
    weather: "weather",
    "ham radio": "amateur_fm",
    "starlink satellites": "starlink",
    galileo: "galileo",
  },
};

test.each(
  Object.entries(FIRST_HITS).flatMap(([kind, hits]) =>
    Object.entries(hits).map(([query, first]) => [kind, query, first]),
  ),
)("%s: %j finds %s first", async (_kind, query, first) => {
  expect(await findFirst(query)).toBe(first);
});

test.each([
  ["jwst", /^Near L2/],
  ["SO-125", /^Came down on .*2026/],
  ["voyager 1", /^Leaving the solar system/],
  ["tesla roadster", /^Orbiting the Sun/],
  ["cassini", /^Ended its flight at Saturn on .*2017/],
])("%j says where it is", async (query, fate) => {
  const [{ object }] = await search(query);

  expect(describeFate(object)).toMatch(fate);
});

test("NanoDragon is shown under that name, and not as OBJECT D", async () => {
  expect(findObject(catalog, await findFirst("NanoDragon"))).toMatchObject({
    noradId: 49_398,
    displayName: "NanoDragon",
  });
});

test("a result shows the name in another script that matched", () => {
  const { hits, words } = searchCatalog(catalog, index, "импульс");

  expect(matchedNameAt(catalog, hits[0].row, words)).toBe("Импульс-1");
});

test("the group that gps finds has 80 members", async () => {
  const id = await findFirst("gps");

  expect(rows.filter((row) => factsAt(catalog, row).groups.includes(id))).toHaveLength(80);
});

test("every name in the catalog finds an object of that name", () => {
  const missed = [...new Set(rows.flatMap(listNamesAt))].filter(
    (name) =>
      !searchCatalog(catalog, index, name).hits.some(({ row }) => listNamesAt(row).includes(name)),
  );

  expect(missed).toEqual([]);
});
