import { MAX_FRIENDS, type RequestOutcome } from "@skyglint/api/friends";
import { DAY_MS } from "@skyglint/astro/time";
import type { Executor } from "@skyglint/db/client";
import {
  countFriends,
  deleteFriendship,
  deleteRequestsUpTo,
  type Direction,
  type Friendship,
  isEitherBlocked,
  upsertFriendship,
} from "@skyglint/db/queries/friends/friendships";

import type { Context } from "../context";
import { enforceRateLimit, type RateLimit } from "../rate-limits";
import { noSuchPlayer, Refusal } from "../refusal";
import { notifyPlayer } from "./notices";
import { endFriendship, getRequestCutoff, type Pair, withPairLocked } from "./pair";

const FRIEND_REQUESTS: RateLimit = { name: "friend requests", uses: 250, windowMs: DAY_MS };

function findAccepted({ sent, received }: Pair): Friendship | undefined {
  return [sent, received].find((friendship) => friendship?.state === "accepted");
}

async function checkFriendLimit(tx: Executor, userId: string): Promise<void> {
  if ((await countFriends(tx, userId)) < MAX_FRIENDS) return;
  throw new Refusal(
    "limit_reached",
    `Your Orbit is full, at ${MAX_FRIENDS} friends. Remove one first.`,
  );
}

async function openRequest(tx: Executor, { fromId, toId }: Direction, now: Date): Promise<void> {
  const noticeId = await notifyPlayer(tx, { userId: toId, fromId, kind: "friend_request" }, now);
  await upsertFriendship(tx, {
    fromId,
    toId,
    state: "pending",
    requestedAt: now,
    cancelled: false,
    noticeId,
  });
}

async function acceptFriendship(tx: Executor, received: Friendship, now: Date): Promise<void> {
  const { fromId, toId } = received;
  await checkFriendLimit(tx, toId);
  if ((await countFriends(tx, fromId)) >= MAX_FRIENDS) {
    throw new Refusal("limit_reached", `That player’s Orbit is full, at ${MAX_FRIENDS} friends.`);
  }
  const noticeId = await notifyPlayer(
    tx,
    { userId: fromId, fromId: toId, kind: "request_accepted" },
    now,
  );
  await upsertFriendship(tx, { ...received, state: "accepted", noticeId });
  // An older request may run the other way.
  await deleteFriendship(tx, { fromId: toId, toId: fromId });
}

export async function sendRequest(
  context: Context,
  userId: string,
  otherId: string,
): Promise<RequestOutcome> {
  await enforceRateLimit(context, FRIEND_REQUESTS, userId);
  return withPairLocked(context, userId, otherId, async (tx, { sent, received }) => {
    if (await isEitherBlocked(tx, userId, otherId)) throw noSuchPlayer();
    if (findAccepted({ sent, received })) {
      throw new Refusal("already_exists", "That player is already in your Orbit.");
    }
    if (received && !received.cancelled) {
      await acceptFriendship(tx, received, context.clock.now());
      return { relation: "friend" };
    }
    if (sent && !sent.cancelled) {
      throw new Refusal("already_exists", "You have already sent that player a request.");
    }

    await checkFriendLimit(tx, userId);
    // A request that was declined and then cancelled comes back as it was: declined.
    if (sent) await upsertFriendship(tx, { ...sent, cancelled: false });
    else await openRequest(tx, { fromId: userId, toId: otherId }, context.clock.now());
    return { relation: "outgoing" };
  });
}

export function cancelRequest(context: Context, userId: string, otherId: string): Promise<void> {
  return withPairLocked(context, userId, otherId, async (tx, { sent }) => {
    if (sent && sent.state !== "accepted") await endFriendship(tx, sent);
  });
}

export function acceptRequest(context: Context, userId: string, otherId: string): Promise<void> {
  return withPairLocked(context, userId, otherId, async (tx, pair) => {
    if (findAccepted(pair)) return;
    if (pair.received?.state !== "pending") {
      throw new Refusal("not_found", "That request is no longer open.");
    }
    await acceptFriendship(tx, pair.received, context.clock.now());
  });
}

export function declineRequest(context: Context, userId: string, otherId: string): Promise<void> {
  return withPairLocked(context, userId, otherId, async (tx, { received }) => {
    if (received?.state === "pending")
      await upsertFriendship(tx, { ...received, state: "declined" });
  });
}

export function removeFriend(context: Context, userId: string, otherId: string): Promise<void> {
  return withPairLocked(context, userId, otherId, async (tx, pair) => {
    const friendship = findAccepted(pair);
    if (friendship) await endFriendship(tx, friendship);
  });
}

export function deleteExpiredRequests({ db, clock }: Context): Promise<void> {
  return deleteRequestsUpTo(db, getRequestCutoff(clock));
}
