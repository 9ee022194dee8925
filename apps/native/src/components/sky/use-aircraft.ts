import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useStore } from "zustand";

import { useApp } from "@/hooks/use-app";
import { usePolling } from "@/hooks/use-connection";
import { useInFront } from "@/hooks/use-focus";
import { describeError, isUnreachable, unwrap } from "@/lib/api-error";
import { toPhoneTime } from "@/lib/sky/aircraft";
import type { Aircraft } from "@skyglint/api/sky";
import type { Observer } from "@skyglint/astro/geometry/frames";
import { roundCoordinate } from "@skyglint/astro/pointing/scoring";
import { SECOND_MS } from "@skyglint/astro/time";

const POLL_INTERVAL_MS = 15 * SECOND_MS;

export interface AircraftReport {
  aircraft: Aircraft[];
  /** Why there are none. */
  failure: string | null;
}

const NO_AIRCRAFT: AircraftReport = { aircraft: [], failure: null };

function describeFailure(error: unknown): string {
  return isUnreachable(error) ? "Aircraft need a connection." : describeError(error);
}

/** A failure is a report like any other: it empties the layer, and stands until the next one. */
export function useAircraftQuery(
  observer: Observer,
  enabled: boolean,
): UseQueryResult<AircraftReport> {
  const { api, clock } = useApp();
  const query = { lat: roundCoordinate(observer.latDeg), lon: roundCoordinate(observer.lonDeg) };
  return useQuery({
    queryKey: ["aircraft", query],
    queryFn: ({ signal }) =>
      unwrap(api.GET("/aircraft", { params: { query }, signal })).then(
        ({ aircraft, serverTime }): AircraftReport => ({
          aircraft: toPhoneTime(aircraft, serverTime, clock.nowMs()),
          failure: null,
        }),
        (error): AircraftReport => ({ aircraft: [], failure: describeFailure(error) }),
      ),
    enabled,
    staleTime: 0,
    meta: { stored: false },
  });
}

export function useAircraftLayer(observer: Observer): AircraftReport {
  const isOn = useStore(useApp().skyOptions, ({ aircraft }) => aircraft);
  const isLive = useInFront() && isOn;
  const { data = NO_AIRCRAFT, refetch } = useAircraftQuery(observer, isLive);

  usePolling(() => refetch({ cancelRefetch: false }), {
    route: "/aircraft",
    intervalMs: POLL_INTERVAL_MS,
    enabled: isLive,
  });

  return isOn ? data : NO_AIRCRAFT;
}
