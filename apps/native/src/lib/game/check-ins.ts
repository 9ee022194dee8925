import { z } from "zod";

import { onAccountLeft, sessionStore } from "@/lib/account/session";
import { oncePerApp } from "@/lib/once-per-app";
import { createStoredState } from "@/lib/stored-state";
import type { Services } from "@/services/services";
import { CheckInClaim, type CheckInResult } from "@skyglint/api/game/check-ins";
import { DAY_MS } from "@skyglint/astro/time";

const PendingCheckIn = z.object({
  claim: CheckInClaim.omit({ queuedMs: true }),
  name: z.string(),
  /** By the phone's reckoning. */
  points: z.number(),
});
export type PendingCheckIn = z.infer<typeof PendingCheckIn>;

const PastCheckIn = z.object({ id: z.string(), noradId: z.number(), atMs: z.number() });
export type PastCheckIn = z.infer<typeof PastCheckIn>;

export type CheckInOutcome =
  | { kind: "accepted"; result: CheckInResult }
  | { kind: "queued" }
  | { kind: "refused"; message: string };

const Queue = z.object({
  userId: z.string().nullable(),
  /** Oldest first. */
  pending: z.array(PendingCheckIn),
  /** The last day's, which the history lacks if the server fails before it is fetched again. */
  accepted: z.array(PastCheckIn).default([]),
  /** Why queued check-ins did not count. They stay until the player has read them. */
  notices: z.array(z.object({ id: z.string(), message: z.string() })),
});
export type Queue = z.infer<typeof Queue>;

const EMPTY: Queue = { userId: null, pending: [], accepted: [], notices: [] };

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

export function toPastCheckIn({ claim }: PendingCheckIn): PastCheckIn {
  return { id: claim.id, noradId: claim.noradId, atMs: Date.parse(claim.at) };
}

export function recordAccepted(services: Services, checkIn: PendingCheckIn): void {
  const oldestMs = services.clock.nowMs() - DAY_MS;
  checkInQueue(services).setState(({ accepted }) => ({
    accepted: [...accepted.filter(({ atMs }) => atMs >= oldestMs), toPastCheckIn(checkIn)],
  }));
}

export function addNotice(services: Services, checkIn: PendingCheckIn, reason: string): void {
  const message = `Your check-in with ${checkIn.name} did not count. ${reason}`;
  checkInQueue(services).setState(({ notices }) => ({
    notices: [...notices, { id: checkIn.claim.id, message }],
  }));
}

export function dismissNotice(services: Services, id: string): void {
  checkInQueue(services).setState(({ notices }) => ({
    notices: notices.filter((notice) => notice.id !== id),
  }));
}
