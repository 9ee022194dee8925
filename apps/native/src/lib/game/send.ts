import { sessionStore } from "@/lib/account/session";
import { isFinalRefusal, unwrap } from "@/lib/api-error";
import { oncePerApp } from "@/lib/once-per-app";
import { queryClientOf } from "@/lib/query-client";
import { enterMode, skyModeStore, type Submission } from "@/lib/sky/mode";
import type { Services } from "@/services/services";
import { MAX_QUEUED_HOURS } from "@skyglint/api/game/check-ins";
import { HOUR_MS } from "@skyglint/astro/time";

import {
  addNotice,
  type CheckInOutcome,
  checkInQueue,
  dequeue,
  enqueue,
  type PendingCheckIn,
  recordAccepted,
} from "./check-ins";

/** The first parts of the keys of the queries that show points. */
const QUERIES_WITH_POINTS = ["me", "leaderboards"];

const REPEATED: CheckInOutcome = { kind: "refused", message: "Already checked in this pass" };
const EXPIRED: CheckInOutcome = {
  kind: "refused",
  message: `It could not be sent within ${MAX_QUEUED_HOURS} hours.`,
};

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
    return { kind: "accepted", result };
  } catch (error) {
    if (isFinalRefusal(error)) return { kind: "refused", message: error.message };
    return { kind: "queued" };
  } finally {
    inFlightOf(services).delete(checkIn);
  }
}

/** None once the player has closed its card. */
function findShownCheckIn(services: Services): PendingCheckIn | undefined {
  const { mode } = skyModeStore(services).getState();
  return mode.name === "spot" ? mode.submission?.checkIn : undefined;
}

function show(services: Services, submission: Submission): void {
  enterMode(services, { name: "spot", noradId: submission.checkIn.claim.noradId, submission });
}

function recordOutcome(
  services: Services,
  checkIn: PendingCheckIn,
  outcome: CheckInOutcome,
  { isFirstTry }: { isFirstTry: boolean },
): void {
  // Its account may have left while it was being sent.
  if (!checkInQueue(services).getState().pending.includes(checkIn)) return;
  const isShown = findShownCheckIn(services) === checkIn;
  if (isShown) show(services, { checkIn, outcome });
  if (outcome.kind === "queued") return;

  if (outcome.kind === "accepted") recordAccepted(services, checkIn);
  // After a wait, the card may be open with nobody looking.
  else if (!(isShown && isFirstTry)) addNotice(services, checkIn, outcome.message);
  dequeue(services, checkIn);
  // A refusal, too, may mean that another phone has checked in.
  for (const key of QUERIES_WITH_POINTS) {
    void queryClientOf(services).invalidateQueries({ queryKey: [key] });
  }
}

/** Shows the check-in's card, and sends it unless the phone can tell that it would be refused. */
export async function submitCheckIn(
  services: Services,
  checkIn: PendingCheckIn,
  { isRepeat }: { isRepeat: boolean },
): Promise<CheckInOutcome> {
  if (isRepeat) {
    show(services, { checkIn, outcome: REPEATED });
    return REPEATED;
  }
  show(services, { checkIn, outcome: null });
  // Queued first, so that it is not lost if the app is closed before the server answers.
  enqueue(services, checkIn);
  const outcome = await send(services, checkIn, 0);
  recordOutcome(services, checkIn, outcome, { isFirstTry: true });
  return outcome;
}

/** Sends the queue in order until one has to wait, and gives the points that were won. */
export async function sendQueued(services: Services): Promise<number> {
  let points = 0;
  for (;;) {
    const checkIn = checkInQueue(services).getState().pending[0];
    if (!checkIn || inFlightOf(services).has(checkIn)) return points;
    const queuedMs = services.clock.nowMs() - Date.parse(checkIn.claim.at);
    const hasExpired = queuedMs > MAX_QUEUED_HOURS * HOUR_MS;
    if (!hasExpired && sessionStore(services).getState().status !== "signed-in") return points;

    const outcome = hasExpired ? EXPIRED : await send(services, checkIn, queuedMs);
    recordOutcome(services, checkIn, outcome, { isFirstTry: false });
    if (outcome.kind === "queued") return points;
    if (outcome.kind === "accepted") points += outcome.result.points;
  }
}
