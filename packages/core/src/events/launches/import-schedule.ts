import { differenceInMinutes } from "date-fns";
import { uniqBy } from "es-toolkit";

import {
  isGoodToTheHour,
  type LaunchSummary,
  PLANNED_STATUSES,
} from "@skyglint/api/events/launches";
import { HOUR_MS } from "@skyglint/astro/time";
import { withTransaction } from "@skyglint/db/client";
import {
  lockLaunches,
  type NewLaunch,
  upsertLaunches,
  withdrawUnlistedLaunches,
} from "@skyglint/db/queries/events/launch-imports";
import { consumeQuota } from "@skyglint/db/queries/rate-limits";
import {
  fetchLibraryLaunch,
  fetchLibraryPage,
  LAUNCHES_PER_PAGE,
  type LibraryLaunch,
  type LibraryList,
  type LibraryPage,
} from "@skyglint/feeds/launch-library";

import type { Context } from "../../context";
import { callProvider } from "../../provider-limits";
import { mergeLaunches } from "./merge";
import { toLaunchSummary } from "./read";
import { toStoredTerms } from "./search-terms";

/** Leaves enough of the hour's 15 requests for the first page's polls and for liftoffs. */
const MAX_PAGES = 7;

/** Launch Library marks a launch as flown some minutes late, and allows few requests an hour. */
const CHECKS_AFTER_MINUTES = [0, 3, 10, 25];
const ONCE = { uses: 1, windowMs: HOUR_MS };

function callLaunchLibrary<Result>(
  context: Context,
  request: () => Promise<Result>,
): Promise<Result> {
  const uses = context.feeds.launchLibrary.requestsPerHour;
  return callProvider(context, { name: "Launch Library", uses, windowMs: HOUR_MS }, request);
}

function toRow(launch: LibraryLaunch): NewLaunch {
  return {
    ...launch,
    source: "launch_library",
    vehicleTerms: toStoredTerms([launch.vehicle]),
    siteTerms: toStoredTerms([launch.site]),
  };
}

async function saveLibraryLaunches({ db }: Context, launches: LibraryLaunch[]): Promise<void> {
  const rows = uniqBy(launches, (launch) => launch.id).map(toRow);
  await withTransaction(db, async (tx) => {
    await lockLaunches(tx);
    await upsertLaunches(tx, rows);
    await mergeLaunches(tx);
  });
}

async function importLibraryPage(
  context: Context,
  list: LibraryList,
  offset: number,
): Promise<LibraryPage> {
  const page = await callLaunchLibrary(context, () => fetchLibraryPage(context, list, offset));
  await saveLibraryLaunches(context, page.rows);
  const counts = { launches: page.rows.length, skipped: page.skipped };
  context.log.info({ list, offset, ...counts }, "Imported launches");
  return page;
}

/**
 * Takes the schedule's first pages. A launch that we hold for a date that they cover, and that
 * they do not list, was cancelled or put off to a later page.
 */
async function withdrawMissingPlans({ db }: Context, pages: LibraryPage[]): Promise<void> {
  const lastPage = pages.at(-1);
  await withTransaction(db, async (tx) => {
    await lockLaunches(tx);
    await withdrawUnlistedLaunches(tx, {
      source: "launch_library",
      statuses: PLANNED_STATUSES,
      ids: pages.flatMap((page) => page.listedIds),
      before: lastPage?.hasMore ? lastPage.rows.at(-1)?.date : undefined,
    });
  });
}

/** Reads the schedule's first page, which holds every launch that is near. */
export async function importUpcomingLaunches(context: Context): Promise<void> {
  await withdrawMissingPlans(context, [await importLibraryPage(context, "upcoming", 0)]);
}

/** Reads the latest flown launches and the whole schedule. */
export async function importLaunchSchedule(context: Context): Promise<void> {
  await importLibraryPage(context, "previous", 0);

  // The first page too: only the whole list shows that a launch is on none of its pages.
  const pages: LibraryPage[] = [];
  do {
    pages.push(await importLibraryPage(context, "upcoming", pages.length * LAUNCHES_PER_PAGE));
  } while (pages.at(-1)?.hasMore && pages.length < MAX_PAGES);
  await withdrawMissingPlans(context, pages);
}

/** True once for each check, across all instances. */
async function claimCheck({ db, clock }: Context, launch: LaunchSummary): Promise<boolean> {
  const { id, date, status, precision } = launch;
  if (!isGoodToTheHour(precision) || (status !== "go" && status !== "hold")) return false;
  const lateMinutes = differenceInMinutes(clock.now(), date, { roundingMethod: "floor" });
  const check = CHECKS_AFTER_MINUTES.findLast((minutes) => minutes <= lateMinutes);
  if (check === undefined) return false;
  return (await consumeQuota(db, `liftoff:${id}:${date}:${check}`, ONCE)) === null;
}

/**
 * Asks Launch Library whether a launch that is past its time has flown, if a check is due, and gives
 * the best that we then know. This takes connections of its own, so call it outside any transaction.
 */
export async function refreshIfOverdue(
  context: Context,
  launch: LaunchSummary,
): Promise<LaunchSummary> {
  if (!(await claimCheck(context, launch))) return launch;
  try {
    const latest = await callLaunchLibrary(context, () => fetchLibraryLaunch(context, launch.id));
    await saveLibraryLaunches(context, [latest]);
    return toLaunchSummary(latest);
  } catch (err) {
    context.log.warn({ err, launchId: launch.id }, "Launch not refreshed");
    return launch;
  }
}
