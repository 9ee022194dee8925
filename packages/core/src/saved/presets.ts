import { isEqual } from "es-toolkit";

import {
  type FilterPreset,
  isPresetNameTaken,
  MAX_PRESET_NAME_LENGTH,
  MAX_PRESETS,
} from "@skyglint/api/catalog/filters";
import { deletePreset, selectPresets, upsertPreset } from "@skyglint/db/queries/presets";

import { withPlayersLocked } from "../account/lock";
import type { Context } from "../context";
import { Refusal } from "../refusal";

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
    const held = await selectPresets(tx, userId);
    const others = held.filter(({ id }) => id !== preset.id.toLowerCase());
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
export function addPresets(
  { db }: Context,
  userId: string,
  presets: FilterPreset[],
): Promise<{ overLimit: number }> {
  return withPlayersLocked(db, [userId], async (tx) => {
    const held = await selectPresets(tx, userId);
    const wanted = presets.filter((preset) => !includesPreset(held, preset));
    const added = wanted.slice(0, MAX_PRESETS - held.length);
    for (const preset of added) {
      const named = withUniqueName(preset, held);
      await upsertPreset(tx, userId, named);
      held.push(named);
    }
    return { overLimit: wanted.length - added.length };
  });
}

export function removePreset({ db }: Context, userId: string, id: string): Promise<void> {
  return deletePreset(db, userId, id);
}
