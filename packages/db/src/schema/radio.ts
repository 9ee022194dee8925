import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
} from "drizzle-orm/pg-core";

import { TRANSMITTER_STATUSES } from "@skyglint/api/radio";

/** A transmitter can be known before its satellite is in the catalog. */
export const transmitters = pgTable(
  "transmitters",
  {
    id: text().primaryKey(),
    noradId: integer().notNull(),
    description: text().notNull(),
    downlinkHz: bigint({ mode: "number" }),
    downlinkHighHz: bigint({ mode: "number" }),
    uplinkHz: bigint({ mode: "number" }),
    uplinkHighHz: bigint({ mode: "number" }),
    mode: text(),
    uplinkMode: text(),
    invert: boolean().notNull(),
    baud: doublePrecision(),
    status: text({ enum: TRANSMITTER_STATUSES }).notNull(),
    unconfirmed: boolean().notNull().default(false),
  },
  (table) => [index("transmitters_by_object").on(table.noradId)],
);
