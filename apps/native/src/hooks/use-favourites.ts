import { favouritesStore } from "@/lib/catalog/favourites";

import { useAppStore } from "./use-app-store";

/** Catalog numbers, oldest first. */
export function useFavourites(): number[] {
  return useAppStore(favouritesStore, ({ noradIds }) => noradIds);
}

export function useIsFavourite(noradId: number): boolean {
  return useAppStore(favouritesStore, ({ noradIds }) => noradIds.includes(noradId));
}
