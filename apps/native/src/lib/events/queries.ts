// A detail's query starts from what its row in a list knew, so that it opens at once, and offline.
// That copy counts as out of date, so the whole detail is still fetched.

import { keepPreviousData, type QueryClient, type UseQueryOptions } from "@tanstack/react-query";
import { pick, sortBy } from "es-toolkit";

import type { FavouritesStore } from "@/lib/account/saved-items";
import type { Api } from "@/lib/api";
import { unwrap } from "@/lib/api-error";
import { type Catalog, findObject } from "@/lib/catalog/catalog";
import type { CatalogStore } from "@/lib/catalog/store";
import { BY_OFFSET, type PagedQueryOptions, readCachedPages } from "@/lib/query-client";
import type { Conjunction, ConjunctionHighlights } from "@skyglint/api/events/conjunctions";
import type { DecayPrediction } from "@skyglint/api/events/decays";
import type { Events, EventsQuery } from "@skyglint/api/events/events";
import type {
  Launch,
  LaunchDetail,
  LaunchObject,
  LaunchResults,
  LaunchSearch,
} from "@skyglint/api/events/launches";
import type { paths } from "@skyglint/api/openapi.generated";

const EVENTS_KEY = "events";
const HIGHLIGHTS_KEY = "conjunction-highlights";
const LAUNCH_SEARCH_KEY = "launch-search";
const NO_RESULTS: LaunchResults = { launches: [], total: 0, nextOffset: null };

type EventsRequest = paths["/events"]["get"]["parameters"]["query"];

interface Dependencies {
  api: Api;
  queryClient: QueryClient;
  catalog: CatalogStore;
  favourites: FavouritesStore;
}

/** A row holds only numbers. The phone's catalog has the names of those that are still in orbit. */
export function nameObjects(catalog: Catalog | null, noradIds: number[]): LaunchObject[] {
  return noradIds.flatMap((noradId) => {
    const object = catalog && findObject(catalog, noradId);
    if (!object) return [];
    return {
      ...pick(object, ["noradId", "name", "displayName", "type", "intlDesignator"]),
      decayed: false,
    };
  });
}

export function findListedLaunch(client: QueryClient, id: string): Launch | undefined {
  return [EVENTS_KEY, LAUNCH_SEARCH_KEY]
    .flatMap((key) => readCachedPages<{ launches: Launch[] }>(client, key))
    .flatMap((page) => page.launches)
    .find((launch) => launch.id === id);
}

function fetchEvents(api: Api, query: EventsRequest, signal: AbortSignal): Promise<Events> {
  return unwrap(api.GET("/events", { params: { query }, signal }));
}

export function launchesQuery(
  { api }: Dependencies,
  when: EventsQuery["when"],
): PagedQueryOptions<Events> {
  return {
    queryKey: [EVENTS_KEY, "launches", when],
    queryFn: ({ pageParam: offset, signal }) =>
      fetchEvents(api, { kind: "launches", when, offset }, signal),
    ...BY_OFFSET,
  };
}

export function decaysQuery({ api }: Dependencies): PagedQueryOptions<Events> {
  return {
    queryKey: [EVENTS_KEY, "decays"],
    queryFn: ({ pageParam: offset, signal }) =>
      fetchEvents(api, { kind: "decays", order: "large_first", offset }, signal),
    ...BY_OFFSET,
  };
}

/** They stay out of a query's key: a change to them while offline would lose the saved list. */
function listFavourites(favourites: FavouritesStore): { favourites: string } {
  return { favourites: favourites.getState().noradIds.join() };
}

export function conjunctionsQuery({ api, favourites }: Dependencies): PagedQueryOptions<Events> {
  return {
    queryKey: [EVENTS_KEY, "conjunctions"],
    queryFn: ({ pageParam: offset, signal }) =>
      fetchEvents(api, { kind: "conjunctions", offset, ...listFavourites(favourites) }, signal),
    ...BY_OFFSET,
  };
}

/** A single page, for the list that the segments of Events share. */
export function conjunctionHighlightsQuery({
  api,
  favourites,
}: Dependencies): PagedQueryOptions<ConjunctionHighlights> {
  return {
    queryKey: [HIGHLIGHTS_KEY],
    queryFn: ({ signal }) =>
      unwrap(api.GET("/conjunctions", { params: { query: listFavourites(favourites) }, signal })),
    initialPageParam: 0,
    getNextPageParam: () => null,
  };
}

export function invalidateConjunctions(client: QueryClient): Promise<unknown> {
  const keys = [[EVENTS_KEY, "conjunctions"], [HIGHLIGHTS_KEY]];
  return Promise.all(keys.map((queryKey) => client.invalidateQueries({ queryKey })));
}

function findListedConjunction(client: QueryClient, id: string): Conjunction | undefined {
  const highlights = readCachedPages<ConjunctionHighlights>(client, HIGHLIGHTS_KEY);
  return [
    ...highlights.flatMap(({ favourites, closest }) => [...favourites, ...closest]),
    ...readCachedPages<Events>(client, EVENTS_KEY).flatMap((page) => page.conjunctions),
  ].find((conjunction) => conjunction.id === id);
}

export function decayQuery(
  { api, queryClient }: Dependencies,
  id: number,
): UseQueryOptions<DecayPrediction> {
  return {
    queryKey: ["decay", id],
    queryFn: ({ signal }) => unwrap(api.GET("/decays/{id}", { params: { path: { id } }, signal })),
    initialData: () =>
      readCachedPages<Events>(queryClient, EVENTS_KEY)
        .flatMap((page) => page.decays)
        .find((decay) => decay.noradId === id),
    initialDataUpdatedAt: 0,
  };
}

export function conjunctionQuery(
  { api, queryClient }: Dependencies,
  id: string,
): UseQueryOptions<Conjunction> {
  return {
    queryKey: ["conjunction", id],
    queryFn: ({ signal }) =>
      unwrap(api.GET("/conjunctions/{id}", { params: { path: { id } }, signal })),
    initialData: () => findListedConjunction(queryClient, id),
    initialDataUpdatedAt: 0,
  };
}

/** Every page repeats the launch, with the next of its objects. */
export function launchQuery(
  { api, queryClient, catalog }: Dependencies,
  id: string,
): PagedQueryOptions<LaunchDetail> {
  return {
    queryKey: ["launch", id],
    queryFn: ({ pageParam: offset, signal }) =>
      unwrap(api.GET("/launches/{id}", { params: { path: { id }, query: { offset } }, signal })),
    initialData() {
      const launch = findListedLaunch(queryClient, id);
      if (!launch) return undefined;
      const named = nameObjects(catalog.getState().catalog, launch.objectIds);
      const objects = sortBy(named, [({ type }) => type !== "payload"]);
      const unlisted = { provider: null, pad: null, orbit: null, description: null };
      return { pages: [{ ...launch, ...unlisted, objects, nextOffset: null }], pageParams: [0] };
    },
    initialDataUpdatedAt: 0,
    ...BY_OFFSET,
  };
}

/** `search` is null while the form holds a mistake, and then nothing is found. */
export function launchSearchQuery(
  api: Api,
  search: LaunchSearch | null,
): PagedQueryOptions<LaunchResults> {
  return {
    queryKey: [LAUNCH_SEARCH_KEY, search],
    queryFn: ({ pageParam: offset, signal }) =>
      search
        ? unwrap(api.GET("/launches", { params: { query: { ...search, offset } }, signal }))
        : NO_RESULTS,
    placeholderData: keepPreviousData,
    // Each pause in typing is a search, and none is worth keeping over a restart.
    meta: { stored: false },
    ...BY_OFFSET,
  };
}
