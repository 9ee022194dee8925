import { bigint, index, integer, pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";

import { instant } from "../columns";
import { objects } from "./catalog";
import { users } from "./users";

export const favourites = pgTable(
  "favourites",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    noradId: integer()
      .notNull()
      .references(() => objects.noradId),
    createdAt: instant().notNull(),
    /** Keeps the order of a guest's favourites, which all arrive at one instant. */
    position: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.noradId] }),
    index("favourites_object").on(table.noradId),
  ],
);
