import { compact } from "es-toolkit";

import { unwrap } from "@/lib/api-error";
import { formatCount } from "@/lib/format";
import { checkInQueue } from "@/lib/game/check-ins";
import { queryClientOf } from "@/lib/query-client";
import type { Services } from "@/services/services";
import type { CodeAnswer, Me } from "@skyglint/api/account/account";

import { outboxStore } from "./outbox";
import { rememberHandle, sessionStore, signIn, signOut } from "./session";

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

/** What would be lost if the account left this phone now, as a sentence. Null if nothing would. */
export function describeUnsent(services: Services): string | null {
  const checkIns = checkInQueue(services).getState().pending.length;
  const hasChanges = outboxStore(services).getState().changes.length > 0;
  const parts = [
    checkIns > 0 && formatCount(checkIns, "check-in"),
    hasChanges && "changes to favourites or presets",
  ].filter(Boolean);
  return parts.length > 0
    ? `You will lose ${parts.join(" and ")} that this phone has yet to send.`
    : null;
}

export function confirmSignOut(services: Services): Promise<boolean> {
  const unsent = describeUnsent(services);
  // An expired session may be that of an account which was deleted on another phone.
  const caveat =
    sessionStore(services).getState().status === "expired" ? ", unless it was deleted" : "";
  return services.dialogs.confirm({
    title: "Sign out?",
    message:
      unsent ??
      `Your favourites and presets will leave this phone. They stay in your account${caveat}.`,
    action: unsent ? "Sign out anyway" : "Sign out",
    destructive: true,
  });
}

export function confirmDeletion({ dialogs }: Services): Promise<boolean> {
  return dialogs.confirm({
    title: "Delete your account?",
    message:
      "Your handle, points, check-ins, friends, favourites and presets will be erased at once. This cannot be undone.",
    action: "Delete",
    destructive: true,
  });
}

export async function deleteAccount(services: Services): Promise<void> {
  await unwrap(services.api.DELETE("/me"));
  await signOut(services);
}
