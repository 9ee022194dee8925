import { addMilliseconds } from "date-fns";

import { DAY_MS, MINUTE_MS } from "@skyglint/astro/time";
import { type DescriptionRow, updateDescription } from "@skyglint/db/queries/descriptions";
import { fetchImage } from "@skyglint/feeds/wikimedia/commons";
import { fetchSummary } from "@skyglint/feeds/wikimedia/wikipedia";

import type { Context } from "../context";
import { askProvider, type Provider } from "../provider-limits";

/** Half of the 200 a minute that Wikimedia allows, since its minute can span two of ours. */
const WIKIMEDIA: Provider = { name: "Wikimedia", uses: 100, windowMs: MINUTE_MS };
const MAX_AT_ONCE = 3;
const KEEP_MS = 7 * DAY_MS;
const RETRY_MS = 5 * MINUTE_MS;

const NO_ARTICLE = { description: null, articleUrl: null };
const NO_IMAGE = { imageUrl: null, imageCredit: null, imageLicence: null, imagePageUrl: null };

/** The refreshes that are under way on this instance, by catalog number. */
export type Refreshes = Map<number, Promise<void>>;

/** Says whether it worked. A part that fails keeps what it had. */
async function refreshPart(
  context: Context,
  noradId: number,
  fetchPart: () => Promise<Partial<DescriptionRow>>,
): Promise<boolean> {
  try {
    await updateDescription(context.db, noradId, await askProvider(context, WIKIMEDIA, fetchPart));
    return true;
  } catch (err) {
    context.log.warn({ err, noradId }, "Part of a description was not fetched");
    return false;
  }
}

async function refreshParts(context: Context, row: DescriptionRow): Promise<void> {
  const { db, clock, feeds } = context;
  const { noradId, articleTitle, imageFile } = row;
  const articleDone =
    !articleTitle ||
    (await refreshPart(
      context,
      noradId,
      async () => (await fetchSummary(feeds, articleTitle)) ?? NO_ARTICLE,
    ));
  const imageDone =
    !imageFile ||
    (await refreshPart(
      context,
      noradId,
      async () => (await fetchImage(feeds, imageFile)) ?? NO_IMAGE,
    ));
  const refreshAt = addMilliseconds(clock.now(), articleDone && imageDone ? KEEP_MS : RETRY_MS);
  await updateDescription(db, noradId, { refreshAt });
}

/**
 * Fetches a row's text and image, or joins the fetch that is under way. While Wikimedia has as many
 * of our requests as it allows, it does nothing, and the row stays due. It never rejects.
 */
export async function refreshDescription(
  context: Context,
  refreshes: Refreshes,
  row: DescriptionRow,
): Promise<void> {
  if (!refreshes.has(row.noradId) && refreshes.size < MAX_AT_ONCE) {
    const refresh = refreshParts(context, row)
      .catch((err) => context.log.warn({ err }, "A description was not saved"))
      .finally(() => refreshes.delete(row.noradId));
    refreshes.set(row.noradId, refresh);
  }
  await refreshes.get(row.noradId);
}
