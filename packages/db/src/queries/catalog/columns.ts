import { and, type Column, eq, type GetColumnData, gt, type SQL, sql } from "drizzle-orm";

import type { CatalogColumns, ElementColumns } from "@skyglint/api/catalog/catalog";

import type { Executor } from "../../client";
import { elementSets, objects } from "../../schema/catalog";

/** PostgreSQL builds each array, which spares the event loop an object for every row. */
function aggregate<Value>(value: Column | SQL): SQL<Value[]> {
  return sql`coalesce(json_agg(${value} order by ${objects.noradId}), '[]')`;
}

function aggregateColumn<Field extends Column>(column: Field): SQL<GetColumnData<Field>[]> {
  return aggregate(column);
}

function aggregateMs(column: Column): SQL<number[]> {
  return aggregate(sql`(extract(epoch from ${column}) * 1000)::bigint`);
}

/** The objects in orbit, or only those of them that changed after a revision. */
export async function selectCatalogColumns(
  db: Executor,
  afterRevision?: number,
): Promise<Omit<CatalogColumns, "summaryIndex"> & { summary: string[] }> {
  const changed = afterRevision === undefined ? undefined : gt(objects.revision, afterRevision);
  const [columns] = await db
    .select({
      noradId: aggregateColumn(objects.noradId),
      name: aggregateColumn(objects.name),
      displayName: aggregateColumn(objects.displayName),
      shortName: aggregateColumn(objects.shortName),
      summary: aggregateColumn(objects.summary),
      groups: aggregateColumn(objects.groups),
      standardMagnitude: aggregateColumn(objects.standardMagnitude),
      otherNames: aggregateColumn(objects.otherNames),
      intlDesignator: aggregateColumn(objects.intlDesignator),
      type: aggregateColumn(objects.type),
      owner: aggregateColumn(objects.owner),
      active: aggregateColumn(objects.active),
      addedAtMs: aggregateMs(objects.addedAt),
      launchDate: aggregateColumn(objects.launchDate),
      hostId: aggregateColumn(objects.hostId),
      bright: aggregateColumn(objects.bright),
      rcsM2: aggregateColumn(objects.rcsM2),
    })
    .from(objects)
    .where(and(eq(objects.inOrbit, true), changed));
  return columns!;
}

export async function selectRemovedIds(db: Executor, afterRevision: number): Promise<number[]> {
  const [removed] = await db
    .select({ ids: aggregateColumn(objects.noradId) })
    .from(objects)
    .where(and(eq(objects.inOrbit, false), gt(objects.revision, afterRevision)));
  return removed!.ids;
}

export async function selectElementColumns(db: Executor): Promise<ElementColumns> {
  const [columns] = await db
    .select({
      noradId: aggregateColumn(objects.noradId),
      epochMs: aggregateMs(elementSets.epoch),
      meanMotion: aggregateColumn(elementSets.meanMotion),
      eccentricity: aggregateColumn(elementSets.eccentricity),
      inclination: aggregateColumn(elementSets.inclination),
      raan: aggregateColumn(elementSets.raan),
      argPerigee: aggregateColumn(elementSets.argPerigee),
      meanAnomaly: aggregateColumn(elementSets.meanAnomaly),
      bstar: aggregateColumn(elementSets.bstar),
    })
    .from(objects)
    .innerJoin(elementSets, eq(elementSets.noradId, objects.noradId))
    .where(eq(objects.inOrbit, true));
  return columns!;
}
