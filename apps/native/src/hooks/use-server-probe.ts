import { useEffect } from "react";

import { SECOND_MS } from "@skyglint/astro/time";

import { useReachable } from "./use-reachable";
import { useServices } from "./use-services";

const PROBE_INTERVAL_MS = 20 * SECOND_MS;

/** While the server is out of reach, keeps asking for it, so that the app notices its return. */
export function useServerProbe(): void {
  const { api, clock, lifecycle, network } = useServices();
  const reachable = useReachable();

  useEffect(() => {
    if (reachable) return undefined;

    function probe(): void {
      // The client records the outcome in `api.connection`.
      if (lifecycle.isActive()) api.GET("/health").catch(() => {});
    }

    const stops = [
      clock.every(PROBE_INTERVAL_MS, probe),
      network.onConnect(probe),
      lifecycle.onChange(probe),
    ];
    return () => stops.forEach((stop) => stop());
  }, [api, clock, lifecycle, network, reachable]);
}
