import { uniqBy } from "es-toolkit";
import { useMemo } from "react";
import { useStore } from "zustand";

import { useApp } from "@/hooks/use-app";
import { useOwnCheckIns, usePendingCheckIns } from "@/hooks/use-game";
import { type PastCheckIn, toPastCheckIn } from "@/lib/game/check-ins";

/** Every check-in that could belong to today or to a pass still under way, confirmed or not. */
export function usePastCheckIns(): PastCheckIn[] {
  const pending = usePendingCheckIns();
  const accepted = useStore(useApp().checkIns, (queue) => queue.accepted);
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
