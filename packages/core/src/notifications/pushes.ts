import { addAbortListener } from "node:events";

import { utc } from "@date-fns/utc";
import { addHours, addMinutes, min, startOfDay } from "date-fns";
import { compact, groupBy, keyBy, uniq } from "es-toolkit";

import { SECOND_MS } from "@skyglint/astro/time";
import { withTransaction } from "@skyglint/db/client";
import {
  deletePushes,
  lockPushesOf,
  lockPushQueue,
  type Push,
  selectDuePushes,
  updatePushes,
} from "@skyglint/db/queries/notifications/pushes";
import { selectSubscriberIds } from "@skyglint/db/queries/notifications/subscriptions";

import type { Context } from "../context";
import { planPushes } from "./push-limits";
import { expectsLaunchAlert } from "./rules/launches";

const MAX_BATCH_SIZE = 1000;
const MAX_BACKOFF_MINUTES = 30;

/** Predictions change daily, so a phone that was off for longer is better served by the inbox. */
const MAX_TTL_HOURS = 24;

/** Lets a healthy relay answer when the server stops. A batch that is cut off goes out again. */
const STOP_GRACE_MS = SECOND_MS;

/**
 * Takes the head of the queue, and gives those that their players' limits allow, or null if nothing
 * is due. They are marked as sent before they are, so that a crash cannot make one go out twice.
 */
async function dequeueBatch(context: Context, maxDeadline?: Date): Promise<Push[] | null> {
  const now = context.clock.now();
  const dayStart = new Date(startOfDay(now, { in: utc }));
  const dayEnd = addHours(dayStart, 24);
  const isLaunchDay = await expectsLaunchAlert(context, dayEnd);

  return withTransaction(context.db, async (tx) => {
    await lockPushQueue(tx);
    const due = await selectDuePushes(tx, MAX_BATCH_SIZE, now, maxDeadline);
    if (due.length === 0) return null;

    const userIds = uniq(due.map((push) => push.userId));
    const awaitingLaunch = new Set(
      isLaunchDay ? await selectSubscriberIds(tx, "launch", userIds) : [],
    );
    const byUser = groupBy(
      await lockPushesOf(tx, userIds, { now, dayStart }),
      (push) => push.userId,
    );
    const plans = userIds.map((id) => planPushes(byUser[id] ?? [], awaitingLaunch.has(id)));

    const allowed = keyBy(
      plans.flatMap((plan) => plan.today),
      (push) => push.id,
    );
    const batch = compact(due.map(({ id }) => allowed[id]));
    const deferred = plans.flatMap((plan) => plan.tomorrow);
    const dropped = plans.flatMap((plan) => plan.dropped);
    await updatePushes(tx, batch, { sentAt: now });
    await updatePushes(tx, deferred, { dueAt: dayEnd });
    await deletePushes(tx, dropped);
    return batch;
  });
}

async function sendAll(context: Context, batch: Push[]): Promise<PromiseSettledResult<boolean>[]> {
  const now = context.clock.now();
  const cutOff = new AbortController();
  const listener = addAbortListener(context.stopSignal, () => {
    setTimeout(() => cutOff.abort(context.stopSignal.reason), STOP_GRACE_MS).unref();
  });
  const results = await Promise.allSettled(
    batch.map(({ userId, notice: { title, body, url, usefulUntil } }) => {
      // It may have expired while the batch was being dequeued.
      if (usefulUntil < now) return Promise.resolve(false);
      const expiresAt = min([usefulUntil, addHours(now, MAX_TTL_HOURS)]);
      return context.push.send(
        userId,
        { title, body, url },
        { expiresAt, now, signal: cutOff.signal },
      );
    }),
  );
  listener[Symbol.dispose]();
  return results;
}

async function retryLater({ db, clock }: Context, failed: Push[]): Promise<void> {
  for (const group of Object.values(groupBy(failed, (push) => push.failures))) {
    const { failures } = group[0]!;
    const dueAt = addMinutes(clock.now(), Math.min(2 ** failures, MAX_BACKOFF_MINUTES));
    await updatePushes(db, group, { sentAt: null, dueAt, failures: failures + 1 });
  }
}

/** Yields after each batch, until nothing is due. */
export async function* sendPushes(context: Context, maxDeadline?: Date): AsyncGenerator<void> {
  while (true) {
    const batch = await dequeueBatch(context, maxDeadline);
    if (!batch) return;

    const results = await sendAll(context, batch);
    const failed: Push[] = [];
    const undeliverable: Push[] = [];
    for (const [index, result] of results.entries()) {
      if (result.status === "rejected") failed.push(batch[index]!);
      else if (!result.value) undeliverable.push(batch[index]!);
    }
    await retryLater(context, failed);
    await deletePushes(context.db, undeliverable);

    const err = results.find((result) => result.status === "rejected")?.reason;
    if (err)
      context.log.warn({ err, pushes: failed.length }, "Pushes failed, and will be tried again");
    yield;
  }
}
