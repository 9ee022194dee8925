import { createStore } from "zustand/vanilla";

import { oncePerApp } from "../once-per-app";
import { discardCache, readCache, type SyncMarks } from "./cache";
import type { Catalog } from "./catalog";

export const SYNC_STEPS = ["objects", "elements", "preparing"] as const;
export type SyncStep = (typeof SYNC_STEPS)[number];

export interface CatalogState {
  catalog: Catalog | null;
  marks: SyncMarks | null;
  /** What the running sync is doing, if one is running. */
  step: SyncStep | null;
  isSlow: boolean;
  /** Why the latest sync failed, if it did. Fit to show. */
  failure: string | null;
  wasCacheDamaged: boolean;
}

export const catalogStore = oncePerApp(({ catalogStorage }) => {
  const cache = readCache(catalogStorage);
  if (cache === "damaged") discardCache(catalogStorage);

  return createStore<CatalogState>(() => ({
    ...(typeof cache === "string" ? { catalog: null, marks: null } : cache),
    step: null,
    isSlow: false,
    failure: null,
    wasCacheDamaged: cache === "damaged",
  }));
});
