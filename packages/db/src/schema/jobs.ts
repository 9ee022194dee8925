import { boolean, integer, pgTable, text } from "drizzle-orm/pg-core";

import { instant } from "../columns";

export const jobs = pgTable("jobs", {
  name: text().primaryKey(),
  dueAt: instant().notNull(),
  /** Set while an instance runs the job. If that instance dies, the lease runs out. */
  leasedUntil: instant(),
  succeededAt: instant(),
  lastDurationMs: integer(),
  failing: boolean().notNull().default(false),
});
