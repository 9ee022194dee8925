import type { ReactNode } from "react";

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
