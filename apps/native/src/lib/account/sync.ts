import { isEqual } from "es-toolkit";

import type { Api } from "@/lib/api";
import { reportUnexpected, unwrap } from "@/lib/api-error";
import type { Route } from "@/lib/backoff";
import type { Services } from "@/services/services";
import type { SavedItems } from "@skyglint/api/account/saved-items";
import { FilterPreset } from "@skyglint/api/catalog/filters";

import type { Outbox } from "./outbox";
import type { FavouritesStore, PresetsStore } from "./saved-items";
import type { SessionStore } from "./session";

export const ACCOUNT_SYNC_ROUTES: Route[] = [
  "/me/favourites",
  "/me/favourites/{noradId}",
  "/me/presets",
  "/me/presets/{id}",
  "/me/merge",
];

const NOTHING: SavedItems = { favourites: [], presets: [] };

/** Keeps favourites and presets the same on the phone and in the account. */
export interface AccountSync {
  /** Sends the outbox in order, then takes what the account holds. It joins a run that is under way. */
  run(): Promise<void>;
  /** Queues a guest's items for the account that has just signed in. */
  mergeGuestItems(): void;
  clear(): void;
}

interface Dependencies {
  api: Api;
  session: SessionStore;
  outbox: Outbox;
  favourites: FavouritesStore;
  presets: PresetsStore;
}

export function createAccountSync(
  { crashReporter }: Services,
  { api, session, outbox, favourites, presets }: Dependencies,
): AccountSync {
  let running: Promise<void> | null = null;

  function readItems(): SavedItems {
    return { favourites: favourites.getState().noradIds, presets: presets.getState().presets };
  }

  function writeItems(items: SavedItems): void {
    // New favourites make the Globe and the Sky go through the catalog again.
    if (isEqual(items, readItems())) return;
    favourites.setState({ noradIds: items.favourites });
    presets.setState({ presets: items.presets });
  }

  /** Takes the account's lists, and gives false if the phone changed while they were on their way. */
  async function download(): Promise<boolean> {
    const sessionBefore = session.getState();
    const [theirFavourites, theirPresets] = await Promise.all([
      unwrap(api.GET("/me/favourites")),
      unwrap(api.GET("/me/presets")),
    ]);
    if (session.getState() !== sessionBefore || outbox.getState().changes.length > 0) return false;
    writeItems({
      favourites: theirFavourites.favourites,
      // A newer app may save presets that this build cannot apply. They stay in the account.
      presets: theirPresets.presets.flatMap((preset) => FilterPreset.safeParse(preset).data ?? []),
    });
    return true;
  }

  async function uploadThenDownload(): Promise<void> {
    while (session.isSignedIn()) {
      if (outbox.getState().changes.length > 0) await outbox.flush();
      else if (await download()) return;
    }
  }

  return {
    run() {
      running ??= uploadThenDownload()
        .catch((error) => reportUnexpected(crashReporter, error))
        .finally(() => (running = null));
      return running;
    },
    mergeGuestItems() {
      const items = readItems();
      if (!isEqual(items, NOTHING)) outbox.add({ kind: "merge", id: "guest", items });
    },
    clear() {
      outbox.clear();
      writeItems(NOTHING);
    },
  };
}
