import { useIsFocused } from "expo-router";
import { useEffect, useSyncExternalStore } from "react";

import { useApp } from "./use-app";

function useAppActive(): boolean {
  const { lifecycle } = useApp();
  return useSyncExternalStore(lifecycle.onChange, lifecycle.isActive);
}

/** Whether the user can see this screen. Cameras, sensors and GL must stop when they cannot. */
export function useInFront(): boolean {
  const focused = useIsFocused();
  const active = useAppActive();
  return focused && active;
}

/** Keeps the display on while this screen is in front. */
export function useKeepAwake(isNeeded = true): void {
  const { system } = useApp();
  const isOn = useInFront() && isNeeded;
  useEffect(() => (isOn ? system.keepAwake() : undefined), [isOn, system]);
}
