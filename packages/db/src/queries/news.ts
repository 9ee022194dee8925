import { and, arrayContains, arrayOverlaps, desc, eq, gt, inArray } from "drizzle-orm";
import { pick } from "es-toolkit";

import { type ObjectSummary, SUMMARY_FIELDS } from "@skyglint/api/catalog/objects";
import type { PageQuery } from "@skyglint/api/fields";

import type { Executor } from "../client";
import { hasCatalogNumber, objects } from "../schema/catalog";
import { launches } from "../schema/events";
import { articles } from "../schema/news";
import { asRecordset, excludedValues, inBatches } from "../sql";

export type ArticleRow = typeof articles.$inferSelect;

export interface ArticleFilter {
  noradId?: number;
  /** An article needs one of these. */
  launchIds?: string[];
}

export function selectArticles(
  db: Executor,
  { noradId, launchIds }: ArticleFilter,
  { limit, offset }: PageQuery,
): Promise<ArticleRow[]> {
  return db
    .select()
    .from(articles)
    .where(
      and(
        noradId ? arrayContains(articles.noradIds, [noradId]) : undefined,
        launchIds && arrayOverlaps(articles.launchIds, launchIds),
      ),
    )
    .orderBy(desc(articles.publishedAt), articles.id)
    .limit(limit)
    .offset(offset);
}

export function selectArticlesByIds(db: Executor, ids: string[]): Promise<ArticleRow[]> {
  return db.select().from(articles).where(inArray(articles.id, ids));
}

export async function upsertArticles(db: Executor, rows: ArticleRow[]): Promise<void> {
  const set = excludedValues([
    "title",
    "summary",
    "bodyMd",
    "fullText",
    "source",
    "url",
    "imageUrl",
    "publishedAt",
    "noradIds",
    "launchIds",
  ]);
  for (const batch of inBatches(rows)) {
    await db
      .insert(articles)
      .select(asRecordset(articles, batch))
      .onConflictDoUpdate({ target: articles.id, set });
  }
}

export function selectTaggedObjects(db: Executor, noradIds: number[]): Promise<ObjectSummary[]> {
  return db
    .select(pick(objects, SUMMARY_FIELDS))
    .from(objects)
    .where(inArray(objects.noradId, noradIds))
    .orderBy(objects.noradId);
}

export type PayloadNames = Pick<typeof objects.$inferSelect, "noradId" | "name" | "otherNames">;

/** The next `limit` payloads after a catalog number. */
export function selectPayloadNames(
  db: Executor,
  afterNoradId: number,
  limit: number,
): Promise<PayloadNames[]> {
  const { noradId, name, otherNames } = objects;
  return db
    .select({ noradId, name, otherNames })
    .from(objects)
    .where(and(eq(objects.type, "payload"), hasCatalogNumber, gt(noradId, afterNoradId)))
    .orderBy(noradId)
    .limit(limit);
}

/** Only Launch Library names a launch as the press does. */
export function selectMissionNames(db: Executor): Promise<{ id: string; name: string }[]> {
  return db
    .select({ id: launches.id, name: launches.name })
    .from(launches)
    .where(eq(launches.source, "launch_library"));
}
