import { and, eq, getTableName, gt, lt } from "drizzle-orm";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";

import type { Database, Executor } from "../client";
import { providerPauses, rateLimits } from "../schema/coordination";

export interface Quota {
  uses: number;
  windowMs: number;
}

function createLimiter(db: Database, quota: Quota): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: "pool",
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    points: quota.uses,
    duration: quota.windowMs / 1000,
  });
}

/** Counts one use. Returns null if it is within the quota, and otherwise the wait in ms. */
export async function consumeQuota(
  db: Database,
  key: string,
  quota: Quota,
): Promise<number | null> {
  try {
    await createLimiter(db, quota).consume(key);
    return null;
  } catch (rejection) {
    if (rejection instanceof RateLimiterRes) return rejection.msBeforeNext;
    throw rejection;
  }
}

export async function refundQuota(db: Database, key: string, quota: Quota): Promise<void> {
  await createLimiter(db, quota).reward(key);
}

export async function deleteExpiredRateLimits(db: Executor): Promise<void> {
  await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}

export async function pauseProvider(db: Executor, provider: string, endsAt: Date): Promise<void> {
  await db
    .insert(providerPauses)
    .values({ provider, endsAt })
    .onConflictDoUpdate({ target: providerPauses.provider, set: { endsAt } });
}

export async function isProviderPaused(
  db: Executor,
  provider: string,
  now: Date,
): Promise<boolean> {
  const inForce = and(eq(providerPauses.provider, provider), gt(providerPauses.endsAt, now));
  return (await db.$count(providerPauses, inForce)) > 0;
}
