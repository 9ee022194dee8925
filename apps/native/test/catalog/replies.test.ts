import { expect, test } from "vitest";

import { validateCatalogReply, validateElementsReply } from "@/lib/catalog/replies";
import { runToEnd } from "@/lib/slices";

import { toCatalogReply, toElementColumns } from "./builders";

const OBJECTS = [{ noradId: 1 }, { noradId: 2 }];
const reply = toCatalogReply(OBJECTS);
const elements = toElementColumns(OBJECTS);

test("a whole reply is accepted", () => {
  expect(runToEnd(validateCatalogReply(reply))).toEqual(reply);
});

test.each([
  ["a missing column", { name: undefined }, "Bad column: name"],
  ["a value of the wrong kind", { otherNames: [[], [7]] }, "Bad column: otherNames"],
  ["a short column", { owner: ["US"] }, "differ in length"],
  ["rows out of order", { noradId: [2, 1] }, "out of order"],
  ["a repeated row", { noradId: [1, 1] }, "out of order"],
  ["no objects", toCatalogReply([]).objects, "empty"],
])("a catalog with %s is refused", (_, change, message) => {
  expect(() =>
    runToEnd(validateCatalogReply({ ...reply, objects: { ...reply.objects, ...change } })),
  ).toThrow(message);
});

test("elements may have columns that only a newer app knows", () => {
  const newer = { source: ["a", "b"], covariance: [[1], [2]], ...elements };

  expect(runToEnd(validateElementsReply({ elements: newer }))).toMatchObject(elements);
});

test.each([
  ["a null", { bstar: [0, null] }, "Bad column: bstar"],
  ["an epoch that is no date", { epochMs: [0, 1e20] }, "Bad column: epochMs"],
  ["no rows", toElementColumns([]), "no element sets"],
])("elements with %s are refused", (_, change, message) => {
  expect(() => runToEnd(validateElementsReply({ elements: { ...elements, ...change } }))).toThrow(
    message,
  );
});
