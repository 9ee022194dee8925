import { z } from "zod";

import { oncePerApp } from "@/lib/once-per-app";
import { createStoredState } from "@/lib/stored-state";
import type { Services } from "@/services/services";
import { SavedItems } from "@skyglint/api/account/saved-items";
import { FilterPreset, PresetId } from "@skyglint/api/catalog/filters";
import { NoradId } from "@skyglint/api/fields";

import { sessionStore } from "./session";

const Change = z.discriminatedUnion("kind", [
  z.object({ kind: z.enum(["add-favourite", "remove-favourite"]), id: NoradId }),
  z.object({ kind: z.literal("save-preset"), id: PresetId, preset: FilterPreset }),
  z.object({ kind: z.literal("delete-preset"), id: PresetId }),
  z.object({ kind: z.literal("merge"), id: z.literal("guest"), items: SavedItems }),
]);
export type Change = z.infer<typeof Change>;

const Outbox = z.object({
  /** Oldest first. */
  changes: z.array(Change),
  /** Why changes were refused. They stay until the player has read them. */
  notices: z.array(z.string()),
});
type Outbox = z.infer<typeof Outbox>;

const EMPTY: Outbox = { changes: [], notices: [] };

/** Changes to favourites and presets that the account has yet to receive. */
export const outboxStore = oncePerApp((services) =>
  createStoredState(services, { key: "outbox", schema: Outbox, initial: EMPTY }),
);

/** It replaces any earlier change to the same item. A guest has no account to send it to. */
export function queueChange(services: Services, change: Change): void {
  if (sessionStore(services).getState().status === "guest") return;
  outboxStore(services).setState(({ changes }) => ({
    changes: [...changes.filter(({ id }) => id !== change.id), change],
  }));
}

/** Takes out a change that the server has answered for good. */
export function settleChange(services: Services, change: Change, notice?: string): void {
  const store = outboxStore(services);
  const { changes, notices } = store.getState();
  // While it was being sent it may have been replaced, or its account may have left.
  if (!changes.includes(change)) return;
  store.setState({
    changes: changes.filter((other) => other !== change),
    notices: notice ? [...notices, notice] : notices,
  });
}

export function dismissOutboxNotice(services: Services, notice: string): void {
  outboxStore(services).setState(({ notices }) => ({
    notices: notices.filter((other) => other !== notice),
  }));
}

export function clearOutbox(services: Services): void {
  outboxStore(services).setState(EMPTY);
}
