import { deviceClock } from "@/services/clock";

test("the clock ticks after each interval until it is stopped", () => {
  jest.useFakeTimers({ now: 0 });
  const ticksMs = [];
  const stop = deviceClock.every(1000, () => ticksMs.push(deviceClock.nowMs()));

  jest.advanceTimersByTime(2500);
  stop();
  jest.advanceTimersByTime(2500);

  expect(ticksMs).toEqual([1000, 2000]);
});
