import { utc } from "@date-fns/utc";
import { addMilliseconds, addMinutes, differenceInMilliseconds, startOfDay } from "date-fns";

import { MAX_PUSHES_PER_DAY } from "@skyglint/api/notifications";
import { MINUTE_MS } from "@skyglint/astro/time";
import { queuePushes, returnPush, type TakenPush, takePushes } from "@skyglint/db/queries/pushes";

import type { Context } from "../context";

const PUSHES_AT_ONCE = 100;
const LONGEST_PAUSE_MS = 30 * MINUTE_MS;

/** What is left then stays queued, so that a slow relay cannot keep new events out of the inbox. */
const SENDING_MINUTES = 2;

async function sendPush({ db, clock, push }: Context, taken: TakenPush): Promise<void> {
  const { userId, title, body, url, createdAt } = taken;
  const sent = await push.send(userId, { title, body, url }).catch(async (error) => {
    // Pausing for as long as it has waited doubles the gap between tries.
    const waitedMs = differenceInMilliseconds(clock.now(), createdAt);
    await returnPush(db, taken, addMilliseconds(clock.now(), Math.min(waitedMs, LONGEST_PAUSE_MS)));
    throw error;
  });
  if (!sent) await returnPush(db, taken);
}

export async function sendPushes(context: Context): Promise<void> {
  const { db, clock, log, feeds } = context;
  const now = clock.now();
  await queuePushes(db, {
    now,
    dayStart: new Date(startOfDay(now, { in: utc })),
    perDay: MAX_PUSHES_PER_DAY,
  });

  while (clock.now() < addMinutes(now, SENDING_MINUTES) && !feeds.stopSignal.aborted) {
    const batch = await takePushes(db, PUSHES_AT_ONCE, clock.now());
    if (batch.length === 0) return;
    const results = await Promise.allSettled(batch.map((taken) => sendPush(context, taken)));
    const errors = results.flatMap((result) =>
      result.status === "rejected" ? [result.reason] : [],
    );
    if (errors.length > 0)
      log.warn({ err: errors[0], pushes: errors.length }, "Pushes failed, and will be tried again");
  }
}
