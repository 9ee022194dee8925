import { index, integer, pgTable, primaryKey, text } from "drizzle-orm/pg-core";

import { userReference } from "./users";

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
