import { createStore, type StoreApi } from "zustand/vanilla";

import { awaitSlices } from "@/lib/slices";
import type { Services } from "@/services/services";
import type { Storage } from "@/services/storage";
import type { SearchIndex } from "@skyglint/api/catalog/search/search-index";

import type { SyncMarks } from "./cache";
import type { Catalog } from "./catalog";
import { buildSearchIndex } from "./search";

/** Raise it when the index changes its layout, or how it splits names. */
const VERSION = 1;
/** Says which catalog the cached index is of. It is there only while every part is whole. */
const TAG_KEY = "search.tag";
const PARTS = ["names", "designators", "vocabulary"] as const;

interface SearchIndexState {
  /** Null until Search first opens. After a sync, the old one serves until the new one is built. */
  index: SearchIndex | null;
}

export interface SearchIndexStore extends StoreApi<SearchIndexState> {
  /** Builds and caches the catalog's index, unless that is done or under way. */
  refresh(): Promise<void>;
  /** Reads the cached index, and keeps the index in memory from then on. */
  load(): void;
}

function readIndex(storage: Storage): SearchIndex | null {
  if (storage.getString(TAG_KEY)?.split(" ")[0] !== String(VERSION)) return null;
  const [names, designators, vocabulary] = PARTS.map((part) => storage.getString(`search.${part}`));
  return names && designators && vocabulary ? { names, designators, vocabulary } : null;
}

function writeIndex(storage: Storage, index: SearchIndex, tag: string): void {
  storage.remove(TAG_KEY);
  for (const part of PARTS) storage.set(`search.${part}`, index[part]);
  storage.set(TAG_KEY, tag);
}

export function createSearchIndexStore(
  { catalogStorage, crashReporter }: Services,
  getCatalog: () => { catalog: Catalog | null; marks: SyncMarks | null },
): SearchIndexStore {
  const store = createStore<SearchIndexState>(() => ({ index: null }));
  let builtTag = catalogStorage.getString(TAG_KEY);
  let buildingTag: string | null = null;
  let isInUse = false;

  async function refresh(): Promise<void> {
    const { catalog, marks } = getCatalog();
    const tag = `${VERSION} ${marks?.cursor}`;
    const isMissing = isInUse && !store.getState().index;
    if (!catalog || tag === buildingTag || (tag === builtTag && !isMissing)) return;

    buildingTag = tag;
    try {
      const index = await awaitSlices(buildSearchIndex(catalog));
      if (tag !== buildingTag) return;
      builtTag = tag;
      // Before it is written, so that a full phone can still search.
      if (isInUse) store.setState({ index });
      writeIndex(catalogStorage, index, tag);
    } catch (error) {
      crashReporter.report(error);
    } finally {
      if (tag === buildingTag) buildingTag = null;
    }
  }

  function load(): void {
    if (!isInUse) store.setState({ index: readIndex(catalogStorage) });
    isInUse = true;
    void refresh();
  }

  return { ...store, refresh, load };
}
