import { z } from "zod";
import type { StoreApi } from "zustand/vanilla";

import type { SessionStore } from "@/lib/account/session";
import type { Api } from "@/lib/api";
import { reportUnexpected, unwrap } from "@/lib/api-error";
import { createOfflineQueue } from "@/lib/offline-queue";
import { toast } from "@/lib/toast";
import type { Services } from "@/services/services";
import { createStoredState } from "@/services/stored-state";
import type { Player } from "@skyglint/api/friends";
import { SECOND_MS } from "@skyglint/astro/time";

/** A little longer than the toast that offers the undo. */
export const UNDO_WINDOW_MS = 10 * SECOND_MS;

const DeclineState = z.object({
  /** Oldest first. */
  waiting: z.array(z.object({ playerId: z.string(), declinedAtMs: z.number() })),
});
type DeclineState = z.infer<typeof DeclineState>;

/**
 * A decline bars the sender for a month, so it waits on the phone for a moment before it is sent.
 * Undoing it then takes no request, and cannot fail.
 */
export interface DeclineQueue extends StoreApi<DeclineState> {
  add(player: Player): void;
  /** Sends those that can no longer be undone. */
  flush(): Promise<void>;
  clear(): void;
}

export function createDeclineQueue(
  services: Services,
  { api, session, onSent }: { api: Api; session: SessionStore; onSent(playerId: string): void },
): DeclineQueue {
  const { clock, crashReporter } = services;
  const store = createStoredState(services, {
    key: "declines",
    schema: DeclineState,
    initial: { waiting: [] },
  });

  function canSend(): boolean {
    const [oldest] = store.getState().waiting;
    if (!oldest || !session.isSignedIn()) return false;
    // The phone's clock can be set back.
    return Math.abs(clock.nowMs() - oldest.declinedAtMs) >= UNDO_WINDOW_MS;
  }

  function remove(playerId: string): void {
    store.setState(({ waiting }) => ({
      waiting: waiting.filter((decline) => decline.playerId !== playerId),
    }));
  }

  const queue = createOfflineQueue({
    read: () => store.getState().waiting,
    write: (waiting) => store.setState({ waiting }),
    canSend,
    send: ({ playerId }) =>
      unwrap(api.POST("/orbit/requests/{playerId}/decline", { params: { path: { playerId } } })),
    onSettled: ({ playerId }) => onSent(playerId),
  });

  return {
    ...store,
    add({ id: playerId, handle }) {
      remove(playerId);
      store.setState(({ waiting }) => ({
        waiting: [...waiting, { playerId, declinedAtMs: clock.nowMs() }],
      }));
      toast.info(`Declined ${handle}`, { label: "Undo", onPress: () => remove(playerId) });
    },
    flush: () => queue.flush().catch((error) => reportUnexpected(crashReporter, error)),
    clear: () => store.setState({ waiting: [] }),
  };
}
