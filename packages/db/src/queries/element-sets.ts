import { and, eq, lt, sql } from "drizzle-orm";
import { pick } from "es-toolkit";

import { type ElementSet, ORBIT_FIELDS } from "@skyglint/api/catalog/objects";

import { asRecordset, inBatches, offeredValues } from "../bulk";
import type { Executor } from "../client";
import { elementSets, supersededElementSets } from "../schema/catalog";

export type ElementSetRow = typeof elementSets.$inferSelect;

function toElementSet(row: ElementSetRow): ElementSet {
  return { noradId: row.noradId, epochMs: row.epoch.getTime(), ...pick(row, ORBIT_FIELDS) };
}

/** Takes each set that is newer than the stored one, which it keeps as superseded. */
export async function mergeElementSets(
  db: Executor,
  sets: ElementSetRow[],
  now: Date,
): Promise<void> {
  await db.transaction(async (tx) => {
    for (const batch of inBatches(sets)) {
      const offered = asRecordset(elementSets, batch);
      await tx
        .insert(supersededElementSets)
        .select(
          sql`select ${elementSets}.*, ${now}::timestamptz from ${elementSets}
            join (${offered}) offered on offered."noradId" = ${elementSets.noradId}
            where offered.epoch > ${elementSets.epoch}`,
        )
        .onConflictDoNothing();
      await tx
        .insert(elementSets)
        .select(offered)
        .onConflictDoUpdate({
          target: elementSets.noradId,
          set: offeredValues(["epoch", "meanMotionDot", ...ORBIT_FIELDS]),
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
export async function selectElementSet(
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
