import { and, desc, eq, gt, sql } from "drizzle-orm";
import { groupBy } from "es-toolkit";

import type { DeviceToken } from "@skyglint/api/notifications/notifications";

import { type Database, type Executor, withTransaction } from "../../client";
import { sessions } from "../../schema/account";
import { pushTokens } from "../../schema/notifications";
import { isAmong } from "../../sql";

const MAX_PHONES = 10;

/** Replaces the session's earlier token, and takes this one from any session that had it. */
export async function savePushToken(
  db: Database,
  row: typeof pushTokens.$inferInsert,
): Promise<void> {
  await withTransaction(db, async (tx) => {
    const [session] = await tx
      .select({ id: sessions.id })
      .from(sessions)
      .where(eq(sessions.id, row.sessionId))
      .for("update");
    if (!session) return;
    await tx.delete(pushTokens).where(eq(pushTokens.sessionId, session.id));
    await tx
      .insert(pushTokens)
      .values(row)
      .onConflictDoUpdate({ target: pushTokens.token, set: row });
  });
}

/**
 * For each user, those of their latest sessions. Sessions run on real time, so the database's clock
 * ends them.
 */
export async function selectPushTokens(
  db: Executor,
  userIds: readonly string[],
): Promise<DeviceToken[][]> {
  const rows = await db
    .select({ userId: sessions.userId, platform: pushTokens.platform, token: pushTokens.token })
    .from(pushTokens)
    .innerJoin(sessions, eq(sessions.id, pushTokens.sessionId))
    .where(and(isAmong(sessions.userId, userIds), gt(sessions.expiresAt, sql`now()`)))
    .orderBy(desc(sessions.updatedAt));
  const byUser = groupBy(rows, (row) => row.userId);
  return userIds.map((userId) => byUser[userId]?.slice(0, MAX_PHONES) ?? []);
}

export async function deletePushTokens(db: Executor, tokens: string[]): Promise<void> {
  await db.delete(pushTokens).where(isAmong(pushTokens.token, tokens));
}
