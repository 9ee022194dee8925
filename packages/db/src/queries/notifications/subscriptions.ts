import { and, eq, isNull, not, type SQL } from "drizzle-orm";

import type { AlertKind, Subscription } from "@skyglint/api/notifications/subscriptions";

import type { Executor } from "../../client";
import { subscriptions } from "../../schema/notifications";
import { isAmong } from "../../sql";

export function selectSubscriptions(db: Executor, userId: string): Promise<Subscription[]> {
  const { kind, noradId, favouritesOnly, enabled } = subscriptions;
  return db
    .select({ kind, noradId, favouritesOnly, enabled })
    .from(subscriptions)
    .where(eq(subscriptions.userId, userId))
    .orderBy(subscriptions.id);
}

export async function replaceSubscriptions(
  tx: Executor,
  userId: string,
  choices: Subscription[],
): Promise<void> {
  await tx.delete(subscriptions).where(eq(subscriptions.userId, userId));
  if (choices.length === 0) return;
  await tx.insert(subscriptions).values(choices.map((choice) => ({ ...choice, userId })));
}

/** Matches the subscriptions to every event of a kind. */
function wantsEvery(kind: AlertKind): SQL | undefined {
  return and(
    eq(subscriptions.kind, kind),
    isNull(subscriptions.noradId),
    not(subscriptions.favouritesOnly),
    subscriptions.enabled,
  );
}

export async function hasSubscribers(db: Executor, kind: AlertKind): Promise<boolean> {
  return (await db.select().from(subscriptions).where(wantsEvery(kind)).limit(1)).length > 0;
}

/** Those of these users who want every event of a kind. */
export async function selectSubscriberIds(
  db: Executor,
  kind: AlertKind,
  userIds: string[],
): Promise<string[]> {
  const rows = await db
    .select({ userId: subscriptions.userId })
    .from(subscriptions)
    .where(and(isAmong(subscriptions.userId, userIds), wantsEvery(kind)));
  return rows.map((row) => row.userId);
}
