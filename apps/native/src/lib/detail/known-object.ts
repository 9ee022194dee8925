import type { SpaceObject } from "@skyglint/api/objects";

import type { CatalogObject } from "../catalog/catalog";

/** The facts that the phone's catalog and the server both hold, and the server's own if it answered. */
export type KnownObject = Omit<CatalogObject, "addedAtMs"> & Partial<SpaceObject>;

export function combineKnowledge(
  cached: CatalogObject | undefined,
  fetched: SpaceObject | undefined,
): KnownObject | undefined {
  if (!cached || !fetched) return cached ?? fetched;
  // Every screen must give the same times, and the others read the catalog's elements.
  const elements = fetched.inOrbit ? (cached.elements ?? fetched.elements) : null;
  return { ...fetched, elements };
}
