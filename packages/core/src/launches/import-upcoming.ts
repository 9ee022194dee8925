import type { Context } from "../context";
import { importLibraryPage, withdrawMissingPlans } from "./library";

/** Reads the schedule's first page, which holds every launch that is near. */
export async function importUpcomingLaunches(context: Context): Promise<void> {
  await withdrawMissingPlans(context, [await importLibraryPage(context, "upcoming", 0)]);
}
