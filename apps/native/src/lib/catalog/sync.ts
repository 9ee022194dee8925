import { ApiError, reportUnexpected } from "@/lib/api-error";
import { oncePerApp } from "@/lib/once-per-app";
import { awaitSlices } from "@/lib/slices";
import type { Services } from "@/services/services";
import type { CatalogReply } from "@skyglint/api/catalog/catalog";
import { SECOND_MS } from "@skyglint/astro/time";

import { buildCatalog } from "./build";
import { discardCache, isCachedTextIntact, type SyncedCatalog, writeCache } from "./cache";
import { downloadElements, downloadObjects } from "./download";
import { catalogStore } from "./store";

const SLOW_AFTER_MS = 8 * SECOND_MS;
const MALFORMED = "The download arrived damaged. Try again in a moment.";

function hasChanges({ objects, removedIds }: CatalogReply): boolean {
  return objects.noradId.length > 0 || removedIds.length > 0;
}

/** Too slow to hold up the launch, so it runs in slices before the first sync builds on the text. */
const verifyCachedText = oncePerApp(async (services) => {
  const store = catalogStore(services);
  const { catalog } = store.getState();
  if (!catalog || (await awaitSlices(isCachedTextIntact(services.catalogStorage, catalog)))) return;
  discardCache(services.catalogStorage);
  store.setState({ catalog: null, marks: null, wasCacheDamaged: true });
});

async function downloadCatalog(services: Services): Promise<SyncedCatalog> {
  const store = catalogStore(services);
  store.setState({ step: "objects" });
  await verifyCachedText(services);
  const { catalog: previous, marks } = store.getState();
  const reply = await downloadObjects(services.api, marks?.cursor);

  // An import between the last sync's two requests gave elements for objects that only arrive
  // now. They were dropped then, so a change of objects asks for the elements afresh.
  const knownTag = hasChanges(reply) ? null : (marks?.elementsTag ?? null);
  store.setState({ step: "elements" });
  const elements = await downloadElements(services.api, knownTag);

  store.setState({ step: "preparing" });
  return {
    catalog: elements
      ? await awaitSlices(buildCatalog(previous, reply, elements.columns))
      : previous!,
    marks: {
      cursor: reply.cursor,
      elementsTag: elements ? elements.tag : knownTag,
      syncedAtMs: services.clock.nowMs(),
    },
  };
}

/** Brings the catalog up to date, unless that is under way. A failure leaves the old one in use. */
export async function syncCatalog(services: Services): Promise<void> {
  const { catalogStorage, clock, crashReporter } = services;
  const store = catalogStore(services);
  if (store.getState().step) return;

  const stopTiming = clock.every(SLOW_AFTER_MS, () => store.setState({ isSlow: true }));
  try {
    const synced = await downloadCatalog(services);
    // A full phone costs only the cache: the catalog is still good for this run.
    await awaitSlices(writeCache(catalogStorage, synced)).catch(crashReporter.report);
    store.setState({ ...synced, failure: null });
  } catch (error) {
    reportUnexpected(crashReporter, error);
    store.setState({ failure: error instanceof ApiError ? error.message : MALFORMED });
  } finally {
    stopTiming();
    store.setState({ step: null, isSlow: false });
  }
}
