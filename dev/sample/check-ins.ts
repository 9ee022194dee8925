import { range } from "es-toolkit";

import type { CheckInClaim } from "@skyglint/api/check-ins";
import type { ElementSet } from "@skyglint/api/objects";
import type { GroundPoint } from "@skyglint/astro/ground";
import { lookAt } from "@skyglint/astro/look";
import { createOrbit } from "@skyglint/astro/orbit";
import { findPasses } from "@skyglint/astro/passes";
import { isOverhead, scoringObserver } from "@skyglint/astro/scoring";
import { DAY_MS } from "@skyglint/astro/time";
import { recordCheckIn } from "@skyglint/core/check-ins/record";
import type { Context } from "@skyglint/core/context";
import { Refusal } from "@skyglint/core/refusal";
import { selectNewestElementSet } from "@skyglint/db/queries/element-sets";

/** Over a week, so that weekly and global points differ. */
const HISTORY_DAYS = 8;

export interface Habits {
  place: GroundPoint;
  /** The objects that this player looks for, once a day each. */
  noradIds: number[];
}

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

function claimEachDay(elements: ElementSet, place: GroundPoint, nowMs: number): CheckInClaim[] {
  const orbit = createOrbit(elements);
  const today = Math.floor(nowMs / DAY_MS);
  return range(today - HISTORY_DAYS, today + 1).flatMap((day) => {
    const passes = findPasses(
      orbit,
      scoringObserver(place),
      day * DAY_MS,
      Math.min((day + 1) * DAY_MS, nowMs),
    );
    const pass = passes.find(
      ({ riseMs, setMs, peakElevationDeg }) => riseMs && setMs && isOverhead(peakElevationDeg),
    );
    if (!pass) return [];
    const atMs = Math.round(pass.peakMs);
    const errorDeg = ((day * elements.noradId) % 47) / 10;
    return aimAt(elements, { id: `seed-${day}-${elements.noradId}`, place, atMs, errorDeg });
  });
}

/** Plays the last few days by the real rules. The ids are fixed, so a second run adds nothing. */
export async function seedCheckIns(
  context: Context,
  userId: string,
  habits: Habits,
): Promise<void> {
  for (const noradId of habits.noradIds) {
    const elements = await selectNewestElementSet(context.db, noradId);
    if (!elements) continue;
    for (const claim of claimEachDay(elements, habits.place, context.clock.now().getTime())) {
      const then = { ...context, clock: { now: () => new Date(claim.at) } };
      await recordCheckIn(then, userId, claim).catch((error) => {
        // A developer may have checked in that pass by hand.
        if (!(error instanceof Refusal)) throw error;
      });
    }
  }
}
