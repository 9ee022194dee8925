import { compact, upperFirst } from "es-toolkit";

import type { Catalog } from "@/lib/catalog/catalog";
import { describeViewpoint, formatTransitTime, warnOfSun } from "@/lib/events/describe-transit";
import { formatLaunchDate, hasFlown } from "@/lib/events/launches";
import { findObjectTransit, routeOfTransit } from "@/lib/events/transits";
import { describeSighting, explainUnseen, nameOfSighting } from "@/lib/passes/describe-sighting";
import { describePass } from "@/lib/passes/format";
import { routeOfPass, routeOfRadio } from "@/lib/passes/identity";
import { findObjectPass, type ObjectPass } from "@/lib/passes/passes";
import { nakedEyeSightingOf, type ObjectSighting } from "@/lib/passes/sightings";
import { addFollowers } from "@/lib/passes/train-sightings";
import type { SlicedWork } from "@/lib/slices";
import type { TimeFormat } from "@/lib/time-format";
import { isGoodToTheHour } from "@skyglint/api/events/launches";
import type { Observer } from "@skyglint/astro/geometry/frames";
import { spanOfPass } from "@skyglint/astro/passes/pass-list";
import { DAY_MS, MINUTE_MS } from "@skyglint/astro/time";

import type { NotificationRoute } from "./push";
import {
  hasLeftCatalog,
  type LaunchReminder,
  type PassReminder,
  type Reminder,
  type TransitReminder,
} from "./reminder-kinds";

/** Webcasts begin about then. */
export const LAUNCH_LEAD_MS = 15 * MINUTE_MS;
/** A launch that has missed its date usually has a new one within this time. */
const MAX_LAUNCH_OVERDUE_MS = 30 * DAY_MS;
/** From the rise to the peak, in low orbit. */
const HALF_PASS_MS = 5 * MINUTE_MS;
/** A transit needs a camera set up, after a drive on roads that wind. */
const SET_UP_MS = 30 * MINUTE_MS;
const TRAVEL_MS_PER_KM = 1.5 * MINUTE_MS;

interface ForecastInputs {
  catalog: Catalog | null;
  observer: Observer | undefined;
  times: TimeFormat;
  /** A train's fainter satellites are not counted. */
  maxMagnitude: number;
  /** The user's choice, for passes. */
  leadMs: number;
  nowMs: number;
}

interface Announcement {
  title: string;
  body: string;
  startMs: number;
  leadMs: number;
}

/** What a reminder's subject comes to, by the latest elements, place and news. */
export interface ReminderForecast {
  name: string;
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

/** When it is too late for the whole lead, a notification keeps its time, or goes off at the start. */
export function chooseDueMs(
  previousMs: number | null,
  { startMs, leadMs }: Pick<Announcement, "startMs" | "leadMs">,
  nowMs: number,
): number | null {
  const choicesMs = [startMs - leadMs, Math.min(previousMs ?? startMs, startMs)];
  return choicesMs.find((timeMs) => timeMs > nowMs) ?? null;
}

function announceRise(
  { kind }: PassReminder,
  pass: ObjectPass,
  times: TimeFormat,
): Pick<Announcement, "title" | "body"> {
  const path = describePass(pass, times);
  return {
    title: `${pass.displayName} passes over`,
    body: kind === "radio" ? path : `Not visible. ${explainUnseen(pass).sentence} ${path}`,
  };
}

function* forecastPass(
  reminder: PassReminder,
  inputs: ForecastInputs,
): SlicedWork<ReminderForecast> {
  const { kind, name, peakMs, countsFromRise } = reminder;
  const { catalog, observer, times, maxMagnitude, leadMs, nowMs } = inputs;
  const url = kind === "radio" ? routeOfRadio(reminder) : routeOfPass(reminder);
  const asSet = { name, url, when: times.dayAndTime(peakMs, nowMs), endMs: peakMs };
  if (!catalog || !observer) return { ...asSet, announcement: "unknown" };

  if (hasLeftCatalog(reminder, catalog)) {
    const title = `${name} may pass over`;
    const body = `It was due at about ${times.time(peakMs)}, but Skyglint no longer has its orbit.`;
    const announcement = { title, body, startMs: peakMs - HALF_PASS_MS, leadMs };
    return { ...asSet, url: "/tonight", announcement, problem: "Its orbit is no longer known" };
  }

  const pass = findObjectPass(catalog, reminder, observer);
  if (!pass) return { ...asSet, announcement: null, problem: "Paused: it does not rise here then" };
  const alone = kind === "pass" ? nakedEyeSightingOf(pass) : null;
  const sighting = alone && (yield* addFollowers(catalog, alone, maxMagnitude));
  const words = sighting ? announceSighting(sighting, times) : announceRise(reminder, pass, times);
  const startMs = sighting && !countsFromRise ? sighting.fromMs : spanOfPass(pass).fromMs;
  return {
    name: sighting ? nameOfSighting(sighting) : pass.displayName,
    url,
    when: times.dayAndTime(startMs, nowMs),
    endMs: spanOfPass(pass).toMs,
    announcement: pass.riseMs === null ? null : { ...words, startMs, leadMs },
  };
}

function forecastTransit(reminder: TransitReminder, inputs: ForecastInputs): ReminderForecast {
  const { catalog, observer, times, nowMs } = inputs;
  const transit = catalog && observer && findObjectTransit(catalog, reminder, observer);
  const { atMs } = transit ?? reminder;
  const { name } = reminder;
  const listed = {
    name,
    url: routeOfTransit(reminder),
    when: times.dayAndTime(atMs, nowMs),
    endMs: atMs,
  };
  if (!catalog || !observer) return { ...listed, announcement: "unknown" };
  if (!transit)
    return { ...listed, announcement: null, problem: "Paused: not seen from near here" };

  const where = `At ${formatTransitTime(transit, times)}, from ${describeViewpoint(transit)}.`;
  const body = compact([where, warnOfSun(transit)]).join(" ");
  const leadMs = SET_UP_MS + Math.ceil(transit.distanceKm) * TRAVEL_MS_PER_KM;
  return { ...listed, announcement: { title: name, body, startMs: atMs, leadMs } };
}

function findLaunchProblem({ status, precision }: LaunchReminder): string | undefined {
  if (status === "withdrawn") return "Paused: it is off the schedule";
  if (status === "hold") return "Paused: it is on hold";
  const isTimed = isGoodToTheHour(precision) && status !== "to_be_determined";
  return isTimed ? undefined : "Waiting for a time to be set";
}

function forecastLaunch(
  launch: LaunchReminder,
  { times, nowMs }: ForecastInputs,
): ReminderForecast {
  const { id, name, date, precision, vehicle } = launch;
  const startMs = Date.parse(date);
  const problem = findLaunchProblem(launch);
  const liftoff = `${precision === "hour" ? "around" : "at"} ${times.time(startMs)}`;
  const body = `Its ${vehicle} is due to lift off ${liftoff}. Launches often slip, so tap for the latest.`;
  return {
    name,
    url: `/launch/${id}`,
    when: formatLaunchDate(launch, times),
    endMs: hasFlown(launch) ? nowMs : startMs + MAX_LAUNCH_OVERDUE_MS,
    announcement: problem
      ? null
      : { title: `${name} launches soon`, body, startMs, leadMs: LAUNCH_LEAD_MS },
    problem,
  };
}

export function* forecastReminder(
  reminder: Reminder,
  inputs: ForecastInputs,
): SlicedWork<ReminderForecast> {
  if (reminder.kind === "launch") return forecastLaunch(reminder, inputs);
  if (reminder.kind === "transit") return forecastTransit(reminder, inputs);
  return yield* forecastPass(reminder, inputs);
}
