import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Horizon } from "@/components/drawing/horizon";
import { Card } from "@/components/ui/card";
import { Picture, usePictureUrl } from "@/components/ui/picture";
import { Text } from "@/components/ui/text";
import type { NewsArticle } from "@skyglint/api/news";

import { Byline } from "./byline";

export function LeadStory({ article }: { article: NewsArticle }): ReactNode {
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
