import { useEffect, useEffectEvent } from "react";
import { useStore } from "zustand";

import { useServices } from "./use-services";

/** Whether the server answered the latest request. */
export function useReachable(): boolean {
  return useStore(useServices().api.connection, ({ reachable }) => reachable);
}

/** Calls `run` each time that the server answers after having been out of reach. */
export function useOnServerBack(run: () => void): void {
  const { api } = useServices();
  const runLatest = useEffectEvent(run);

  useEffect(
    () =>
      api.connection.subscribe(({ reachable }, previous) => {
        if (reachable && !previous.reachable) runLatest();
      }),
    [api],
  );
}
