import { expect, test } from "vitest";

import { explainNoPlace, findLocatorOrCities } from "@/lib/places/search";

test.each([
  ["FN42", "FN42"],
  [" fn 42 KI ", "FN42ki"],
  ["sao paulo", "São Paulo"],
])("%j finds %s", (typed, label) => {
  expect(findLocatorOrCities(typed)[0].label).toBe(label);
});

test.each([
  ["FN4", "A locator has 4, 6, 8 or 10 characters."],
  ["ZZ42", "Character 1 must be from A to R."],
  ["Xqzt", "Check the spelling, or try the nearest town."],
])("%j finds nothing, and is told why", (typed, advice) => {
  expect(findLocatorOrCities(typed)).toEqual([]);
  expect(explainNoPlace(typed)).toBe(advice);
});
