import type { EventKind, Events, EventsQuery } from "@skyglint/api/events/events";

import type { Context } from "../context";
import type { Page } from "../paging";
import { listConjunctions } from "./conjunctions";
import { listDecays } from "./decays";
import { listRecentLaunches, listUpcomingLaunches } from "./launches/read";

const EMPTY_PAGE: Page<never> = { rows: [], nextOffset: null };

export async function listEvents(
  context: Context,
  userId: string | null,
  { kind, when, order, favourites, ...page }: EventsQuery,
): Promise<Events> {
  const wants = (candidate: EventKind): boolean => !kind || kind === candidate;
  const listLaunches = when === "recent" ? listRecentLaunches : listUpcomingLaunches;

  const [launches, decays, conjunctions] = await Promise.all([
    wants("launches") ? listLaunches(context, page) : EMPTY_PAGE,
    wants("decays") ? listDecays(context, order, page) : EMPTY_PAGE,
    wants("conjunctions") ? listConjunctions(context, { userId, favourites }, page) : EMPTY_PAGE,
  ]);
  return {
    launches: launches.rows,
    decays: decays.rows,
    conjunctions: conjunctions.rows,
    nextOffset: launches.nextOffset ?? decays.nextOffset ?? conjunctions.nextOffset,
  };
}
