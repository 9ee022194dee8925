import { and, between, eq, gt, or, sql, sum } from "drizzle-orm";
import { groupBy, sortBy, sumBy } from "es-toolkit";

import { asRecordset, inBatches } from "../bulk";
import type { Executor } from "../client";
import { scoreTallies } from "../schema/scores";

/** Each score is tallied twice: under its exact value, and in a band of this many values. */
const BAND_WIDTH = 100;

type Tally = typeof scoreTallies.$inferSelect;

/** So many players have reached this score or, if negative, left it. */
export interface ScoreMove {
  board: string;
  points: number;
  players: number;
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
