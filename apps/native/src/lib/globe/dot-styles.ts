import { type Catalog, findRows } from "@/lib/catalog/catalog";
import { createRowFilter, type RowFilter } from "@/lib/catalog/row-filter";
import type { Filters } from "@skyglint/api/catalog/filters";

export interface DotFilter {
  isShown: RowFilter;
  favouriteRows: Set<number>;
}

export interface DotChoice {
  filters: Filters;
  favouriteIds: number[];
  /** Its objects are shown alone, whatever the filters. */
  launch: ShownLaunch | null;
}

function createLaunchFilter(catalog: Catalog, launch: ShownLaunch): RowFilter {
  const rows = new Set(findRows(catalog, launch.noradIds));
  return (row) => rows.has(row);
}

export function createDotStyler(catalog: Catalog, choice: DotChoice, nowMs: number): DotFilter {
  const { filters, favouriteIds, launch } = choice;
  const isShown = launch
    ? createLaunchFilter(catalog, launch)
    : createRowFilter(catalog, filters, favouriteIds, nowMs);
  return { isShown, favouriteRows: new Set(findRows(catalog, favouriteIds)) };
}
