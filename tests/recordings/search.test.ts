import { afterAll, expect, test } from "vitest";

import { hasOrbit, nameAt } from "@/lib/catalog/catalog";
import { buildSearchIndex, searchCatalog } from "@/lib/catalog/search";
import { runToEnd } from "@/lib/slices";
import { createMemoryStorage } from "@skyglint/dev-app/stand-ins/storage";

import { createHeadlessApp } from "../support/headless-app";
import { startTestServer } from "../support/server";
import { RECORDINGS } from "./folders";

const server = await startTestServer({
  recordings: RECORDINGS,
  jobs: ["catalog", "transmitters", "descriptions"],
});
afterAll(() => server.stop());

const catalogStorage = createMemoryStorage();
await createHeadlessApp({ apiUrl: server.url, network: { fetch }, catalogStorage }).catalog.sync();
// As on the next launch, from the cache.
const { catalog } = createHeadlessApp({ catalogStorage }).catalog.getState();
const rows = [...catalog.noradId.keys()];
const index = runToEnd(buildSearchIndex(catalog));

test("the phone holds all 35,511 objects, 32,535 of them with an orbit", () => {
  expect([catalog.size, rows.filter((row) => hasOrbit(catalog, row)).length]).toEqual([
    35_511, 32_535,
  ]);
});

test.each([
  ["AO-91", 43_017],
  ["so50", 27_607],
  ["meteor m2-3", 57_166],
  ["RS-44", 44_909],
  ["iss", 25_544],
  ["hubble", 20_580],
  ["1998-067A", 25_544],
  ["25544", 25_544],
  ["101840", 101_840],
  ["qo-100", 43_700],
  ["tiangong", 48_274],
])("%j finds %d first", (query, noradId) => {
  expect(catalog.noradId[searchCatalog(index, query)[0]]).toBe(noradId);
});

test("every name in the catalog finds an object of that name", () => {
  const names = [...new Set(rows.map((row) => nameAt(catalog, row)))];

  const missed = names.filter(
    (name) => !searchCatalog(index, name).some((row) => nameAt(catalog, row) === name),
  );

  expect(missed).toEqual([]);
});
