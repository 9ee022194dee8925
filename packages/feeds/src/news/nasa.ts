import { setImmediate } from "node:timers/promises";

import { parseRssFeed } from "feedsmith";
import TurndownService from "turndown";
import { z } from "zod";

import { downloadText, MEGABYTE } from "../download";
import { FeedText, type Parsed, parseWholeList, toPlainText } from "../parse";
import type { FeedContext } from "../settings";
import { type FeedArticle, Line, PublicationDate, tidySummary, WebUrl } from "./article";
import { escapeMarkdown, findFirstImageUrl, toMarkdown } from "./markdown";

export const NASA_FEED_PATHS = ["/missions/station/feed/", "/news-release/feed/"];

const SITE_BLOCKS = [
  "article-intro",
  "content-lists",
  "credits-and-details",
  "file-list",
  "hdsnav",
  "related-articles",
  "related-link",
  "secondary-navigation",
  "topic-cards",
  "video",
];

/** Navigation and other parts of NASA's page that its feed includes in an article. */
const BOILERPLATE = [
  "nav, svg, button, video, audio, iframe, form, script, style, noscript, h1",
  ".wp-block-nasa-blocks-article-hero-header .label",
  ...SITE_BLOCKS.map((block) => `.wp-block-nasa-blocks-${block}`),
].join(", ");

/** NASA's own wrapper has the caption beside the `figure`, not inside it. */
const FIGURE = "figure, .hds-media-wrapper";
const COPYRIGHT = /©|\(c\) ?\d{4}|copyright|all rights reserved|used with permission/i;

const isUnwanted: TurndownService.FilterFunction = (node) =>
  node.matches(BOILERPLATE) || (node.matches(FIGURE) && COPYRIGHT.test(node.textContent));

const Item = z.object({
  title: Line.min(1),
  link: WebUrl,
  pubDate: PublicationDate,
  description: FeedText.default(""),
  content: z.object({ encoded: FeedText }).optional(),
  categories: z.array(z.object({ name: z.string() })).default([]),
});
type Item = z.infer<typeof Item>;

/** The Astronomy Picture of the Day belongs to its photographer. */
function isFreeToUse(item: Item): boolean {
  return item.categories.every(({ name }) => name !== "APOD");
}

function toArticle(item: Item): FeedArticle {
  const summary = tidySummary(toPlainText(item.description));
  const body = toMarkdown(item.content?.encoded ?? "", item.link, isUnwanted);
  return {
    title: item.title,
    summary,
    bodyMd: body || escapeMarkdown(summary),
    fullText: body !== "",
    source: "NASA",
    url: item.link,
    imageUrl: findFirstImageUrl(body),
    publishedAt: item.pubDate,
    launchIds: [],
  };
}

/** Converts one article at a time, so that requests are answered meanwhile. */
export async function parseNasaNews(text: string): Promise<Parsed<FeedArticle>> {
  const { rows: items, skipped } = parseWholeList(Item, parseRssFeed(text).items ?? []);
  const rows: FeedArticle[] = [];
  for (const item of items.filter(isFreeToUse)) {
    await setImmediate();
    rows.push(toArticle(item));
  }
  return { rows, skipped };
}

export async function fetchNasaNews(
  context: FeedContext,
  path: string,
): Promise<Parsed<FeedArticle>> {
  return parseNasaNews(
    await downloadText(context, context.feeds.nasa.url + path, { maxBytes: 5 * MEGABYTE }),
  );
}
