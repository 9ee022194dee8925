import {
  and,
  asc,
  between,
  desc,
  eq,
  gte,
  inArray,
  isNull,
  like,
  lte,
  notLike,
  or,
  type SQL,
  sql,
} from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import {
  FLOWN_STATUSES,
  PLANNED_STATUSES,
  type SiteCoordinates,
} from "@skyglint/api/events/launches";
import type { PageQuery } from "@skyglint/api/fields";

import type { Executor } from "../../client";
import { launches } from "../../schema/events";

type Bookkeeping = "source" | "mergedInto" | "vehicleTerms" | "siteTerms";

export interface LaunchRow extends Omit<typeof launches.$inferSelect, Bookkeeping> {
  /** The id that the launch had before it was merged. */
  formerId: string | null;
}

export interface LaunchFilter {
  from?: Date;
  to?: Date;
  /** Terms and the designator hold no wildcard: only letters, digits and a hyphen. */
  vehicleTerm?: string;
  siteTerms: string[];
  designatorStart?: string;
  /** A launch that was planned for before this and has not flown is left out. */
  plannedSince: Date;
}

const duplicates = alias(launches, "duplicates");
const isUnmerged = isNull(launches.mergedInto);
const hasFlown = inArray(launches.status, FLOWN_STATUSES);

/** A merged launch has GCAT's date, status, vehicle and site, and Launch Library's descriptions. */
const mergedColumns = {
  id: launches.id,
  formerId: duplicates.id,
  designatorPrefix: launches.designatorPrefix,
  date: launches.date,
  precision: launches.precision,
  status: launches.status,
  vehicle: launches.vehicle,
  site: launches.site,
  name: sql<string>`coalesce(${duplicates.name}, ${launches.name})`,
  coordinates: sql<SiteCoordinates | null>`coalesce(${duplicates.coordinates}, ${launches.coordinates})`,
  provider: sql<string | null>`coalesce(${duplicates.provider}, ${launches.provider})`,
  pad: sql<string | null>`coalesce(${duplicates.pad}, ${launches.pad})`,
  orbit: sql<string | null>`coalesce(${duplicates.orbit}, ${launches.orbit})`,
  description: sql<string | null>`coalesce(${duplicates.description}, ${launches.description})`,
};

function selectMerged(
  db: Executor,
  where: SQL | undefined,
  order: SQL[],
  page?: PageQuery,
): Promise<LaunchRow[]> {
  const rows = db
    .select(mergedColumns)
    .from(launches)
    .leftJoin(duplicates, eq(duplicates.mergedInto, launches.id))
    .where(and(isUnmerged, where))
    .orderBy(...order, launches.id);
  return page ? rows.limit(page.limit).offset(page.offset) : rows;
}

function isPlannedSince(since: Date): SQL | undefined {
  return and(inArray(launches.status, PLANNED_STATUSES), gte(launches.date, since));
}

function matchFilter(filter: LaunchFilter): SQL | undefined {
  const { from, to, vehicleTerm, siteTerms, designatorStart } = filter;
  return and(
    or(hasFlown, isPlannedSince(filter.plannedSince)),
    from && gte(launches.date, from),
    to && lte(launches.date, to),
    vehicleTerm ? like(launches.vehicleTerms, `% ${vehicleTerm}%`) : undefined,
    // "Delta II" is how "Delta III" starts, but is another rocket.
    vehicleTerm?.endsWith("ii") ? notLike(launches.vehicleTerms, `% ${vehicleTerm}i%`) : undefined,
    ...siteTerms.map((term) => like(launches.siteTerms, `% ${term}%`)),
    designatorStart ? like(launches.designatorPrefix, `${designatorStart}%`) : undefined,
  );
}

/** Finds each launch by its present id or its former one. */
export function selectLaunchesByIds(db: Executor, ids: string[]): Promise<LaunchRow[]> {
  const presentIds = db
    .select({ id: sql`coalesce(${launches.mergedInto}, ${launches.id})` })
    .from(launches)
    .where(inArray(launches.id, ids));
  return selectMerged(db, inArray(launches.id, presentIds), [asc(launches.date)]);
}

export function selectPlannedLaunches(
  db: Executor,
  since: Date,
  page: PageQuery,
): Promise<LaunchRow[]> {
  return selectMerged(db, isPlannedSince(since), [asc(launches.date)], page);
}

export function selectFlownLaunches(db: Executor, page: PageQuery): Promise<LaunchRow[]> {
  return selectMerged(db, hasFlown, [desc(launches.date)], page);
}

export function selectScheduleBetween(db: Executor, from: Date, to: Date): Promise<LaunchRow[]> {
  const where = and(eq(launches.source, "launch_library"), between(launches.date, from, to));
  return selectMerged(db, where, [asc(launches.date)]);
}

/** Flown launches come first, latest first, so that far-off placeholders do not bury them. */
export function selectMatchingLaunches(
  db: Executor,
  filter: LaunchFilter,
  page: PageQuery,
): Promise<LaunchRow[]> {
  const latestFlown = sql`case when ${hasFlown} then ${launches.date} end desc nulls last`;
  return selectMerged(db, matchFilter(filter), [latestFlown, asc(launches.date)], page);
}

export function countMatchingLaunches(db: Executor, filter: LaunchFilter): Promise<number> {
  return db.$count(launches, and(isUnmerged, matchFilter(filter)));
}
