import { Hono } from "hono";

import { toLaunchId } from "../sample/launches/schedule";
import { BRIEFS, type Publication, publish } from "../sample/news";
import { type FeedSource, readRecording } from "./source";

export interface SpaceflightNewsItem extends Publication {
  title: string;
  summary: string;
  source: string;
  imageUrl?: string;
  launchIds?: string[];
}

export function formatSpaceflightNews(items: SpaceflightNewsItem[]): string {
  const results = items.map((item, index) => ({
    id: index + 1,
    title: item.title,
    url: item.url,
    image_url: item.imageUrl ?? "",
    news_site: item.source,
    summary: item.summary,
    published_at: item.publishedAt,
    launches: (item.launchIds ?? []).map((id) => ({ launch_id: id, provider: "Launch Library 2" })),
  }));
  return JSON.stringify({ count: results.length, next: null, results });
}

export function spaceflightNewsStandIn(source: FeedSource): Hono {
  const start = source.clock.now();

  return new Hono().get("/articles/", async (c) => {
    if (source.kind === "recordings") {
      return c.body(await readRecording(source, "news/spaceflight-news.json"));
    }
    const items = BRIEFS.map((brief) => ({
      ...brief,
      ...publish(brief, start),
      launchIds: brief.mission && [toLaunchId(brief.mission)],
    }));
    return c.body(formatSpaceflightNews(items));
  });
}
