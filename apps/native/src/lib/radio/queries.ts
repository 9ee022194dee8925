import type { QueryClient, UseQueryOptions } from "@tanstack/react-query";

import type { RadioSatellite, Transmitter } from "@skyglint/api/radio";

import { rankTransmitters } from "./ranking";
import type { RadioCache } from "./transmitters";

/** The saved list at once, however old, and then the server's. */
export function transmittersQuery(
  radio: RadioCache,
  noradId: number,
): UseQueryOptions<Transmitter[]> {
  return {
    queryKey: ["transmitters", noradId],
    queryFn: () => radio.download(noradId),
    initialData: () => radio.find(noradId)?.transmitters,
    initialDataUpdatedAt: 0,
    select: rankTransmitters,
    meta: { stored: false },
  };
}

/** Likewise. */
export function radioSatellitesQuery(radio: RadioCache): UseQueryOptions<RadioSatellite[]> {
  return {
    queryKey: ["radio-satellites"],
    queryFn: radio.downloadSatellites,
    initialData: radio.listSatellites,
    initialDataUpdatedAt: 0,
    meta: { stored: false },
  };
}

/** For when a list has changed on the phone, which needs no request. */
export function rereadTransmitters(queryClient: QueryClient, radio: RadioCache): void {
  for (const [key, data] of queryClient.getQueriesData({ queryKey: ["transmitters"] })) {
    const transmitters = radio.find(Number(key[1]))?.transmitters;
    if (data || transmitters) queryClient.setQueryData(key, transmitters ?? []);
  }
}
