import { and, desc, eq, inArray, lte, sql } from "drizzle-orm";

import type { Executor } from "../client";
import { takeTurn } from "../locks";
import { notices, notifications } from "../schema/notifications";

/** Held while pushes are queued or taken, so that two instances cannot pass the cap between them. */
const QUEUE_LOCK = "pushes";

export interface PushAllowance {
  now: Date;
  dayStart: Date;
  perDay: number;
}

/**
 * Queues as many of each player's unsent pushes as the day's allowance has room for: those about
 * what they follow first, then the most pressing. The rest, and any that are read or no longer
 * useful, stay in the inbox only.
 */
export async function queuePushes(
  db: Executor,
  { now, dayStart, perDay }: PushAllowance,
): Promise<void> {
  await db.transaction(async (tx) => {
    await takeTurn(tx, QUEUE_LOCK);
    await tx.execute(sql`
      with unsent as (
        select notice_id, user_id, followed, useful_until, standing and useful_until >= ${now} and not read as useful
        from notifications join notices on notices.id = notice_id
        where push in ('waiting', 'queued')
      ), judged as (
        select notice_id, user_id, useful and ${perDay} >=
          row_number() over (partition by user_id order by useful desc, followed desc, useful_until, notice_id)
          + (select count(*) from notifications where user_id = unsent.user_id and push = 'sent' and push_at >= ${dayStart})
          as fits
        from unsent
      )
      update notifications set push = case when fits then 'queued' else 'skipped' end
      from judged
      where (notifications.notice_id, notifications.user_id) = (judged.notice_id, judged.user_id)`);
  });
}

export interface TakenPush {
  noticeId: number;
  userId: string;
  title: string;
  body: string;
  url: string;
  /** When it reached the inbox. */
  createdAt: Date;
}

/** Marks some queued pushes as sent before they are, so that a crash cannot make one go out twice. */
export function takePushes(db: Executor, count: number, now: Date): Promise<TakenPush[]> {
  const { noticeId, userId, followed, push, pushAt } = notifications;
  const { title, body, url } = notices;
  const due = db
    .select({ noticeId, userId })
    .from(notifications)
    .where(and(eq(push, "queued"), lte(pushAt, now)))
    .orderBy(desc(followed), desc(noticeId))
    .limit(count);
  const markAsSent = db
    .update(notifications)
    .set({ push: "sent", pushAt: now })
    .where(inArray(sql`(${noticeId}, ${userId})`, due))
    .returning();
  const taken = db.$with("taken").as(markAsSent);

  return db.transaction(async (tx) => {
    await takeTurn(tx, QUEUE_LOCK);
    return tx
      .with(taken)
      .select({
        noticeId: taken.noticeId,
        userId: taken.userId,
        createdAt: taken.createdAt,
        title,
        body,
        url,
      })
      .from(taken)
      .innerJoin(notices, eq(notices.id, taken.noticeId))
      .orderBy(desc(taken.followed), notices.usefulUntil, notices.id);
  });
}

/** For a push that did not go out after all. Without a time to retry, it is given up. */
export async function returnPush(
  db: Executor,
  { noticeId, userId }: TakenPush,
  retryAt?: Date,
): Promise<void> {
  await db
    .update(notifications)
    .set(retryAt ? { push: "waiting", pushAt: retryAt } : { push: "skipped" })
    .where(and(eq(notifications.noticeId, noticeId), eq(notifications.userId, userId)));
}
