import { beforeEach, expect, test, vi } from "vitest";

import { awaitSlices, runInSlices } from "@/lib/slices";

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

function* doTwoSlices(log) {
  log.push("first");
  yield;
  log.push("second");
  return "result";
}

test("other work gets a turn between slices", () => {
  const log = [];

  runInSlices(doTwoSlices(log), (result) => log.push(result));
  setTimeout(() => log.push("touch"), 0);
  vi.runAllTimers();

  expect(log).toEqual(["first", "touch", "second", "result"]);
});

test("cancelled work goes no further", () => {
  const log = [];
  const cancel = runInSlices(doTwoSlices(log), (result) => log.push(result));

  setTimeout(cancel, 0);
  vi.runAllTimers();

  expect(log).toEqual(["first"]);
});

test("awaited work rejects if a slice throws", async () => {
  const outcome = awaitSlices(doTwoSlices(null)).catch((error) => error);

  await vi.runAllTimersAsync();

  expect(await outcome).toBeInstanceOf(TypeError);
});
