import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { usePendingCheckIns } from "@/hooks/use-pending-check-ins";
import { useServices } from "@/hooks/use-services";
import { unwrap } from "@/lib/api-error";
import type { PastCheckIn } from "@/lib/spot/targets";
import { MAX_CHECK_INS_PER_DAY } from "@skyglint/api/check-ins";

/** A pass lasts a day at most, so it touches two days' allowances. */
const QUERY = { limit: 2 * MAX_CHECK_INS_PER_DAY };

/** Every check-in that could belong to a pass still under way, confirmed or not. */
export function usePastCheckIns(): PastCheckIn[] {
  const { api } = useServices();
  const pending = usePendingCheckIns();
  const { data } = useQuery({
    queryKey: ["me", "latest-check-ins"],
    queryFn: ({ signal }) => unwrap(api.GET("/me/checkins", { params: { query: QUERY }, signal })),
  });

  return useMemo(() => {
    const confirmed =
      data?.checkIns.map(({ object, at }) => ({ noradId: object.noradId, at })) ?? [];
    const claims = [...confirmed, ...pending.map(({ claim }) => claim)];
    return claims.map(({ noradId, at }) => ({ noradId, atMs: Date.parse(at) }));
  }, [data, pending]);
}
