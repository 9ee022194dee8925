import { boolean, index, pgTable, primaryKey, text } from "drizzle-orm/pg-core";

import { instant } from "../sql";
import { userReference } from "./account";

/** A request and what came of it. Two friends have one accepted row, whoever asked. */
export const friendships = pgTable(
  "friendships",
  {
    fromId: userReference(),
    toId: userReference(),
    state: text({ enum: ["pending", "accepted", "declined"] }).notNull(),
    requestedAt: instant().notNull(),
    /** A declined request outlives its cancelling, or its sender could ask again at once. */
    cancelled: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.fromId, table.toId] }),
    index("friendships_to").on(table.toId),
  ],
);

export const blocks = pgTable(
  "blocks",
  {
    userId: userReference(),
    blockedId: userReference(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.blockedId] }),
    index("blocks_blocked").on(table.blockedId),
  ],
);
