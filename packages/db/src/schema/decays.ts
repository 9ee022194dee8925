import { integer, pgTable } from "drizzle-orm/pg-core";

import { instant } from "../columns";
import { objects } from "./catalog";

export const decayPredictions = pgTable("decay_predictions", {
  noradId: integer()
    .primaryKey()
    .references(() => objects.noradId),
  predictedAt: instant().notNull(),
  /** How far to either side of `predictedAt` the re-entry may fall. */
  windowHours: integer().notNull(),
  perigeeKm: integer().notNull(),
  /** When the estimate last moved. */
  updatedAt: instant().notNull(),
  /** When the object came down, or its elements stopped pointing to a re-entry. */
  withdrawnAt: instant(),
});
