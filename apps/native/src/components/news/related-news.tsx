import { useInfiniteQuery } from "@tanstack/react-query";
import { uniqBy } from "es-toolkit";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { useApp } from "@/hooks/use-app";
import { newsQuery } from "@/lib/news/queries";

import { ArticleRow } from "./article-row";

const ARTICLES_AT_A_TIME = 3;

/** The news of one object or one launch. Most have none, and then there is no section. */
export function RelatedNews(subject: { noradId: number } | { launchId: string }): ReactNode {
  const news = useInfiniteQuery(newsQuery(useApp().api, { ...subject, limit: ARTICLES_AT_A_TIME }));
  const articles = uniqBy(news.data?.pages.flatMap((page) => page.articles) ?? [], ({ id }) => id);
  if (articles.length === 0) return null;

  return (
    <Section title="In the news">
      <RowGroup>
        {articles.map((article) => (
          <ArticleRow key={article.id} article={article} />
        ))}
      </RowGroup>
      {news.hasNextPage && (
        <Button
          label={news.isFetchNextPageError ? "That did not load. Try again" : "More news"}
          variant="secondary"
          busy={news.isFetchingNextPage}
          onPress={() => void news.fetchNextPage()}
        />
      )}
    </Section>
  );
}
