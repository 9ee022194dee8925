import { count, eq } from "drizzle-orm";

import type { Executor } from "../client";
import { elementSets, objects } from "../schema/catalog";

export interface CatalogCounts {
  objects: number;
  elementSets: number;
}

export async function countCatalog(db: Executor): Promise<CatalogCounts> {
  const [counts = { objects: 0, elementSets: 0 }] = await db
    .select({ objects: count(), elementSets: count(elementSets.noradId) })
    .from(objects)
    .leftJoin(elementSets, eq(elementSets.noradId, objects.noradId))
    .where(eq(objects.inOrbit, true));
  return counts;
}
