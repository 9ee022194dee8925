import type { Filters } from "@skyglint/api/catalog/filters";
import { OBJECT_TYPES } from "@skyglint/api/catalog/objects";
import { DAY_MS } from "@skyglint/astro/time";

import { type Catalog, findRows } from "./catalog";

export type RowFilter = (row: number, altitudeKm: number) => boolean;

/** For each of `values`, whether it was chosen. Choosing none allows all. */
function markAllowed<Value>(values: readonly Value[], chosen: Value[]): boolean[] {
  return values.map((value) => chosen.length === 0 || chosen.includes(value));
}

export function createRowFilter(
  catalog: Catalog,
  filters: Filters,
  favouriteIds: number[],
  nowMs: number,
): RowFilter {
  const { groupSet, type, owner, active, addedAtMs } = catalog;
  const { groups, activeOnly, addedWithinDays, favouritesOnly } = filters;
  const allowedGroupSets = catalog.groupSets.map(
    (ids) => groups.length === 0 || ids.some((id) => groups.includes(id)),
  );
  const allowedTypes = markAllowed(OBJECT_TYPES, filters.types);
  const allowedOwners = markAllowed(catalog.owners, filters.owners);
  const favouriteRows = new Set(findRows(catalog, favouriteIds));
  const addedSinceMs = addedWithinDays === null ? null : nowMs - addedWithinDays * DAY_MS;
  const lowestKm = filters.altMinKm ?? -Infinity;
  const highestKm = filters.altMaxKm ?? Infinity;

  return (row, altitudeKm) =>
    altitudeKm >= lowestKm &&
    altitudeKm <= highestKm &&
    allowedGroupSets[groupSet[row]!]! &&
    allowedTypes[type[row]!]! &&
    allowedOwners[owner[row]!]! &&
    (!activeOnly || active[row] === 1) &&
    (addedSinceMs === null || addedAtMs[row]! >= addedSinceMs) &&
    (!favouritesOnly || favouriteRows.has(row));
}
