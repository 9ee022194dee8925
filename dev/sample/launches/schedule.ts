import { createHash } from "node:crypto";

import { nameLaunchSite } from "@skyglint/api/catalog/launch-sites";
import type { DatePrecision, LaunchStatus } from "@skyglint/api/events/launches";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@skyglint/astro/time";
import type { LibraryLaunch } from "@skyglint/feeds/launch-library";

import { type MissionName, MISSIONS } from "./missions";
import type { PastLaunch } from "./past";
import { SITE_COORDINATES } from "./sites";

export type ScheduledLaunch = Pick<LibraryLaunch, "name" | "date"> & Partial<LibraryLaunch>;

const FLIGHT_MS = 15 * MINUTE_MS;

/** A UUID that stays the same from run to run. */
export function toLaunchId(name: string): string {
  const hex = createHash("md5").update(name).digest("hex");
  return hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-");
}

/** Launches at every precision and with every status, placed around `start`. */
export function createSchedule(start: Date, pastLaunches: PastLaunch[]): ScheduledLaunch[] {
  const after = (count: number, unitMs: number): Date =>
    new Date((Math.floor(start.getTime() / unitMs) + count) * unitMs);
  /** The last day of the next period of so many months, which is how a placeholder is dated. */
  const endOfNext = (months: number): Date => {
    const periods = Math.floor(start.getUTCMonth() / months) + 2;
    return new Date(Date.UTC(start.getUTCFullYear(), periods * months, 0));
  };
  const endOfNextDecade = new Date(
    Date.UTC(Math.floor(start.getUTCFullYear() / 10) * 10 + 20, 0, 0),
  );

  const plans: [MissionName, Date, DatePrecision, LaunchStatus][] = [
    ["Skua Pathfinder", after(-9000, MINUTE_MS), "second", "failure"],
    ["Lantern Relay 2", after(-2500, MINUTE_MS), "minute", "partial_failure"],
    ["Southern Cross Calling", after(-400, MINUTE_MS), "second", "deployed"],
    ["Meridian Sat 7", after(-95, MINUTE_MS), "second", "in_flight"],
    ["Starlink Group 21-4", after(200, MINUTE_MS), "second", "go"],
    ["Tidewatch 3", after(700, MINUTE_MS), "minute", "hold"],
    ["Progress MS-41", after(2750, MINUTE_MS), "minute", "go"],
    ["Crew-16", after(115, HOUR_MS), "hour", "to_be_confirmed"],
    ["SatNet LEO Group 44", after(11, DAY_MS), "day", "to_be_confirmed"],
    ["Kea Watch 5", after(19, DAY_MS), "week", "to_be_determined"],
    ["Transporter 22", endOfNext(1), "month", "to_be_determined"],
    ["Amagumo 2", endOfNext(3), "quarter", "to_be_determined"],
    ["Galileo L18", endOfNext(6), "half_year", "to_be_determined"],
    [
      "USSF-310",
      new Date(Date.UTC(start.getUTCFullYear() + 1, 9, 0)),
      "fiscal_year",
      "to_be_determined",
    ],
    ["Orbital Sweeper 1", endOfNext(12), "year", "to_be_determined"],
    ["Far Horizon Telescope", endOfNextDecade, "decade", "to_be_determined"],
  ];

  return [
    ...pastLaunches.slice(-5).map(toFlown),
    ...plans.map(([name, date, precision, status]) => ({
      ...MISSIONS[name],
      name,
      date,
      precision,
      status,
    })),
  ];
}

/** Both providers know the latest launches. */
function toFlown({ tag, date, vehicle, siteCode, payloads }: PastLaunch): ScheduledLaunch {
  const name = payloads[0]!.name;
  return {
    id: toLaunchId(tag),
    designatorPrefix: tag,
    name: payloads.length > 1 ? `${name} group` : name,
    date,
    status: "success",
    vehicle: vehicle.replace("Chang Zheng", "Long March"),
    site: nameLaunchSite(siteCode),
    coordinates: SITE_COORDINATES[siteCode],
    description: "The launch reached its planned orbit, and ground stations made contact that day.",
  };
}

/** A launch that is Go lifts off on time, so moving the clock plays it out. */
export function advanceLaunch(launch: ScheduledLaunch, now: Date): ScheduledLaunch {
  const flownMs = now.getTime() - launch.date.getTime();
  if (launch.status !== "go" || flownMs < 0) return launch;
  return { ...launch, status: flownMs < FLIGHT_MS ? "in_flight" : "success" };
}
