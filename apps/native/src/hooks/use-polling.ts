// Whatever the app sends unasked is scheduled here, so that all of it backs off alike. What the user
// asks for is sent at once.
import { useCallback, useEffect, useEffectEvent } from "react";

import { backoffStore, type Route } from "@/lib/backoff";
import type { Services } from "@/services/services";

import { useAppActive } from "./use-app-active";
import { useOnForeground } from "./use-on-foreground";
import { useOnServerBack } from "./use-reachable";
import { useServices } from "./use-services";

interface Schedule {
  /** Those that the work calls. Pass a constant. */
  routes: Route[];
  /** Without one, the work is only retried. */
  intervalMs?: number;
}

/** While the app is in front, calls `run` at each interval outside a backoff, and when one ends. */
export function usePolling(
  run: () => unknown,
  { routes, intervalMs, enabled = true }: Schedule & { enabled?: boolean },
): void {
  const services = useServices();
  const backoffs = backoffStore(services);
  const isRunning = useAppActive() && enabled;
  const runUnlessWaiting = useEffectEvent(() => {
    if (!routes.some((route) => backoffs.getState()[route]?.isWaiting)) run();
  });

  useEffect(() => {
    if (!isRunning || !intervalMs) return undefined;
    return services.clock.every(intervalMs, () => runUnlessWaiting());
  }, [intervalMs, isRunning, services]);

  useEffect(() => {
    if (!isRunning) return undefined;
    return backoffs.subscribe((current, previous) => {
      const hasWaitEnded = (route: Route): boolean =>
        previous[route]?.isWaiting === true && current[route]?.isWaiting === false;
      if (routes.some(hasWaitEnded)) runUnlessWaiting();
    });
  }, [backoffs, isRunning, routes]);
}

/**
 * Polls, and also calls `run` at launch and when the user or the server comes back, unless the
 * server has just refused. Gives a function that does the same, for the caller's own triggers.
 */
export function useBackgroundSync(
  run: (services: Services) => unknown,
  schedule: Schedule,
): () => void {
  const services = useServices();
  const { routes } = schedule;
  const sync = useCallback(() => {
    const backoffs = routes.map((route) => backoffStore(services).getState()[route]);
    if (!backoffs.some((backoff) => backoff?.isWaiting && backoff.wasRefused)) run(services);
  }, [routes, run, services]);

  usePolling(() => run(services), schedule);
  useOnForeground(sync);
  useOnServerBack(sync);
  return sync;
}
