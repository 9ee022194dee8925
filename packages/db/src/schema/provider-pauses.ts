import { pgTable, text } from "drizzle-orm/pg-core";

import { instant } from "../columns";

/** Providers that have told us to wait, so that every instance does. */
export const providerPauses = pgTable("provider_pauses", {
  provider: text().primaryKey(),
  endsAt: instant().notNull(),
});
