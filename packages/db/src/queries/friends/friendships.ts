import { and, eq, gt, lte, ne, or, type SQL, type SQLWrapper } from "drizzle-orm";

import type { Executor } from "../../client";
import { blocks, friendships } from "../../schema/friends";

export type Friendship = typeof friendships.$inferSelect;
export type Direction = Pick<Friendship, "fromId" | "toId">;

const ACCEPTED = eq(friendships.state, "accepted");

function matchDirection({ fromId, toId }: Direction): SQL | undefined {
  return and(eq(friendships.fromId, fromId), eq(friendships.toId, toId));
}

/** A subquery. */
export function friendIdsOf(db: Executor, userId: string): SQLWrapper {
  const { fromId, toId } = friendships;
  return db
    .select({ id: toId })
    .from(friendships)
    .where(and(eq(fromId, userId), ACCEPTED))
    .unionAll(
      db
        .select({ id: fromId })
        .from(friendships)
        .where(and(eq(toId, userId), ACCEPTED)),
    );
}

export function countFriends(db: Executor, userId: string): Promise<number> {
  const { fromId, toId } = friendships;
  return db.$count(friendships, and(ACCEPTED, or(eq(fromId, userId), eq(toId, userId))));
}

export async function areFriends(db: Executor, oneId: string, otherId: string): Promise<boolean> {
  const between = or(
    matchDirection({ fromId: oneId, toId: otherId }),
    matchDirection({ fromId: otherId, toId: oneId }),
  );
  return (await db.$count(friendships, and(ACCEPTED, between))) > 0;
}

/** A request that was not accepted counts only if it was made after `since`. */
export async function selectFriendship(
  db: Executor,
  direction: Direction,
  since: Date,
): Promise<Friendship | undefined> {
  const [friendship] = await db
    .select()
    .from(friendships)
    .where(and(matchDirection(direction), or(ACCEPTED, gt(friendships.requestedAt, since))));
  return friendship;
}

export async function upsertFriendship(db: Executor, friendship: Friendship): Promise<void> {
  await db
    .insert(friendships)
    .values(friendship)
    .onConflictDoUpdate({ target: [friendships.fromId, friendships.toId], set: friendship });
}

export async function deleteFriendship(db: Executor, direction: Direction): Promise<void> {
  await db.delete(friendships).where(matchDirection(direction));
}

export async function deleteRequestsUpTo(db: Executor, time: Date): Promise<void> {
  await db
    .delete(friendships)
    .where(and(ne(friendships.state, "accepted"), lte(friendships.requestedAt, time)));
}

/** Matches a block by either of the two against the other. */
export function blockBetween(oneId: string, otherId: string | SQLWrapper): SQL | undefined {
  return or(
    and(eq(blocks.userId, oneId), eq(blocks.blockedId, otherId)),
    and(eq(blocks.userId, otherId), eq(blocks.blockedId, oneId)),
  );
}

export async function isEitherBlocked(
  db: Executor,
  oneId: string,
  otherId: string,
): Promise<boolean> {
  return (await db.$count(blocks, blockBetween(oneId, otherId))) > 0;
}

export function countBlocks(db: Executor, userId: string): Promise<number> {
  return db.$count(blocks, eq(blocks.userId, userId));
}

export async function insertBlock(db: Executor, userId: string, blockedId: string): Promise<void> {
  await db.insert(blocks).values({ userId, blockedId }).onConflictDoNothing();
}

export async function deleteBlock(db: Executor, userId: string, blockedId: string): Promise<void> {
  await db.delete(blocks).where(and(eq(blocks.userId, userId), eq(blocks.blockedId, blockedId)));
}
