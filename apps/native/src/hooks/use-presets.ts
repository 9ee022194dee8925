import { presetsStore } from "@/lib/presets";
import type { FilterPreset } from "@skyglint/api/filters";

import { useAppStore } from "./use-app-store";

export function usePresets(): FilterPreset[] {
  return useAppStore(presetsStore, ({ presets }) => presets);
}
