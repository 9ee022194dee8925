import { createStore } from "zustand/vanilla";

import { oncePerApp } from "@/lib/once-per-app";

import { useAppStore } from "./use-app-store";

const sensorsStore = oncePerApp(({ motion, crashReporter }) => {
  // Nearly every phone has them, so assuming so spares nearly everyone a tab bar that jumps.
  const store = createStore(() => ({ available: true }));
  motion.isAvailable().then((available) => store.setState({ available }), crashReporter.report);
  return store;
});

/** Whether the phone can tell where it points. Sky and SatSpot are hidden if not. */
export function useHasMotion(): boolean {
  return useAppStore(sensorsStore, ({ available }) => available);
}
