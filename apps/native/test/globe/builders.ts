import { createDots, listShownRows } from "@/lib/globe/dots";
import { runToEnd } from "@/lib/slices";
import { NO_FILTERS } from "@skyglint/api/catalog/filters";

import { makeCatalog, NOW_MS } from "../catalog/builders";

export function makeDots(objects, { filters, favouriteIds = [], subset = null } = {}) {
  const inputs = { filters: { ...NO_FILTERS, ...filters }, favouriteIds, subset };
  return runToEnd(createDots(makeCatalog(objects), inputs, NOW_MS, NOW_MS));
}

export function listShownIds(dots) {
  return listShownRows(dots).map((row) => dots.catalog.noradId[row]);
}
