import { and, between, desc, eq, gt, or, sql, sum } from "drizzle-orm";
import { groupBy, sortBy, sumBy } from "es-toolkit";

import type { PageQuery } from "@skyglint/api/fields";
import type { Player } from "@skyglint/api/friends";

import type { Executor } from "../../client";
import { users } from "../../schema/account";
import { scores, scoreTallies } from "../../schema/game";
import { asRecordset, inBatches } from "../../sql";

interface BoardScore {
  board: string;
  points: number;
}

const SCORE_COLUMNS = { board: scores.board, points: scores.points };

/** Each score is tallied twice: under its exact value, and in a band of this many values. */
const BAND_WIDTH = 100;

type Tally = typeof scoreTallies.$inferSelect;

/** So many players have reached this score or, if negative, left it. */
interface ScoreMove {
  board: string;
  points: number;
  players: number;
}

/** Returns the new totals. */
export function increaseScores(
  db: Executor,
  userId: string,
  gains: BoardScore[],
): Promise<BoardScore[]> {
  return db
    .insert(scores)
    .values(gains.map((gain) => ({ userId, ...gain })))
    .onConflictDoUpdate({
      target: [scores.userId, scores.board],
      set: { points: sql`${scores.points} + excluded.points` },
    })
    .returning(SCORE_COLUMNS);
}

export function selectScores(db: Executor, userId: string): Promise<BoardScore[]> {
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

function floorTo(width: number, points: number): number {
  return points - (points % width);
}

function toTallyChanges(moves: ScoreMove[]): Tally[] {
  const changes = moves.flatMap(({ board, points, players }) =>
    [1, BAND_WIDTH].map((width) => ({ board, width, fromPoints: floorTo(width, points), players })),
  );
  const byTally = groupBy(
    changes,
    ({ board, width, fromPoints }) => `${board} ${width} ${fromPoints}`,
  );
  return Object.values(byTally)
    .map((group) => ({ ...group[0]!, players: sumBy(group, (change) => change.players) }))
    .filter((change) => change.players !== 0);
}

/**
 * All players share these rows. Make this a transaction's last write: it takes its rows in one
 * fixed order, so transactions may queue here but cannot deadlock.
 */
export async function tallyScoreMoves(tx: Executor, moves: ScoreMove[]): Promise<void> {
  const changes = sortBy(toTallyChanges(moves), ["board", "width", "fromPoints"]);
  for (const batch of inBatches(changes)) {
    await tx
      .insert(scoreTallies)
      .select(asRecordset(scoreTallies, batch))
      .onConflictDoUpdate({
        target: [scoreTallies.board, scoreTallies.width, scoreTallies.fromPoints],
        set: { players: sql`${scoreTallies.players} + excluded.players` },
      });
  }
}

/** One more than the players above: those higher in the same band, and those in higher bands. */
export async function selectRank(db: Executor, board: string, points: number): Promise<number> {
  const { width, fromPoints, players } = scoreTallies;
  const bandTop = floorTo(BAND_WIDTH, points) + BAND_WIDTH - 1;
  const [above] = await db
    .select({ players: sum(players).mapWith(Number) })
    .from(scoreTallies)
    .where(
      and(
        eq(scoreTallies.board, board),
        or(
          and(eq(width, 1), between(fromPoints, points + 1, bandTop)),
          and(eq(width, BAND_WIDTH), gt(fromPoints, bandTop)),
        ),
      ),
    );
  return (above?.players ?? 0) + 1;
}
