import { difference, intersection, isEqual, uniq } from "es-toolkit";

import {
  MAX_FAVOURITES,
  type MergedItems,
  type SavedItems,
} from "@skyglint/api/account/saved-items";
import {
  type FilterPreset,
  isPresetNameTaken,
  MAX_PRESET_NAME_LENGTH,
  MAX_PRESETS,
} from "@skyglint/api/catalog/filters";
import {
  deleteFavourite,
  deletePreset,
  insertFavourites,
  selectFavourites,
  selectPresets,
  upsertPreset,
} from "@skyglint/db/queries/account/saved-items";
import { selectCataloguedIds } from "@skyglint/db/queries/catalog/objects";
import { queueBackfill } from "@skyglint/db/queries/notifications/recipients";

import type { Context } from "../context";
import { noSuchObject, Refusal } from "../refusal";
import { withPlayersLocked } from "./lock";

export function listFavourites({ db }: Context, userId: string): Promise<number[]> {
  return selectFavourites(db, userId);
}

/** Adds those that it can, and counts the rest. */
function addFavourites(
  { db, clock }: Context,
  userId: string,
  noradIds: number[],
): Promise<{ unknown: number; overLimit: number }> {
  return withPlayersLocked(db, [userId], async (tx) => {
    const saved = await selectFavourites(tx, userId);
    const wanted = difference(uniq(noradIds), saved);
    const known = intersection(wanted, await selectCataloguedIds(tx, wanted));
    const added = known.slice(0, MAX_FAVOURITES - saved.length);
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

export function listPresets({ db }: Context, userId: string): Promise<FilterPreset[]> {
  return selectPresets(db, userId);
}

/** Two phones can each give a preset the same name. The later one is numbered, so neither is lost. */
function withUniqueName(preset: FilterPreset, others: FilterPreset[]): FilterPreset {
  let { name } = preset;
  for (let number = 2; isPresetNameTaken(others, name); number++) {
    const suffix = ` (${number})`;
    const start = preset.name.slice(0, MAX_PRESET_NAME_LENGTH - suffix.length);
    // The cut may have left half an emoji.
    name = start.replace(/\p{Cs}$/u, "").trimEnd() + suffix;
  }
  return { ...preset, name };
}

/** Whether they include this preset: by its id, or by both its name and its filters. */
function includesPreset(presets: FilterPreset[], preset: FilterPreset): boolean {
  const alike = presets.filter((other) =>
    isEqual(other, { ...preset, id: other.id, name: other.name }),
  );
  return (
    presets.some(({ id }) => id.toLowerCase() === preset.id.toLowerCase()) ||
    isPresetNameTaken(alike, preset.name)
  );
}

export function savePreset({ db }: Context, userId: string, preset: FilterPreset): Promise<void> {
  return withPlayersLocked(db, [userId], async (tx) => {
    const saved = await selectPresets(tx, userId);
    const others = saved.filter(({ id }) => id !== preset.id.toLowerCase());
    if (others.length >= MAX_PRESETS) {
      throw new Refusal(
        "limit_reached",
        `You can keep up to ${MAX_PRESETS} presets. Delete one first.`,
      );
    }
    await upsertPreset(tx, userId, withUniqueName(preset, others));
  });
}

/** Adds those that the account lacks, and counts those that found no room. */
function addPresets(
  { db }: Context,
  userId: string,
  presets: FilterPreset[],
): Promise<{ overLimit: number }> {
  return withPlayersLocked(db, [userId], async (tx) => {
    const saved = await selectPresets(tx, userId);
    const wanted = presets.filter((preset) => !includesPreset(saved, preset));
    const added = wanted.slice(0, MAX_PRESETS - saved.length);
    for (const preset of added) {
      const named = withUniqueName(preset, saved);
      await upsertPreset(tx, userId, named);
      saved.push(named);
    }
    return { overLimit: wanted.length - added.length };
  });
}

export function removePreset({ db }: Context, userId: string, id: string): Promise<void> {
  return deletePreset(db, userId, id);
}

/** Adds what a guest had saved. Nothing that the account holds is changed or pushed out. */
export async function mergeSavedItems(
  context: Context,
  userId: string,
  items: SavedItems,
): Promise<MergedItems> {
  const favourites = await addFavourites(context, userId, items.favourites);
  const presets = await addPresets(context, userId, items.presets);
  return {
    favourites: await listFavourites(context, userId),
    presets: await listPresets(context, userId),
    leftOut: favourites.unknown + favourites.overLimit + presets.overLimit,
  };
}
