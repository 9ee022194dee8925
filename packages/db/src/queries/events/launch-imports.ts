import { and, eq, gt, gte, inArray, isNotNull, lt, ne, not, or, sql } from "drizzle-orm";

import { FLOWN_STATUSES, type LaunchStatus } from "@skyglint/api/events/launches";

import { acquireAdvisoryLock, type Executor } from "../../client";
import { launches, launchPayloads } from "../../schema/events";
import { asRecordset, excludedValues, inBatches, isAmong } from "../../sql";

type StoredLaunch = typeof launches.$inferSelect;
type Source = StoredLaunch["source"];

export type NewLaunch = typeof launches.$inferInsert;
export type NewPayload = typeof launchPayloads.$inferInsert;

export type MergeCandidate = Pick<
  StoredLaunch,
  "id" | "designatorPrefix" | "date" | "status" | "mergedInto"
>;

/** Serialises the launch jobs, which write the same rows. */
export function lockLaunches(tx: Executor): Promise<void> {
  return acquireAdvisoryLock(tx, "launches");
}

export async function upsertLaunches(db: Executor, rows: NewLaunch[]): Promise<void> {
  // A provider that has no designator yet leaves the one that the early orbits gave.
  const designatorPrefix = sql`coalesce(excluded.designator_prefix, ${launches.designatorPrefix})`;
  const set = excludedValues([
    "name",
    "date",
    "precision",
    "status",
    "vehicle",
    "site",
    "coordinates",
    "provider",
    "pad",
    "orbit",
    "description",
    "vehicleTerms",
    "siteTerms",
  ]);
  for (const batch of inBatches(rows)) {
    await db
      .insert(launches)
      .select(asRecordset(launches, batch))
      .onConflictDoUpdate({ target: launches.id, set: { ...set, designatorPrefix } });
  }
}

export async function upsertLaunchPayloads(db: Executor, rows: NewPayload[]): Promise<void> {
  const set = excludedValues(["designatorPrefix"]);
  const setWhere = ne(launchPayloads.designatorPrefix, set.designatorPrefix);
  for (const batch of inBatches(rows)) {
    await db
      .insert(launchPayloads)
      .select(asRecordset(launchPayloads, batch))
      .onConflictDoUpdate({ target: launchPayloads.noradId, set, setWhere });
  }
}

/** All that a provider lists with these statuses, between two dates that are not included. */
export interface Listing {
  source: Source;
  statuses: readonly LaunchStatus[];
  ids: string[];
  after?: Date;
  before?: Date;
}

export async function withdrawUnlistedLaunches(db: Executor, listing: Listing): Promise<void> {
  await db
    .update(launches)
    .set({ status: "withdrawn" })
    .where(
      and(
        eq(launches.source, listing.source),
        inArray(launches.status, listing.statuses),
        listing.after && gt(launches.date, listing.after),
        listing.before && lt(launches.date, listing.before),
        not(isAmong(launches.id, listing.ids)),
      ),
    );
}

/** A provider's launches that have flown or are merged, earliest first. */
export function selectMergeCandidates(
  db: Executor,
  source: Source,
  since?: Date,
): Promise<MergeCandidate[]> {
  const { id, designatorPrefix, date, status, mergedInto } = launches;
  return db
    .select({ id, designatorPrefix, date, status, mergedInto })
    .from(launches)
    .where(
      and(
        eq(launches.source, source),
        or(inArray(status, FLOWN_STATUSES), isNotNull(mergedInto)),
        since && gte(date, since),
      ),
    )
    .orderBy(date, id);
}

export async function updateMergedInto(
  db: Executor,
  id: string,
  mergedInto: string | null,
): Promise<void> {
  await db.update(launches).set({ mergedInto }).where(eq(launches.id, id));
}
