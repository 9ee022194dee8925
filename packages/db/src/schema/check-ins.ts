import {
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import { instant } from "../columns";
import { objects } from "./catalog";
import { userReference } from "./users";

export const checkIns = pgTable(
  "check_ins",
  {
    /** The id that friends see. It is random, where the phone's may hold the time. */
    id: uuid().primaryKey().defaultRandom(),
    clientId: text().notNull(),
    userId: userReference(),
    noradId: integer()
      .notNull()
      .references(() => objects.noradId),
    at: instant().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    errorDeg: doublePrecision().notNull(),
    elevationDeg: doublePrecision().notNull(),
    /** With the bonus. */
    points: integer().notNull(),
    bonusPoints: integer().notNull(),
  },
  (table) => [
    uniqueIndex("check_ins_user_client_id").on(table.userId, table.clientId),
    index("check_ins_user_at").on(table.userId, table.at),
  ],
);

export const cheers = pgTable(
  "cheers",
  {
    checkInId: uuid()
      .notNull()
      .references(() => checkIns.id, { onDelete: "cascade" }),
    userId: userReference(),
  },
  (table) => [
    primaryKey({ columns: [table.checkInId, table.userId] }),
    index("cheers_user").on(table.userId),
  ],
);
