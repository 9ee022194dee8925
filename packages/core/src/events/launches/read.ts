import { subMilliseconds } from "date-fns";
import { compact, pick } from "es-toolkit";

import type { Launch, LaunchDetail, LaunchSummary } from "@skyglint/api/events/launches";
import type { PageQuery } from "@skyglint/api/fields";
import { DAY_MS } from "@skyglint/astro/time";
import {
  selectLaunchObjects,
  selectObjectIdsByPrefix,
} from "@skyglint/db/queries/events/launch-objects";
import {
  type LaunchRow,
  selectFlownLaunches,
  selectLaunchesByIds,
  selectPlannedLaunches,
  selectScheduleBetween,
} from "@skyglint/db/queries/events/launches";

import type { Context } from "../../context";
import { type Page, readPage } from "../../paging";
import { Refusal } from "../../refusal";

/** A placeholder is dated at the start of its last day, so it stays listed for a day past its date. */
export function getOldestPlanDate({ clock }: Context): Date {
  return subMilliseconds(clock.now(), DAY_MS);
}

export function toLaunchSummary(row: Omit<LaunchRow, "formerId">): LaunchSummary {
  return {
    ...pick(row, ["id", "name", "precision", "status", "vehicle", "site", "designatorPrefix"]),
    date: row.date.toISOString(),
  };
}

async function addObjectIds({ db }: Context, rows: LaunchRow[]): Promise<Launch[]> {
  const prefixes = compact(rows.map((row) => row.designatorPrefix));
  const idsByPrefix = await selectObjectIdsByPrefix(db, prefixes);
  return rows.map((row) => ({
    ...toLaunchSummary(row),
    coordinates: row.coordinates,
    objectIds: idsByPrefix.get(row.designatorPrefix ?? "") ?? [],
  }));
}

export async function readLaunchPage(
  context: Context,
  page: PageQuery,
  select: (page: PageQuery) => Promise<LaunchRow[]>,
): Promise<Page<Launch>> {
  const { rows, nextOffset } = await readPage(page, select);
  return { rows: await addObjectIds(context, rows), nextOffset };
}

/** Soonest first. */
export function listUpcomingLaunches(context: Context, page: PageQuery): Promise<Page<Launch>> {
  const since = getOldestPlanDate(context);
  return readLaunchPage(context, page, (range) => selectPlannedLaunches(context.db, since, range));
}

/** Latest first. */
export function listRecentLaunches(context: Context, page: PageQuery): Promise<Page<Launch>> {
  return readLaunchPage(context, page, (range) => selectFlownLaunches(context.db, range));
}

/** Launch Library's launches dated from `from` to `to`, whatever their status and precision. */
export async function listScheduleBetween(
  { db }: Context,
  from: Date,
  to: Date,
): Promise<LaunchSummary[]> {
  return (await selectScheduleBetween(db, from, to)).map(toLaunchSummary);
}

export async function getLaunch(
  context: Context,
  id: string,
  page: PageQuery,
): Promise<LaunchDetail> {
  const [row] = await selectLaunchesByIds(context.db, [id]);
  if (!row) throw new Refusal("not_found", "We have no record of this launch.");
  const [launch] = await addObjectIds(context, [row]);
  const { rows: objects, nextOffset } = await readPage(page, async (range) =>
    row.designatorPrefix ? selectLaunchObjects(context.db, row.designatorPrefix, range) : [],
  );
  const mission = pick(row, ["provider", "pad", "orbit", "description"]);
  return { ...launch!, ...mission, objects, nextOffset };
}
