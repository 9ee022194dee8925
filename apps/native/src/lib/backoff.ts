import { clamp, random } from "es-toolkit";
import type { Middleware } from "openapi-fetch";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Clock } from "@/services/clock";
import type { paths } from "@skyglint/api/openapi.generated";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "@skyglint/astro/time";

const MIN_BACKOFF_MS = 3 * SECOND_MS;
const MAX_BACKOFF_MS = 2 * MINUTE_MS;
/** Spreads out the retries of many phones. Drawn once, as a query's timer restarts if its delay changes. */
const JITTER = random(1, 1.5);

export type Route = keyof paths;

interface Backoff {
  /** Consecutive failures. Those during one wait count as one. */
  failures: number;
  isWaiting: boolean;
  /** Whether the server answered, as opposed to being unreachable. */
  wasRefused: boolean;
}

/** Whether the same request may succeed later. */
export function isTransientStatus(status: number): boolean {
  return status >= 500 || status === 408 || status === 429;
}

export function readRetryAfterMs({ headers }: Response): number {
  return clamp((Number(headers.get("Retry-After")) || 0) * SECOND_MS, 0, DAY_MS);
}

export function retryDelayMs(failures: number, retryAfterMs: number): number {
  const backoffMs = Math.min(MIN_BACKOFF_MS * 2 ** (failures - 1), MAX_BACKOFF_MS);
  return Math.max(backoffMs, retryAfterMs) * JITTER;
}

/**
 * The routes whose latest request failed. Each backs off by itself, so that a rate limit on
 * aircraft delays no check-in.
 */
export interface BackoffStore extends StoreApi<Record<string, Backoff | undefined>> {
  middleware: Middleware;
}

export function createBackoffStore(clock: Clock): BackoffStore {
  const store = createStore<Record<string, Backoff | undefined>>(() => ({}));
  const timers = new Map<string, () => void>();

  function set(route: string, backoff: Backoff | undefined): void {
    timers.get(route)?.();
    store.setState({ [route]: backoff });
  }

  function backOff(route: string, response?: Response): void {
    const previous = store.getState()[route];
    const failures = previous?.isWaiting ? previous.failures : (previous?.failures ?? 0) + 1;
    const backoff = { failures, isWaiting: true, wasRefused: response !== undefined };
    const delayMs = retryDelayMs(failures, response ? readRetryAfterMs(response) : 0);
    const endWait = (): void => set(route, { ...backoff, isWaiting: false });
    set(route, backoff);
    timers.set(route, clock.every(delayMs, endWait));
  }

  const middleware: Middleware = {
    onResponse({ schemaPath, response }) {
      if (isTransientStatus(response.status)) backOff(schemaPath, response);
      else set(schemaPath, undefined);
    },
    onError({ schemaPath, request }) {
      if (!request.signal.aborted) backOff(schemaPath);
    },
  };
  return { ...store, middleware };
}
