import { expect, test } from "vitest";

import { drawDecay } from "@/lib/events/decay-map";
import { summariseDecayPath, findDecayPath } from "@/lib/events/decay-passes";
import { runToEnd } from "@/lib/slices";
import { createOrbit } from "@skyglint/astro/orbit/orbit";
import { findPasses } from "@skyglint/astro/passes/passes";
import { HOUR_MS, MINUTE_MS } from "@skyglint/astro/time";

import { ISS_ELEMENTS, NOW_MS } from "../catalog/builders";
import { UTRECHT } from "../passes/builders";

/** About 200 km up, and first over Utrecht in nine hours. */
const FALLING = { ...ISS_ELEMENTS, epochMs: NOW_MS, meanMotion: 16.27, raan: 150, bstar: 1e-4 };
/** SGP4 brings it down in about three hours. */
const PLUNGING = { ...FALLING, bstar: 0.05 };

const hours = (from, to) => ({ fromMs: NOW_MS + from * HOUR_MS, toMs: NOW_MS + to * HOUR_MS });
const ALL_PASSES = findPasses(createOrbit(FALLING), UTRECHT, NOW_MS, hours(0, 36).toMs);
const HIGH_PASSES = ALL_PASSES.filter(({ peakElevationDeg }) => peakElevationDeg >= 10);
const BEFORE_ANY_PASS = { fromMs: NOW_MS, toMs: ALL_PASSES[0].peakMs - HOUR_MS };

function answer(elements, window, { observer = UTRECHT, nowMs = NOW_MS } = {}) {
  return summariseDecayPath(runToEnd(findDecayPath(elements, window, observer)), nowMs);
}

test("the passes of a near window are listed, if they climb to 10°", () => {
  expect(answer(FALLING, hours(0, 36))).toMatchObject({
    likelihood: "yes",
    passes: HIGH_PASSES.map(({ peakMs }) => ({ peakMs: expect.closeTo(peakMs, -4) })),
  });
});

test("a pass that has gone by is not listed", () => {
  const { passes } = answer(FALLING, hours(0, 36), { nowMs: HIGH_PASSES[0].setMs });
  expect(passes).toHaveLength(HIGH_PASSES.length - 1);
});

test("a window in which the object never rises gets a no", () => {
  expect(answer(FALLING, BEFORE_ANY_PASS).likelihood).toBe("no");
});

test("a pass just after the window could come early, so that is not a no", () => {
  const window = { fromMs: NOW_MS, toMs: ALL_PASSES[0].peakMs - 10 * MINUTE_MS };
  expect(answer(FALLING, window)).toMatchObject({ likelihood: "unlikely", passes: [] });
});

test("laps that SGP4 cannot follow are not a no", () => {
  expect(answer(PLUNGING, BEFORE_ANY_PASS)).toMatchObject({
    likelihood: "maybe",
    headline: "Possibly",
  });
});

test("a window that ends a week after the elements lists no passes, and is not a no", () => {
  expect(answer(FALLING, hours(70, 168))).toMatchObject({
    headline: "Too early to tell",
    passes: [],
  });
});

test.each([
  [30, 52, "no"],
  [30, -52, "no"],
  [150, 52, "no"],
  [48, 52, "maybe"],
  [97, 52, "maybe"],
])(
  "far ahead, an orbit inclined by %d° gives latitude %d° a %s",
  (inclination, latDeg, likelihood) => {
    const observer = { ...UTRECHT, latDeg };
    expect(answer({ ...FALLING, inclination }, hours(70, 168), { observer }).likelihood).toBe(
      likelihood,
    );
  },
);

test.each([
  ["is near", FALLING, hours(0, 12), /^The path of its last laps/, false],
  ["is far off", FALLING, hours(70, 168), /like these, within 52° of the equator/, true],
  ["outlasts SGP4", PLUNGING, hours(0, 12), /^Any later laps/, true],
])("the map of a window that %s says what its track is", (_, elements, window, words, hasBand) => {
  const { track, band, caption } = runToEnd(drawDecay(elements, window, []));
  expect(track).toMatch(/^M/);
  expect(caption).toMatch(words);
  expect(band !== "").toBe(hasBand);
});
