import type { Clock } from "@skyglint/core/context";

export interface MovableClock extends Clock {
  /** Jumps to `time` and runs on from there. */
  moveTo(time: Date): void;
  /** Jumps to `time` and stands still. */
  holdAt(time: Date): void;
}

export function createMovableClock(): MovableClock {
  let offsetMs = 0;
  let heldMs: number | null = null;
  return {
    now: () => new Date(heldMs ?? Date.now() + offsetMs),
    moveTo(time) {
      heldMs = null;
      offsetMs = time.getTime() - Date.now();
    },
    holdAt(time) {
      heldMs = time.getTime();
    },
  };
}
