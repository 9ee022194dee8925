import type { Me } from "@skyglint/api/account/account";
import { selectBoardPlayer } from "@skyglint/db/queries/scores";
import { selectUser } from "@skyglint/db/queries/users";
import { GLOBAL_BOARD } from "@skyglint/db/schema/scores";

import { countCheckInsLeft } from "../check-ins/daily-limit";
import type { Context } from "../context";
import { signedOut } from "../refusal";
import { findStanding, weeklyBoard } from "../scores";

export async function getProfile({ db, clock }: Context, userId: string): Promise<Me> {
  const now = clock.now();
  const [user, standing, weekly, checkInsLeftToday] = await Promise.all([
    selectUser(db, userId),
    findStanding(db, GLOBAL_BOARD, userId),
    selectBoardPlayer(db, weeklyBoard(now), userId),
    countCheckInsLeft(db, userId, now),
  ]);
  if (!user) throw signedOut();
  return {
    ...user,
    createdAt: user.createdAt.toISOString(),
    points: standing?.points ?? 0,
    weeklyPoints: weekly?.points ?? 0,
    rank: standing?.rank ?? null,
    checkInsLeftToday,
  };
}
