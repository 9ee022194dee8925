import { deleteExpiredRateLimits } from "@skyglint/db/queries/rate-limits";
import { deleteExpiredSessionsAndCodes } from "@skyglint/db/queries/users";

import { pruneCatalog } from "./catalog/prune";
import { pruneConjunctions } from "./conjunctions/import";
import type { Context } from "./context";
import { pruneInboxes } from "./notifications/inbox";
import { deleteLapsedRequests } from "./orbit/requests";

export async function deleteExpiredRows(context: Context): Promise<void> {
  await deleteExpiredSessionsAndCodes(context.db);
  await deleteExpiredRateLimits(context.db);
  await deleteLapsedRequests(context);
  await pruneCatalog(context);
  await pruneConjunctions(context);
  await pruneInboxes(context);
}
