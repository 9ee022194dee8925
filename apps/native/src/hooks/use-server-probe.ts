import { useEffect } from "react";

import type { Route } from "@/lib/backoff";
import type { Services } from "@/services/services";
import { SECOND_MS } from "@skyglint/astro/time";

import { useBackgroundSync } from "./use-polling";
import { useServices } from "./use-services";

const ROUTES: Route[] = ["/health"];
const PROBE_INTERVAL_MS = 20 * SECOND_MS;

function probeIfUnreachable({ api, lifecycle }: Services): void {
  // The client records the outcome in `api.connection`.
  if (lifecycle.isActive() && !api.connection.getState().reachable) {
    api.GET("/health").catch(() => {});
  }
}

/** While the server is unreachable, keeps asking for it, so that the app notices its return. */
export function useServerProbe(): void {
  const { network } = useServices();
  const probe = useBackgroundSync(probeIfUnreachable, {
    routes: ROUTES,
    intervalMs: PROBE_INTERVAL_MS,
  });
  useEffect(() => network.onConnect(probe), [network, probe]);
}
