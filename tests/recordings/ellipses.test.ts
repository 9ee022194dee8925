import { inRange, median, range } from "es-toolkit";
import { expect, test } from "vitest";

import { altitudeKmOf } from "@skyglint/astro/geometry/earth";
import { angleBetweenDeg, length, subtract } from "@skyglint/astro/geometry/vectors";
import { createOrbitUntilDecay } from "@skyglint/astro/orbit/decay";
import { findAltitudeRangeKm, hasLastingEllipse } from "@skyglint/astro/orbit/ellipses";
import { stateAt } from "@skyglint/astro/orbit/orbit";
import { DAY_MS, MINUTE_MS } from "@skyglint/astro/time";

import { packElementSets } from "../support/ellipses";
import { ELEMENT_SETS } from "./recorded-orbits";

const NOW_MS = Date.parse("2027-01-02T21:00:00Z");
const ORBITS = ELEMENT_SETS.map(createOrbitUntilDecay);

function pairPositions(packed, timeMs) {
  return ORBITS.map((orbit, row) => ({
    drawnKm: packed.positionAt(row, timeMs),
    trueKm: stateAt(orbit, timeMs)?.positionKm,
  }));
}

function measureShareWithin(pairs, limitDeg) {
  const near = pairs.filter(({ drawnKm, trueKm }) => angleBetweenDeg(drawnKm, trueKm) < limitDeg);
  return near.length / pairs.length;
}

test.each([
  [-1, 1, 0.99],
  [0, 1, 0.99],
  [3, 3, 0.97],
])(
  "%d days on, the median ellipse is within %d km of SGP4, and %d within 0.4°",
  (days, km, share) => {
    const packed = packElementSets(ELEMENT_SETS, NOW_MS);

    const pairs = pairPositions(packed, NOW_MS + days * DAY_MS).filter(({ trueKm }) => trueKm);

    expect(
      median(pairs.map(({ drawnKm, trueKm }) => length(subtract(drawnKm, trueKm)))),
    ).toBeLessThan(km);
    expect(measureShareWithin(pairs, 0.4)).toBeGreaterThan(share);
  },
);

test.each([0, 3])("%d days on, a refit leaves under one in a thousand 0.4° off", (days) => {
  const packed = packElementSets(ELEMENT_SETS, NOW_MS);

  packed.refit(NOW_MS + days * DAY_MS);

  const pairs = pairPositions(packed, NOW_MS + days * DAY_MS).filter(({ trueKm }) => trueKm);
  expect(measureShareWithin(pairs, 0.4)).toBeGreaterThan(0.999);
});

test.each([0, 30])("with elements %d days older, the same objects have a position", (ageDays) => {
  const originMs = NOW_MS + ageDays * DAY_MS;
  const packed = packElementSets(ELEMENT_SETS, originMs);

  const pairs = [-1, 0, 3].flatMap((days) => pairPositions(packed, originMs + days * DAY_MS));

  expect(pairs.filter(({ drawnKm, trueKm }) => !drawnKm !== !trueKm)).toEqual([]);
});

test("no object leaves the range of altitude by which a filter sorts it", () => {
  const packed = packElementSets(ELEMENT_SETS, NOW_MS);
  const times = range(NOW_MS - DAY_MS, NOW_MS + 3 * DAY_MS, 173 * MINUTE_MS);

  const strays = ELEMENT_SETS.filter((_, row) => {
    if (!hasLastingEllipse(packed.ellipses, row)) return false;
    const { minKm, maxKm } = findAltitudeRangeKm(packed.ellipses, row);
    return times.some(
      (timeMs) => !inRange(altitudeKmOf(packed.positionAt(row, timeMs)), minKm, maxKm),
    );
  });

  expect(strays.map(({ noradId }) => noradId)).toEqual([]);
});
