import type { ListRenderItemInfo } from "@shopify/flash-list";
import IconNews from "@tabler/icons-react-native/IconNews";
import { useInfiniteQuery } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { PagedList } from "@/components/ui/paged-list";
import { useApp } from "@/hooks/use-app";
import { newsQuery } from "@/lib/news/queries";
import type { NewsArticle } from "@skyglint/api/news";

import { ArticleRow } from "./article-row";
import { LeadStory } from "./lead-story";

/** Fewer than other lists take, since each article comes with its whole text. */
const PAGE_SIZE = 20;

function renderArticle({ item, index }: ListRenderItemInfo<NewsArticle>): ReactElement {
  return index === 0 ? <LeadStory article={item} /> : <ArticleRow article={item} />;
}

export function NewsScreen(): ReactNode {
  const query = useInfiniteQuery(newsQuery(useApp().api, { limit: PAGE_SIZE }));
  return (
    <PagedList
      query={query}
      rowsOf={(page) => page.articles}
      keyOf={(article) => article.id}
      renderItem={renderArticle}
      empty={
        <EmptyState
          icon={IconNews}
          title="No news yet"
          message="New articles are gathered every hour."
          action={{ label: "Check again", onPress: query.refetch, busy: query.isFetching }}
        />
      }
    />
  );
}
