import type { QueryClient, UseQueryOptions } from "@tanstack/react-query";

import { invalidateMe } from "@/lib/account/queries";
import type { Session } from "@/lib/account/session";
import type { Api } from "@/lib/api";
import { unwrap } from "@/lib/api-error";
import { BY_OFFSET, type PagedQueryOptions } from "@/lib/query-client";
import { type CheckInHistory, MAX_CHECK_INS_PER_DAY } from "@skyglint/api/game/check-ins";
import type { Badges, Collection } from "@skyglint/api/game/collection";
import type { Leaderboard, LeaderboardScope } from "@skyglint/api/game/leaderboards";

import type { CollectionStore } from "./collection";

const CHECK_INS_KEY = "check-ins";
const COLLECTION_KEY = "collection";
const LEADERBOARDS_KEY = "leaderboards";
/** A pass lasts a day at most, so it touches two days' allowances. */
const CHECK_INS_PER_PAGE = 2 * MAX_CHECK_INS_PER_DAY;

/** Latest first. The first page holds every check-in that could belong to a pass still under way. */
export function ownCheckInsQuery(api: Api): PagedQueryOptions<CheckInHistory> {
  return {
    queryKey: [CHECK_INS_KEY],
    queryFn({ pageParam: offset, signal }) {
      const query = { limit: CHECK_INS_PER_PAGE, offset };
      return unwrap(api.GET("/me/checkins", { params: { query }, signal }));
    },
    ...BY_OFFSET,
  };
}

/** Brings the store up to date, which keeps the reply itself. */
export function collectionQuery(store: CollectionStore): UseQueryOptions<Collection> {
  return {
    queryKey: [COLLECTION_KEY],
    queryFn: ({ signal }) => store.download(signal),
    meta: { stored: false },
  };
}

export function friendBadgesQuery(api: Api, playerId: string): UseQueryOptions<Badges> {
  const params = { path: { playerId } };
  return {
    queryKey: ["friend-badges", playerId],
    queryFn: ({ signal }) =>
      unwrap(api.GET("/orbit/friends/{playerId}/badges", { params, signal })),
  };
}

export function leaderboardQuery(
  api: Api,
  scope: LeaderboardScope,
  status: Session["status"],
): PagedQueryOptions<Leaderboard> {
  return {
    // A session that expires can still read the board, as a guest does.
    queryKey: [LEADERBOARDS_KEY, scope, status],
    queryFn: ({ pageParam: offset, signal }) =>
      unwrap(api.GET("/leaderboards", { params: { query: { scope, offset } }, signal })),
    // A friend may have joined since the last look.
    refetchOnMount: "always",
    ...BY_OFFSET,
  };
}

export function invalidateLeaderboards(client: QueryClient): Promise<void> {
  return client.invalidateQueries({ queryKey: [LEADERBOARDS_KEY] });
}

/** Everything that a check-in changes. */
export async function invalidateScores(client: QueryClient): Promise<void> {
  await Promise.all([
    invalidateMe(client),
    client.invalidateQueries({ queryKey: [CHECK_INS_KEY] }),
    client.invalidateQueries({ queryKey: [COLLECTION_KEY] }),
    invalidateLeaderboards(client),
  ]);
}
