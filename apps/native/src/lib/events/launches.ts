import { type TimeFormat, UTC_FORMAT } from "@/lib/time-format";
import {
  isGoodToTheHour,
  type LaunchSummary,
  PLANNED_STATUSES,
} from "@skyglint/api/events/launches";

const ORDINALS = ["First", "Second", "Third", "Fourth"];

function isPlanned({ status }: Pick<LaunchSummary, "status">): boolean {
  return PLANNED_STATUSES.some((planned) => planned === status);
}

/** Only a firm launch gets a countdown. */
export function isFirm({
  status,
  precision,
}: Pick<LaunchSummary, "status" | "precision">): boolean {
  return status === "go" && isGoodToTheHour(precision);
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

export function explainNoObjects(launch: Pick<LaunchSummary, "status">): string {
  if (launch.status === "failure") return "Nothing from this launch was catalogued in orbit.";
  if (launch.status === "withdrawn" || isPlanned(launch)) {
    return "Its objects will be listed here once it has flown.";
  }
  return "None has been catalogued. New objects usually appear about five days after liftoff.";
}
