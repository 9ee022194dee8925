import { and, eq, sql, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import type { AlertKind } from "@skyglint/api/notifications/subscriptions";

import type { Executor } from "../../client";
import { hostOrOwnIdSql, objects } from "../../schema/catalog";
import { conjunctions } from "../../schema/events";
import { inboxBackfills, notices, type pushes } from "../../schema/notifications";
import { isAmong } from "../../sql";
import { isCurrent, type StoredNotice } from "./notices";

export type Recipient = Pick<typeof pushes.$inferSelect, "noticeId" | "userId" | "followedIds">;

export interface FollowedConjunction {
  id: string;
  tca: Date;
  missKm: number;
  withdrawnAt: Date | null;
  primary: { noradId: number; displayName: string };
  secondary: { noradId: number; displayName: string };
  notice: Pick<StoredNotice, "title" | "body"> | null;
}

/** A `select distinct norad_id` that skips along the index, and so reads one row for each object. */
function distinctObjects(choices: SQL): SQL {
  return sql`(
    with recursive found (id) as (
      select 0
      union all
      select (select min(norad_id) from (${choices}) as choices where norad_id > found.id)
      from found where id is not null
    ) table found)`;
}

/**
 * The approaches after `since` that differ from their notice, and those that need one: they are
 * closer than `underKm`, and have an object that someone follows.
 */
export function selectChangedConjunctions(
  db: Executor,
  underKm: number,
  since: Date,
): Promise<FollowedConjunction[]> {
  const { id, tca, missKm, primaryId, secondaryId, withdrawnAt } = conjunctions;
  const first = alias(objects, "first");
  const second = alias(objects, "second");
  const favourites = distinctObjects(sql`table favourites`);
  const subscribed = distinctObjects(
    sql`select norad_id from subscriptions where enabled and not favourites_only`,
  );
  const changedIds = sql`
    with followed as (
      select ${hostOrOwnIdSql(objects)} from objects
      where in_orbit and norad_id in (${favourites} union ${subscribed})
    ), announced as materialized (
      select event::uuid as id, event_at, miss_km from notices
      where kind = 'conjunction' and useful_until > ${since}
    )
    select id from conjunctions
    where tca > ${since} and withdrawn_at is null and miss_km < ${underKm}
      and (primary_id in (table followed) or secondary_id in (table followed))
    except select id from announced
    union select id from announced join conjunctions as latest using (id)
    where (event_at, announced.miss_km) is distinct from (tca, case when withdrawn_at is null then latest.miss_km end)`;

  return db
    .select({
      id,
      tca,
      missKm,
      withdrawnAt,
      primary: { noradId: first.noradId, displayName: first.displayName },
      secondary: { noradId: second.noradId, displayName: second.displayName },
      notice: { title: notices.title, body: notices.body },
    })
    .from(conjunctions)
    .leftJoin(notices, and(eq(notices.kind, "conjunction"), eq(notices.event, sql`${id}::text`)))
    .innerJoin(first, eq(first.noradId, primaryId))
    .innerJoin(second, eq(second.noradId, secondaryId))
    .where(sql`${id} = any(array(${changedIds}))`);
}

/**
 * Pairs notices with the players who want them and lack them: by a favourite, by a subscription to
 * the object, or by one to the whole kind. `scope` narrows this by `notices` or `choice.user_id`.
 */
async function selectRecipients(db: Executor, scope: SQL | undefined): Promise<Recipient[]> {
  // A docked craft shares its station's notices.
  const noticeObjects = sql`
    notices cross join unnest(norad_ids) as followed_id
    join objects on in_orbit and ${hostOrOwnIdSql(objects)} = followed_id`;
  const mutes = sql`
    select from subscriptions as mute
    where mute.user_id = choice.user_id and mute.kind = notices.kind and not mute.enabled`;

  // The driver would give a bare bigint as a string.
  const { rows } = await db.execute<Recipient>(sql`
    with wanted as (
      select notices.id as notice_id, user_id, followed_id
      from ${noticeObjects} join favourites as choice using (norad_id)
      where ${scope} and not exists (${mutes} and (mute.favourites_only or mute.norad_id = choice.norad_id))
      union
      select notices.id, user_id, followed_id
      from ${noticeObjects} join subscriptions as choice using (norad_id, kind)
      where ${scope} and enabled and not favourites_only
      union
      select notices.id, user_id, null
      from notices join subscriptions as choice using (kind)
      where ${scope} and enabled and norad_id is null and not favourites_only
        and not exists (${mutes} and mute.norad_id = any(norad_ids))
    )
    select to_json(notice_id) as "noticeId", user_id as "userId",
      array_remove(array_agg(followed_id), null) as "followedIds"
    from wanted
    where not exists (select from notifications where notice_id = wanted.notice_id and user_id = wanted.user_id)
    group by notice_id, user_id`);
  return rows;
}

/** Naming the kind lets PostgreSQL skip the subscriptions to every other. */
export function selectRecipientsOfNotice(
  db: Executor,
  kind: AlertKind,
  id: number,
): Promise<Recipient[]> {
  return selectRecipients(db, and(eq(notices.kind, kind), eq(notices.id, id)));
}

export function selectRecipientsAmong(
  db: Executor,
  userIds: string[],
  now: Date,
): Promise<Recipient[]> {
  return selectRecipients(db, and(isCurrent(now), isAmong(sql`choice.user_id`, userIds)));
}

export async function queueBackfill(tx: Executor, userId: string): Promise<void> {
  await tx.insert(inboxBackfills).values({ userId });
}

/** Oldest first. */
export function selectBackfills(db: Executor): Promise<(typeof inboxBackfills.$inferSelect)[]> {
  return db.select().from(inboxBackfills).orderBy(inboxBackfills.id);
}

export async function deleteBackfills(db: Executor, ids: number[]): Promise<void> {
  await db.delete(inboxBackfills).where(isAmong(inboxBackfills.id, ids));
}
