import { type Catalog, elementsAt, factsAt } from "@/lib/catalog/catalog";
import type { SlicedWork } from "@/lib/slices";
import type { Pass } from "@skyglint/astro/passes/passes";
import { createBrightSearch, findBrightPasses } from "@skyglint/astro/sightings/bright-passes";
import type { BrightQuery } from "@skyglint/astro/sightings/bright-zone";

import type { ObservedObject } from "./passes";

/** Most rows are ruled out in less time than a pause takes. */
const ROWS_PER_STEP = 8;

interface CatalogQuery extends BrightQuery {
  /** Without these, every row is searched. */
  rows?: number[];
}

/**
 * What `read` makes of each pass in which an object may be bright enough, if it makes anything. A docked
 * craft is left to its station.
 */
export function* searchBrightPasses<Found>(
  catalog: Catalog,
  { rows, ...query }: CatalogQuery,
  read: (object: ObservedObject, pass: Pass) => Found | null,
): SlicedWork<Found[]> {
  const search = createBrightSearch(query);
  const found: Found[] = [];
  const count = rows?.length ?? catalog.size;
  for (let index = 0; index < count; index++) {
    if (index % ROWS_PER_STEP === 0) yield;
    const row = rows?.[index] ?? index;
    const elements = catalog.hostId[row] ? null : elementsAt(catalog, row);
    const bright = elements && findBrightPasses(search, elements, catalog.standardMagnitude[row]!);
    if (!bright) continue;

    const object = { ...factsAt(catalog, row), orbit: bright.orbit, observer: query.observer };
    found.push(...bright.passes.flatMap((pass) => read(object, pass) ?? []));
    yield;
  }
  return found;
}
