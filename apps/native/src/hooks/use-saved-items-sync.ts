import { useEffect } from "react";

import { outboxStore } from "@/lib/account/outbox";
import { followSession, SAVED_ITEMS_ROUTES, syncSavedItems } from "@/lib/account/saved-items";
import { toast } from "@/lib/toast";
import { SECOND_MS } from "@skyglint/astro/time";

import { useAppStore } from "./use-app-store";
import { useBackgroundSync } from "./use-polling";
import { useServices } from "./use-services";

const POLL_INTERVAL_MS = 30 * SECOND_MS;

/** Keeps favourites and presets the same on the phone and in the account. */
export function useSavedItemsSync(): void {
  const services = useServices();
  const hasChanges = useAppStore(outboxStore, ({ changes }) => changes.length > 0);
  useEffect(() => followSession(services), [services]);
  const sync = useBackgroundSync(syncSavedItems, {
    routes: SAVED_ITEMS_ROUTES,
    intervalMs: hasChanges ? POLL_INTERVAL_MS : undefined,
  });

  useEffect(
    () =>
      outboxStore(services).subscribe(({ changes, notices }, previous) => {
        if (changes.length > 0) sync();
        if (notices.length > previous.notices.length) toast.error("Not saved. See Profile");
      }),
    [services, sync],
  );
}
