import { and, desc, eq, gt, gte, lt, type SQL } from "drizzle-orm";
import { pick } from "es-toolkit";

import { SUMMARY_FIELDS } from "@skyglint/api/catalog/objects";
import type { PageQuery } from "@skyglint/api/fields";
import type { CheckIn } from "@skyglint/api/game/check-ins";

import type { Executor } from "../../client";
import { objects } from "../../schema/catalog";
import { checkIns, cheers } from "../../schema/game";

export type NewCheckIn = Omit<typeof checkIns.$inferInsert, "id">;

async function selectCheckIns(
  db: Executor,
  condition: SQL | undefined,
  page: PageQuery,
): Promise<CheckIn[]> {
  const rows = await db
    .select({
      id: checkIns.clientId,
      object: pick(objects, SUMMARY_FIELDS),
      at: checkIns.at,
      errorDeg: checkIns.errorDeg,
      elevationDeg: checkIns.elevationDeg,
      points: checkIns.points,
      bonusPoints: checkIns.bonusPoints,
      cheers: db.$count(cheers, eq(cheers.checkInId, checkIns.id)),
    })
    .from(checkIns)
    .innerJoin(objects, eq(objects.noradId, checkIns.noradId))
    .where(condition)
    .orderBy(desc(checkIns.at), checkIns.id)
    .limit(page.limit)
    .offset(page.offset);
  return rows.map((row) => ({ ...row, at: row.at.toISOString() }));
}

export function selectCheckInHistory(
  db: Executor,
  userId: string,
  page: PageQuery,
): Promise<CheckIn[]> {
  return selectCheckIns(db, eq(checkIns.userId, userId), page);
}

export async function selectCheckIn(
  db: Executor,
  userId: string,
  clientId: string,
): Promise<CheckIn | undefined> {
  const named = and(eq(checkIns.userId, userId), eq(checkIns.clientId, clientId));
  const [checkIn] = await selectCheckIns(db, named, { limit: 1, offset: 0 });
  return checkIn;
}

export async function selectCheckInTimes(
  db: Executor,
  userId: string,
  noradId: number,
  { after, before }: { after: Date; before: Date },
): Promise<Date[]> {
  const rows = await db
    .select({ at: checkIns.at })
    .from(checkIns)
    .where(
      and(
        eq(checkIns.userId, userId),
        eq(checkIns.noradId, noradId),
        gt(checkIns.at, after),
        lt(checkIns.at, before),
      ),
    );
  return rows.map((row) => row.at);
}

export function countCheckIns(
  db: Executor,
  userId: string,
  { from, before }: { from: Date; before: Date },
): Promise<number> {
  return db.$count(
    checkIns,
    and(eq(checkIns.userId, userId), gte(checkIns.at, from), lt(checkIns.at, before)),
  );
}

export async function insertCheckIn(db: Executor, checkIn: NewCheckIn): Promise<CheckIn> {
  await db.insert(checkIns).values(checkIn);
  return (await selectCheckIn(db, checkIn.userId, checkIn.clientId))!;
}
