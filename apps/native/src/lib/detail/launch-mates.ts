import type { LaunchObject } from "@skyglint/api/launches";

import { type Catalog, factsAt, findLaunchRows, wordsAt } from "../catalog/catalog";
import type { KnownObject } from "./known-object";

/** The first few launch-mates that are still in orbit, payloads first, as far as the catalog tells. */
export function findCachedMates(
  catalog: Catalog,
  object: KnownObject,
  count: number,
): LaunchObject[] {
  const prefix = /^\d{4}-\d{3}/.exec(object.intlDesignator)?.[0];
  if (!prefix || !object.launchDate) return [];

  // What a station releases has the station's designator, but its own launch's date.
  const rows = findLaunchRows(catalog, prefix).filter(
    (row) =>
      catalog.noradId[row] !== object.noradId &&
      wordsAt(catalog, row).launchDate === object.launchDate,
  );
  return rows
    .sort((a, b) => catalog.type[a]! - catalog.type[b]! || a - b)
    .slice(0, count)
    .map((row) => ({ ...factsAt(catalog, row), decayed: false }));
}
