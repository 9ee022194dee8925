import { throttle } from "es-toolkit";
import { useEffect, useState, useSyncExternalStore } from "react";
import { useStore } from "zustand";

import type { TimeFormat } from "@/lib/time-format";
import { MINUTE_MS, SECOND_MS } from "@skyglint/astro/time";

import { useApp } from "./use-app";
import { useInFront } from "./use-focus";

/** Figures that change faster than this cannot be read, and would take frames from the scene. */
const MIN_TICK_MS = 100;
/** Midnight, when "Tomorrow" becomes "Today", falls on a quarter hour in every zone. */
export const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/** The time, ticking while the screen is in front. Call it in the leaf that shows it. */
export function useNow(intervalMs: number = SECOND_MS): number {
  const { clock } = useApp();
  const inFront = useInFront();
  const [nowMs, setNowMs] = useState(clock.nowMs);

  useEffect(() => {
    if (!inFront) return undefined;
    const tick = (): void => setNowMs(clock.nowMs());
    tick();
    return clock.every(intervalMs, tick);
  }, [clock, inFront, intervalMs]);

  return nowMs;
}

/** As `useNow`, but the time that the Globe and the Sky show, so it follows a drag too. */
export function useViewTime(intervalMs: number = SECOND_MS): number {
  const { clock, viewTime } = useApp();
  const inFront = useInFront();
  const speed = useStore(viewTime, (state) => state.speed);
  const [timeMs, setTimeMs] = useState(viewTime.timeMs);

  useEffect(() => {
    if (!inFront) return undefined;
    const tick = (): void => setTimeMs(viewTime.timeMs());
    tick();
    const follow = throttle(tick, MIN_TICK_MS);
    const unsubscribe = viewTime.subscribe(follow);
    const stopTicking =
      speed > 0 ? clock.every(Math.max(intervalMs / speed, MIN_TICK_MS), tick) : undefined;
    return () => {
      unsubscribe();
      follow.cancel();
      stopTicking?.();
    };
  }, [clock, viewTime, inFront, intervalMs, speed]);

  return timeMs;
}

/** Whether the Globe and the Sky show the present. */
export function useIsLive(): boolean {
  return useStore(useApp().viewTime, ({ isLive }) => isLive);
}

/** Looks at the clock each second, but renders again only when `read` gives a new value. */
export function useClockValue<Value>(read: (nowMs: number) => Value): Value {
  const { clock } = useApp();
  const subscribe = (check: () => void) => clock.every(SECOND_MS, check);
  return useSyncExternalStore(subscribe, () => read(clock.nowMs()));
}

/** The start of the present minute, hour or other step. Unlike `useNow`, it moves only on the step. */
export function useStartOf(stepMs: number): number {
  return useClockValue((nowMs) => nowMs - (nowMs % stepMs));
}

/** Writes times in the zone of the user's place, or in UTC if they have chosen that. */
export function useTimeFormat(): TimeFormat {
  return useStore(useApp().timeFormat, ({ chosen }) => chosen);
}
