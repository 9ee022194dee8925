import { and, desc, eq, exists, gt, inArray, lte, ne, not, or, sql, type SQL } from "drizzle-orm";

import type { FriendNoticeKind } from "@skyglint/api/notifications/notifications";

import type { Executor } from "../../client";
import { users } from "../../schema/account";
import { objects } from "../../schema/catalog";
import { friendNotices, friendships } from "../../schema/friends";
import { checkIns, cheers } from "../../schema/game";
import { deleteInBatches } from "../../sql";
import { friendIdsOf } from "./friendships";

type FriendNotice = typeof friendNotices.$inferSelect;

export interface ShownNotice extends Pick<FriendNotice, "id" | "kind" | "createdAt" | "read"> {
  /** The other player's, as it is today. */
  handle: string;
  /** The objects of the check-ins that they cheered, the latest first. */
  cheeredNames: string[];
}

/** Gives the id of the day's notice, which is left as it is if there is one already. */
export async function upsertFriendNotice(
  db: Executor,
  notice: Omit<FriendNotice, "id" | "read">,
): Promise<number> {
  const { id, userId, fromId, kind, day } = friendNotices;
  const [stored] = await db
    .insert(friendNotices)
    .values(notice)
    // Doing nothing would return no row.
    .onConflictDoUpdate({ target: [userId, fromId, kind, day], set: { day: notice.day } })
    .returning({ id });
  return stored!.id;
}

/** A notice shows for as long as an open request, a friendship or a friend's cheer refers to it. */
function isShownTo(db: Executor, userId: string, since: Date): SQL | undefined {
  const itsFriendship = db
    .select()
    .from(friendships)
    .where(and(eq(friendships.noticeId, friendNotices.id), ne(friendships.state, "declined")));
  const itsCheers = db.select().from(cheers).where(eq(cheers.noticeId, friendNotices.id));
  const isFromFriend = inArray(friendNotices.fromId, friendIdsOf(db, userId));
  return and(
    eq(friendNotices.userId, userId),
    gt(friendNotices.createdAt, since),
    or(exists(itsFriendship), and(exists(itsCheers), isFromFriend)),
  );
}

/** The latest first. */
export function selectFriendNotices(
  db: Executor,
  userId: string,
  since: Date,
  limit: number,
): Promise<ShownNotice[]> {
  const { id, kind, createdAt, read } = friendNotices;
  const names = db
    .select({ name: objects.displayName })
    .from(cheers)
    .innerJoin(checkIns, eq(checkIns.id, cheers.checkInId))
    .innerJoin(objects, eq(objects.noradId, checkIns.noradId))
    .where(eq(cheers.noticeId, id))
    .orderBy(desc(checkIns.at));
  const cheeredNames = sql<string[]>`array${names}`;
  return db
    .select({ id, kind, createdAt, read, handle: users.handle, cheeredNames })
    .from(friendNotices)
    .innerJoin(users, eq(users.id, friendNotices.fromId))
    .where(isShownTo(db, userId, since))
    .orderBy(desc(createdAt), desc(id))
    .limit(limit);
}

export function countUnreadFriendNotices(
  db: Executor,
  userId: string,
  since: Date,
): Promise<number> {
  return db.$count(friendNotices, and(not(friendNotices.read), isShownTo(db, userId, since)));
}

export async function updateFriendNoticesAsRead(
  db: Executor,
  userId: string,
  kinds: FriendNoticeKind[],
): Promise<void> {
  const { kind, read } = friendNotices;
  await db
    .update(friendNotices)
    .set({ read: true })
    .where(and(eq(friendNotices.userId, userId), inArray(kind, kinds), not(read)));
}

export function deleteFriendNoticesUpTo(db: Executor, time: Date): Promise<void> {
  return deleteInBatches(db, friendNotices, lte(friendNotices.createdAt, time));
}
