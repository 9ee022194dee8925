import { z } from "zod";

import { FilterPreset, MAX_PRESETS, PresetId } from "../catalog/filters";
import { integerParam, NoradId } from "../fields";

export const MAX_FAVOURITES = 1000;

export const FavouriteParams = z.object({ noradId: integerParam(NoradId) });
export const PresetParams = z.object({ id: PresetId });

export const FavouriteList = z
  .object({ favourites: z.array(NoradId).max(MAX_FAVOURITES).describe("Oldest first.") })
  .meta({ id: "FavouriteList" });

export const PresetList = z
  .object({ presets: z.array(FilterPreset).max(MAX_PRESETS).describe("Oldest first.") })
  .meta({ id: "PresetList" });

export const SavedItems = z
  .object({ ...FavouriteList.shape, ...PresetList.shape })
  .meta({ id: "SavedItems" });
export type SavedItems = z.infer<typeof SavedItems>;

export const MergedItems = z
  .object({
    ...SavedItems.shape,
    leftOut: z.int().describe("Items that found no room, or that name an unknown object."),
  })
  .meta({ id: "MergedItems" });
export type MergedItems = z.infer<typeof MergedItems>;
