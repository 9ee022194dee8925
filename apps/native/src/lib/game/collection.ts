import { z } from "zod";
import type { StoreApi } from "zustand/vanilla";

import type { SessionStore } from "@/lib/account/session";
import type { Api } from "@/lib/api";
import { unwrap } from "@/lib/api-error";
import type { Services } from "@/services/services";
import { createStoredState } from "@/services/stored-state";
import type { Catch } from "@skyglint/api/game/catches";
import { addCatches, Collection } from "@skyglint/api/game/collection";

/** `saved` is null until the first download. */
const SavedCollection = z.object({ userId: z.string().nullable(), saved: Collection.nullable() });
type SavedCollection = z.infer<typeof SavedCollection>;

const NONE: SavedCollection = { userId: null, saved: null };

/** Kept apart from the query cache, which expires and is dropped by an update. */
export interface CollectionStore extends StoreApi<SavedCollection> {
  download(signal?: AbortSignal): Promise<Collection>;
  /** For a catch that the server has accepted, in case the next download fails. */
  add(caught: Catch): void;
  clear(): void;
}

export function createCollectionStore(
  services: Services,
  { api, session }: { api: Api; session: SessionStore },
): CollectionStore {
  const store = createStoredState(services, {
    key: "collection",
    schema: SavedCollection,
    initial: NONE,
  });
  const readUserId = (): string | null => session.getState().user?.id ?? null;
  if (store.getState().userId !== readUserId()) store.setState(NONE);

  return {
    ...store,
    async download(signal) {
      const userId = readUserId();
      const saved = await unwrap(api.GET("/me/collection", { signal }));
      if (userId === readUserId()) store.setState({ userId, saved });
      return saved;
    },
    add: (caught) =>
      store.setState(({ saved }) => ({ saved: saved && addCatches(saved, [caught]) })),
    clear: () => store.setState(NONE),
  };
}
