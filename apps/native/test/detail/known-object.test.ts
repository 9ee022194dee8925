import { expect, test } from "vitest";

import { combineKnowledge } from "@/lib/detail/known-object";

const CACHED = { elements: { epochMs: 1 } };

test("Detail keeps to the catalog's elements, as the sheet does, though the server has newer ones", () => {
  expect(combineKnowledge(CACHED, { inOrbit: true, elements: { epochMs: 2 } }).elements).toBe(
    CACHED.elements,
  );
});

test("an object that came down since the last sync has no elements", () => {
  expect(combineKnowledge(CACHED, { inOrbit: false, elements: null }).elements).toBeNull();
});
