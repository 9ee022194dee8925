import { expect, test } from "vitest";

import { measureGlobeArcErrorKm } from "@skyglint/tests/support/globe-arc";

import { ARC_FLOATS, GLOBE_ARC_MS, readArc, writeGlobeArc } from "../src/orbit/arcs";
import { sampleTimes } from "../src/passes/spans";
import { DAY_MS } from "../src/time";
import { at, FALLING, ISS, MADE_UP_DAY, madeUpOrbit } from "./known-orbits";

const SLOT = 1;

function writeArcOf(orbit, fromMs, arcs = new Float32Array(2 * ARC_FLOATS)) {
  const place = { arcs, slot: SLOT, originMs: fromMs };
  writeGlobeArc(place, orbit, { fromMs, toMs: fromMs + GLOBE_ARC_MS });
  return place;
}

test.each(["station", "retrograde", "geostationary", "molniya", "transfer"])(
  "the globe's arcs keep within 15 km of a %s orbit all day",
  (kind) => {
    const orbit = madeUpOrbit(kind);
    const errorsKm = sampleTimes(MADE_UP_DAY, 1000).map((startMs) =>
      measureGlobeArcErrorKm(orbit, MADE_UP_DAY.fromMs, startMs),
    );
    expect(Math.max(...errorsKm)).toBeLessThan(15);
  },
);

test("an arc gives a position for its own time and a moment more", () => {
  const { arcs } = writeArcOf(ISS, at("12:00"));
  expect([-60, -1, 841, 900].map((timeS) => readArc(arcs, SLOT, timeS, [0, 0, 0]))).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

test("an object with no position empties its slot", () => {
  const timeMs = at("00:00") + 30 * DAY_MS;
  const { arcs } = writeArcOf(ISS, timeMs);
  writeArcOf(FALLING, timeMs, arcs);
  expect(readArc(arcs, SLOT, 0, [0, 0, 0])).toBe(false);
});
