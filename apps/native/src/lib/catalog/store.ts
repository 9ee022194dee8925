import { once } from "es-toolkit";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Api } from "@/lib/api";
import { ApiError, reportUnexpected } from "@/lib/api-error";
import { awaitSlices } from "@/lib/slices";
import type { Services } from "@/services/services";
import type { CatalogReply } from "@skyglint/api/catalog/catalog";
import { SECOND_MS } from "@skyglint/astro/time";

import { buildCatalog } from "./build";
import {
  discardCache,
  isCachedTextIntact,
  readCache,
  type SyncedCatalog,
  type SyncMarks,
  writeCache,
} from "./cache";
import type { Catalog } from "./catalog";
import { downloadElements, downloadObjects } from "./download";
import { withoutOwnElements, withOwnElements } from "./own-catalog";
import type { OwnElementsStore } from "./own-elements";
import { createSearchIndexStore, type SearchIndexStore } from "./search-store";

const SLOW_AFTER_MS = 8 * SECOND_MS;
const MALFORMED = "The download arrived damaged. Try again in a moment.";

export const SYNC_STEPS = ["objects", "elements", "preparing"] as const;
export type SyncStep = (typeof SYNC_STEPS)[number];

export interface CatalogState {
  /** With the user's own elements, which the cache and a sync never see. */
  catalog: Catalog | null;
  /** Where the latest sync left off, so that the next asks only for changes. */
  marks: SyncMarks | null;
  /** What the running sync is doing, if one is running. */
  step: SyncStep | null;
  isSlow: boolean;
  /** Why the latest sync failed, if it did. Fit to show. */
  failure: string | null;
  wasCacheDamaged: boolean;
}

export interface CatalogStore extends StoreApi<CatalogState> {
  /** Brings the catalog up to date, unless that is under way. A failure leaves the old one in use. */
  sync(): Promise<void>;
  searchIndex: SearchIndexStore;
}

/** The selected object, which the Globe and the Sky share. */
export type SelectionStore = StoreApi<{ noradId: number | null }>;

export function createSelectionStore(): SelectionStore {
  return createStore<{ noradId: number | null }>(() => ({ noradId: null }));
}

function hasChanges({ objects, removedIds }: CatalogReply): boolean {
  return objects.noradId.length > 0 || removedIds.length > 0;
}

export function createCatalogStore(
  services: Services,
  { api, ownElements }: { api: Api; ownElements: OwnElementsStore },
): CatalogStore {
  const { catalogStorage, clock, crashReporter } = services;
  const cache = readCache(catalogStorage);
  if (cache === "damaged") discardCache(catalogStorage);
  const store = createStore<CatalogState>(() => ({
    ...(typeof cache === "string"
      ? { catalog: null, marks: null }
      : { ...cache, catalog: addOwnElements(cache.catalog) }),
    step: null,
    isSlow: false,
    failure: null,
    wasCacheDamaged: cache === "damaged",
  }));

  function readPublished(): Pick<CatalogState, "catalog" | "marks"> {
    const { catalog, marks } = store.getState();
    return { catalog: catalog && withoutOwnElements(catalog), marks };
  }

  function addOwnElements(catalog: Catalog | null): Catalog | null {
    return catalog && withOwnElements(catalog, ownElements.getState().sets);
  }

  ownElements.subscribe(({ sets }, previous) => {
    if (sets !== previous.sets)
      store.setState(({ catalog }) => ({ catalog: addOwnElements(catalog) }));
  });

  // Too slow to hold up the launch, so it runs in slices before the first sync builds on the text.
  const verifyCachedText = once(async () => {
    const { catalog } = readPublished();
    if (!catalog || (await awaitSlices(isCachedTextIntact(catalogStorage, catalog)))) return;
    discardCache(catalogStorage);
    store.setState({ catalog: null, marks: null, wasCacheDamaged: true });
  });

  async function download(): Promise<SyncedCatalog> {
    store.setState({ step: "objects" });
    await verifyCachedText();
    const { catalog: previous, marks } = readPublished();
    const reply = await downloadObjects(api, marks?.cursor);

    // An import between the last sync's two requests gave elements for objects that only arrive
    // now. They were dropped then, so a change of objects asks for the elements afresh.
    const knownTag = hasChanges(reply) ? null : (marks?.elementsTag ?? null);
    store.setState({ step: "elements" });
    // Null if the tag still matches. Then nothing has changed, and the previous catalog stays.
    const elements = await downloadElements(api, knownTag);

    store.setState({ step: "preparing" });
    return {
      catalog: elements
        ? await awaitSlices(buildCatalog(previous, reply, elements.columns))
        : previous!,
      marks: {
        cursor: reply.cursor,
        elementsTag: elements ? elements.tag : knownTag,
        syncedAtMs: clock.nowMs(),
      },
    };
  }

  async function sync(): Promise<void> {
    if (store.getState().step) return;

    const stopSlowTimer = clock.every(SLOW_AFTER_MS, () => store.setState({ isSlow: true }));
    try {
      const synced = await download();
      // A full phone costs only the cache: the catalog is still good for this run.
      await awaitSlices(writeCache(catalogStorage, synced)).catch(crashReporter.report);
      const isUnchanged = synced.catalog === readPublished().catalog;
      const catalog = isUnchanged ? store.getState().catalog : addOwnElements(synced.catalog);
      store.setState({ catalog, marks: synced.marks, failure: null });
    } catch (error) {
      reportUnexpected(crashReporter, error);
      store.setState({ failure: error instanceof ApiError ? error.message : MALFORMED });
    } finally {
      stopSlowTimer();
      store.setState({ step: null, isSlow: false });
    }
  }

  return { ...store, sync, searchIndex: createSearchIndexStore(services, readPublished) };
}
