import { boolean, index, integer, pgTable, text } from "drizzle-orm/pg-core";

import { instant } from "../sql";

export const articles = pgTable(
  "articles",
  {
    /** Derived from the URL, so that both feeds give one article the same id. */
    id: text().primaryKey(),
    title: text().notNull(),
    summary: text().notNull(),
    bodyMd: text().notNull(),
    fullText: boolean().notNull(),
    source: text().notNull(),
    url: text().notNull(),
    imageUrl: text(),
    publishedAt: instant().notNull(),
    noradIds: integer().array().notNull(),
    /** Launch Library's ids. We may not hold the launch yet, or may have merged it since. */
    launchIds: text().array().notNull(),
  },
  (table) => [
    index("articles_published_at").on(table.publishedAt),
    index("articles_norad_ids").using("gin", table.noradIds),
    index("articles_launch_ids").using("gin", table.launchIds),
  ],
);
