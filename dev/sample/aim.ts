import type { ElementSet } from "@skyglint/api/catalog/objects";
import type { CheckInClaim } from "@skyglint/api/game/check-ins";
import type { GroundPoint } from "@skyglint/astro/geometry/ground";
import { lookAt } from "@skyglint/astro/orbit/look";
import { createOrbit } from "@skyglint/astro/orbit/orbit";
import { scoringObserver } from "@skyglint/astro/pointing/scoring";

export interface Attempt {
  id: string;
  place: GroundPoint;
  atMs: number;
  errorDeg: number;
}

/** What an honest phone sends when it points `errorDeg` below the object. */
export function aimAt(elements: ElementSet, { id, place, atMs, errorDeg }: Attempt): CheckInClaim {
  const look = lookAt(createOrbit(elements), scoringObserver(place), atMs);
  if (!look) throw new Error(`Object ${elements.noradId} has no position at that time.`);
  return {
    id,
    noradId: elements.noradId,
    at: new Date(atMs).toISOString(),
    queuedMs: 0,
    lat: place.latDeg,
    lon: place.lonDeg,
    aimAzimuthDeg: look.azimuthDeg,
    aimElevationDeg: look.elevationDeg - errorDeg,
    errorDeg,
    elementsEpochMs: elements.epochMs,
  };
}
