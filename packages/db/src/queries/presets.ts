import { and, eq, getTableColumns } from "drizzle-orm";
import { omit } from "es-toolkit";

import type { FilterPreset } from "@skyglint/api/catalog/filters";

import type { Executor } from "../client";
import { presets } from "../schema/presets";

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
