import { expect, test } from "vitest";

import { near } from "@skyglint/tests/support/near";

import { lookAt } from "../src/orbit/look";
import { findSharedWindows } from "../src/passes/shared-windows";
import { findPositiveSpans, sampleTimes } from "../src/passes/spans";
import { SECOND_MS } from "../src/time";
import { at, MADE_UP_DAY, madeUpOrbit, PASTO, RS_44, UTRECHT } from "./known-orbits";

const BOSTON = { latDeg: 42.4, lonDeg: -71.1, heightM: 0 };
const DAY = { fromMs: at("00:00"), toMs: at("23:59") };

const windows = findSharedWindows(RS_44, UTRECHT, BOSTON, DAY.fromMs, DAY.toMs);

function elevationDeg(observer, timeMs) {
  return lookAt(RS_44, observer, timeMs).elevationDeg;
}

function lowerDeg(timeMs) {
  return Math.min(elevationDeg(UTRECHT, timeMs), elevationDeg(BOSTON, timeMs));
}

test("the windows are those found by looking from both ends every 10 s", () => {
  const stepped = findPositiveSpans(lowerDeg, DAY, 10 * SECOND_MS);

  expect(stepped.length).toBeGreaterThan(1);
  expect(windows).toMatchObject(
    stepped.map(({ fromMs, toMs }) => ({ fromMs: near(fromMs, 1000), toMs: near(toMs, 1000) })),
  );
});

test("each end's height is its greatest within the window, not within its whole pass", () => {
  const [window] = windows;
  const [peakADeg, peakBDeg] = [UTRECHT, BOSTON].map((observer) =>
    near(Math.max(...sampleTimes(window, 100).map((ms) => elevationDeg(observer, ms))), 0.05),
  );

  expect(window).toMatchObject({ peakADeg, peakBDeg });
});

test("stations too far apart share nothing", () => {
  expect(findSharedWindows(RS_44, UTRECHT, PASTO, DAY.fromMs, DAY.toMs)).toEqual([]);
});

test("a satellite that is always up for both gives one window, as long as the search", () => {
  const { fromMs, toMs } = MADE_UP_DAY;
  const found = findSharedWindows(madeUpOrbit("geostationary"), PASTO, BOSTON, fromMs, toMs);

  expect(found).toMatchObject([MADE_UP_DAY]);
});
