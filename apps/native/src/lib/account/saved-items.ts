// Favourites and filter presets. Each change is stored on the phone, and queued for the account.

import { without } from "es-toolkit";
import { z } from "zod";
import type { StoreApi } from "zustand/vanilla";

import type { Services } from "@/services/services";
import { createStoredState } from "@/services/stored-state";
import { MAX_FAVOURITES } from "@skyglint/api/account/saved-items";
import {
  FilterPreset,
  isPresetNameTaken,
  MAX_PRESETS,
  PresetName,
} from "@skyglint/api/catalog/filters";
import { isCatalogued } from "@skyglint/api/catalog/objects";
import { NoradId } from "@skyglint/api/fields";

import type { Outbox } from "./outbox";

/** Catalog numbers, oldest first. */
export interface FavouritesStore extends StoreApi<{ noradIds: number[] }> {
  hasRoom(): boolean;
  add(noradId: number): void;
  remove(noradId: number): void;
}

export interface PresetsStore extends StoreApi<{ presets: FilterPreset[] }> {
  save(preset: FilterPreset): void;
  remove(id: string): void;
}

export function createFavouritesStore(services: Services, outbox: Outbox): FavouritesStore {
  const store = createStoredState(services, {
    key: "favourites",
    schema: z.object({ noradIds: z.array(NoradId) }),
    initial: { noradIds: [] },
  });
  return {
    ...store,
    hasRoom: () => store.getState().noradIds.length < MAX_FAVOURITES,
    add(id) {
      if (!isCatalogued(id)) return;
      store.setState(({ noradIds }) => ({ noradIds: [...without(noradIds, id), id] }));
      outbox.add({ kind: "add-favourite", id });
    },
    remove(id) {
      store.setState(({ noradIds }) => ({ noradIds: without(noradIds, id) }));
      outbox.add({ kind: "remove-favourite", id });
    },
  };
}

export function createPresetsStore(services: Services, outbox: Outbox): PresetsStore {
  const store = createStoredState(services, {
    key: "presets",
    schema: z.object({ presets: z.array(FilterPreset) }),
    initial: { presets: [] },
  });

  function listOthers(id: string): FilterPreset[] {
    return store.getState().presets.filter((preset) => preset.id !== id);
  }

  return {
    ...store,
    save(preset) {
      store.setState({ presets: [...listOthers(preset.id), preset] });
      outbox.add({ kind: "save-preset", id: preset.id, preset });
    },
    remove(id) {
      store.setState({ presets: listOthers(id) });
      outbox.add({ kind: "delete-preset", id });
    },
  };
}

/** The rules for one more preset beside these. */
export function createNewPresetSchema(
  presets: FilterPreset[],
): z.ZodObject<{ name: typeof PresetName }> {
  const hasRoom = presets.length < MAX_PRESETS;
  return z.object({
    name: PresetName.refine(
      (name) => !isPresetNameTaken(presets, name),
      "You already have a preset with this name.",
    ).refine(() => hasRoom, `You can keep ${MAX_PRESETS} presets. Delete one first.`),
  });
}
