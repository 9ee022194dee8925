import { expect, test } from "vitest";

import { near } from "@skyglint/tests/support/near";

import { findNextPass, listPasses } from "../src/passes/pass-list";
import { DAY_MS } from "../src/time";
import { at, FALLING, IO_117, ISS, madeUpOrbit, PASTO, SO_50, UTRECHT } from "./known-orbits";

const about = (time) => near(at(time), 3000);
const dayFrom = (time) => ({ fromMs: at(time), toMs: at(time) + DAY_MS, minPeakDeg: 10 });
const AUSTRALIA = { latDeg: -31, lonDeg: 152, heightM: 0 };

test.each(["17:56:00", "18:03:40", "18:10:00"])(
  "listed at %s, a pass is there once and whole",
  (time) => {
    expect(listPasses(SO_50, UTRECHT, dayFrom(time)).slice(0, 2)).toMatchObject([
      { riseMs: about("17:56:44"), setMs: about("18:10:20"), peakElevationDeg: near(70.7, 0.1) },
      { riseMs: about("19:37:18") },
    ]);
  },
);

test.each(["03:21:09.123", "17:56:44.500", "18:03:40.777", "18:10:19.001"])(
  "a pass is the same to the millisecond when listed at %s",
  (time) => {
    const [pass] = listPasses(SO_50, UTRECHT, dayFrom("17:50"));
    expect(listPasses(SO_50, UTRECHT, dayFrom(time))).toContainEqual(pass);
  },
);

test("a pass that outlasts the window keeps its set", () => {
  const query = { fromMs: at("17:00"), toMs: at("17:57"), minPeakDeg: 10 };
  expect(listPasses(SO_50, UTRECHT, query)).toMatchObject([{ setMs: about("18:10:20") }]);
});

test("no pass is lost after a long one", () => {
  expect(listPasses(IO_117, UTRECHT, dayFrom("10:00")).slice(0, 4)).toMatchObject([
    { riseMs: about("09:31:55"), setMs: about("10:49:07") },
    { riseMs: about("13:35:49") },
    { riseMs: about("17:40:38") },
    { riseMs: about("21:34:47") },
  ]);
});

test("the next pass skips those that peak under 10°", () => {
  expect(findNextPass(ISS, AUSTRALIA, at("01:00"), 10)).toMatchObject({
    kind: "upcoming",
    pass: { riseMs: about("07:10:04"), peakElevationDeg: near(59, 0.5) },
  });
});

test("a lower minimum peak lets the three low passes in", () => {
  const passes = listPasses(ISS, AUSTRALIA, { ...dayFrom("01:00"), minPeakDeg: 0 });
  expect(passes[3].riseMs).toEqual(about("07:10:04"));
});

test("during a pass, the next pass is that one", () => {
  const [pass] = listPasses(SO_50, UTRECHT, dayFrom("17:50"));
  expect(findNextPass(SO_50, UTRECHT, at("18:09"), 10)).toEqual({ kind: "up-now", pass });
});

test.each([
  ["always-up", madeUpOrbit("geostationary"), PASTO],
  ["does-not-rise", madeUpOrbit("geostationary"), UTRECHT],
  ["does-not-rise", ISS, { latDeg: 80, lonDeg: 15, heightM: 0 }],
  ["stays-low", ISS, { latDeg: 68, lonDeg: 15, heightM: 0 }],
])("with no pass to name, the answer says why: %s", (kind, orbit, observer) => {
  expect(findNextPass(orbit, observer, at("12:00"), 10)).toMatchObject({ kind });
});

test("when no pass is high enough, the answer gives the highest", () => {
  expect(findNextPass(ISS, { ...UTRECHT, latDeg: 56 }, at("12:00"), 45)).toEqual({
    kind: "stays-low",
    highestPeakDeg: near(39, 1),
    minPeakDeg: 45,
  });
});

test("a decayed object has no next pass", () => {
  expect(findNextPass(FALLING, UTRECHT, at("00:00") + 30 * DAY_MS, 10)).toEqual({
    kind: "no-position",
  });
});
