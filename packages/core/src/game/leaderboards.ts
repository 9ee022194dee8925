import { compact } from "es-toolkit";

import type { PageQuery } from "@skyglint/api/fields";
import type { Player } from "@skyglint/api/friends";
import type {
  Leaderboard,
  LeaderboardEntry,
  LeaderboardQuery,
} from "@skyglint/api/game/leaderboards";
import type { Database } from "@skyglint/db/client";
import { selectFriends, selectPlayer } from "@skyglint/db/queries/friends/players";
import { selectBoardPage, selectRank } from "@skyglint/db/queries/game/scores";
import { GLOBAL_BOARD } from "@skyglint/db/schema/game";

import type { Context } from "../context";
import { readPage } from "../paging";
import { Refusal } from "../refusal";
import { findLeaderboardEntry, weeklyBoard } from "./scores";

/** Ranks the players who follow `offset` others. The first may be tied with some of those. */
function assignRanks(players: Player[], offset: number, firstRank: number): LeaderboardEntry[] {
  let rank = firstRank;
  return players.map((player, index) => {
    const above = players[index - 1];
    if (above && above.points > player.points) rank = offset + index + 1;
    return { ...player, rank };
  });
}

async function readBoard(
  db: Database,
  board: string,
  userId: string | null,
  page: PageQuery,
): Promise<Leaderboard> {
  const [{ rows, nextOffset }, me] = await Promise.all([
    readPage(page, (range) => selectBoardPage(db, board, range)),
    userId ? findLeaderboardEntry(db, board, userId) : null,
  ]);
  const firstRank = rows[0] && page.offset > 0 ? await selectRank(db, board, rows[0].points) : 1;
  return { entries: assignRanks(rows, page.offset, firstRank), me, nextOffset };
}

async function readFriendsBoard(
  db: Database,
  userId: string,
  page: PageQuery,
): Promise<Leaderboard> {
  const [self, friends] = await Promise.all([selectPlayer(db, userId), selectFriends(db, userId)]);
  const members = compact([self, ...friends]).sort((one, other) => other.points - one.points);
  const entries = assignRanks(members, 0, 1);
  const { rows, nextOffset } = await readPage(page, async ({ offset, limit }) =>
    entries.slice(offset, offset + limit),
  );
  return { entries: rows, me: entries.find((entry) => entry.id === userId) ?? null, nextOffset };
}

export async function getLeaderboard(
  { db, clock }: Context,
  userId: string | null,
  { scope, ...page }: LeaderboardQuery,
): Promise<Leaderboard> {
  if (scope === "global") return readBoard(db, GLOBAL_BOARD, userId, page);
  if (scope === "weekly") return readBoard(db, weeklyBoard(clock.now()), userId, page);
  if (!userId) throw new Refusal("signed_out", "Sign in to see your Orbit.");
  return readFriendsBoard(db, userId, page);
}
