import { range } from "es-toolkit";
import { beforeEach, expect, test, vi } from "vitest";

import { awaitSlices, runInSlices } from "@/lib/slices";

const FRAME_MS = 16;

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

function* takeSteps(log, steps, stepMs) {
  for (const step of steps) {
    log.push(step);
    vi.setSystemTime(Date.now() + stepMs);
    yield;
  }
  return "result";
}

function runWithTouch(steps, stepMs) {
  const log = [];
  runInSlices(takeSteps(log, steps, stepMs), { onDone: (result) => log.push(result) });
  setTimeout(() => log.push("touch"), 0);
  vi.runAllTimers();
  return log;
}

test("a touch is handled between slow steps", () => {
  expect(runWithTouch([1, 2], FRAME_MS)).toEqual([1, "touch", 2, "result"]);
});

test("quick steps share a slice", () => {
  expect(runWithTouch([1, 2], 1)).toEqual([1, 2, "result", "touch"]);
});

test("a touch waits less than a frame for many quick steps", () => {
  expect(runWithTouch(range(100), 1).indexOf("touch")).toBeLessThan(FRAME_MS);
});

test("cancelled work goes no further", () => {
  const log = [];
  const cancel = runInSlices(takeSteps(log, [1, 2], FRAME_MS), { onDone: expect.unreachable });

  setTimeout(cancel, 0);
  vi.runAllTimers();

  expect(log).toEqual([1]);
});

test("an error in a slice is handed over, and does not escape its timer", () => {
  const onError = vi.fn();

  runInSlices(takeSteps(null, [1]), { onError });
  vi.runAllTimers();

  expect(onError.mock.calls).toEqual([[expect.any(TypeError)]]);
});

test("awaited work rejects if a slice throws", async () => {
  const outcome = awaitSlices(takeSteps(null, [1])).catch((error) => error);

  await vi.runAllTimersAsync();

  expect(await outcome).toBeInstanceOf(TypeError);
});
