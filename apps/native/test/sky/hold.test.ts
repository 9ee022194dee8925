import { expect, test } from "vitest";

import { extendHold, measureHold, toCheckIn } from "@/lib/spot/hold";
import { pointsFor } from "@skyglint/astro/scoring";

import { DUSK_MS, HOME } from "./builders";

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

test("a second of aim in range half fills the ring", () => {
  expect(measureHold(HALF_HELD)).toBe(0.5);
});

test.each([
  ["a miss", sampleAt(1.1, 9.5)],
  ["an object that sinks under 10°", sampleAt(1.1, 1, false)],
  ["a gap in the readings", sampleAt(2)],
])("%s empties the ring", (_, sample) => {
  expect(measureHold(extendHold(HALF_HELD, sample))).toBe(0);
});

test("a hold stands for its median sample, with that sample's own time and aim", () => {
  const hold = holdOf(
    sampleAt(0, 8),
    sampleAt(0.5, 2),
    sampleAt(1, 0.1),
    sampleAt(1.5, 3),
    sampleAt(2, 1),
  );
  const course = {
    object: { noradId: 101840, name: "OBJECT F" },
    observer: HOME,
    orbit: { elements: { epochMs: 7 } },
  };

  expect(toCheckIn(hold, course, "first")).toEqual({
    name: "OBJECT F",
    points: 80,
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
