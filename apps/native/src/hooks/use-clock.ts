import { useEffect, useState, useSyncExternalStore } from "react";
import { useStore } from "zustand";

import type { TimeFormat } from "@/lib/time-format";
import { SECOND_MS } from "@skyglint/astro/time";

import { useApp } from "./use-app";
import { useInFront } from "./use-focus";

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

/** Looks at the clock each second, but renders again only when `read` gives a new value. */
export function useClockValue<Value>(read: (nowMs: number) => Value): Value {
  const { clock } = useApp();
  const subscribe = (check: () => void) => clock.every(SECOND_MS, check);
  return useSyncExternalStore(subscribe, () => read(clock.nowMs()));
}

/** Writes times as the phone does, or in UTC if the user has chosen that. */
export function useTimeFormat(): TimeFormat {
  return useStore(useApp().timeFormat, ({ chosen }) => chosen);
}
