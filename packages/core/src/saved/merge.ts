import type { MergedItems, SavedItems } from "@skyglint/api/account/saved-items";

import type { Context } from "../context";
import { addFavourites, listFavourites } from "./favourites";
import { addPresets, listPresets } from "./presets";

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
