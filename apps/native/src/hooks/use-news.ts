import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import { unwrap } from "@/lib/api-error";
import { findListedArticle, NEWS_KEY, startFromRow } from "@/lib/events/queries";
import { BY_OFFSET } from "@/lib/query-client";
import type { NewsArticleDetail, NewsPage, NewsQuery } from "@skyglint/api/news";

import { useCatalog } from "./use-catalog";
import { useServices } from "./use-services";

export function useNews(
  query: Omit<NewsQuery, "offset">,
): UseInfiniteQueryResult<InfiniteData<NewsPage>> {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: [NEWS_KEY, query],
    queryFn: ({ pageParam: offset, signal }) =>
      unwrap(api.GET("/news", { params: { query: { ...query, offset } }, signal })),
    ...BY_OFFSET,
  });
}

export function useArticle(id: string): UseQueryResult<NewsArticleDetail> {
  const { api } = useServices();
  const client = useQueryClient();
  const catalog = useCatalog();
  return useQuery({
    queryKey: ["article", id],
    queryFn: ({ signal }) => unwrap(api.GET("/news/{id}", { params: { path: { id } }, signal })),
    ...startFromRow(() => findListedArticle(client, catalog, id)),
  });
}
