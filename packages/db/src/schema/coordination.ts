import { bigint, boolean, integer, pgTable, text, varchar } from "drizzle-orm/pg-core";

import { instant } from "../sql";

export const jobs = pgTable("jobs", {
  name: text().primaryKey(),
  dueAt: instant().notNull(),
  /** Set while an instance runs the job. If that instance dies, the lease runs out. */
  leasedUntil: instant(),
  succeededAt: instant(),
  lastDurationMs: integer(),
  failing: boolean().notNull().default(false),
});

/** rate-limiter-flexible inserts by position, so the columns must keep this order. */
export const rateLimits = pgTable("rate_limits", {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: "number" }),
});

/** Each provider's `Retry-After`, shared by all instances. */
export const providerPauses = pgTable("provider_pauses", {
  provider: text().primaryKey(),
  endsAt: instant().notNull(),
});
