import { createStore, type StoreApi } from "zustand/vanilla";

import type { Services } from "@/services/services";

export interface ViewTime {
  /** Whether the time shown is the clock's. */
  isLive: boolean;
  /** Seconds shown for each real second: 1 when live, and 0 when paused. */
  speed: number;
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
  /** Shows that time, paused. */
  jumpTo(timeMs: number): void;
  /** Plays on from the time shown. 0 pauses. */
  setSpeed(speed: number): void;
  goLive(): void;
}

const LIVE: ViewTime = { isLive: true, speed: 1, startMs: 0, startedAtMs: 0 };

export function createViewTimeStore({ clock }: Pick<Services, "clock">): ViewTimeStore {
  const store = createStore<ViewTime>(() => LIVE);

  function timeMs(): number {
    const { startMs, startedAtMs, speed } = store.getState();
    return startMs + (clock.nowMs() - startedAtMs) * speed;
  }

  function playFrom(startMs: number, speed: number): void {
    store.setState({ isLive: false, speed, startMs, startedAtMs: clock.nowMs() });
  }

  return {
    ...store,
    timeMs,
    jumpTo: (startMs) => playFrom(startMs, 0),
    setSpeed: (speed) => playFrom(timeMs(), speed),
    goLive: () => store.setState(LIVE, true),
  };
}
