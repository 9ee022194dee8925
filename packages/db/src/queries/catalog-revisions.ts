import { desc, eq } from "drizzle-orm";

import type { Executor } from "../client";
import { takeTurn } from "../locks";
import { catalogRevisions } from "../schema/catalog";

export type Revision = typeof catalogRevisions.$inferSelect;

export async function insertRevision(db: Executor, subject: Revision["subject"]): Promise<number> {
  const [revision] = await db.insert(catalogRevisions).values({ subject }).returning();
  return revision!.id;
}

/** Runs `change` in one transaction. It must stamp each object that it changes with `revision`. */
export function reviseObjects(
  db: Executor,
  change: (tx: Executor, revision: number) => Promise<void>,
): Promise<void> {
  return db.transaction(async (tx) => {
    // A revision that committed after a later one would be missed by every delta.
    await takeTurn(tx, "objects");
    await change(tx, await insertRevision(tx, "objects"));
  });
}

/** Of either subject, unless one is named. */
export async function selectLatestRevision(
  db: Executor,
  subject?: Revision["subject"],
): Promise<Revision | undefined> {
  const [revision] = await db
    .select()
    .from(catalogRevisions)
    .where(subject && eq(catalogRevisions.subject, subject))
    .orderBy(desc(catalogRevisions.id))
    .limit(1);
  return revision;
}

export async function selectRevision(db: Executor, cursor: string): Promise<Revision | undefined> {
  const [revision] = await db
    .select()
    .from(catalogRevisions)
    .where(eq(catalogRevisions.cursor, cursor));
  return revision;
}
