import { range } from "es-toolkit";
import { beforeEach, expect, test, vi } from "vitest";

import { catalogStore } from "@/lib/catalog/store";
import { runSwarm, swarmStore } from "@/lib/globe/swarm-store";
import { MINUTE_MS } from "@skyglint/astro/time";
import { createMemoryStorage } from "@skyglint/dev-app/stand-ins/storage";
import { createTestClock } from "@skyglint/tests/support/app/clock";

import { makeCatalog, NOW_MS } from "../catalog/builders";

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

function receiveCatalog(phone, size) {
  catalogStore(phone).setState({
    catalog: makeCatalog(range(1, size + 1).map((noradId) => ({ noradId }))),
  });
  vi.runAllTimers();
}

function startGlobe() {
  const phone = {
    storage: createMemoryStorage(),
    catalogStorage: createMemoryStorage(),
    clock: createTestClock(NOW_MS),
  };
  const stop = runSwarm(phone, expect.unreachable);
  receiveCatalog(phone, 1000);
  const counts = [];
  swarmStore(phone).subscribe(({ shownCount }) => counts.push(shownCount));
  return { phone, stop, counts, swarm: swarmStore(phone).getState().swarm };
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
