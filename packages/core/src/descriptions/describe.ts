import { setTimeout as delay } from "node:timers/promises";

import type { ObjectDescription } from "@skyglint/api/catalog/descriptions";
import type { ObjectSummary } from "@skyglint/api/catalog/objects";
import { type DescriptionRow, selectDescription } from "@skyglint/db/queries/descriptions";

import type { Context } from "../context";
import { findModelUrl } from "../models";
import { refreshDescription, type Refreshes } from "./refresh";

const FIRST_VIEW_WAIT_MS = 1500;

/** Only the first view waits for Wikimedia, and not for long. Later ones get what is stored. */
async function readDescription(
  context: Context,
  refreshes: Refreshes,
  noradId: number,
): Promise<DescriptionRow | undefined> {
  const row = await selectDescription(context.db, noradId);
  if (!row) return undefined;
  if (row.refreshAt) {
    if (row.refreshAt <= context.clock.now()) void refreshDescription(context, refreshes, row);
    return row;
  }
  await Promise.race([refreshDescription(context, refreshes, row), delay(FIRST_VIEW_WAIT_MS)]);
  return selectDescription(context.db, noradId);
}

export async function describeObject(
  context: Context,
  refreshes: Refreshes,
  object: ObjectSummary,
): Promise<ObjectDescription> {
  const row = await readDescription(context, refreshes, object.noradId);
  return {
    description: row?.description ?? null,
    articleUrl: row?.articleUrl ?? null,
    imageUrl: row?.imageUrl ?? null,
    imageCredit: row?.imageCredit ?? null,
    imageLicence: row?.imageLicence ?? null,
    imagePageUrl: row?.imagePageUrl ?? null,
    descriptionPending: row?.refreshAt === null,
    modelUrl: findModelUrl(object),
  };
}
