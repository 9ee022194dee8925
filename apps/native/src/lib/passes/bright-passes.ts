import { uniqBy } from "es-toolkit";

import { type Catalog, elementsAt, factsAt } from "@/lib/catalog/catalog";
import type { SlicedWork } from "@/lib/slices";
import { findDarkSpans } from "@skyglint/astro/light/visibility";
import type { Pass } from "@skyglint/astro/passes/passes";
import { createBrightSearch, findBrightPasses } from "@skyglint/astro/sightings/bright-passes";
import type { BrightQuery } from "@skyglint/astro/sightings/bright-zone";
import { findSightingsInPass } from "@skyglint/astro/sightings/sightings";
import { SECOND_MS } from "@skyglint/astro/time";

import { formatPassId } from "./identity";
import type { ObservedObject } from "./passes";
import { type ObjectSighting, toObjectSighting } from "./sightings";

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

/** Every sighting that is bright enough at its highest within the span, and a few just outside it. */
export function* searchBrightSightings(
  catalog: Catalog,
  query: CatalogQuery,
): SlicedWork<ObjectSighting[]> {
  function readSighting(object: ObservedObject, pass: Pass): ObjectSighting | null {
    const [part] = findSightingsInPass(object.orbit, object.observer, pass);
    const sighting = part && toObjectSighting(object, part);
    return sighting && sighting.magnitude <= query.maxMagnitude ? sighting : null;
  }

  const sightings: ObjectSighting[] = [];
  for (const { fromMs, toMs } of findDarkSpans(query.observer, query)) {
    // A sighting can be at its best at the very moment of dusk, which is known to under a second.
    const dark = { ...query, fromMs: fromMs - SECOND_MS, toMs: toMs + SECOND_MS };
    sightings.push(...(yield* searchBrightPasses(catalog, dark, readSighting)));
  }
  return uniqBy(sightings, formatPassId);
}
