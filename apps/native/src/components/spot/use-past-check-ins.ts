import { useMemo } from "react";

import { useOwnCheckIns } from "@/hooks/use-me";
import { usePendingCheckIns } from "@/hooks/use-pending-check-ins";
import type { PastCheckIn } from "@/lib/spot/targets";

/** Every check-in that could belong to a pass still under way, confirmed or not. */
export function usePastCheckIns(): PastCheckIn[] {
  const pending = usePendingCheckIns();
  const confirmed = useOwnCheckIns().data?.pages[0]?.checkIns;

  return useMemo(
    () => [
      ...(confirmed ?? []).map(({ object, at }) => ({
        noradId: object.noradId,
        atMs: Date.parse(at),
      })),
      ...pending.map(({ claim }) => ({ noradId: claim.noradId, atMs: Date.parse(claim.at) })),
    ],
    [confirmed, pending],
  );
}
