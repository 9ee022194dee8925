import { eq, getTableColumns, sql } from "drizzle-orm";

import { toDesignatorPrefix } from "@skyglint/api/catalog/designators";

import type { Executor } from "../../client";
import { designatorPrefixSql, gcatObjects, objects } from "../../schema/catalog";
import { asRecordset, excludedValues, isAmong } from "../../sql";

export type GcatObject = typeof gcatObjects.$inferSelect;

/** The heaviest payload of a launch, or else the first. */
export interface MainPayload {
  name: string;
  intlDesignator: string;
  gcat: Pick<GcatObject, "name" | "kind" | "altNames"> | null;
  /** Of the whole launch. */
  payloadCount: number;
}

export async function upsertGcatObjects(db: Executor, rows: GcatObject[]): Promise<void> {
  const stored = getTableColumns(gcatObjects);
  const incoming = excludedValues(Object.keys(stored));
  await db
    .insert(gcatObjects)
    .select(asRecordset(gcatObjects, rows))
    .onConflictDoUpdate({
      target: gcatObjects.noradId,
      set: incoming,
      setWhere: sql`${Object.values(stored)} is distinct from ${Object.values(incoming)}`,
    });
}

export async function deleteGcatObjects(db: Executor, noradIds: number[]): Promise<void> {
  await db.delete(gcatObjects).where(isAmong(gcatObjects.noradId, noradIds));
}

/** A satellite released from a station has the station's designator, but a date of its own. */
export function toLaunchKey(object: { intlDesignator: string; launchDate: string | null }): string {
  return `${toDesignatorPrefix(object)} ${object.launchDate}`;
}

/** By `toLaunchKey`. */
export async function selectMainPayloads(db: Executor): Promise<Map<string, MainPayload>> {
  const prefix = designatorPrefixSql(objects);
  const rows = await db
    .selectDistinctOn([prefix, objects.launchDate], {
      launchDate: objects.launchDate,
      name: objects.name,
      intlDesignator: objects.intlDesignator,
      gcat: { name: gcatObjects.name, kind: gcatObjects.kind, altNames: gcatObjects.altNames },
      payloadCount: sql`count(*) over (partition by ${prefix}, ${objects.launchDate})`.mapWith(
        Number,
      ),
    })
    .from(objects)
    .leftJoin(gcatObjects, eq(gcatObjects.noradId, objects.noradId))
    .where(eq(objects.type, "payload"))
    .orderBy(
      prefix,
      objects.launchDate,
      sql`${gcatObjects.massKg} desc nulls last`,
      objects.noradId,
    );
  return new Map(rows.map((row) => [toLaunchKey(row), row]));
}
