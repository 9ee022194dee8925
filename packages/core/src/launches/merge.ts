import { subMilliseconds } from "date-fns";
import { minBy, sortBy } from "es-toolkit";

import { FLOWN_STATUSES } from "@skyglint/api/events/launches";
import { DAY_MS, MINUTE_MS } from "@skyglint/astro/time";
import type { Executor } from "@skyglint/db/client";
import {
  type MergeCandidate,
  selectMergeCandidates,
  updateMergedInto,
} from "@skyglint/db/queries/launch-imports";

const SAME_LIFTOFF_MS = 10 * MINUTE_MS;

/** A failure never gets a designator and a success gets it late, so the time also tells. */
function findTwin(launch: MergeCandidate, logged: MergeCandidate[]): MergeCandidate | undefined {
  if (!FLOWN_STATUSES.some((status) => status === launch.status)) return undefined;
  const gapMs = (other: MergeCandidate): number =>
    Math.abs(other.date.getTime() - launch.date.getTime());

  const near = logged.filter((other) => gapMs(other) <= DAY_MS);
  const namesake = near.find((other) => other.id === launch.designatorPrefix);
  if (namesake) return namesake;
  const nearest = minBy(near, gapMs);
  return nearest && gapMs(nearest) <= SAME_LIFTOFF_MS ? nearest : undefined;
}

/** Points each of Launch Library's launches at GCAT's record of it, if there is one. */
export async function mergeLaunches(db: Executor): Promise<void> {
  const launches = await selectMergeCandidates(db, "launch_library");
  if (!launches[0]) return;
  const since = subMilliseconds(launches[0].date, DAY_MS);
  const unclaimed = await selectMergeCandidates(db, "gcat", since);

  for (const launch of sortBy(launches, [(row) => row.designatorPrefix === null])) {
    const twin = findTwin(launch, unclaimed);
    if (twin) unclaimed.splice(unclaimed.indexOf(twin), 1);
    const twinId = twin?.id ?? null;
    if (twinId !== launch.mergedInto) await updateMergedInto(db, launch.id, twinId);
  }
}
