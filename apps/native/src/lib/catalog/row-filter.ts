import type { Filters } from "@skyglint/api/catalog/filters";
import { OBJECT_TYPES } from "@skyglint/api/catalog/objects";
import { DAY_MS } from "@skyglint/astro/time";

import { type Catalog, findRows } from "./catalog";

/** Higher than any orbit. A shader need not understand Infinity. */
const NO_LIMIT_KM = 1e9;

export type AltitudeBand = [minKm: number, maxKm: number];

export const ANY_ALTITUDE: AltitudeBand = [-NO_LIMIT_KM, NO_LIMIT_KM];

/** `ANY_ALTITUDE` itself if the filters set no limit, so that a caller can skip the test. */
export function toAltitudeBand({ altMinKm, altMaxKm }: Filters): AltitudeBand {
  if (altMinKm === null && altMaxKm === null) return ANY_ALTITUDE;
  return [altMinKm ?? -NO_LIMIT_KM, altMaxKm ?? NO_LIMIT_KM];
}

export function isInBand(altitudeKm: number, band: AltitudeBand): boolean {
  return altitudeKm >= band[0] && altitudeKm <= band[1];
}

/** For each of `values`, whether it was chosen. Choosing none allows all. */
function markAllowed<Value>(values: readonly Value[], chosen: Value[]): boolean[] {
  return values.map((value) => chosen.length === 0 || chosen.includes(value));
}

/** All of the filters but altitude, which depends on the time. */
export function createRowFilter(
  catalog: Catalog,
  filters: Filters,
  favouriteIds: number[],
  nowMs: number,
): (row: number) => boolean {
  const { groupSet, type, owner, active, addedAtMs } = catalog;
  const { groups, activeOnly, addedWithinDays, favouritesOnly } = filters;
  const allowedGroupSets = catalog.groupSets.map(
    (ids) => groups.length === 0 || ids.some((id) => groups.includes(id)),
  );
  const allowedTypes = markAllowed(OBJECT_TYPES, filters.types);
  const allowedOwners = markAllowed(catalog.owners, filters.owners);
  const favouriteRows = new Set(findRows(catalog, favouriteIds));
  const addedSinceMs = addedWithinDays === null ? null : nowMs - addedWithinDays * DAY_MS;

  return (row) =>
    allowedGroupSets[groupSet[row]!]! &&
    allowedTypes[type[row]!]! &&
    allowedOwners[owner[row]!]! &&
    (!activeOnly || active[row] === 1) &&
    (addedSinceMs === null || addedAtMs[row]! >= addedSinceMs) &&
    (!favouritesOnly || favouriteRows.has(row));
}
