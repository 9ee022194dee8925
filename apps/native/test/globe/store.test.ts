import { range } from "es-toolkit";
import { beforeEach, expect, test, vi } from "vitest";

import { orbitAt } from "@/lib/catalog/catalog";
import { countDots, readDot } from "@/lib/globe/dots";
import { length, subtract } from "@skyglint/astro/geometry/vectors";
import { ellipseTimeS } from "@skyglint/astro/orbit/ellipses";
import { stateAt } from "@skyglint/astro/orbit/orbit";
import { DAY_MS, MINUTE_MS } from "@skyglint/astro/time";
import { createTestClock } from "@skyglint/tests/support/app/clock";
import { createHeadlessApp } from "@skyglint/tests/support/headless-app";

import { makeCatalog, NOW_MS } from "../catalog/builders";
import { listShownIds } from "./builders";

/** At perigee, 1,070 km up, at `NOW_MS`. It passes 1,200 km within four minutes. */
const CLIMBER = {
  noradId: 1,
  elements: { epochMs: NOW_MS, meanMotion: 2, eccentricity: 0.72, meanAnomaly: 0 },
};
const FALLING = { noradId: 1, elements: { epochMs: NOW_MS, meanMotion: 16.2, bstar: 0.01 } };

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

function makeFleet(size) {
  return range(1, size + 1).map((noradId) => ({ noradId }));
}

function startGlobe(objects, filters = {}) {
  const phone = createHeadlessApp({ clock: createTestClock(NOW_MS) });
  phone.catalog.setState({ catalog: makeCatalog(objects) });
  phone.filters.change(filters);
  const counts = [];
  phone.globe.subscribe(({ dots }) => {
    if (countDots(dots) !== counts.at(-1)) counts.push(countDots(dots));
  });
  return { ...phone, counts, stop: phone.globe.start(expect.unreachable) };
}

function wait({ clock }, durationMs) {
  clock.moveTo(clock.nowMs() + durationMs);
  vi.runAllTimers();
}

function listIds({ globe }) {
  return listShownIds(globe.getState().dots);
}

test("the first count is the whole count, and comes at once", () => {
  expect(startGlobe(makeFleet(5000)).counts).toEqual([5000]);
});

test("a newer catalog takes over in one step", () => {
  const phone = startGlobe(makeFleet(5000));
  // A slow phone, on which the work takes many slices.
  let elapsedMs = 0;
  vi.spyOn(Date, "now").mockImplementation(() => (elapsedMs += 3));

  phone.catalog.setState({ catalog: makeCatalog(makeFleet(5001)) });
  vi.runAllTimers();

  expect(phone.counts).toEqual([5000, 5001]);
});

test("a change of filter is followed while the clock stands still", () => {
  const phone = startGlobe([{ noradId: 1 }, { noradId: 2, type: "debris" }]);

  phone.filters.change({ types: ["debris"] });
  vi.runAllTimers();

  expect(listIds(phone)).toEqual([2]);
});

test("a new favourite moves to the top of the list", () => {
  const phone = startGlobe(makeFleet(3));

  phone.favourites.setState({ noradIds: [3] });
  vi.runAllTimers();

  expect(listIds(phone)).toEqual([3, 1, 2]);
});

test("an object that climbs out of the altitude band goes within a minute", () => {
  const phone = startGlobe([CLIMBER], { altMaxKm: 1200 });

  for (let second = 0; second < 5 * 60; second++) wait(phone, 1000);

  expect(phone.counts).toEqual([1, 0]);
});

test("the altitude band is judged at the time shown", () => {
  const phone = startGlobe([CLIMBER], { altMinKm: 20_000 });

  phone.viewTime.jumpTo(NOW_MS + DAY_MS / 4);
  vi.runAllTimers();

  expect(phone.counts).toEqual([0, 1]);
});

test("an object is not counted at a time when it has probably come down", () => {
  const phone = startGlobe([FALLING]);

  phone.viewTime.jumpTo(NOW_MS + 3 * DAY_MS);
  vi.runAllTimers();

  expect(phone.counts).toEqual([1, 0]);
});

test("a stopped Globe does nothing, and is right as soon as it starts again", () => {
  const phone = startGlobe([CLIMBER, { noradId: 2 }], { altMaxKm: 1200 });
  phone.stop();
  wait(phone, 30 * MINUTE_MS);
  expect(phone.counts).toEqual([2]);

  phone.globe.start(expect.unreachable);

  expect(phone.counts).toEqual([2, 1]);
});

test.each([
  ["a day back", -DAY_MS],
  ["two months on", 60 * DAY_MS],
])("a distant object's dot is right after the clock jumps %s", (_, jumpMs) => {
  const phone = startGlobe([{ noradId: 1, elements: { meanMotion: 0.3, eccentricity: 0.6 } }]);

  wait(phone, jumpMs);

  const { dots } = phone.globe.getState();
  const drawnKm = [0, 0, 0];
  readDot(dots, 0, ellipseTimeS(dots.ellipses, NOW_MS + jumpMs), drawnKm);
  const { positionKm } = stateAt(orbitAt(dots.catalog, 0), NOW_MS + jumpMs);
  expect(length(subtract(drawnKm, positionKm))).toBeLessThan(30);
});
