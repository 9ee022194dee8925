import { DAY_MS, HOUR_MS, MINUTE_MS } from "@skyglint/astro/time";
import { importDescriptions } from "@skyglint/core/catalog/descriptions";
import { importEarlyOrbits } from "@skyglint/core/catalog/early-orbits";
import { importCatalog } from "@skyglint/core/catalog/import";
import { importObjectFacts } from "@skyglint/core/catalog/import-gcat";
import type { Context } from "@skyglint/core/context";
import { importConjunctions } from "@skyglint/core/events/conjunctions";
import { estimateDecays } from "@skyglint/core/events/decays";
import { importPastLaunches } from "@skyglint/core/events/launches/import-past";
import {
  importLaunchSchedule,
  importUpcomingLaunches,
} from "@skyglint/core/events/launches/import-schedule";
import { deleteExpiredRows } from "@skyglint/core/housekeeping";
import { importNews } from "@skyglint/core/news/import";
import { announceEvents } from "@skyglint/core/notifications/announce";
import { importTransmitters } from "@skyglint/core/radio";
import { hasObjects } from "@skyglint/db/queries/catalog/objects";
import { isJobDue, isJobFailing } from "@skyglint/db/queries/jobs";

import type { Job } from "./runner";

async function refreshCatalog(context: Context): Promise<void> {
  try {
    await importCatalog(context);
  } finally {
    // A failed import may still have stored new elements.
    await estimateDecays(context);
  }
}

/** A failure of any file pauses all of CelesTrak, so the catalog import goes first. */
async function isCatalogCurrent({ db }: Context): Promise<boolean> {
  return (await hasObjects(db)) && !(await isJobDue(db, "catalog"));
}

/** Articles are tagged with the catalog's names, but untagged news is better than none. */
async function isNewsReady({ db }: Context): Promise<boolean> {
  return (await hasObjects(db)) || isJobFailing(db, "catalog");
}

/** The catalog is first, since dev runs them in order and the others depend on it. */
export const JOBS: Job[] = [
  { name: "catalog", everyMs: 8 * HOUR_MS, run: refreshCatalog },
  {
    name: "conjunctions",
    everyMs: 8 * HOUR_MS,
    isReady: isCatalogCurrent,
    run: importConjunctions,
  },
  { name: "transmitters", everyMs: DAY_MS, run: importTransmitters },
  { name: "descriptions", everyMs: 7 * DAY_MS, run: importDescriptions },
  { name: "object-facts", everyMs: 7 * DAY_MS, run: importObjectFacts },
  { name: "past-launches", everyMs: DAY_MS, run: importPastLaunches },
  { name: "upcoming-launches", everyMs: 15 * MINUTE_MS, run: importUpcomingLaunches },
  { name: "launch-schedule", everyMs: DAY_MS, run: importLaunchSchedule },
  { name: "early-orbits", everyMs: 4 * HOUR_MS, isReady: isCatalogCurrent, run: importEarlyOrbits },
  { name: "news", everyMs: HOUR_MS, isReady: isNewsReady, run: importNews },
  { name: "events", everyMs: MINUTE_MS, run: announceEvents },
  { name: "housekeeping", everyMs: HOUR_MS, run: deleteExpiredRows },
];
