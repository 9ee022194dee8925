import { bigint, index, integer, pgTable, primaryKey } from "drizzle-orm/pg-core";

import { instant } from "../columns";
import { objects } from "./catalog";
import { userReference } from "./users";

export const favourites = pgTable(
  "favourites",
  {
    userId: userReference(),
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
