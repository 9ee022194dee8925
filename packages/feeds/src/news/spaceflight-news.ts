import { z } from "zod";

import { downloadText, MEGABYTE } from "../download";
import { type Parsed, parseRows, parseWholeList } from "../parse";
import type { FeedContext } from "../settings";
import { type FeedArticle, Line, PublicationDate, tidySummary, WebUrl } from "./article";
import { escapeMarkdown } from "./markdown";

const LaunchLink = z.object({ launch_id: z.guid() }).transform((link) => link.launch_id);

const Result = z
  .object({
    title: Line.min(1),
    url: WebUrl,
    news_site: Line.nullish(),
    summary: Line.nullish().transform((summary) => tidySummary(summary ?? "")),
    published_at: PublicationDate,
    launches: z.array(z.unknown()).nullish(),
  })
  .transform((result): FeedArticle => ({
    title: result.title,
    summary: result.summary,
    bodyMd: escapeMarkdown(result.summary),
    fullText: false,
    source: result.news_site || new URL(result.url).hostname,
    url: result.url,
    // Its thumbnail is the publisher's, and comes with no licence.
    imageUrl: null,
    publishedAt: result.published_at,
    launchIds: parseRows(LaunchLink, result.launches ?? []).rows,
  }));

const Envelope = z.object({ results: z.array(z.unknown()) });

export function parseSpaceflightNews(text: string): Parsed<FeedArticle> {
  return parseWholeList(Result, Envelope.parse(JSON.parse(text)).results);
}

/** The latest hundred, read again each time: an article's launches are often added later. */
export async function fetchSpaceflightNews(context: FeedContext): Promise<Parsed<FeedArticle>> {
  const url = `${context.feeds.spaceflightNews.url}/articles/?limit=100&ordering=-published_at`;
  return parseSpaceflightNews(await downloadText(context, url, { maxBytes: 2 * MEGABYTE }));
}
