import { eq, getTableColumns, gt, sql } from "drizzle-orm";
import { mapValues, omit, pick } from "es-toolkit";

import type { Executor } from "../../client";
import { elementSets, gcatObjects, objects } from "../../schema/catalog";
import { asRecordset } from "../../sql";
import type { ElementSetRow } from "./element-sets";
import type { GcatObject } from "./gcat-objects";

/** What an object holds from its insertion until its facts are derived. */
export const NO_DERIVED_FACTS = {
  displayName: "",
  shortName: null,
  summary: "",
  groups: [],
  standardMagnitude: 0,
  purpose: null,
  operator: null,
  massKg: null,
  spanM: null,
};

type DerivedField = keyof typeof NO_DERIVED_FACTS;

const DERIVED_FIELDS = Object.keys(NO_DERIVED_FACTS) as DerivedField[];
const derivedColumns = pick(getTableColumns(objects), DERIVED_FIELDS);

export type DerivedFacts = Pick<typeof objects.$inferSelect, DerivedField>;

/** All that the sources say about an object. */
export interface SourceFacts extends Omit<typeof objects.$inferSelect, DerivedField> {
  elements: ElementSetRow | null;
  gcat: GcatObject | null;
}

/** The next `limit` objects after a catalog number, each with what was last derived for it. */
export function selectSourceFacts(
  db: Executor,
  afterNoradId: number,
  limit: number,
): Promise<(SourceFacts & { derived: DerivedFacts })[]> {
  return db
    .select({
      ...omit(getTableColumns(objects), DERIVED_FIELDS),
      elements: elementSets,
      gcat: gcatObjects,
      derived: derivedColumns,
    })
    .from(objects)
    .leftJoin(elementSets, eq(elementSets.noradId, objects.noradId))
    .leftJoin(gcatObjects, eq(gcatObjects.noradId, objects.noradId))
    .where(gt(objects.noradId, afterNoradId))
    .orderBy(objects.noradId)
    .limit(limit);
}

export async function updateDerivedFacts(
  db: Executor,
  rows: (DerivedFacts & { noradId: number })[],
  revision: number,
): Promise<void> {
  const values = mapValues(derivedColumns, (_, field) => sql`derived.${sql.identifier(field)}`);
  await db
    .update(objects)
    .set({ ...values, revision })
    .from(sql`(${asRecordset(objects, rows)}) derived`)
    .where(sql`${objects.noradId} = derived."noradId"`);
}

export async function hasUnderivedObjects(db: Executor): Promise<boolean> {
  return (await db.$count(objects, eq(objects.summary, NO_DERIVED_FACTS.summary))) > 0;
}
