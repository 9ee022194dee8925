import { memoize, uniqBy } from "es-toolkit";

import { FLOWN_STATUSES } from "@skyglint/api/events/launches";
import { withTransaction } from "@skyglint/db/client";
import {
  lockLaunches,
  type NewLaunch,
  type NewPayload,
  upsertLaunches,
  upsertLaunchPayloads,
  withdrawUnlistedLaunches,
} from "@skyglint/db/queries/events/launch-imports";
import { updateReleasedObjects } from "@skyglint/db/queries/events/launch-objects";
import { fetchLaunchLog, type LoggedLaunch } from "@skyglint/feeds/gcat/launch-log";
import { fetchSites, type LaunchSite } from "@skyglint/feeds/gcat/sites";

import { reviseObjects } from "../../catalog/derive";
import type { Context } from "../../context";
import { mergeLaunches } from "./merge";
import { toStoredTerms } from "./search-terms";

function toRows(launches: LoggedLaunch[], sites: LaunchSite[]): NewLaunch[] {
  const describeVehicle = memoize((vehicle: string) => toStoredTerms([vehicle]));
  const describeSite = memoize((code: string) => {
    const site = sites.find((candidate) => candidate.code === code);
    const name = site?.name ?? (code || "Unknown site");
    return {
      site: name,
      coordinates: site?.coordinates ?? null,
      siteTerms: toStoredTerms([name, ...(site?.otherNames ?? [])]),
    };
  });
  return launches.map((launch) => ({
    source: "gcat",
    vehicleTerms: describeVehicle(launch.fullVehicle),
    ...describeSite(launch.siteCode),
    ...launch,
  }));
}

function listPayloads(launches: LoggedLaunch[]): NewPayload[] {
  const payloads = launches.flatMap(({ designatorPrefix, payloadIds }) =>
    designatorPrefix ? payloadIds.map((noradId) => ({ noradId, designatorPrefix })) : [],
  );
  return uniqBy(payloads, (payload) => payload.noradId);
}

export async function importPastLaunches(context: Context): Promise<void> {
  const { db, log } = context;
  const sites = await fetchSites(context);
  const { rows: launches, skipped } = await fetchLaunchLog(context);

  await withTransaction(db, async (tx) => {
    await lockLaunches(tx);
    await upsertLaunches(tx, toRows(launches, sites.rows));
    await upsertLaunchPayloads(tx, listPayloads(launches));
    // A launch that GCAT has tagged anew would be listed twice. An unread line could be any launch.
    if (skipped === 0) {
      await withdrawUnlistedLaunches(tx, {
        source: "gcat",
        statuses: FLOWN_STATUSES,
        ids: launches.map((launch) => launch.id),
        after: launches.at(0)?.date,
        before: launches.at(-1)?.date,
      });
    }
    await mergeLaunches(tx);
  });
  await reviseObjects(context, updateReleasedObjects);
  log.info(
    { launches: launches.length, skipped: skipped + sites.skipped },
    "Imported past launches",
  );
}
