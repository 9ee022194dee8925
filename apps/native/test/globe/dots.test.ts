import { range } from "es-toolkit";
import { expect, test } from "vitest";

import { orbitAt } from "@/lib/catalog/catalog";
import { countDots, listShownRows } from "@/lib/globe/dots";
import { groundPositionAt } from "@skyglint/astro/orbit/orbit";
import { DAY_MS } from "@skyglint/astro/time";

import { NOW_MS } from "../catalog/builders";
import { listShownIds, makeDots } from "./builders";

test("the list leads with favourites, the stations and the brightest, but not with other hosts", () => {
  const objects = [
    { noradId: 1 },
    { noradId: 20_580, bright: true },
    { noradId: 25_544 },
    { noradId: 28_358, name: "INTELSAT 10-02" },
    { noradId: 46_113, name: "MEV-2", hostId: 28_358 },
    { noradId: 48_274 },
    { noradId: 50_000 },
  ];

  const dots = makeDots(objects, { favouriteIds: [50_000] });

  expect(listShownIds(dots)).toEqual([50_000, 25_544, 48_274, 20_580, 1, 28_358, 46_113]);
});

test("an object with no orbit, or whose orbit has run out, has no dot and is not counted", () => {
  const fallen = { epochMs: NOW_MS - 300 * DAY_MS, meanMotion: 16.3, bstar: 0.01 };

  const dots = makeDots(
    [{ noradId: 1 }, { noradId: 2, elements: null }, { noradId: 3, elements: fallen }],
    { favouriteIds: [2] },
  );

  expect([listShownIds(dots), countDots(dots)]).toEqual([[1], 1]);
});

test.each([410, 420, 435, 445])("below %d km are the objects that SGP4 puts there", (altMaxKm) => {
  const shell = range(1, 601).map((noradId) => ({
    noradId,
    elements: { eccentricity: 0, inclination: noradId % 100, meanAnomaly: (noradId * 7) % 360 },
  }));

  const dots = makeDots(shell, { filters: { altMaxKm } });

  const shown = new Set(listShownRows(dots));
  const misjudged = range(shell.length).filter((row) => {
    const overKm = groundPositionAt(orbitAt(dots.catalog, row), NOW_MS).altitudeKm - altMaxKm;
    return shown.has(row) ? overKm > 0.1 : overKm < -0.1;
  });
  expect(misjudged).toEqual([]);
});

test("a launch's objects are shown whatever the filters", () => {
  const objects = [{ noradId: 1 }, { noradId: 2, type: "debris" }];

  const dots = makeDots(objects, {
    subset: { name: "2021-006", noradIds: [1] },
    filters: { types: ["debris"], altMinKm: 1000 },
  });

  expect(listShownIds(dots)).toEqual([1]);
});
