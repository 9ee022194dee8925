import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import {
  type InfiniteData,
  MutationCache,
  QueryCache,
  QueryClient,
  type QueryKey,
  type QueryState,
  type UseInfiniteQueryOptions,
} from "@tanstack/react-query";
import type { PersistQueryClientOptions } from "@tanstack/react-query-persist-client";

import type { Services } from "@/services/services";
import { DAY_MS, MINUTE_MS } from "@skyglint/astro/time";

import { ApiError, reportUnexpected } from "./api-error";
import { isTransientStatus, retryDelayMs } from "./backoff";

const STORAGE_KEY = "queries";
/** Long enough for a trip to a dark site with no signal. */
const STORED_FOR_MS = 7 * DAY_MS;

export type PagedQueryOptions<Page> = UseInfiniteQueryOptions<
  Page,
  Error,
  InfiniteData<Page>,
  QueryKey,
  number
>;

/** Spread into the query of any of the API's lists. `pageParam` is then the offset. */
export const BY_OFFSET = {
  initialPageParam: 0,
  getNextPageParam: <Page extends { nextOffset: number | null }>(page: Page): number | null =>
    page.nextOffset,
};

/**
 * A query shows its error at once, and retries in the background if the error is transient. If the
 * server was unreachable, it is refetched when the server is back.
 */
export function refetchDelayMs({ error, errorUpdateCount }: QueryState): number | false {
  const refusal = error instanceof ApiError ? error.refusal : null;
  if (!refusal || !isTransientStatus(refusal.status)) return false;
  return retryDelayMs(errorUpdateCount, refusal.retryAfterMs);
}

export function createQueryClient({ crashReporter }: Services): QueryClient {
  const onError = (error: Error): void => reportUnexpected(crashReporter, error);
  return new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    defaultOptions: {
      // The phone's own idea of being online is often wrong, so every request is tried.
      queries: {
        networkMode: "always",
        staleTime: MINUTE_MS,
        // A query that is garbage-collected is dropped from storage too.
        gcTime: STORED_FOR_MS,
        retry: false,
        refetchInterval: ({ state }) => refetchDelayMs(state),
      },
      mutations: { networkMode: "always" },
    },
  });
}

export interface QueryPersistence {
  options: Omit<PersistQueryClientOptions, "queryClient">;
  /** Forgets every reply, in memory and in storage. */
  clear(): void;
}

/** Keeps what was fetched for use offline. */
export function createQueryPersistence(
  { storage }: Services,
  client: QueryClient,
): QueryPersistence {
  // Compared with `dataUpdatedAt`, which comes from `Date.now` and not from our clock.
  let clearedAtMs = 0;

  function clear(): void {
    // The stored copy lags by a second, and the app may be closed within it.
    clearedAtMs = Date.now();
    storage.remove(STORAGE_KEY);
    client.getMutationCache().clear();
    void client.resetQueries();
  }

  const options: QueryPersistence["options"] = {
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
        state.dataUpdatedAt > Math.max(Date.now() - STORED_FOR_MS, clearedAtMs) &&
        meta?.stored !== false,
      // A restored mutation has no `mutationFn`, so it would block the rest of its scope.
      shouldDehydrateMutation: () => false,
    },
  };
  return { options, clear };
}

/** The pages of every list whose key starts with `key`. */
export function readCachedPages<Page>(client: QueryClient, key: string): Page[] {
  return client
    .getQueriesData<InfiniteData<Page>>({ queryKey: [key] })
    .flatMap(([, list]) => list?.pages ?? []);
}
