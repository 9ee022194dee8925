import { expect, test, vi } from "vitest";

import { readCache, writeCache } from "@/lib/catalog/cache";
import { runToEnd } from "@/lib/slices";
import { createMemoryStorage } from "@skyglint/dev-app/stand-ins/storage";

import { makeCatalog, NOW_MS } from "./builders";

const marks = { cursor: "1", elementsTag: '"one"', syncedAtMs: NOW_MS };
const older = { catalog: makeCatalog([{ noradId: 1, name: "OLDER" }]), marks };
const newer = {
  catalog: makeCatalog([{ noradId: 1, name: "NEWER" }]),
  marks: { ...marks, cursor: "2" },
};

function storageHolding(...catalogs) {
  const storage = createMemoryStorage();
  for (const synced of catalogs) runToEnd(writeCache(storage, synced));
  return storage;
}

function flipBit(storage) {
  const bytes = new Uint8Array(storage.getBuffer("numbers.a"));
  bytes[17] ^= 1;
  storage.set("numbers.a", bytes.buffer);
}

test("a new phone's cache is empty", () => {
  expect(readCache(storageHolding())).toBe("empty");
});

test("the latest catalog comes back as it was written", () => {
  expect(readCache(storageHolding(older, newer))).toEqual(newer);
});

test("a replaced catalog takes no more room", () => {
  expect(storageHolding(older, newer).getBuffer("numbers.a")).toBeUndefined();
});

test.each([0, 1, 2])("a phone that fills up after %d writes keeps the old catalog", (allowed) => {
  const storage = storageHolding(older);
  let writes = 0;
  const set = (key, value) => {
    if (writes++ === allowed) throw new Error("No space left");
    storage.set(key, value);
  };

  expect(() => runToEnd(writeCache({ ...storage, set }, newer))).toThrow("No space left");
  expect(readCache(storage)).toEqual(older);
});

test("a sync that changed nothing rewrites only the header", () => {
  const storage = storageHolding(older);
  const set = vi.spyOn(storage, "set");

  runToEnd(writeCache(storage, { ...older, marks: newer.marks }));

  expect(set.mock.calls.map(([key]) => key)).toEqual(["header"]);
  expect(readCache(storage)).toEqual({ ...older, marks: newer.marks });
});

test.each([
  ["a flipped bit", flipBit],
  ["missing numbers", (storage) => storage.remove("numbers.a")],
  ["cut numbers", (storage) => storage.set("numbers.a", new ArrayBuffer(7))],
  ["cut text", (storage) => storage.set("text.a", "OLD")],
  ["a garbled header", (storage) => storage.set("header", "{")],
])("a cache with %s is damaged", (_, damage) => {
  const storage = storageHolding(older);

  damage(storage);

  expect(readCache(storage)).toBe("damaged");
});

test("another version's cache counts as empty", () => {
  const storage = storageHolding(older);

  storage.set("header", JSON.stringify({ version: 0 }));

  expect(readCache(storage)).toBe("empty");
});
