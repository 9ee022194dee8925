import { and, eq, getTableColumns } from "drizzle-orm";
import { omit } from "es-toolkit";

import type { FilterPreset } from "@skyglint/api/catalog/filters";

import type { Executor } from "../../client";
import { favourites, presets } from "../../schema/account";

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

export function selectPresets(db: Executor, userId: string): Promise<FilterPreset[]> {
  return db
    .select(omit(getTableColumns(presets), ["userId", "position"]))
    .from(presets)
    .where(eq(presets.userId, userId))
    .orderBy(presets.position);
}

export async function upsertPreset(
  db: Executor,
  userId: string,
  preset: FilterPreset,
): Promise<void> {
  await db
    .insert(presets)
    .values({ ...preset, userId })
    .onConflictDoUpdate({ target: [presets.userId, presets.id], set: preset });
}

export async function deletePreset(db: Executor, userId: string, id: string): Promise<void> {
  await db.delete(presets).where(and(eq(presets.userId, userId), eq(presets.id, id)));
}
