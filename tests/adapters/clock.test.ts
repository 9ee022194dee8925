import { createDeviceClock } from "@/services/clock";

test("the clock ticks after each interval until it is stopped", () => {
  jest.useFakeTimers({ now: 0 });
  const clock = createDeviceClock({ report: jest.fn() });
  const ticksMs = [];
  const stop = clock.every(1000, () => ticksMs.push(clock.nowMs()));

  jest.advanceTimersByTime(2500);
  stop();
  jest.advanceTimersByTime(2500);

  expect(ticksMs).toEqual([1000, 2000]);
});

test("a tick that throws is reported once, and goes on ticking", () => {
  jest.useFakeTimers();
  const report = jest.fn();
  const tick = jest.fn(() => {
    throw new Error("Broken");
  });
  createDeviceClock({ report }).every(1000, tick);

  jest.advanceTimersByTime(3000);

  expect(tick).toHaveBeenCalledTimes(3);
  expect(report.mock.calls).toEqual([[new Error("Broken")]]);
});
