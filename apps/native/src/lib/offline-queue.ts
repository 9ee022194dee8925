import { without } from "es-toolkit";

import { isFinalRefusal } from "./api-error";

/** How an item left the queue. */
export type Outcome<Result> =
  | { kind: "accepted"; result: Result }
  | { kind: "refused"; message: string };

interface OfflineQueueOptions<Item, Result> {
  /** The stored items, oldest first. */
  read(): Item[];
  write(items: Item[]): void;
  canSend(): boolean;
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
export function createOfflineQueue<Item, Result>({
  read,
  write,
  canSend,
  send,
  onSettled,
}: OfflineQueueOptions<Item, Result>): OfflineQueue<Item> {
  let running: Promise<void> | undefined;

  function peek(): Item | undefined {
    return canSend() ? read()[0] : undefined;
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
      if (!isFinalRefusal(error)) throw error;
      return { kind: "refused", message: error.message };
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
