import { findRelation, type FriendLists, type PlayerMatches } from "@skyglint/api/friends";
import { MINUTE_MS } from "@skyglint/astro/time";
import {
  selectBlocked,
  selectFriends,
  selectIncoming,
  selectOutgoing,
  selectPlayersByPrefix,
} from "@skyglint/db/queries/friends/players";

import type { Context } from "../context";
import { enforceRateLimit, type RateLimit } from "../rate-limits";
import { getRequestCutoff } from "./pair";

const MAX_MATCHES = 20;
const SEARCHES: RateLimit = { name: "searches", uses: 120, windowMs: MINUTE_MS };

export async function getFriendLists({ db, clock }: Context, userId: string): Promise<FriendLists> {
  const since = getRequestCutoff(clock);
  const [friends, incoming, outgoing, blocked] = await Promise.all([
    selectFriends(db, userId),
    selectIncoming(db, userId, since),
    selectOutgoing(db, userId, since),
    selectBlocked(db, userId),
  ]);
  return { friends, incoming, outgoing, blocked };
}

export async function searchPlayers(
  context: Context,
  userId: string,
  prefix: string,
): Promise<PlayerMatches> {
  await enforceRateLimit(context, SEARCHES, userId);
  const [matches, lists] = await Promise.all([
    selectPlayersByPrefix(context.db, userId, prefix, MAX_MATCHES),
    getFriendLists(context, userId),
  ]);
  return {
    players: matches.map((player) => ({ ...player, relation: findRelation(lists, player.id) })),
  };
}
