import type { Filters } from "@skyglint/api/filters";
import { nameOwner } from "@skyglint/api/owners";

import { TYPE_LABELS } from "../object-types";
import { formatCount, formatNumber } from "./numbers";

export function formatAddedWithin({ addedWithinDays }: Filters): string | null {
  return addedWithinDays === null ? null : `Added within ${formatCount(addedWithinDays, "day")}`;
}

export function formatAltitudeBand({ altMinKm, altMaxKm }: Filters): string | null {
  if (altMaxKm === null) return altMinKm === null ? null : `Above ${formatNumber(altMinKm)} km`;
  if (altMinKm === null) return `Below ${formatNumber(altMaxKm)} km`;
  return `${formatNumber(altMinKm)}–${formatNumber(altMaxKm)} km`;
}

/** "Debris · Below 600 km · China". */
export function formatFilters(filters: Filters): string {
  const parts = [
    ...filters.types.map((type) => TYPE_LABELS[type]),
    filters.activeOnly && "Active",
    filters.favouritesOnly && "Favourites",
    formatAddedWithin(filters),
    formatAltitudeBand(filters),
    ...filters.owners.map(nameOwner),
  ];
  return parts.filter(Boolean).join(" · ") || "Everything";
}
