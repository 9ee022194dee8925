import { z } from "zod";

import { queueChange } from "@/lib/account/outbox";
import { oncePerApp } from "@/lib/once-per-app";
import { createStoredState } from "@/lib/stored-state";
import type { Services } from "@/services/services";
import { MAX_FAVOURITES } from "@skyglint/api/account/saved-items";
import { NoradId } from "@skyglint/api/fields";

/** Oldest first. */
export const favouritesStore = oncePerApp((services) =>
  createStoredState(services, {
    key: "favourites",
    schema: z.object({ noradIds: z.array(NoradId) }),
    initial: { noradIds: [] },
  }),
);

export function replaceFavourites(services: Services, noradIds: number[]): void {
  favouritesStore(services).setState({ noradIds });
}

export function hasRoomForFavourite(services: Services): boolean {
  return favouritesStore(services).getState().noradIds.length < MAX_FAVOURITES;
}

/** Every change that the user makes goes through here. */
export function setFavourite(services: Services, noradId: number, isFavourite: boolean): void {
  const others = favouritesStore(services)
    .getState()
    .noradIds.filter((id) => id !== noradId);
  replaceFavourites(services, isFavourite ? [...others, noradId] : others);
  queueChange(services, { kind: isFavourite ? "add-favourite" : "remove-favourite", id: noradId });
}
