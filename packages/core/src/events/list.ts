import type { EventKind, Events, EventsQuery } from "@skyglint/api/events/events";
import { selectFavourites } from "@skyglint/db/queries/account/saved-items";

import type { Context } from "../context";
import type { Page } from "../paging";
import { listConjunctions } from "./conjunctions";
import { listDecays } from "./decays";
import { listRecentLaunches, listUpcomingLaunches } from "./launches/read";

const EMPTY_PAGE: Page<never> = { rows: [], nextOffset: null };

export async function listEvents(
  context: Context,
  userId: string | null,
  { kind, when, favourites = [], ...page }: EventsQuery,
): Promise<Events> {
  const wants = (candidate: EventKind): boolean => !kind || kind === candidate;
  const listLaunches = when === "recent" ? listRecentLaunches : listUpcomingLaunches;
  const saved = userId && wants("conjunctions") ? await selectFavourites(context.db, userId) : [];

  const [launches, decays, conjunctions] = await Promise.all([
    wants("launches") ? listLaunches(context, page) : EMPTY_PAGE,
    wants("decays") ? listDecays(context, page) : EMPTY_PAGE,
    wants("conjunctions") ? listConjunctions(context, [...saved, ...favourites], page) : EMPTY_PAGE,
  ]);
  return {
    launches: launches.rows,
    decays: decays.rows,
    conjunctions: conjunctions.rows,
    nextOffset: launches.nextOffset ?? decays.nextOffset ?? conjunctions.nextOffset,
  };
}
