import { and, eq, inArray } from "drizzle-orm";

import { inBatches } from "../bulk";
import type { Executor } from "../client";
import { objects } from "../schema/catalog";
import { favourites } from "../schema/favourites";

export async function selectFavourites(db: Executor, userId: string): Promise<number[]> {
  const rows = await db
    .select({ noradId: favourites.noradId })
    .from(favourites)
    .where(eq(favourites.userId, userId))
    .orderBy(favourites.position);
  return rows.map((row) => row.noradId);
}

export async function selectCataloguedIds(db: Executor, noradIds: number[]): Promise<number[]> {
  const rows = await db
    .select({ noradId: objects.noradId })
    .from(objects)
    .where(inArray(objects.noradId, noradIds));
  return rows.map((row) => row.noradId);
}

export async function insertFavourites(
  db: Executor,
  rows: (typeof favourites.$inferInsert)[],
): Promise<void> {
  for (const batch of inBatches(rows)) await db.insert(favourites).values(batch);
}

export async function deleteFavourite(
  db: Executor,
  userId: string,
  noradId: number,
): Promise<void> {
  await db
    .delete(favourites)
    .where(and(eq(favourites.userId, userId), eq(favourites.noradId, noradId)));
}
