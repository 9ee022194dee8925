import { orderBy, union } from "es-toolkit";
import { z } from "zod";

import { type Catch, toPlayerDay } from "./catches";
import { getChallenge } from "./challenges";
import { type CollectionSet, SETS } from "./sets";

const Piece = z
  .object({
    id: z.string(),
    noradId: z.int().describe("The object that won it."),
    displayName: z.string(),
    atMs: z.number(),
  })
  .meta({ id: "Piece" });
export type Piece = z.infer<typeof Piece>;

export const Badges = z
  .object({ badges: z.array(z.string()).describe("The ids of the sets that are complete.") })
  .meta({ id: "Badges" });
export type Badges = z.infer<typeof Badges>;

export const Collection = z
  .object({
    objectCount: z.int().describe("How many different objects you have checked in with."),
    noradIds: z.array(z.int()).describe("Those objects, the latest first."),
    pieces: z.record(z.string(), z.array(Piece)).describe("What each set holds, by its id."),
    ...Badges.shape,
    playedDays: z
      .array(z.int())
      .describe("Counted from 1970. A day starts at 03:00 by the Sun, where you checked in."),
    challengeDays: z.array(z.int()).describe("Those whose challenge you met."),
  })
  .meta({ id: "Collection" });
export type Collection = z.infer<typeof Collection>;

export const EMPTY_COLLECTION: Collection = {
  objectCount: 0,
  noradIds: [],
  pieces: {},
  badges: [],
  playedDays: [],
  challengeDays: [],
};

export function listPieces({ pieces }: Collection, set: CollectionSet): Piece[] {
  return pieces[set.id] ?? [];
}

/** The id of the piece that a catch would add to those that a set holds, if any. */
export function findNewPiece(set: CollectionSet, held: Piece[], caught: Catch): string | undefined {
  if (held.length >= set.size || (set.visibleOnly && !caught.visible)) return undefined;
  const id = set.findPiece(caught);
  return held.some((piece) => piece.id === id) ? undefined : id;
}

/** Whether a catch meets the challenge of its day, and the collection has yet to. */
export function meetsOpenChallenge({ challengeDays }: Collection, caught: Catch): boolean {
  const day = toPlayerDay(caught);
  return getChallenge(day).isMetBy(caught) && !challengeDays.includes(day);
}

function fillSet(collection: Collection, set: CollectionSet, catches: Catch[]): Piece[] {
  const held = [...listPieces(collection, set)];
  for (const caught of catches) {
    const id = findNewPiece(set, held, caught);
    const { noradId, displayName } = caught.object;
    if (id) held.push({ id, noradId, displayName, atMs: caught.atMs });
  }
  return held;
}

/** It only ever adds, and a catch that is added twice counts once. */
export function addCatches(collection: Collection, catches: Catch[]): Collection {
  if (catches.length === 0) return collection;
  const caughtIds = orderBy(catches, ["atMs"], ["desc"]).map(({ object }) => object.noradId);
  const noradIds = union(caughtIds, collection.noradIds);
  const pieces = Object.fromEntries(SETS.map((set) => [set.id, fillSet(collection, set, catches)]));
  const badges = SETS.filter(({ id, size }) => pieces[id]!.length >= size).map(({ id }) => id);
  const answers = catches.filter((caught) => meetsOpenChallenge(collection, caught));
  return {
    objectCount: noradIds.length,
    noradIds,
    pieces: { ...collection.pieces, ...pieces },
    badges: union(collection.badges, badges),
    playedDays: union(collection.playedDays, catches.map(toPlayerDay)),
    challengeDays: union(collection.challengeDays, answers.map(toPlayerDay)),
  };
}
