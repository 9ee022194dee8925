import { addHours, addMinutes, subMinutes } from "date-fns";
import { compact } from "es-toolkit";

import {
  isGoodToTheHour,
  type LaunchStatus,
  type LaunchSummary,
} from "@skyglint/api/events/launches";
import { HOUR_MS } from "@skyglint/astro/time";
import {
  type Notice,
  replaceActiveNotices,
  selectNotices,
  type StoredNotice,
} from "@skyglint/db/queries/notifications/notices";
import { hasSubscribers } from "@skyglint/db/queries/notifications/subscriptions";

import type { Context } from "../../context";
import { refreshIfOverdue } from "../../events/launches/import-schedule";
import { listScheduleBetween } from "../../events/launches/read";
import { formatDateTime } from "./wording";

const LIFTOFF_TTL_MINUTES = 30;

/** A launch that moves further than this is a new attempt. */
const MAX_SLIP_MS = HOUR_MS;

/** Not a failure, which may never have left the pad. */
const LIFTED_OFF: LaunchStatus[] = ["in_flight", "success", "deployed", "partial_failure"];

/** Each attempt has stages of its own, so it is announced afresh and rewrites no earlier one. */
function identifyStage(
  name: string,
  date: Date,
  earlier: StoredNotice[],
): Pick<Notice, "stage" | "eventAt"> {
  const same = earlier.findLast(
    ({ stage, eventAt }) =>
      stage.startsWith(name) && Math.abs(date.getTime() - eventAt.getTime()) <= MAX_SLIP_MS,
  );
  return { stage: same?.stage ?? `${name} ${date.toISOString()}`, eventAt: same?.eventAt ?? date };
}

function chooseNotice(launch: LaunchSummary, earlier: StoredNotice[], now: Date): Notice | null {
  const { id, name, status, vehicle, site } = launch;
  const date = new Date(launch.date);
  if (!isGoodToTheHour(launch.precision)) return null;

  const about = { event: id, url: `/launch/${id}`, noradIds: [], active: true };
  const whereAndWhen = `from ${site} on ${formatDateTime(date)}`;
  if (status === "go" && date > now && date <= addHours(now, 1)) {
    return {
      ...about,
      ...identifyStage("an hour before", date, earlier),
      title: `Launch within the hour: ${name}`,
      body: `${vehicle} is set to lift off ${whereAndWhen}.`,
      usefulUntil: date,
    };
  }
  if (!LIFTED_OFF.includes(status) || date > now) return null;
  return {
    ...about,
    ...identifyStage("liftoff", date, earlier),
    title: `Liftoff: ${name}`,
    body: `${vehicle} lifted off ${whereAndWhen}.`,
    usefulUntil: addMinutes(date, LIFTOFF_TTL_MINUTES),
  };
}

/** The launches whose time would bring an alert between now and `until`. */
function listLaunchesUntil(context: Context, until: Date): Promise<LaunchSummary[]> {
  const from = subMinutes(context.clock.now(), LIFTOFF_TTL_MINUTES);
  return listScheduleBetween(context, from, addHours(until, 1));
}

export async function expectsLaunchAlert(context: Context, until: Date): Promise<boolean> {
  const launches = await listLaunchesUntil(context, until);
  return launches.some(({ status, precision }) => status === "go" && isGoodToTheHour(precision));
}

export async function updateLaunchNotices(context: Context): Promise<void> {
  const { db, clock } = context;
  const isWanted = await hasSubscribers(db, "launch");
  const launches = isWanted ? await listLaunchesUntil(context, clock.now()) : [];
  const notices = launches.map(async (scheduled) => {
    const launch = await refreshIfOverdue(context, scheduled);
    return chooseNotice(launch, await selectNotices(db, "launch", [launch.id]), clock.now());
  });
  await replaceActiveNotices(db, "launch", compact(await Promise.all(notices)), clock.now());
}
