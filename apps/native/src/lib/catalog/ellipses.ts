import { runToEnd, type SlicedWork } from "@/lib/slices";
import { coversTime, type Ellipses } from "@skyglint/astro/orbit/ellipses";
import { packEllipses } from "@skyglint/astro/orbit/pack-ellipses";

import type { Catalog } from "./catalog";

const cache = new WeakMap<Catalog, Ellipses>();

/** The catalog's ellipses by row, good for a time. They are packed once, for the Globe and the Sky. */
export function* prepareEllipses(catalog: Catalog, timeMs: number): SlicedWork<Ellipses> {
  const cached = cache.get(catalog);
  if (cached && coversTime(cached, timeMs)) return cached;
  const ellipses = yield* packEllipses(catalog.elements, timeMs);
  cache.set(catalog, ellipses);
  return ellipses;
}

export function getEllipses(catalog: Catalog, timeMs: number): Ellipses {
  return runToEnd(prepareEllipses(catalog, timeMs));
}
