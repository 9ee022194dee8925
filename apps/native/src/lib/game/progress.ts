// What a collection means to its player: how far each set has come, and what a catch would add.
import { maxBy, orderBy } from "es-toolkit";

import { formatCount, formatNumber } from "@/lib/format";
import type { Catch } from "@skyglint/api/game/catches";
import {
  type Collection,
  findNewPiece,
  listPieces,
  meetsOpenChallenge,
} from "@skyglint/api/game/collection";
import { type CollectionSet, SETS } from "@skyglint/api/game/sets";

export interface SetProgress {
  set: CollectionSet;
  count: number;
}

/** Why a catch is wanted. The higher its priority, the sooner it is offered. */
export interface Need {
  reason: string;
  priority: number;
}

const CHALLENGE: Need = { reason: "Today’s challenge", priority: Infinity };

export function isComplete({ set, count }: SetProgress): boolean {
  return count >= set.size;
}

export function describeProgress(progress: SetProgress): string {
  const { set, count } = progress;
  return isComplete(progress) ? "Won" : `${formatNumber(count)} of ${formatNumber(set.size)}`;
}

export function summariseCollection({ objectCount, badges }: Collection): string {
  const won = SETS.filter(({ id }) => badges.includes(id)).length;
  return `${formatCount(objectCount, "object")} caught · ${won} of ${SETS.length} badges`;
}

export function sortFullestFirst(sets: SetProgress[]): SetProgress[] {
  return orderBy(sets, [({ set, count }) => count / set.size], ["desc"]);
}

export function listProgress(collection: Collection): SetProgress[] {
  return sortFullestFirst(SETS.map((set) => ({ set, count: listPieces(collection, set).length })));
}

/** The sets that a catch would add to, as they would then stand. */
export function listGains(collection: Collection, caught: Catch): SetProgress[] {
  return SETS.filter((set) => findNewPiece(set, listPieces(collection, set), caught)).map(
    (set) => ({ set, count: listPieces(collection, set).length + 1 }),
  );
}

function toNeed(gain: SetProgress): Need {
  const rarity = SETS.indexOf(gain.set);
  return isComplete(gain)
    ? { reason: `Wins the badge “${gain.set.name}”`, priority: SETS.length + rarity }
    : { reason: `Needed for “${gain.set.name}”`, priority: rarity };
}

/** The challenge comes first, then a badge, then the rarest set. */
export function findNeed(collection: Collection, caught: Catch): Need | undefined {
  if (meetsOpenChallenge(collection, caught)) return CHALLENGE;
  return maxBy(listGains(collection, caught).map(toNeed), ({ priority }) => priority);
}

/** Days played in a row. Today does not break it until it is over. */
export function countStreak({ playedDays }: Collection, today: number): number {
  const played = new Set(playedDays);
  const last = played.has(today) ? today : today - 1;
  let length = 0;
  while (played.has(last - length)) length++;
  return length;
}
