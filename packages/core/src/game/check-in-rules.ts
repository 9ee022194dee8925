import { utc } from "@date-fns/utc";
import { addDays, formatDistanceStrict, startOfDay } from "date-fns";

import { hostOrOwnId, isCatalogued } from "@skyglint/api/catalog/objects";
import {
  type CheckInClaim,
  MAX_CHECK_INS_PER_DAY,
  MAX_QUEUED_HOURS,
} from "@skyglint/api/game/check-ins";
import type { Observer } from "@skyglint/astro/geometry/frames";
import { createOrbit, type Orbit } from "@skyglint/astro/orbit/orbit";
import { staysUp } from "@skyglint/astro/passes/passes";
import {
  OVERHEAD_DEG,
  type Score,
  scoreAim,
  scoringObserver,
} from "@skyglint/astro/pointing/scoring";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@skyglint/astro/time";
import type { Executor } from "@skyglint/db/client";
import { selectElementSetOrNewest } from "@skyglint/db/queries/catalog/element-sets";
import { selectObject } from "@skyglint/db/queries/catalog/objects";
import {
  countCheckIns,
  type NewCheckIn,
  selectCheckInTimes,
} from "@skyglint/db/queries/game/check-ins";

import { Refusal } from "../refusal";

const CLOCK_TOLERANCE_MS = 2 * MINUTE_MS;
const ERROR_TOLERANCE_DEG = 2;
/** An object that never sets can be checked in again after this long. */
const MAX_PASS_MS = DAY_MS;

interface Target {
  noradId: number;
  orbit: Orbit;
}

/** Geometry alone cannot catch a wrong time: a geostationary object is always in the same place. */
function checkClock({ at, queuedMs }: CheckInClaim, now: Date): void {
  const aheadMs = Date.parse(at) + queuedMs - now.getTime();
  if (queuedMs > MAX_QUEUED_HOURS * HOUR_MS) {
    throw new Refusal("clock_wrong", `This check-in is over ${MAX_QUEUED_HOURS} hours old.`);
  }
  if (queuedMs < 0) {
    throw new Refusal("clock_wrong", "Your phone’s clock was set back after this check-in.");
  }
  if (Math.abs(aheadMs) > CLOCK_TOLERANCE_MS) {
    const offset = `${formatDistanceStrict(0, aheadMs)} ${aheadMs > 0 ? "fast" : "slow"}`;
    throw new Refusal(
      "clock_wrong",
      `Your phone’s clock is ${offset}. Turn on automatic date and time, then try again.`,
    );
  }
}

async function findTarget(db: Executor, claim: CheckInClaim): Promise<Target> {
  if (!isCatalogued(claim.noradId)) {
    throw new Refusal("not_found", "That satellite is not catalogued yet. Try it in a few days.");
  }
  const object = await selectObject(db, claim.noradId);
  const elements =
    object?.inOrbit &&
    (await selectElementSetOrNewest(db, hostOrOwnId(object), claim.elementsEpochMs));
  if (!elements) throw new Refusal("not_found", "That object has no known orbit.");
  return { noradId: elements.noradId, orbit: createOrbit(elements) };
}

function scoreClaim(claim: CheckInClaim, orbit: Orbit, observer: Observer): Score {
  const aim = { azimuthDeg: claim.aimAzimuthDeg, elevationDeg: claim.aimElevationDeg };
  const score = scoreAim(orbit, observer, Date.parse(claim.at), aim);
  if (!score?.overhead) {
    throw new Refusal(
      "not_overhead",
      `That object was not overhead. It must be at least ${OVERHEAD_DEG}° above your horizon.`,
    );
  }
  if (Math.abs(score.errorDeg - claim.errorDeg) > ERROR_TOLERANCE_DEG) {
    throw new Refusal(
      "aim_mismatch",
      "That object was not where your phone showed it. Let the catalog update, then try again.",
    );
  }
  if (score.miss) {
    throw new Refusal(
      "missed",
      `Missed by ${score.errorDeg.toFixed(1)}°. Aim closer and try again.`,
    );
  }
  return score;
}

/** Later check-ins count too, since a queue may deliver them out of order. */
async function hasCheckInThisPass(
  db: Executor,
  userId: string,
  target: Target,
  observer: Observer,
  at: Date,
): Promise<boolean> {
  const atMs = at.getTime();
  const nearby = await selectCheckInTimes(db, userId, target.noradId, {
    after: new Date(atMs - MAX_PASS_MS),
    before: new Date(atMs + MAX_PASS_MS),
  });
  return nearby.some((other) => staysUp(target.orbit, observer, other.getTime(), atMs));
}

/** Scores a claim, or throws a refusal for the first rule in docs/game.md that it breaks. */
export async function validateClaim(
  db: Executor,
  userId: string,
  claim: CheckInClaim,
  now: Date,
): Promise<NewCheckIn> {
  const at = new Date(claim.at);
  const observer = scoringObserver({ latDeg: claim.lat, lonDeg: claim.lon });

  checkClock(claim, now);
  const target = await findTarget(db, claim);
  const score = scoreClaim(claim, target.orbit, observer);
  if (await hasCheckInThisPass(db, userId, target, observer, at)) {
    throw new Refusal("already_checked_in", "Already checked in this pass");
  }
  if ((await countCheckInsLeft(db, userId, at)) <= 0) {
    throw new Refusal(
      "limit_reached",
      `You have made the day’s ${MAX_CHECK_INS_PER_DAY} check-ins. A new day starts at 00:00 UTC.`,
    );
  }

  return {
    clientId: claim.id,
    userId,
    noradId: target.noradId,
    at,
    lat: observer.latDeg,
    lon: observer.lonDeg,
    errorDeg: score.errorDeg,
    elevationDeg: score.elevationDeg,
    points: score.points,
    bonusPoints: score.points - score.basePoints,
  };
}

/** For the UTC day that holds `time`. */
export async function countCheckInsLeft(db: Executor, userId: string, time: Date): Promise<number> {
  const from = startOfDay(time, { in: utc });
  const made = await countCheckIns(db, userId, { from, before: addDays(from, 1) });
  return MAX_CHECK_INS_PER_DAY - made;
}
