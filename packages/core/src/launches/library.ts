import { uniqBy } from "es-toolkit";

import { PLANNED_STATUSES } from "@skyglint/api/events/launches";
import { HOUR_MS } from "@skyglint/astro/time";
import {
  lockLaunches,
  type NewLaunch,
  upsertLaunches,
  withdrawUnlistedLaunches,
} from "@skyglint/db/queries/launch-imports";
import {
  fetchLibraryPage,
  type LibraryLaunch,
  type LibraryList,
  type LibraryPage,
} from "@skyglint/feeds/launch-library";

import type { Context } from "../context";
import { askProvider } from "../provider-limits";
import { mergeLaunches } from "./merge";
import { toStoredTerms } from "./search-terms";

export function askLibrary<Result>(
  context: Context,
  request: () => Promise<Result>,
): Promise<Result> {
  const uses = context.feeds.launchLibrary.requestsPerHour;
  return askProvider(context, { name: "Launch Library", uses, windowMs: HOUR_MS }, request);
}

function toRow(launch: LibraryLaunch): NewLaunch {
  return {
    ...launch,
    source: "launch_library",
    vehicleTerms: toStoredTerms([launch.vehicle]),
    siteTerms: toStoredTerms([launch.site]),
  };
}

export async function saveLibraryLaunches(
  { db }: Context,
  launches: LibraryLaunch[],
): Promise<void> {
  const rows = uniqBy(launches, (launch) => launch.id).map(toRow);
  await db.transaction(async (tx) => {
    await lockLaunches(tx);
    await upsertLaunches(tx, rows);
    await mergeLaunches(tx);
  });
}

export async function importLibraryPage(
  context: Context,
  list: LibraryList,
  offset: number,
): Promise<LibraryPage> {
  const page = await askLibrary(context, () => fetchLibraryPage(context.feeds, list, offset));
  await saveLibraryLaunches(context, page.rows);
  const counts = { launches: page.rows.length, skipped: page.skipped };
  context.log.info({ list, offset, ...counts }, "Imported launches");
  return page;
}

/**
 * Takes the schedule's first pages. A launch that we hold for a date that they cover, and that
 * they do not list, was cancelled or put off to a later page.
 */
export async function withdrawMissingPlans({ db }: Context, pages: LibraryPage[]): Promise<void> {
  const lastPage = pages.at(-1);
  await db.transaction(async (tx) => {
    await lockLaunches(tx);
    await withdrawUnlistedLaunches(tx, {
      source: "launch_library",
      statuses: PLANNED_STATUSES,
      ids: pages.flatMap((page) => page.listedIds),
      before: lastPage?.hasMore ? lastPage.rows.at(-1)?.date : undefined,
    });
  });
}
