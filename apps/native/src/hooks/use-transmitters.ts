import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";

import type { Route } from "@/lib/backoff";
import { favouritesStore } from "@/lib/catalog/favourites";
import {
  downloadForFavourites,
  downloadTransmitters,
  findSavedRadio,
} from "@/lib/radio/transmitters";
import { orderForContacts } from "@/lib/radio/tuning";
import type { Transmitter } from "@skyglint/api/radio";

import { useBackgroundSync } from "./use-polling";
import { useServices } from "./use-services";

const ROUTES: Route[] = ["/objects/{id}/transmitters"];

/** The saved list at once, however old, and then the server's. */
export function useTransmitters(noradId: number): UseQueryResult<Transmitter[]> {
  const services = useServices();
  return useQuery({
    queryKey: ["objects", noradId, "transmitters"],
    queryFn: () => downloadTransmitters(services, noradId),
    initialData: () => findSavedRadio(services, noradId)?.transmitters,
    initialDataUpdatedAt: 0,
    select: orderForContacts,
    meta: { stored: false },
  });
}

export function useFavouritesRadioDownload(): void {
  const services = useServices();
  const download = useBackgroundSync(downloadForFavourites, { routes: ROUTES });
  useEffect(() => favouritesStore(services).subscribe(download), [download, services]);
}
