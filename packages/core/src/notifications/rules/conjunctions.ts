import { subHours } from "date-fns";

import { type Notice, saveNotices } from "@skyglint/db/queries/notifications/notices";
import {
  type FollowedConjunction,
  selectChangedConjunctions,
} from "@skyglint/db/queries/notifications/recipients";

import type { Context } from "../../context";
import { formatDateTime } from "./wording";

const CLOSE_KM = 1;

/** An approach may be withdrawn just before its time, and the inbox must still come to say so. */
const LOOK_BACK_HOURS = 24;

function describeApproach(conjunction: FollowedConjunction): Pick<Notice, "title" | "body"> {
  const { tca, missKm, withdrawnAt, primary, secondary, notice } = conjunction;
  const pair = `${primary.displayName} and ${secondary.displayName}`;
  if (withdrawnAt) {
    return {
      title: "Close approach withdrawn",
      body: `${pair} are no longer predicted to pass closely on ${formatDateTime(tca)}.`,
    };
  }
  const prediction = `pass ${Math.round(missKm * 1000)} m apart on ${formatDateTime(tca)}.`;
  const body = `${pair} are predicted to ${prediction}`;
  if (!notice) return { title: "Close approach ahead", body };
  // A new name for either object is no revision.
  return notice.body.endsWith(prediction) ? notice : { title: "Close approach revised", body };
}

function toNotice(conjunction: FollowedConjunction): Notice {
  const { id, tca, missKm, withdrawnAt, primary, secondary } = conjunction;
  return {
    ...describeApproach(conjunction),
    event: id,
    stage: "predicted",
    url: `/conjunction/${id}`,
    noradIds: [primary.noradId, secondary.noradId],
    eventAt: tca,
    missKm: withdrawnAt ? null : missKm,
    usefulUntil: tca,
    active: !withdrawnAt && missKm < CLOSE_KM,
  };
}

/** Reads only what has changed, since thousands of approaches are active at once. */
export async function updateConjunctionNotices({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  const changed = await selectChangedConjunctions(db, CLOSE_KM, subHours(now, LOOK_BACK_HOURS));
  await saveNotices(db, "conjunction", changed.map(toNotice), now);
}
