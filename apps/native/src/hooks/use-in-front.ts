import { useIsFocused } from "expo-router";

import { useAppActive } from "./use-app-active";

/** Whether the user can see this screen. Cameras, sensors and GL must stop when they cannot. */
export function useInFront(): boolean {
  const focused = useIsFocused();
  const active = useAppActive();
  return focused && active;
}
