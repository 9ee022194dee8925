import { addMilliseconds } from "date-fns";
import { noop, withTimeout } from "es-toolkit";

import type { ObjectDescription } from "@skyglint/api/catalog/descriptions";
import type { ObjectSummary } from "@skyglint/api/catalog/objects";
import { DAY_MS, MINUTE_MS } from "@skyglint/astro/time";
import {
  type DescriptionRow,
  replaceDescriptionSources,
  selectDescription,
  updateDescription,
} from "@skyglint/db/queries/catalog/descriptions";
import { fetchImage } from "@skyglint/feeds/wikimedia/commons";
import { fetchWikidataItems } from "@skyglint/feeds/wikimedia/wikidata";
import { fetchSummary } from "@skyglint/feeds/wikimedia/wikipedia";

import type { Context } from "../context";
import { callProvider, type Provider } from "../provider-limits";
import { findModelUrl } from "./models";
import { replaceOtherNames } from "./names";

/** Half of the 200 a minute that Wikimedia allows, since its minute can span two of ours. */
const WIKIMEDIA: Provider = { name: "Wikimedia", uses: 100, windowMs: MINUTE_MS };
const MAX_CONCURRENT_REFRESHES = 3;
const TTL_MS = 7 * DAY_MS;
const RETRY_MS = 5 * MINUTE_MS;
const FIRST_VIEW_WAIT_MS = 1500;

const NO_ARTICLE = { description: null, articleUrl: null };
const NO_IMAGE = { imageUrl: null, imageCredit: null, imageLicence: null, imagePageUrl: null };

/** The refreshes that are under way on this instance, by catalog number. */
export type PendingRefreshes = Map<number, Promise<void>>;

/** Wikipedia tells namesakes apart in brackets: "Terra (satellite)". */
function toNames(articleTitle: string | null): string[] {
  if (!articleTitle || articleTitle.startsWith("List of ")) return [];
  return [articleTitle.replace(/ \([^()]*\)$/, "")];
}

/** Learns which objects have an article or an image. Those are fetched when someone first looks. */
export async function importDescriptions(context: Context): Promise<void> {
  const { rows, skipped } = await fetchWikidataItems(context);
  const items = rows.filter((item) => item.articleTitle || item.imageFile);
  if (items.length === 0) throw new Error("Wikidata named no article and no image");

  await replaceDescriptionSources(context.db, items);
  const namesById = new Map(items.map((item) => [item.noradId, toNames(item.articleTitle)]));
  await replaceOtherNames(context, "wikipedia", namesById);
  context.log.info({ items: items.length, skipped }, "Imported Wikidata's items");
}

/** Says whether it worked. A part that fails keeps what it had. */
async function refreshPart(
  context: Context,
  noradId: number,
  fetchPart: () => Promise<Partial<DescriptionRow>>,
): Promise<boolean> {
  try {
    await updateDescription(context.db, noradId, await callProvider(context, WIKIMEDIA, fetchPart));
    return true;
  } catch (err) {
    context.log.warn({ err, noradId }, "Part of a description was not fetched");
    return false;
  }
}

async function refreshParts(context: Context, row: DescriptionRow): Promise<void> {
  const { db, clock } = context;
  const { noradId, articleTitle, imageFile } = row;
  const articleDone =
    !articleTitle ||
    (await refreshPart(
      context,
      noradId,
      async () => (await fetchSummary(context, articleTitle)) ?? NO_ARTICLE,
    ));
  const imageDone =
    !imageFile ||
    (await refreshPart(
      context,
      noradId,
      async () => (await fetchImage(context, imageFile)) ?? NO_IMAGE,
    ));
  const refreshAt = addMilliseconds(clock.now(), articleDone && imageDone ? TTL_MS : RETRY_MS);
  await updateDescription(db, noradId, { refreshAt });
}

/**
 * Fetches a row's text and image, or joins the fetch that is under way. At the concurrency limit it
 * does nothing, and the row stays due. It never rejects.
 */
async function refreshDescription(
  context: Context,
  refreshes: PendingRefreshes,
  row: DescriptionRow,
): Promise<void> {
  if (!refreshes.has(row.noradId) && refreshes.size < MAX_CONCURRENT_REFRESHES) {
    const refresh = refreshParts(context, row)
      .catch((err) => context.log.warn({ err }, "A description was not saved"))
      .finally(() => refreshes.delete(row.noradId));
    refreshes.set(row.noradId, refresh);
  }
  await refreshes.get(row.noradId);
}

/** Only the first view waits for Wikimedia, and not for long. Later ones get what is stored. */
async function readDescription(
  context: Context,
  refreshes: PendingRefreshes,
  noradId: number,
): Promise<DescriptionRow | undefined> {
  const row = await selectDescription(context.db, noradId);
  if (!row) return undefined;
  if (row.refreshAt) {
    if (row.refreshAt <= context.clock.now()) void refreshDescription(context, refreshes, row);
    return row;
  }
  const refresh = refreshDescription(context, refreshes, row);
  await withTimeout(() => refresh, FIRST_VIEW_WAIT_MS).catch(noop);
  return selectDescription(context.db, noradId);
}

export async function describeObject(
  context: Context,
  refreshes: PendingRefreshes,
  object: ObjectSummary,
): Promise<ObjectDescription> {
  const row = await readDescription(context, refreshes, object.noradId);
  return {
    description: row?.description ?? null,
    articleUrl: row?.articleUrl ?? null,
    imageUrl: row?.imageUrl ?? null,
    imageCredit: row?.imageCredit ?? null,
    imageLicence: row?.imageLicence ?? null,
    imagePageUrl: row?.imagePageUrl ?? null,
    descriptionPending: row?.refreshAt === null,
    modelUrl: findModelUrl(object),
  };
}
