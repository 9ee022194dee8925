import {
  boolean,
  date,
  doublePrecision,
  integer,
  pgTable,
  primaryKey,
  text,
} from "drizzle-orm/pg-core";

import { OBJECT_TYPES } from "@skyglint/api/objects";

import { instant } from "../columns";

/** Everything that was ever catalogued. A row is never deleted. */
export const objects = pgTable("objects", {
  noradId: integer().primaryKey(),
  name: text().notNull(),
  otherNames: text().array().notNull().default([]),
  intlDesignator: text().notNull(),
  type: text({ enum: OBJECT_TYPES }).notNull(),
  owner: text().notNull(),
  active: boolean().notNull(),
  inOrbit: boolean().notNull(),
  /** The station that it is docked to. */
  hostId: integer(),
  /** On CelesTrak's list of the brightest objects. */
  bright: boolean().notNull().default(false),
  launchDate: date(),
  launchSite: text(),
  addedAt: instant().notNull(),
  decayedAt: instant(),
});

const elementColumns = {
  epoch: instant().notNull(),
  meanMotion: doublePrecision().notNull(),
  eccentricity: doublePrecision().notNull(),
  inclination: doublePrecision().notNull(),
  raan: doublePrecision().notNull(),
  argPerigee: doublePrecision().notNull(),
  meanAnomaly: doublePrecision().notNull(),
  bstar: doublePrecision().notNull(),
  meanMotionDot: doublePrecision().notNull(),
};

/** Each object's newest element set. It can arrive before the object's catalog row does. */
export const elementSets = pgTable("element_sets", {
  noradId: integer().primaryKey(),
  ...elementColumns,
});

/** Kept for a while, so that a check-in is judged by the elements that the phone had. */
export const supersededElementSets = pgTable(
  "superseded_element_sets",
  { noradId: integer().notNull(), ...elementColumns, supersededAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.noradId, table.epoch] })],
);
