import { groupBy, keyBy } from "es-toolkit";

import type { Catalog } from "@/lib/catalog/catalog";
import { findObservedObject, type ObservedObject } from "@/lib/passes/passes";
import type { TimeFormat } from "@/lib/time-format";
import type { Observer } from "@skyglint/astro/geometry/frames";
import { listPasses } from "@skyglint/astro/passes/pass-list";
import { isAlwaysUp, type Pass, spanWithin } from "@skyglint/astro/passes/passes";
import { findSharedWindows } from "@skyglint/astro/passes/shared-windows";
import type { Span } from "@skyglint/astro/passes/spans";
import { DAY_MS, HOUR_MS, SECOND_MS } from "@skyglint/astro/time";

import type { PlannerFilters, PlannerSatellite } from "./planner";

export const WEEK_MS = 7 * DAY_MS;
/** The days that are searched at a time: the first alone, and never more than fit in a slice. */
const STAGES = [
  { fromDay: 0, toDay: 1 },
  { fromDay: 1, toDay: 4 },
  { fromDay: 4, toDay: 7 },
];
/** About the time that two stations need to swap call signs and locators. */
const MIN_SHARED_MS = 30 * SECOND_MS;

export interface WeekQuery {
  observer: Observer;
  /** With another station, the least height is ignored: distant contacts are made at the horizon. */
  other: Observer | null;
  fromMs: number;
  minPeakDeg: number;
}

/** A pass, or the part of one that another station shares. */
export interface RadioWindow extends Span {
  object: ObservedObject;
  pass: Pass;
  peakDeg: number;
  otherPeakDeg: number | null;
}

/** A window as the planner lists it. */
export interface TimetableEntry {
  window: RadioWindow;
  satellite: PlannerSatellite;
  /** The names of the other listed satellites that are up during it. */
  overlaps: string[];
}

export interface Timetable {
  alwaysUp: TimetableEntry[];
  /** Only those with a pass. `startMs` is when the day's first one starts, or now if that is up. */
  days: { startMs: number; entries: TimetableEntry[] }[];
}

type Hours = Pick<PlannerFilters, "fromHour" | "toHour">;

function listWindows(object: ObservedObject, pass: Pass, query: WeekQuery): RadioWindow[] {
  const { fromMs, toMs } = spanWithin(pass, { fromMs: query.fromMs, toMs: query.fromMs + WEEK_MS });
  if (!query.other) {
    return [{ object, pass, fromMs, toMs, peakDeg: pass.peakElevationDeg, otherPeakDeg: null }];
  }
  return findSharedWindows(object.orbit, query.observer, query.other, fromMs, toMs)
    .filter((shared) => shared.toMs - shared.fromMs >= MIN_SHARED_MS)
    .map(({ peakADeg, peakBDeg, ...span }) => ({
      ...span,
      object,
      pass,
      peakDeg: peakADeg,
      otherPeakDeg: peakBDeg,
    }));
}

function byStart(a: RadioWindow, b: RadioWindow): number {
  return a.fromMs - b.fromMs;
}

/** Seven days of windows, in order of starting. It yields the first day's as soon as it has them. */
export function* searchWeek(
  catalog: Catalog,
  noradIds: number[],
  query: WeekQuery,
): Generator<RadioWindow[] | void, RadioWindow[], void> {
  const { observer } = query;
  const minPeakDeg = query.other ? 0 : query.minPeakDeg;
  const objects = noradIds.flatMap((id) => findObservedObject(catalog, id, observer) ?? []);
  const searched = new Set(objects);
  let week: RadioWindow[] = [];
  for (const { fromDay, toDay } of STAGES) {
    const fromMs = query.fromMs + fromDay * DAY_MS;
    const stage = { fromMs, toMs: query.fromMs + toDay * DAY_MS, minPeakDeg };
    const isFirstDay = fromDay === 0;
    const found: RadioWindow[] = [];
    for (const object of searched) {
      yield;
      for (const pass of listPasses(object.orbit, observer, stage)) {
        // A pass that was already up belongs to the stage before.
        if (isFirstDay || (pass.riseMs ?? 0) >= fromMs)
          found.push(...listWindows(object, pass, query));
        if (isAlwaysUp(pass)) searched.delete(object);
      }
    }
    week = week.concat(found.sort(byStart));
    if (isFirstDay) yield week;
  }
  return week;
}

/** Asking Intl is too slow to do for each pass, and is needed only in a week when the clocks change. */
function prepareLocalTime(times: TimeFormat, nowMs: number): (timeMs: number) => number {
  const offsetMs = times.utcOffsetMs(nowMs);
  const isSteady = offsetMs === times.utcOffsetMs(nowMs + WEEK_MS);
  return (timeMs) => timeMs + (isSteady ? offsetMs : times.utcOffsetMs(timeMs));
}

function touchesHours(
  { fromHour, toHour }: Hours,
  localStartMs: number,
  lengthMs: number,
): boolean {
  const openMs = ((toHour - fromHour + 24) % 24 || 24) * HOUR_MS;
  const sinceOpeningMs = (localStartMs - fromHour * HOUR_MS) % DAY_MS;
  return sinceOpeningMs < openMs || sinceOpeningMs + lengthMs > DAY_MS;
}

/** One that is always up here can still rise and set for the other station. */
function lastsAllWeek({ window }: TimetableEntry): boolean {
  return isAlwaysUp(window.pass) && window.toMs - window.fromMs >= WEEK_MS;
}

function markOverlaps(entries: TimetableEntry[]): void {
  let up: TimetableEntry[] = [];
  for (const entry of entries) {
    up = up.filter(({ window }) => window.toMs > entry.window.fromMs);
    for (const earlier of up) {
      earlier.overlaps.push(entry.satellite.name);
      entry.overlaps.push(earlier.satellite.name);
    }
    up.push(entry);
  }
}

/** The windows of these satellites that are not over and fall within the hours, day by day. */
export function arrangeWeek(
  week: RadioWindow[],
  satellites: PlannerSatellite[],
  { hours, times, nowMs }: { hours: Hours; times: TimeFormat; nowMs: number },
): Timetable {
  const toLocalMs = prepareLocalTime(times, nowMs);
  const startMsOf = ({ window }: TimetableEntry): number => Math.max(window.fromMs, nowMs);
  const satellitesById = keyBy(satellites, ({ noradId }) => noradId);
  const entries = week.flatMap((window): TimetableEntry[] => {
    const satellite = satellitesById[window.object.noradId];
    return satellite && window.toMs > nowMs ? [{ window, satellite, overlaps: [] }] : [];
  });
  const passing = entries
    .filter((entry) => !lastsAllWeek(entry))
    .filter(({ window: { fromMs, toMs } }) =>
      touchesHours(hours, toLocalMs(fromMs), toMs - fromMs),
    );
  markOverlaps(passing);

  const byDay = groupBy(passing, (entry) => Math.floor(toLocalMs(startMsOf(entry)) / DAY_MS));
  return {
    alwaysUp: entries.filter(lastsAllWeek),
    days: Object.values(byDay).map((ofDay) => ({ startMs: startMsOf(ofDay[0]!), entries: ofDay })),
  };
}
