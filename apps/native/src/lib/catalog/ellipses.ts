import type { Ellipses } from "@skyglint/astro/orbit/ellipses";
import { ELLIPSE_REACH_MS, packEllipses } from "@skyglint/astro/orbit/pack-ellipses";

import type { Catalog } from "./catalog";

const cache = new WeakMap<Catalog, Ellipses>();

/** The catalog's ellipses by row, good for a time. They are packed once, for the Globe and the Sky. */
export function getEllipses(catalog: Catalog, timeMs: number): Ellipses {
  const cached = cache.get(catalog);
  if (cached && Math.abs(timeMs - cached.originMs) <= ELLIPSE_REACH_MS) return cached;
  const ellipses = packEllipses(catalog.elements, timeMs);
  cache.set(catalog, ellipses);
  return ellipses;
}
