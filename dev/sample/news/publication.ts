import { kebabCase } from "es-toolkit";

import { HOUR_MS } from "@skyglint/astro/time";

export interface Publication {
  url: string;
  publishedAt: Date;
}

/** Gives a made-up article its address and its date. */
export function publish(article: { title: string; hoursAgo: number }, now: Date): Publication {
  return {
    url: `https://example.org/news/${kebabCase(article.title)}/`,
    publishedAt: new Date(now.getTime() - article.hoursAgo * HOUR_MS),
  };
}
