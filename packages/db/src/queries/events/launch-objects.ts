import { and, desc, eq, inArray, isNull, not, sql } from "drizzle-orm";
import { QueryBuilder } from "drizzle-orm/pg-core";

import type { Designator } from "@skyglint/api/catalog/designators";
import type { LaunchObject } from "@skyglint/api/events/launches";
import type { PageQuery } from "@skyglint/api/fields";

import type { Executor } from "../../client";
import { designatorPrefixSql, isNotRetired, objects } from "../../schema/catalog";
import { launches, launchPayloads } from "../../schema/events";

/** The ISS and Tiangong. */
const STATION_PREFIXES = ["1998-067", "2021-035"];

const query = new QueryBuilder();
const isSameObject = eq(launchPayloads.noradId, objects.noradId);
const ownPrefix = designatorPrefixSql(objects);

/** A satellite released from a station carries the station's designator, and its date and site. */
const isFromStation = sql`(${inArray(ownPrefix, STATION_PREFIXES)}
  and ${inArray(objects.type, ["payload", "unknown"])}
  and ${objects.intlDesignator} <> ${ownPrefix} || 'A')`;

/** GCAT also knows what cargo ships and earlier stations released. */
const isReleased = sql`coalesce(${launchPayloads.designatorPrefix} <> ${ownPrefix}, ${isFromStation})`;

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
  .where(and(isNull(launchPayloads.noradId), not(isFromStation), isNotRetired));

/**
 * Each object with the designator of its true launch. GCAT takes precedence, and a satellite
 * released from a station has no launch without it. As a union, both halves use an index.
 */
const origins = byPayload.unionAll(byDesignator).as("origins");

/** The catalog's date and site of each launch, from the first object that really went up on it. */
const cataloguedLaunches = query
  .selectDistinctOn([ownPrefix], {
    prefix: ownPrefix.as("prefix"),
    launchDate: objects.launchDate,
    launchSite: objects.launchSite,
  })
  .from(objects)
  .leftJoin(launchPayloads, isSameObject)
  .where(not(isReleased))
  .orderBy(ownPrefix, objects.noradId)
  .as("catalogued_launches");

/** Each released object with the date and site of its true launch, or null while that is unknown. */
const released = query
  .select({
    noradId: objects.noradId,
    launchDate: cataloguedLaunches.launchDate,
    launchSite: cataloguedLaunches.launchSite,
  })
  .from(objects)
  .leftJoin(launchPayloads, isSameObject)
  .leftJoin(cataloguedLaunches, eq(cataloguedLaunches.prefix, launchPayloads.designatorPrefix))
  .where(isReleased)
  .as("released");

type ReleasedObject = Pick<typeof objects.$inferSelect, "noradId" | "launchDate" | "launchSite">;

export function selectReleasedObjects(db: Executor): Promise<ReleasedObject[]> {
  return db.select().from(released);
}

export async function wasReleasedInOrbit(db: Executor, noradId: number): Promise<boolean> {
  const rows = await db
    .select({ noradId: objects.noradId })
    .from(objects)
    .leftJoin(launchPayloads, isSameObject)
    .where(and(eq(objects.noradId, noradId), isReleased));
  return rows.length > 0;
}

export async function updateReleasedObjects(db: Executor, revision: number): Promise<void> {
  const { launchDate, launchSite } = released;
  const launchedAt = sql`${launchDate}::timestamp at time zone 'UTC'`;
  await db
    .update(objects)
    .set({
      launchDate: sql`${launchDate}`,
      launchSite: sql`${launchSite}`,
      // An object of the first import counts as added at its launch.
      addedAt: sql`coalesce(case when ${isNull(objects.newInRevision)} then ${launchedAt} end, ${objects.addedAt})`,
      revision,
    })
    .from(released)
    .where(
      and(
        eq(objects.noradId, released.noradId),
        sql`${[objects.launchDate, objects.launchSite]} is distinct from ${[launchDate, launchSite]}`,
      ),
    );
}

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
      displayName: objects.displayName,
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
export async function selectLaunchPrefix(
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
