import { upperFirst } from "es-toolkit";

import { type Catalog, findRow } from "@/lib/catalog/catalog";
import { formatLaunchDate } from "@/lib/events/launches";
import { describeSighting, nameOfSighting } from "@/lib/passes/describe-sighting";
import { describePass } from "@/lib/passes/format";
import { routeOfPass, routeOfRadio } from "@/lib/passes/identity";
import { findObjectPass, type ObjectPass } from "@/lib/passes/passes";
import { type ObjectSighting, sightingOfPass } from "@/lib/passes/sightings";
import type { TimeFormat } from "@/lib/time-format";
import { FLOWN_STATUSES, isGoodToTheHour } from "@skyglint/api/events/launches";
import type { Observer } from "@skyglint/astro/geometry/frames";
import { spanOfPass } from "@skyglint/astro/passes/pass-list";
import { DAY_MS, MINUTE_MS } from "@skyglint/astro/time";

import type { NotificationRoute } from "./push";
import type { LaunchReminder, PassReminder, Reminder } from "./reminder-kinds";

/** Webcasts begin about then. */
export const LAUNCH_LEAD_MS = 15 * MINUTE_MS;
/** A launch that has missed its date usually has a new one within this time. */
const MAX_LAUNCH_OVERDUE_MS = 30 * DAY_MS;
/** From the rise to the peak, in low orbit. */
const HALF_PASS_MS = 5 * MINUTE_MS;

export interface ForecastInputs {
  catalog: Catalog | null;
  observer: Observer | undefined;
  times: TimeFormat;
  /** The user's choice, for passes. */
  leadMs: number;
  nowMs: number;
}

export interface Announcement {
  title: string;
  body: string;
  startMs: number;
  leadMs: number;
}

/** What a reminder's subject comes to, by the latest elements, place and news. */
export interface Forecast {
  url: NotificationRoute;
  /** "Today, 21:04". */
  when: string;
  /** The reminder is dropped then. */
  endMs: number;
  /** Null if there is nothing to announce, and "unknown" while that cannot be worked out. */
  announcement: Announcement | null | "unknown";
  /** Why it will not go off as the user expects. */
  problem?: string;
}

export function announceSighting(
  sighting: ObjectSighting,
  times: TimeFormat,
): Pick<Announcement, "title" | "body"> {
  return {
    title: `${nameOfSighting(sighting)} passes over`,
    body: `${upperFirst(describeSighting(sighting, times))}.`,
  };
}

function announcePass(
  { kind, countsFromRise }: PassReminder,
  pass: ObjectPass,
  { times, leadMs }: ForecastInputs,
): Announcement | null {
  const sighting = kind === "pass" ? sightingOfPass(pass) : null;
  const startMs = sighting && !countsFromRise ? sighting.fromMs : pass.riseMs;
  if (startMs === null) return null;
  if (sighting) return { ...announceSighting(sighting, times), startMs, leadMs };
  const path = describePass(pass, times);
  const body = kind === "radio" ? path : `It cannot be seen this time. ${path}`;
  return { title: `${pass.displayName} passes over`, body, startMs, leadMs };
}

function forecastPass(reminder: PassReminder, inputs: ForecastInputs): Forecast {
  const { kind, name, noradId, peakMs } = reminder;
  const { catalog, observer, times, leadMs, nowMs } = inputs;
  const url = kind === "radio" ? routeOfRadio(reminder) : routeOfPass(reminder);
  const asSet = { url, when: times.dayAndTime(peakMs, nowMs), endMs: peakMs };
  if (!catalog || !observer) return { ...asSet, announcement: "unknown" };

  if (findRow(catalog, noradId) === undefined) {
    const title = `${name} may pass over`;
    const body = `It was due at about ${times.time(peakMs)}, but Skyglint no longer has its orbit.`;
    const announcement = { title, body, startMs: peakMs - HALF_PASS_MS, leadMs };
    return { ...asSet, announcement, problem: "Unsure: its orbit has left the catalog" };
  }

  const pass = findObjectPass(catalog, reminder, observer);
  if (!pass) return { ...asSet, announcement: null, problem: "Paused: it does not rise here then" };
  const { fromMs, toMs } = spanOfPass(pass);
  const announcement = announcePass(reminder, pass, inputs);
  const when = times.dayAndTime(announcement?.startMs ?? fromMs, nowMs);
  return { url, when, endMs: toMs, announcement };
}

function findLaunchProblem({ status, precision }: LaunchReminder): string | undefined {
  if (status === "withdrawn") return "Paused: it is off the schedule";
  if (status === "hold") return "Paused: it is on hold";
  const isTimed = isGoodToTheHour(precision) && status !== "to_be_determined";
  return isTimed ? undefined : "Waiting for a time to be set";
}

function forecastLaunch(launch: LaunchReminder, { times, nowMs }: ForecastInputs): Forecast {
  const { id, name, date, precision, status, vehicle } = launch;
  const startMs = Date.parse(date);
  const hasFlown = FLOWN_STATUSES.some((flown) => flown === status);
  const problem = findLaunchProblem(launch);
  const liftoff = `${precision === "hour" ? "around" : "at"} ${times.time(startMs)}`;
  const body = `Its ${vehicle} is due to lift off ${liftoff}. Launches often slip, so tap for the latest.`;
  return {
    url: `/launch/${id}`,
    when: formatLaunchDate(launch, times),
    endMs: hasFlown ? nowMs : startMs + MAX_LAUNCH_OVERDUE_MS,
    announcement: problem
      ? null
      : { title: `${name} launches soon`, body, startMs, leadMs: LAUNCH_LEAD_MS },
    problem,
  };
}

export function forecastReminder(reminder: Reminder, inputs: ForecastInputs): Forecast {
  if (reminder.kind === "launch") return forecastLaunch(reminder, inputs);
  return forecastPass(reminder, inputs);
}
