import { boolean, integer, pgTable, text } from "drizzle-orm/pg-core";

import { instant } from "../columns";

/** Each request is written here before it is sent, so that CelesTrak's limits outlast a restart. */
export const celestrakRequests = pgTable("celestrak_requests", {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  path: text().notNull(),
  sentAt: instant().notNull().defaultNow(),
  /** Set once the reply is stored or rejected. With no status and no failure, we were interrupted. */
  status: integer(),
  bytes: integer().notNull().default(0),
  /** It got an unexpected reply, or none. */
  failed: boolean().notNull().default(false),
});
