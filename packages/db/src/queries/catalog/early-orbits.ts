import { and, eq, inArray, not, or } from "drizzle-orm";
import { pick } from "es-toolkit";

import type { Executor } from "../../client";
import {
  designatorPrefixSql,
  elementSets,
  hasCatalogNumber,
  isNotRetired,
  objects,
} from "../../schema/catalog";
import { launches } from "../../schema/events";
import { isAmong } from "../../sql";
import type { ObjectRow } from "./objects";

const FIELDS = ["noradId", "name", "intlDesignator", "launchDate", "inOrbit"] as const;

export type ObjectWithEpoch = Pick<ObjectRow, (typeof FIELDS)[number]> & { epoch: Date };

/** Every object that has had a temporary number, the retired ones too. */
export function selectTemporaryObjects(db: Executor): Promise<ObjectWithEpoch[]> {
  return db
    .select({ ...pick(objects, FIELDS), epoch: elementSets.epoch })
    .from(objects)
    .innerJoin(elementSets, eq(elementSets.noradId, objects.noradId))
    .where(not(hasCatalogNumber));
}

/** The catalogued objects that have elements, and one of these names or launches. */
export function selectCataloguedLike(
  db: Executor,
  { names, prefixes }: Record<"names" | "prefixes", string[]>,
): Promise<Pick<ObjectRow, "name" | "intlDesignator">[]> {
  const prefix = designatorPrefixSql(objects);
  return db
    .select({ name: objects.name, intlDesignator: objects.intlDesignator })
    .from(objects)
    .innerJoin(elementSets, eq(elementSets.noradId, objects.noradId))
    .where(and(hasCatalogNumber, or(isAmong(objects.name, names), isAmong(prefix, prefixes))));
}

/** The rows stay, so that the phones' next delta can list them as removed. */
export async function retireObjects(
  db: Executor,
  noradIds: number[],
  revision: number,
): Promise<void> {
  await db
    .update(objects)
    .set({ inOrbit: false, revision })
    .where(inArray(objects.noradId, noradIds));
}

/** A temporary number may be given out again, and must then start afresh. */
export async function deleteRetiredObjects(db: Executor, noradIds: number[]): Promise<void> {
  await db.delete(objects).where(and(not(isNotRetired), isAmong(objects.noradId, noradIds)));
}

export async function updateLaunchDesignator(
  db: Executor,
  id: string,
  designatorPrefix: string,
): Promise<void> {
  await db.update(launches).set({ designatorPrefix }).where(eq(launches.id, id));
}
