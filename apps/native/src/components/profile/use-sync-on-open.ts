import { useEffect } from "react";

import { useSession } from "@/hooks/use-account";
import { useApp } from "@/hooks/use-app";

/** Looks for changes from other phones as a screen opens, and gives a player's pull to refresh. */
export function useSyncOnOpen(): (() => Promise<void>) | undefined {
  const { accountSync } = useApp();
  useEffect(() => void accountSync.run(), [accountSync]);
  return useSession().status === "signed-in" ? () => accountSync.run() : undefined;
}
