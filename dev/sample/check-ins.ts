import { range } from "es-toolkit";

import type { ElementSet } from "@skyglint/api/catalog/objects";
import type { CheckInClaim } from "@skyglint/api/game/check-ins";
import type { GroundPoint } from "@skyglint/astro/geometry/ground";
import { createOrbit } from "@skyglint/astro/orbit/orbit";
import { findPasses } from "@skyglint/astro/passes/passes";
import { isOverhead, scoringObserver } from "@skyglint/astro/pointing/scoring";
import { DAY_MS } from "@skyglint/astro/time";
import type { Context } from "@skyglint/core/context";
import { recordCheckIn } from "@skyglint/core/game/check-ins";
import { Refusal } from "@skyglint/core/refusal";
import { selectNewestElementSet } from "@skyglint/db/queries/catalog/element-sets";

import { aimAt } from "./aim";

/** Over a week, so that weekly and global points differ. */
const HISTORY_DAYS = 8;

export interface CheckInPlan {
  place: GroundPoint;
  /** The objects that this player looks for, once a day each. */
  noradIds: number[];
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
  habits: CheckInPlan,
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
