import { useEffect } from "react";

import type { Route } from "@/lib/backoff";
import { catalogStore } from "@/lib/catalog/store";
import { syncCatalog } from "@/lib/catalog/sync";
import { MINUTE_MS } from "@skyglint/astro/time";

import { useAppActive } from "./use-app-active";
import { useAppStore } from "./use-app-store";
import { useBackgroundSync } from "./use-polling";
import { useServices } from "./use-services";

const ROUTES: Route[] = ["/catalog", "/elements"];

/** Keeps the catalog fresh for as long as the app is in front. */
export function useCatalogSync(): void {
  const { network } = useServices();
  const active = useAppActive();
  const hasFailed = useAppStore(catalogStore, ({ failure }) => failure !== null);
  // A download that broke off began as a success, so no backoff retries it.
  const intervalMs = (hasFailed ? 2 : 30) * MINUTE_MS;
  const sync = useBackgroundSync(syncCatalog, { routes: ROUTES, intervalMs });

  useEffect(
    () => (active && hasFailed ? network.onConnect(sync) : undefined),
    [active, hasFailed, network, sync],
  );
}
