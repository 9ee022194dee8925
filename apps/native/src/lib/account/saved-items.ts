// Favourites and filter presets. Each change is stored on the phone, and queued for the account.

import { without } from "es-toolkit";
import { z } from "zod";
import type { StoreApi } from "zustand/vanilla";

import type { Services } from "@/services/services";
import { createStoredState } from "@/services/stored-state";
import { MAX_FAVOURITES } from "@skyglint/api/account/saved-items";
import {
  FilterPreset,
  type Filters,
  isPresetNameTaken,
  MAX_PRESETS,
  PresetName,
} from "@skyglint/api/catalog/filters";
import { NoradId } from "@skyglint/api/fields";

import type { Outbox } from "./outbox";

/** Catalog numbers, oldest first. */
export interface FavouritesStore extends StoreApi<{ noradIds: number[] }> {
  hasRoom(): boolean;
  add(noradId: number): void;
  remove(noradId: number): void;
}

export interface PresetsStore extends StoreApi<{ presets: FilterPreset[] }> {
  /** Gives the reason if it cannot be saved, and null if it was. */
  create(typedName: string, filters: Filters): string | null;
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

  function save(preset: FilterPreset): void {
    store.setState({ presets: [...listOthers(preset.id), preset] });
    outbox.add({ kind: "save-preset", id: preset.id, preset });
  }

  return {
    ...store,
    create(typedName, filters) {
      const { data: name, error } = PresetName.safeParse(typedName);
      if (error) return error.issues[0]!.message;

      const { presets } = store.getState();
      if (isPresetNameTaken(presets, name)) return "You already have a preset with this name.";
      if (presets.length >= MAX_PRESETS)
        return `You can keep ${MAX_PRESETS} presets. Delete one first.`;

      save({ ...filters, id: services.system.randomUuid(), name });
      return null;
    },
    save,
    remove(id) {
      store.setState({ presets: listOthers(id) });
      outbox.add({ kind: "delete-preset", id });
    },
  };
}
