import { integer, pgTable, text } from "drizzle-orm/pg-core";

import { instant } from "../columns";

/** Wikidata names the article and the image. The rest is fetched when someone first looks. */
export const descriptions = pgTable("descriptions", {
  noradId: integer().primaryKey(),
  articleTitle: text(),
  imageFile: text(),
  description: text(),
  articleUrl: text(),
  imageUrl: text(),
  imageCredit: text(),
  imageLicence: text(),
  imagePageUrl: text(),
  /** Null until the first attempt to fetch them has ended. */
  refreshAt: instant(),
});
