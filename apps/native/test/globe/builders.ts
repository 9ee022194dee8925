import { createDotFilter } from "@/lib/globe/dot-filter";
import { catchUpDots, createDots } from "@/lib/globe/dots";
import { runToEnd } from "@/lib/slices";
import { NO_FILTERS } from "@skyglint/api/catalog/filters";

import { makeCatalog, NOW_MS } from "../catalog/builders";

export function makeDotFilter(catalog, { filters, favouriteIds = [], launch = null } = {}) {
  return createDotFilter(
    catalog,
    { filters: { ...NO_FILTERS, ...filters }, favouriteIds, launch },
    NOW_MS,
  );
}

export function makeEmptyDots(objects, choice) {
  const catalog = makeCatalog(objects);
  return createDots(catalog, choice?.favouriteIds ?? [], makeDotFilter(catalog, choice), NOW_MS);
}

export function catchUp(dots, nowMs) {
  runToEnd(catchUpDots(dots, nowMs));
}

export function makeDots(objects, choice) {
  const dots = makeEmptyDots(objects, choice);
  catchUp(dots, NOW_MS);
  return dots;
}
