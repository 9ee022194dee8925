import { range } from "es-toolkit";
import { expect, test } from "vitest";

import { orbitAt } from "@/lib/catalog/catalog";
import { catchUpDots, listShownRows } from "@/lib/globe/dots";
import { length, subtract } from "@skyglint/astro/geometry/vectors";
import { arcTimeS, readArc } from "@skyglint/astro/orbit/arcs";
import { stateAt } from "@skyglint/astro/orbit/orbit";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "@skyglint/astro/time";

import { NOW_MS } from "../catalog/builders";
import { catchUp, makeEmptyDots, makeDotFilter, makeDots } from "./builders";

/** At perigee, about 1,100 km up, at `NOW_MS`. */
const CLIMBER = { epochMs: NOW_MS, meanMotion: 2, eccentricity: 0.72, meanAnomaly: 0 };

function makeTrain(count) {
  return range(1, count + 1).map((noradId) => ({
    noradId,
    elements: { meanAnomaly: noradId % 360 },
  }));
}

function listShownIds(dots) {
  return listShownRows(dots).map((row) => dots.catalog.noradId[row]);
}

/** Infinite if any dot is missing. */
function measureWorstErrorKm(dots, nowMs) {
  const errorsKm = dots.blocks.flatMap(({ rows, arcs }) =>
    Array.from(rows, (row, slot) => {
      const drawnKm = [0, 0, 0];
      if (!readArc(arcs, slot, Math.fround(arcTimeS(dots, nowMs)), drawnKm)) return Infinity;
      return length(subtract(drawnKm, stateAt(orbitAt(dots.catalog, row), nowMs).positionKm));
    }),
  );
  return Math.max(...errorsKm);
}

test("every dot stays within 15 km of its object for half an hour", () => {
  const dots = makeDots(makeTrain(60));

  for (const nowMs of range(NOW_MS, NOW_MS + 30 * MINUTE_MS, 7 * SECOND_MS)) {
    expect(measureWorstErrorKm(dots, nowMs)).toBeLessThan(15);
    catchUp(dots, nowMs);
  }
});

test("the work is spread evenly from the first second on", () => {
  const dots = makeDots(makeTrain(8100));

  const stepCounts = range(1, 1200).map(
    (second) => [...catchUpDots(dots, NOW_MS + second * SECOND_MS)].length,
  );

  expect(Math.max(...stepCounts)).toBe(Math.min(...stepCounts));
});

test.each([
  ["five minutes on", 5 * MINUTE_MS],
  ["a quarter of an hour on", 15 * MINUTE_MS],
  ["two months on", 60 * DAY_MS],
  ["ten seconds back", -10 * SECOND_MS],
  ["a day back", -DAY_MS],
])("every dot is right after the clock jumps %s", (_, jumpMs) => {
  const dots = makeDots(makeTrain(500));

  catchUp(dots, NOW_MS + jumpMs);

  expect(measureWorstErrorKm(dots, NOW_MS + jumpMs + SECOND_MS)).toBeLessThan(15);
});

test("favourites, stations and bright objects are the first to appear", () => {
  const objects = [
    ...makeTrain(1000),
    { noradId: 2000, bright: true },
    { noradId: 2001, hostId: 900 },
  ];
  const dots = makeEmptyDots(objects, { favouriteIds: [950] });

  const work = catchUpDots(dots, NOW_MS);
  while (dots.shownCount < 4) work.next();

  expect(listShownIds(dots).slice(0, 4)).toEqual([950, 900, 2000, 1]);
});

test("an object with no orbit, or whose orbit has run out, has no dot and is not counted", () => {
  const fallen = { epochMs: NOW_MS - 300 * DAY_MS, meanMotion: 16.3, bstar: 0.01 };

  const dots = makeDots(
    [{ noradId: 1 }, { noradId: 2, elements: null }, { noradId: 3, elements: fallen }],
    { favouriteIds: [2] },
  );

  expect([listShownIds(dots), dots.shownCount]).toEqual([[1], 1]);
});

test("a catalog with no orbits at all has no dots", () => {
  expect(makeDots([{ noradId: 1, elements: null }]).shownCount).toBe(0);
});

test("a change of filter does not wait for the arcs to be renewed", () => {
  const dots = makeDots([{ noradId: 1 }, { noradId: 2, type: "debris" }]);

  dots.filter = makeDotFilter(dots.catalog, { filters: { types: ["debris"] } });
  catchUp(dots, NOW_MS);

  expect([listShownIds(dots), dots.shownCount]).toEqual([[2], 1]);
});

test("an object that climbs out of the altitude band goes when its arc is renewed", () => {
  const dots = makeDots([{ noradId: 1, elements: CLIMBER }, { noradId: 2 }], {
    filters: { altMaxKm: 1200 },
  });
  expect(listShownIds(dots)).toEqual([1, 2]);

  catchUp(dots, NOW_MS + 7 * MINUTE_MS);

  expect(listShownIds(dots)).toEqual([2]);
});

test("a launch's objects are shown whatever the filters", () => {
  const objects = [{ noradId: 1 }, { noradId: 2, type: "debris" }];

  const dots = makeDots(objects, {
    launch: { name: "2021-006", noradIds: [1] },
    filters: { types: ["debris"] },
  });

  expect(listShownIds(dots)).toEqual([1]);
});
