import { DAY_MS, HOUR_MS, MINUTE_MS } from "@skyglint/astro/time";
import { importCatalog } from "@skyglint/core/catalog/import";
import { importConjunctions } from "@skyglint/core/conjunctions/import";
import type { Context } from "@skyglint/core/context";
import { estimateDecays } from "@skyglint/core/decays";
import { importDescriptions } from "@skyglint/core/descriptions/import";
import { deleteExpiredRows } from "@skyglint/core/housekeeping";
import { importPastLaunches } from "@skyglint/core/launches/import-past";
import { importLaunchSchedule } from "@skyglint/core/launches/import-schedule";
import { importUpcomingLaunches } from "@skyglint/core/launches/import-upcoming";
import { importNews } from "@skyglint/core/news/import";
import { announceEvents } from "@skyglint/core/notifications/announce";
import { importTransmitters } from "@skyglint/core/transmitters";
import { hasObjects } from "@skyglint/db/queries/catalog";
import { isJobDue, isJobFailing } from "@skyglint/db/queries/jobs";

import type { Job } from "./runner";

async function refreshCatalog(context: Context): Promise<void> {
  try {
    await importCatalog(context);
  } finally {
    // A sweep that fails keeps the elements that it got.
    await estimateDecays(context);
  }
}

/** A failure of SOCRATES pauses all of CelesTrak, so a sweep goes first. */
async function areConjunctionsReady({ db }: Context): Promise<boolean> {
  return (await hasObjects(db)) && !(await isJobDue(db, "catalog"));
}

/** Articles are tagged with the catalog's names, but untagged news is better than none. */
async function isNewsReady({ db }: Context): Promise<boolean> {
  return (await hasObjects(db)) || isJobFailing(db, "catalog");
}

/** The catalog stands first, for whoever runs them in order. */
export const JOBS: Job[] = [
  { name: "catalog", everyMs: 8 * HOUR_MS, run: refreshCatalog },
  {
    name: "conjunctions",
    everyMs: 8 * HOUR_MS,
    isReady: areConjunctionsReady,
    run: importConjunctions,
  },
  { name: "transmitters", everyMs: DAY_MS, run: importTransmitters },
  { name: "descriptions", everyMs: 7 * DAY_MS, run: importDescriptions },
  { name: "past-launches", everyMs: DAY_MS, run: importPastLaunches },
  { name: "upcoming-launches", everyMs: 15 * MINUTE_MS, run: importUpcomingLaunches },
  { name: "launch-schedule", everyMs: DAY_MS, run: importLaunchSchedule },
  { name: "news", everyMs: HOUR_MS, isReady: isNewsReady, run: importNews },
  { name: "events", everyMs: MINUTE_MS, run: announceEvents },
  { name: "housekeeping", everyMs: HOUR_MS, run: deleteExpiredRows },
];
