import { subMilliseconds } from "date-fns";
import { keyBy, minBy, orderBy, uniq, uniqBy } from "es-toolkit";

import { DAY_MS } from "@skyglint/astro/time";
import {
  deleteOldCelestrakRequests,
  selectCelestrakRequests,
  type SentRequest,
} from "@skyglint/db/queries/catalog/celestrak-requests";
import {
  deleteElementSetsSupersededBefore,
  mergeElementSets,
} from "@skyglint/db/queries/catalog/element-sets";
import {
  countCatalog,
  hasObjects,
  replaceBrightObjects,
  selectDesignatorYears,
  upsertObjects,
} from "@skyglint/db/queries/catalog/objects";
import { insertRevision, withObjectRevision } from "@skyglint/db/queries/catalog/revisions";
import {
  selectReleasedObjects,
  updateReleasedObjects,
} from "@skyglint/db/queries/events/launch-objects";
import { type ElementRow, elementsRequest } from "@skyglint/feeds/celestrak/elements";
import { SATCAT_REQUEST, type SatcatRow } from "@skyglint/feeds/celestrak/satcat";

import type { Context } from "../context";
import { importFromCelestrak } from "./celestrak";
import { PathBackoffError, wasAnswered } from "./celestrak-limits";
import { deriveObjects, reviseObjects } from "./derive";
import { retireEarlyOrbits } from "./early-orbits";
import { mergeOtherNames } from "./names";

const BRIGHTEST_QUERY = "GROUP=visual";

/** Real epochs can lie days ahead. One with a mistyped year would block every later set. */
const MAX_EPOCH_LEAD_MS = 300 * DAY_MS;

/** The 14 days until a phone calls its elements stale, and the day that a check-in may queue. */
const SUPERSEDED_RETENTION_MS = 15 * DAY_MS;

async function storeObjects(context: Context, rows: SatcatRow[]): Promise<void> {
  const now = context.clock.now();
  const isFirstImport = !(await hasObjects(context.db));
  // CelesTrak gives a satellite released in orbit its station's launch. Keep our correction.
  const released = keyBy(await selectReleasedObjects(context.db), (object) => object.noradId);
  const entries = rows.map((row) => ({ ...row, ...released[row.noradId] }));
  await withObjectRevision(context.db, async (tx, revision) => {
    await upsertObjects(tx, entries, revision, {
      announce: !isFirstImport,
      addedAt: ({ launchDate }) => (isFirstImport && launchDate ? new Date(launchDate) : now),
    });
    await updateReleasedObjects(tx, revision);
    await mergeOtherNames(tx, revision);
    await deriveObjects(tx, revision);
  });
  await retireEarlyOrbits(context);
}

async function storeElements(context: Context, rows: ElementRow[]): Promise<void> {
  const now = context.clock.now();
  const credible = rows.filter(({ epoch }) => epoch.getTime() < now.getTime() + MAX_EPOCH_LEAD_MS);
  const newestFirst = orderBy(credible, [({ epoch }) => epoch.getTime()], ["desc"]);
  await mergeElementSets(
    context.db,
    uniqBy(newestFirst, (row) => row.noradId),
    now,
  );
  await retireEarlyOrbits(context);
}

async function storeBrightest(context: Context, rows: ElementRow[]): Promise<void> {
  await storeElements(context, rows);
  await replaceBrightObjects(
    context.db,
    rows.map((row) => row.noradId),
  );
}

/**
 * The brightest objects first, then the queries least recently answered, so that imports that are cut
 * short still reach them all. One that failed goes last, where failing again holds nothing up.
 */
async function listElementQueries({ db, feeds }: Context, sent: SentRequest[]): Promise<string[]> {
  const years = await selectDesignatorYears(db);
  const others = feeds.celestrak.elementQueries ?? years.map((year) => `INTDES=${year}`);
  const queries = uniq([BRIGHTEST_QUERY, ...others]).map((query) => {
    const { path } = elementsRequest(query);
    const attempts = sent.filter((request) => request.path === path);
    return {
      query,
      failed: attempts[0]?.failed ?? false,
      isBrightest: query === BRIGHTEST_QUERY,
      answerAgeMs: attempts.find(wasAnswered)?.ageMs ?? Infinity,
    };
  });
  const sorted = orderBy(
    queries,
    ["failed", "isBrightest", "answerAgeMs"],
    ["asc", "desc", "desc"],
  );
  return sorted.map(({ query }) => query);
}

/** Imports the objects and their elements. Skips each path in backoff, then throws the shortest one. */
async function importAllPaths(context: Context): Promise<void> {
  const backoffs: PathBackoffError[] = [];
  function noteBackoff(error: unknown): void {
    if (!(error instanceof PathBackoffError)) throw error;
    backoffs.push(error);
  }
  const importObjects = (): Promise<void> =>
    importFromCelestrak(context, SATCAT_REQUEST, storeObjects).catch(noteBackoff);

  const sent = await selectCelestrakRequests(context.db);
  const hasFailedPath = uniqBy(sent, ({ path }) => path).some(({ failed }) => failed);
  // The objects tell which years to ask for, but the elements go stale sooner.
  const elementsFirst = hasFailedPath && (await hasObjects(context.db));

  if (!elementsFirst) await importObjects();
  for (const query of await listElementQueries(context, sent)) {
    const store = query === BRIGHTEST_QUERY ? storeBrightest : storeElements;
    await importFromCelestrak(context, elementsRequest(query), store).catch(noteBackoff);
  }
  if (elementsFirst) await importObjects();

  const soonest = minBy(backoffs, ({ retryInMs }) => retryInMs);
  if (soonest) throw soonest;
}

async function hasElements({ db }: Context): Promise<boolean> {
  return (await countCatalog(db)).elementSets > 0;
}

export async function importCatalog(context: Context): Promise<void> {
  try {
    await importAllPaths(context);
    if (!(await hasElements(context))) throw new Error("No object has elements yet");
  } finally {
    if (await hasElements(context)) {
      // Groups and brightness depend on the orbits and on the list of the brightest.
      await reviseObjects(context);
      // A new revision invalidates the cached `/elements` reply, so a partial import is served too.
      await insertRevision(context.db, "elements");
    }
  }
}

export async function pruneCatalog({ db, clock }: Context): Promise<void> {
  await deleteElementSetsSupersededBefore(
    db,
    subMilliseconds(clock.now(), SUPERSEDED_RETENTION_MS),
  );
  await deleteOldCelestrakRequests(db);
}
