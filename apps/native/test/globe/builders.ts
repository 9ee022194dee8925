import { createDotStyler } from "@/lib/globe/dot-styles";
import { catchUpSwarm, createSwarm } from "@/lib/globe/swarm";
import { runToEnd } from "@/lib/slices";
import { NO_FILTERS } from "@skyglint/api/catalog/filters";

import { makeCatalog, NOW_MS } from "../catalog/builders";

export function makeStyler(catalog, { filters, favouriteIds = [], launch = null } = {}) {
  return createDotStyler(
    catalog,
    { filters: { ...NO_FILTERS, ...filters }, favouriteIds, launch },
    NOW_MS,
  );
}

export function makeEmptySwarm(objects, choice) {
  const catalog = makeCatalog(objects);
  return createSwarm(catalog, choice?.favouriteIds ?? [], makeStyler(catalog, choice), NOW_MS);
}

export function catchUp(swarm, nowMs) {
  runToEnd(catchUpSwarm(swarm, nowMs));
}

export function makeSwarm(objects, choice) {
  const swarm = makeEmptySwarm(objects, choice);
  catchUp(swarm, NOW_MS);
  return swarm;
}
