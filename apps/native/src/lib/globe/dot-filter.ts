import { type Catalog, findRows } from "@/lib/catalog/catalog";
import {
  type AltitudeBand,
  ANY_ALTITUDE,
  createRowFilter,
  toAltitudeBand,
} from "@/lib/catalog/row-filter";
import type { Filters } from "@skyglint/api/catalog/filters";

/** Objects that are shown alone: those of a launch, or the two of a close approach. */
export interface Subset {
  /** For its chip: "Launch 2017-073". */
  name: string;
  isApproach?: boolean;
  /** Listed, because what a station releases has the station's designator and not its launch's. */
  noradIds: number[];
}

export interface FilterInputs {
  filters: Filters;
  favouriteIds: number[];
  /** Its objects are shown alone, whatever the filters. */
  subset: Subset | null;
}

/** The part of the filters that an object passes at all times or none, and the part that it moves through. */
export interface DotFilter {
  matches(row: number): boolean;
  band: AltitudeBand;
}

export function createDotFilter(catalog: Catalog, inputs: FilterInputs, nowMs: number): DotFilter {
  const { filters, favouriteIds, subset } = inputs;
  if (subset) {
    const rows = new Set(findRows(catalog, subset.noradIds));
    return { matches: (row) => rows.has(row), band: ANY_ALTITUDE };
  }

  return {
    matches: createRowFilter(catalog, filters, favouriteIds, nowMs),
    band: toAltitudeBand(filters),
  };
}
