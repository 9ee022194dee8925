import { doublePrecision, index, integer, pgTable, uuid } from "drizzle-orm/pg-core";

import { instant } from "../columns";
import { objects } from "./catalog";

/** Predicted close approaches. A docked craft is stored as its host. */
export const conjunctions = pgTable(
  "conjunctions",
  {
    id: uuid().primaryKey().defaultRandom(),
    primaryId: integer()
      .notNull()
      .references(() => objects.noradId),
    secondaryId: integer()
      .notNull()
      .references(() => objects.noradId),
    /** The time of closest approach. */
    tca: instant().notNull(),
    missKm: doublePrecision().notNull(),
    relativeSpeedKmS: doublePrecision().notNull(),
    /** The highest that the odds of a collision could be. The real odds are lower. */
    probability: doublePrecision(),
    /** When a later screening stopped predicting it. */
    withdrawnAt: instant(),
  },
  (table) => [index().on(table.tca), index().on(table.primaryId), index().on(table.secondaryId)],
);
