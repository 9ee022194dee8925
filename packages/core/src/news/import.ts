import { createHash } from "node:crypto";
import { setImmediate } from "node:timers/promises";

import { groupBy, sumBy, union } from "es-toolkit";

import { type ArticleRow, selectArticlesByIds, upsertArticles } from "@skyglint/db/queries/news";
import type { FeedArticle } from "@skyglint/feeds/news/article";
import { fetchNasaNews, NASA_FEED_PATHS } from "@skyglint/feeds/news/nasa";
import { fetchSpaceflightNews } from "@skyglint/feeds/news/spaceflight-news";

import type { Context } from "../context";
import { findTags, loadNameIndex } from "./tags";

/** The feeds can differ in a link's scheme, `www`, last slash and tracking parameters. */
function toArticleId(article: FeedArticle): string {
  const { host, pathname, searchParams } = new URL(article.url);
  const query = [...searchParams].filter(([name]) => !name.startsWith("utm_"));
  const address = [host.replace(/^www\./, ""), pathname.replace(/\/$/, ""), query];
  return createHash("sha256").update(JSON.stringify(address)).digest("hex").slice(0, 20);
}

/** The later version wins, unless that would trade a full text for a summary. */
function mergeVersions(earlier: FeedArticle, later: FeedArticle): FeedArticle {
  const best = earlier.fullText && !later.fullText ? earlier : later;
  return { ...best, launchIds: union(later.launchIds, earlier.launchIds) };
}

async function saveArticles({ db }: Context, fetched: FeedArticle[]): Promise<number> {
  const stored = await selectArticlesByIds(db, fetched.map(toArticleId));
  const versionsById = groupBy<FeedArticle, string>([...stored, ...fetched], toArticleId);
  const names = await loadNameIndex(db);

  const rows: ArticleRow[] = [];
  for (const [id, versions] of Object.entries(versionsById)) {
    const article = versions.reduce(mergeVersions);
    rows.push({ ...article, ...findTags(article, names), id });
    await setImmediate();
  }
  await upsertArticles(db, rows);
  return rows.length;
}

/** Saves what the feeds that answered sent, and only then fails for those that did not. */
export async function importNews(context: Context): Promise<void> {
  const { log } = context;
  const results = await Promise.allSettled([
    ...NASA_FEED_PATHS.map((path) => fetchNasaNews(context, path)),
    fetchSpaceflightNews(context),
  ]);
  const replies = results.flatMap((result) => (result.status === "fulfilled" ? result.value : []));
  const failures = results.flatMap((result) => (result.status === "rejected" ? result.reason : []));

  const fetched = replies.flatMap((reply) => reply.rows);
  const articles = await saveArticles(context, fetched);
  log.info({ articles, skipped: sumBy(replies, (reply) => reply.skipped) }, "Imported news");
  if (failures.length > 0) {
    throw new Error(`${failures.length} of ${results.length} news feeds failed`, {
      cause: failures[0],
    });
  }
}
