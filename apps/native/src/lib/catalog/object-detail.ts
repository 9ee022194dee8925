import type { SpaceObject } from "@skyglint/api/catalog/objects";
import type { LaunchObject } from "@skyglint/api/events/launches";
import type { OrbitStatus } from "@skyglint/astro/orbit/decay";

import { type Catalog, type CatalogObject, factsAt, findLaunchRows, textFieldsAt } from "./catalog";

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
  const prefix = /^\d{4}-\d{3}/.exec(object.intlDesignator)?.[0];
  if (!prefix || !object.launchDate) return [];

  // What a station releases has the station's designator, but its own launch's date.
  const rows = findLaunchRows(catalog, prefix).filter(
    (row) =>
      catalog.noradId[row] !== object.noradId &&
      textFieldsAt(catalog, row).launchDate === object.launchDate,
  );
  return rows
    .sort((a, b) => catalog.type[a]! - catalog.type[b]! || a - b)
    .slice(0, count)
    .map((row) => ({ ...factsAt(catalog, row), decayed: false }));
}
