import type { Services } from "@/services/services";
import type { CheckInResult } from "@skyglint/api/check-ins";

import { unwrap } from "../api-error";
import { isFinalRefusal } from "../final-refusal";
import { oncePerApp } from "../once-per-app";
import { queryClientOf } from "../query-client";
import { sessionStore } from "../session";
import { skyModeStore } from "../sky/mode";
import {
  checkInQueue,
  dequeue,
  dropExpired,
  dropWithNotice,
  enqueue,
  type PendingCheckIn,
} from "./queue";

/** The first parts of the keys of the queries that show points. */
const QUERIES_WITH_POINTS = ["me", "leaderboards"];

export type CheckInOutcome =
  | { kind: "accepted"; result: CheckInResult }
  | { kind: "queued"; points: number }
  | { kind: "refused"; message: string };

const inFlightOf = oncePerApp(() => new Set<PendingCheckIn>());

async function send(
  services: Services,
  checkIn: PendingCheckIn,
  queuedMs: number,
): Promise<CheckInOutcome> {
  inFlightOf(services).add(checkIn);
  try {
    const body = { ...checkIn.claim, queuedMs };
    const result = await unwrap(services.api.POST("/checkins", { body }));
    for (const key of QUERIES_WITH_POINTS) {
      void queryClientOf(services).invalidateQueries({ queryKey: [key] });
    }
    return { kind: "accepted", result };
  } catch (error) {
    if (isFinalRefusal(error)) return { kind: "refused", message: error.message };
    return { kind: "queued", points: checkIn.points };
  } finally {
    inFlightOf(services).delete(checkIn);
  }
}

/** False once the player has closed the card that would show the outcome. */
function isAwaited(services: Services, { claim }: PendingCheckIn): boolean {
  const { mode } = skyModeStore(services).getState();
  return mode.name === "spot" && mode.noradId === claim.noradId;
}

export async function submitCheckIn(
  services: Services,
  checkIn: PendingCheckIn,
): Promise<CheckInOutcome> {
  // Queued first, so that it is not lost if the app is closed before the server answers.
  enqueue(services, checkIn);
  const outcome = await send(services, checkIn, 0);
  if (outcome.kind === "refused" && !isAwaited(services, checkIn)) {
    dropWithNotice(services, checkIn, outcome.message);
  } else if (outcome.kind !== "queued") {
    dequeue(services, checkIn);
  }
  return outcome;
}

/** Sends the queue in order until one has to wait, and gives the points that were won. */
export async function sendQueued(services: Services): Promise<number> {
  let points = 0;
  for (;;) {
    dropExpired(services);
    const checkIn = checkInQueue(services).getState().pending[0];
    const signedIn = sessionStore(services).getState().status === "signed-in";
    if (!checkIn || !signedIn || inFlightOf(services).has(checkIn)) return points;

    const queuedMs = services.clock.nowMs() - Date.parse(checkIn.claim.at);
    const outcome = await send(services, checkIn, queuedMs);
    if (outcome.kind === "queued") return points;
    if (outcome.kind === "refused") {
      dropWithNotice(services, checkIn, outcome.message);
    } else {
      dequeue(services, checkIn);
      points += outcome.result.points;
    }
  }
}
