import type { EventKind, Events, EventsQuery } from "@skyglint/api/events/events";
import { selectFavourites } from "@skyglint/db/queries/favourites";

import { listConjunctions } from "./conjunctions/read";
import type { Context } from "./context";
import { listDecays } from "./decays";
import { listRecentLaunches, listUpcomingLaunches } from "./launches/read";
import type { Page } from "./paging";

const NOT_ASKED: Page<never> = { rows: [], nextOffset: null };

export async function listEvents(
  context: Context,
  userId: string | null,
  { kind, when, favourites = [], ...page }: EventsQuery,
): Promise<Events> {
  const wants = (candidate: EventKind): boolean => !kind || kind === candidate;
  const listLaunches = when === "recent" ? listRecentLaunches : listUpcomingLaunches;
  const saved = userId && wants("conjunctions") ? await selectFavourites(context.db, userId) : [];

  const [launches, decays, conjunctions] = await Promise.all([
    wants("launches") ? listLaunches(context, page) : NOT_ASKED,
    wants("decays") ? listDecays(context, page) : NOT_ASKED,
    wants("conjunctions") ? listConjunctions(context, [...saved, ...favourites], page) : NOT_ASKED,
  ]);
  return {
    launches: launches.rows,
    decays: decays.rows,
    conjunctions: conjunctions.rows,
    nextOffset: launches.nextOffset ?? decays.nextOffset ?? conjunctions.nextOffset,
  };
}
