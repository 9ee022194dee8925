import { compact } from "es-toolkit";

import { unwrap } from "@/lib/api-error";
import { queryClientOf } from "@/lib/query-client";
import { rememberHandle, sessionStore, signIn } from "@/lib/session";
import type { Services } from "@/services/services";
import type { CodeAnswer, Me } from "@skyglint/api/accounts";

import { describeUnsent } from "./leave";

export async function requestCode({ api }: Services, email: string): Promise<void> {
  await unwrap(api.POST("/auth/code", { body: { email } }));
}

/**
 * What an expired session holds goes to no other account. It may be the last copy: once an account
 * is deleted elsewhere, even its own address opens another.
 */
async function mayReplaceSession(services: Services, newcomer: Me): Promise<boolean> {
  const { user } = sessionStore(services).getState();
  if (!user || user.id === newcomer.id) return true;
  const wasDeleted = queryClientOf(services).getQueryData<Me>(["me"])?.email === newcomer.email;
  const sentences = [
    wasDeleted
      ? `The account ${user.handle} was deleted, so this is a new one.`
      : `You were signed in as ${user.handle}, and this is another account.`,
    "The old account’s favourites and presets will leave this phone.",
    describeUnsent(services),
  ];
  return services.dialogs.confirm({
    title: "Switch accounts?",
    message: compact(sentences).join(" "),
    action: "Switch anyway",
    destructive: true,
  });
}

/** Gives the player who is now signed in, or null if they thought better of it. */
export async function redeemCode(services: Services, body: CodeAnswer): Promise<Me | null> {
  const { token, user } = await unwrap(services.api.POST("/auth/verify", { body }));
  if (!(await mayReplaceSession(services, user))) return null;
  await signIn(services, { token, user });
  queryClientOf(services).setQueryData(["me"], user);
  return user;
}

export async function changeHandle(services: Services, handle: string): Promise<void> {
  const me = await unwrap(services.api.PATCH("/me", { body: { handle } }));
  rememberHandle(services, me.handle);
  const client = queryClientOf(services);
  client.setQueryData(["me"], me);
  void client.invalidateQueries({ queryKey: ["leaderboards"] });
}
