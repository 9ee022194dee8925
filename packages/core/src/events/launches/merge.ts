import { subMilliseconds } from "date-fns";
import { minBy, sortBy } from "es-toolkit";

import { FLOWN_STATUSES } from "@skyglint/api/events/launches";
import { DAY_MS, MINUTE_MS } from "@skyglint/astro/time";
import type { Executor } from "@skyglint/db/client";
import {
  type MergeCandidate,
  selectMergeCandidates,
  updateMergedInto,
} from "@skyglint/db/queries/events/launch-imports";

const SAME_LIFTOFF_MS = 10 * MINUTE_MS;

/** A failure never gets a designator and a success gets it late, so launches also match by time. */
function findDuplicate(
  launch: MergeCandidate,
  logged: MergeCandidate[],
): MergeCandidate | undefined {
  if (!FLOWN_STATUSES.some((status) => status === launch.status)) return undefined;
  const gapMs = (other: MergeCandidate): number =>
    Math.abs(other.date.getTime() - launch.date.getTime());

  const near = logged.filter((other) => gapMs(other) <= DAY_MS);
  const sameDesignator = near.find((other) => other.id === launch.designatorPrefix);
  if (sameDesignator) return sameDesignator;
  const nearest = minBy(near, gapMs);
  return nearest && gapMs(nearest) <= SAME_LIFTOFF_MS ? nearest : undefined;
}

/** Points each of Launch Library's launches at GCAT's record of it, if there is one. */
export async function mergeLaunches(db: Executor): Promise<void> {
  const launches = await selectMergeCandidates(db, "launch_library");
  if (!launches[0]) return;
  const since = subMilliseconds(launches[0].date, DAY_MS);
  const unmatched = await selectMergeCandidates(db, "gcat", since);

  for (const launch of sortBy(launches, [(row) => row.designatorPrefix === null])) {
    const duplicate = findDuplicate(launch, unmatched);
    if (duplicate) unmatched.splice(unmatched.indexOf(duplicate), 1);
    const duplicateId = duplicate?.id ?? null;
    if (duplicateId !== launch.mergedInto) await updateMergedInto(db, launch.id, duplicateId);
  }
}
