import { createContext, use } from "react";
import { useStore } from "zustand";

import type { App } from "@/create-app";
import type { Settings } from "@/lib/settings";

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error("useApp was called outside Root");
  return app;
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useApp().settings, (settings) => settings[name]);
}
