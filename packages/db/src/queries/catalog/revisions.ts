import { desc, eq, max, sql } from "drizzle-orm";
import { memoize } from "es-toolkit";

import { acquireAdvisoryLock, type Database, type Executor, withTransaction } from "../../client";
import { catalogRevisions } from "../../schema/catalog";

export type Revision = typeof catalogRevisions.$inferSelect;

export async function insertRevision(db: Executor, subject: Revision["subject"]): Promise<number> {
  const [revision] = await db.insert(catalogRevisions).values({ subject }).returning();
  return revision!.id;
}

/** Runs `change` in one transaction. It must stamp each object that it changes with `revision`. */
export function withObjectRevision(
  db: Database,
  change: (tx: Executor, revision: number) => Promise<void>,
): Promise<void> {
  return withTransaction(db, async (tx) => {
    // A revision that committed after a later one would be missed by every delta.
    await acquireAdvisoryLock(tx, "objects");
    await change(tx, await insertRevision(tx, "objects"));
  });
}

/** Every request for the catalog starts with this query, so it is built and planned only once. */
const prepareLatestRevision = memoize((db: Database) =>
  db
    .select()
    .from(catalogRevisions)
    .where(eq(catalogRevisions.subject, sql.placeholder("subject")))
    .orderBy(desc(catalogRevisions.id))
    .limit(1)
    .prepare("latest_revision"),
);

export async function selectLatestRevision(
  db: Database,
  subject: Revision["subject"],
): Promise<Revision | undefined> {
  const [revision] = await prepareLatestRevision(db).execute({ subject });
  return revision;
}

/** Of either subject, and 0 before the first import. */
export async function selectLatestRevisionId(db: Executor): Promise<number> {
  const [latest] = await db.select({ id: max(catalogRevisions.id) }).from(catalogRevisions);
  return latest?.id ?? 0;
}

/** The revision with this cursor, if it is among the objects' latest `count`. */
export async function selectRecentRevision(
  db: Executor,
  cursor: string,
  count: number,
): Promise<Revision | undefined> {
  const recent = db
    .select()
    .from(catalogRevisions)
    .where(eq(catalogRevisions.subject, "objects"))
    .orderBy(desc(catalogRevisions.id))
    .limit(count)
    .as("recent");
  const [revision] = await db.select().from(recent).where(eq(recent.cursor, cursor));
  return revision;
}
