import { filtersStore } from "@/lib/catalog/filters";
import type { Filters } from "@skyglint/api/catalog/filters";

import { useAppStore } from "./use-app-store";

export function useFilters(): Filters {
  return useAppStore(filtersStore, (filters) => filters);
}
