import { useEffect } from "react";

import { outboxStore } from "@/lib/account/outbox";
import { followSession, syncSavedItems } from "@/lib/account/sync";
import { toast } from "@/lib/toast";
import type { Services } from "@/services/services";
import { SECOND_MS } from "@skyglint/astro/time";

import { useOnForeground } from "./use-on-foreground";
import { useOnServerBack } from "./use-reachable";
import { useServices } from "./use-services";

const RETRY_INTERVAL_MS = 30 * SECOND_MS;

function watchOutbox(services: Services): () => void {
  const outbox = outboxStore(services);

  function sendChanges(): void {
    if (outbox.getState().changes.length > 0) void syncSavedItems(services);
  }

  const stops = [
    services.clock.every(RETRY_INTERVAL_MS, sendChanges),
    outbox.subscribe(sendChanges),
    outbox.subscribe(({ notices }, previous) => {
      if (notices.length > previous.notices.length) toast.error("Not saved. See Profile");
    }),
  ];
  return () => stops.forEach((stop) => stop());
}

/** Keeps favourites and presets the same on the phone and in the account. */
export function useSavedItemsSync(): void {
  const services = useServices();
  useEffect(() => followSession(services), [services]);
  useEffect(() => watchOutbox(services), [services]);
  useOnForeground(() => void syncSavedItems(services));
  useOnServerBack(() => void syncSavedItems(services));
}
