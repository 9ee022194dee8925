import { TimeoutError, withTimeout } from "es-toolkit";
import { LRUCache } from "lru-cache";

import type { Health } from "@skyglint/api/health";
import { SECOND_MS } from "@skyglint/astro/time";
import type { Database } from "@skyglint/db/client";
import { type CatalogCounts, countCatalog } from "@skyglint/db/queries/catalog/objects";
import { selectLatestRevisionId } from "@skyglint/db/queries/catalog/revisions";
import { selectJobHealth } from "@skyglint/db/queries/jobs";

import type { Context } from "./context";
import { databaseUnavailable } from "./refusal";

/** Load balancers commonly give a probe five seconds. */
const DEADLINE_MS = 3 * SECOND_MS;

export type CountCache = LRUCache<number, CatalogCounts, Database>;

/** Counting reads the whole catalog, so it is done once for each revision and not for each probe. */
export function createCountCache(): CountCache {
  return new LRUCache({
    max: 1,
    ignoreFetchAbort: true,
    fetchMethod: (_revision, _stale, { context: db }) => countCatalog(db),
  });
}

async function readHealth(db: Database, cache: CountCache): Promise<Health> {
  const counts = await cache.forceFetch(await selectLatestRevisionId(db), { context: db });
  return { ...counts, jobs: await selectJobHealth(db) };
}

export function getHealth({ db }: Context, cache: CountCache): Promise<Health> {
  return withTimeout(() => readHealth(db, cache), DEADLINE_MS).catch((error) => {
    throw error instanceof TimeoutError ? databaseUnavailable() : error;
  });
}
