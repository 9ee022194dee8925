import { useStore } from "zustand";

import { type Catalog, findHostOrOwnRow } from "@/lib/catalog/catalog";

import { useFavourites } from "./use-account";
import { useApp } from "./use-app";

/** Whether the phone can tell where it points. Sky and SatSpot are hidden if not. */
export function useHasMotion(): boolean {
  return useStore(useApp().pointing.sensors, ({ available }) => available);
}

/** Whether the sensors are running, and have given a reading. */
export function useIsPointing(): boolean {
  return useStore(useApp().pointing, ({ axes }) => axes !== null);
}

export function useFavouriteRows(catalog: Catalog): number[] {
  const noradIds = useFavourites();
  return noradIds.flatMap((id) => findHostOrOwnRow(catalog, id) ?? []);
}
