import type { CodeAnswer, SignedIn } from "@skyglint/api/account/account";
import { deleteSession, upsertUser } from "@skyglint/db/queries/users";

import type { Context } from "../context";
import { redeemCode, type Visit } from "./codes";
import { inventHandle } from "./handles";
import { getProfile } from "./profile";

export async function signIn(visit: Visit, answer: CodeAnswer): Promise<SignedIn> {
  const { context, auth } = visit;
  await redeemCode(visit, answer, "sign-in");
  const userId = await upsertUser(context.db, answer.email, await inventHandle(context));
  return { token: await auth.startSession(userId), user: await getProfile(context, userId) };
}

export async function signOut({ db }: Context, sessionId: string): Promise<void> {
  await deleteSession(db, sessionId);
}
