import { expect, test } from "vitest";

import { findObject } from "@/lib/catalog/catalog";
import { findCachedLaunchObjects, mergeObjectDetail } from "@/lib/catalog/object-detail";

import { makeCatalog } from "./builders";

const CACHED = { elements: { epochMs: 1 } };

test("Detail keeps to the catalog's elements, as the sheet does, though the server has newer ones", () => {
  expect(mergeObjectDetail(CACHED, { inOrbit: true, elements: { epochMs: 2 } }).elements).toBe(
    CACHED.elements,
  );
});

test("an object that came down since the last sync has no elements", () => {
  expect(mergeObjectDetail(CACHED, { inOrbit: false, elements: null }).elements).toBeNull();
});

const catalog = makeCatalog([
  { noradId: 1, intlDesignator: "2021-006A", launchDate: "2021-01-24" },
  { noradId: 2, intlDesignator: "2021-006B", launchDate: "2021-01-24", type: "debris" },
  { noradId: 3, intlDesignator: "2021-006C", launchDate: "2021-01-24" },
  { noradId: 4, intlDesignator: "2021-035A", launchDate: "2021-04-29" },
  { noradId: 5, intlDesignator: "2021-035E", launchDate: "2024-11-15" },
  { noradId: 6, intlDesignator: "", launchDate: "2021-01-24" },
]);

function listMateIds(noradId) {
  return findCachedLaunchObjects(catalog, findObject(catalog, noradId), 5).map(
    (mate) => mate.noradId,
  );
}

test("launch-mates are the others with the same designator, payloads first", () => {
  expect(listMateIds(1)).toEqual([3, 2]);
});

test("a satellite released from a station is not said to have gone up with it", () => {
  expect([listMateIds(4), listMateIds(5)]).toEqual([[], []]);
});

test("an object with no designator has no launch-mates", () => {
  expect(listMateIds(6)).toEqual([]);
});
