import type { QueryClient } from "@tanstack/react-query";
import { compact } from "es-toolkit";

import type { Api } from "@/lib/api";
import { unwrap } from "@/lib/api-error";
import { formatCount } from "@/lib/format";
import type { CheckInQueue } from "@/lib/game/check-ins";
import { invalidateLeaderboards } from "@/lib/game/queries";
import type { Dialogs } from "@/services/dialogs";
import type { CodeAnswer, Me } from "@skyglint/api/account/account";

import type { Outbox } from "./outbox";
import { getCachedMe, setCachedMe } from "./queries";
import type { SessionStore } from "./session";

interface Dependencies {
  api: Api;
  queryClient: QueryClient;
  dialogs: Dialogs;
  session: SessionStore;
  outbox: Outbox;
  checkIns: CheckInQueue;
}

export async function requestCode(api: Api, email: string): Promise<void> {
  await unwrap(api.POST("/auth/code", { body: { email } }));
}

/**
 * Signing in to another account clears the expired session's data, which may be the last copy: once
 * an account is deleted on another phone, its own email address opens a new one.
 */
async function confirmAccountSwitch(app: Dependencies, nextUser: Me): Promise<boolean> {
  const { user } = app.session.getState();
  if (!user || user.id === nextUser.id) return true;
  const wasDeleted = getCachedMe(app.queryClient)?.email === nextUser.email;
  const sentences = [
    wasDeleted
      ? `The account ${user.handle} was deleted, so this is a new one.`
      : `You were signed in as ${user.handle}, and this is another account.`,
    "The old account’s favourites and presets will leave this phone.",
    describeUnsent(app),
  ];
  return app.dialogs.confirm({
    title: "Switch accounts?",
    message: compact(sentences).join(" "),
    action: "Switch anyway",
    destructive: true,
  });
}

/** Gives the player who is now signed in, or null if they cancelled a switch of accounts. */
export async function redeemCode(app: Dependencies, body: CodeAnswer): Promise<Me | null> {
  const { token, user } = await unwrap(app.api.POST("/auth/verify", { body }));
  if (!(await confirmAccountSwitch(app, user))) return null;
  await app.session.signIn({ token, user });
  setCachedMe(app.queryClient, user);
  return user;
}

export async function changeHandle(app: Dependencies, handle: string): Promise<void> {
  const me = await unwrap(app.api.PATCH("/me", { body: { handle } }));
  app.session.setHandle(me.handle);
  setCachedMe(app.queryClient, me);
  void invalidateLeaderboards(app.queryClient);
}

/** What would be lost if the account left this phone now, as a sentence. Null if nothing would. */
function describeUnsent(app: Dependencies): string | null {
  const checkIns = app.checkIns.getState().pending.length;
  const hasChanges = app.outbox.getState().changes.length > 0;
  const parts = [
    checkIns > 0 && formatCount(checkIns, "check-in"),
    hasChanges && "changes to favourites or presets",
  ].filter(Boolean);
  return parts.length > 0
    ? `You will lose ${parts.join(" and ")} that this phone has yet to send.`
    : null;
}

export function confirmSignOut(app: Dependencies): Promise<boolean> {
  const unsent = describeUnsent(app);
  // An expired session may be that of an account which was deleted on another phone.
  const caveat = app.session.getState().status === "expired" ? ", unless it was deleted" : "";
  return app.dialogs.confirm({
    title: "Sign out?",
    message:
      unsent ??
      `Your favourites and presets will leave this phone. They stay in your account${caveat}.`,
    action: unsent ? "Sign out anyway" : "Sign out",
    destructive: true,
  });
}

export function confirmDeletion({ dialogs }: Dependencies): Promise<boolean> {
  return dialogs.confirm({
    title: "Delete your account?",
    message:
      "Your handle, points, check-ins, friends, favourites and presets will be erased at once. This cannot be undone.",
    action: "Delete",
    destructive: true,
  });
}

export async function deleteAccount(app: Dependencies): Promise<void> {
  await unwrap(app.api.DELETE("/me"));
  await app.session.signOut();
}
