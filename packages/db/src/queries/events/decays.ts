import { and, eq, getTableColumns, gt, gte, isNull, notInArray, sql, type SQL } from "drizzle-orm";

import type { PageQuery } from "@skyglint/api/fields";

import { type Database, type Executor, withTransaction } from "../../client";
import { elementSets, objects } from "../../schema/catalog";
import { decayPredictions as predictions } from "../../schema/events";
import { asRecordset, excludedValues } from "../../sql";
import type { ElementSetRow } from "../catalog/element-sets";
import type { ObjectRow } from "../catalog/objects";

type Prediction = typeof predictions.$inferSelect;
export type NewPrediction = Omit<Prediction, "updatedAt" | "withdrawnAt">;
export type DecayRow = Prediction & Pick<ObjectRow, "name" | "displayName" | "type" | "decayedAt">;

/** The elements of the free-flying objects whose orbits shrink faster than this. */
export function selectDecayingElementSets(
  db: Executor,
  minMeanMotionDot: number,
): Promise<ElementSetRow[]> {
  return db
    .select(getTableColumns(elementSets))
    .from(elementSets)
    .innerJoin(objects, eq(objects.noradId, elementSets.noradId))
    .where(
      and(
        eq(objects.inOrbit, true),
        isNull(objects.hostId),
        gt(elementSets.meanMotionDot, minMeanMotionDot),
      ),
    );
}

/** Stores these predictions, and withdraws every other. */
export async function replacePredictions(
  db: Database,
  current: NewPrediction[],
  now: Date,
): Promise<void> {
  const rows = current.map((prediction) => ({ ...prediction, updatedAt: now, withdrawnAt: null }));
  const noradIds = current.map((prediction) => prediction.noradId);
  await withTransaction(db, async (tx) => {
    await tx
      .insert(predictions)
      .select(asRecordset(predictions, rows))
      .onConflictDoUpdate({
        target: predictions.noradId,
        set: excludedValues([
          "predictedAt",
          "windowHours",
          "perigeeKm",
          "updatedAt",
          "withdrawnAt",
        ]),
        setWhere: sql`${predictions.predictedAt} <> excluded.predicted_at or ${predictions.withdrawnAt} is not null`,
      });
    await tx
      .update(predictions)
      .set({ withdrawnAt: now })
      .where(and(isNull(predictions.withdrawnAt), notInArray(predictions.noradId, noradIds)));
  });
}

function selectDecays(db: Executor, where: SQL | undefined, page: PageQuery): Promise<DecayRow[]> {
  const { name, displayName, type, decayedAt } = objects;
  return db
    .select({ ...getTableColumns(predictions), name, displayName, type, decayedAt })
    .from(predictions)
    .innerJoin(objects, eq(objects.noradId, predictions.noradId))
    .where(where)
    .orderBy(predictions.predictedAt, predictions.noradId)
    .limit(page.limit)
    .offset(page.offset);
}

/** The predictions whose window is still open, soonest first. */
export function selectUpcomingDecays(
  db: Executor,
  now: Date,
  page: PageQuery,
): Promise<DecayRow[]> {
  const windowEnd = sql`${predictions.predictedAt} + ${predictions.windowHours} * interval '1 hour'`;
  return selectDecays(
    db,
    and(isNull(predictions.withdrawnAt), eq(objects.inOrbit, true), gte(windowEnd, now)),
    page,
  );
}

export async function selectDecay(db: Executor, noradId: number): Promise<DecayRow | undefined> {
  const [row] = await selectDecays(db, eq(predictions.noradId, noradId), { limit: 1, offset: 0 });
  return row;
}
