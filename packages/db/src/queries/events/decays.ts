import {
  and,
  arrayContains,
  desc,
  eq,
  getTableColumns,
  gt,
  gte,
  isNull,
  notInArray,
  sql,
  type SQL,
} from "drizzle-orm";
import { pick } from "es-toolkit";

import type { DecayOrder } from "@skyglint/api/events/decays";
import type { PageQuery } from "@skyglint/api/fields";

import { type Database, type Executor, withTransaction } from "../../client";
import { elementSets, hasCatalogNumber, objects } from "../../schema/catalog";
import { decayPredictions as predictions } from "../../schema/events";
import { asRecordset, excludedValues } from "../../sql";
import type { ElementSetRow } from "../catalog/element-sets";
import type { ObjectRow } from "../catalog/objects";

type Prediction = typeof predictions.$inferSelect;
export type NewPrediction = Omit<Prediction, "updatedAt" | "withdrawnAt">;
export type DecayRow = Prediction &
  Pick<ObjectRow, (typeof OBJECT_FIELDS)[number]> & { large: boolean };

const OBJECT_FIELDS = ["name", "displayName", "type", "massKg", "spanM", "decayedAt"] as const;
const MIN_LARGE_MASS_KG = 1000;

/** Starlinks fall every day, so they are routine whatever they weigh. */
const isLarge = sql<boolean>`(coalesce(${objects.massKg}, 0) >= ${MIN_LARGE_MASS_KG}
  and not ${arrayContains(objects.groups, ["starlink"])})`;

/** The elements of the catalogued, free-flying objects whose orbits shrink faster than this. */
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
        hasCatalogNumber,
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

function selectDecays(
  db: Executor,
  where: SQL | undefined,
  order: DecayOrder,
  page: PageQuery,
): Promise<DecayRow[]> {
  const soonest = [predictions.predictedAt, predictions.noradId];
  return db
    .select({ ...getTableColumns(predictions), ...pick(objects, OBJECT_FIELDS), large: isLarge })
    .from(predictions)
    .innerJoin(objects, eq(objects.noradId, predictions.noradId))
    .where(where)
    .orderBy(...(order === "large_first" ? [desc(isLarge), ...soonest] : soonest))
    .limit(page.limit)
    .offset(page.offset);
}

/** The predictions whose window is still open. */
export function selectUpcomingDecays(
  db: Executor,
  now: Date,
  order: DecayOrder,
  page: PageQuery,
): Promise<DecayRow[]> {
  const windowEnd = sql`${predictions.predictedAt} + ${predictions.windowHours} * interval '1 hour'`;
  return selectDecays(
    db,
    and(isNull(predictions.withdrawnAt), eq(objects.inOrbit, true), gte(windowEnd, now)),
    order,
    page,
  );
}

export async function selectDecay(db: Executor, noradId: number): Promise<DecayRow | undefined> {
  const [row] = await selectDecays(db, eq(predictions.noradId, noradId), "soonest", {
    limit: 1,
    offset: 0,
  });
  return row;
}
