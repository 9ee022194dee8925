import { z } from "zod";

import { queueChange } from "@/lib/account/outbox";
import { oncePerApp } from "@/lib/once-per-app";
import { createStoredState } from "@/lib/stored-state";
import type { Services } from "@/services/services";
import {
  FilterPreset,
  type Filters,
  isPresetNameTaken,
  MAX_PRESETS,
  PresetName,
} from "@skyglint/api/catalog/filters";

export const presetsStore = oncePerApp((services) =>
  createStoredState(services, {
    key: "presets",
    schema: z.object({ presets: z.array(FilterPreset) }),
    initial: { presets: [] },
  }),
);

export function replacePresets(services: Services, presets: FilterPreset[]): void {
  presetsStore(services).setState({ presets });
}

function listOthers(services: Services, id: string): FilterPreset[] {
  const { presets } = presetsStore(services).getState();
  return presets.filter((preset) => preset.id !== id);
}

/** Every change that the user makes goes through this or `deletePreset`. */
export function savePreset(services: Services, preset: FilterPreset): void {
  replacePresets(services, [...listOthers(services, preset.id), preset]);
  queueChange(services, { kind: "save-preset", id: preset.id, preset });
}

export function deletePreset(services: Services, id: string): void {
  replacePresets(services, listOthers(services, id));
  queueChange(services, { kind: "delete-preset", id });
}

/** Gives the reason if it cannot be saved, and null if it was. */
export function createPreset(
  services: Services,
  typedName: string,
  filters: Filters,
): string | null {
  const parsed = PresetName.safeParse(typedName);
  if (!parsed.success) return parsed.error.issues[0]!.message;

  const name = parsed.data;
  const { presets } = presetsStore(services).getState();
  if (isPresetNameTaken(presets, name)) return "You already have a preset with this name.";
  if (presets.length >= MAX_PRESETS)
    return `You can keep ${MAX_PRESETS} presets. Delete one first.`;

  savePreset(services, { ...filters, id: services.system.randomUuid(), name });
  return null;
}
