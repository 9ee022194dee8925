import { type Catalog, findRows } from "@/lib/catalog/catalog";
import { createRowFilter, type RowFilter } from "@/lib/catalog/row-filter";
import type { Filters } from "@skyglint/api/catalog/filters";

export const HIDDEN = 0;

/** Gives `HIDDEN`, or one more than the index of the object's type, negated for a favourite. */
export type DotStyler = (row: number, altitudeKm: number) => number;

export interface ShownLaunch {
  name: string;
  /** Listed, because what a station releases has the station's designator and not its launch's. */
  noradIds: number[];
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

export function createDotStyler(catalog: Catalog, choice: DotChoice, nowMs: number): DotStyler {
  const { filters, favouriteIds, launch } = choice;
  const passes = launch
    ? createLaunchFilter(catalog, launch)
    : createRowFilter(catalog, filters, favouriteIds, nowMs);
  const favouriteRows = new Set(findRows(catalog, favouriteIds));

  return (row, altitudeKm) => {
    if (!passes(row, altitudeKm)) return HIDDEN;
    const style = catalog.type[row]! + 1;
    return favouriteRows.has(row) ? -style : style;
  };
}
