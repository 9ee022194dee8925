import { createHmac } from "node:crypto";

import { formatDistanceStrict } from "date-fns";

import { consumeQuota, type Quota, refundQuota } from "@skyglint/db/queries/rate-limits";

import type { Context } from "./context";
import { Refusal } from "./refusal";

export interface RateLimit extends Quota {
  /** What is counted, as it reads after "Too many": "sign-in codes". */
  name: string;
}

/** `who` may be an email or IP address, which the table must not hold. */
function toKey({ secret }: Context, limit: RateLimit, who: string): string {
  return createHmac("sha256", secret)
    .update(`${limit.name}:${limit.windowMs}:${who}`)
    .digest("base64url");
}

export function tooMany(name: RateLimit["name"], waitMs: number): Refusal {
  const wait = formatDistanceStrict(0, waitMs, { roundingMethod: "ceil" });
  return new Refusal("rate_limited", `Too many ${name}. Try again in ${wait}.`, waitMs);
}

/**
 * Counts one use by `who`, across all instances, and refuses it if it is past the limit.
 * It takes a connection of its own, so call it before a transaction, never inside one.
 */
export async function enforceRateLimit(
  context: Context,
  limit: RateLimit,
  who: string,
): Promise<void> {
  const waitMs = await consumeQuota(context.db, toKey(context, limit, who), limit);
  if (waitMs !== null) throw tooMany(limit.name, waitMs);
}

/** Does `work` as one use of each limit. Work that fails uses up nothing. */
export async function withRateLimits(
  context: Context,
  limits: RateLimit[],
  who: string,
  work: () => Promise<void>,
): Promise<void> {
  for (const limit of limits) await enforceRateLimit(context, limit, who);
  try {
    await work();
  } catch (error) {
    for (const limit of limits) await refundQuota(context.db, toKey(context, limit, who), limit);
    throw error;
  }
}
