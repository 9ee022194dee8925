import { range } from "es-toolkit";
import { expect, test } from "vitest";

import { readCache } from "@/lib/catalog/cache";
import { findObject } from "@/lib/catalog/catalog";
import { isScorable } from "@/lib/catalog/own-catalog";
import { MAX_OWN_SETS } from "@/lib/catalog/own-elements";
import { searchCatalog } from "@/lib/catalog/search";
import { followRenumbering } from "@/lib/notifications/reminder-kinds";
import { TypedDownlink } from "@/lib/radio/own-transmitters";
import { HOUR_MS } from "@skyglint/astro/time";
import { createHeadlessApp } from "@skyglint/tests/support/headless-app";

import { ISS_ELEMENTS, toCatalogReply, toElementColumns } from "./builders";

const ISS = { noradId: 25544, name: "ISS", groups: ["stations"], otherNames: ["Zarya"] };

function makeSet(noradId, name, hoursNewer = 0) {
  const elements = { ...ISS_ELEMENTS, epochMs: ISS_ELEMENTS.epochMs + hoursNewer * HOUR_MS };
  return { noradId, name, intlDesignator: "", elements };
}

/** An app that has synced with a server that knows the ISS. */
async function openApp() {
  let published = [ISS];
  const paths = [];
  async function fetch({ url }) {
    paths.push(new URL(url).pathname);
    const isElements = url.includes("/elements");
    return Response.json(
      isElements ? { elements: toElementColumns(published) } : toCatalogReply(published),
    );
  }
  const app = createHeadlessApp({ network: { fetch } });
  await app.catalog.sync();
  return {
    ...app,
    paths,
    read: () => app.catalog.getState().catalog,
    publish(objects) {
      published = objects;
      return app.catalog.sync();
    },
  };
}

test("an object that the catalog lacks joins it, and leaves the others as they were", async () => {
  const app = await openApp();
  const iss = findObject(app.read(), 25544);

  const [{ ownId }] = app.ownElements.add([makeSet(98765, "TERN")]);

  expect(findObject(app.read(), ownId)).toMatchObject({ name: "TERN", elements: ISS_ELEMENTS });
  expect(findObject(app.read(), 25544)).toEqual(iss);
});

test("it outlasts a sync and a restart, but never enters the cache", async () => {
  const app = await openApp();
  const [{ ownId }] = app.ownElements.add([makeSet(98765, "TERN")]);
  await app.publish([ISS, { noradId: 30000 }]);
  await app.catalog.searchIndex.refresh();

  const { storage, catalogStorage } = app;
  const { catalog } = createHeadlessApp({ storage, catalogStorage }).catalog.getState();

  expect([...catalog.noradId]).toEqual([25544, 30000, ownId]);
  expect([...readCache(catalogStorage).catalog.noradId]).toEqual([25544, 30000]);
  expect(catalogStorage.getString("search.names")).not.toContain("tern");
});

test.each(["tern", "98765"])("Search finds it by %j", async (query) => {
  const app = await openApp();
  await app.catalog.searchIndex.refresh();
  app.catalog.searchIndex.load();
  app.ownElements.add([makeSet(98765, "TERN")]);

  const { hits } = searchCatalog(app.read(), app.catalog.searchIndex.getState().index, query);

  expect(hits).toEqual([{ row: 1, match: "exact" }]);
});

test("it cannot score or be a favourite, and its frequency needs no request", async () => {
  const app = await openApp();
  const [{ ownId }] = app.ownElements.add([makeSet(98765, "TERN")]);
  app.ownElements.setDownlink(ownId, 437_250_000);

  app.favourites.add(ownId);

  expect(app.favourites.getState().noradIds).toEqual([]);
  expect(isScorable(app.read(), ownId)).toBe(false);
  expect(await app.radio.download(ownId)).toMatchObject([{ downlinkHz: 437_250_000 }]);
  expect(app.paths).toEqual(["/catalog", "/elements"]);
});

test("for a catalogued object the newer epoch wins, and only the catalog's can score", async () => {
  const app = await openApp();
  const readIss = () => [
    (findObject(app.read(), 25544).elements.epochMs - ISS_ELEMENTS.epochMs) / HOUR_MS,
    isScorable(app.read(), 25544),
  ];

  app.ownElements.add([makeSet(25544, "ISS", -1)]);
  expect(readIss()).toEqual([0, true]);
  app.ownElements.add([makeSet(25544, "ISS", 1)]);
  expect(readIss()).toEqual([1, false]);
  await app.publish([makeSet(25544, "ISS", 2)]);
  expect(readIss()).toEqual([2, true]);
});

test("once it is catalogued it is listed once, and keeps its frequency and reminders", async () => {
  const app = await openApp();
  const [{ ownId }] = app.ownElements.add([makeSet(102_001, "TERN")]);
  app.ownElements.setDownlink(ownId, 437_250_000);
  const reminder = { kind: "radio", noradId: ownId, carrierId: ownId, name: "TERN" };

  await app.publish([ISS, { noradId: 102_001 }]);

  expect([...app.read().noradId]).toEqual([25544, 102_001]);
  expect(app.radio.find(102_001).transmitters).toMatchObject([{ downlinkHz: 437_250_000 }]);
  expect(followRenumbering(reminder, app.read()).noradId).toBe(102_001);
});

test("a newer set replaces its object's, but satellites that share a placeholder stay apart", () => {
  const { ownElements } = createHeadlessApp();
  ownElements.add([makeSet(99999, "TERN"), makeSet(99999, "PETREL")]);

  ownElements.add([makeSet(99999, "TERN", 5), makeSet(99999, "PETREL", -5)]);

  expect(ownElements.getState().sets).toMatchObject([
    makeSet(99999, "TERN", 5),
    makeSet(99999, "PETREL"),
  ]);
});

test("past the limit nothing is added, and nothing is lost", () => {
  const { ownElements } = createHeadlessApp();
  const kept = ownElements.add([makeSet(98765, "TERN")]);

  expect(ownElements.add(range(MAX_OWN_SETS).map((n) => makeSet(102_000 + n, "X")))).toBeNull();
  expect(ownElements.getState().sets).toEqual(kept);
});

test("a removal takes the object out of the catalog, and can be undone", async () => {
  const app = await openApp();
  const [set] = app.ownElements.add([makeSet(98765, "TERN")]);
  app.ownElements.setDownlink(set.ownId, 437_250_000);
  const before = app.ownElements.getState();

  const undo = app.ownElements.remove(set);
  expect([...app.read().noradId]).toEqual([25544]);
  undo();
  expect(app.ownElements.getState()).toEqual(before);
});

test.each([
  ["437.25", 437_250_000],
  [" 437,250 MHz ", 437_250_000],
  ["", null],
  ["437250", undefined],
  ["2,401.5", undefined],
])("a frequency typed as %j is %s", (typed, downlinkHz) => {
  expect(TypedDownlink.safeParse(typed).data).toBe(downlinkHz);
});
