import { difference, differenceBy, partition, union } from "es-toolkit";

import { findRows, type ObjectFacts } from "@/lib/catalog/catalog";
import { type ObservedObject, observedObjectAt } from "@/lib/passes/passes";
import { findSatellite, listRowsNear, type Sky, type SkySatellite } from "@/lib/sky/sky";
import { catchUpSky } from "@/lib/sky/snapshot";
import { findSun, MIN_FROM_SUN_DEG } from "@/lib/sky/visible-lights";
import type { SlicedWork } from "@/lib/slices";
import { lookAt } from "@skyglint/astro/orbit/look";
import { staysUp } from "@skyglint/astro/passes/passes";
import { isOverhead, OVERHEAD_DEG } from "@skyglint/astro/pointing/scoring";
import { DAY_MS, SECOND_MS } from "@skyglint/astro/time";

import type { PastCheckIn } from "./check-ins";

const MAX_TARGETS = 30;
/** The list keeps its order until this share of its rows has gone. Then it is sorted again. */
const MAX_GONE_SHARE = 1 / 3;
/** Time enough to choose a target, find it and hold. */
const MIN_TIME_LEFT_MS = 20 * SECOND_MS;

export interface SpotTarget extends SkySatellite {
  object: ObjectFacts;
  /** A favourite or the selected object, which is listed first. */
  pinned: boolean;
  /** Already checked in during this pass. */
  done: boolean;
  /** It has sunk, or come near the Sun, since it was listed. */
  gone: boolean;
}

export function isDoneThisPass(
  { noradId, orbit, observer }: ObservedObject,
  checkIns: PastCheckIn[],
  nowMs: number,
): boolean {
  return checkIns
    .filter((checkIn) => checkIn.noradId === noradId)
    .some(({ atMs }) => nowMs - atMs < DAY_MS && staysUp(orbit, observer, atMs, nowMs));
}

/** Pinned, then visible (for the bonus) by brightness, then on the bright list, then highest. */
function compareTargets(a: SpotTarget, b: SpotTarget): number {
  return (
    Number(b.pinned) - Number(a.pinned) ||
    Number(b.visible) - Number(a.visible) ||
    (a.visible ? a.magnitude - b.magnitude : Number(b.object.bright) - Number(a.object.bright)) ||
    b.elevationDeg - a.elevationDeg
  );
}

/** A few dozen of the thousands overhead, since running SGP4 on all would drop frames. */
function shortlistRows(sky: Sky, excludedRows: number[], nowMs: number): number[] {
  const brightest = sky.snapshot.getState().brightest.slice(0, MAX_TARGETS);
  const overhead = listRowsNear(sky, [0, 0, 1], 90 - OVERHEAD_DEG, nowMs);
  const highestOrBright = difference(overhead, excludedRows).filter(
    (row, rank) => rank < MAX_TARGETS || sky.catalog.bright[row],
  );
  return [...brightest.map(({ row }) => row), ...highestOrBright];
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
  const rowCount = MAX_TARGETS + open.filter(({ gone }) => gone).length;
  return [...open.slice(0, rowCount), ...done];
}

/** The best objects overhead. A new list has the best first, led by `pinnedRows`, such as favourites. */
export function* listTargets(
  sky: Sky,
  pinnedRows: number[],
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
  const rows = difference(union([...pinnedRows, ...shownRows], shortlist), rowsNearSun);
  yield;

  const targets = rows.flatMap((row) => {
    const satellite = findSatellite(sky, row, nowMs);
    if (!satellite || !isOverhead(satellite.elevationDeg)) return [];
    const object = observedObjectAt(catalog, row, observer)!;
    const later = lookAt(object.orbit, observer, nowMs + MIN_TIME_LEFT_MS);
    if (!later || !isOverhead(later.elevationDeg)) return [];

    const done = isDoneThisPass(object, checkIns, nowMs);
    return [{ ...satellite, object, pinned: pinnedRows.includes(row), done, gone: false }];
  });
  return arrangeTargets(targets.sort(compareTargets), showing);
}
