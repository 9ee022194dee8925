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

  runInSlices(doTwoSlices(log), { onDone: (result) => log.push(result) });
  setTimeout(() => log.push("touch"), 0);
  vi.runAllTimers();

  expect(log).toEqual(["first", "touch", "second", "result"]);
});

test("cancelled work goes no further", () => {
  const log = [];
  const cancel = runInSlices(doTwoSlices(log), { onDone: (result) => log.push(result) });

  setTimeout(cancel, 0);
  vi.runAllTimers();

  expect(log).toEqual(["first"]);
});

test("an error in a slice is handed over, and does not escape its timer", () => {
  const onError = vi.fn();

  runInSlices(doTwoSlices(null), { onError });
  vi.runAllTimers();

  expect(onError.mock.calls).toEqual([[expect.any(TypeError)]]);
});

test("awaited work rejects if a slice throws", async () => {
  const outcome = awaitSlices(doTwoSlices(null)).catch((error) => error);

  await vi.runAllTimersAsync();

  expect(await outcome).toBeInstanceOf(TypeError);
});
