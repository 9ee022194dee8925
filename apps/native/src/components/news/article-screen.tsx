import IconExternalLink from "@tabler/icons-react-native/IconExternalLink";
import IconRocket from "@tabler/icons-react-native/IconRocket";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { TypeDot } from "@/components/catalog/object-status";
import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { QueryView } from "@/components/ui/query-view";
import { ScrollScreen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/use-app";
import { useOpenLink } from "@/hooks/use-navigation";
import { articleQuery } from "@/lib/news/queries";
import type { NewsArticle, NewsArticleDetail } from "@skyglint/api/news";

import { ArticleBody } from "./article-body";
import { Byline } from "./article-row";

function Tags({ article: { objects, launches } }: { article: NewsArticleDetail }): ReactNode {
  if (objects.length + launches.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {objects.map(({ noradId, displayName, type }) => (
        <Chip
          key={noradId}
          label={displayName}
          leading={<TypeDot type={type} />}
          onPress={() => router.push(`/object/${noradId}`)}
        />
      ))}
      {launches.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          icon={IconRocket}
          onPress={() => router.push(`/launch/${id}`)}
        />
      ))}
    </View>
  );
}

function Credit({ article: { source, url, fullText } }: { article: NewsArticle }): ReactNode {
  const openLink = useOpenLink();
  return (
    <View className="gap-3">
      <Button
        label={`Read at ${source}`}
        variant={fullText ? "secondary" : "primary"}
        icon={IconExternalLink}
        onPress={() => openLink(url)}
      />
      <Text variant="caption" className="text-center">
        {fullText
          ? `Written and published by ${source}.`
          : `A summary by ${source}, from the Spaceflight News API.`}
      </Text>
    </View>
  );
}

export function ArticleScreen({ id }: { id: string }): ReactNode {
  const query = useQuery(articleQuery(useApp(), id));
  return (
    <QueryView query={query}>
      {(article) => (
        <ScrollScreen className="gap-5">
          <View className="gap-2">
            <Byline article={article} />
            <Text variant="title" role="heading">
              {article.title}
            </Text>
            <Tags article={article} />
          </View>
          <ArticleBody markdown={article.bodyMd} />
          <Credit article={article} />
        </ScrollScreen>
      )}
    </QueryView>
  );
}
