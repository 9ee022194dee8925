import { useMemo } from "react";

import { type Catalog, type CatalogObject, findObject } from "@/lib/catalog/catalog";
import { catalogStore } from "@/lib/catalog/store";

import { useAppStore } from "./use-app-store";

/** Null until the first download. */
export function useCatalog(): Catalog | null {
  return useAppStore(catalogStore, ({ catalog }) => catalog);
}

/** Undefined for an object that is not in orbit, and until the first download. */
export function useCatalogObject(noradId: number | null): CatalogObject | undefined {
  const catalog = useCatalog();
  return useMemo(
    () => (catalog && noradId !== null ? findObject(catalog, noradId) : undefined),
    [catalog, noradId],
  );
}
