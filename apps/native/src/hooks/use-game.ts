import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useStore } from "zustand";

import { includePending, type PendingCheckIn } from "@/lib/game/check-ins";
import { collectionQuery, ownCheckInsQuery } from "@/lib/game/queries";
import { toPlayerDay } from "@skyglint/api/game/catches";
import type { CheckInHistory } from "@skyglint/api/game/check-ins";
import { type Collection, EMPTY_COLLECTION } from "@skyglint/api/game/collection";
import { DAY_MS } from "@skyglint/astro/time";

import { useSession } from "./use-account";
import type { Action } from "./use-action";
import { useApp } from "./use-app";
import { useClockValue, useTimeFormat } from "./use-clock";
import { useOpenTab } from "./use-navigation";
import { usePlace } from "./use-places";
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

/** Null until the phone has downloaded it once. A guest's is empty. */
export function useCollection(): { collection: Collection | null; query: UseQueryResult } {
  const app = useApp();
  const { status } = useSession();
  const query = useQuery({ ...collectionQuery(app.collection), enabled: status === "signed-in" });
  const saved = useStore(app.collection, (state) => state.saved);
  const pending = usePendingCheckIns();
  const collection = status === "guest" ? EMPTY_COLLECTION : includePending(saved, pending);
  return { collection, query };
}

/** The day of the challenge and the streak. Without a place, the time zone stands for the longitude. */
export function usePlayerDay(): number {
  const place = usePlace();
  const times = useTimeFormat();
  return useClockValue((atMs) => {
    const lonDeg = place?.observer.lonDeg ?? (360 * times.utcOffsetMs(atMs)) / DAY_MS;
    return toPlayerDay({ atMs, lonDeg });
  });
}
