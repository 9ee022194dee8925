import { without } from "es-toolkit";
import { z } from "zod";
import type { StoreApi } from "zustand/vanilla";

import type { Api } from "@/lib/api";
import { unwrap } from "@/lib/api-error";
import { formatNumber } from "@/lib/format";
import { createOfflineQueue } from "@/lib/offline-queue";
import { toast } from "@/lib/toast";
import type { Services } from "@/services/services";
import { createStoredState } from "@/services/stored-state";
import { SavedItems } from "@skyglint/api/account/saved-items";
import { FilterPreset, PresetId } from "@skyglint/api/catalog/filters";
import { NoradId } from "@skyglint/api/fields";

import type { SessionStore } from "./session";

const Change = z.discriminatedUnion("kind", [
  z.object({ kind: z.enum(["add-favourite", "remove-favourite"]), id: NoradId }),
  z.object({ kind: z.literal("save-preset"), id: PresetId, preset: FilterPreset }),
  z.object({ kind: z.literal("delete-preset"), id: PresetId }),
  z.object({ kind: z.literal("merge"), id: z.literal("guest"), items: SavedItems }),
]);
type Change = z.infer<typeof Change>;

const OutboxState = z.object({
  /** Oldest first. */
  changes: z.array(Change),
  /** Why changes were refused. They stay until the player has read them. */
  notices: z.array(z.string()),
});
type OutboxState = z.infer<typeof OutboxState>;

const EMPTY: OutboxState = { changes: [], notices: [] };

/** Changes to favourites and presets that the account has yet to receive. */
export interface Outbox extends StoreApi<OutboxState> {
  /** It replaces any earlier change to the same item. A guest has no account to send it to. */
  add(change: Change): void;
  /** Rejects if a change has to wait. */
  flush(): Promise<void>;
  dismissNotice(notice: string): void;
  clear(): void;
}

function sendChange(api: Api, change: Change): Promise<{ leftOut: number } | undefined> {
  switch (change.kind) {
    case "add-favourite":
      return unwrap(
        api.PUT("/me/favourites/{noradId}", { params: { path: { noradId: change.id } } }),
      );
    case "remove-favourite":
      return unwrap(
        api.DELETE("/me/favourites/{noradId}", { params: { path: { noradId: change.id } } }),
      );
    case "save-preset":
      return unwrap(
        api.PUT("/me/presets/{id}", { params: { path: { id: change.id } }, body: change.preset }),
      );
    case "delete-preset":
      return unwrap(api.DELETE("/me/presets/{id}", { params: { path: { id: change.id } } }));
    case "merge":
      return unwrap(api.POST("/me/merge", { body: change.items }));
  }
}

function dependsOn(change: Change, earlier: Change): boolean {
  // A new preset may need the room, or the name, of the deleted one.
  if (earlier.kind === "delete-preset") return change.kind === "save-preset";
  if (earlier.kind !== "merge") return false;
  const { favourites, presets } = earlier.items;
  return [...favourites, ...presets.map(({ id }) => id)].includes(change.id);
}

export function createOutbox(
  services: Services,
  { api, session }: { api: Api; session: SessionStore },
): Outbox {
  const store = createStoredState(services, { key: "outbox", schema: OutboxState, initial: EMPTY });

  function addNotice(notice: string): void {
    store.setState(({ notices }) => ({ notices: [...notices, notice] }));
    toast.error("Not saved. See Profile");
  }

  const queue = createOfflineQueue({
    read: () => store.getState().changes,
    write: (changes) => store.setState({ changes }),
    canSend: session.isSignedIn,
    dependsOn,
    send: (change) => sendChange(api, change),
    onSettled(_change, outcome) {
      if (outcome.kind === "refused") addNotice(`A change was not saved. ${outcome.message}`);
      else if (outcome.result?.leftOut) {
        addNotice(
          `${formatNumber(outcome.result.leftOut)} of this phone’s favourites and presets could not join your account. Either it is full, or the object has left the catalog.`,
        );
      }
    },
  });

  return {
    ...store,
    add(change) {
      if (session.getState().status === "guest") return;
      store.setState(({ changes }) => ({
        changes: [...changes.filter(({ id }) => id !== change.id), change],
      }));
    },
    flush: queue.flush,
    dismissNotice: (notice) =>
      store.setState(({ notices }) => ({ notices: without(notices, notice) })),
    clear: () => store.setState(EMPTY),
  };
}
