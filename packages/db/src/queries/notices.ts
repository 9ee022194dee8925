import { and, eq, inArray, lt, not, type SQL, sql } from "drizzle-orm";

import type { AlertKind } from "@skyglint/api/subscriptions";

import { asRecordset, inBatches, isAmong } from "../bulk";
import type { Executor } from "../client";
import { takeTurn } from "../locks";
import { notices } from "../schema/notifications";

export type StoredNotice = typeof notices.$inferSelect;
export type Notice = Omit<StoredNotice, "id" | "kind" | "standing" | "createdAt">;

export function isStanding(kind: AlertKind): SQL | undefined {
  return and(eq(notices.kind, kind), notices.standing);
}

/** Everything that was ever said of these events, oldest first. */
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

/** Stores those that are new, as not yet standing, and brings the others up to date. */
export async function saveNotices(
  db: Executor,
  kind: AlertKind,
  current: Notice[],
  now: Date,
): Promise<void> {
  const rows = current.map((notice) => ({ ...notice, kind, standing: false, createdAt: now }));
  for (const batch of inBatches(rows)) {
    // Drizzle cannot leave the generated id out of an insert from a query.
    await db.execute(sql`
      insert into notices (kind, event, stage, title, body, url, norad_ids, useful_until, standing, created_at)
      select kind, event, stage, title, body, url, "noradIds", "usefulUntil", standing, "createdAt"
      from (${asRecordset(notices, batch)}) as offered
      on conflict (kind, event, stage) do update
      set (title, body, url, useful_until) = (excluded.title, excluded.body, excluded.url, excluded.useful_until)
      where (notices.title, notices.body, notices.url, notices.useful_until)
        <> (excluded.title, excluded.body, excluded.url, excluded.useful_until)`);
  }
}

/** Makes these the only notices of their kind that stand. */
export async function replaceStandingNotices(
  db: Executor,
  kind: AlertKind,
  current: Notice[],
  now: Date,
): Promise<void> {
  const keys = current.map(({ event, stage }) => `${event} ${stage}`);
  const isCurrent = isAmong(sql`${notices.event} || ' ' || ${notices.stage}`, keys);

  await db.transaction(async (tx) => {
    await takeTurn(tx, `${kind} notices`);
    await saveNotices(tx, kind, current, now);
    await tx
      .update(notices)
      .set({ standing: false })
      .where(and(isStanding(kind), not(isCurrent)));
    await tx
      .update(notices)
      .set({ standing: true })
      .where(and(eq(notices.kind, kind), not(notices.standing), isCurrent));
  });
}

/** They leave every inbox too. */
export async function deleteNoticesBefore(db: Executor, time: Date): Promise<void> {
  await db.delete(notices).where(lt(notices.usefulUntil, time));
}
