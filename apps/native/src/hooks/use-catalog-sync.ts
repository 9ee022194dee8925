import { useCallback, useEffect } from "react";

import { type CatalogState, catalogStore } from "@/lib/catalog/store";
import { syncCatalog } from "@/lib/catalog/sync";
import { MINUTE_MS, SECOND_MS } from "@skyglint/astro/time";

import { useAppActive } from "./use-app-active";
import { useAppStore } from "./use-app-store";
import { useOnForeground } from "./use-on-foreground";
import { useOnServerBack } from "./use-reachable";
import { useServices } from "./use-services";

function chooseIntervalMs({ failure }: CatalogState): number {
  if (!failure) return 30 * MINUTE_MS;
  return failure.isServerStarting ? 3 * SECOND_MS : 2 * MINUTE_MS;
}

/** Keeps the catalog fresh for as long as the app is in front. */
export function useCatalogSync(): void {
  const services = useServices();
  const active = useAppActive();
  const intervalMs = useAppStore(catalogStore, chooseIntervalMs);
  const sync = useCallback(() => void syncCatalog(services), [services]);

  useOnForeground(sync);
  useOnServerBack(sync);
  useEffect(
    () => (active ? services.network.onConnect(sync) : undefined),
    [active, services, sync],
  );
  useEffect(
    () => (active ? services.clock.every(intervalMs, sync) : undefined),
    [active, intervalMs, services, sync],
  );
}
