import { addMilliseconds } from "date-fns";
import { clamp } from "es-toolkit";

import { DAY_MS, SECOND_MS } from "@skyglint/astro/time";
import { isProviderPaused, pauseProvider } from "@skyglint/db/queries/provider-pauses";
import { type Allowance, countUse } from "@skyglint/db/queries/rate-limits";
import { UnexpectedReply } from "@skyglint/feeds/download";

import type { Context } from "./context";

const UNSTATED_PAUSE_S = 60;

export interface Provider extends Allowance {
  name: string;
}

function asksUsToWait(error: unknown): error is UnexpectedReply {
  return error instanceof UnexpectedReply && (error.status === 429 || error.retryAfterS !== null);
}

/**
 * Sends one request, unless the provider's allowance is spent or its `Retry-After` has not passed.
 * All instances share both.
 */
export async function askProvider<Result>(
  { db, clock }: Context,
  provider: Provider,
  request: () => Promise<Result>,
): Promise<Result> {
  if (await isProviderPaused(db, provider.name, clock.now())) {
    throw new Error(`The ${provider.name} provider has asked us to wait`);
  }
  if ((await countUse(db, `provider:${provider.name}`, provider)) !== null) {
    throw new Error(`The ${provider.name} provider's allowance is spent`);
  }
  try {
    return await request();
  } catch (error) {
    if (asksUsToWait(error)) {
      const pauseMs = clamp((error.retryAfterS ?? UNSTATED_PAUSE_S) * SECOND_MS, 0, DAY_MS);
      await pauseProvider(db, provider.name, addMilliseconds(clock.now(), pauseMs));
    }
    throw error;
  }
}
