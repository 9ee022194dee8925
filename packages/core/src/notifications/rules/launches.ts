import { addHours, addMinutes, subMinutes } from "date-fns";
import { compact } from "es-toolkit";

import { isGoodToTheHour, type LaunchStatus, type LaunchSummary } from "@skyglint/api/launches";
import { type Notice, selectNotices } from "@skyglint/db/queries/notices";
import { hasSubscribers } from "@skyglint/db/queries/subscriptions";

import type { Context } from "../../context";
import { listScheduleBetween } from "../../launches/read";
import { refreshLaunch } from "../../launches/refresh";
import { formatMoment } from "./wording";

const LIFTOFF = "liftoff";
const LIFTOFF_NEWS_MINUTES = 30;
const UNDER_WAY: LaunchStatus[] = ["in_flight", "success", "deployed"];

function chooseNotice(launch: LaunchSummary, now: Date): Notice | null {
  const { id, name, status, vehicle, site } = launch;
  const date = new Date(launch.date);
  if (!isGoodToTheHour(launch.precision) || date > addHours(now, 1)) return null;

  const about = { event: id, url: `/launch/${id}`, noradIds: [] };
  const whereAndWhen = `from ${site} on ${formatMoment(date)}`;
  if (date > now) {
    if (status !== "go") return null;
    return {
      ...about,
      stage: "an hour before",
      title: `Launch within the hour: ${name}`,
      body: `${vehicle} is set to lift off ${whereAndWhen}.`,
      usefulUntil: date,
    };
  }
  if (status !== "go" && !UNDER_WAY.includes(status)) return null;
  return {
    ...about,
    stage: LIFTOFF,
    title: `Liftoff: ${name}`,
    body: `${vehicle} ${status === "go" ? "was go for liftoff" : "lifted off"} ${whereAndWhen}.`,
    usefulUntil: addMinutes(date, LIFTOFF_NEWS_MINUTES),
  };
}

/** Our schedule can be a quarter of an hour old, and launches are scrubbed in their last seconds. */
async function confirmLiftoff(context: Context, notice: Notice): Promise<Notice | null> {
  const earlier = await selectNotices(context.db, "launch", [notice.event]);
  if (earlier.some(({ stage, standing }) => stage === LIFTOFF && standing)) return notice;
  const launch = await refreshLaunch(context, notice.event);
  return launch && chooseNotice(launch, context.clock.now());
}

export async function listLaunchNotices(context: Context): Promise<Notice[]> {
  if (!(await hasSubscribers(context.db, "launch"))) return [];
  const now = context.clock.now();
  const launches = await listScheduleBetween(
    context,
    subMinutes(now, LIFTOFF_NEWS_MINUTES),
    addHours(now, 1),
  );
  const notices = launches.map(async (launch) => {
    const notice = chooseNotice(launch, now);
    return notice?.stage === LIFTOFF ? confirmLiftoff(context, notice) : notice;
  });
  return compact(await Promise.all(notices));
}
