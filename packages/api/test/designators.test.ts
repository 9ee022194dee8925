import { expect, test } from "vitest";

import { parseDesignator } from "../src/catalog/designators";

test.each([
  ["1998-067A", "1998-067", "A"],
  [" 1998-067a ", "1998-067", "A"],
  ["98067A", "1998-067", "A"],
  ["1998067", "1998-067", ""],
  ["1998 67 xy", "1998-067", "XY"],
  ["1998–067", "1998-067", ""],
  ["20001", "2020-001", ""],
  ["57001B", "1957-001", "B"],
  ["56-001", "2056-001", ""],
  ["2021", "2021-", ""],
])("%j is read as launch %s, piece %j", (typed, prefix, piece) => {
  expect(parseDesignator(typed)).toEqual({ prefix, piece });
});

test.each(["", "iss", "1998-0671", "1998-067ABCD", "%", "98"])("%j is no designator", (typed) => {
  expect(parseDesignator(typed)).toBeNull();
});
