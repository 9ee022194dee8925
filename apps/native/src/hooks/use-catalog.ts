import { useStore } from "zustand";

import { type Catalog, type CatalogObject, findObject } from "@/lib/catalog/catalog";
import type { Filters } from "@skyglint/api/catalog/filters";
import {
  createOrbitUntilDecay,
  type OrbitStatus,
  orbitStatusAt,
} from "@skyglint/astro/orbit/decay";
import type { Orbit, OrbitElements } from "@skyglint/astro/orbit/orbit";

import { useApp } from "./use-app";
import { useClockValue } from "./use-clock";

interface CurrentOrbit {
  /** Null unless it gives a position now. */
  orbit: Orbit | null;
  /** Null without elements. */
  status: OrbitStatus | null;
}

/** Null until the first download. */
export function useCatalog(): Catalog | null {
  return useStore(useApp().catalog, ({ catalog }) => catalog);
}

/** Undefined for an object that is not in orbit, and until the first download. */
export function useCatalogObject(noradId: number | null): CatalogObject | undefined {
  const catalog = useCatalog();
  return catalog && noradId !== null ? findObject(catalog, noradId) : undefined;
}

export function useFilters(): Filters {
  return useStore(useApp().filters);
}

export function useSelectedId(): number | null {
  return useStore(useApp().selection, ({ noradId }) => noradId);
}

export function useOrbit(elements: OrbitElements | null): CurrentOrbit {
  const orbit = elements && createOrbitUntilDecay(elements);
  const status = useClockValue((nowMs) => orbit && orbitStatusAt(orbit, nowMs));
  return { orbit: status === "in-orbit" ? orbit : null, status };
}
