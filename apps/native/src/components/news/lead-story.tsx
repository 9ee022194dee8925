import { useRouter } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Horizon } from "@/components/ui/horizon";
import { Picture } from "@/components/ui/picture";
import { Text } from "@/components/ui/text";
import type { NewsArticle } from "@skyglint/api/news";

import { Byline } from "./byline";

export function LeadStory({ article }: { article: NewsArticle }): ReactNode {
  const router = useRouter();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const { id, title, summary, imageUrl } = article;
  return (
    <Card onPress={() => router.push(`/article/${id}`)} className="mx-4 mt-2 mb-4 p-0">
      {imageUrl && imageUrl !== failedUrl ? (
        <Picture
          url={imageUrl}
          onError={() => setFailedUrl(imageUrl)}
          className="bg-raised aspect-video"
        />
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
