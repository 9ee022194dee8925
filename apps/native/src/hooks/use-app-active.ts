import { useSyncExternalStore } from "react";

import { useServices } from "./use-services";

export function useAppActive(): boolean {
  const { lifecycle } = useServices();
  return useSyncExternalStore(lifecycle.onChange, lifecycle.isActive);
}
