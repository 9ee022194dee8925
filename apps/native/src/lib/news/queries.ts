import type { QueryClient, UseQueryOptions } from "@tanstack/react-query";

import type { Api } from "@/lib/api";
import { unwrap } from "@/lib/api-error";
import type { CatalogStore } from "@/lib/catalog/store";
import { findListedLaunch, nameObjects } from "@/lib/events/queries";
import { BY_OFFSET, type PagedQueryOptions, readCachedPages } from "@/lib/query-client";
import type { NewsArticleDetail, NewsPage, NewsQuery } from "@skyglint/api/news";

const NEWS_KEY = "news";

interface Dependencies {
  api: Api;
  queryClient: QueryClient;
  catalog: CatalogStore;
}

export function newsQuery(api: Api, query: Omit<NewsQuery, "offset">): PagedQueryOptions<NewsPage> {
  return {
    queryKey: [NEWS_KEY, query],
    queryFn: ({ pageParam: offset, signal }) =>
      unwrap(api.GET("/news", { params: { query: { ...query, offset } }, signal })),
    ...BY_OFFSET,
  };
}

/** It starts from the article's row in a list, so that it opens at once, and offline. */
export function articleQuery(
  { api, queryClient, catalog }: Dependencies,
  id: string,
): UseQueryOptions<NewsArticleDetail> {
  return {
    queryKey: ["article", id],
    queryFn: ({ signal }) => unwrap(api.GET("/news/{id}", { params: { path: { id } }, signal })),
    initialData() {
      const article = readCachedPages<NewsPage>(queryClient, NEWS_KEY)
        .flatMap((page) => page.articles)
        .find((listed) => listed.id === id);
      if (!article) return undefined;
      return {
        ...article,
        objects: nameObjects(catalog.getState().catalog, article.noradIds),
        launches: article.launchIds.flatMap(
          (launchId) => findListedLaunch(queryClient, launchId) ?? [],
        ),
      };
    },
    initialDataUpdatedAt: 0,
  };
}
