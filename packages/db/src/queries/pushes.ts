import { and, eq, sql } from "drizzle-orm";

import type { Executor } from "../client";
import { takeTurn } from "../locks";
import { notifications } from "../schema/notifications";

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

export type TakenPush = {
  noticeId: number;
  userId: string;
  title: string;
  body: string;
  url: string;
  /** Since it reached the inbox. */
  waitedMs: number;
};

/** Marks some queued pushes as sent before they are, so that a crash cannot make one go out twice. */
export function takePushes(db: Executor, count: number, now: Date): Promise<TakenPush[]> {
  return db.transaction(async (tx) => {
    await takeTurn(tx, QUEUE_LOCK);
    const { rows } = await tx.execute<TakenPush>(sql`
      with taken as (
        update notifications set push = 'sent', push_at = ${now}
        where (notice_id, user_id) in (
          select notice_id, user_id from notifications
          where push = 'queued' and push_at <= ${now}
          order by followed desc, notice_id desc
          limit ${count})
        returning *
      )
      select notice_id::float as "noticeId", user_id as "userId", title, body, url,
        1000 * extract(epoch from push_at - taken.created_at)::float as "waitedMs"
      from taken join notices on notices.id = notice_id
      order by followed desc, useful_until, notice_id`);
    return rows;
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
