import { uniqBy } from "es-toolkit";
import { useMemo } from "react";

import { useAppStore } from "@/hooks/use-app-store";
import { useOwnCheckIns } from "@/hooks/use-me";
import { usePendingCheckIns } from "@/hooks/use-pending-check-ins";
import { checkInQueue, type PastCheckIn, toPastCheckIn } from "@/lib/game/check-ins";

/** Every check-in that could belong to today or to a pass still under way, confirmed or not. */
export function usePastCheckIns(): PastCheckIn[] {
  const pending = usePendingCheckIns();
  const accepted = useAppStore(checkInQueue, (queue) => queue.accepted);
  const history = useOwnCheckIns().data?.pages[0]?.checkIns;

  return useMemo(() => {
    const fetched = (history ?? []).map(({ id, object, at }) => ({
      id,
      noradId: object.noradId,
      atMs: Date.parse(at),
    }));
    return uniqBy([...fetched, ...accepted, ...pending.map(toPastCheckIn)], ({ id }) => id);
  }, [accepted, history, pending]);
}
