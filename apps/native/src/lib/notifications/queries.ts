import type { QueryClient, UseQueryOptions } from "@tanstack/react-query";

import type { Api } from "@/lib/api";
import { unwrap } from "@/lib/api-error";
import { BY_OFFSET, type PagedQueryOptions } from "@/lib/query-client";
import type { Inbox } from "@skyglint/api/notifications/notifications";
import type { Subscription } from "@skyglint/api/notifications/subscriptions";

const INBOX_KEY = "inbox";

export function inboxQuery(api: Api): PagedQueryOptions<Inbox> {
  return {
    queryKey: [INBOX_KEY, "list"],
    queryFn: ({ pageParam: offset, signal }) =>
      unwrap(api.GET("/inbox", { params: { query: { offset, friends: "true" } }, signal })),
    staleTime: 0,
    ...BY_OFFSET,
  };
}

export function unreadCountQuery(api: Api): UseQueryOptions<Inbox> {
  return {
    queryKey: [INBOX_KEY, "unread"],
    queryFn: ({ signal }) =>
      unwrap(api.GET("/inbox", { params: { query: { limit: 1, friends: "true" } }, signal })),
    staleTime: 0,
    // It is polled, which retries it too.
    refetchInterval: false,
  };
}

export function subscriptionsQuery(
  api: Api,
  userId: string | undefined,
): UseQueryOptions<{ subscriptions: Subscription[] }, Error, Subscription[]> {
  return {
    queryKey: ["subscriptions", userId],
    queryFn: ({ signal }) => unwrap(api.GET("/subscriptions", { signal })),
  };
}

export function invalidateInbox(client: QueryClient): Promise<void> {
  return client.invalidateQueries({ queryKey: [INBOX_KEY] });
}
