import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { unwrap } from "@/lib/api-error";
import { BY_OFFSET } from "@/lib/query-client";
import type { Me } from "@skyglint/api/account/account";
import { type CheckInHistory, MAX_CHECK_INS_PER_DAY } from "@skyglint/api/game/check-ins";

import { useServices } from "./use-services";
import { useSession } from "./use-session";

/** A pass lasts a day at most, so it touches two days' allowances. */
const CHECK_INS_PER_PAGE = 2 * MAX_CHECK_INS_PER_DAY;

/** While the session is expired, this keeps what was last fetched. */
export function useMe(): UseQueryResult<Me> {
  const { api } = useServices();
  return useQuery({
    queryKey: ["me"],
    queryFn: ({ signal }) => unwrap(api.GET("/me", { signal })),
    enabled: useSession().status === "signed-in",
  });
}

/** Latest first. The first page holds every check-in that could belong to a pass still under way. */
export function useOwnCheckIns(): UseInfiniteQueryResult<InfiniteData<CheckInHistory>> {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: ["me", "check-ins"],
    queryFn({ pageParam, signal }) {
      const query = { limit: CHECK_INS_PER_PAGE, offset: pageParam };
      return unwrap(api.GET("/me/checkins", { params: { query }, signal }));
    },
    enabled: useSession().status === "signed-in",
    ...BY_OFFSET,
  });
}
