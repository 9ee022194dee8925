import { useEffect, useEffectEvent } from "react";

import { useServices } from "./use-services";

/** Calls `run` on mounting, and each time that the app comes back to the front. */
export function useOnForeground(run: () => void): void {
  const { lifecycle } = useServices();
  const runLatest = useEffectEvent(run);

  useEffect(() => {
    runLatest();
    return lifecycle.onChange((active) => {
      if (active) runLatest();
    });
  }, [lifecycle]);
}
