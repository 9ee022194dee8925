import { isEqual } from "es-toolkit";
import type { StoreApi } from "zustand/vanilla";

import { formatCount, formatNumber } from "@/lib/format";
import type { Services } from "@/services/services";
import { createStoredState } from "@/services/stored-state";
import { Filters, NO_FILTERS } from "@skyglint/api/catalog/filters";
import { nameGroup } from "@skyglint/api/catalog/groups";
import { nameOwner } from "@skyglint/api/catalog/owners";

import { TYPE_LABELS } from "./describe-object";

export interface FiltersStore extends StoreApi<Filters> {
  /** A preset will do as the change: its id and name are left out. */
  change(change: Partial<Filters>): void;
}

export function createFiltersStore(services: Services): FiltersStore {
  const store = createStoredState(services, {
    key: "filters",
    schema: Filters,
    initial: NO_FILTERS,
  });
  return {
    ...store,
    change: (change) => store.setState((filters) => Filters.parse({ ...filters, ...change })),
  };
}

/** How many filters are in use. */
export function countFilters(filters: Filters): number {
  return [
    filters.groups.length > 0,
    filters.types.length > 0,
    filters.activeOnly,
    filters.addedWithinDays !== null,
    filters.altMinKm !== null || filters.altMaxKm !== null,
    filters.owners.length > 0,
    filters.favouritesOnly,
  ].filter(Boolean).length;
}

function withoutOrder(filters: Filters): object {
  return {
    ...Filters.parse(filters),
    groups: new Set(filters.groups),
    types: new Set(filters.types),
    owners: new Set(filters.owners),
  };
}

export function areSameFilters(a: Filters, b: Filters): boolean {
  return isEqual(withoutOrder(a), withoutOrder(b));
}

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
    ...filters.groups.map(nameGroup),
    ...filters.types.map((type) => TYPE_LABELS[type]),
    filters.activeOnly && "Active",
    filters.favouritesOnly && "Favourites",
    formatAddedWithin(filters),
    formatAltitudeBand(filters),
    ...filters.owners.map(nameOwner),
  ];
  return parts.filter(Boolean).join(" · ") || "Everything";
}
