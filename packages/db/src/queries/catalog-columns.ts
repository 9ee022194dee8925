import { and, type Column, eq, type GetColumnData, gt, type SQL, sql } from "drizzle-orm";

import type { CatalogColumns, ElementColumns } from "@skyglint/api/catalog/catalog";

import type { Executor } from "../client";
import { elementSets, objects } from "../schema/catalog";

/** PostgreSQL builds each array, which spares the event loop an object for every row. */
function gather<Value>(value: Column | SQL): SQL<Value[]> {
  return sql`coalesce(json_agg(${value} order by ${objects.noradId}), '[]')`;
}

function gatherColumn<Field extends Column>(column: Field): SQL<GetColumnData<Field>[]> {
  return gather(column);
}

function gatherMs(column: Column): SQL<number[]> {
  return gather(sql`(extract(epoch from ${column}) * 1000)::bigint`);
}

/** The objects in orbit, or only those of them that changed after a revision. */
export async function selectCatalogColumns(
  db: Executor,
  afterRevision?: number,
): Promise<CatalogColumns> {
  const changed = afterRevision === undefined ? undefined : gt(objects.revision, afterRevision);
  const [columns] = await db
    .select({
      noradId: gatherColumn(objects.noradId),
      name: gatherColumn(objects.name),
      otherNames: gatherColumn(objects.otherNames),
      intlDesignator: gatherColumn(objects.intlDesignator),
      type: gatherColumn(objects.type),
      owner: gatherColumn(objects.owner),
      active: gatherColumn(objects.active),
      addedAtMs: gatherMs(objects.addedAt),
      launchDate: gatherColumn(objects.launchDate),
      hostId: gatherColumn(objects.hostId),
      bright: gatherColumn(objects.bright),
      rcsM2: gatherColumn(objects.rcsM2),
    })
    .from(objects)
    .where(and(eq(objects.inOrbit, true), changed));
  return columns!;
}

export async function selectRemovedIds(db: Executor, afterRevision: number): Promise<number[]> {
  const [removed] = await db
    .select({ ids: gatherColumn(objects.noradId) })
    .from(objects)
    .where(and(eq(objects.inOrbit, false), gt(objects.revision, afterRevision)));
  return removed!.ids;
}

export async function selectElementColumns(db: Executor): Promise<ElementColumns> {
  const [columns] = await db
    .select({
      noradId: gatherColumn(objects.noradId),
      epochMs: gatherMs(elementSets.epoch),
      meanMotion: gatherColumn(elementSets.meanMotion),
      eccentricity: gatherColumn(elementSets.eccentricity),
      inclination: gatherColumn(elementSets.inclination),
      raan: gatherColumn(elementSets.raan),
      argPerigee: gatherColumn(elementSets.argPerigee),
      meanAnomaly: gatherColumn(elementSets.meanAnomaly),
      bstar: gatherColumn(elementSets.bstar),
    })
    .from(objects)
    .innerJoin(elementSets, eq(elementSets.noradId, objects.noradId))
    .where(eq(objects.inOrbit, true));
  return columns!;
}
