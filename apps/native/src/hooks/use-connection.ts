import { useEffect, useEffectEvent } from "react";
import { useStore } from "zustand";

import type { Route } from "@/lib/backoff";
import { startPolling } from "@/lib/tasks";

import { useApp } from "./use-app";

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
