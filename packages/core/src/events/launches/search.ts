import { parseDesignator } from "@skyglint/api/catalog/designators";
import type { LaunchResults, LaunchSearch } from "@skyglint/api/events/launches";
import { selectLaunchPrefix } from "@skyglint/db/queries/events/launch-objects";
import {
  countMatchingLaunches,
  type LaunchFilter,
  selectMatchingLaunches,
} from "@skyglint/db/queries/events/launches";

import { toBareName } from "../../catalog/names";
import type { Context } from "../../context";
import { getOldestPlanDate, readLaunchPage } from "./read";
import { toSiteTerms } from "./search-terms";

/** A full designator names an object, which may have gone up on another launch than it says. */
async function findDesignatorStart({ db }: Context, typed: string): Promise<string | undefined> {
  const designator = parseDesignator(typed);
  if (!designator?.piece) return designator?.prefix;
  return (await selectLaunchPrefix(db, designator)) ?? designator.prefix;
}

export async function searchLaunches(
  context: Context,
  search: LaunchSearch,
): Promise<LaunchResults> {
  const { from, to, vehicle = "", site = "", designator = "" } = search;
  const filter: LaunchFilter = {
    from: from ? new Date(`${from}T00:00:00.000Z`) : undefined,
    to: to ? new Date(`${to}T23:59:59.999Z`) : undefined,
    // A vehicle's words count in their order: Long March 2 is not Long March 5/YZ-2.
    vehicleTerm: toBareName(vehicle),
    siteTerms: toSiteTerms(site),
    designatorStart: await findDesignatorStart(context, designator),
    plannedSince: getOldestPlanDate(context),
  };
  const isOnlyPunctuation = (vehicle && !filter.vehicleTerm) || (site && !filter.siteTerms.length);
  if (isOnlyPunctuation) return { launches: [], total: 0, nextOffset: null };

  const { rows, nextOffset } = await readLaunchPage(context, search, (range) =>
    selectMatchingLaunches(context.db, filter, range),
  );
  return { launches: rows, total: await countMatchingLaunches(context.db, filter), nextOffset };
}
