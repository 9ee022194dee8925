import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { MutationCache, QueryCache, QueryClient, type QueryState } from "@tanstack/react-query";
import type { PersistQueryClientOptions } from "@tanstack/react-query-persist-client";

import type { Services } from "@/services/services";
import { DAY_MS, MINUTE_MS } from "@skyglint/astro/time";

import { onAccountLeft, sessionStore } from "./account/session";
import { ApiError, reportUnexpected } from "./api-error";
import { isTransientStatus, retryDelayMs } from "./backoff";
import { oncePerApp } from "./once-per-app";

const STORAGE_KEY = "queries";
/** Long enough for a trip to a dark site with no signal. */
const STORED_FOR_MS = 7 * DAY_MS;

/** When an account last left this phone. The library dates its data by the real time, so this does. */
const departureOf = oncePerApp(() => ({ atMs: 0 }));

/**
 * A query shows its failure at once, and is retried behind it if the failure may pass. One that got
 * no answer is left until the server is back.
 */
export function refetchDelayMs({ error, errorUpdateCount }: QueryState): number | false {
  const refusal = error instanceof ApiError ? error.refusal : null;
  if (!refusal || !isTransientStatus(refusal.status)) return false;
  return retryDelayMs(errorUpdateCount, refusal.retryAfterMs);
}

export const queryClientOf = oncePerApp((services) => {
  const onError = (error: Error): void => reportUnexpected(services.crashReporter, error);
  const client = new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    defaultOptions: {
      // The phone's own idea of being online is often wrong, so every request is tried.
      queries: {
        networkMode: "always",
        staleTime: MINUTE_MS,
        // What leaves the memory leaves the stored copy too.
        gcTime: STORED_FOR_MS,
        retry: false,
        refetchInterval: ({ state }) => refetchDelayMs(state),
      },
      mutations: { networkMode: "always" },
    },
  });

  onAccountLeft(services, () => {
    // The stored copy lags by a second, and the app may be closed within it.
    departureOf(services).atMs = Date.now();
    services.storage.remove(STORAGE_KEY);
    client.getMutationCache().clear();
    void client.resetQueries();
  });
  sessionStore(services).subscribe(({ status }, previous) => {
    if (status === "signed-in" && previous.status !== status) void client.invalidateQueries();
  });
  return client;
});

/** Keeps what was fetched for use offline. A new release starts afresh: its types may differ. */
export function createPersistOptions(
  services: Services,
  release: string,
): Omit<PersistQueryClientOptions, "queryClient"> {
  const { storage } = services;
  return {
    buster: release,
    maxAge: STORED_FOR_MS,
    persister: createAsyncStoragePersister({
      key: STORAGE_KEY,
      storage: {
        getItem: (key) => storage.getString(key),
        setItem: (key, value) => storage.set(key, value),
        removeItem: (key) => storage.remove(key),
      },
    }),
    dehydrateOptions: {
      // The default drops good data as soon as a refresh of it fails, which is when it is needed.
      shouldDehydrateQuery: ({ state, meta }) =>
        state.dataUpdatedAt > Math.max(Date.now() - STORED_FOR_MS, departureOf(services).atMs) &&
        meta?.stored !== false,
      // One that was waiting its turn would come back with no way to run, and block all after it.
      shouldDehydrateMutation: () => false,
    },
  };
}

/** Spread into `useInfiniteQuery` for any of the API's lists; `pageParam` is then the offset. */
export const BY_OFFSET = {
  initialPageParam: 0,
  getNextPageParam: <Page extends { nextOffset: number | null }>(page: Page): number | null =>
    page.nextOffset,
};
