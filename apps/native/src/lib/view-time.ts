import { clamp } from "es-toolkit";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Services } from "@/services/services";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@skyglint/astro/time";

export const SPEEDS = [1, 10, 60, 600];

const MAX_BACK_MS = DAY_MS;
const MAX_AHEAD_MS = 3 * DAY_MS;
/** Close approaches are predicted for a week. */
const MAX_JUMP_AHEAD_MS = 8 * DAY_MS;

interface ViewTime {
  /** Whether the time shown is the clock's. */
  isLive: boolean;
  /** Seconds shown for each real second: 1 when live, and 0 when paused. */
  speed: number;
  /** The speed at which a pause would resume. */
  playSpeed: number;
  /** The time that was shown at the last drag, jump or change of speed. */
  startMs: number;
  /** The clock's time at that moment. */
  startedAtMs: number;
}

/**
 * The time that the Globe and the Sky show. Subscribers hear of each drag, jump and change of
 * speed, but not of time passing, so whatever moves reads `timeMs` for each frame.
 */
export interface ViewTimeStore extends StoreApi<ViewTime> {
  timeMs(): number;
  /** Shows that time, paused. If it is out of range, the range stretches until the view is live. */
  jumpTo(timeMs: number): void;
  /** Pauses, and moves as far as the range allows. */
  dragBy(changeMs: number): void;
  roundToMinute(): void;
  /** Plays on from the time shown, to the end of the range. 0 pauses. */
  setSpeed(speed: number): void;
  goLive(): void;
}

const LIVE: ViewTime = { isLive: true, speed: 1, playSpeed: 1, startMs: 0, startedAtMs: 0 };

export function canJumpTo(timeMs: number, nowMs: number): boolean {
  return timeMs >= nowMs - MAX_BACK_MS && timeMs <= nowMs + MAX_JUMP_AHEAD_MS;
}

export function createViewTimeStore({ clock }: Pick<Services, "clock">): ViewTimeStore {
  const store = createStore<ViewTime>(() => LIVE);
  let jumpedToMs = -Infinity;
  let stopWatchingEnd: (() => void) | undefined;

  function readEndMs(): number {
    return Math.max(clock.nowMs() + MAX_AHEAD_MS, jumpedToMs + HOUR_MS);
  }

  function timeMs(): number {
    const { startMs, startedAtMs, speed } = store.getState();
    return Math.min(startMs + (clock.nowMs() - startedAtMs) * speed, readEndMs());
  }

  function pauseAtEnd(): void {
    const endMs = readEndMs();
    if (timeMs() >= endMs) playFrom(endMs, 0);
  }

  function playFrom(startMs: number, speed: number): void {
    stopWatchingEnd?.();
    stopWatchingEnd = speed > 0 ? clock.every(SECOND_MS, pauseAtEnd) : undefined;
    const playSpeed = speed || store.getState().playSpeed;
    store.setState({ isLive: false, speed, playSpeed, startMs, startedAtMs: clock.nowMs() });
  }

  return {
    ...store,
    timeMs,
    jumpTo(startMs) {
      jumpedToMs = startMs;
      playFrom(startMs, 0);
    },
    dragBy: (changeMs) =>
      playFrom(clamp(timeMs() + changeMs, clock.nowMs() - MAX_BACK_MS, readEndMs()), 0),
    roundToMinute: () => playFrom(Math.round(timeMs() / MINUTE_MS) * MINUTE_MS, 0),
    setSpeed: (speed) => playFrom(timeMs(), speed),
    goLive() {
      stopWatchingEnd?.();
      jumpedToMs = -Infinity;
      store.setState(LIVE, true);
    },
  };
}
