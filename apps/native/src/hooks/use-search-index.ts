import { useEffect } from "react";
import { createStore } from "zustand/vanilla";

import type { Catalog } from "@/lib/catalog/catalog";
import { buildSearchIndex, type SearchIndex } from "@/lib/catalog/search";
import { oncePerApp } from "@/lib/once-per-app";
import { runInSlices } from "@/lib/slices";

import { useAppStore } from "./use-app-store";
import { useServices } from "./use-services";

const indexStore = oncePerApp(() =>
  createStore<{ index: SearchIndex | null }>(() => ({ index: null })),
);

/** Built when first needed. After a sync, the older catalog's index serves until the new is ready. */
export function useSearchIndex(catalog: Catalog): SearchIndex | null {
  const services = useServices();

  useEffect(() => {
    const store = indexStore(services);
    if (store.getState().index?.catalog === catalog) return undefined;
    return runInSlices(buildSearchIndex(catalog), (index) => store.setState({ index }));
  }, [catalog, services]);

  return useAppStore(indexStore, ({ index }) => index);
}
