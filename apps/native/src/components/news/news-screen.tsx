import type { ListRenderItemInfo } from "@shopify/flash-list";
import IconNews from "@tabler/icons-react-native/IconNews";
import { useInfiniteQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Horizon } from "@/components/drawing/horizon";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { PagedList } from "@/components/ui/paged-list";
import { Picture, usePictureUrl } from "@/components/ui/picture";
import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/use-app";
import { newsQuery } from "@/lib/news/queries";
import type { NewsArticle } from "@skyglint/api/news";

import { ArticleRow, Byline } from "./article-row";

/** Fewer than other lists take, since each article comes with its whole text. */
const PAGE_SIZE = 20;

function LeadStory({ article }: { article: NewsArticle }): ReactNode {
  const { id, title, summary, imageUrl } = article;
  const { url, onError } = usePictureUrl(imageUrl);
  return (
    <Card onPress={() => router.push(`/article/${id}`)} className="mx-4 mt-2 mb-4 p-0">
      {url ? (
        <Picture url={url} onError={onError} className="bg-raised aspect-video" />
      ) : (
        <Horizon trail="orbit" />
      )}
      <View className="gap-1.5 p-4">
        <Byline article={article} />
        <Text variant="figure">{title}</Text>
        {summary !== "" && (
          <Text variant="muted" numberOfLines={3}>
            {summary}
          </Text>
        )}
      </View>
    </Card>
  );
}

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
