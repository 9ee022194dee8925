import { and, desc, eq, exists, gte, inArray, sql } from "drizzle-orm";
import { pick } from "es-toolkit";

import { SUMMARY_FIELDS } from "@skyglint/api/catalog/objects";
import type { PageQuery } from "@skyglint/api/fields";
import type { FriendCheckIn } from "@skyglint/api/friends";

import type { Executor } from "../../client";
import { users } from "../../schema/account";
import { objects } from "../../schema/catalog";
import { checkIns, cheers } from "../../schema/game";
import { friendIdsOf } from "./friendships";

export function selectFriendCheckIns(
  db: Executor,
  userId: string,
  since: Date,
  page: PageQuery,
): Promise<FriendCheckIn[]> {
  const day = sql<string>`to_char(${checkIns.at} at time zone 'UTC', 'YYYY-MM-DD')`;
  const cheersIt = eq(cheers.checkInId, checkIns.id);
  const ownCheer = db
    .select()
    .from(cheers)
    .where(and(cheersIt, eq(cheers.userId, userId)));
  // Within a day the order must say nothing of the time.
  const order = [desc(day), desc(checkIns.points), checkIns.id];
  return db
    .select({
      id: checkIns.id,
      player: { id: users.id, handle: users.handle },
      object: pick(objects, SUMMARY_FIELDS),
      points: checkIns.points,
      day,
      cheers: db.$count(cheers, cheersIt),
      cheered: exists(ownCheer).mapWith(Boolean),
    })
    .from(checkIns)
    .innerJoin(users, eq(users.id, checkIns.userId))
    .innerJoin(objects, eq(objects.noradId, checkIns.noradId))
    .where(and(inArray(checkIns.userId, friendIdsOf(db, userId)), gte(checkIns.at, since)))
    .orderBy(...order)
    .limit(page.limit)
    .offset(page.offset);
}

/** Undefined unless the check-in is by one of this user's friends. */
export async function selectFriendOfCheckIn(
  db: Executor,
  userId: string,
  checkInId: string,
): Promise<string | undefined> {
  const [checkIn] = await db
    .select({ userId: checkIns.userId })
    .from(checkIns)
    .where(and(eq(checkIns.id, checkInId), inArray(checkIns.userId, friendIdsOf(db, userId))));
  return checkIn?.userId;
}

export async function insertCheer(db: Executor, cheer: typeof cheers.$inferSelect): Promise<void> {
  await db.insert(cheers).values(cheer).onConflictDoNothing();
}

export async function deleteCheer(db: Executor, userId: string, checkInId: string): Promise<void> {
  await db.delete(cheers).where(and(eq(cheers.userId, userId), eq(cheers.checkInId, checkInId)));
}
