import { expect, test } from "vitest";

import { estimateDecay } from "../src/decay";
import { DAY_MS } from "../src/time";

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
