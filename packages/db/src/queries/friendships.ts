import { and, eq, gt, lte, ne, or, type SQL, type SQLWrapper } from "drizzle-orm";

import type { Executor } from "../client";
import { friendships } from "../schema/friends";

export type Friendship = typeof friendships.$inferSelect;
export type Direction = Pick<Friendship, "fromId" | "toId">;

const ACCEPTED = eq(friendships.state, "accepted");

function runs({ fromId, toId }: Direction): SQL | undefined {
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

/** A request that was not accepted counts only if it was made after `since`. */
export async function selectFriendship(
  db: Executor,
  direction: Direction,
  since: Date,
): Promise<Friendship | undefined> {
  const [friendship] = await db
    .select()
    .from(friendships)
    .where(and(runs(direction), or(ACCEPTED, gt(friendships.requestedAt, since))));
  return friendship;
}

export async function upsertFriendship(db: Executor, friendship: Friendship): Promise<void> {
  await db
    .insert(friendships)
    .values(friendship)
    .onConflictDoUpdate({ target: [friendships.fromId, friendships.toId], set: friendship });
}

export async function deleteFriendship(db: Executor, direction: Direction): Promise<void> {
  await db.delete(friendships).where(runs(direction));
}

export async function deleteRequestsUpTo(db: Executor, time: Date): Promise<void> {
  await db
    .delete(friendships)
    .where(and(ne(friendships.state, "accepted"), lte(friendships.requestedAt, time)));
}
