import type { SpaceObject } from "@skyglint/api/objects";
import type { OrbitStatus } from "@skyglint/astro/decay";

import type { CatalogObject } from "../catalog/catalog";

/** The facts that the phone's catalog and the server both hold, and the server's own if it answered. */
export type KnownObject = Omit<CatalogObject, "addedAtMs"> &
  Partial<SpaceObject> & { orbitStatus?: OrbitStatus | null };

export function combineKnowledge(
  cached: CatalogObject | undefined,
  fetched: SpaceObject | undefined,
): KnownObject | undefined {
  if (!cached || !fetched) return cached ?? fetched;
  // Every screen must give the same times, and the others read the catalog's elements.
  const elements = fetched.inOrbit ? (cached.elements ?? fetched.elements) : null;
  return { ...fetched, elements };
}

/** An object whose elements give no position is shown like one that has none. */
export function applyOrbitStatus(
  object: KnownObject,
  orbitStatus: OrbitStatus | null,
): KnownObject {
  return {
    ...object,
    orbitStatus,
    elements: orbitStatus === "in-orbit" ? object.elements : null,
    active: object.active && orbitStatus !== "probably-down",
  };
}

export function isDown({ decayedAt, orbitStatus }: KnownObject): boolean {
  return Boolean(decayedAt) || orbitStatus === "probably-down";
}
