import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
} from "@tanstack/react-query";

import { unwrap } from "@/lib/api-error";
import { findListedLaunch, LAUNCH_SEARCH_KEY, startFromRow } from "@/lib/events/queries";
import { BY_OFFSET } from "@/lib/query-client";
import type { LaunchDetail, LaunchResults, LaunchSearch } from "@skyglint/api/events/launches";

import { useCatalog } from "./use-catalog";
import { useServices } from "./use-services";

const NO_RESULTS: LaunchResults = { launches: [], total: 0, nextOffset: null };

/** Every page repeats the launch, with the next of its objects. */
export function useLaunch(id: string): UseInfiniteQueryResult<InfiniteData<LaunchDetail>> {
  const { api } = useServices();
  const client = useQueryClient();
  const catalog = useCatalog();
  return useInfiniteQuery({
    queryKey: ["launch", id],
    queryFn: ({ pageParam: offset, signal }) =>
      unwrap(api.GET("/launches/{id}", { params: { path: { id }, query: { offset } }, signal })),
    ...BY_OFFSET,
    ...startFromRow(() => findListedLaunch(client, catalog, id)),
  });
}

/** `search` is null while the form holds a mistake, and then nothing is found. */
export function useLaunchSearch(
  search: LaunchSearch | null,
): UseInfiniteQueryResult<InfiniteData<LaunchResults>> {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: [LAUNCH_SEARCH_KEY, search],
    queryFn: ({ pageParam: offset, signal }) =>
      search
        ? unwrap(api.GET("/launches", { params: { query: { ...search, offset } }, signal }))
        : NO_RESULTS,
    placeholderData: keepPreviousData,
    // Each pause in typing is a search, and none is worth keeping over a restart.
    meta: { stored: false },
    ...BY_OFFSET,
  });
}
