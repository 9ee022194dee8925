import { unwrap } from "@/lib/api-error";
import { formatCount } from "@/lib/format/numbers";
import { sessionStore, signOut } from "@/lib/session";
import { checkInQueue } from "@/lib/spot/queue";
import type { Services } from "@/services/services";

import { outboxStore } from "./outbox";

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
