import { once } from "es-toolkit";

import type { CrashReporter } from "./crash-reporter";

export interface Clock {
  nowMs(): number;
  /** Calls `tick` after each interval, until the returned function is called, even if it throws. */
  every(intervalMs: number, tick: () => void): () => void;
}

export function createDeviceClock(crashReporter: CrashReporter): Clock {
  return {
    nowMs: () => Date.now(),
    every(intervalMs, tick) {
      // A tick that throws once is likely to throw every time.
      const reportFirst = once(crashReporter.report);
      const timer = setInterval(() => {
        // An error that escapes a timer ends a release build.
        try {
          tick();
        } catch (error) {
          reportFirst(error);
        }
      }, intervalMs);
      return () => clearInterval(timer);
    },
  };
}
