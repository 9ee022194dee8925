import { desc, eq, lte, sql } from "drizzle-orm";

import { acquireAdvisoryLock, type Executor } from "../../client";
import { celestrakRequests as requests } from "../../schema/catalog";

export interface SentRequest extends Omit<typeof requests.$inferSelect, "id" | "sentAt"> {
  /** By the database's clock, the one clock that all instances share. */
  ageMs: number;
}

/** Stops other jobs from recording a request until the transaction ends. */
export function lockCelestrakRequests(tx: Executor): Promise<void> {
  return acquireAdvisoryLock(tx, "CelesTrak");
}

/** Newest first. */
export function selectCelestrakRequests(db: Executor): Promise<SentRequest[]> {
  const { path, status, bytes, failed, sentAt } = requests;
  const ageMs = sql`extract(epoch from clock_timestamp()::timestamptz(3) - ${sentAt}) * 1000`;
  return db
    .select({ path, status, bytes, failed, ageMs: ageMs.mapWith(Number) })
    .from(requests)
    .orderBy(desc(requests.id));
}

export async function insertCelestrakRequest(db: Executor, path: string): Promise<number> {
  const [request] = await db.insert(requests).values({ path }).returning({ id: requests.id });
  return request!.id;
}

export async function updateCelestrakRequest(
  db: Executor,
  id: number,
  outcome: Partial<Pick<SentRequest, "status" | "bytes" | "failed">>,
): Promise<void> {
  await db.update(requests).set(outcome).where(eq(requests.id, id));
}

/** A path's failure must still be on record when it is retried, a day or more later. */
export async function deleteOldCelestrakRequests(db: Executor): Promise<void> {
  await db.delete(requests).where(lte(requests.sentAt, sql`now() - interval '72 hours'`));
}
