import type { CodeAnswer } from "@skyglint/api/account/account";
import { tallyScoreMoves } from "@skyglint/db/queries/score-tallies";
import { selectScores } from "@skyglint/db/queries/scores";
import { deleteUser, lockUsers, selectUser, selectUserByEmail } from "@skyglint/db/queries/users";

import type { Context } from "../context";
import { noSuchPlayer } from "../refusal";
import { redeemCode, type Visit } from "./codes";

export async function deleteAccount({ db }: Pick<Context, "db">, userId: string): Promise<void> {
  await db.transaction(async (tx) => {
    await lockUsers(tx, [userId]);
    const departures = (await selectScores(tx, userId)).map((score) => ({ ...score, players: -1 }));
    await deleteUser(tx, userId);
    await tallyScoreMoves(tx, departures);
  });
}

/** Ends in the same way whether or not the address has an account. */
export async function deleteAccountByCode(visit: Visit, answer: CodeAnswer): Promise<void> {
  const { context } = visit;
  await redeemCode(visit, answer, "deletion");
  const user = await selectUserByEmail(context.db, answer.email);
  if (user) await deleteAccount(context, user.id);
}

/** For the operator. Gives the handle that the player had. */
export async function removePlayer({ db }: Pick<Context, "db">, userId: string): Promise<string> {
  const user = await selectUser(db, userId);
  if (!user) throw noSuchPlayer();
  await deleteAccount({ db }, userId);
  return user.handle;
}
