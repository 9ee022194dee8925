// A night goes by the noon before it, by the Sun, so that polar nights have a start and an end too.
import { range } from "es-toolkit";

import type { TimeFormat } from "@/lib/time-format";
import type { Observer } from "@skyglint/astro/geometry/frames";
import { findDarkSpans, isDark } from "@skyglint/astro/light/visibility";
import type { Span } from "@skyglint/astro/passes/spans";
import { DAY_MS, HOUR_MS } from "@skyglint/astro/time";

import { SIGHTING_WINDOW_MS } from "./sightings";

/** The Sun is at its lowest within half an hour of mean midnight, so by now it is rising. */
const NOON_TO_MORNING_MS = 12.5 * HOUR_MS;
/** No place's own clocks are further from the Sun, but UTC can be. */
const MAX_CLOCK_LEAD_MS = 3.5 * HOUR_MS;
const MAX_POLAR_DAY_MS = 220 * DAY_MS;

/** That of the night under way, or after dawn that of the night to come. */
export function findFirstNoonMs(observer: Observer, nowMs: number): number {
  const noonOfDayMs = DAY_MS / 2 - Math.round((observer.lonDeg / 360) * DAY_MS);
  const sinceNoonMs = (nowMs - noonOfDayMs) % DAY_MS;
  const hasDawned = sinceNoonMs > NOON_TO_MORNING_MS && !isDark(observer, nowMs);
  return nowMs - sinceNoonMs + (hasDawned ? DAY_MS : 0);
}

/** Of each night in the sighting window. */
export function listNoonsMs(firstNoonMs: number): number[] {
  return range(firstNoonMs, firstNoonMs + SIGHTING_WINDOW_MS, DAY_MS);
}

/** From dusk to dawn. Null if it does not get dark. */
export function findDarkHours(observer: Observer, noonMs: number): Span | null {
  const spans = findDarkSpans(observer, { fromMs: noonMs, toMs: noonMs + DAY_MS });
  const first = spans[0];
  return first ? { fromMs: first.fromMs, toMs: spans[spans.length - 1]!.toMs } : null;
}

/** The noon before the first dark night after a polar day. */
export function findEndOfPolarDayMs(observer: Observer, noonMs: number): number {
  const noonsMs = range(noonMs, noonMs + MAX_POLAR_DAY_MS, DAY_MS);
  return noonsMs.find((laterMs) => isDark(observer, laterMs + DAY_MS / 2))!;
}

/** Where evening ends and morning begins: by the clock, if that keeps to the Sun at all. */
export function findMidnightMs(noonMs: number, times: TimeFormat): number {
  const solarMs = noonMs + DAY_MS / 2;
  const offsetMs = times.utcOffsetMs(solarMs);
  const clockMs = Math.round((solarMs + offsetMs) / DAY_MS) * DAY_MS - offsetMs;
  return Math.abs(clockMs - solarMs) <= MAX_CLOCK_LEAD_MS ? clockMs : solarMs;
}

/** As a title and for the end of a sentence: "Tonight" and "tonight", "Tue 5 Jan" and "on Tue 5 Jan". */
export function nameNight(
  noonMs: number,
  times: TimeFormat,
  nowMs: number,
): { title: string; phrase: string } {
  const nightsAhead = Math.ceil((findMidnightMs(noonMs, times) - nowMs) / DAY_MS);
  const near = ["This morning", "Tonight", "Tomorrow night"][nightsAhead];
  const title = near ?? times.day(noonMs, nowMs);
  return { title, phrase: near?.toLowerCase() ?? `on ${title}` };
}

/** For a time in a night: "This evening", "Tomorrow morning" or "Tue 5 Jan, morning". */
export function nameHalfOfNight(
  timeMs: number,
  noonMs: number,
  times: TimeFormat,
  nowMs: number,
): string {
  const half = timeMs < findMidnightMs(noonMs, times) ? "evening" : "morning";
  const near = ["This", "Tomorrow"][times.dayNumber(timeMs) - times.dayNumber(nowMs)];
  return near ? `${near} ${half}` : `${times.day(timeMs, nowMs)}, ${half}`;
}
