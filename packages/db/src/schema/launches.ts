import { index, integer, pgTable, text } from "drizzle-orm/pg-core";

import { DATE_PRECISIONS, LAUNCH_STATUSES } from "@skyglint/api/events/launches";

import { instant } from "../columns";

/** Each provider's own record of a launch. A row is never deleted, so every link keeps opening. */
export const launches = pgTable(
  "launches",
  {
    /** GCAT's tag, such as `2021-006`, or Launch Library's UUID. */
    id: text().primaryKey(),
    source: text({ enum: ["gcat", "launch_library"] }).notNull(),
    /** On Launch Library's row, GCAT's row for the same launch, which is listed in its place. */
    mergedInto: text(),
    designatorPrefix: text(),
    name: text().notNull(),
    date: instant().notNull(),
    precision: text({ enum: DATE_PRECISIONS }).notNull(),
    status: text({ enum: LAUNCH_STATUSES }).notNull(),
    vehicle: text().notNull(),
    site: text().notNull(),
    provider: text(),
    pad: text(),
    orbit: text(),
    description: text(),
    /** What a search may start with, each term after a space. */
    vehicleTerms: text().notNull(),
    siteTerms: text().notNull(),
  },
  (table) => [
    index("launches_date").on(table.date),
    index("launches_designator_prefix").on(table.designatorPrefix),
    index("launches_merged_into").on(table.mergedInto),
  ],
);

/** The launch that really carried each payload, which its designator does not always name. */
export const launchPayloads = pgTable(
  "launch_payloads",
  { noradId: integer().primaryKey(), designatorPrefix: text().notNull() },
  (table) => [index("launch_payloads_designator_prefix").on(table.designatorPrefix)],
);
