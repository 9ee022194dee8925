import { compact, upperFirst } from "es-toolkit";

import { type TimeFormat, UTC_FORMAT } from "@/lib/time-format";
import {
  type DatePrecision,
  FLOWN_STATUSES,
  isGoodToTheHour,
  type Launch,
  type LaunchSummary,
} from "@skyglint/api/events/launches";
import { DAY_MS } from "@skyglint/astro/time";

const ORDINALS = ["First", "Second", "Third", "Fourth"];
/** Nearer than this, a day and month leave no doubt of the year. */
const MAX_YEARLESS_MS = 180 * DAY_MS;

/** A date as a small line over a large one. */
interface DateBlock {
  caption: string;
  figure: string;
  /** Whether the day is known. */
  isDay: boolean;
}

export function hasFlown({ status }: Pick<LaunchSummary, "status">): boolean {
  return FLOWN_STATUSES.some((flown) => flown === status);
}

export function mayBeInOrbit(launch: Launch): boolean {
  return launch.objectIds.length > 0 || (hasFlown(launch) && launch.status !== "failure");
}

function isGoodToTheDay(precision: DatePrecision): boolean {
  return isGoodToTheHour(precision) || precision === "day";
}

/** Only a firm launch gets a countdown. */
export function isFirm({
  status,
  precision,
}: Pick<LaunchSummary, "status" | "precision">): boolean {
  return status === "go" && isGoodToTheHour(precision);
}

/** Nearly every launch succeeds, a countdown means Go, and a vague date is plainly tentative. */
export function hasUsualStatus(launch: Pick<LaunchSummary, "status" | "precision">): boolean {
  const { status, precision } = launch;
  return (
    status === "success" ||
    isFirm(launch) ||
    (status === "to_be_determined" && !isGoodToTheDay(precision))
  );
}

/** Only as precise as the date is. One with no time is midnight in UTC, so it is shown in UTC. */
export function formatLaunchDate(
  { date, precision }: Pick<LaunchSummary, "date" | "precision">,
  format: TimeFormat,
): string {
  const timeMs = Date.parse(date);
  const year = new Date(timeMs).getUTCFullYear();
  const month = new Date(timeMs).getUTCMonth();
  switch (precision) {
    case "second":
    case "minute":
      return format.dateAndTime(timeMs);
    case "hour":
      return `${format.date(timeMs)}, around ${format.time(timeMs)}`;
    case "day":
      return UTC_FORMAT.date(timeMs);
    case "week":
      return `Week of ${UTC_FORMAT.date(timeMs)}`;
    case "month":
      return UTC_FORMAT.month(timeMs);
    case "quarter":
      return `${ORDINALS[Math.floor(month / 3)]} quarter of ${year}`;
    case "half_year":
      return `${ORDINALS[Math.floor(month / 6)]} half of ${year}`;
    case "year":
      return `During ${year}`;
    case "fiscal_year":
      return `Fiscal year ${year}`;
    case "decade":
      return `During the ${Math.floor(year / 10) * 10}s`;
    // A newer server may have more.
    default:
      return `Around ${UTC_FORMAT.month(timeMs)}`;
  }
}

function toDayBlock(timeMs: number, format: TimeFormat): DateBlock {
  const day = new Date(timeMs + format.utcOffsetMs(timeMs)).getUTCDate();
  return { caption: format.shortMonth(timeMs), figure: String(day), isDay: true };
}

function toPeriodBlock(caption: string, figure: string): DateBlock {
  return { caption, figure, isDay: false };
}

/** Like `formatLaunchDate`, it shows no more of the date than is known. */
export function toDateBlock(
  { date, precision }: Pick<LaunchSummary, "date" | "precision">,
  format: TimeFormat,
): DateBlock {
  const timeMs = Date.parse(date);
  if (isGoodToTheHour(precision)) return toDayBlock(timeMs, format);

  const day = toDayBlock(timeMs, UTC_FORMAT);
  const year = date.slice(0, 4);
  const month = new Date(timeMs).getUTCMonth();
  switch (precision) {
    case "day":
      return day;
    case "week":
      return toPeriodBlock(day.caption, `~${day.figure}`);
    case "quarter":
      return toPeriodBlock(year, `Q${Math.floor(month / 3) + 1}`);
    case "half_year":
      return toPeriodBlock(year, `H${Math.floor(month / 6) + 1}`);
    case "year":
      return toPeriodBlock("In", year);
    case "fiscal_year":
      return toPeriodBlock("Fiscal", year);
    case "decade":
      return toPeriodBlock("In the", `’${year[2]}0s`);
    default:
      return toPeriodBlock(year, day.caption);
  }
}

/** What the block of a known day leaves out: the time, and the year if that is in doubt. */
export function formatBesideBlock(
  { date, precision }: Pick<LaunchSummary, "date" | "precision">,
  format: TimeFormat,
  nowMs: number,
): string {
  if (!isGoodToTheDay(precision)) return "";
  const timeMs = Date.parse(date);
  const isTimed = isGoodToTheHour(precision);
  const year = new Date(timeMs + (isTimed ? format.utcOffsetMs(timeMs) : 0)).getUTCFullYear();
  const time = `${precision === "hour" ? "around " : ""}${format.time(timeMs)}`;
  const parts = [Math.abs(timeMs - nowMs) > MAX_YEARLESS_MS && year, isTimed && time];
  return upperFirst(compact(parts).join(", "));
}
