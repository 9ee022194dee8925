import { z } from "zod";

import type { Services } from "@/services/services";
import { CheckInClaim, MAX_QUEUED_HOURS } from "@skyglint/api/check-ins";
import { HOUR_MS } from "@skyglint/astro/time";

import { oncePerApp } from "../once-per-app";
import { onAccountLeft, sessionStore } from "../session";
import { createStoredState } from "../stored-state";

const PendingCheckIn = z.object({
  claim: CheckInClaim.omit({ queuedMs: true }),
  name: z.string(),
  /** By the phone's reckoning. */
  points: z.number(),
});
export type PendingCheckIn = z.infer<typeof PendingCheckIn>;

const Queue = z.object({
  userId: z.string().nullable(),
  /** Oldest first. */
  pending: z.array(PendingCheckIn),
  /** Why queued check-ins did not count. They stay until the player has read them. */
  notices: z.array(z.object({ id: z.string(), message: z.string() })),
});
export type Queue = z.infer<typeof Queue>;

const EMPTY: Queue = { userId: null, pending: [], notices: [] };

function findUserId(services: Services): string | null {
  return sessionStore(services).getState().user?.id ?? null;
}

export const checkInQueue = oncePerApp((services) => {
  const store = createStoredState(services, {
    key: "check-in-queue",
    schema: Queue,
    initial: EMPTY,
  });
  const clear = (): void => store.setState(EMPTY);
  if (store.getState().userId !== findUserId(services)) clear();
  onAccountLeft(services, clear);
  return store;
});

export function enqueue(services: Services, checkIn: PendingCheckIn): void {
  const userId = findUserId(services);
  checkInQueue(services).setState(({ pending }) => ({ userId, pending: [...pending, checkIn] }));
}

export function dequeue(services: Services, checkIn: PendingCheckIn): void {
  checkInQueue(services).setState(({ pending }) => ({
    pending: pending.filter((other) => other !== checkIn),
  }));
}

export function dropWithNotice(services: Services, checkIn: PendingCheckIn, reason: string): void {
  const store = checkInQueue(services);
  const { pending, notices } = store.getState();
  // Its account may have left while it was being sent.
  if (!pending.includes(checkIn)) return;
  const message = `Your check-in with ${checkIn.name} did not count. ${reason}`;
  store.setState({ notices: [...notices, { id: checkIn.claim.id, message }] });
  dequeue(services, checkIn);
}

export function dropExpired(services: Services): void {
  const oldestMs = services.clock.nowMs() - MAX_QUEUED_HOURS * HOUR_MS;
  for (const checkIn of checkInQueue(services).getState().pending) {
    if (Date.parse(checkIn.claim.at) >= oldestMs) continue;
    dropWithNotice(services, checkIn, `It could not be sent within ${MAX_QUEUED_HOURS} hours.`);
  }
}

export function dismissNotice(services: Services, id: string): void {
  checkInQueue(services).setState(({ notices }) => ({
    notices: notices.filter((notice) => notice.id !== id),
  }));
}
