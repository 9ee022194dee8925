import { and, desc, eq, sql } from "drizzle-orm";

import type { PageQuery } from "@skyglint/api/fields";
import type { Player } from "@skyglint/api/friends";

import type { Executor } from "../client";
import { scores } from "../schema/scores";
import { users } from "../schema/users";

export interface Score {
  board: string;
  points: number;
}

const SCORE_COLUMNS = { board: scores.board, points: scores.points };

/** Returns the new totals. */
export function increaseScores(db: Executor, userId: string, gains: Score[]): Promise<Score[]> {
  return db
    .insert(scores)
    .values(gains.map((gain) => ({ userId, ...gain })))
    .onConflictDoUpdate({
      target: [scores.userId, scores.board],
      set: { points: sql`${scores.points} + excluded.points` },
    })
    .returning(SCORE_COLUMNS);
}

export function selectScores(db: Executor, userId: string): Promise<Score[]> {
  return db.select(SCORE_COLUMNS).from(scores).where(eq(scores.userId, userId));
}

/** Undefined if the player has no points on this board. */
export async function selectBoardPlayer(
  db: Executor,
  board: string,
  userId: string,
): Promise<Player | undefined> {
  const [player] = await db
    .select({ id: users.id, handle: users.handle, points: scores.points })
    .from(scores)
    .innerJoin(users, eq(users.id, scores.userId))
    .where(and(eq(scores.userId, userId), eq(scores.board, board)));
  return player;
}

export function selectBoardPage(db: Executor, board: string, page: PageQuery): Promise<Player[]> {
  // The page is cut before the join, so that skipped rows cost no look-up of a handle.
  const leaders = db
    .select({ userId: scores.userId, points: scores.points })
    .from(scores)
    .where(eq(scores.board, board))
    .orderBy(desc(scores.points), desc(scores.userId))
    .limit(page.limit)
    .offset(page.offset)
    .as("leaders");
  return db
    .select({ id: users.id, handle: users.handle, points: leaders.points })
    .from(leaders)
    .innerJoin(users, eq(users.id, leaders.userId))
    .orderBy(desc(leaders.points), desc(leaders.userId));
}
