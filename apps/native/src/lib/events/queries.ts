import type { InfiniteData, QueryClient } from "@tanstack/react-query";
import { pick, sortBy } from "es-toolkit";

import { type Catalog, findObject } from "@/lib/catalog/catalog";
import type { Conjunction } from "@skyglint/api/events/conjunctions";
import type { DecayPrediction } from "@skyglint/api/events/decays";
import type { Events } from "@skyglint/api/events/events";
import type { Launch, LaunchDetail, LaunchObject } from "@skyglint/api/events/launches";
import type { NewsArticleDetail, NewsPage } from "@skyglint/api/news";

export const EVENTS_KEY = "events";
export const LAUNCH_SEARCH_KEY = "launch-search";
export const NEWS_KEY = "news";

interface StartingData<Data> {
  initialData(): Data | undefined;
  initialDataUpdatedAt: number;
}

/**
 * Spread into a detail's query, so that it opens at once, and offline, from what its row knew.
 * That copy counts as out of date, so the whole detail is still fetched.
 */
export function startFromRow<Data>(find: () => Data | undefined): StartingData<Data> {
  return { initialData: find, initialDataUpdatedAt: 0 };
}

function readPages<Page>(client: QueryClient, key: string): Page[] {
  return client
    .getQueriesData<InfiniteData<Page>>({ queryKey: [key] })
    .flatMap(([, list]) => list?.pages ?? []);
}

/** A row holds only numbers. The phone's catalog has the names of those that are still in orbit. */
function nameObjects(catalog: Catalog | null, noradIds: number[]): LaunchObject[] {
  return noradIds.flatMap((noradId) => {
    const object = catalog && findObject(catalog, noradId);
    if (!object) return [];
    return { ...pick(object, ["noradId", "name", "type", "intlDesignator"]), decayed: false };
  });
}

function findLaunchRow(client: QueryClient, id: string): Launch | undefined {
  return [EVENTS_KEY, LAUNCH_SEARCH_KEY]
    .flatMap((key) => readPages<{ launches: Launch[] }>(client, key))
    .flatMap((page) => page.launches)
    .find((launch) => launch.id === id);
}

export function findListedLaunch(
  client: QueryClient,
  catalog: Catalog | null,
  id: string,
): InfiniteData<LaunchDetail, number> | undefined {
  const launch = findLaunchRow(client, id);
  if (!launch) return undefined;
  const objects = sortBy(nameObjects(catalog, launch.objectIds), [
    ({ type }) => type !== "payload",
  ]);
  const unlisted = { provider: null, pad: null, orbit: null, description: null };
  return { pages: [{ ...launch, ...unlisted, objects, nextOffset: null }], pageParams: [0] };
}

export function findListedDecay(client: QueryClient, noradId: number): DecayPrediction | undefined {
  return readPages<Events>(client, EVENTS_KEY)
    .flatMap((page) => page.decays)
    .find((decay) => decay.noradId === noradId);
}

export function findListedConjunction(client: QueryClient, id: string): Conjunction | undefined {
  return readPages<Events>(client, EVENTS_KEY)
    .flatMap((page) => page.conjunctions)
    .find((conjunction) => conjunction.id === id);
}

export function findListedArticle(
  client: QueryClient,
  catalog: Catalog | null,
  id: string,
): NewsArticleDetail | undefined {
  const article = readPages<NewsPage>(client, NEWS_KEY)
    .flatMap((page) => page.articles)
    .find((listed) => listed.id === id);
  if (!article) return undefined;
  return {
    ...article,
    objects: nameObjects(catalog, article.noradIds),
    launches: article.launchIds.flatMap((launchId) => findLaunchRow(client, launchId) ?? []),
  };
}
