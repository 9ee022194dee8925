import { doublePrecision, index, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";

import {
  DATE_PRECISIONS,
  LAUNCH_STATUSES,
  type SiteCoordinates,
} from "@skyglint/api/events/launches";

import { instant } from "../sql";
import { objects } from "./catalog";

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
    coordinates: jsonb().$type<SiteCoordinates>(),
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
