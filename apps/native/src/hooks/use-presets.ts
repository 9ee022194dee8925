import { presetsStore } from "@/lib/catalog/presets";
import type { FilterPreset } from "@skyglint/api/catalog/filters";

import { useAppStore } from "./use-app-store";

export function usePresets(): FilterPreset[] {
  return useAppStore(presetsStore, ({ presets }) => presets);
}
