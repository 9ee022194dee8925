import { and, count, desc, eq, gte, inArray, isNotNull, ne, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { pick, uniqBy } from "es-toolkit";

import { hostOrOwnId, type ObjectSummary } from "@skyglint/api/catalog/objects";

import type { Database, Executor } from "../../client";
import { elementSets, hasCatalogNumber, isNotRetired, objects } from "../../schema/catalog";
import { asRecordset, excludedValues, inBatches, isAmong } from "../../sql";
import { NO_DERIVED_FACTS } from "./derived-facts";
import { withObjectRevision } from "./revisions";

/** What CelesTrak's catalog says about an object, and may later edit. */
const CATALOG_FIELDS = [
  "name",
  "intlDesignator",
  "type",
  "owner",
  "active",
  "inOrbit",
  "orbitCentre",
  "hostId",
  "launchDate",
  "launchSite",
  "decayedAt",
  "rcsM2",
] as const;

const SEARCH_FIELDS = [
  "noradId",
  "name",
  "displayName",
  "shortName",
  "otherNames",
  "intlDesignator",
  "type",
  "decayedAt",
  "orbitCentre",
] as const;

export type ObjectRow = typeof objects.$inferSelect;
export type CatalogEntry = Pick<ObjectRow, "noradId" | (typeof CATALOG_FIELDS)[number]>;

export interface CatalogCounts {
  objects: number;
  elementSets: number;
}

export async function countCatalog(db: Executor): Promise<CatalogCounts> {
  const [counts = { objects: 0, elementSets: 0 }] = await db
    .select({ objects: count(), elementSets: count(elementSets.noradId) })
    .from(objects)
    .leftJoin(elementSets, eq(elementSets.noradId, objects.noradId))
    .where(eq(objects.inOrbit, true));
  return counts;
}

export async function hasObjects(db: Executor): Promise<boolean> {
  const rows = await db.select({ noradId: objects.noradId }).from(objects).limit(1);
  return rows.length > 0;
}

/** Does nothing before the first import, when a revision would be served as an empty catalog. */
export async function withRevisionIfImported(
  db: Database,
  change: Parameters<typeof withObjectRevision>[1],
): Promise<void> {
  if (await hasObjects(db)) await withObjectRevision(db, change);
}

/** What to record about the objects that were not known before. */
export interface NewObjectOptions {
  announce: boolean;
  addedAt(entry: CatalogEntry): Date;
}

/** Stamps only the new and changed entries with `revision`, so the rest stay out of the next delta. */
export async function upsertObjects(
  db: Executor,
  entries: CatalogEntry[],
  revision: number,
  { announce, addedAt }: NewObjectOptions,
): Promise<void> {
  const incoming = excludedValues(CATALOG_FIELDS);
  const stored = CATALOG_FIELDS.map((field) => objects[field]);
  const defaults = {
    ...NO_DERIVED_FACTS,
    otherNames: [],
    bright: false,
    revision,
    newInRevision: announce ? revision : null,
  };

  for (const batch of inBatches(entries)) {
    // PostgreSQL refuses an upsert that has one key twice.
    const unique = uniqBy(batch, (entry) => entry.noradId);
    const rows = unique.map((entry) => ({ addedAt: addedAt(entry), ...entry, ...defaults }));
    await db
      .insert(objects)
      .select(asRecordset(objects, rows))
      .onConflictDoUpdate({
        target: objects.noradId,
        set: { ...incoming, revision },
        setWhere: sql`${stored} is distinct from ${Object.values(incoming)}`,
      });
  }
}

/** Marks these objects as bright, and no others. */
export async function replaceBrightObjects(db: Database, noradIds: number[]): Promise<void> {
  const bright = isAmong(objects.noradId, noradIds);
  await withRevisionIfImported(db, async (tx, revision) => {
    await tx.update(objects).set({ bright, revision }).where(ne(objects.bright, bright));
  });
}

export async function selectObject(db: Executor, noradId: number): Promise<ObjectRow | undefined> {
  const [object] = await db
    .select()
    .from(objects)
    .where(and(eq(objects.noradId, noradId), isNotRetired));
  return object;
}

/** The objects that have come down or left Earth orbit: all of them, or those among `noradIds`. */
export function selectObjectsOutOfOrbit(
  db: Executor,
  noradIds?: number[],
): Promise<Pick<ObjectRow, (typeof SEARCH_FIELDS)[number]>[]> {
  return db
    .select(pick(objects, SEARCH_FIELDS))
    .from(objects)
    .where(
      and(
        eq(objects.inOrbit, false),
        hasCatalogNumber,
        noradIds && isAmong(objects.noradId, noradIds),
      ),
    )
    .orderBy(objects.noradId);
}

export async function selectCataloguedIds(db: Executor, noradIds: number[]): Promise<number[]> {
  const rows = await db
    .select({ noradId: objects.noradId })
    .from(objects)
    .where(and(inArray(objects.noradId, noradIds), hasCatalogNumber));
  return rows.map((row) => row.noradId);
}

/** Maps each of these objects that is in orbit to its host, or to itself if it is not docked. */
export async function selectHostIds(
  db: Executor,
  noradIds: number[],
): Promise<Map<number, number>> {
  const hosts = alias(objects, "hosts");
  const rows = await db
    .select({ noradId: objects.noradId, hostId: hosts.noradId })
    .from(objects)
    .leftJoin(hosts, eq(hosts.noradId, objects.hostId))
    .where(and(eq(objects.inOrbit, true), isAmong(objects.noradId, noradIds)));
  return new Map(rows.map((row) => [row.noradId, hostOrOwnId(row)]));
}

/** The years, newest first, whose launches still have objects in orbit. */
export async function selectDesignatorYears(db: Executor): Promise<string[]> {
  const year = sql<string>`substring(${objects.intlDesignator} from '^[0-9]{4}')`;
  const rows = await db
    .selectDistinct({ year })
    .from(objects)
    .where(and(eq(objects.inOrbit, true), isNotNull(year)))
    .orderBy(desc(year));
  return rows.map((row) => row.year);
}

export interface NewObject extends ObjectSummary {
  /** Shared by the objects that one import saw first. */
  importId: number;
  intlDesignator: string;
  addedAt: Date;
}

/** The objects first seen since then. Those of the first import are never among them. */
export function selectNewObjects(db: Executor, since: Date): Promise<NewObject[]> {
  return db
    .select({
      importId: sql<number>`${objects.newInRevision}`,
      noradId: objects.noradId,
      name: objects.name,
      displayName: objects.displayName,
      type: objects.type,
      intlDesignator: objects.intlDesignator,
      addedAt: objects.addedAt,
    })
    .from(objects)
    .where(and(isNotNull(objects.newInRevision), gte(objects.addedAt, since)))
    .orderBy(objects.noradId);
}
