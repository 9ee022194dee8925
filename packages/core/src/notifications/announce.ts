import { ALERT_KINDS, type AlertKind, OBJECT_ALERT_KINDS } from "@skyglint/api/subscriptions";
import { notifyFollowers, notifySubscribers } from "@skyglint/db/queries/audiences";
import { type Notice, replaceStandingNotices } from "@skyglint/db/queries/notices";

import type { Context } from "../context";
import { sendPushes } from "./pushes";
import { listConjunctionNotices } from "./rules/conjunctions";
import { listDecayNotices } from "./rules/decays";
import { listLaunchNotices } from "./rules/launches";
import { listNewObjectNotices } from "./rules/new-objects";

/** A rule lists all that is worth telling at this moment, whoever has been told already. */
const RULES: Record<AlertKind, (context: Context) => Promise<Notice[]>> = {
  conjunction: listConjunctionNotices,
  decay: listDecayNotices,
  launch: listLaunchNotices,
  new_object: listNewObjectNotices,
};

async function applyRule(context: Context, kind: AlertKind): Promise<void> {
  const { db, clock } = context;
  const notices = await RULES[kind](context);
  const now = clock.now();
  const useful = notices.filter((notice) => notice.usefulUntil >= now);
  await replaceStandingNotices(db, kind, useful, now);
  if (OBJECT_ALERT_KINDS.includes(kind)) await notifyFollowers(db, kind, now);
  await notifySubscribers(db, kind, now);
}

/** Fills the inboxes by each rule, and then pushes. A rule that fails holds up nothing else. */
export async function announceEvents(context: Context): Promise<void> {
  const failed: AlertKind[] = [];
  for (const kind of ALERT_KINDS) {
    await applyRule(context, kind).catch((err) => {
      context.log.error({ err, kind }, "A notification rule failed");
      failed.push(kind);
    });
  }
  await sendPushes(context);
  if (failed.length > 0) throw new Error(`Nobody was told of these: ${failed.join(", ")}`);
}
