import { expect, test } from "vitest";

import { buildCatalog } from "@/lib/catalog/build";
import { findLaunchRows, findObject, namesAt } from "@/lib/catalog/catalog";
import { runToEnd } from "@/lib/slices";

import { ISS_ELEMENTS, makeCatalog, toCatalogReply, toElementColumns } from "./builders";

const SOYUZ = {
  noradId: 100_057,
  name: "SOYUZ-MS 29",
  displayName: "Soyuz MS-29",
  shortName: "Soyuz",
  summary: "A crew ferry run by Roscosmos.",
  groups: ["stations", "brightest"],
  standardMagnitude: 3.5,
  otherNames: ["Союз МС-29", "75S"],
  intlDesignator: "2026-162A",
  type: "payload",
  owner: "CIS",
  active: true,
  addedAtMs: 1_784_000_000_000,
  launchDate: "2026-07-14",
  hostId: 25_544,
  bright: true,
  rcsM2: 11.3,
};

const before = makeCatalog([{ noradId: 1, name: "ONE" }, { noradId: 3, name: "THREE" }, SOYUZ]);

function apply(objects, change) {
  return runToEnd(buildCatalog(before, toCatalogReply(objects, change), toElementColumns([SOYUZ])));
}

function listNames(catalog) {
  return Array.from(catalog.noradId, (_, row) => namesAt(catalog, row).name);
}

test("an object comes back with every fact and element that went in", () => {
  expect(findObject(before, 100_057)).toEqual({
    ...SOYUZ,
    elements: { noradId: 100_057, ...ISS_ELEMENTS },
  });
});

test("elements go to their own object, past objects that have none", () => {
  const elements = toElementColumns([
    { noradId: 2, elements: { raan: 2 } },
    { noradId: 3, elements: { raan: 3 } },
  ]);

  const catalog = runToEnd(
    buildCatalog(null, toCatalogReply([{ noradId: 1 }, { noradId: 3 }, { noradId: 4 }]), elements),
  );

  expect([1, 3, 4].map((id) => findObject(catalog, id).elements?.raan)).toEqual([
    undefined,
    3,
    undefined,
  ]);
});

test.each([0, 2, 999_999_999, NaN])("number %d is not found", (noradId) => {
  expect(findObject(before, noradId)).toBeUndefined();
});

test("a delta adds, changes and removes objects", () => {
  const after = apply(
    [
      { noradId: 2, name: "TWO" },
      { noradId: 3, name: "RENAMED" },
    ],
    { replacement: false, removedIds: [1, 77] },
  );

  expect(listNames(after)).toEqual(["TWO", "RENAMED", "SOYUZ-MS 29"]);
});

test("a delta leaves the other objects exactly as they were", () => {
  const after = apply([{ noradId: 2, owner: "FR" }], { replacement: false });

  expect(findObject(after, 100_057)).toEqual(findObject(before, 100_057));
});

test("a replacement keeps nothing of the old catalog", () => {
  expect(listNames(apply([{ noradId: 2, name: "TWO" }], { replacement: true }))).toEqual(["TWO"]);
});

test("a summary that objects share is kept once", () => {
  const summary = "A spent rocket stage.";
  const catalog = makeCatalog([{ noradId: 1, summary }, { noradId: 2 }, { noradId: 3, summary }]);

  expect(findObject(catalog, 3).summary).toBe(summary);
  expect(catalog.text.split(summary)).toHaveLength(2);
});

test("a type that this app has not heard of is unknown", () => {
  expect(findObject(makeCatalog([{ noradId: 1, type: "tether" }]), 1).type).toBe("unknown");
});

test.each(["1999-025A", "1999-025ZZZ", "1999-025ABCD", "UNKNOWN", ""])(
  "the designator %j comes back as it went in",
  (intlDesignator) => {
    const catalog = makeCatalog([{ noradId: 1, intlDesignator }]);

    expect(findObject(catalog, 1).intlDesignator).toBe(intlDesignator);
  },
);

test("a launch's objects are found by their designators, not their names", () => {
  const catalog = makeCatalog([
    { noradId: 1, intlDesignator: "2021-006A" },
    { noradId: 2, intlDesignator: "2021-060A", otherNames: ["2021-006X"] },
    { noradId: 3, intlDesignator: "2021-006AB" },
  ]);

  expect(findLaunchRows(catalog, findObject(catalog, 1))).toEqual([0, 2]);
});
