import { clamp } from "es-toolkit";
import { expect, test } from "vitest";

import { extendHold, measureHold, toCheckIn } from "@/lib/game/hold";
import { findObservedObject } from "@/lib/passes/passes";
import { pickMedianSample, pointsFor } from "@skyglint/astro/pointing/scoring";

import { makeCatalog } from "../catalog/builders";
import { DUSK_MS, HOME } from "../sky/builders";

function sampleAt(timestampS, errorDeg = 1, overhead = true) {
  const aim = { azimuthDeg: 180, elevationDeg: 40 + errorDeg };
  return {
    ...pointsFor(errorDeg, false),
    errorDeg,
    overhead,
    aim,
    timestampS,
    atMs: DUSK_MS + timestampS * 1000,
  };
}

const holdOf = (...samples) => samples.reduce(extendHold, []);
const HALF_HELD = holdOf(sampleAt(0), sampleAt(0.5), sampleAt(1));

test("a second of close aim half fills the ring", () => {
  expect(measureHold(HALF_HELD)).toBe(0.5);
});

test.each([
  ["straying 5°", sampleAt(1.1, 5)],
  ["an object that sinks under 10°", sampleAt(1.1, 1, false)],
  ["a gap in the readings", sampleAt(2)],
])("%s empties the ring", (_, sample) => {
  expect(measureHold(extendHold(HALF_HELD, sample))).toBe(0);
});

/** Reads the aim 60 times a second until the ring is full, or for a minute. */
function play(errorDegAt) {
  let hold = [];
  for (let frame = 0; frame < 3600; frame++) {
    hold = extendHold(hold, sampleAt(frame / 60, Math.abs(errorDegAt(frame / 60))));
    if (measureHold(hold) === 1) return { endS: frame / 60, points: pickMedianSample(hold).points };
  }
  return null;
}

const trembleDeg = (timeS) => 0.3 * Math.sin(17 * timeS);

test.each([3.2, 7])("an aim that rests %d° off never checks in", (errorDeg) => {
  expect(play(() => errorDeg)).toBeNull();
});

test("a tremble across 3° does not empty the ring", () => {
  expect(play((timeS) => 3 + trembleDeg(timeS)).endS).toBeLessThan(2.2);
});

test("a trembling aim within 1° wins 90 points or more in two seconds", () => {
  const { endS, points } = play((timeS) => 0.7 + trembleDeg(timeS));

  expect(endS).toBeLessThan(2.2);
  expect(points).toBeGreaterThanOrEqual(90);
});

test.each([10, 3, 1, 0.3])("closing in at %d° a second ends only on the target", (degPerS) => {
  const { endS, points } = play((timeS) => Math.max(0, 12 - degPerS * timeS) + trembleDeg(timeS));

  expect(12 - degPerS * endS).toBeLessThan(0.1);
  expect(points).toBeGreaterThanOrEqual(97);
});

test("an aim that starts to close in as the ring is nearly full is waited for", () => {
  expect(play((timeS) => clamp(2.5 - 3 * (timeS - 1.8), 0, 2.5)).points).toBe(100);
});

test("a hold stands for its median sample, with that sample's own time and aim", () => {
  const hold = holdOf(
    sampleAt(0, 2.5),
    sampleAt(0.5, 2),
    sampleAt(1, 0.1),
    sampleAt(1.5, 3),
    sampleAt(2, 1),
  );
  const catalog = makeCatalog([{ noradId: 101840, name: "OBJECT F", elements: { epochMs: 7 } }]);
  const object = findObservedObject(catalog, 101840, HOME);

  expect(toCheckIn(hold, object, catalog, "first")).toEqual({
    name: "OBJECT F",
    points: 80,
    caught: expect.objectContaining({ atMs: DUSK_MS + 500, lonDeg: 5 }),
    claim: {
      id: "first",
      noradId: 101840,
      at: "2027-01-02T17:00:00.500Z",
      lat: 52,
      lon: 5,
      aimAzimuthDeg: 180,
      aimElevationDeg: 42,
      errorDeg: 2,
      elementsEpochMs: 7,
    },
  });
});
