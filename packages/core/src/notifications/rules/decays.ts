import { addHours, formatDistanceStrict } from "date-fns";
import { groupBy } from "es-toolkit";

import { DAY_MS, HOUR_MS } from "@skyglint/astro/time";
import { type DecayRow, selectUpcomingDecays } from "@skyglint/db/queries/events/decays";
import {
  type Notice,
  replaceActiveNotices,
  selectNotices,
  type StoredNotice,
} from "@skyglint/db/queries/notifications/notices";

import type { Context } from "../../context";
import { formatDateTime, formatDay } from "./wording";

const SOON_MS = 7 * DAY_MS;
const CHANGE_MS = 6 * HOUR_MS;

/** Far more than are ever coming down at once. */
const ALL_DECAYS = { limit: 5000, offset: 0 };

/** An estimate that starts more than a week away is not announced, but is the baseline for changes. */
const FIRST_SEEN = "first seen";
const WITHIN_A_WEEK = "within a week";
const CHANGED = "changed";

function describeEstimate({ predictedAt, windowHours }: DecayRow): string {
  const isRough = windowHours > 48;
  const when = isRough ? formatDay(predictedAt) : formatDateTime(predictedAt);
  const window = formatDistanceStrict(0, windowHours * HOUR_MS, { unit: isRough ? "day" : "hour" });
  return `It is estimated to re-enter the atmosphere on ${when}, give or take ${window}.`;
}

function getWindowEnd({ predictedAt, windowHours }: DecayRow): Date {
  return addHours(predictedAt, windowHours);
}

function toNotice(decay: DecayRow, stage: string, headline: string): Notice {
  return {
    event: String(decay.noradId),
    stage,
    title: `${headline}: ${decay.displayName}`,
    body: describeEstimate(decay),
    url: `/decay/${decay.noradId}`,
    noradIds: [decay.noradId],
    eventAt: decay.predictedAt,
    usefulUntil: getWindowEnd(decay),
    active: stage !== FIRST_SEEN,
  };
}

function chooseNotice(decay: DecayRow, earlier: StoredNotice[], nowMs: number): Notice {
  const predictedMs = decay.predictedAt.getTime();
  if (predictedMs - nowMs <= SOON_MS && !earlier.some(({ stage }) => stage === WITHIN_A_WEEK)) {
    return toNotice(decay, WITHIN_A_WEEK, "Coming down");
  }
  const last = earlier.at(-1);
  if (!last) return toNotice(decay, FIRST_SEEN, "Re-entry estimate");

  const hasMoved = Math.abs(predictedMs - last.eventAt.getTime()) > CHANGE_MS;
  const changes = earlier.filter(({ stage }) => stage.startsWith(CHANGED));
  const changedLately = changes.some(({ createdAt }) => nowMs - createdAt.getTime() < DAY_MS);
  if (!hasMoved || changedLately)
    return { ...last, usefulUntil: getWindowEnd(decay), active: last.stage !== FIRST_SEEN };
  return toNotice(decay, `${CHANGED} since ${last.id}`, "New re-entry estimate");
}

export async function updateDecayNotices({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  const decays = await selectUpcomingDecays(db, now, "soonest", ALL_DECAYS);
  const events = decays.map(({ noradId }) => String(noradId));
  const earlier = groupBy(await selectNotices(db, "decay", events), ({ event }) => event);

  const notices = decays.map((decay) =>
    chooseNotice(decay, earlier[decay.noradId] ?? [], now.getTime()),
  );
  await replaceActiveNotices(db, "decay", notices, now);
}
