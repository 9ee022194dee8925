import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Picture } from "@/components/ui/picture";
import { Text } from "@/components/ui/text";
import type { NewsArticle } from "@skyglint/api/news";

import { Byline } from "./byline";

export function ArticleRow({ article }: { article: NewsArticle }): ReactNode {
  const router = useRouter();
  const { id, title, summary, imageUrl } = article;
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
        {!imageUrl && summary !== "" && (
          <Text variant="muted" numberOfLines={2}>
            {summary}
          </Text>
        )}
      </View>
      {imageUrl !== null && (
        <Picture url={imageUrl} className="border-continuous bg-raised size-20 rounded-xl" />
      )}
    </Pressable>
  );
}
