import { replaceDescriptionSources } from "@skyglint/db/queries/descriptions";
import { fetchWikidataItems } from "@skyglint/feeds/wikimedia/wikidata";

import { replaceOtherNames } from "../catalog/other-names";
import type { Context } from "../context";

/** Wikipedia tells namesakes apart in brackets: "Terra (satellite)". */
function toNames(articleTitle: string | null): string[] {
  if (!articleTitle || articleTitle.startsWith("List of ")) return [];
  return [articleTitle.replace(/ \([^()]*\)$/, "")];
}

/** Learns which objects have an article or an image. Those are fetched when someone first looks. */
export async function importDescriptions(context: Context): Promise<void> {
  const { rows, skipped } = await fetchWikidataItems(context.feeds);
  const items = rows.filter((item) => item.articleTitle || item.imageFile);
  if (items.length === 0) throw new Error("Wikidata named no article and no image");

  await replaceDescriptionSources(context.db, items);
  const namesById = new Map(items.map((item) => [item.noradId, toNames(item.articleTitle)]));
  await replaceOtherNames(context, "wikipedia", namesById);
  context.log.info({ items: items.length, skipped }, "Imported Wikidata's items");
}
