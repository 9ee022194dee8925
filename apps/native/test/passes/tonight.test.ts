import { range, uniq } from "es-toolkit";
import { expect, test } from "vitest";

import { searchTonight } from "@/lib/passes/tonight";
import { runToEnd } from "@/lib/slices";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@skyglint/astro/time";

import { makeCatalog } from "../catalog/builders";
import { RISE_MS, riseAt, SO_50_ELEMENTS as elements, UTRECHT } from "./builders";

function search(objects, kind, favouriteIds = []) {
  const query = { fromMs: RISE_MS - HOUR_MS, toMs: RISE_MS + DAY_MS, minPeakDeg: 10 };
  return searchTonight(makeCatalog(objects), { ...query, kind, favouriteIds, observer: UTRECHT });
}

function listIds(work) {
  return uniq(runToEnd(work).map(({ noradId }) => noradId));
}

test("visible passes are those of the bright objects and the favourites, in order of rising", () => {
  const objects = [
    { noradId: 1, bright: true, elements },
    { noradId: 2, elements },
    { noradId: 3, elements: riseAt(RISE_MS + 5 * MINUTE_MS) },
    { noradId: 4, groups: ["brightest"], elements: riseAt(RISE_MS - 5 * MINUTE_MS) },
  ];

  expect(listIds(search(objects, "visible", [3]))).toEqual([4, 1, 3]);
});

test("a station and the craft docked to it make one pass, under the station's name", () => {
  const objects = [
    { noradId: 1, elements },
    ...[2, 3].map((noradId) => ({ noradId, hostId: 1, elements })),
  ];

  expect(runToEnd(search(objects, "favourites", [2, 3]))).toEqual(
    runToEnd(search(objects, "favourites", [1])),
  );
});

test("favourites that have decayed or have no orbit are passed over", () => {
  const objects = [
    { noradId: 1, elements },
    { noradId: 2, elements: null },
  ];

  expect(listIds(search(objects, "favourites", [99, 2, 1]))).toEqual([1]);
});

test("the search pauses after every few objects", () => {
  const objects = range(1, 41).map((noradId) => ({ noradId, bright: true }));

  expect([...search(objects, "visible")].length).toBeGreaterThanOrEqual(10);
});
