import type { UseQueryOptions } from "@tanstack/react-query";

import type { Transmitter } from "@skyglint/api/radio";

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
