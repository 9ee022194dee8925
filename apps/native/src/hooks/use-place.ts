import { useCallback, useEffect } from "react";

import {
  formatStaleAge,
  type Place,
  placeStore,
  refreshPlace,
  selectPlace,
} from "@/lib/places/place";
import { MINUTE_MS } from "@skyglint/astro/time";

import { useAppActive } from "./use-app-active";
import { useAppStore } from "./use-app-store";
import { useClockValue } from "./use-now";
import { useOnForeground } from "./use-on-foreground";
import { useServices } from "./use-services";

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

/** Where the user watches from. It stays the same object until they move. */
export function usePlace(): Place | null {
  return useAppStore(placeStore, selectPlace);
}

/** "3 hours ago" if the place is a stale fix, and otherwise null. */
export function useStalePlaceAge(): string | null {
  const places = useAppStore(placeStore, (state) => state);
  return useClockValue((nowMs) => formatStaleAge(places, nowMs));
}

/** The place's name, or its age if it is a stale fix. */
export function usePlaceLabel(): string | undefined {
  const place = usePlace();
  const age = useStalePlaceAge();
  return age ? `Located ${age}` : place?.label;
}

/** Follows the device for as long as the app is in front. */
export function usePlaceRefresh(): void {
  const services = useServices();
  const active = useAppActive();
  const refresh = useCallback(() => void refreshPlace(services), [services]);

  useOnForeground(refresh);
  useEffect(
    () => (active ? services.clock.every(REFRESH_INTERVAL_MS, refresh) : undefined),
    [active, refresh, services],
  );
}
