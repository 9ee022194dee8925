import { z } from "zod";

import { ObjectSummary } from "./catalog/objects";
import { LaunchId, LaunchSummary } from "./events/launches";
import { Instant, integerParam, NextOffset, NoradId, PageQuery } from "./fields";

export const NewsArticle = z
  .object({
    id: z.string(),
    title: z.string(),
    summary: z.string().describe("Plain text."),
    bodyMd: z.string().describe("Markdown, whose links and images are all http or https."),
    fullText: z.boolean().describe("False if the body is only the publisher's summary."),
    source: z.string().describe("The publisher, to be credited."),
    url: z.string().describe("The article on the publisher's site."),
    imageUrl: z.string().nullable().describe("A thumbnail. A full text already holds it."),
    publishedAt: Instant,
    noradIds: z.array(z.int()),
    launchIds: z.array(z.string()),
  })
  .meta({ id: "NewsArticle" });
export type NewsArticle = z.infer<typeof NewsArticle>;

export const NewsArticleDetail = z
  .object({
    ...NewsArticle.shape,
    objects: z.array(ObjectSummary),
    launches: z.array(LaunchSummary),
  })
  .meta({ id: "NewsArticleDetail" });
export type NewsArticleDetail = z.infer<typeof NewsArticleDetail>;

export const NewsPage = z
  .object({ articles: z.array(NewsArticle), nextOffset: NextOffset })
  .meta({ id: "NewsPage" });
export type NewsPage = z.infer<typeof NewsPage>;

export const NewsQuery = z.object({
  noradId: integerParam(NoradId).optional(),
  launchId: LaunchId.optional(),
  ...PageQuery.shape,
});
export type NewsQuery = z.infer<typeof NewsQuery>;

export const ArticleParams = z.object({
  id: z.string().regex(/^[\w-]{1,64}$/, "This is not the id of an article."),
});
