import { utc } from "@date-fns/utc";
import { startOfDay, subDays } from "date-fns";

import type { PageQuery } from "@skyglint/api/fields";
import type { FriendFeed } from "@skyglint/api/friends";
import {
  deleteCheer,
  insertCheer,
  selectFriendCheckIns,
  selectFriendOfCheckIn,
} from "@skyglint/db/queries/friends/feed";

import { withPlayersLocked } from "../account/lock";
import type { Context } from "../context";
import { readPage } from "../paging";
import { Refusal } from "../refusal";
import { notifyPlayer } from "./notices";

const FEED_DAYS = 7;

export async function getFriendFeed(
  { db, clock }: Context,
  userId: string,
  page: PageQuery,
): Promise<FriendFeed> {
  // Whole days leave the feed together. With a sliding edge, each check-in would leave at its time.
  const since = subDays(startOfDay(clock.now(), { in: utc }), FEED_DAYS);
  const { rows, nextOffset } = await readPage(page, (range) =>
    selectFriendCheckIns(db, userId, since, range),
  );
  return { checkIns: rows, nextOffset };
}

export async function addCheer(
  { db, clock }: Context,
  userId: string,
  checkInId: string,
): Promise<void> {
  const friendId = await selectFriendOfCheckIn(db, userId, checkInId);
  if (!friendId) throw new Refusal("not_found", "You can only cheer a friend’s check-in.");
  await withPlayersLocked(db, [userId, friendId], async (tx) => {
    const noticeId = await notifyPlayer(
      tx,
      { userId: friendId, fromId: userId, kind: "cheer" },
      clock.now(),
    );
    await insertCheer(tx, { userId, checkInId, noticeId });
  });
}

export function removeCheer({ db }: Context, userId: string, checkInId: string): Promise<void> {
  return deleteCheer(db, userId, checkInId);
}
