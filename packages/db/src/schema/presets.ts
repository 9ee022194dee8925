import { bigint, boolean, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { OBJECT_TYPES } from "@skyglint/api/catalog/objects";

import { userReference } from "./users";

export const presets = pgTable(
  "presets",
  {
    userId: userReference(),
    /** Made by a phone, so two accounts may hold the same one. */
    id: uuid().notNull(),
    position: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
    name: text().notNull(),
    types: text({ enum: OBJECT_TYPES }).array().notNull(),
    activeOnly: boolean().notNull(),
    addedWithinDays: integer(),
    altMinKm: integer(),
    altMaxKm: integer(),
    owners: text().array().notNull(),
    favouritesOnly: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
