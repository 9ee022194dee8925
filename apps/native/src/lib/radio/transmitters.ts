import { z } from "zod";

import type { FavouritesStore } from "@/lib/account/saved-items";
import type { Api } from "@/lib/api";
import { isRefusal, unwrap } from "@/lib/api-error";
import type { Services } from "@/services/services";
import { createStoredState } from "@/services/stored-state";
import { NoradId } from "@skyglint/api/fields";
import { Transmitter } from "@skyglint/api/radio";

const MAX_SAVED_OBJECTS = 200;
const MAX_PREFETCHED_FAVOURITES = 50;

const SavedRadio = z.object({
  noradId: NoradId,
  transmitters: z.array(Transmitter),
  /** The transmitter last tuned to. */
  chosenId: z.string().optional(),
});
type SavedRadio = z.infer<typeof SavedRadio>;

/** The query cache expires, and is dropped by an update. A field trip must not depend on it. */
export interface RadioCache {
  find(noradId: number): SavedRadio | undefined;
  download(noradId: number): Promise<Transmitter[]>;
  /** Fetches the latest favourites' frequencies, so that they are there offline without a visit. */
  downloadForFavourites(): Promise<void>;
  rememberChoice(transmitter: Transmitter): void;
}

export function createRadioCache(
  services: Services,
  { api, favourites }: { api: Api; favourites: FavouritesStore },
): RadioCache {
  const store = createStoredState(services, {
    key: "radio",
    schema: z.object({ latestFirst: z.array(SavedRadio) }),
    initial: { latestFirst: [] },
  });

  function find(noradId: number): SavedRadio | undefined {
    return store.getState().latestFirst.find((saved) => saved.noradId === noradId);
  }

  function save(radio: SavedRadio): void {
    const others = store.getState().latestFirst.filter(({ noradId }) => noradId !== radio.noradId);
    store.setState({ latestFirst: [radio, ...others].slice(0, MAX_SAVED_OBJECTS) });
  }

  async function download(noradId: number): Promise<Transmitter[]> {
    const { transmitters } = await unwrap(
      api.GET("/objects/{id}/transmitters", { params: { path: { id: noradId } } }),
    );
    // One with a status from a newer server would make the whole store unreadable at the next launch.
    const readable = transmitters.filter(
      (transmitter) => Transmitter.safeParse(transmitter).success,
    );
    save({ ...find(noradId), noradId, transmitters: readable });
    return transmitters;
  }

  return {
    find,
    download,
    async downloadForFavourites() {
      for (const noradId of favourites.getState().noradIds.slice(-MAX_PREFETCHED_FAVOURITES)) {
        if (find(noradId)) continue;
        try {
          await download(noradId);
        } catch (error) {
          // The rest would fail alike, and can wait for the next chance.
          if (!isRefusal(error, "not_found")) return;
        }
      }
    },
    rememberChoice({ noradId, id }) {
      const saved = find(noradId);
      if (saved) save({ ...saved, chosenId: id });
    },
  };
}
