import { expect, test, vi } from "vitest";

import { writeCache } from "@/lib/catalog/cache";
import { searchCatalog } from "@/lib/catalog/search";
import { runToEnd } from "@/lib/slices";
import { createMemoryStorage } from "@skyglint/dev-app/stand-ins/storage";
import { createHeadlessApp } from "@skyglint/tests/support/headless-app";

import { createReleasedStorage, makeCatalog } from "./builders";

function toSynced(name, cursor) {
  const marks = { cursor, elementsTag: null, syncedAtMs: 0 };
  return { catalog: makeCatalog([{ noradId: 5, name }]), marks };
}

function createCachedStorage() {
  const storage = createMemoryStorage();
  runToEnd(writeCache(storage, toSynced("VANGUARD 1", "first")));
  return storage;
}

/** As the phone is left by a run that synced and never opened Search. */
async function createIndexedStorage() {
  const catalogStorage = createCachedStorage();
  await createHeadlessApp({ catalogStorage }).catalog.searchIndex.refresh();
  return catalogStorage;
}

function search(phone, query) {
  const { catalog } = phone.catalog.getState();
  const { index } = phone.catalog.searchIndex.getState();
  return index && searchCatalog(catalog, index, query).hits.map(({ row }) => catalog.noradId[row]);
}

function openSearch(catalogStorage) {
  const phone = createHeadlessApp({ catalogStorage });
  phone.catalog.searchIndex.load();
  return phone;
}

test("Search has its index the moment that it opens", async () => {
  expect(search(openSearch(await createIndexedStorage()), "vanguard")).toEqual([5]);
});

test("the index takes no memory until Search opens", async () => {
  const phone = createHeadlessApp({ catalogStorage: createCachedStorage() });

  await phone.catalog.searchIndex.refresh();

  expect(phone.catalog.searchIndex.getState().index).toBeNull();
});

test("an index that is up to date is not built again", async () => {
  const catalogStorage = await createIndexedStorage();
  const set = vi.spyOn(catalogStorage, "set");

  await openSearch(catalogStorage).catalog.searchIndex.refresh();
  await createHeadlessApp({ catalogStorage }).catalog.searchIndex.refresh();

  expect(set).not.toHaveBeenCalled();
});

test("a sync's new names are found", async () => {
  const phone = openSearch(await createIndexedStorage());

  phone.catalog.setState(toSynced("GRAPEFRUIT", "second"));
  await phone.catalog.searchIndex.refresh();

  expect(search(phone, "grapefruit")).toEqual([5]);
});

test("a catalog that version 0.1.0 cached can be searched offline", async () => {
  const phone = openSearch(createReleasedStorage());

  await expect.poll(() => search(phone, "zarya")).toEqual([25_544]);
});

test("an index that has lost a part is built again", async () => {
  const catalogStorage = await createIndexedStorage();
  catalogStorage.remove("search.names");

  const phone = openSearch(catalogStorage);

  await expect.poll(() => search(phone, "vanguard")).toEqual([5]);
});

test("a phone too full to cache the index can still search", async () => {
  const catalogStorage = createCachedStorage();
  vi.spyOn(catalogStorage, "set").mockImplementation(() => {
    throw new Error("No space left");
  });
  const phone = createHeadlessApp({ catalogStorage });
  await phone.catalog.searchIndex.refresh();

  phone.catalog.searchIndex.load();

  await expect.poll(() => search(phone, "vanguard")).toEqual([5]);
});
