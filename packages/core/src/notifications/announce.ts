import { addHours, addSeconds } from "date-fns";
import { chunk } from "es-toolkit";

import type { AlertKind } from "@skyglint/api/notifications/subscriptions";
import { insertNotifications } from "@skyglint/db/queries/notifications/inbox";
import { markAsDelivered, selectUndeliveredIds } from "@skyglint/db/queries/notifications/notices";
import {
  deleteBackfills,
  type Recipient,
  selectBackfills,
  selectRecipientsAmong,
  selectRecipientsOfNotice,
} from "@skyglint/db/queries/notifications/recipients";
import { inBatches } from "@skyglint/db/sql";

import type { Context } from "../context";
import { sendPushes } from "./pushes";
import { updateConjunctionNotices } from "./rules/conjunctions";
import { updateDecayNotices } from "./rules/decays";
import { updateLaunchNotices } from "./rules/launches";
import { updateNewObjectNotices } from "./rules/new-objects";

const MAX_BACKFILLS_PER_QUERY = 100;

/** A rule brings the notices of its kind up to date, whether or not they have been delivered. */
const RULES: Record<AlertKind, (context: Context) => Promise<void>> = {
  conjunction: updateConjunctionNotices,
  decay: updateDecayNotices,
  launch: updateLaunchNotices,
  new_object: updateNewObjectNotices,
};

async function fillInboxes(
  { db, clock, stopSignal }: Context,
  recipients: Recipient[],
): Promise<void> {
  for (const batch of inBatches(recipients)) {
    stopSignal.throwIfAborted();
    await insertNotifications(db, batch, clock.now());
  }
}

/** Gives new notices to everyone who wants them. */
async function* applyRule(context: Context, kind: AlertKind): AsyncGenerator<void> {
  const { db, clock } = context;
  await RULES[kind](context);
  for (const noticeId of await selectUndeliveredIds(db, kind, clock.now())) {
    await fillInboxes(context, await selectRecipientsOfNotice(db, kind, noticeId));
    await markAsDelivered(db, noticeId);
    yield;
  }
}

/** Gives earlier notices to the players who have only just chosen them. */
async function* backfillInboxes(context: Context): AsyncGenerator<void> {
  const { db, clock } = context;
  for (const backfills of chunk(await selectBackfills(db), MAX_BACKFILLS_PER_QUERY)) {
    const ids = backfills.map((backfill) => backfill.id);
    const userIds = backfills.map((backfill) => backfill.userId);
    await fillInboxes(context, await selectRecipientsAmong(db, userIds, clock.now()));
    await deleteBackfills(db, ids);
    yield;
  }
}

function sendUrgentPushes(context: Context): AsyncGenerator<void> {
  return sendPushes(context, addHours(context.clock.now(), 1));
}

interface Step {
  name: string;
  timeSliceS: number;
  /** Yields wherever its progress is saved, so that a fresh start carries on from there. */
  run(context: Context): AsyncGenerator<void>;
}

const STEPS: Step[] = [
  { name: "launches", timeSliceS: 5, run: (context) => applyRule(context, "launch") },
  { name: "urgent pushes", timeSliceS: 60, run: sendUrgentPushes },
  { name: "conjunctions", timeSliceS: 5, run: (context) => applyRule(context, "conjunction") },
  { name: "decays", timeSliceS: 5, run: (context) => applyRule(context, "decay") },
  { name: "new objects", timeSliceS: 5, run: (context) => applyRule(context, "new_object") },
  { name: "backfills", timeSliceS: 5, run: backfillInboxes },
];

/** Waits until the inboxes are full, so that the daily cap chooses among all of a player's alerts. */
const LAST_STEP: Step = { name: "other pushes", timeSliceS: 10, run: sendPushes };

/** Gives false if the step was interrupted, and may have work left. */
async function runTimeSlice(context: Context, step: Step): Promise<boolean> {
  const { clock, stopSignal } = context;
  const end = addSeconds(clock.now(), step.timeSliceS);
  const work = step.run(context);
  while (clock.now() < end) {
    stopSignal.throwIfAborted();
    if ((await work.next()).done) return true;
  }
  return false;
}

/**
 * Runs the steps round-robin until all are done, so that no backlog keeps a launch waiting. A step
 * that fails holds up no other.
 */
export async function announceEvents(context: Context): Promise<void> {
  const failed = new Set<string>();
  const attempt = (step: Step): Promise<boolean> =>
    runTimeSlice(context, step).catch((err) => {
      context.stopSignal.throwIfAborted();
      context.log.error({ err, step: step.name }, "A notification step failed");
      failed.add(step.name);
      return true;
    });

  let isDone = false;
  while (!isDone) {
    const ended: boolean[] = [];
    for (const step of STEPS) ended.push(await attempt(step));
    isDone = ended.every(Boolean) && (await attempt(LAST_STEP));
  }
  if (failed.size > 0) throw new Error(`These steps failed: ${[...failed].join(", ")}`);
}
