import { union } from "es-toolkit";

import type { Observer } from "@skyglint/astro/frames";
import { lookAt } from "@skyglint/astro/look";
import type { Orbit } from "@skyglint/astro/orbit";
import { staysUp } from "@skyglint/astro/passes";
import { isOverhead, OVERHEAD_DEG } from "@skyglint/astro/scoring";
import { DAY_MS, SECOND_MS } from "@skyglint/astro/time";

import { factsAt, type ObjectFacts, orbitAt } from "../catalog/catalog";
import { listRowsNear, type Sighting, sightRow, type Sky } from "../sky/sky";
import { catchUpSky } from "../sky/survey";
import type { SlicedWork } from "../slices";

const MOST_TARGETS = 30;
/** Time enough to choose a target, find it and hold. */
const LEAST_TIME_LEFT_MS = 20 * SECOND_MS;

export interface PastCheckIn {
  noradId: number;
  atMs: number;
}

export interface SpotTarget extends Sighting {
  object: ObjectFacts;
  wanted: boolean;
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

/** Visible objects earn the bonus, and the brightest are the easiest to find. Then the well known, and the highest. */
function compareTargets(a: SpotTarget, b: SpotTarget): number {
  return (
    Number(b.wanted) - Number(a.wanted) ||
    Number(b.visible) - Number(a.visible) ||
    (a.visible ? a.magnitude - b.magnitude : Number(b.object.bright) - Number(a.object.bright)) ||
    b.elevationDeg - a.elevationDeg
  );
}

/** A few dozen of the thousands overhead, since looking at each closely would hold up the screen. */
function shortlistRows(sky: Sky, nowMs: number): number[] {
  const brightest = sky.survey.getState().brightest.slice(0, MOST_TARGETS);
  const highestAndWellKnown = listRowsNear(sky, [0, 0, 1], 90 - OVERHEAD_DEG, nowMs).filter(
    (row, place) => place < MOST_TARGETS || sky.catalog.bright[row],
  );
  return [...brightest.map(({ row }) => row), ...highestAndWellKnown];
}

/** The best objects overhead, best first. `wantedRows`, such as favourites, lead the list. */
export function* listTargets(
  sky: Sky,
  wantedRows: number[],
  checkIns: PastCheckIn[],
  readClock: () => number,
): SlicedWork<SpotTarget[]> {
  yield* catchUpSky(sky, readClock);
  yield;
  const { catalog, observer } = sky;
  const nowMs = readClock();
  const rows = union(wantedRows, shortlistRows(sky, nowMs));
  yield;

  const targets = rows.flatMap((row) => {
    const sighting = sightRow(sky, row, nowMs);
    if (!sighting || !isOverhead(sighting.elevationDeg)) return [];
    const orbit = orbitAt(catalog, row)!;
    const later = lookAt(orbit, observer, nowMs + LEAST_TIME_LEFT_MS);
    if (!later || !isOverhead(later.elevationDeg)) return [];

    const object = factsAt(catalog, row);
    const done = isDoneThisPass({ object, orbit, observer }, checkIns, nowMs);
    return [{ ...sighting, object, wanted: wantedRows.includes(row), done }];
  });
  return targets.sort(compareTargets).slice(0, MOST_TARGETS);
}
