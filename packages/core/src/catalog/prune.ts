import { subMilliseconds } from "date-fns";

import { DAY_MS } from "@skyglint/astro/time";
import { deleteOldCelestrakRequests } from "@skyglint/db/queries/celestrak-requests";
import { deleteElementSetsSupersededBefore } from "@skyglint/db/queries/element-sets";

import type { Context } from "../context";

/** The 14 days until a phone calls its elements stale, and the day that a check-in may queue. */
const SUPERSEDED_LIFE_MS = 15 * DAY_MS;

export async function pruneCatalog({ db, clock }: Context): Promise<void> {
  await deleteElementSetsSupersededBefore(db, subMilliseconds(clock.now(), SUPERSEDED_LIFE_MS));
  await deleteOldCelestrakRequests(db);
}
