import { LAUNCHES_PER_PAGE, type LibraryPage } from "@skyglint/feeds/launch-library";

import type { Context } from "../context";
import { importLibraryPage, withdrawMissingPlans } from "./library";

/** Leaves enough of the hour's 15 requests for the first page's polls and for liftoffs. */
const MAX_PAGES = 7;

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
