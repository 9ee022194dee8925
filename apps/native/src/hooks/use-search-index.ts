import { useEffect } from "react";
import { createStore } from "zustand/vanilla";

import type { Catalog } from "@/lib/catalog/catalog";
import { buildSearchIndex, type SearchIndex } from "@/lib/catalog/search";
import { oncePerApp } from "@/lib/once-per-app";
import { runInSlices } from "@/lib/slices";

import { useAppStore } from "./use-app-store";
import { useServices } from "./use-services";
import { useThrowToBoundary } from "./use-throw-to-boundary";

const indexStore = oncePerApp(() =>
  createStore<{ index: SearchIndex | null }>(() => ({ index: null })),
);

/** Built when first needed. After a sync, the older catalog's index serves until the new is ready. */
export function useSearchIndex(catalog: Catalog): SearchIndex | null {
  const services = useServices();
  const onError = useThrowToBoundary();

  useEffect(() => {
    const store = indexStore(services);
    if (store.getState().index?.catalog === catalog) return undefined;
    return runInSlices(buildSearchIndex(catalog), {
      onDone: (index) => store.setState({ index }),
      onError,
    });
  }, [catalog, onError, services]);

  return useAppStore(indexStore, ({ index }) => index);
}
