import { type Settings, settingsStore } from "@/lib/settings";

import { useAppStore } from "./use-app-store";

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useAppStore(settingsStore, (settings) => settings[name]);
}
