import { utc } from "@date-fns/utc";
import { addDays, startOfDay } from "date-fns";

import { MAX_CHECK_INS_PER_DAY } from "@skyglint/api/game/check-ins";
import type { Executor } from "@skyglint/db/client";
import { countCheckIns } from "@skyglint/db/queries/check-ins";

/** For the UTC day that holds `time`. */
export async function countCheckInsLeft(db: Executor, userId: string, time: Date): Promise<number> {
  const from = startOfDay(time, { in: utc });
  const made = await countCheckIns(db, userId, { from, before: addDays(from, 1) });
  return MAX_CHECK_INS_PER_DAY - made;
}
