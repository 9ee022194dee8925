import type { LaunchSummary } from "@skyglint/api/launches";
import { fetchLibraryLaunch } from "@skyglint/feeds/launch-library";

import type { Context } from "../context";
import { askLibrary, saveLibraryLaunches } from "./library";
import { toLaunchSummary } from "./read";

/**
 * Asks Launch Library how one launch stands now, and gives null if it cannot say. This spends one
 * of the hour's few requests on a connection of its own, so call it outside any transaction.
 */
export async function refreshLaunch(context: Context, id: string): Promise<LaunchSummary | null> {
  try {
    const launch = await askLibrary(context, () => fetchLibraryLaunch(context.feeds, id));
    await saveLibraryLaunches(context, [launch]);
    return toLaunchSummary(launch);
  } catch (err) {
    context.log.warn({ err, launchId: id }, "Launch not refreshed");
    return null;
  }
}
