import { escape } from "es-toolkit";
import { Hono } from "hono";

import {
  type Publication,
  publish,
  RELEASE_FEATURES,
  type SampleFeature,
  STATION_FEATURES,
} from "../sample/news";
import { type FeedSource, readRecording } from "./source";

export interface NasaItem extends Publication {
  title: string;
  html: string;
  summary?: string;
  category?: string;
}

function formatItem({
  title,
  url,
  publishedAt,
  html,
  summary = "",
  category = "General",
}: NasaItem): string {
  return `<item>
    <title>${escape(title)}</title>
    <link>${escape(url)}</link>
    <pubDate>${publishedAt.toUTCString()}</pubDate>
    <category><![CDATA[${category}]]></category>
    <description><![CDATA[${summary}]]></description>
    <content:encoded><![CDATA[${html}]]></content:encoded>
  </item>`;
}

export function formatNasaFeed(items: NasaItem[]): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<rss version="2.0" xmlns:content="http://purl.org/rss/1.0/modules/content/">
  <channel><title>NASA</title>${items.map(formatItem).join("")}</channel>
</rss>`;
}

export function nasaStandIn(source: FeedSource): Hono {
  const start = source.clock.now();

  async function readFeed(features: SampleFeature[]): Promise<string> {
    if (source.kind === "recordings") return readRecording(source, "news/nasa.xml");
    return formatNasaFeed(features.map((feature) => ({ ...feature, ...publish(feature, start) })));
  }

  return new Hono()
    .get("/missions/station/feed/", async (c) => c.body(await readFeed(STATION_FEATURES)))
    .get("/news-release/feed/", async (c) => c.body(await readFeed(RELEASE_FEATURES)));
}
