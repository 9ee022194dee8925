import { randomUUID } from "node:crypto";

import { subMilliseconds } from "date-fns";
import { groupBy, sortBy, uniq, uniqBy } from "es-toolkit";

import { DAY_MS, MINUTE_MS } from "@skyglint/astro/time";
import { selectHostIds } from "@skyglint/db/queries/catalog";
import {
  type ConjunctionKey,
  deleteConjunctionsBefore,
  replaceComingConjunctions,
  selectConjunctionKeysAfter,
} from "@skyglint/db/queries/conjunctions";
import { type Approach, APPROACHES_REQUEST } from "@skyglint/feeds/celestrak/socrates";

import { importFromCelestrak } from "../catalog/celestrak-gate";
import { BackoffError } from "../catalog/celestrak-limits";
import type { Context } from "../context";

/** Slower pairs are docked, or flying in formation. */
const MIN_RELATIVE_SPEED_KM_S = 0.1;

/** The feed has no ids. A pair can meet again after half an orbit, which is far longer than this. */
const SAME_EVENT_MS = 10 * MINUTE_MS;

/** So that a link from an old notification still opens. */
const KEPT_MS = 90 * DAY_MS;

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

function namePair({ primaryId, secondaryId }: Omit<ConjunctionKey, "id">): string {
  return `${Math.min(primaryId, secondaryId)} ${Math.max(primaryId, secondaryId)}`;
}

/** Gives each event the id that it had before, or a new one. Of its rows, the closest counts. */
function identify(approaches: Approach[], stored: ConjunctionKey[]): (Approach & ConjunctionKey)[] {
  const knownByPair = groupBy(stored, namePair);
  const events = sortBy(approaches, ["missKm"]).map((approach) => {
    const known = (knownByPair[namePair(approach)] ??= []);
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
  const coming = rows.filter(
    (row) => row.tca > now && row.relativeSpeedKmS >= MIN_RELATIVE_SPEED_KM_S,
  );
  const approaches = await resolveHosts(context, coming);
  // Any real week has thousands, so this is a stale or broken file and no reason to withdraw them.
  if (approaches.length === 0) {
    const message = "SOCRATES lists no coming approach of known objects";
    throw new BackoffError(message, context.feeds.celestrak.pathBackoffMs);
  }

  const stored = await selectConjunctionKeysAfter(context.db, subMilliseconds(now, SAME_EVENT_MS));
  await replaceComingConjunctions(context.db, identify(approaches, stored), now);
}

export function importConjunctions(context: Context): Promise<void> {
  return importFromCelestrak(context, APPROACHES_REQUEST, storeApproaches);
}

export async function pruneConjunctions({ db, clock }: Context): Promise<void> {
  await deleteConjunctionsBefore(db, subMilliseconds(clock.now(), KEPT_MS));
}
