import { eq, gt, lte, sql } from "drizzle-orm";

import type { Executor } from "../client";
import { takeTurn } from "../locks";
import { celestrakRequests as requests } from "../schema/celestrak-requests";

// The limits go by the database's clock, the one clock that all instances share.
const A_DAY_AGO = sql`now() - interval '24 hours'`;

export interface CelestrakUsage {
  failedLately: boolean;
  pathAskedLately: boolean;
  refusalsLately: number;
  bytesInADay: number;
}

/** What has been asked of CelesTrak. No other transaction can find out until this one ends. */
export async function lockCelestrakUsage(
  tx: Executor,
  path: string,
  latelyMs: number,
): Promise<CelestrakUsage> {
  await takeTurn(tx, "CelesTrak");
  const lately = sql`${requests.sentAt} > clock_timestamp()::timestamptz(3) - ${latelyMs} * interval '1 millisecond'`;
  const [usage] = await tx
    .select({
      failedLately: sql<boolean>`count(*) filter (where ${lately} and ${requests.failed}) > 0`,
      pathAskedLately: sql<boolean>`count(*) filter (where ${lately} and ${requests.path} = ${path}) > 0`,
      refusalsLately: sql`count(*) filter (where ${lately} and ${requests.status} >= 300)`.mapWith(
        Number,
      ),
      bytesInADay: sql`coalesce(sum(${requests.bytes}), 0)`.mapWith(Number),
    })
    .from(requests)
    .where(gt(requests.sentAt, A_DAY_AGO));
  return usage!;
}

export async function insertCelestrakRequest(db: Executor, path: string): Promise<number> {
  const [request] = await db.insert(requests).values({ path }).returning({ id: requests.id });
  return request!.id;
}

export async function updateCelestrakRequest(
  db: Executor,
  id: number,
  outcome: { status: number; bytes: number } | { failed: true },
): Promise<void> {
  await db.update(requests).set(outcome).where(eq(requests.id, id));
}

export async function deleteOldCelestrakRequests(db: Executor): Promise<void> {
  await db.delete(requests).where(lte(requests.sentAt, A_DAY_AGO));
}
