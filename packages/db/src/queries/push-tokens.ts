import { and, desc, eq, gt, sql } from "drizzle-orm";

import type { DeviceToken } from "@skyglint/api/notifications";

import type { Executor } from "../client";
import { pushTokens } from "../schema/notifications";
import { sessions } from "../schema/users";

const MAX_PHONES = 10;

/** Replaces the session's earlier token, and takes this one from any session that had it. */
export async function savePushToken(
  db: Executor,
  row: typeof pushTokens.$inferInsert,
): Promise<void> {
  await db.transaction(async (tx) => {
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

/** Those of the latest sessions. Sessions run on real time, so the database's clock ends them. */
export function selectPushTokens(db: Executor, userId: string): Promise<DeviceToken[]> {
  return db
    .select({ platform: pushTokens.platform, token: pushTokens.token })
    .from(pushTokens)
    .innerJoin(sessions, eq(sessions.id, pushTokens.sessionId))
    .where(and(eq(sessions.userId, userId), gt(sessions.expiresAt, sql`now()`)))
    .orderBy(desc(sessions.updatedAt))
    .limit(MAX_PHONES);
}

export async function deletePushToken(db: Executor, token: string): Promise<void> {
  await db.delete(pushTokens).where(eq(pushTokens.token, token));
}
