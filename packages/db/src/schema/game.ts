import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import type { Collection } from "@skyglint/api/game/collection";

import { instant } from "../sql";
import { userReference } from "./account";
import { objects } from "./catalog";
import { friendNotices } from "./friends";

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
    /** Whether the player's collection holds it. */
    collected: boolean().notNull().default(false),
  },
  (table) => [
    uniqueIndex("check_ins_user_client_id").on(table.userId, table.clientId),
    index("check_ins_user_at").on(table.userId, table.at),
    index("check_ins_uncollected")
      .on(table.userId)
      .where(sql`not ${table.collected}`),
  ],
);

export const cheers = pgTable(
  "cheers",
  {
    checkInId: uuid()
      .notNull()
      .references(() => checkIns.id, { onDelete: "cascade" }),
    userId: userReference(),
    noticeId: bigint({ mode: "number" }).references(() => friendNotices.id, {
      onDelete: "set null",
    }),
  },
  (table) => [
    primaryKey({ columns: [table.checkInId, table.userId] }),
    index("cheers_user").on(table.userId),
    index("cheers_notice").on(table.noticeId),
  ],
);

/** What a player's check-ins add up to. It is kept, since their objects change and come down. */
export const collections = pgTable("collections", {
  userId: userReference().primaryKey(),
  contents: json().$type<Collection>().notNull(),
});

/** The board of all time. Each week has a board too, named for its Monday: "2027-01-04". */
export const GLOBAL_BOARD = "global";

/** The sum of a player's check-ins on a board. A player without any has no row. */
export const scores = pgTable(
  "scores",
  {
    userId: userReference(),
    board: text().notNull(),
    points: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.board] }),
    index("scores_standing").on(table.board, table.points, table.userId),
  ],
);

/**
 * How many of a board's scores lie in the `width` values that start at `fromPoints`. A rank is the
 * sum of a few of these rows, where counting the scores above it would read one row a player.
 */
export const scoreTallies = pgTable(
  "score_tallies",
  {
    board: text().notNull(),
    width: integer().notNull(),
    fromPoints: integer().notNull(),
    players: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.board, table.width, table.fromPoints] })],
);
