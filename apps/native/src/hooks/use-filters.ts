import { filtersStore } from "@/lib/filters";
import type { Filters } from "@skyglint/api/filters";

import { useAppStore } from "./use-app-store";

export function useFilters(): Filters {
  return useAppStore(filtersStore, (filters) => filters);
}
