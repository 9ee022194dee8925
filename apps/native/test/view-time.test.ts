import { expect, test, vi } from "vitest";

import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@skyglint/astro/time";
import { createTestClock } from "@skyglint/tests/support/app/clock";
import { createHeadlessApp } from "@skyglint/tests/support/headless-app";

const NOW_MS = Date.parse("2027-01-02T18:00:00Z");

const startApp = () => createHeadlessApp({ clock: createTestClock(NOW_MS) });

test("the time shown is the clock's at first", () => {
  const { viewTime, clock } = startApp();
  clock.moveTo(NOW_MS + MINUTE_MS);
  expect(viewTime.timeMs()).toBe(NOW_MS + MINUTE_MS);
  expect(viewTime.getState()).toMatchObject({ isLive: true, speed: 1 });
});

test("a jump holds its time while the clock runs on", () => {
  const { viewTime, clock } = startApp();
  viewTime.jumpTo(NOW_MS + HOUR_MS);
  clock.moveTo(NOW_MS + MINUTE_MS);
  expect(viewTime.timeMs()).toBe(NOW_MS + HOUR_MS);
  expect(viewTime.getState()).toMatchObject({ isLive: false, speed: 0 });
});

test("a change of speed plays on from the time shown", () => {
  const { viewTime, clock } = startApp();
  viewTime.jumpTo(NOW_MS + HOUR_MS);
  viewTime.setSpeed(60);
  clock.moveTo(NOW_MS + SECOND_MS);
  viewTime.setSpeed(1);
  clock.moveTo(NOW_MS + 2 * SECOND_MS);
  expect(viewTime.timeMs()).toBe(NOW_MS + HOUR_MS + MINUTE_MS + SECOND_MS);
});

test("going live returns to the clock", () => {
  const { viewTime } = startApp();
  viewTime.jumpTo(NOW_MS - HOUR_MS);
  viewTime.goLive();
  expect(viewTime.timeMs()).toBe(NOW_MS);
});

test("subscribers hear of each change, and of nothing else", () => {
  const { viewTime, clock } = startApp();
  const listener = vi.fn<() => void>();
  viewTime.subscribe(listener);
  viewTime.goLive();
  viewTime.jumpTo(NOW_MS + HOUR_MS);
  viewTime.setSpeed(60);
  clock.moveTo(NOW_MS + MINUTE_MS);
  viewTime.goLive();
  expect(listener).toHaveBeenCalledTimes(3);
});
