import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Picture, usePictureUrl } from "@/components/ui/picture";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useNow, useTimeFormat } from "@/hooks/use-clock";
import { formatRelative } from "@/lib/format";
import type { NewsArticle } from "@skyglint/api/news";
import { DAY_MS, MINUTE_MS } from "@skyglint/astro/time";

const RECENT_MS = 7 * DAY_MS;

/** "NASA · 2 hours ago". */
export function Byline({ article }: { article: NewsArticle }): ReactNode {
  const nowMs = useNow(MINUTE_MS);
  const format = useTimeFormat();
  // A publisher's clock can run ahead of the phone's.
  const publishedMs = Math.min(Date.parse(article.publishedAt), nowMs);
  const age =
    nowMs - publishedMs < RECENT_MS ? formatRelative(publishedMs, nowMs) : format.date(publishedMs);
  return (
    <Text variant="caption" className="font-medium">
      {article.source} · {age}
    </Text>
  );
}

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
