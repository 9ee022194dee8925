import { and, eq } from "drizzle-orm";

import type { Executor } from "../client";
import { favourites } from "../schema/favourites";

export async function selectFavourites(db: Executor, userId: string): Promise<number[]> {
  const rows = await db
    .select({ noradId: favourites.noradId })
    .from(favourites)
    .where(eq(favourites.userId, userId))
    .orderBy(favourites.position);
  return rows.map((row) => row.noradId);
}

export async function insertFavourites(
  db: Executor,
  rows: (typeof favourites.$inferInsert)[],
): Promise<void> {
  if (rows.length > 0) await db.insert(favourites).values(rows);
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
