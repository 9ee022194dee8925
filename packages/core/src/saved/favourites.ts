import { difference, intersection, uniq } from "es-toolkit";

import { MAX_FAVOURITES } from "@skyglint/api/account/saved-items";
import { queueBackfill } from "@skyglint/db/queries/audiences";
import { selectCataloguedIds } from "@skyglint/db/queries/catalog";
import {
  deleteFavourite,
  insertFavourites,
  selectFavourites,
} from "@skyglint/db/queries/favourites";

import { withPlayersLocked } from "../account/lock";
import type { Context } from "../context";
import { noSuchObject, Refusal } from "../refusal";

export function listFavourites({ db }: Context, userId: string): Promise<number[]> {
  return selectFavourites(db, userId);
}

/** Adds those that it can, and counts the rest. */
export function addFavourites(
  { db, clock }: Context,
  userId: string,
  noradIds: number[],
): Promise<{ unknown: number; overLimit: number }> {
  return withPlayersLocked(db, [userId], async (tx) => {
    const held = await selectFavourites(tx, userId);
    const wanted = difference(uniq(noradIds), held);
    const known = intersection(wanted, await selectCataloguedIds(tx, wanted));
    const added = known.slice(0, MAX_FAVOURITES - held.length);
    await insertFavourites(
      tx,
      added.map((noradId) => ({ userId, noradId, createdAt: clock.now() })),
    );
    if (added.length > 0) await queueBackfill(tx, userId);
    return { unknown: wanted.length - known.length, overLimit: known.length - added.length };
  });
}

export async function addFavourite(
  context: Context,
  userId: string,
  noradId: number,
): Promise<void> {
  const { unknown, overLimit } = await addFavourites(context, userId, [noradId]);
  if (unknown > 0) throw noSuchObject(noradId);
  if (overLimit > 0) {
    throw new Refusal(
      "limit_reached",
      `You can keep up to ${MAX_FAVOURITES} favourites. Remove one first.`,
    );
  }
}

export function removeFavourite({ db }: Context, userId: string, noradId: number): Promise<void> {
  return deleteFavourite(db, userId, noradId);
}
