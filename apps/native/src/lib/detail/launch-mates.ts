import type { LaunchObject } from "@skyglint/api/launches";

import { type Catalog, factsAt, findLaunchRows } from "../catalog/catalog";
import type { KnownObject } from "./known-object";

/** Hundreds of satellites were released from the ISS. They carry its designator, whatever brought them up. */
const ISS_LAUNCH = "1998-067";

/** The first few launch-mates that are still in orbit, payloads first, as far as designators tell. */
export function findCachedMates(
  catalog: Catalog,
  object: KnownObject,
  count: number,
): LaunchObject[] {
  const prefix = /^\d{4}-\d{3}/.exec(object.intlDesignator)?.[0];
  if (!prefix || prefix === ISS_LAUNCH) return [];

  const rows = findLaunchRows(catalog, prefix).filter(
    (row) => catalog.noradId[row] !== object.noradId,
  );
  return rows
    .sort((a, b) => catalog.type[a]! - catalog.type[b]! || a - b)
    .slice(0, count)
    .map((row) => ({ ...factsAt(catalog, row), decayed: false }));
}
