import { z } from "zod";

import { typedText } from "../fields";
import { OBJECT_TYPES, ObjectType } from "./objects";

export const MAX_ADDED_WITHIN_DAYS = 30;
export const MAX_PRESET_NAME_LENGTH = 40;
export const MAX_PRESETS = 50;

const AltitudeKm = z.int().min(0).max(2_000_000);

const FILTER_FIELDS = {
  // Any id is taken, so that a preset with a newer version's group still opens.
  groups: z
    .array(typedText(40).min(1))
    .max(100)
    .default([])
    .describe("Group ids. Empty for every object."),
  types: z.array(ObjectType).max(OBJECT_TYPES.length).describe("Empty for every type."),
  activeOnly: z.boolean(),
  addedWithinDays: z.int().min(1).max(MAX_ADDED_WITHIN_DAYS).nullable(),
  altMinKm: AltitudeKm.nullable(),
  altMaxKm: AltitudeKm.nullable(),
  owners: z.array(typedText(20).min(1)).max(200).describe("Owner codes. Empty for every owner."),
  favouritesOnly: z.boolean(),
};

const bandIsInOrder = z.refine<{ altMinKm: number | null; altMaxKm: number | null }>(
  ({ altMinKm, altMaxKm }) => altMinKm === null || altMaxKm === null || altMinKm <= altMaxKm,
  { path: ["altMaxKm"], message: "The highest altitude cannot be below the lowest." },
);

/** An object must pass every filter, and may match any value within one. */
export const Filters = z.object(FILTER_FIELDS).check(bandIsInOrder);
export type Filters = z.infer<typeof Filters>;

export const NO_FILTERS: Filters = {
  groups: [],
  types: [],
  activeOnly: false,
  addedWithinDays: null,
  altMinKm: null,
  altMaxKm: null,
  owners: [],
  favouritesOnly: false,
};

export const PresetId = z
  .uuid()
  .describe("Made on the phone, so that a preset is saved only once.");

export const PresetName = typedText(MAX_PRESET_NAME_LENGTH).min(1, "Give the preset a name.");

/** Names that differ only in case are the same name. */
export function isPresetNameTaken(presets: FilterPreset[], name: string): boolean {
  return presets.some((preset) => preset.name.toLowerCase() === name.toLowerCase());
}

export const FilterPreset = z
  .object({ id: PresetId, name: PresetName, ...FILTER_FIELDS })
  .check(bandIsInOrder)
  .meta({ id: "FilterPreset" });
export type FilterPreset = z.infer<typeof FilterPreset>;
