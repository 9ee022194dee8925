import type { Observer } from "@skyglint/astro/frames";
import { lookAt } from "@skyglint/astro/look";
import type { Orbit } from "@skyglint/astro/orbit";
import { staysUp } from "@skyglint/astro/passes";
import { isOverhead } from "@skyglint/astro/scoring";
import { DAY_MS, SECOND_MS } from "@skyglint/astro/time";

import { factsAt, type ObjectFacts, orbitAt } from "../catalog/catalog";
import { listRowsNear, type Sighting, sightRow, type Sky } from "../sky/sky";
import { catchUpSky } from "../sky/survey";
import type { SlicedWork } from "../slices";

const MOST_TARGETS = 30;
const FROM_ZENITH_DEG = 80;
/** Time enough to choose a target, find it and hold. */
const LEAST_TIME_LEFT_MS = 20 * SECOND_MS;

export interface PastCheckIn {
  noradId: number;
  atMs: number;
}

export interface SpotTarget extends Sighting {
  object: ObjectFacts;
  favourite: boolean;
  done: boolean;
}

export function isDoneThisPass(
  { object, orbit, observer }: { object: ObjectFacts; orbit: Orbit; observer: Observer },
  checkIns: PastCheckIn[],
  nowMs: number,
): boolean {
  return checkIns.some(
    ({ noradId, atMs }) =>
      noradId === object.noradId && nowMs - atMs < DAY_MS && staysUp(orbit, observer, atMs, nowMs),
  );
}

/** Visible objects earn the bonus, and the brightest are the easiest to find; after them, the highest. */
function compareTargets(a: SpotTarget, b: SpotTarget): number {
  return (
    Number(b.visible) - Number(a.visible) ||
    Number(b.favourite) - Number(a.favourite) ||
    (a.visible ? a.magnitude - b.magnitude : b.elevationDeg - a.elevationDeg)
  );
}

/** The best objects that are overhead, best first. Those done this pass come on top of the thirty. */
export function* listTargets(
  sky: Sky,
  favouriteRows: number[],
  checkIns: PastCheckIn[],
  readClock: () => number,
): SlicedWork<SpotTarget[]> {
  yield* catchUpSky(sky, readClock);
  yield;
  const { catalog, observer } = sky;
  const nowMs = readClock();
  const brightest = sky.survey.getState().brightest.map(({ row }) => row);
  const highest = listRowsNear(sky, [0, 0, 1], FROM_ZENITH_DEG, nowMs).slice(0, 2 * MOST_TARGETS);
  yield;

  const targets = [...new Set([...favouriteRows, ...brightest, ...highest])].flatMap((row) => {
    const sighting = sightRow(sky, row, nowMs);
    if (!sighting || !isOverhead(sighting.elevationDeg)) return [];
    const orbit = orbitAt(catalog, row)!;
    const later = lookAt(orbit, observer, nowMs + LEAST_TIME_LEFT_MS);
    if (!later || !isOverhead(later.elevationDeg)) return [];

    const object = factsAt(catalog, row);
    const done = isDoneThisPass({ object, orbit, observer }, checkIns, nowMs);
    return [{ ...sighting, object, favourite: favouriteRows.includes(row), done }];
  });
  const doneCount = targets.filter(({ done }) => done).length;
  return targets.sort(compareTargets).slice(0, MOST_TARGETS + doneCount);
}
