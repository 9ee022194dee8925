import { expect, test } from "vitest";

import { formatWorstCase } from "@/lib/events/conjunctions";

test.each([
  [1.226e-3, "1 in 820"],
  [1e-6, "1 in 1,000,000"],
  [0, "Under 1 in a billion"],
  [1, "No useful estimate"],
  [null, "—"],
])("a worst case of %s reads %s", (probability, expected) => {
  expect(formatWorstCase(probability)).toBe(expected);
});
