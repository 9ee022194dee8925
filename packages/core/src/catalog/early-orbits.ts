// A Starlink train is at its best days before it is catalogued. Until then its satellites are
// served under CelesTrak's temporary numbers, with SpaceX's own orbits.
import { difference, groupBy, keyBy, uniq, uniqBy, zip } from "es-toolkit";

import { toDesignatorPrefix } from "@skyglint/api/catalog/designators";
import { isCatalogued } from "@skyglint/api/catalog/objects";
import { DAY_MS } from "@skyglint/astro/time";
import {
  deleteRetiredObjects,
  type ObjectWithEpoch,
  retireObjects,
  selectCataloguedLike,
  selectTemporaryObjects,
  updateLaunchDesignator,
} from "@skyglint/db/queries/catalog/early-orbits";
import { mergeElementSets } from "@skyglint/db/queries/catalog/element-sets";
import { type CatalogEntry, upsertObjects } from "@skyglint/db/queries/catalog/objects";
import { insertRevision } from "@skyglint/db/queries/catalog/revisions";
import { type LaunchRow, selectFlownLaunches } from "@skyglint/db/queries/events/launches";
import { SUPPLEMENTAL_REQUEST, type SupplementalRow } from "@skyglint/feeds/celestrak/supplemental";

import type { Context } from "../context";
import { importFromCelestrak } from "./celestrak";
import { reviseObjects } from "./derive";
import { isStopGap } from "./naming/display-names";

/** A new Starlink climbs, so an orbit that SpaceX has stopped renewing is soon minutes out. */
const MAX_EPOCH_AGE_MS = 4 * DAY_MS;
/** About two weeks of all the world's launches. */
const RECENT_LAUNCHES = { limit: 15, offset: 0 };
const DESIGNATOR = /^\d{4}-\d{3}[A-Z]{0,3}$/;
const EDITED_FIELDS = ["name", "intlDesignator", "launchDate"] as const;

type EarlyOrbit = Pick<ObjectWithEpoch, "name" | "intlDesignator" | "epoch">;

/**
 * Drops what is stale, and what the catalog has taken over: a satellite once its name has elements
 * there, and a launch once half of its satellites have, which may still be called "OBJECT A".
 */
async function keepNeeded<Orbit extends EarlyOrbit>(
  { db, clock }: Context,
  orbits: Orbit[],
): Promise<Orbit[]> {
  const fresh = orbits.filter(
    ({ epoch }) => Math.abs(clock.now().getTime() - epoch.getTime()) < MAX_EPOCH_AGE_MS,
  );
  const catalogued = await selectCataloguedLike(db, {
    names: fresh.map(({ name }) => name),
    prefixes: uniq(fresh.map(toDesignatorPrefix)),
  });
  const cataloguedNames = new Set(catalogued.map(({ name }) => name));
  // The designator is provisional, and may go to another launch.
  const successors = groupBy(
    catalogued.filter(({ name }) => name.startsWith("STARLINK") || isStopGap(name)),
    toDesignatorPrefix,
  );
  return Object.entries(groupBy(fresh, toDesignatorPrefix))
    .filter(([prefix, batch]) => (successors[prefix]?.length ?? 0) < batch.length / 2)
    .flatMap(([, batch]) => batch.filter(({ name }) => !cataloguedNames.has(name)));
}

/** Call it whenever the catalog has gained objects or elements. */
export async function retireEarlyOrbits(context: Context): Promise<void> {
  const stored = await selectTemporaryObjects(context.db);
  const served = stored.filter(({ inOrbit }) => inOrbit);
  if (served.length === 0) return;
  const noradIds = difference(served, await keepNeeded(context, stored)).map((row) => row.noradId);
  if (noradIds.length === 0) return;
  await reviseObjects(context, async (tx, revision) => {
    await retireObjects(tx, noradIds, revision);
    // In the same step, so that no phone loses these without getting their successors' elements.
    await insertRevision(tx, "elements");
  });
}

/**
 * By designator. Providers give a launch its own only days later, so the Starlink launches that
 * have none take the provisional ones in order, if there are just as many of each.
 */
async function matchLaunches({ db }: Context, prefixes: string[]): Promise<Map<string, LaunchRow>> {
  const recent = await selectFlownLaunches(db, RECENT_LAUNCHES);
  const launches = new Map(recent.map((launch) => [launch.designatorPrefix ?? "", launch]));
  const unmatched = prefixes.filter((prefix) => !launches.has(prefix));
  const waiting = recent.filter(
    ({ name, designatorPrefix, status }) =>
      /starlink/i.test(name) && !designatorPrefix && status !== "failure",
  );
  if (waiting.length !== unmatched.length) return launches;

  for (const [prefix, launch] of zip(unmatched.toSorted(), waiting.toReversed())) {
    await updateLaunchDesignator(db, launch.id, prefix);
    launches.set(prefix, launch);
  }
  return launches;
}

function toEntry(
  { noradId, name, intlDesignator }: SupplementalRow,
  launchDate: string,
): CatalogEntry {
  return {
    noradId,
    name,
    intlDesignator,
    type: "payload",
    owner: "US",
    active: true,
    inOrbit: true,
    orbitCentre: null,
    hostId: null,
    launchDate,
    launchSite: null,
    decayedAt: null,
    rcsM2: null,
  };
}

/** Only the entries that differ from the stored ones, since a revision costs every phone a download. */
async function listChangedEntries(
  context: Context,
  rows: SupplementalRow[],
): Promise<CatalogEntry[]> {
  const served = (await selectTemporaryObjects(context.db)).filter(({ inOrbit }) => inOrbit);
  const servedById = keyBy(served, ({ noradId }) => noradId);
  const servedByPrefix = keyBy(served, toDesignatorPrefix);
  const launches = await matchLaunches(context, uniq(rows.map(toDesignatorPrefix)));
  return rows.flatMap((row) => {
    // Until its launch is known, the day on which it was first seen stands in for that of the launch.
    const firstSeen = servedByPrefix[toDesignatorPrefix(row)]?.launchDate ?? context.clock.now();
    const launchedAt = launches.get(toDesignatorPrefix(row))?.date ?? new Date(firstSeen);
    const entry = toEntry(row, launchedAt.toISOString().slice(0, "2027-01-02".length));
    const old = servedById[row.noradId];
    const isSame = EDITED_FIELDS.every((field) => old?.[field] === entry[field]);
    return isSame ? [] : entry;
  });
}

async function storeEarlyOrbits(context: Context, allRows: SupplementalRow[]): Promise<void> {
  const { db, clock } = context;
  const temporary = allRows.filter(
    ({ noradId, intlDesignator }) => !isCatalogued(noradId) && DESIGNATOR.test(intlDesignator),
  );
  const rows = await keepNeeded(
    context,
    uniqBy(temporary, ({ noradId }) => noradId),
  );
  if (rows.length === 0) return;

  await mergeElementSets(db, rows, clock.now());
  const entries = await listChangedEntries(context, rows);
  if (entries.length > 0) {
    await reviseObjects(context, async (tx, revision) => {
      await deleteRetiredObjects(
        tx,
        entries.map(({ noradId }) => noradId),
      );
      // They are announced once, when they are catalogued.
      await upsertObjects(tx, entries, revision, { announce: false, addedAt: () => clock.now() });
    });
  }
  await insertRevision(db, "elements");
}

export async function importEarlyOrbits(context: Context): Promise<void> {
  try {
    await importFromCelestrak(context, SUPPLEMENTAL_REQUEST, storeEarlyOrbits);
  } finally {
    await retireEarlyOrbits(context);
  }
}
