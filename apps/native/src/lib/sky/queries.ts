import type { UseQueryOptions } from "@tanstack/react-query";

import type { Api } from "@/lib/api";
import { describeError, isUnreachable, unwrap } from "@/lib/api-error";
import type { Clock } from "@/services/clock";
import type { Aircraft } from "@skyglint/api/sky";
import type { Observer } from "@skyglint/astro/geometry/frames";
import { roundCoordinate } from "@skyglint/astro/pointing/scoring";

export interface AircraftReport {
  aircraft: Aircraft[];
  /** Why there are none. */
  failure: string | null;
}

/** Moves each `seenAt` to the phone's clock, so that its age is the one that the server sees. */
function toPhoneTime(aircraft: Aircraft[], serverTime: string, nowMs: number): Aircraft[] {
  const clockOffsetMs = nowMs - Date.parse(serverTime);
  return aircraft.map((plane) => ({
    ...plane,
    seenAt: new Date(Date.parse(plane.seenAt) + clockOffsetMs).toISOString(),
  }));
}

function describeFailure(error: unknown): string {
  return isUnreachable(error) ? "Aircraft need a connection." : describeError(error);
}

/** A failure is returned as data, so that it replaces the old aircraft and shows until the next poll. */
export function aircraftQuery(
  api: Api,
  clock: Clock,
  observer: Observer,
): UseQueryOptions<AircraftReport> {
  const query = { lat: roundCoordinate(observer.latDeg), lon: roundCoordinate(observer.lonDeg) };
  return {
    queryKey: ["aircraft", query],
    queryFn: ({ signal }) =>
      unwrap(api.GET("/aircraft", { params: { query }, signal })).then(
        ({ aircraft, serverTime }) => ({
          aircraft: toPhoneTime(aircraft, serverTime, clock.nowMs()),
          failure: null,
        }),
        (error) => ({ aircraft: [], failure: describeFailure(error) }),
      ),
    staleTime: 0,
    meta: { stored: false },
  };
}
