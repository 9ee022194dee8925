import { createHash } from "node:crypto";
import { promisify } from "node:util";
import { gzip } from "node:zlib";

import { uniq } from "es-toolkit";
import { LRUCache } from "lru-cache";

import type { CatalogReply, ElementsReply } from "@skyglint/api/catalog/catalog";
import { SECOND_MS } from "@skyglint/astro/time";
import {
  selectCatalogColumns,
  selectElementColumns,
  selectRemovedIds,
} from "@skyglint/db/queries/catalog/columns";
import {
  type Revision,
  selectLatestRevision,
  selectRecentRevision,
} from "@skyglint/db/queries/catalog/revisions";

import type { Context } from "../context";
import { Refusal } from "../refusal";

/** About three days of revisions. Each delta costs a build and a place in the cache. */
const MAX_DELTAS = 24;

/** A reply that is ready to send. */
export interface Snapshot {
  json: Uint8Array<ArrayBuffer>;
  gzipped: Uint8Array<ArrayBuffer>;
  /** Of the content, so that every instance arrives at the same. */
  hash: string;
}

type BuildReply = () => Promise<CatalogReply | ElementsReply>;

export type SnapshotCache = LRUCache<string, Snapshot, BuildReply>;

const compress = promisify(gzip);

async function takeSnapshot(buildReply: BuildReply): Promise<Snapshot> {
  const json = Buffer.from(JSON.stringify(await buildReply()));
  const hash = createHash("sha256").update(json).digest("base64url");
  return { json, gzipped: await compress(json), hash };
}

/** Requests that arrive together share one build. */
export function createSnapshotCache(): SnapshotCache {
  return new LRUCache({
    // Room for every reply that can be asked for: the deltas, the whole catalog and the elements.
    max: MAX_DELTAS + 2,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context: buildReply }) => takeSnapshot(buildReply),
  });
}

export async function requireLatestRevision(
  { db }: Context,
  subject: Revision["subject"],
): Promise<Revision> {
  const revision = await selectLatestRevision(db, subject);
  if (revision) return revision;
  const message = "The server is still fetching the catalog. Try again in a minute.";
  throw new Refusal("unavailable", message, 10 * SECOND_MS);
}

async function buildCatalogReply(
  { db }: Context,
  latest: Revision,
  since: Revision | undefined,
): Promise<CatalogReply> {
  const { summary, ...columns } = await selectCatalogColumns(db, since?.id);
  const summaries = uniq(summary);
  const indexes = new Map(summaries.map((sentence, index) => [sentence, index]));
  return {
    cursor: latest.cursor,
    replacement: !since,
    objects: { ...columns, summaryIndex: summary.map((sentence) => indexes.get(sentence)!) },
    summaries,
    removedIds: since ? await selectRemovedIds(db, since.id) : [],
  };
}

async function buildElementsReply({ db }: Context): Promise<ElementsReply> {
  return { elements: await selectElementColumns(db) };
}

/** What changed since the cursor, or the whole catalog if the cursor is old or unknown. */
export async function getCatalogSnapshot(
  context: Context,
  cache: SnapshotCache,
  cursor: string | undefined,
): Promise<Snapshot> {
  const latest = await requireLatestRevision(context, "objects");
  const since = cursor ? await selectRecentRevision(context.db, cursor, MAX_DELTAS) : undefined;
  return cache.forceFetch(`catalog ${since?.id} to ${latest.cursor}`, {
    context: () => buildCatalogReply(context, latest, since),
  });
}

export async function getElementsSnapshot(
  context: Context,
  cache: SnapshotCache,
): Promise<Snapshot> {
  const latest = await requireLatestRevision(context, "elements");
  return cache.forceFetch(`elements ${latest.cursor}`, {
    context: () => buildElementsReply(context),
  });
}
