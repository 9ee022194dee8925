import { utc } from "@date-fns/utc";
import { formatISO, startOfISOWeek } from "date-fns";

import type { LeaderboardEntry } from "@skyglint/api/game/leaderboards";
import type { Executor } from "@skyglint/db/client";
import {
  increaseScores,
  selectBoardPlayer,
  selectRank,
  tallyScoreMoves,
} from "@skyglint/db/queries/game/scores";
import { GLOBAL_BOARD } from "@skyglint/db/schema/game";

/** Each week has a board of its own, so nothing needs resetting on Monday. */
export function weeklyBoard(time: Date): string {
  return formatISO(startOfISOWeek(time, { in: utc }), { representation: "date" });
}

/** Make this the last write of its transaction, since it takes rows that all players share. */
export async function awardPoints(
  tx: Executor,
  { userId, at, points }: { userId: string; at: Date; points: number },
): Promise<void> {
  const gains = [GLOBAL_BOARD, weeklyBoard(at)].map((board) => ({ board, points }));
  const totals = await increaseScores(tx, userId, gains);
  const moves = totals.flatMap((total) => [
    { board: total.board, points: total.points - points, players: -1 },
    { board: total.board, points: total.points, players: 1 },
  ]);
  // A player with no points was not on the board.
  await tallyScoreMoves(
    tx,
    moves.filter((move) => move.points > 0),
  );
}

/** Null if the player has no points on this board. */
export async function findLeaderboardEntry(
  db: Executor,
  board: string,
  userId: string,
): Promise<LeaderboardEntry | null> {
  const player = await selectBoardPlayer(db, board, userId);
  return player ? { ...player, rank: await selectRank(db, board, player.points) } : null;
}
