import { and, eq, gte, isNull, lt, lte, or, sql } from "drizzle-orm";
import { keyBy, uniq } from "es-toolkit";

import { acquireAdvisoryLock, type Executor } from "../../client";
import { notices, notifications, pushes } from "../../schema/notifications";
import { deleteInBatches, isAmong } from "../../sql";
import { isCurrent, type StoredNotice } from "./notices";

type PushRow = typeof pushes.$inferSelect;

export interface Push extends Pick<PushRow, "id" | "userId" | "followedIds" | "failures"> {
  notice: StoredNotice;
  sent: boolean;
  /** Its event is over or called off, or the player has read it in the inbox. */
  obsolete: boolean;
}

/** So that two instances cannot pass a player's limits between them. */
export function lockPushQueue(tx: Executor): Promise<void> {
  return acquireAdvisoryLock(tx, "pushes");
}

/** The head of the queue: nearest deadline first. */
export function selectDuePushes(
  db: Executor,
  count: number,
  now: Date,
  maxDeadline?: Date,
): Promise<Pick<Push, "id" | "userId">[]> {
  return db
    .select({ id: pushes.id, userId: pushes.userId })
    .from(pushes)
    .where(
      and(
        isNull(pushes.sentAt),
        lte(pushes.dueAt, now),
        maxDeadline && lte(pushes.deadline, maxDeadline),
      ),
    )
    .orderBy(pushes.deadline, pushes.id)
    .limit(count);
}

/** Locks what these players have queued or were sent since `dayStart`, unless it is being deleted. */
export async function lockPushesOf(
  tx: Executor,
  userIds: string[],
  { now, dayStart }: { now: Date; dayStart: Date },
): Promise<Push[]> {
  const { id, userId, noticeId, followedIds, failures, sentAt } = pushes;
  const isRead = tx
    .select({ read: notifications.read })
    .from(notifications)
    .where(and(eq(notifications.noticeId, noticeId), eq(notifications.userId, userId)));
  const obsolete = sql<boolean>`not ${isCurrent(now)} or ${isRead}`;
  const sent = sql<boolean>`${sentAt} is not null`;
  const rows = await tx
    .select({ id, userId, noticeId, followedIds, failures, sent, obsolete })
    .from(pushes)
    .innerJoin(notices, eq(notices.id, noticeId))
    .where(and(isAmong(userId, userIds), or(isNull(sentAt), gte(sentAt, dayStart))))
    .for("update", { of: pushes, skipLocked: true });

  // Thousands of pushes share a few notices, so each is read once.
  const noticeIds = uniq(rows.map((row) => row.noticeId));
  const shared = await tx.select().from(notices).where(isAmong(notices.id, noticeIds));
  const noticesById = keyBy(shared, (notice) => notice.id);
  return rows.map((row) => ({ ...row, notice: noticesById[row.noticeId]! }));
}

export async function updatePushes(
  db: Executor,
  chosen: Push[],
  change: Partial<Pick<PushRow, "dueAt" | "failures" | "sentAt">>,
): Promise<void> {
  const ids = chosen.map((push) => push.id);
  if (ids.length > 0) await db.update(pushes).set(change).where(isAmong(pushes.id, ids));
}

export async function deletePushes(db: Executor, chosen: Push[]): Promise<void> {
  const ids = chosen.map((push) => push.id);
  if (ids.length > 0) await db.delete(pushes).where(isAmong(pushes.id, ids));
}

export function deletePushesSentBefore(db: Executor, time: Date): Promise<void> {
  return deleteInBatches(db, pushes, lt(pushes.sentAt, time));
}
