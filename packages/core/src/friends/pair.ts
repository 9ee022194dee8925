import { subMilliseconds } from "date-fns";

import { DAY_MS } from "@skyglint/astro/time";
import type { Executor } from "@skyglint/db/client";
import {
  deleteFriendship,
  type Friendship,
  selectFriendship,
  upsertFriendship,
} from "@skyglint/db/queries/friendships";

import { withPlayersLocked } from "../account/lock";
import type { Clock, Context } from "../context";
import { Refusal } from "../refusal";

/** Unanswered and declined requests lapse alike, so that a sender cannot tell them apart. */
const REQUEST_LIFE_MS = 30 * DAY_MS;

/** What stands between the user and another player. */
export interface Pair {
  sent: Friendship | undefined;
  received: Friendship | undefined;
}

/** Requests made up to this time have lapsed. */
export function lapseTime(clock: Clock): Date {
  return subMilliseconds(clock.now(), REQUEST_LIFE_MS);
}

export function refuseSelf(userId: string, otherId: string): void {
  if (userId === otherId)
    throw new Refusal("invalid_request", "Choose a player other than yourself.");
}

/** Runs `change` in a transaction that holds both players. */
export async function changePair<Result>(
  { db, clock }: Context,
  userId: string,
  otherId: string,
  change: (tx: Executor, pair: Pair) => Promise<Result>,
): Promise<Result> {
  refuseSelf(userId, otherId);
  const since = lapseTime(clock);
  return withPlayersLocked(db, [userId, otherId], async (tx) =>
    change(tx, {
      sent: await selectFriendship(tx, { fromId: userId, toId: otherId }, since),
      received: await selectFriendship(tx, { fromId: otherId, toId: userId }, since),
    }),
  );
}

/** Ends a friendship or request. A declined one is only hidden, so that it still bars asking again. */
export async function dissolve(tx: Executor, friendship: Friendship): Promise<void> {
  if (friendship.state === "declined")
    await upsertFriendship(tx, { ...friendship, cancelled: true });
  else await deleteFriendship(tx, friendship);
}
