import { type Catch, isNewLaunch } from "@skyglint/api/game/catches";
import {
  addCatches,
  type Badges,
  type Collection,
  EMPTY_COLLECTION,
} from "@skyglint/api/game/collection";
import { predictReentryMs } from "@skyglint/astro/orbit/decay";
import { orbitShape } from "@skyglint/astro/orbit/orbit";
import type { Executor } from "@skyglint/db/client";
import { areFriends } from "@skyglint/db/queries/friends/friendships";
import {
  countLaunchPayloads,
  hasUncollected,
  saveCollection,
  selectCollection,
  selectUncollected,
  type UncollectedCheckIn,
} from "@skyglint/db/queries/game/collections";

import { withPlayersLocked } from "../account/lock";
import type { Context } from "../context";
import { Refusal } from "../refusal";

async function toCatch(
  db: Executor,
  { checkIn, object, elements }: UncollectedCheckIn,
): Promise<Catch> {
  const atMs = checkIn.at.getTime();
  return {
    object,
    orbit: elements && orbitShape(elements),
    reentryMs: object.decayedAt?.getTime() ?? (elements && predictReentryMs(elements)),
    newLaunchSize: isNewLaunch(object.launchDate, atMs) ? await countLaunchPayloads(db, object) : 0,
    atMs,
    lonDeg: checkIn.lon,
    elevationDeg: checkIn.elevationDeg,
    visible: checkIn.bonusPoints > 0,
  };
}

/** Adds to a player's collection the check-ins that it lacks. The player must be locked. */
export async function collectCheckIns(tx: Executor, userId: string): Promise<void> {
  const catches: Catch[] = [];
  for (const row of await selectUncollected(tx, userId)) catches.push(await toCatch(tx, row));
  const collection = (await selectCollection(tx, userId)) ?? EMPTY_COLLECTION;
  await saveCollection(tx, userId, addCatches(collection, catches));
}

/** Check-ins that an earlier release saved are collected at the first look. */
async function readCollection(
  { db }: Context,
  readerId: string,
  ownerId: string,
): Promise<Collection> {
  if (await hasUncollected(db, ownerId)) {
    await withPlayersLocked(db, [readerId, ownerId], (tx) => collectCheckIns(tx, ownerId));
  }
  return (await selectCollection(db, ownerId)) ?? EMPTY_COLLECTION;
}

export function getCollection(context: Context, userId: string): Promise<Collection> {
  return readCollection(context, userId, userId);
}

/** Only the ids: a piece's object and time would tell where the friend was. */
export async function getFriendBadges(
  context: Context,
  userId: string,
  friendId: string,
): Promise<Badges> {
  if (!(await areFriends(context.db, userId, friendId))) {
    throw new Refusal("not_found", "You can only see a friend’s badges.");
  }
  const { badges } = await readCollection(context, userId, friendId);
  return { badges };
}
