import { and, eq, not, sql, type SQL } from "drizzle-orm";
import { pick } from "es-toolkit";

import { toDesignatorPrefix } from "@skyglint/api/catalog/designators";
import type { ElementSet } from "@skyglint/api/catalog/objects";
import { Catch } from "@skyglint/api/game/catches";
import type { Collection } from "@skyglint/api/game/collection";

import type { Executor } from "../../client";
import { designatorPrefixSql, elementSets, objects } from "../../schema/catalog";
import { checkIns, collections } from "../../schema/game";
import { excludedValues } from "../../sql";
import { toElementSet } from "../catalog/element-sets";
import type { ObjectRow } from "../catalog/objects";

const CHECK_IN_FIELDS = ["at", "lon", "elevationDeg", "bonusPoints"] as const;
const OBJECT_FIELDS = [
  ...Catch.shape.object.keyof().options,
  "intlDesignator",
  "decayedAt",
] as const;

export interface UncollectedCheckIn {
  checkIn: Pick<typeof checkIns.$inferSelect, (typeof CHECK_IN_FIELDS)[number]>;
  object: Pick<ObjectRow, (typeof OBJECT_FIELDS)[number]>;
  elements: ElementSet | null;
}

function uncollectedOf(userId: string): SQL | undefined {
  return and(eq(checkIns.userId, userId), not(checkIns.collected));
}

export async function hasUncollected(db: Executor, userId: string): Promise<boolean> {
  return (await db.$count(checkIns, uncollectedOf(userId))) > 0;
}

/** Oldest first. */
export async function selectUncollected(
  db: Executor,
  userId: string,
): Promise<UncollectedCheckIn[]> {
  const rows = await db
    .select({
      checkIn: pick(checkIns, CHECK_IN_FIELDS),
      object: pick(objects, OBJECT_FIELDS),
      elements: elementSets,
    })
    .from(checkIns)
    .innerJoin(objects, eq(objects.noradId, checkIns.noradId))
    .leftJoin(elementSets, eq(elementSets.noradId, checkIns.noradId))
    .where(uncollectedOf(userId))
    .orderBy(checkIns.at);
  return rows.map((row) => ({ ...row, elements: row.elements && toElementSet(row.elements) }));
}

/** By date as well as designator, since what a station releases has the station's designator. */
export function countLaunchPayloads(
  db: Executor,
  { intlDesignator, launchDate }: UncollectedCheckIn["object"],
): Promise<number> {
  return db.$count(
    objects,
    and(
      eq(designatorPrefixSql(objects), toDesignatorPrefix({ intlDesignator })),
      sql`${objects.launchDate} = ${launchDate}`,
      eq(objects.type, "payload"),
    ),
  );
}

export async function selectCollection(
  db: Executor,
  userId: string,
): Promise<Collection | undefined> {
  const [row] = await db.select().from(collections).where(eq(collections.userId, userId));
  return row?.contents;
}

/** Also marks every check-in of the player's as collected. */
export async function saveCollection(
  tx: Executor,
  userId: string,
  contents: Collection,
): Promise<void> {
  await tx
    .insert(collections)
    .values({ userId, contents })
    .onConflictDoUpdate({ target: collections.userId, set: excludedValues(["contents"]) });
  await tx.update(checkIns).set({ collected: true }).where(uncollectedOf(userId));
}
