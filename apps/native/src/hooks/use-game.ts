import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { useStore } from "zustand";

import type { PendingCheckIn } from "@/lib/game/check-ins";
import { ownCheckInsQuery } from "@/lib/game/queries";
import type { CheckInHistory } from "@skyglint/api/game/check-ins";

import { useSession } from "./use-account";
import type { Action } from "./use-action";
import { useApp } from "./use-app";
import { useOpenTab } from "./use-navigation";
import { useHasMotion } from "./use-sky";

/** Opens SatSpot. Undefined on a phone that has no motion sensors. */
export function usePlayAction(): Action | undefined {
  const openTab = useOpenTab();
  return useHasMotion()
    ? { label: "Play SatSpot", onPress: () => openTab("/sky?spot=1") }
    : undefined;
}

/** The account's check-ins that the server has yet to confirm, oldest first. */
export function usePendingCheckIns(): PendingCheckIn[] {
  return useStore(useApp().checkIns, ({ pending }) => pending);
}

export function useOwnCheckIns(): UseInfiniteQueryResult<InfiniteData<CheckInHistory>> {
  return useInfiniteQuery({
    ...ownCheckInsQuery(useApp().api),
    enabled: useSession().status === "signed-in",
  });
}
