import { expect, test } from "vitest";

import { measureGlobeArcErrorKm } from "@skyglint/tests/support/globe-arc";

import { ARC_FLOATS, GLOBE_ARC_MS, readArc, writeGlobeArc } from "../src/arcs";
import { spreadTimes } from "../src/spans";
import { DAY_MS } from "../src/time";
import { at, FALLING, ISS, MADE_UP_DAY, madeUpOrbit } from "./known-orbits";

const SLOT = 1;

function arcOf(orbit, originMs, startMs) {
  const arcs = new Float32Array(2 * ARC_FLOATS);
  writeGlobeArc(arcs, SLOT, orbit, originMs, startMs, GLOBE_ARC_MS);
  return arcs;
}

test.each(["station", "retrograde", "geostationary", "molniya", "transfer"])(
  "the globe's arcs keep within 15 km of a %s orbit all day",
  (kind) => {
    const orbit = madeUpOrbit(kind);
    const errorsKm = spreadTimes(MADE_UP_DAY, 1000).map((startMs) =>
      measureGlobeArcErrorKm(orbit, MADE_UP_DAY.fromMs, startMs),
    );
    expect(Math.max(...errorsKm)).toBeLessThan(15);
  },
);

test("an arc gives a position for its own time and a moment more", () => {
  const arcs = arcOf(ISS, at("12:00"), at("12:00"));
  expect([-60, -1, 841, 900].map((timeS) => readArc(arcs, SLOT, timeS, [0, 0, 0]))).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

test("an object with no position empties its slot", () => {
  const timeMs = at("00:00") + 30 * DAY_MS;
  const arcs = arcOf(ISS, timeMs, timeMs);
  expect(writeGlobeArc(arcs, SLOT, FALLING, timeMs, timeMs, GLOBE_ARC_MS)).toBeNull();
  expect(readArc(arcs, SLOT, 0, [0, 0, 0])).toBe(false);
});
