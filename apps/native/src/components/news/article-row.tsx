import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Picture, usePictureUrl } from "@/components/ui/picture";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import type { NewsArticle } from "@skyglint/api/news";

import { Byline } from "./byline";

export function ArticleRow({ article }: { article: NewsArticle }): ReactNode {
  const { id, title, summary, imageUrl } = article;
  const { url, onError } = usePictureUrl(imageUrl);
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/article/${id}`)}
      className="active:bg-raised flex-row items-center gap-3 px-4 py-3.5"
    >
      <View className="flex-1 gap-1">
        <Byline article={article} />
        <Text variant="row" numberOfLines={3} className="font-medium">
          {title}
        </Text>
        {url === null && summary !== "" && (
          <Text variant="muted" numberOfLines={2}>
            {summary}
          </Text>
        )}
      </View>
      {url !== null && (
        <Picture
          url={url}
          onError={onError}
          className="border-continuous bg-raised size-20 rounded-xl"
        />
      )}
    </Pressable>
  );
}
