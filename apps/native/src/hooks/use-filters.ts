import { useMemo } from "react";

import type { Catalog } from "@/lib/catalog/catalog";
import { createRowFilter, type RowFilter } from "@/lib/catalog/row-filter";
import { filtersStore } from "@/lib/filters";
import type { Filters } from "@skyglint/api/filters";

import { useAppStore } from "./use-app-store";
import { useFavourites } from "./use-favourites";
import { useServices } from "./use-services";

export function useFilters(): Filters {
  return useAppStore(filtersStore, (filters) => filters);
}

/** It is a new object whenever its answers may have changed. */
export function useRowFilter(catalog: Catalog): RowFilter {
  const { clock } = useServices();
  const filters = useFilters();
  const favouriteIds = useFavourites();
  return useMemo(
    () => createRowFilter(catalog, filters, favouriteIds, clock.nowMs()),
    [catalog, clock, favouriteIds, filters],
  );
}
