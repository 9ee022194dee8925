import {
  type InfiniteData,
  keepPreviousData,
  type QueryClient,
  type UseQueryOptions,
} from "@tanstack/react-query";

import type { Api } from "@/lib/api";
import { unwrap } from "@/lib/api-error";
import { BY_OFFSET, type PagedQueryOptions } from "@/lib/query-client";
import type { FriendCheckIn, FriendFeed, FriendLists, PlayerMatches } from "@skyglint/api/friends";

const FRIENDS_KEY = "friends";
const LISTS_KEY = [FRIENDS_KEY, "lists"];
const FEED_KEY = [FRIENDS_KEY, "feed"];

export function friendListsQuery(api: Api): UseQueryOptions<FriendLists> {
  return {
    queryKey: LISTS_KEY,
    queryFn: ({ signal }) => unwrap(api.GET("/orbit", { signal })),
    staleTime: 0,
  };
}

export function friendFeedQuery(api: Api): PagedQueryOptions<FriendFeed> {
  return {
    queryKey: FEED_KEY,
    queryFn: ({ pageParam: offset, signal }) =>
      unwrap(api.GET("/orbit/feed", { params: { query: { offset } }, signal })),
    ...BY_OFFSET,
  };
}

export function playerSearchQuery(api: Api, handle: string): UseQueryOptions<PlayerMatches> {
  return {
    queryKey: [FRIENDS_KEY, "search", handle],
    queryFn: ({ signal }) =>
      unwrap(api.GET("/orbit/search", { params: { query: { handle } }, signal })),
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { stored: false },
  };
}

export function withoutRequestsFrom(lists: FriendLists, playerIds: string[]): FriendLists {
  return { ...lists, incoming: lists.incoming.filter(({ id }) => !playerIds.includes(id)) };
}

/** Takes a request out of the saved lists, which may be shown again before they are next fetched. */
export function forgetRequest(client: QueryClient, playerId: string): void {
  client.setQueryData<FriendLists>(
    LISTS_KEY,
    (lists) => lists && withoutRequestsFrom(lists, [playerId]),
  );
}

export function withCheer(checkIn: FriendCheckIn, cheered: boolean): FriendCheckIn {
  const cheers = checkIn.cheers - Number(checkIn.cheered) + Number(cheered);
  return { ...checkIn, cheered, cheers };
}

/** So that a cheer that was saved stays, though the feed cannot be fetched again. */
export function setCachedCheer(client: QueryClient, checkInId: string, cheered: boolean): void {
  const update = (page: FriendFeed): FriendFeed => ({
    ...page,
    checkIns: page.checkIns.map((old) => (old.id === checkInId ? withCheer(old, cheered) : old)),
  });
  client.setQueryData<InfiniteData<FriendFeed>>(
    FEED_KEY,
    (feed) => feed && { ...feed, pages: feed.pages.map(update) },
  );
}

export function invalidateFriendFeed(client: QueryClient): Promise<void> {
  return client.invalidateQueries({ queryKey: FEED_KEY });
}

export function invalidateFriends(client: QueryClient): Promise<void> {
  return client.invalidateQueries({ queryKey: [FRIENDS_KEY] });
}
