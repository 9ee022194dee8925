import { deleteExpiredSessionsAndCodes } from "@skyglint/db/queries/account/users";
import { deleteExpiredRateLimits } from "@skyglint/db/queries/rate-limits";

import { pruneCatalog } from "./catalog/import";
import type { Context } from "./context";
import { pruneConjunctions } from "./events/conjunctions";
import { deleteExpiredFriendNotices } from "./friends/notices";
import { deleteExpiredRequests } from "./friends/requests";
import { pruneInboxes } from "./notifications/inbox";

export async function deleteExpiredRows(context: Context): Promise<void> {
  await deleteExpiredSessionsAndCodes(context.db);
  await deleteExpiredRateLimits(context.db);
  await deleteExpiredRequests(context);
  await deleteExpiredFriendNotices(context);
  await pruneCatalog(context);
  await pruneConjunctions(context);
  await pruneInboxes(context);
}
