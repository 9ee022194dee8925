import { delay } from "es-toolkit";
import { useEffect, useEffectEvent, useState } from "react";
import { useStore } from "zustand";

import type { Action } from "@/components/ui/button";
import type { Route } from "@/lib/backoff";
import { startPolling } from "@/lib/tasks";

import { useApp } from "./use-app";

/** With no signal a request fails within a frame, which would look as if the tap did nothing. */
const MIN_BUSY_MS = 700;

export function useRetryAction(retry: () => unknown): Action {
  const [busy, setBusy] = useState(false);

  async function onPress(): Promise<void> {
    setBusy(true);
    await Promise.all([retry(), delay(MIN_BUSY_MS)]);
    setBusy(false);
  }

  return { label: "Retry", busy, onPress };
}

/** Whether the server answered the latest request. */
export function useReachable(): boolean {
  return useStore(useApp().api.connection, ({ reachable }) => reachable);
}

/** Calls `run` at each interval while the app is in front, backing off when its route fails. */
export function usePolling(
  run: () => unknown,
  { route, intervalMs, enabled }: { route: Route; intervalMs: number; enabled: boolean },
): void {
  const app = useApp();
  const runLatest = useEffectEvent(run);
  useEffect(() => {
    if (!enabled) return undefined;
    return startPolling(app, { run: () => runLatest(), routes: [route], intervalMs });
  }, [app, enabled, intervalMs, route]);
}
