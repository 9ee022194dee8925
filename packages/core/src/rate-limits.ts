import { createHmac } from "node:crypto";

import { formatDistanceStrict } from "date-fns";

import { type Allowance, countUse } from "@skyglint/db/queries/rate-limits";

import type { Context } from "./context";
import { Refusal } from "./refusal";

export interface RateLimit extends Allowance {
  /** What is counted, as it reads after "Too many": "sign-in codes". */
  name: string;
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
  // `who` may be an email or IP address, which the table must not hold.
  const key = createHmac("sha256", context.secret)
    .update(`${limit.name}:${limit.windowMs}:${who}`)
    .digest("base64url");
  const waitMs = await countUse(context.db, key, limit);
  if (waitMs === null) return;
  const wait = formatDistanceStrict(0, waitMs, { roundingMethod: "ceil" });
  throw new Refusal("rate_limited", `Too many ${limit.name}. Try again in ${wait}.`, waitMs);
}
