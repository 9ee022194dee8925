import { isEqual } from "es-toolkit";

import { isFinalRefusal, reportUnexpected, unwrap } from "@/lib/api-error";
import type { Route } from "@/lib/backoff";
import { favouritesStore, replaceFavourites } from "@/lib/catalog/favourites";
import { presetsStore, replacePresets } from "@/lib/catalog/presets";
import { formatNumber } from "@/lib/format";
import { oncePerApp } from "@/lib/once-per-app";
import type { Api } from "@/services/api";
import type { Services } from "@/services/services";
import type { SavedItems } from "@skyglint/api/account/saved-items";
import { FilterPreset } from "@skyglint/api/catalog/filters";

import { type Change, clearOutbox, outboxStore, queueChange, settleChange } from "./outbox";
import { onAccountLeft, sessionStore } from "./session";

export const SAVED_ITEMS_ROUTES: Route[] = [
  "/me/favourites",
  "/me/favourites/{noradId}",
  "/me/presets",
  "/me/presets/{id}",
  "/me/merge",
];

const NOTHING: SavedItems = { favourites: [], presets: [] };

const runOf = oncePerApp((): { current: Promise<void> | null } => ({ current: null }));

function readItems(services: Services): SavedItems {
  return {
    favourites: favouritesStore(services).getState().noradIds,
    presets: presetsStore(services).getState().presets,
  };
}

function writeItems(services: Services, items: SavedItems): void {
  // New favourites make the Globe and the Sky go through the catalog again.
  if (isEqual(items, readItems(services))) return;
  replaceFavourites(services, items.favourites);
  replacePresets(services, items.presets);
}

function request(api: Api, change: Change): Promise<{ leftOut: number } | undefined> {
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

/** Gives what to tell the player if any of it was refused, and throws if it is worth another try. */
async function upload(api: Api, change: Change): Promise<string | undefined> {
  try {
    const leftOut = (await request(api, change))?.leftOut;
    if (!leftOut) return undefined;
    return `${formatNumber(leftOut)} of this phone’s favourites and presets could not join your account. Either it is full, or the object has left the catalog.`;
  } catch (error) {
    if (!isFinalRefusal(error)) throw error;
    return `A change was not saved. ${error.message}`;
  }
}

/** Takes the account's lists, and gives false if the phone changed while they were on their way. */
async function download(services: Services): Promise<boolean> {
  const session = sessionStore(services).getState();
  const [{ favourites }, { presets }] = await Promise.all([
    unwrap(services.api.GET("/me/favourites")),
    unwrap(services.api.GET("/me/presets")),
  ]);
  const isCurrent =
    sessionStore(services).getState() === session &&
    outboxStore(services).getState().changes.length === 0;
  // A newer app may save presets that this build cannot apply. They stay in the account.
  const readable = presets.filter((preset) => FilterPreset.safeParse(preset).success);
  if (isCurrent) writeItems(services, { favourites, presets: readable });
  return isCurrent;
}

async function exchange(services: Services): Promise<void> {
  while (sessionStore(services).getState().status === "signed-in") {
    const [change] = outboxStore(services).getState().changes;
    if (change) settleChange(services, change, await upload(services.api, change));
    else if (await download(services)) return;
  }
}

/** Sends the outbox in order, then takes what the account holds. It joins a run that is under way. */
export function syncSavedItems(services: Services): Promise<void> {
  const run = runOf(services);
  run.current ??= exchange(services)
    .catch((error) => reportUnexpected(services.crashReporter, error))
    .finally(() => (run.current = null));
  return run.current;
}

/** A guest's items join the account that signs in, and an account's items leave with it. */
export function followSession(services: Services): () => void {
  const stopClearing = onAccountLeft(services, () => {
    clearOutbox(services);
    writeItems(services, NOTHING);
  });
  const stopMerging = sessionStore(services).subscribe((_, previous) => {
    const items = readItems(services);
    if (previous.status === "guest" && !isEqual(items, NOTHING)) {
      queueChange(services, { kind: "merge", id: "guest", items });
    }
    void syncSavedItems(services);
  });
  return () => {
    stopClearing();
    stopMerging();
  };
}
