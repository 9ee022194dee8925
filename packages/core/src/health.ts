import type { Health } from "@skyglint/api/health";
import { countCatalog } from "@skyglint/db/queries/catalog";
import { selectJobHealth } from "@skyglint/db/queries/jobs";

import type { Context } from "./context";

export async function getHealth({ db }: Context): Promise<Health> {
  return { ...(await countCatalog(db)), jobs: await selectJobHealth(db) };
}
