import { type FilterPreset, MAX_PRESETS } from "@skyglint/api/filters";
import { deletePreset, selectPresets, upsertPreset } from "@skyglint/db/queries/presets";

import { withPlayersLocked } from "../accounts/lock";
import type { Context } from "../context";
import { Refusal } from "../refusal";

export function listPresets({ db }: Context, userId: string): Promise<FilterPreset[]> {
  return selectPresets(db, userId);
}

export function savePreset({ db }: Context, userId: string, preset: FilterPreset): Promise<void> {
  return withPlayersLocked(db, [userId], async (tx) => {
    await upsertPreset(tx, userId, preset);
    if ((await selectPresets(tx, userId)).length > MAX_PRESETS) {
      throw new Refusal(
        "limit_reached",
        `You can keep up to ${MAX_PRESETS} presets. Delete one first.`,
      );
    }
  });
}

/** Adds those that the account lacks, and counts those that found no room. */
export function addPresets(
  { db }: Context,
  userId: string,
  presets: FilterPreset[],
): Promise<{ overLimit: number }> {
  return withPlayersLocked(db, [userId], async (tx) => {
    const heldIds = (await selectPresets(tx, userId)).map(({ id }) => id);
    const wanted = presets.filter(({ id }) => !heldIds.includes(id.toLowerCase()));
    const added = wanted.slice(0, MAX_PRESETS - heldIds.length);
    for (const preset of added) await upsertPreset(tx, userId, preset);
    return { overLimit: wanted.length - added.length };
  });
}

export function removePreset({ db }: Context, userId: string, id: string): Promise<void> {
  return deletePreset(db, userId, id);
}
