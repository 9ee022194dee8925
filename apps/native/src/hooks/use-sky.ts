import { useStore } from "zustand";

import { useApp } from "./use-app";

/** Whether the phone can tell where it points. Sky and SatSpot are hidden if not. */
export function useHasMotion(): boolean {
  return useStore(useApp().pointing.sensors, ({ available }) => available);
}

/** Whether the sensors are running, and have given a reading. */
export function useIsPointing(): boolean {
  return useStore(useApp().pointing, ({ axes }) => axes !== null);
}
