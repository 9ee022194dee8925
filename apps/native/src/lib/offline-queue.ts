import { sortBy, without } from "es-toolkit";

import { ApiError, isFinalRefusal } from "./api-error";

/** An item that gets this many 500s may be their cause, so the items behind it have a turn. */
const MAX_FAULTS_PER_TURN = 3;

/** How an item left the queue. */
export type Outcome<Result> =
  | { kind: "accepted"; result: Result }
  | { kind: "refused"; message: string };

interface OfflineQueueOptions<Item, Result> {
  /** The stored items, oldest first. */
  read(): Item[];
  write(items: Item[]): void;
  canSend(): boolean;
  /** Whether an item would come out differently if it overtook an earlier one. */
  dependsOn?(item: Item, earlier: Item): boolean;
  send(item: Item): Promise<Result>;
  onSettled(item: Item, outcome: Outcome<Result>): void;
}

interface OfflineQueue<Item> {
  /** Sends the items in order, or joins the run that is doing so. It rejects if one has to wait. */
  flush(): Promise<void>;
  /** Settles an item without sending it, unless a request that could yet succeed is under way. */
  refuse(item: Item, message: string): void;
}

/** Requests that stay on the phone until the server has accepted them, or refused them for good. */
export function createOfflineQueue<Item extends object, Result>({
  read,
  write,
  canSend,
  dependsOn = () => false,
  send,
  onSettled,
}: OfflineQueueOptions<Item, Result>): OfflineQueue<Item> {
  let running: Promise<void> | undefined;
  const faults = new WeakMap<Item, number>();
  const countFaults = (item: Item): number => faults.get(item) ?? 0;

  /** The oldest of those that have had the fewest turns, and that wait for no other. */
  function peek(): Item | undefined {
    const items = canSend() ? read() : [];
    const countTurns = (item: Item): number => Math.floor(countFaults(item) / MAX_FAULTS_PER_TURN);
    return sortBy(items, [countTurns]).find(
      (item) => !items.slice(0, items.indexOf(item)).some((earlier) => dependsOn(item, earlier)),
    );
  }

  function settle(item: Item, outcome: Outcome<Result>): void {
    // While it was being sent it may have been replaced, or cleared by a sign-out.
    if (!read().includes(item)) return;
    write(without(read(), item));
    onSettled(item, outcome);
  }

  async function attempt(item: Item): Promise<Outcome<Result>> {
    try {
      return { kind: "accepted", result: await send(item) };
    } catch (error) {
      if (isFinalRefusal(error)) return { kind: "refused", message: error.message };
      const isFault = error instanceof ApiError && error.refusal?.status === 500;
      if (isFault) faults.set(item, countFaults(item) + 1);
      throw error;
    }
  }

  async function sendAll(): Promise<void> {
    try {
      for (let item = peek(); item; item = peek()) settle(item, await attempt(item));
    } finally {
      running = undefined;
    }
  }

  return {
    async flush() {
      if (peek()) running ??= sendAll();
      await running;
    },
    refuse(item, message) {
      if (!running) settle(item, { kind: "refused", message });
    },
  };
}
