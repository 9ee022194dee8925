import { isEqual, xor } from "es-toolkit";

import type { Services } from "@/services/services";
import { Filters, NO_FILTERS } from "@skyglint/api/filters";
import type { ObjectType } from "@skyglint/api/objects";

import { showLaunch } from "./globe/shown-launch";
import { oncePerApp } from "./once-per-app";
import { createStoredState } from "./stored-state";

export const filtersStore = oncePerApp((services) =>
  createStoredState(services, { key: "filters", schema: Filters, initial: NO_FILTERS }),
);

/** A preset will do as the change: its id and name are left out. */
export function changeFilters(services: Services, change: Partial<Filters>): void {
  filtersStore(services).setState((filters) => Filters.parse({ ...filters, ...change }));
  // A launch on the Globe would hide the effect.
  showLaunch(services, null);
}

export function toggleType(services: Services, type: ObjectType): void {
  changeFilters(services, { types: xor(filtersStore(services).getState().types, [type]) });
}

/** How many of the six filters are in use. */
export function countFilters(filters: Filters): number {
  return [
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
    types: new Set(filters.types),
    owners: new Set(filters.owners),
  };
}

export function areSameFilters(a: Filters, b: Filters): boolean {
  return isEqual(withoutOrder(a), withoutOrder(b));
}
