import { difference, differenceBy, partition, union } from "es-toolkit";

import { factsAt, findRows, type ObjectFacts, orbitAt } from "@/lib/catalog/catalog";
import { listRowsNear, type SkySatellite, findSatellite, type Sky } from "@/lib/sky/sky";
import { catchUpSky } from "@/lib/sky/snapshot";
import { findSun, MIN_FROM_SUN_DEG } from "@/lib/sky/visible-lights";
import type { SlicedWork } from "@/lib/slices";
import type { Observer } from "@skyglint/astro/geometry/frames";
import { lookAt } from "@skyglint/astro/orbit/look";
import type { Orbit } from "@skyglint/astro/orbit/orbit";
import { staysUp } from "@skyglint/astro/passes/passes";
import { isOverhead, OVERHEAD_DEG } from "@skyglint/astro/pointing/scoring";
import { DAY_MS, SECOND_MS } from "@skyglint/astro/time";

import type { PastCheckIn } from "./check-ins";

const MOST_TARGETS = 30;
/** With more of its rows gone than this, a list is of more use made afresh than kept steady. */
const MAX_GONE_SHARE = 1 / 3;
/** Time enough to choose a target, find it and hold. */
const LEAST_TIME_LEFT_MS = 20 * SECOND_MS;

export interface SpotTarget extends SkySatellite {
  object: ObjectFacts;
  wanted: boolean;
  done: boolean;
  /** It has sunk, or come near the Sun, since it was listed. */
  gone: boolean;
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
function shortlistRows(sky: Sky, barredRows: number[], nowMs: number): number[] {
  const brightest = sky.snapshot.getState().brightest.slice(0, MOST_TARGETS);
  const overhead = listRowsNear(sky, [0, 0, 1], 90 - OVERHEAD_DEG, nowMs);
  const highestAndWellKnown = difference(overhead, barredRows).filter(
    (row, place) => place < MOST_TARGETS || sky.catalog.bright[row],
  );
  return [...brightest.map(({ row }) => row), ...highestAndWellKnown];
}

function idOf({ object }: SpotTarget): number {
  return object.noradId;
}

/** Rows that are showing keep their places, so that none moves from under a finger. Done ones go last. */
function arrangeTargets(ranked: SpotTarget[], showing: SpotTarget[]): SpotTarget[] {
  const byId = new Map(ranked.map((target) => [idOf(target), target]));
  const updated = showing.map((shown) => byId.get(idOf(shown)) ?? { ...shown, gone: true });
  const goneCount = updated.filter(({ gone }) => gone).length;
  const kept = goneCount > updated.length * MAX_GONE_SHARE ? [] : updated;
  const [done, open] = partition(
    [...kept, ...differenceBy(ranked, kept, idOf)],
    (target) => target.done,
  );
  const rowCount = MOST_TARGETS + open.filter(({ gone }) => gone).length;
  return [...open.slice(0, rowCount), ...done];
}

/** The best objects overhead. A new list has the best first, led by `wantedRows`, such as favourites. */
export function* listTargets(
  sky: Sky,
  wantedRows: number[],
  checkIns: PastCheckIn[],
  readClock: () => number,
  showing: SpotTarget[] = [],
): SlicedWork<SpotTarget[]> {
  yield* catchUpSky(sky, readClock);
  yield;
  const { catalog, observer } = sky;
  const nowMs = readClock();
  const sun = findSun(sky, nowMs);
  const rowsNearSun = sun ? listRowsNear(sky, sun, MIN_FROM_SUN_DEG, nowMs) : [];
  yield;
  const shownRows = findRows(catalog, showing.map(idOf));
  const shortlist = shortlistRows(sky, rowsNearSun, nowMs);
  const rows = difference(union([...wantedRows, ...shownRows], shortlist), rowsNearSun);
  yield;

  const targets = rows.flatMap((row) => {
    const satellite = findSatellite(sky, row, nowMs);
    if (!satellite || !isOverhead(satellite.elevationDeg)) return [];
    const orbit = orbitAt(catalog, row)!;
    const later = lookAt(orbit, observer, nowMs + LEAST_TIME_LEFT_MS);
    if (!later || !isOverhead(later.elevationDeg)) return [];

    const object = factsAt(catalog, row);
    const done = isDoneThisPass({ object, orbit, observer }, checkIns, nowMs);
    return [{ ...satellite, object, wanted: wantedRows.includes(row), done, gone: false }];
  });
  return arrangeTargets(targets.sort(compareTargets), showing);
}
