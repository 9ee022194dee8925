import type { SpaceObject } from "@skyglint/api/catalog/objects";
import type { LaunchObject } from "@skyglint/api/events/launches";
import type { OrbitStatus } from "@skyglint/astro/orbit/decay";

import { type Catalog, type CatalogObject, factsAt, findLaunchRows } from "./catalog";

/** An object from the phone's catalog, with the server's extra fields once they are fetched. */
export type ObjectDetail = Omit<CatalogObject, "addedAtMs"> &
  Partial<SpaceObject> & { orbitStatus?: OrbitStatus | null };

export function mergeObjectDetail(
  cached: CatalogObject | undefined,
  fetched: SpaceObject | undefined,
): ObjectDetail | undefined {
  if (!cached || !fetched) return cached ?? fetched;
  // Every screen must give the same times, and the others read the catalog's elements.
  const elements = fetched.inOrbit ? (cached.elements ?? fetched.elements) : null;
  return { ...fetched, elements };
}

/** An object whose elements give no position is shown like one that has none. */
export function applyOrbitStatus(
  object: ObjectDetail,
  orbitStatus: OrbitStatus | null,
): ObjectDetail {
  return {
    ...object,
    orbitStatus,
    elements: orbitStatus === "in-orbit" ? object.elements : null,
    active: object.active && orbitStatus !== "probably-down",
  };
}

export function isDown({ decayedAt, orbitStatus }: ObjectDetail): boolean {
  return Boolean(decayedAt) || orbitStatus === "probably-down";
}

/** The first few other objects of the same launch in the phone's catalog, payloads first. */
export function findCachedLaunchObjects(
  catalog: Catalog,
  object: ObjectDetail,
  count: number,
): LaunchObject[] {
  const { noradId, intlDesignator, launchDate } = object;
  if (!/^\d{4}-\d{3}/.test(intlDesignator) || !launchDate) return [];

  return findLaunchRows(catalog, { intlDesignator, launchDate })
    .filter((row) => catalog.noradId[row] !== noradId)
    .sort((a, b) => catalog.type[a]! - catalog.type[b]! || a - b)
    .slice(0, count)
    .map((row) => ({ ...factsAt(catalog, row), decayed: false }));
}
