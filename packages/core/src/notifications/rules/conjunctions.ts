import {
  type FollowedConjunction,
  selectFollowedConjunctions,
} from "@skyglint/db/queries/audiences";
import type { Notice } from "@skyglint/db/queries/notices";

import type { Context } from "../../context";
import { formatMoment } from "./wording";

const CLOSE_KM = 1;

function toNotice({ id, tca, missKm, primary, secondary }: FollowedConjunction): Notice {
  return {
    event: id,
    stage: "predicted",
    title: "Close approach ahead",
    body: `${primary.name} and ${secondary.name} are predicted to pass ${Math.round(missKm * 1000)} m apart on ${formatMoment(tca)}.`,
    url: `/conjunction/${id}`,
    noradIds: [primary.noradId, secondary.noradId],
    usefulUntil: tca,
  };
}

export async function listConjunctionNotices({ db, clock }: Context): Promise<Notice[]> {
  return (await selectFollowedConjunctions(db, CLOSE_KM, clock.now())).map(toNotice);
}
