import type { CodeAnswer, SignedIn } from "@skyglint/api/accounts";
import { deleteSession } from "@skyglint/db/queries/users";

import type { Context } from "../context";
import { countGuess, type Visit, wrongCode } from "./codes";
import { inventHandle } from "./handles";
import { getProfile } from "./profile";

export async function signIn(visit: Visit, answer: CodeAnswer): Promise<SignedIn> {
  const { context, auth } = visit;
  await countGuess(visit);
  const session = await auth.redeemSignInCode(answer, await inventHandle(context));
  if (!session) throw wrongCode();
  return { token: session.token, user: await getProfile(context, session.userId) };
}

export async function signOut({ db }: Context, sessionId: string): Promise<void> {
  await deleteSession(db, sessionId);
}
