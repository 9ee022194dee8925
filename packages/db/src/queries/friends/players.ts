import { and, eq, gt, inArray, ne, notExists, sql, type SQL } from "drizzle-orm";

import type { Player } from "@skyglint/api/friends";

import type { Executor } from "../../client";
import { foldHandle, users } from "../../schema/account";
import { blocks, friendships } from "../../schema/friends";
import { GLOBAL_BOARD, scores } from "../../schema/game";
import { blockBetween, friendIdsOf } from "./friendships";

/** No list of players is longer, however many friend requests a player gets. */
const MAX_LIST_LENGTH = 1000;

/** In the order of their handles. */
function selectPlayers(
  db: Executor,
  condition: SQL | undefined,
  limit = MAX_LIST_LENGTH,
): Promise<Player[]> {
  return db
    .select({
      id: users.id,
      handle: users.handle,
      points: sql<number>`coalesce(${scores.points}, 0)`,
    })
    .from(users)
    .leftJoin(scores, and(eq(scores.userId, users.id), eq(scores.board, GLOBAL_BOARD)))
    .where(condition)
    .orderBy(foldHandle(users.handle))
    .limit(limit);
}

export async function selectPlayer(db: Executor, id: string): Promise<Player | undefined> {
  const [player] = await selectPlayers(db, eq(users.id, id));
  return player;
}

export function selectFriends(db: Executor, userId: string): Promise<Player[]> {
  return selectPlayers(db, inArray(users.id, friendIdsOf(db, userId)));
}

export function selectIncoming(db: Executor, userId: string, since: Date): Promise<Player[]> {
  const { fromId, toId, state, requestedAt } = friendships;
  const senders = db
    .select({ id: fromId })
    .from(friendships)
    .where(and(eq(toId, userId), eq(state, "pending"), gt(requestedAt, since)));
  return selectPlayers(db, inArray(users.id, senders));
}

/** Those who declined are listed too, since declining is silent. */
export function selectOutgoing(db: Executor, userId: string, since: Date): Promise<Player[]> {
  const { fromId, toId, state, requestedAt, cancelled } = friendships;
  const recipients = db
    .select({ id: toId })
    .from(friendships)
    .where(
      and(eq(fromId, userId), ne(state, "accepted"), eq(cancelled, false), gt(requestedAt, since)),
    );
  return selectPlayers(db, inArray(users.id, recipients));
}

export function selectBlocked(db: Executor, userId: string): Promise<Player[]> {
  const blocked = db.select({ id: blocks.blockedId }).from(blocks).where(eq(blocks.userId, userId));
  return selectPlayers(db, inArray(users.id, blocked));
}

export function selectPlayersByPrefix(
  db: Executor,
  searcherId: string,
  prefix: string,
  limit: number,
): Promise<Player[]> {
  const findable = and(
    sql`starts_with(${foldHandle(users.handle)}, ${prefix.toLowerCase()})`,
    ne(users.id, searcherId),
    notExists(db.select().from(blocks).where(blockBetween(searcherId, users.id))),
  );
  return selectPlayers(db, findable, limit);
}
