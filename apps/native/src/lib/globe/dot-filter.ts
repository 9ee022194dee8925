import { type Catalog, findRows } from "@/lib/catalog/catalog";
import { createRowFilter, type RowFilter } from "@/lib/catalog/row-filter";
import type { Filters } from "@skyglint/api/catalog/filters";

export interface DotFilter {
  isShown: RowFilter;
  favouriteRows: Set<number>;
}

export interface ShownLaunch {
  name: string;
  /** Listed, because what a station releases has the station's designator and not its launch's. */
  noradIds: number[];
}

export interface FilterInputs {
  filters: Filters;
  favouriteIds: number[];
  /** Its objects are shown alone, whatever the filters. */
  launch: ShownLaunch | null;
}

function createLaunchFilter(catalog: Catalog, launch: ShownLaunch): RowFilter {
  const rows = new Set(findRows(catalog, launch.noradIds));
  return (row) => rows.has(row);
}

export function createDotFilter(catalog: Catalog, inputs: FilterInputs, nowMs: number): DotFilter {
  const { filters, favouriteIds, launch } = inputs;
  const isShown = launch
    ? createLaunchFilter(catalog, launch)
    : createRowFilter(catalog, filters, favouriteIds, nowMs);
  return { isShown, favouriteRows: new Set(findRows(catalog, favouriteIds)) };
}
