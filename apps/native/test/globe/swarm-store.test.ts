import { range } from "es-toolkit";
import { beforeEach, expect, test, vi } from "vitest";

import { MINUTE_MS } from "@skyglint/astro/time";
import { createTestClock } from "@skyglint/tests/support/app/clock";
import { createHeadlessApp } from "@skyglint/tests/support/headless-app";

import { makeCatalog, NOW_MS } from "../catalog/builders";

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

function receiveCatalog(phone, size) {
  phone.catalog.setState({
    catalog: makeCatalog(range(1, size + 1).map((noradId) => ({ noradId }))),
  });
  vi.runAllTimers();
}

function startGlobe() {
  const phone = createHeadlessApp({ clock: createTestClock(NOW_MS) });
  const stop = phone.globe.start(expect.unreachable);
  receiveCatalog(phone, 1000);
  const counts = [];
  phone.globe.subscribe(({ shownCount }) => counts.push(shownCount));
  return { phone, stop, counts, swarm: phone.globe.getState().swarm };
}

function passAMinute({ clock }) {
  clock.moveTo(NOW_MS + MINUTE_MS);
  vi.runAllTimers();
}

test("a newer catalog takes over only once all of its dots are placed", () => {
  const { phone, counts } = startGlobe();

  receiveCatalog(phone, 1001);

  expect(new Set(counts)).toEqual(new Set([1000, 1001]));
});

test("renewing arcs wakes no screen", () => {
  const { phone, counts, swarm } = startGlobe();

  passAMinute(phone);

  expect(swarm.written).toBeGreaterThan(1000);
  expect(counts).toEqual([]);
});

test("a stopped swarm does no work", () => {
  const { phone, stop, swarm } = startGlobe();

  stop();
  passAMinute(phone);

  expect(swarm.written).toBe(1000);
});
