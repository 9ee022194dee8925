import { and, eq, lt, sql } from "drizzle-orm";
import { pick } from "es-toolkit";

import { type ElementSet, ORBIT_FIELDS } from "@skyglint/api/catalog/objects";

import { type Database, type Executor, withTransaction } from "../../client";
import { elementSets, supersededElementSets } from "../../schema/catalog";
import { asRecordset, excludedValues, inBatches } from "../../sql";

export type ElementSetRow = typeof elementSets.$inferSelect;

export function toElementSet(row: ElementSetRow): ElementSet {
  return { noradId: row.noradId, epochMs: row.epoch.getTime(), ...pick(row, ORBIT_FIELDS) };
}

/** Takes each set that is newer than the stored one, which it keeps as superseded. */
export async function mergeElementSets(
  db: Database,
  sets: ElementSetRow[],
  now: Date,
): Promise<void> {
  await withTransaction(db, async (tx) => {
    for (const batch of inBatches(sets)) {
      const incoming = asRecordset(elementSets, batch);
      await tx
        .insert(supersededElementSets)
        .select(
          sql`select ${elementSets}.*, ${now}::timestamptz from ${elementSets}
            join (${incoming}) incoming on incoming."noradId" = ${elementSets.noradId}
            where incoming.epoch > ${elementSets.epoch}`,
        )
        .onConflictDoNothing();
      await tx
        .insert(elementSets)
        .select(incoming)
        .onConflictDoUpdate({
          target: elementSets.noradId,
          set: excludedValues(["epoch", "meanMotionDot", ...ORBIT_FIELDS]),
          setWhere: sql`excluded.epoch > ${elementSets.epoch}`,
        });
    }
  });
}

export async function selectNewestElementSet(
  db: Executor,
  noradId: number,
): Promise<ElementSet | undefined> {
  const [row] = await db.select().from(elementSets).where(eq(elementSets.noradId, noradId));
  return row && toElementSet(row);
}

/** The set with this epoch if we still hold it, and otherwise the newest. */
export async function selectElementSetOrNewest(
  db: Executor,
  noradId: number,
  epochMs: number,
): Promise<ElementSet | undefined> {
  const [row] = await db
    .select()
    .from(supersededElementSets)
    .where(
      and(
        eq(supersededElementSets.noradId, noradId),
        eq(supersededElementSets.epoch, new Date(epochMs)),
      ),
    );
  return row ? toElementSet(row) : selectNewestElementSet(db, noradId);
}

export async function deleteElementSetsSupersededBefore(db: Executor, time: Date): Promise<void> {
  await db.delete(supersededElementSets).where(lt(supersededElementSets.supersededAt, time));
}
