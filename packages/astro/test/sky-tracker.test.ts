import { expect, test, vi } from "vitest";

import {
  catchUpSky,
  findSkyFaults,
  runSkyUntil,
  trackSky,
} from "@skyglint/tests/support/tracked-sky";

import { findInSky, forEachInSky } from "../src/sky/sky-queries";
import { advanceSky, createSkyTracker, isCaughtUp } from "../src/sky/sky-tracker";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "../src/time";
import { at, MADE_UP, MADE_UP_DAY, SO_50, UTRECHT } from "./known-orbits";

const START_MS = MADE_UP_DAY.fromMs;
const FLEET = Array.from({ length: 1050 }, (_, i) => ({
  ...MADE_UP[i % MADE_UP.length].orbit.elements,
  raan: (i * 47.3) % 360,
  meanAnomaly: (i * 137.5) % 360,
}));
const FLEET_SOURCE = {
  count: FLEET.length,
  elementsAt: (index) => FLEET[index],
  observer: UTRECHT,
};

function listInSky(sky, timeMs) {
  const indexes = [];
  forEachInSky(sky, timeMs, (index) => indexes.push(index));
  return indexes;
}

test("a sky is right at every minute of an hour", () => {
  const sky = trackSky(FLEET, UTRECHT, START_MS);
  for (let nowMs = START_MS; nowMs <= START_MS + HOUR_MS; nowMs += MINUTE_MS) {
    runSkyUntil(sky, nowMs);
    expect(findSkyFaults(sky, nowMs + 900)).toEqual([]);
  }
});

test.each([
  ["a second back", -SECOND_MS],
  ["a minute back", -MINUTE_MS],
  ["a day back", -DAY_MS],
  ["ten minutes on", 10 * MINUTE_MS],
  ["a month on", 30 * DAY_MS],
])("the sky is right after the clock jumps %s", (_, jumpMs) => {
  const sky = trackSky(FLEET, UTRECHT, START_MS);
  catchUpSky(sky, START_MS + jumpMs);
  expect(findSkyFaults(sky, START_MS + jumpMs)).toEqual([]);
});

test("a sky that has only begun to fill finds every object all the same", () => {
  const sky = createSkyTracker(FLEET_SOURCE, START_MS);
  advanceSky(sky, START_MS);
  expect(findSkyFaults(sky, START_MS)).toEqual([]);
});

test.each([-DAY_MS, -MINUTE_MS, -2 * SECOND_MS, 5 * SECOND_MS, MINUTE_MS, 3 * DAY_MS])(
  "every object is found %d ms from the time that the sky is kept for",
  (awayMs) => {
    const sky = trackSky(FLEET, UTRECHT, START_MS);
    runSkyUntil(sky, START_MS + HOUR_MS);
    expect(findSkyFaults(sky, START_MS + HOUR_MS + awayMs)).toEqual([]);
  },
);

test("a sky's arcs hold until it is next advanced, a second later", () => {
  expect(isCaughtUp(trackSky(FLEET, UTRECHT, START_MS), START_MS + SECOND_MS)).toBe(true);
});

test("a sky that has begun on another time has no arcs for the time that it left", () => {
  const sky = trackSky(FLEET, UTRECHT, START_MS);
  advanceSky(sky, START_MS + 10 * MINUTE_MS);
  expect(isCaughtUp(sky, START_MS)).toBe(false);
});

test("once filled, the sky looks at under one object in a hundred each second", () => {
  const elementsAt = vi.fn(FLEET_SOURCE.elementsAt);
  const sky = createSkyTracker({ ...FLEET_SOURCE, elementsAt }, START_MS);
  catchUpSky(sky, START_MS);
  elementsAt.mockClear();
  runSkyUntil(sky, START_MS + 1000 * SECOND_MS);
  expect(elementsAt.mock.calls.length / 1000).toBeLessThan(FLEET.length / 100);
});

test("a sky with 6,000 objects up has them all", () => {
  const sky = trackSky(Array(6000).fill(SO_50.elements), UTRECHT, at("18:03"));
  expect(listInSky(sky, at("18:03"))).toHaveLength(6000);
});

test("an object with no elements is left out", () => {
  expect(listInSky(trackSky([null, SO_50.elements], UTRECHT, at("18:03")), at("18:03"))).toEqual([
    1,
  ]);
});

test("an object leaves the sky once it has set", () => {
  const sky = trackSky([SO_50.elements], UTRECHT, at("18:03"));
  runSkyUntil(sky, at("18:15"));
  expect(listInSky(sky, at("18:15"))).toEqual([]);
});

test("the memory of objects that have set goes to those that rise", () => {
  const [slots, risen] = [new Set(), new Set()];
  function onArc(slot, index) {
    slots.add(slot);
    risen.add(index);
  }
  runSkyUntil(createSkyTracker({ ...FLEET_SOURCE, onArc }, START_MS), START_MS + 6 * HOUR_MS);
  expect(slots.size).toBeLessThan(risen.size / 2);
});

test("the caller is told of each arc's slot", () => {
  const onArc = vi.fn();
  const source = {
    count: 2,
    elementsAt: (index) => [null, SO_50.elements][index],
    observer: UTRECHT,
    onArc,
  };
  catchUpSky(createSkyTracker(source, at("18:03")), at("18:03"));
  expect(onArc.mock.calls).toEqual([[0, 1]]);
});

test("an object dims when it enters the shadow", () => {
  const sky = trackSky([SO_50.elements], UTRECHT, at("18:00"));
  expect(findInSky(sky, 0, at("18:00"))).toMatchObject({ sunlit: true, visible: true });
  runSkyUntil(sky, at("18:10"));
  expect(findInSky(sky, 0, at("18:10"))).toMatchObject({ sunlit: false, visible: false });
});
