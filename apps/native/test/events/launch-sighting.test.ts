import { sortBy } from "es-toolkit";
import { expect, test } from "vitest";

import { explainNoOrbits, findLaunchSighting } from "@/lib/events/launch-sighting";
import { runToEnd } from "@/lib/slices";

import { makeBatch, makeCatalog, NOW_MS } from "../catalog/builders";
import { UTRECHT } from "../passes/builders";

function findFor(objects, others = []) {
  const noradIds = objects.map(({ noradId }) => noradId);
  const query = { observer: UTRECHT, fromMs: NOW_MS, maxMagnitude: 4 };
  return runToEnd(
    findLaunchSighting(makeCatalog(sortBy([...objects, ...others], ["noradId"])), noradIds, query),
  );
}

test("a launch that left a train is answered with the train", () => {
  const { train } = findFor(makeBatch([0, 5, 10, 15, 20], { standardMagnitude: 0 }));
  expect(train).toMatchObject({ name: "Starlink train", count: 5 });
});

test("any other launch is answered with the first of its objects that is bright enough", () => {
  const [first, second, third] = makeBatch([0, 20, 40], { standardMagnitude: 0 });
  expect(findFor([{ ...first, standardMagnitude: 12 }, second, third]).noradId).toBe(
    second.noradId,
  );
});

test("a craft that has docked is seen as its station", () => {
  const craft = { noradId: 2, hostId: 1 };
  expect(findFor([craft], [{ noradId: 1, standardMagnitude: -1 }]).noradId).toBe(1);
});

test("faint objects have no sighting, whatever another launch's train does", () => {
  const train = makeBatch([0, 5, 10, 15, 20], { standardMagnitude: 0 });
  expect(findFor([{ noradId: 1, standardMagnitude: 12 }], train)).toBeNull();
});

test.each([
  ["is days old and has no objects", "2026-12-31", [], "Not known yet"],
  ["has only objects that came down", "2020-01-01", [3], "There is nothing to see"],
  ["has only secret orbits", "2020-01-01", [2, 3], "Not known"],
  ["has an orbit", "2020-01-01", [1, 2], undefined],
])("the reason for a launch that %s", (_, date, objectIds, headline) => {
  const catalog = makeCatalog([{ noradId: 1 }, { noradId: 2, elements: null }]);
  expect(explainNoOrbits(catalog, { date, objectIds }, NOW_MS)?.headline).toBe(headline);
});
