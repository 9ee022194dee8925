import { deleteExpiredRateLimits } from "@skyglint/db/queries/rate-limits";
import { deleteExpiredSessionsAndCodes } from "@skyglint/db/queries/users";

import { pruneCatalog } from "./catalog/prune";
import { pruneConjunctions } from "./conjunctions/import";
import type { Context } from "./context";
import { deleteLapsedRequests } from "./friends/requests";
import { pruneInboxes } from "./notifications/inbox";

export async function deleteExpiredRows(context: Context): Promise<void> {
  await deleteExpiredSessionsAndCodes(context.db);
  await deleteExpiredRateLimits(context.db);
  await deleteLapsedRequests(context);
  await pruneCatalog(context);
  await pruneConjunctions(context);
  await pruneInboxes(context);
}
