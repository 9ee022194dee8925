import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { SessionStore } from "@/lib/account/session";
import type { Api } from "@/lib/api";
import { reportUnexpected, unwrap } from "@/lib/api-error";
import { formatCount } from "@/lib/format";
import { createOfflineQueue, type Outcome } from "@/lib/offline-queue";
import { toast } from "@/lib/toast";
import type { Services } from "@/services/services";
import { createStoredState } from "@/services/stored-state";
import { Catch } from "@skyglint/api/game/catches";
import { CheckInClaim, type CheckInResult, MAX_QUEUED_HOURS } from "@skyglint/api/game/check-ins";
import { addCatches, type Collection, EMPTY_COLLECTION } from "@skyglint/api/game/collection";
import { DAY_MS, HOUR_MS } from "@skyglint/astro/time";

import type { CollectionStore } from "./collection";

const PendingCheckIn = z.object({
  claim: CheckInClaim.omit({ queuedMs: true }),
  name: z.string(),
  /** As scored on the phone. The server scores it again. */
  points: z.number(),
  /** Missing from those that an earlier release queued. */
  caught: Catch.optional(),
});
export type PendingCheckIn = z.infer<typeof PendingCheckIn>;
export type NewCheckIn = Required<PendingCheckIn>;

const PastCheckIn = z.object({ id: z.string(), noradId: z.number(), atMs: z.number() });
export type PastCheckIn = z.infer<typeof PastCheckIn>;

/** A guest's is a "trial", which is neither saved nor sent. */
export type CheckInOutcome = Outcome<CheckInResult> | { kind: "queued" | "trial" };

/** The check-in that ended an aim, as its result card shows it. */
export interface Submission {
  checkIn: NewCheckIn;
  /** The collection without it. Null if the phone has yet to download one. */
  before: Collection | null;
  /** Null during the first try. */
  outcome: CheckInOutcome | null;
}

const QueueState = z.object({
  userId: z.string().nullable(),
  /** Oldest first. */
  pending: z.array(PendingCheckIn),
  /** The last day's, which the history lacks if the server fails before it is fetched again. */
  accepted: z.array(PastCheckIn).default([]),
  /** Why queued check-ins did not count. They stay until the player has read them. */
  notices: z.array(z.object({ id: z.string(), message: z.string() })),
});
type QueueState = z.infer<typeof QueueState>;

const EMPTY: QueueState = { userId: null, pending: [], accepted: [], notices: [] };
const TRIAL: CheckInOutcome = { kind: "trial" };
const REPEATED: CheckInOutcome = { kind: "refused", message: "Already checked in this pass" };
const EXPIRED_MESSAGE = `It could not be sent within ${MAX_QUEUED_HOURS} hours.`;

export interface CheckInQueue extends StoreApi<QueueState> {
  /** Kept here until it is closed, so that no remount starts the aim again. */
  result: StoreApi<{ submission: Submission | null }>;
  /** Sends a new check-in, unless the phone can tell that it would be refused as a repeat. */
  submit(checkIn: NewCheckIn, options: { isRepeat: boolean }): Promise<void>;
  /** Sends the queue in order, and stops at the first that must be retried. */
  flush(): Promise<void>;
  closeResult(): void;
  dismissNotice(id: string): void;
  clear(): void;
}

interface Dependencies {
  api: Api;
  session: SessionStore;
  collection: CollectionStore;
  /** Called when the server has accepted or refused one. */
  onSettled(): unknown;
}

export function toPastCheckIn({ claim }: PendingCheckIn): PastCheckIn {
  return { id: claim.id, noradId: claim.noradId, atMs: Date.parse(claim.at) };
}

/** The collection as the player sees it, with the catches that have yet to be sent. */
export function includePending(
  saved: Collection | null,
  pending: PendingCheckIn[],
): Collection | null {
  const catches = pending.flatMap(({ caught }) => caught ?? []);
  return saved && addCatches(saved, catches);
}

export function createCheckInQueue(
  services: Services,
  { api, session, collection, onSettled }: Dependencies,
): CheckInQueue {
  const { clock } = services;
  const store = createStoredState(services, {
    key: "check-in-queue",
    schema: QueueState,
    initial: EMPTY,
  });
  const result = createStore<{ submission: Submission | null }>(() => ({ submission: null }));
  const readUserId = (): string | null => session.getState().user?.id ?? null;
  const ageMsOf = ({ claim }: PendingCheckIn): number => clock.nowMs() - Date.parse(claim.at);
  // A check-in is late if a background flush, not `submit`, gets its answer. Then a toast reports it.
  let submitting: PendingCheckIn | null = null;
  let latePoints = 0;

  // What another account left in storage must not be sent as this one.
  if (store.getState().userId !== readUserId()) store.setState(EMPTY);

  /** Gives false if the check-in's result has been closed. */
  function updateResult(checkIn: PendingCheckIn, outcome: CheckInOutcome): boolean {
    const { submission } = result.getState();
    const isOpen = submission?.checkIn === checkIn;
    if (isOpen) result.setState({ submission: { ...submission, outcome } });
    return isOpen;
  }

  function recordAccepted(checkIn: PendingCheckIn): void {
    const oldestMs = clock.nowMs() - DAY_MS;
    store.setState(({ accepted }) => ({
      accepted: [...accepted.filter(({ atMs }) => atMs >= oldestMs), toPastCheckIn(checkIn)],
    }));
    if (checkIn.caught) collection.add(checkIn.caught);
  }

  function addNotice({ claim, name }: PendingCheckIn, reason: string): void {
    const message = `Your check-in with ${name} did not count. ${reason}`;
    store.setState(({ notices }) => ({ notices: [...notices, { id: claim.id, message }] }));
    toast.error("A check-in did not count");
  }

  const queue = createOfflineQueue({
    read: () => store.getState().pending,
    write: (pending) => store.setState({ pending }),
    canSend: session.isSignedIn,
    send: (checkIn) =>
      unwrap(api.POST("/checkins", { body: { ...checkIn.claim, queuedMs: ageMsOf(checkIn) } })),
    onSettled(checkIn, outcome) {
      const isOpen = updateResult(checkIn, outcome);
      const isLate = checkIn !== submitting;
      if (outcome.kind === "accepted") {
        recordAccepted(checkIn);
        if (isLate) latePoints += outcome.result.points;
      } else if (isLate || !isOpen) {
        // After a wait, the result may be open with nobody looking.
        addNotice(checkIn, outcome.message);
      }
      onSettled();
    },
  });

  async function flush(): Promise<void> {
    for (const checkIn of store.getState().pending) {
      if (ageMsOf(checkIn) > MAX_QUEUED_HOURS * HOUR_MS) queue.refuse(checkIn, EXPIRED_MESSAGE);
    }
    await queue.flush().catch((error) => reportUnexpected(services.crashReporter, error));
    if (latePoints > 0) toast.success(`${formatCount(latePoints, "point")} confirmed`);
    latePoints = 0;
  }

  return {
    ...store,
    result,
    async submit(checkIn, { isRepeat }) {
      if (readUserId() === null) {
        return result.setState({
          submission: { checkIn, before: EMPTY_COLLECTION, outcome: TRIAL },
        });
      }
      const before = includePending(collection.getState().saved, store.getState().pending);
      result.setState({ submission: { checkIn, before, outcome: isRepeat ? REPEATED : null } });
      if (isRepeat) return;
      // Queued first, so that it is not lost if the app is closed before the server answers.
      store.setState(({ pending }) => ({ userId: readUserId(), pending: [...pending, checkIn] }));
      submitting = checkIn;
      await flush();
      submitting = null;
      if (store.getState().pending.includes(checkIn)) updateResult(checkIn, { kind: "queued" });
    },
    flush,
    closeResult: () => result.setState({ submission: null }),
    dismissNotice: (id) =>
      store.setState(({ notices }) => ({ notices: notices.filter((notice) => notice.id !== id) })),
    clear: () => store.setState(EMPTY),
  };
}
