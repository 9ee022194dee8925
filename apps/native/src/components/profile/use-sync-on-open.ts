import { useEffect } from "react";

import { useServices } from "@/hooks/use-services";
import { useSession } from "@/hooks/use-session";
import { syncSavedItems } from "@/lib/account/saved-items";

/** Looks for changes from other phones as a screen opens, and gives a player's pull to refresh. */
export function useSyncOnOpen(): (() => Promise<void>) | undefined {
  const services = useServices();
  useEffect(() => void syncSavedItems(services), [services]);
  return useSession().status === "signed-in" ? () => syncSavedItems(services) : undefined;
}
