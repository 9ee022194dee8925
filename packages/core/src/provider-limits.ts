import { addMilliseconds } from "date-fns";
import { clamp } from "es-toolkit";

import { DAY_MS, SECOND_MS } from "@skyglint/astro/time";
import {
  consumeQuota,
  isProviderPaused,
  pauseProvider,
  type Quota,
} from "@skyglint/db/queries/rate-limits";
import { UnexpectedReplyError } from "@skyglint/feeds/download";

import type { Context } from "./context";

const DEFAULT_RETRY_AFTER_S = 60;

export interface Provider extends Quota {
  name: string;
}

/** A failure that says when to retry. */
export class BackoffError extends Error {
  readonly retryInMs: number;

  constructor(message: string, retryInMs: number, options?: ErrorOptions) {
    super(message, options);
    this.retryInMs = retryInMs;
  }
}

function isRateLimited(error: unknown): error is UnexpectedReplyError {
  return (
    error instanceof UnexpectedReplyError && (error.status === 429 || error.retryAfterS !== null)
  );
}

/**
 * Sends one request, unless the provider's quota is used up or its `Retry-After` has not passed.
 * All instances share both.
 */
export async function callProvider<Result>(
  { db, clock }: Context,
  provider: Provider,
  request: () => Promise<Result>,
): Promise<Result> {
  if (await isProviderPaused(db, provider.name, clock.now())) {
    throw new Error(`The ${provider.name} provider's Retry-After has not passed`);
  }
  if ((await consumeQuota(db, `provider:${provider.name}`, provider)) !== null) {
    throw new Error(`The ${provider.name} provider's quota is used up`);
  }
  try {
    return await request();
  } catch (error) {
    if (isRateLimited(error)) {
      const pauseMs = clamp((error.retryAfterS ?? DEFAULT_RETRY_AFTER_S) * SECOND_MS, 0, DAY_MS);
      await pauseProvider(db, provider.name, addMilliseconds(clock.now(), pauseMs));
    }
    throw error;
  }
}
