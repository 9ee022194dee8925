import { subMilliseconds } from "date-fns";

import { DAY_MS } from "@skyglint/astro/time";
import type { Executor } from "@skyglint/db/client";
import {
  deleteFriendship,
  type Friendship,
  selectFriendship,
  upsertFriendship,
} from "@skyglint/db/queries/friends/friendships";

import { withPlayersLocked } from "../account/lock";
import type { Clock, Context } from "../context";
import { Refusal } from "../refusal";

/** Unanswered and declined requests expire alike, so that a sender cannot tell them apart. */
const REQUEST_TTL_MS = 30 * DAY_MS;

/** The friendship rows between the user and another player, one for each direction. */
export interface Pair {
  sent: Friendship | undefined;
  received: Friendship | undefined;
}

/** Requests made up to this time have expired. */
export function getRequestCutoff(clock: Clock): Date {
  return subMilliseconds(clock.now(), REQUEST_TTL_MS);
}

export function refuseSelf(userId: string, otherId: string): void {
  if (userId === otherId)
    throw new Refusal("invalid_request", "Choose a player other than yourself.");
}

/** Runs `change` in a transaction that locks both players' rows. */
export async function withPairLocked<Result>(
  { db, clock }: Context,
  userId: string,
  otherId: string,
  change: (tx: Executor, pair: Pair) => Promise<Result>,
): Promise<Result> {
  refuseSelf(userId, otherId);
  const since = getRequestCutoff(clock);
  return withPlayersLocked(db, [userId, otherId], async (tx) =>
    change(tx, {
      sent: await selectFriendship(tx, { fromId: userId, toId: otherId }, since),
      received: await selectFriendship(tx, { fromId: otherId, toId: userId }, since),
    }),
  );
}

/** Ends a friendship or request. A declined one is only hidden, so that it still bars asking again. */
export async function endFriendship(tx: Executor, friendship: Friendship): Promise<void> {
  if (friendship.state === "declined")
    await upsertFriendship(tx, { ...friendship, cancelled: true });
  else await deleteFriendship(tx, friendship);
}
