import { and, desc, eq, inArray, isNull, sql } from "drizzle-orm";
import { QueryBuilder } from "drizzle-orm/pg-core";

import type { Designator } from "@skyglint/api/designators";
import type { PageQuery } from "@skyglint/api/fields";
import type { LaunchObject } from "@skyglint/api/launches";

import type { Executor } from "../client";
import { objects } from "../schema/catalog";
import { launches, launchPayloads } from "../schema/launches";

const query = new QueryBuilder();
const isSameObject = eq(launchPayloads.noradId, objects.noradId);
const ownPrefix = sql<string>`left(${objects.intlDesignator}, 8)`;

const byPayload = query
  .select({
    noradId: objects.noradId,
    prefix: sql<string>`${launchPayloads.designatorPrefix}`.as("prefix"),
  })
  .from(objects)
  .innerJoin(launchPayloads, isSameObject);

const byDesignator = query
  .select({
    noradId: objects.noradId,
    prefix: ownPrefix.as("prefix"),
  })
  .from(objects)
  .leftJoin(launchPayloads, isSameObject)
  .where(isNull(launchPayloads.noradId));

/**
 * Each object with the designator of its true launch. GCAT's word comes first, since a satellite
 * released from a station carries the station's designator. As a union, both halves use an index.
 */
const origins = byPayload.unionAll(byDesignator).as("origins");

export async function selectObjectIdsByPrefix(
  db: Executor,
  prefixes: string[],
): Promise<Map<string, number[]>> {
  const rows = await db
    .select({
      prefix: origins.prefix,
      noradIds: sql<number[]>`array_agg(${origins.noradId} order by ${origins.noradId})`,
    })
    .from(origins)
    .where(inArray(origins.prefix, prefixes))
    .groupBy(origins.prefix);
  return new Map(rows.map(({ prefix, noradIds }) => [prefix, noradIds]));
}

export function selectLaunchObjects(
  db: Executor,
  prefix: string,
  { limit, offset }: PageQuery,
): Promise<LaunchObject[]> {
  return db
    .select({
      noradId: objects.noradId,
      name: objects.name,
      type: objects.type,
      intlDesignator: objects.intlDesignator,
      decayed: sql<boolean>`${objects.decayedAt} is not null`,
    })
    .from(origins)
    .innerJoin(objects, eq(objects.noradId, origins.noradId))
    .where(eq(origins.prefix, prefix))
    .orderBy(desc(eq(objects.type, "payload")), eq(objects.type, "debris"), objects.noradId)
    .limit(limit)
    .offset(offset);
}

/** The id of the launch that carried an object, if either provider knows that launch. */
export async function selectLaunchIdOfObject(
  db: Executor,
  noradId: number,
): Promise<string | null> {
  const [launch] = await db
    .select({ id: launches.id })
    .from(origins)
    .innerJoin(launches, eq(launches.designatorPrefix, origins.prefix))
    .where(and(eq(origins.noradId, noradId), isNull(launches.mergedInto)))
    .orderBy(desc(eq(launches.source, "gcat")))
    .limit(1);
  return launch?.id ?? null;
}

/** The designator of the launch that carried the object with this full designator. */
export async function selectTruePrefix(
  db: Executor,
  { prefix, piece }: Designator,
): Promise<string | undefined> {
  const [origin] = await db
    .select({ prefix: launchPayloads.designatorPrefix })
    .from(objects)
    .innerJoin(launchPayloads, isSameObject)
    .where(and(eq(ownPrefix, prefix), eq(objects.intlDesignator, prefix + piece)))
    .limit(1);
  return origin?.prefix;
}
