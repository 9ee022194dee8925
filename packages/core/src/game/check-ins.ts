import type { PageQuery } from "@skyglint/api/fields";
import type {
  CheckIn,
  CheckInClaim,
  CheckInHistory,
  CheckInResult,
} from "@skyglint/api/game/check-ins";
import { MINUTE_MS } from "@skyglint/astro/time";
import {
  insertCheckIn,
  selectCheckIn,
  selectCheckInHistory,
} from "@skyglint/db/queries/game/check-ins";

import { withPlayersLocked } from "../account/lock";
import { getProfile } from "../account/profile";
import type { Context } from "../context";
import { readPage } from "../paging";
import { enforceRateLimit, type RateLimit } from "../rate-limits";
import { validateClaim } from "./check-in-rules";
import { collectCheckIns } from "./collection";
import { awardPoints } from "./scores";

const CHECK_IN_TRIES: RateLimit = { name: "check-in tries", uses: 120, windowMs: MINUTE_MS };

function saveIdempotently(
  { db, clock }: Context,
  userId: string,
  claim: CheckInClaim,
): Promise<CheckIn> {
  return withPlayersLocked(db, [userId], async (tx) => {
    // The phone sends a claim again when our reply was lost.
    const saved = await selectCheckIn(tx, userId, claim.id);
    if (saved) return saved;

    const earned = await validateClaim(tx, userId, claim, clock.now());
    const checkIn = await insertCheckIn(tx, earned);
    await collectCheckIns(tx, userId);
    await awardPoints(tx, earned);
    return checkIn;
  });
}

export async function recordCheckIn(
  context: Context,
  userId: string,
  claim: CheckInClaim,
): Promise<CheckInResult> {
  await enforceRateLimit(context, CHECK_IN_TRIES, userId);
  const checkIn = await saveIdempotently(context, userId, claim);
  const { points, checkInsLeftToday } = await getProfile(context, userId);
  return { ...checkIn, totalPoints: points, checkInsLeftToday };
}

export async function listCheckIns(
  { db }: Context,
  userId: string,
  page: PageQuery,
): Promise<CheckInHistory> {
  const { rows, nextOffset } = await readPage(page, (range) =>
    selectCheckInHistory(db, userId, range),
  );
  return { checkIns: rows, nextOffset };
}
