import { setImmediate } from "node:timers/promises";

import { keyBy, omit } from "es-toolkit";
import { LRUCache } from "lru-cache";

import { findMatchedName, search } from "@skyglint/api/catalog/search/match";
import type { FoundObject } from "@skyglint/api/catalog/search/schemas";
import { buildIndex, listNames, type SearchIndex } from "@skyglint/api/catalog/search/search-index";
import { MINUTE_MS } from "@skyglint/astro/time";
import { selectObjectsOutOfOrbit } from "@skyglint/db/queries/catalog/objects";

import type { Context } from "../context";
import { enforceRateLimit, type RateLimit } from "../rate-limits";
import { requireLatestRevision } from "./snapshots";

const MAX_RESULTS = 20;
const CLIENT_LIMIT: RateLimit = { name: "searches for objects", uses: 300, windowMs: MINUTE_MS };
/** A few milliseconds of building the index, after which other requests are served. */
const STEPS_PER_SLICE = 1000;

/** By the cursor of the objects' revision. */
type SearchIndexCache = LRUCache<string, SearchIndex, Context>;

async function indexObjectsOutOfOrbit({ db }: Context): Promise<SearchIndex> {
  const objects = await selectObjectsOutOfOrbit(db);
  const work = buildIndex(
    objects.map((object) => ({
      id: object.noradId,
      names: listNames(object),
      intlDesignator: object.intlDesignator,
    })),
  );
  for (let count = 1; ; count++) {
    const step = work.next();
    if (step.done) return step.value;
    if (count % STEPS_PER_SLICE === 0) await setImmediate();
  }
}

/** Requests that arrive together share one build. */
export function createSearchIndexCache(): SearchIndexCache {
  return new LRUCache({
    max: 1,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context }) => indexObjectsOutOfOrbit(context),
  });
}

/** Searches what the phone's catalog lacks: objects that have come down or left Earth orbit. */
export async function searchObjects(
  context: Context,
  cache: SearchIndexCache,
  { query, clientAddress }: { query: string; clientAddress: string },
): Promise<FoundObject[]> {
  await enforceRateLimit(context, CLIENT_LIMIT, clientAddress);
  const { cursor } = await requireLatestRevision(context, "objects");
  const { hits, words } = search(await cache.forceFetch(cursor, { context }), query, MAX_RESULTS);

  const ids = hits.map(({ id }) => id);
  const objects = keyBy(await selectObjectsOutOfOrbit(context.db, ids), ({ noradId }) => noradId);
  return hits.flatMap(({ id, match }) => {
    const object = objects[id];
    if (!object) return [];
    return {
      ...omit(object, ["shortName", "otherNames"]),
      decayedAt: object.decayedAt?.toISOString() ?? null,
      match,
      matchedName: findMatchedName(words, listNames(object)),
    };
  });
}
