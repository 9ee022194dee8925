import { expect, test } from "vitest";

import { findObject } from "@/lib/catalog/catalog";
import { findCachedMates } from "@/lib/detail/launch-mates";

import { makeCatalog } from "../catalog/builders";

const catalog = makeCatalog([
  { noradId: 1, intlDesignator: "2021-006A" },
  { noradId: 2, intlDesignator: "2021-006B", type: "debris" },
  { noradId: 3, intlDesignator: "2021-006C" },
  { noradId: 4, intlDesignator: "1998-067A" },
  { noradId: 5, intlDesignator: "1998-067XK" },
  { noradId: 6, intlDesignator: "" },
]);

function listMateIds(noradId) {
  return findCachedMates(catalog, findObject(catalog, noradId), 5).map((mate) => mate.noradId);
}

test("launch-mates are the others with the same designator, payloads first", () => {
  expect(listMateIds(1)).toEqual([3, 2]);
});

test("a satellite released from the ISS is not said to have gone up with it", () => {
  expect(listMateIds(5)).toEqual([]);
});

test("an object with no designator has no launch-mates", () => {
  expect(listMateIds(6)).toEqual([]);
});
