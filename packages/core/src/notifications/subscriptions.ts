import { compact, difference, uniq } from "es-toolkit";

import {
  applyChanges,
  DEFAULT_SUBSCRIPTIONS,
  MAX_SUBSCRIBED_OBJECTS,
  type Subscription,
  type SubscriptionChange,
} from "@skyglint/api/notifications/subscriptions";
import type { Executor } from "@skyglint/db/client";
import { selectCataloguedIds } from "@skyglint/db/queries/catalog/objects";
import { queueBackfill } from "@skyglint/db/queries/notifications/recipients";
import {
  replaceSubscriptions,
  selectSubscriptions,
} from "@skyglint/db/queries/notifications/subscriptions";

import { withPlayersLocked } from "../account/lock";
import type { Context } from "../context";
import { noSuchObject, Refusal } from "../refusal";

function addDefaults(choices: Subscription[]): Subscription[] {
  return applyChanges(Object.values(DEFAULT_SUBSCRIPTIONS), choices);
}

export async function listSubscriptions({ db }: Context, userId: string): Promise<Subscription[]> {
  return addDefaults(await selectSubscriptions(db, userId));
}

async function checkObjects(tx: Executor, choices: Subscription[]): Promise<void> {
  const noradIds = uniq(compact(choices.map((choice) => choice.noradId)));
  if (noradIds.length > MAX_SUBSCRIBED_OBJECTS) {
    throw new Refusal(
      "limit_reached",
      `You can set alerts for up to ${MAX_SUBSCRIBED_OBJECTS} single objects. Remove one in your notification settings first.`,
    );
  }
  const [unknownId] = difference(noradIds, await selectCataloguedIds(tx, noradIds));
  if (unknownId) throw noSuchObject(unknownId);
}

/** Makes all of the changes or none, and gives the whole list. */
export function changeSubscriptions(
  { db }: Context,
  userId: string,
  changes: SubscriptionChange[],
): Promise<Subscription[]> {
  return withPlayersLocked(db, [userId], async (tx) => {
    const choices = applyChanges(await selectSubscriptions(tx, userId), changes);
    await checkObjects(tx, choices);
    await replaceSubscriptions(tx, userId, choices);
    await queueBackfill(tx, userId);
    return addDefaults(choices);
  });
}
