import type { CodeAnswer, SignedIn } from "@skyglint/api/account/account";
import { withTransaction } from "@skyglint/db/client";
import {
  deleteSession,
  deleteUser,
  lockUsers,
  selectUser,
  selectUserByEmail,
  upsertUser,
} from "@skyglint/db/queries/account/users";
import { selectScores, tallyScoreMoves } from "@skyglint/db/queries/game/scores";

import type { Context } from "../context";
import { noSuchPlayer } from "../refusal";
import type { AuthRequest } from "./authenticator";
import { redeemCode } from "./codes";
import { generateHandle, getProfile } from "./profile";

export async function signIn(request: AuthRequest, answer: CodeAnswer): Promise<SignedIn> {
  const { context, auth } = request;
  await redeemCode(request, answer, "sign-in");
  const userId = await upsertUser(context.db, answer.email, await generateHandle(context));
  return { token: await auth.startSession(userId), user: await getProfile(context, userId) };
}

export async function signOut({ db }: Context, sessionId: string): Promise<void> {
  await deleteSession(db, sessionId);
}

export async function deleteAccount({ db }: Pick<Context, "db">, userId: string): Promise<void> {
  await withTransaction(db, async (tx) => {
    await lockUsers(tx, [userId]);
    const moves = (await selectScores(tx, userId)).map((score) => ({ ...score, players: -1 }));
    await deleteUser(tx, userId);
    await tallyScoreMoves(tx, moves);
  });
}

/** Ends in the same way whether or not the address has an account. */
export async function deleteAccountByCode(request: AuthRequest, answer: CodeAnswer): Promise<void> {
  const { context } = request;
  await redeemCode(request, answer, "deletion");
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
