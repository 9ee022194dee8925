import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useCallback, useEffect } from "react";

import { favouritesStore } from "@/lib/favourites";
import {
  downloadForFavourites,
  downloadTransmitters,
  findSavedRadio,
} from "@/lib/radio/transmitters";
import { orderForContacts } from "@/lib/radio/tuning";
import type { Transmitter } from "@skyglint/api/transmitters";

import { useOnForeground } from "./use-on-foreground";
import { useOnServerBack } from "./use-reachable";
import { useServices } from "./use-services";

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
  const download = useCallback(() => void downloadForFavourites(services), [services]);
  useOnForeground(download);
  useOnServerBack(download);
  useEffect(() => favouritesStore(services).subscribe(download), [download, services]);
}
