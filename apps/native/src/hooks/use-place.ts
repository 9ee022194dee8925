import { type Place, placeStore, selectPlace } from "@/lib/place";

import { useAppStore } from "./use-app-store";

/** Where the user watches from. It stays the same object until they move. */
export function usePlace(): Place | null {
  return useAppStore(placeStore, selectPlace);
}
