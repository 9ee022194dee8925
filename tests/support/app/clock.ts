/** Stands still until it is moved. A move fires each tick that fell due, once. */
export function createTestClock(startMs) {
  const timers = new Set();
  let nowMs = startMs;
  return {
    nowMs: () => nowMs,
    every(intervalMs, tick) {
      const timer = { intervalMs, tick, lastMs: nowMs };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    moveTo(timeMs) {
      nowMs = timeMs;
      for (const timer of timers) {
        if (Math.abs(nowMs - timer.lastMs) < timer.intervalMs) continue;
        timer.lastMs = nowMs;
        timer.tick();
      }
    },
  };
}
