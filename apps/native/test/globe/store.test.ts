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
  return { phone, stop, counts };
}

function copyArcs({ globe }) {
  return globe.getState().dots.blocks.map(({ arcs }) => arcs.slice());
}

function passAMinute({ clock }) {
  clock.moveTo(NOW_MS + MINUTE_MS);
  vi.runAllTimers();
}

test("a newer catalog takes over only once all of its dots are placed", () => {
  const { phone, counts } = startGlobe();
  // A slow phone, on which the work takes many slices.
  let elapsedMs = 0;
  vi.spyOn(Date, "now").mockImplementation(() => elapsedMs++);

  receiveCatalog(phone, 1001);

  expect(new Set(counts)).toEqual(new Set([1000, 1001]));
});

test("a running Globe renews its arcs", () => {
  const { phone } = startGlobe();
  const before = copyArcs(phone);

  passAMinute(phone);

  expect(copyArcs(phone)).not.toEqual(before);
});

test("renewing arcs notifies no screen", () => {
  const { phone, counts } = startGlobe();

  passAMinute(phone);

  expect(counts).toEqual([]);
});

test("a stopped Globe renews no arcs", () => {
  const { phone, stop } = startGlobe();
  const before = copyArcs(phone);

  stop();
  passAMinute(phone);

  expect(copyArcs(phone)).toEqual(before);
});
