/** Stands still until it is moved. A move fires each tick that fell due, once. */
export function createTestClock(startMs: number) {
  const timers = new Set<{ intervalMs: number; tick(): void; lastMs: number }>();
  let nowMs = startMs;
  return {
    nowMs: () => nowMs,
    every(intervalMs: number, tick: () => void) {
      const timer = { intervalMs, tick, lastMs: nowMs };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    moveTo(timeMs: number) {
      nowMs = timeMs;
      for (const timer of timers) {
        if (Math.abs(nowMs - timer.lastMs) < timer.intervalMs) continue;
        timer.lastMs = nowMs;
        timer.tick();
      }
    },
  };
}
