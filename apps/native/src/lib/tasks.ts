// Every background request is scheduled here, so that all of them back off alike. A request that
// the user makes is sent at once.

import { noop } from "es-toolkit";
import type { StoreApi } from "zustand/vanilla";

import type { Services } from "@/services/services";

import type { Api } from "./api";
import type { Route } from "./backoff";

type Subscribe = (listener: () => void) => () => void;
type TaskServices = Pick<Services, "clock" | "crashReporter" | "lifecycle"> & { api: Api };

export interface Task {
  run(): unknown;
  /** It is skipped while this is false. */
  isNeeded?(): boolean;
  /** The routes that it calls. It waits out their backoff, and is retried when that ends. */
  routes?: Route[];
  intervalMs?: number;
  /** Other events at which it runs. */
  triggers?: Subscribe[];
}

export function combineStops(stops: (() => void)[]): () => void {
  return () => stops.forEach((stop) => stop());
}

export function onChangeOf<State>(
  store: StoreApi<State>,
  select: (state: State) => unknown,
): Subscribe {
  return (listener) =>
    store.subscribe((state, previous) => {
      if (select(state) !== select(previous)) listener();
    });
}

/** An error here would reach a native event's handler, and end a release build. */
function runIfNeeded({ crashReporter }: TaskServices, { run, isNeeded = () => true }: Task): void {
  try {
    if (isNeeded()) run();
  } catch (error) {
    crashReporter.report(error);
  }
}

/** While the app is in front, runs the task at each interval outside a backoff, and when one ends. */
export function startPolling(services: TaskServices, task: Task): () => void {
  const { api, clock, lifecycle } = services;
  const { routes = [], intervalMs } = task;

  function poll(): void {
    const isWaiting = routes.some((route) => api.backoffs.getState()[route]?.isWaiting);
    if (lifecycle.isActive() && !isWaiting) runIfNeeded(services, task);
  }

  return combineStops([
    intervalMs ? clock.every(intervalMs, poll) : noop,
    api.backoffs.subscribe((current, previous) => {
      const hasWaitEnded = (route: Route): boolean =>
        previous[route]?.isWaiting === true && current[route]?.isWaiting === false;
      if (routes.some(hasWaitEnded)) poll();
    }),
  ]);
}

/**
 * Polls, and also runs the task at once, at its triggers, and when the user or the server comes
 * back, unless the server has just refused it.
 */
export function startTask(services: TaskServices, task: Task): () => void {
  const { api, lifecycle } = services;
  const { routes = [], triggers = [] } = task;

  function runUnlessRefused(): void {
    const backoffs = routes.map((route) => api.backoffs.getState()[route]);
    const isRefused = backoffs.some((backoff) => backoff?.isWaiting && backoff.wasRefused);
    if (!isRefused) runIfNeeded(services, task);
  }

  runUnlessRefused();
  return combineStops([
    startPolling(services, task),
    lifecycle.onChange((active) => active && runUnlessRefused()),
    routes.length > 0 ? api.onReachable(runUnlessRefused) : noop,
    ...triggers.map((subscribe) => subscribe(runUnlessRefused)),
  ]);
}
