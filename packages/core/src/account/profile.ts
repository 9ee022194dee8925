import { randomInt } from "node:crypto";

import type { Me } from "@skyglint/api/account/account";
import { HOUR_MS } from "@skyglint/astro/time";
import { claimHandle, isHandleTaken, selectUser } from "@skyglint/db/queries/account/users";
import { selectBoardPlayer } from "@skyglint/db/queries/game/scores";
import { GLOBAL_BOARD } from "@skyglint/db/schema/game";

import type { Context } from "../context";
import { countCheckInsLeft } from "../game/check-in-rules";
import { findLeaderboardEntry, weeklyBoard } from "../game/scores";
import { enforceRateLimit, type RateLimit } from "../rate-limits";
import { Refusal, signedOut } from "../refusal";
import { isHandleAllowed } from "./handle-filter";

const HANDLE_TRIES: RateLimit = { name: "tries at a new handle", uses: 60, windowMs: HOUR_MS };

export async function getProfile({ db, clock }: Context, userId: string): Promise<Me> {
  const now = clock.now();
  const [user, entry, weekly, checkInsLeftToday] = await Promise.all([
    selectUser(db, userId),
    findLeaderboardEntry(db, GLOBAL_BOARD, userId),
    selectBoardPlayer(db, weeklyBoard(now), userId),
    countCheckInsLeft(db, userId, now),
  ]);
  if (!user) throw signedOut();
  return {
    ...user,
    createdAt: user.createdAt.toISOString(),
    points: entry?.points ?? 0,
    weeklyPoints: weekly?.points ?? 0,
    rank: entry?.rank ?? null,
    checkInsLeftToday,
  };
}

/** A free handle for a new account, until its owner chooses one. */
export async function generateHandle(context: Context): Promise<string> {
  const handle = `spotter_${randomInt(10_000_000, 100_000_000)}`;
  return (await isHandleTaken(context.db, handle)) ? generateHandle(context) : handle;
}

export async function chooseHandle(
  context: Context,
  userId: string,
  handle: string,
): Promise<void> {
  await enforceRateLimit(context, HANDLE_TRIES, userId);
  if (!isHandleAllowed(handle)) {
    throw new Refusal("handle_not_allowed", "That handle is not allowed. Try another.");
  }
  if (!(await claimHandle(context.db, userId, handle))) {
    throw new Refusal("handle_taken", "That handle is taken. Try another.");
  }
}
