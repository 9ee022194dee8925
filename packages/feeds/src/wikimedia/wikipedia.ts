import { z } from "zod";

import { downloadText, MEGABYTE } from "../download";
import { FeedText } from "../parse";
import type { FeedContext } from "../settings";

export interface ArticleSummary {
  description: string;
  articleUrl: string;
}

const Summary = z.object({
  type: z.string(),
  extract: FeedText.nullish(),
  content_urls: z.object({ desktop: z.object({ page: FeedText.pipe(z.httpUrl()) }) }),
});

/** Null for a page that describes nothing, such as a list of meanings. */
export function parseSummary(text: string): ArticleSummary | null {
  const { type, extract, content_urls } = Summary.parse(JSON.parse(text));
  if (type !== "standard") return null;
  if (!extract) throw new Error("Wikipedia sent an empty summary");
  return { description: extract, articleUrl: content_urls.desktop.page };
}

export async function fetchSummary(
  context: FeedContext,
  title: string,
): Promise<ArticleSummary | null> {
  const page = encodeURIComponent(title.replaceAll(" ", "_"));
  const url = `${context.feeds.wikimedia.wikipediaUrl}/page/summary/${page}`;
  return parseSummary(await downloadText(context, url, { maxBytes: MEGABYTE, timeoutMs: 10_000 }));
}
