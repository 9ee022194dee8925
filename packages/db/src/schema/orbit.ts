import { boolean, index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "../columns";
import { users } from "./users";

/** A request and what came of it. Two friends have one accepted row, whoever asked. */
export const friendships = pgTable(
  "friendships",
  {
    fromId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    toId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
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
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    blockedId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.blockedId] }),
    index("blocks_blocked").on(table.blockedId),
  ],
);
