import { and, eq, gte, inArray, lt, not, sql, type SQL } from "drizzle-orm";

import type { AlertKind } from "@skyglint/api/notifications/subscriptions";

import { acquireAdvisoryLock, type Database, type Executor, withTransaction } from "../../client";
import { notices, notifications } from "../../schema/notifications";
import { asRecordset, deleteInBatches, inBatches, isAmong } from "../../sql";

export type StoredNotice = typeof notices.$inferSelect;
export type Notice = Omit<typeof notices.$inferInsert, "kind" | "delivered" | "createdAt">;

/** Matches the notices that are active and have not expired. */
export function isCurrent(now: Date): SQL<boolean> {
  return sql`(${notices.active} and ${gte(notices.usefulUntil, now)})`;
}

/** All the notices of these events, oldest first. */
export function selectNotices(
  db: Executor,
  kind: AlertKind,
  events: string[],
): Promise<StoredNotice[]> {
  return db
    .select()
    .from(notices)
    .where(and(eq(notices.kind, kind), inArray(notices.event, events)))
    .orderBy(notices.id);
}

/**
 * Stores those that are new, and brings the others up to date. One that had been inactive is
 * delivered again, to whoever has chosen it since.
 */
export async function saveNotices(
  db: Executor,
  kind: AlertKind,
  changed: Notice[],
  now: Date,
): Promise<void> {
  const rows = changed.map((notice) => ({ ...notice, kind, createdAt: now }));
  const columns = ["title", "body", "url", "event_at", "miss_km", "useful_until", "standing"];
  const stored = sql.raw(columns.map((column) => `notices.${column}`).join());
  const incoming = sql.raw(columns.map((column) => `excluded.${column}`).join());
  for (const batch of inBatches(rows)) {
    // Drizzle cannot leave the generated id out of an insert from a query.
    await db.execute(sql`
      insert into notices (kind, event, stage, title, body, url, norad_ids, event_at, miss_km, useful_until, standing, created_at)
      select kind, event, stage, title, body, url, "noradIds", "eventAt", "missKm", "usefulUntil", active, "createdAt"
      from (${asRecordset(notices, batch)}) as incoming
      on conflict (kind, event, stage) do update
      set (${sql.raw(columns.join())}) = (${incoming}), delivered = notices.delivered and notices.standing
      where (${stored}) is distinct from (${incoming})`);
  }
}

/** Saves these, and deactivates every other notice of their kind. */
export async function replaceActiveNotices(
  db: Database,
  kind: AlertKind,
  current: Notice[],
  now: Date,
): Promise<void> {
  const keys = current.map(({ event, stage }) => `${event} ${stage}`);
  const isListed = isAmong(sql`${notices.event} || ' ' || ${notices.stage}`, keys);

  await withTransaction(db, async (tx) => {
    await acquireAdvisoryLock(tx, `${kind} notices`);
    await saveNotices(tx, kind, current, now);
    await tx
      .update(notices)
      .set({ active: false })
      .where(and(eq(notices.kind, kind), notices.active, not(isListed)));
  });
}

/** Nearest deadline first. */
export async function selectUndeliveredIds(
  db: Executor,
  kind: AlertKind,
  now: Date,
): Promise<number[]> {
  const rows = await db
    .select({ id: notices.id })
    .from(notices)
    .where(and(eq(notices.kind, kind), isCurrent(now), not(notices.delivered)))
    .orderBy(notices.usefulUntil, notices.id);
  return rows.map((row) => row.id);
}

export async function markAsDelivered(db: Executor, id: number): Promise<void> {
  await db.update(notices).set({ delivered: true }).where(eq(notices.id, id));
}

/** They leave every inbox too. */
export async function deleteNoticesBefore(db: Executor, time: Date): Promise<void> {
  const isOld = lt(notices.usefulUntil, time);
  const oldIds = db.select({ id: notices.id }).from(notices).where(isOld);
  await deleteInBatches(db, notifications, inArray(notifications.noticeId, oldIds));
  await deleteInBatches(db, notices, isOld);
}
