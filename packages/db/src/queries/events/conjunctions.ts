import { and, count, desc, eq, getTableColumns, gt, isNull, lt, sql, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { pick } from "es-toolkit";

import { type ObjectSummary, SUMMARY_FIELDS } from "@skyglint/api/catalog/objects";
import type { PageQuery } from "@skyglint/api/fields";

import { type Database, type Executor, withTransaction } from "../../client";
import { objects } from "../../schema/catalog";
import { conjunctions } from "../../schema/events";
import { asRecordset, excludedValues, inBatches, isAmong } from "../../sql";

export type StoredConjunction = typeof conjunctions.$inferSelect;
export type ConjunctionKey = Pick<StoredConjunction, "id" | "primaryId" | "secondaryId" | "tca">;

export interface ConjunctionRow extends StoredConjunction {
  primary: ObjectSummary;
  secondary: ObjectSummary;
  favourite: boolean;
}

interface Selection {
  where: SQL | undefined;
  orderBy?: "tca" | "missKm";
  favouriteIds?: number[];
}

/** Withdrawn ones too. */
export function selectConjunctionKeysAfter(db: Executor, time: Date): Promise<ConjunctionKey[]> {
  const { id, primaryId, secondaryId, tca } = conjunctions;
  return db.select({ id, primaryId, secondaryId, tca }).from(conjunctions).where(gt(tca, time));
}

/** Stores what a screening predicts, and withdraws whatever else was still to come. */
export async function replaceUpcomingConjunctions(
  db: Database,
  predicted: Omit<StoredConjunction, "withdrawnAt">[],
  now: Date,
): Promise<void> {
  await withTransaction(db, async (tx) => {
    await tx
      .update(conjunctions)
      .set({ withdrawnAt: now })
      .where(and(isNull(conjunctions.withdrawnAt), gt(conjunctions.tca, now)));
    for (const batch of inBatches(predicted)) {
      await tx
        .insert(conjunctions)
        .select(asRecordset(conjunctions, batch))
        .onConflictDoUpdate({
          target: conjunctions.id,
          set: excludedValues(["tca", "missKm", "relativeSpeedKmS", "probability", "withdrawnAt"]),
        });
    }
  });
}

function isUpcoming(now: Date): SQL | undefined {
  return and(isNull(conjunctions.withdrawnAt), gt(conjunctions.tca, now));
}

function involves(noradIds: number[]): SQL<boolean> {
  const { primaryId, secondaryId } = conjunctions;
  return sql`(${isAmong(primaryId, noradIds)} or ${isAmong(secondaryId, noradIds)})`;
}

/** Those of the favourites come first. */
function selectConjunctions(
  db: Executor,
  { where, orderBy = "tca", favouriteIds = [] }: Selection,
  { limit, offset }: PageQuery,
): Promise<ConjunctionRow[]> {
  const favourite = involves(favouriteIds).as("favourite");
  // The page is cut before the join, so that only its rows look up their objects.
  const page = db
    .select({ ...getTableColumns(conjunctions), favourite })
    .from(conjunctions)
    .where(where)
    .orderBy(desc(favourite), conjunctions[orderBy], conjunctions.id)
    .limit(limit)
    .offset(offset)
    .as("page");
  const first = alias(objects, "first");
  const second = alias(objects, "second");
  return db
    .select({
      id: page.id,
      primaryId: page.primaryId,
      secondaryId: page.secondaryId,
      tca: page.tca,
      missKm: page.missKm,
      relativeSpeedKmS: page.relativeSpeedKmS,
      probability: page.probability,
      withdrawnAt: page.withdrawnAt,
      favourite: page.favourite,
      primary: pick(first, SUMMARY_FIELDS),
      secondary: pick(second, SUMMARY_FIELDS),
    })
    .from(page)
    .innerJoin(first, eq(first.noradId, page.primaryId))
    .innerJoin(second, eq(second.noradId, page.secondaryId))
    .orderBy(desc(page.favourite), page[orderBy], page.id);
}

/** Those of the favourites first, and then the rest, each soonest first. */
export function selectUpcomingConjunctions(
  db: Executor,
  now: Date,
  favouriteIds: number[],
  page: PageQuery,
): Promise<ConjunctionRow[]> {
  return selectConjunctions(db, { where: isUpcoming(now), favouriteIds }, page);
}

export function selectNextConjunctionsOf(
  db: Executor,
  now: Date,
  noradIds: number[],
  limit: number,
): Promise<ConjunctionRow[]> {
  const where = and(isUpcoming(now), involves(noradIds));
  return selectConjunctions(db, { where }, { limit, offset: 0 });
}

export function selectClosestConjunctions(
  db: Executor,
  now: Date,
  until: Date,
  limit: number,
): Promise<ConjunctionRow[]> {
  const where = and(isUpcoming(now), lt(conjunctions.tca, until));
  return selectConjunctions(db, { where, orderBy: "missKm" }, { limit, offset: 0 });
}

export async function countUpcomingConjunctions(
  db: Executor,
  now: Date,
  favouriteIds: number[],
): Promise<{ total: number; favouriteCount: number }> {
  const favouriteCount = sql`count(*) filter (where ${involves(favouriteIds)})`.mapWith(Number);
  const [counts] = await db
    .select({ total: count(), favouriteCount })
    .from(conjunctions)
    .where(isUpcoming(now));
  return counts!;
}

export async function selectConjunction(
  db: Executor,
  id: string,
): Promise<ConjunctionRow | undefined> {
  const where = eq(conjunctions.id, id);
  const [row] = await selectConjunctions(db, { where }, { limit: 1, offset: 0 });
  return row;
}

export async function deleteConjunctionsBefore(db: Executor, time: Date): Promise<void> {
  await db.delete(conjunctions).where(lt(conjunctions.tca, time));
}
