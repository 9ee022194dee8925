import { randomUUID } from "node:crypto";

import { addMilliseconds, subMilliseconds } from "date-fns";
import { differenceBy, groupBy, omit, sortBy, uniq, uniqBy } from "es-toolkit";

import type {
  Conjunction,
  ConjunctionHighlights,
  ListedConjunction,
} from "@skyglint/api/events/conjunctions";
import type { PageQuery } from "@skyglint/api/fields";
import { DAY_MS, MINUTE_MS } from "@skyglint/astro/time";
import { selectFavourites } from "@skyglint/db/queries/account/saved-items";
import { selectHostIds } from "@skyglint/db/queries/catalog/objects";
import {
  type ConjunctionKey,
  type ConjunctionRow,
  countUpcomingConjunctions,
  deleteConjunctionsBefore,
  replaceUpcomingConjunctions,
  selectClosestConjunctions,
  selectConjunction,
  selectConjunctionKeysAfter,
  selectNextConjunctionsOf,
  selectUpcomingConjunctions,
} from "@skyglint/db/queries/events/conjunctions";
import { type Approach, APPROACHES_REQUEST } from "@skyglint/feeds/celestrak/socrates";

import { importFromCelestrak } from "../catalog/celestrak";
import type { Context } from "../context";
import { type Page, readPage } from "../paging";
import { BackoffError } from "../provider-limits";
import { Refusal } from "../refusal";

/** Slower pairs are docked, or flying in formation. */
const MIN_RELATIVE_SPEED_KM_S = 0.1;

/** The feed has no ids. A pair can meet again after half an orbit, which is far longer than this. */
const SAME_EVENT_MS = 10 * MINUTE_MS;

/** So that a link from an old notification still opens. */
const RETENTION_MS = 90 * DAY_MS;

const MAX_HIGHLIGHTS = 5;
const WEEK_MS = 7 * DAY_MS;

/** Whose favourites count: a player's saved ones, and any that the request lists. */
interface Viewer {
  userId: string | null;
  favourites?: number[];
}

/** Puts a station in place of a craft docked to it, and drops pairs with an unknown object. */
async function resolveHosts({ db }: Context, approaches: Approach[]): Promise<Approach[]> {
  const noradIds = approaches.flatMap(({ primaryId, secondaryId }) => [primaryId, secondaryId]);
  const hostIds = await selectHostIds(db, uniq(noradIds));
  return approaches.flatMap((approach) => {
    const primaryId = hostIds.get(approach.primaryId);
    const secondaryId = hostIds.get(approach.secondaryId);
    if (!primaryId || !secondaryId || primaryId === secondaryId) return [];
    return { ...approach, primaryId, secondaryId };
  });
}

function toPairKey({ primaryId, secondaryId }: Omit<ConjunctionKey, "id">): string {
  return `${Math.min(primaryId, secondaryId)} ${Math.max(primaryId, secondaryId)}`;
}

/** Gives each event the id that it had before, or a new one. Of its rows, the closest counts. */
function assignIds(
  approaches: Approach[],
  stored: ConjunctionKey[],
): (Approach & ConjunctionKey)[] {
  const knownByPair = groupBy(stored, toPairKey);
  const events = sortBy(approaches, ["missKm"]).map((approach) => {
    const known = (knownByPair[toPairKey(approach)] ??= []);
    const same = known.find(
      ({ tca }) => Math.abs(tca.getTime() - approach.tca.getTime()) <= SAME_EVENT_MS,
    );
    const event = { ...approach, id: same?.id ?? randomUUID() };
    known.push(event);
    return event;
  });
  return uniqBy(events, (event) => event.id);
}

async function storeApproaches(context: Context, rows: Approach[]): Promise<void> {
  const now = context.clock.now();
  const upcoming = rows.filter(
    (row) => row.tca > now && row.relativeSpeedKmS >= MIN_RELATIVE_SPEED_KM_S,
  );
  const approaches = await resolveHosts(context, upcoming);
  // Any real week has thousands, so this is a stale or broken file and no reason to withdraw them.
  if (approaches.length === 0) {
    const message = "SOCRATES lists no upcoming approach of known objects";
    throw new BackoffError(message, context.feeds.celestrak.pathBackoffMs);
  }

  const stored = await selectConjunctionKeysAfter(context.db, subMilliseconds(now, SAME_EVENT_MS));
  await replaceUpcomingConjunctions(context.db, assignIds(approaches, stored), now);
}

export function importConjunctions(context: Context): Promise<void> {
  return importFromCelestrak(context, APPROACHES_REQUEST, storeApproaches);
}

export async function pruneConjunctions({ db, clock }: Context): Promise<void> {
  await deleteConjunctionsBefore(db, subMilliseconds(clock.now(), RETENTION_MS));
}

function getStatus({ withdrawnAt, tca }: ConjunctionRow, now: Date): Conjunction["status"] {
  if (withdrawnAt) return "withdrawn";
  return tca > now ? "upcoming" : "past";
}

function toConjunction(row: ConjunctionRow, now: Date): Conjunction {
  return {
    ...omit(row, ["withdrawnAt", "favourite"]),
    tca: row.tca.toISOString(),
    status: getStatus(row, now),
  };
}

/** A docked favourite counts as its host. */
async function findFavouriteIds(
  { db }: Context,
  { userId, favourites = [] }: Viewer,
): Promise<number[]> {
  const saved = userId ? await selectFavourites(db, userId) : [];
  return [...(await selectHostIds(db, [...saved, ...favourites])).values()];
}

/** The upcoming ones, those of the favourites first. */
export async function listConjunctions(
  context: Context,
  viewer: Viewer,
  page: PageQuery,
): Promise<Page<ListedConjunction>> {
  const now = context.clock.now();
  const favouriteIds = await findFavouriteIds(context, viewer);
  return readPage(page, async (range) => {
    const rows = await selectUpcomingConjunctions(context.db, now, favouriteIds, range);
    return rows.map((row) => ({ ...toConjunction(row, now), favourite: row.favourite }));
  });
}

export async function getConjunctionHighlights(
  context: Context,
  viewer: Viewer,
): Promise<ConjunctionHighlights> {
  const { db, clock } = context;
  const now = clock.now();
  const favouriteIds = await findFavouriteIds(context, viewer);
  const [favourites, closest, counts] = await Promise.all([
    selectNextConjunctionsOf(db, now, favouriteIds, MAX_HIGHLIGHTS),
    // Twice as many, since those of the favourites may be among them.
    selectClosestConjunctions(db, now, addMilliseconds(now, WEEK_MS), 2 * MAX_HIGHLIGHTS),
    countUpcomingConjunctions(db, now, favouriteIds),
  ]);
  const others = differenceBy(closest, favourites, ({ id }) => id).slice(0, MAX_HIGHLIGHTS);
  return {
    favourites: favourites.map((row) => toConjunction(row, now)),
    closest: others.map((row) => toConjunction(row, now)),
    ...counts,
  };
}

export async function getConjunction({ db, clock }: Context, id: string): Promise<Conjunction> {
  const row = await selectConjunction(db, id);
  if (!row) throw new Refusal("not_found", "We no longer have a record of this close approach.");
  return toConjunction(row, clock.now());
}
