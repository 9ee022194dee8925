import { and, eq, ne, not, sql } from "drizzle-orm";

import type { Executor } from "../../client";
import { objects, sourcedNames } from "../../schema/catalog";
import { asRecordset, isAmong } from "../../sql";

export type NameSource = (typeof sourcedNames.$inferSelect)["source"];
export type NamesById = ReadonlyMap<number, string[]>;

export async function replaceSourcedNames(
  db: Executor,
  source: NameSource,
  namesById: NamesById,
): Promise<void> {
  const rows = [...namesById].map(([noradId, names]) => ({ source, noradId, names }));
  await db.delete(sourcedNames).where(eq(sourcedNames.source, source));
  await db.insert(sourcedNames).select(asRecordset(sourcedNames, rows));
}

export interface SourcedNames {
  noradId: number;
  catalogName: string;
  names: string[];
}

export function selectSourcedNames(db: Executor): Promise<SourcedNames[]> {
  return db
    .select({ noradId: objects.noradId, catalogName: objects.name, names: sourcedNames.names })
    .from(sourcedNames)
    .innerJoin(objects, eq(objects.noradId, sourcedNames.noradId))
    .orderBy(sourcedNames.source);
}

/** Gives these objects their other names, and takes them from every object that is not listed. */
export async function updateOtherNames(
  db: Executor,
  namesById: NamesById,
  revision: number,
): Promise<void> {
  const listed = JSON.stringify([...namesById].map(([id, names]) => ({ id, names })));
  await db
    .update(objects)
    .set({ otherNames: sql`listed.names`, revision })
    .from(sql`json_to_recordset(${listed}) as listed(id integer, names text[])`)
    .where(sql`${objects.noradId} = listed.id and ${objects.otherNames} <> listed.names`);
  await db
    .update(objects)
    .set({ otherNames: [], revision })
    .where(and(ne(objects.otherNames, []), not(isAmong(objects.noradId, [...namesById.keys()]))));
}
