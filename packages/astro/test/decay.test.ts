import { expect, test } from "vitest";

import { createOrbitUntilDecay, estimateDecay, orbitStatusAt } from "../src/orbit/decay";
import { groundPositionAt } from "../src/orbit/orbit";
import { sampleTimes } from "../src/passes/spans";
import { DAY_MS } from "../src/time";
import { ISS } from "./known-orbits";

const FALLING = {
  epochMs: 0,
  meanMotion: 16.06799915,
  eccentricity: 0.0005047,
  meanMotionDot: 0.00486828,
};

test("the life left follows from the present rate of decay", () => {
  expect(estimateDecay(FALLING).predictedAtMs / DAY_MS).toBeCloseTo(12.25, 2);
});

test("the window is half a day and three tenths of the life left", () => {
  expect(estimateDecay(FALLING).windowHours).toBe(101);
});

test.each([
  ["is climbing", { meanMotionDot: -0.005 }],
  ["holds its height", { meanMotionDot: 0 }],
  ["is above 300 km, however fast it sinks", { meanMotion: 15.8, meanMotionDot: 0.05 }],
  ["has an elongated orbit", { meanMotion: 12, eccentricity: 0.18, meanMotionDot: 0.1 }],
  ["has over 30 days left", { meanMotionDot: 0.0019 }],
])("there is no estimate for an object that %s", (_, change) => {
  expect(estimateDecay({ ...FALLING, ...change })).toBeNull();
});

const orbitWith = (change) => createOrbitUntilDecay({ ...ISS.elements, epochMs: 0, ...change });

test.each([
  ["220 km up, with its window open", { meanMotion: 16.2, bstar: 0.001 }, 3, "in-orbit"],
  ["220 km up, with its window closed", { meanMotion: 16.2, bstar: 0.001 }, 5, "probably-down"],
  ["that was raising its orbit", { meanMotion: 16, bstar: -0.005 }, 30, "no-position"],
  ["that was lowering a high orbit", { bstar: 0.05 }, 30, "no-position"],
  ["with little drag", {}, 365, "in-orbit"],
])("an object %s is judged by its elements", (_, change, days, status) => {
  expect(orbitStatusAt(orbitWith(change), days * DAY_MS)).toBe(status);
});

test("an orbit with no predicted re-entry ends about 80 km up, not on the ground", () => {
  const orbit = orbitWith({ bstar: 0.05 });
  const altitudesKm = sampleTimes({ fromMs: 0, toMs: 30 * DAY_MS }, 3000).flatMap(
    (timeMs) => groundPositionAt(orbit, timeMs)?.altitudeKm ?? [],
  );
  expect(Math.min(...altitudesKm)).toBeGreaterThan(60);
});
