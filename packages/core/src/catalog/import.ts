import { orderBy, uniqBy } from "es-toolkit";

import { DAY_MS } from "@skyglint/astro/time";
import {
  countCatalog,
  hasObjects,
  replaceBrightObjects,
  selectDesignatorYears,
  upsertObjects,
} from "@skyglint/db/queries/catalog";
import { insertRevision } from "@skyglint/db/queries/catalog-revisions";
import { mergeElementSets } from "@skyglint/db/queries/element-sets";
import { type ElementRow, elementsRequest } from "@skyglint/feeds/celestrak/elements";
import { SATCAT_REQUEST } from "@skyglint/feeds/celestrak/satcat";

import type { Context } from "../context";
import { askCelestrak } from "./celestrak-gate";

const BRIGHTEST_QUERY = "GROUP=visual";

/** Real epochs can lie days ahead. One with a mistyped year would shut out every set after it. */
const MAX_EPOCH_LEAD_MS = 300 * DAY_MS;

async function importObjects(context: Context): Promise<void> {
  const rows = await askCelestrak(context, SATCAT_REQUEST);
  if (!rows?.length) return;
  const now = context.clock.now();
  const isFirstImport = !(await hasObjects(context.db));
  await upsertObjects(context.db, rows, {
    areNews: !isFirstImport,
    addedAt: ({ launchDate }) => (isFirstImport && launchDate ? new Date(launchDate) : now),
  });
}

async function storeElements({ db, clock }: Context, rows: ElementRow[]): Promise<void> {
  const now = clock.now();
  const credible = rows.filter(({ epoch }) => epoch.getTime() < now.getTime() + MAX_EPOCH_LEAD_MS);
  const newestFirst = orderBy(credible, [({ epoch }) => epoch.getTime()], ["desc"]);
  await mergeElementSets(
    db,
    uniqBy(newestFirst, (row) => row.noradId),
    now,
  );
}

async function listElementQueries({ db, feeds }: Context): Promise<string[]> {
  const years = await selectDesignatorYears(db);
  return feeds.celestrak.elementQueries ?? years.map((year) => `INTDES=${year}`);
}

async function importElements(context: Context): Promise<void> {
  for (const query of new Set([...(await listElementQueries(context)), BRIGHTEST_QUERY])) {
    const rows = await askCelestrak(context, elementsRequest(query));
    if (rows?.length === 0) context.log.warn({ query }, "CelesTrak has no elements for a query");
    if (!rows?.length) continue;
    await storeElements(context, rows);
    if (query === BRIGHTEST_QUERY) {
      await replaceBrightObjects(
        context.db,
        rows.map((row) => row.noradId),
      );
    }
  }
}

async function hasElements({ db }: Context): Promise<boolean> {
  return (await countCatalog(db)).elementSets > 0;
}

export async function importCatalog(context: Context): Promise<void> {
  try {
    await importObjects(context);
    await importElements(context);
    if (!(await hasElements(context))) throw new Error("No object has elements yet");
  } finally {
    // What a sweep got before it failed is served too.
    if (await hasElements(context)) await insertRevision(context.db, "elements");
  }
}
