import { getTableName, lt } from "drizzle-orm";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";

import type { Database, Executor } from "../client";
import { rateLimits } from "../schema/rate-limits";

export interface Allowance {
  uses: number;
  windowMs: number;
}

function createLimiter(db: Database, allowance: Allowance): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: "pool",
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    points: allowance.uses,
    duration: allowance.windowMs / 1000,
  });
}

/** Counts one use. Returns null if it is within the allowance, and otherwise the wait in ms. */
export async function countUse(
  db: Database,
  key: string,
  allowance: Allowance,
): Promise<number | null> {
  try {
    await createLimiter(db, allowance).consume(key);
    return null;
  } catch (rejection) {
    if (rejection instanceof RateLimiterRes) return rejection.msBeforeNext;
    throw rejection;
  }
}

export async function refundUse(db: Database, key: string, allowance: Allowance): Promise<void> {
  await createLimiter(db, allowance).reward(key);
}

export async function deleteExpiredRateLimits(db: Executor): Promise<void> {
  await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}
