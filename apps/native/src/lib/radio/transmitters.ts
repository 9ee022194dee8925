import { once } from "es-toolkit";
import { z } from "zod";
import type { StoreApi } from "zustand/vanilla";

import type { FavouritesStore } from "@/lib/account/saved-items";
import type { Api } from "@/lib/api";
import { isRefusal, unwrap } from "@/lib/api-error";
import type { Services } from "@/services/services";
import { createStoredState } from "@/services/stored-state";
import { NoradId } from "@skyglint/api/fields";
import { RadioSatellite, Transmitter } from "@skyglint/api/radio";
import { HOUR_MS } from "@skyglint/astro/time";

const MAX_SAVED_OBJECTS = 200;
const MAX_PREFETCHED_FAVOURITES = 50;
const MAX_SATELLITES_AGE_MS = 12 * HOUR_MS;

const SavedRadio = z.object({
  noradId: NoradId,
  transmitters: z.array(Transmitter),
  /** The transmitter last tuned to. */
  chosenId: z.string().optional(),
});
export type SavedRadio = z.infer<typeof SavedRadio>;

const RadioState = z.object({
  latestFirst: z.array(SavedRadio),
  satellitesAtMs: z.number().default(0),
});

/** The query cache expires, and is dropped by an update. A field trip must not depend on it. */
export interface RadioCache extends StoreApi<z.infer<typeof RadioState>> {
  find(noradId: number): SavedRadio | undefined;
  download(noradId: number): Promise<Transmitter[]>;
  /** Fetches the latest favourites' frequencies, so that they are there offline without a visit. */
  downloadForFavourites(): Promise<void>;
  rememberChoice(transmitter: Transmitter): void;
  /** The FM, linear and weather-picture satellites, or undefined before their first download. */
  listSatellites(): RadioSatellite[] | undefined;
  downloadSatellites(): Promise<RadioSatellite[]>;
  areSatellitesStale(): boolean;
}

/** One with a status from a newer server would make a whole store unreadable at the next launch. */
function keepReadable(transmitters: Transmitter[]): Transmitter[] {
  return transmitters.filter((transmitter) => Transmitter.safeParse(transmitter).success);
}

export function createRadioCache(
  services: Services,
  { api, favourites }: { api: Api; favourites: FavouritesStore },
): RadioCache {
  const store = createStoredState(services, {
    key: "radio",
    schema: RadioState,
    initial: { latestFirst: [], satellitesAtMs: 0 },
  });
  // Hundreds of transmitters, so they are read when first needed and not at start-up.
  const openSatellites = once(() =>
    createStoredState(services, {
      key: "radio-satellites",
      schema: z.object({ satellites: z.array(RadioSatellite).optional() }),
      initial: {},
    }),
  );

  function listSatellites(): RadioSatellite[] | undefined {
    return openSatellites().getState().satellites;
  }

  function findSaved(noradId: number): SavedRadio | undefined {
    return store.getState().latestFirst.find((saved) => saved.noradId === noradId);
  }

  /** The list of satellites is kept fresh in the background, so its transmitters win. */
  function find(noradId: number): SavedRadio | undefined {
    const saved = findSaved(noradId);
    const listed = listSatellites()?.find((satellite) => satellite.noradId === noradId);
    return listed ? { ...saved, noradId, transmitters: listed.transmitters } : saved;
  }

  function save(radio: SavedRadio): void {
    const others = store.getState().latestFirst.filter(({ noradId }) => noradId !== radio.noradId);
    store.setState({ latestFirst: [radio, ...others].slice(0, MAX_SAVED_OBJECTS) });
  }

  async function download(noradId: number): Promise<Transmitter[]> {
    const { transmitters } = await unwrap(
      api.GET("/objects/{id}/transmitters", { params: { path: { id: noradId } } }),
    );
    save({ ...findSaved(noradId), noradId, transmitters: keepReadable(transmitters) });
    return transmitters;
  }

  return {
    ...store,
    find,
    download,
    async downloadForFavourites() {
      for (const noradId of favourites.getState().noradIds.slice(-MAX_PREFETCHED_FAVOURITES)) {
        if (findSaved(noradId)) continue;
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
    listSatellites,
    async downloadSatellites() {
      const reply = await unwrap(api.GET("/transmitters"));
      const satellites = reply.satellites.map((satellite) => ({
        ...satellite,
        transmitters: keepReadable(satellite.transmitters),
      }));
      openSatellites().setState({ satellites });
      store.setState({ satellitesAtMs: services.clock.nowMs() });
      return satellites;
    },
    areSatellitesStale: () =>
      Math.abs(services.clock.nowMs() - store.getState().satellitesAtMs) > MAX_SATELLITES_AGE_MS,
  };
}
