import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";

import { unwrap } from "@/lib/api-error";
import type { Route } from "@/lib/backoff";
import { BY_OFFSET } from "@/lib/query-client";
import type { Inbox, ReadMark } from "@skyglint/api/notifications/notifications";
import { MINUTE_MS } from "@skyglint/astro/time";

import { useInFront } from "./use-in-front";
import { usePolling } from "./use-polling";
import { useServices } from "./use-services";
import { useSession } from "./use-session";

const ROUTES: Route[] = ["/inbox"];

export function useInbox(): UseInfiniteQueryResult<InfiniteData<Inbox>> {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: ["inbox", "list"],
    queryFn: ({ pageParam: offset, signal }) =>
      unwrap(api.GET("/inbox", { params: { query: { offset } }, signal })),
    staleTime: 0,
    ...BY_OFFSET,
  });
}

/** Kept up to date for as long as the screen is in front. */
export function useUnreadCount(): number {
  const { api } = useServices();
  const signedIn = useSession().status === "signed-in";
  const watching = useInFront() && signedIn;
  const { data, refetch } = useQuery({
    queryKey: ["inbox", "unread"],
    queryFn: ({ signal }) => unwrap(api.GET("/inbox", { params: { query: { limit: 1 } }, signal })),
    staleTime: 0,
    enabled: watching,
    refetchInterval: false,
  });

  usePolling(refetch, { routes: ROUTES, intervalMs: MINUTE_MS, enabled: watching });
  return signedIn && data ? data.unread : 0;
}

export function useMarkAsRead(): UseMutationResult<unknown, Error, ReadMark> {
  const { api } = useServices();
  const client = useQueryClient();
  return useMutation({
    mutationFn: (body: ReadMark) => unwrap(api.POST("/inbox/read", { body })),
    onSuccess: () => client.invalidateQueries({ queryKey: ["inbox"] }),
  });
}
