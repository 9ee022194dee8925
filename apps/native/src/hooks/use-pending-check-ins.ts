import { checkInQueue, type PendingCheckIn } from "@/lib/game/check-ins";

import { useAppStore } from "./use-app-store";

/** The account's check-ins that the server has yet to confirm, oldest first. */
export function usePendingCheckIns(): PendingCheckIn[] {
  return useAppStore(checkInQueue, ({ pending }) => pending);
}
