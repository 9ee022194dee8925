import { expect, test, vi } from "vitest";

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@skyglint/astro/time";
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

test.each([
  ["a day ago", -10 * DAY_MS, -DAY_MS],
  ["three days ahead", 10 * DAY_MS, 3 * DAY_MS],
])("a drag stops at %s", (_, changeMs, offsetMs) => {
  const { viewTime } = startApp();
  viewTime.dragBy(changeMs);
  expect(viewTime.timeMs()).toBe(NOW_MS + offsetMs);
});

test("playing pauses at the end of the range", () => {
  const { viewTime, clock } = startApp();
  viewTime.dragBy(3 * DAY_MS - MINUTE_MS);
  viewTime.setSpeed(600);
  clock.moveTo(NOW_MS + SECOND_MS);
  expect(viewTime.timeMs()).toBe(clock.nowMs() + 3 * DAY_MS);
  expect(viewTime.getState()).toMatchObject({ speed: 0, playSpeed: 600 });
});

test("a jump beyond the range can be played on from", () => {
  const { viewTime, clock } = startApp();
  viewTime.jumpTo(NOW_MS + 6 * DAY_MS);
  viewTime.setSpeed(60);
  clock.moveTo(NOW_MS + SECOND_MS);
  expect(viewTime.timeMs()).toBe(NOW_MS + 6 * DAY_MS + MINUTE_MS);
});

test("going live undoes the stretch of the range", () => {
  const { viewTime } = startApp();
  viewTime.jumpTo(NOW_MS + 6 * DAY_MS);
  viewTime.goLive();
  viewTime.dragBy(6 * DAY_MS);
  expect(viewTime.timeMs()).toBe(NOW_MS + 3 * DAY_MS);
});
