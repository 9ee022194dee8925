import { eq } from "drizzle-orm";
import { differenceBy } from "es-toolkit";

import { type Database, type Executor, withTransaction } from "../../client";
import { descriptions } from "../../schema/catalog";
import { asRecordset, inBatches, isAmong } from "../../sql";

export type DescriptionRow = typeof descriptions.$inferSelect;

type DescriptionSource = Pick<DescriptionRow, "noradId" | "articleTitle" | "imageFile">;

function identifySource({ noradId, articleTitle, imageFile }: DescriptionSource): string {
  return JSON.stringify([noradId, articleTitle, imageFile]);
}

/** A row whose article and image are unchanged keeps what was fetched for it. */
export async function replaceDescriptionSources(
  db: Database,
  sources: DescriptionSource[],
): Promise<void> {
  const { noradId, articleTitle, imageFile } = descriptions;
  await withTransaction(db, async (tx) => {
    const stored = await tx.select({ noradId, articleTitle, imageFile }).from(descriptions);
    const outdatedIds = differenceBy(stored, sources, identifySource).map((row) => row.noradId);
    await tx.delete(descriptions).where(isAmong(noradId, outdatedIds));
    for (const batch of inBatches(differenceBy(sources, stored, identifySource))) {
      await tx.insert(descriptions).select(asRecordset(descriptions, batch));
    }
  });
}

export async function selectDescription(
  db: Executor,
  noradId: number,
): Promise<DescriptionRow | undefined> {
  const [row] = await db.select().from(descriptions).where(eq(descriptions.noradId, noradId));
  return row;
}

export async function updateDescription(
  db: Executor,
  noradId: number,
  changes: Partial<DescriptionRow>,
): Promise<void> {
  await db.update(descriptions).set(changes).where(eq(descriptions.noradId, noradId));
}
