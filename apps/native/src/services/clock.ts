export interface Clock {
  nowMs(): number;
  /** Calls `tick` after each interval, until the returned function is called. */
  every(intervalMs: number, tick: () => void): () => void;
}

export const deviceClock: Clock = {
  nowMs: () => Date.now(),
  every(intervalMs, tick) {
    const timer = setInterval(tick, intervalMs);
    return () => clearInterval(timer);
  },
};
