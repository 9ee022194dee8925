import { differenceInMinutes } from "date-fns";

import { isGoodToTheHour, type LaunchSummary } from "@skyglint/api/events/launches";
import { HOUR_MS } from "@skyglint/astro/time";
import { countUse } from "@skyglint/db/queries/rate-limits";
import { fetchLibraryLaunch } from "@skyglint/feeds/launch-library";

import type { Context } from "../context";
import { askLibrary, saveLibraryLaunches } from "./library";
import { toLaunchSummary } from "./read";

/** Launch Library marks a launch as flown some minutes late, and allows few requests an hour. */
const CHECKS_AFTER_MINUTES = [0, 3, 10, 25];
const ONCE = { uses: 1, windowMs: HOUR_MS };

/** True once for each check, across all instances. */
async function claimCheck({ db, clock }: Context, launch: LaunchSummary): Promise<boolean> {
  const { id, date, status, precision } = launch;
  if (!isGoodToTheHour(precision) || (status !== "go" && status !== "hold")) return false;
  const lateMinutes = differenceInMinutes(clock.now(), date, { roundingMethod: "floor" });
  const check = CHECKS_AFTER_MINUTES.findLast((minutes) => minutes <= lateMinutes);
  if (check === undefined) return false;
  return (await countUse(db, `liftoff:${id}:${date}:${check}`, ONCE)) === null;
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
    const latest = await askLibrary(context, () => fetchLibraryLaunch(context.feeds, launch.id));
    await saveLibraryLaunches(context, [latest]);
    return toLaunchSummary(latest);
  } catch (err) {
    context.log.warn({ err, launchId: launch.id }, "Launch not refreshed");
    return launch;
  }
}
