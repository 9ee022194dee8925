import { unwrap } from "@/lib/api-error";
import { queryClientOf } from "@/lib/query-client";
import { rememberHandle, sessionStore, signIn } from "@/lib/session";
import type { Services } from "@/services/services";
import type { CodeAnswer, Me } from "@skyglint/api/accounts";

import { describeUnsent } from "./leave";

export async function requestCode({ api }: Services, email: string): Promise<void> {
  await unwrap(api.POST("/auth/code", { body: { email } }));
}

/** An expired session may still hold work that only its own account can take. */
async function mayReplaceSession(services: Services, newcomer: Me): Promise<boolean> {
  const { user } = sessionStore(services).getState();
  const unsent = describeUnsent(services);
  if (!user || user.id === newcomer.id || !unsent) return true;
  return services.dialogs.confirm({
    title: "Switch accounts?",
    message: `You were signed in as ${user.handle}, and this is another account. ${unsent}`,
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
