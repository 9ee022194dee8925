import { z } from "zod";

import { isRefusal, unwrap } from "@/lib/api-error";
import { favouritesStore } from "@/lib/catalog/favourites";
import { oncePerApp } from "@/lib/once-per-app";
import { createStoredState } from "@/lib/stored-state";
import type { Services } from "@/services/services";
import { NoradId } from "@skyglint/api/fields";
import { Transmitter } from "@skyglint/api/radio";

const MOST_SAVED = 200;
const MOST_FAVOURITES_AHEAD = 50;

const SavedRadio = z.object({
  noradId: NoradId,
  transmitters: z.array(Transmitter),
  /** The transmitter last tuned to. */
  chosenId: z.string().optional(),
});
type SavedRadio = z.infer<typeof SavedRadio>;

// The query cache expires, and is dropped by an update. A field trip must not depend on it.
const radioStore = oncePerApp((services) =>
  createStoredState(services, {
    key: "radio",
    schema: z.object({ latestFirst: z.array(SavedRadio) }),
    initial: { latestFirst: [] },
  }),
);

export function findSavedRadio(services: Services, noradId: number): SavedRadio | undefined {
  const { latestFirst } = radioStore(services).getState();
  return latestFirst.find((saved) => saved.noradId === noradId);
}

function saveRadio(services: Services, radio: SavedRadio): void {
  radioStore(services).setState(({ latestFirst }) => {
    const others = latestFirst.filter(({ noradId }) => noradId !== radio.noradId);
    return { latestFirst: [radio, ...others].slice(0, MOST_SAVED) };
  });
}

export async function downloadTransmitters(
  services: Services,
  noradId: number,
): Promise<Transmitter[]> {
  const { transmitters } = await unwrap(
    services.api.GET("/objects/{id}/transmitters", { params: { path: { id: noradId } } }),
  );
  // One with a status from a newer server would make the whole store unreadable at the next launch.
  const readable = transmitters.filter((transmitter) => Transmitter.safeParse(transmitter).success);
  saveRadio(services, { ...findSavedRadio(services, noradId), noradId, transmitters: readable });
  return transmitters;
}

/** Fetches the latest favourites' frequencies, so that they are there offline without a visit. */
export async function downloadForFavourites(services: Services): Promise<void> {
  const { noradIds } = favouritesStore(services).getState();
  for (const noradId of noradIds.slice(-MOST_FAVOURITES_AHEAD)) {
    if (findSavedRadio(services, noradId)) continue;
    try {
      await downloadTransmitters(services, noradId);
    } catch (error) {
      // The rest would fail alike, and can wait for the next chance.
      if (!isRefusal(error, "not_found")) return;
    }
  }
}

export function rememberChoice(services: Services, { noradId, id }: Transmitter): void {
  const saved = findSavedRadio(services, noradId);
  if (saved) saveRadio(services, { ...saved, chosenId: id });
}
