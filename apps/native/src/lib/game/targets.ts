import { difference, differenceBy, intersection, orderBy, partition, union } from "es-toolkit";

import { elementsAt, factsAt, findRows, type ObjectFacts } from "@/lib/catalog/catalog";
import { isScorable } from "@/lib/catalog/own-catalog";
import { type ObservedObject, observedObjectAt } from "@/lib/passes/passes";
import { findSatellite, listRowsNear, type Sky, type SkySatellite } from "@/lib/sky/sky";
import { catchUpSky } from "@/lib/sky/snapshot";
import { findSun, MIN_FROM_SUN_DEG } from "@/lib/sky/visible-lights";
import type { SlicedWork } from "@/lib/slices";
import type { Collection } from "@skyglint/api/game/collection";
import { lookAt } from "@skyglint/astro/orbit/look";
import { staysUp } from "@skyglint/astro/passes/passes";
import { isOverhead, OVERHEAD_DEG } from "@skyglint/astro/pointing/scoring";
import { DAY_MS, SECOND_MS } from "@skyglint/astro/time";

import { toCatch } from "./catches";
import type { PastCheckIn } from "./check-ins";
import { findNeed, type Need } from "./progress";

const MAX_TARGETS = 30;
/** The list keeps its order until this share of its rows has gone. Then it is sorted again. */
const MAX_GONE_SHARE = 1 / 3;
/** Time enough to choose a target, find it and hold. */
const MIN_TIME_LEFT_MS = 20 * SECOND_MS;
/** At dusk there are dozens, which would otherwise bury what the collection needs. */
const MAX_LEADING_LIGHTS = 2;
const MAX_LEADING_NEEDS = 6;

/** What makes one player's list differ from another's. */
interface PlayerState {
  /** Favourites and the selected object, which are listed first. */
  pinnedRows: number[];
  checkIns: PastCheckIn[];
  /** Null for a guest, and until the phone has it. */
  collection: Collection | null;
}

export interface SpotTarget extends SkySatellite {
  object: ObjectFacts;
  /** What the collection would gain by it, in words. */
  reason: string | undefined;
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

/** Visible (for the bonus), then new to the collection, then brightest, then highest. */
function compareTargets(a: SpotTarget, b: SpotTarget): number {
  return (
    Number(b.visible) - Number(a.visible) ||
    Number(Boolean(b.reason)) - Number(Boolean(a.reason)) ||
    (a.visible ? a.magnitude - b.magnitude : Number(b.object.bright) - Number(a.object.bright)) ||
    b.elevationDeg - a.elevationDeg
  );
}

function findNeedOf(
  sky: Sky,
  satellite: SkySatellite,
  collection: Collection,
  atMs: number,
): Need | undefined {
  const { catalog, observer } = sky;
  const { row, elevationDeg, visible } = satellite;
  const now = { atMs, lonDeg: observer.lonDeg, elevationDeg, visible };
  return findNeed(
    collection,
    toCatch(catalog, factsAt(catalog, row), elementsAt(catalog, row)!, now),
  );
}

function explainTarget(
  sky: Sky,
  satellite: SkySatellite,
  collection: Collection,
  nowMs: number,
): string | undefined {
  const need = findNeedOf(sky, satellite, collection, nowMs);
  if (need) return need.reason;
  return collection.noradIds.includes(sky.catalog.noradId[satellite.row]!)
    ? undefined
    : "New to you";
}

/** Null unless it can be checked in now, and for a little longer. */
function toTarget(sky: Sky, row: number, player: PlayerState, nowMs: number): SpotTarget | null {
  const satellite = findSatellite(sky, row, nowMs);
  if (!satellite || !isOverhead(satellite.elevationDeg)) return null;
  const object = observedObjectAt(sky.catalog, row, sky.observer)!;
  if (!isScorable(sky.catalog, object.noradId)) return null;
  const later = lookAt(object.orbit, sky.observer, nowMs + MIN_TIME_LEFT_MS);
  if (!later || !isOverhead(later.elevationDeg)) return null;

  const { checkIns, collection } = player;
  const reason = collection ? explainTarget(sky, satellite, collection, nowMs) : undefined;
  const done = isDoneThisPass(object, checkIns, nowMs);
  return { ...satellite, object, reason, done, gone: false };
}

/** The first of these rows to meet each of the collection's most pressing needs. */
function* findNeededRows(
  sky: Sky,
  rows: number[],
  player: PlayerState,
  readClock: () => number,
): SlicedWork<number[]> {
  const { collection } = player;
  if (!collection) return [];
  const byReason = new Map<string, Need & { row: number }>();
  for (const row of rows) {
    yield;
    const nowMs = readClock();
    const satellite = findSatellite(sky, row, nowMs);
    const need = satellite && findNeedOf(sky, satellite, collection, nowMs);
    if (!need || byReason.has(need.reason)) continue;
    if (toTarget(sky, row, player, nowMs)?.done === false)
      byReason.set(need.reason, { ...need, row });
  }
  const needs = orderBy([...byReason.values()], ["priority"], ["desc"]);
  return needs.slice(0, MAX_LEADING_NEEDS).map(({ row }) => row);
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

/** The best objects overhead. A new list leads with the pinned, the brightest and the most needed. */
export function* listTargets(
  sky: Sky,
  player: PlayerState,
  readClock: () => number,
  showing: SpotTarget[] = [],
): SlicedWork<SpotTarget[]> {
  yield* catchUpSky(sky, readClock);
  yield;
  const { catalog } = sky;
  const sun = findSun(sky, readClock());
  const nearSun = sun ? listRowsNear(sky, sun, MIN_FROM_SUN_DEG, readClock()) : [];
  yield;
  const lights = sky.snapshot.getState().brightest.map(({ row }) => row);
  const overhead = difference(
    listRowsNear(sky, [0, 0, 1], 90 - OVERHEAD_DEG, readClock()),
    nearSun,
  );
  const brightest = intersection(lights, overhead).slice(0, MAX_TARGETS);
  yield;
  const needed = yield* findNeededRows(sky, union(brightest, overhead), player, readClock);

  // A few dozen of the thousands overhead, since running SGP4 on all would drop frames.
  const highestOrBright = overhead.filter((row, rank) => rank < MAX_TARGETS || catalog.bright[row]);
  const shortlist = union(findRows(catalog, showing.map(idOf)), [...brightest, ...highestOrBright]);
  const leading = union(player.pinnedRows, [...brightest.slice(0, MAX_LEADING_LIGHTS), ...needed]);
  yield;
  const nowMs = readClock();
  const toTargets = (rows: number[]): SpotTarget[] =>
    difference(rows, nearSun).flatMap((row) => toTarget(sky, row, player, nowMs) ?? []);
  const rest = toTargets(difference(shortlist, leading)).sort(compareTargets);
  return arrangeTargets([...toTargets(leading), ...rest], showing);
}
