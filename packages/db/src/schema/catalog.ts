import { lt, sql, type SQL } from "drizzle-orm";
import {
  type AnyPgColumn,
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
} from "drizzle-orm/pg-core";

import { FIRST_TEMPORARY_ID, OBJECT_TYPES } from "@skyglint/api/catalog/objects";

import { instant } from "../sql";

/** One row for each change to the objects or to their elements. Instances cache replies by it. */
export const catalogRevisions = pgTable("catalog_revisions", {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  subject: text({ enum: ["objects", "elements"] }).notNull(),
  /** Random, so that no other database, nor this one after a restore, can issue the same. */
  cursor: text()
    .notNull()
    .unique()
    .default(sql`gen_random_uuid()`),
});

/** A docked craft counts as its host. */
export function hostOrOwnIdSql(table: Record<"noradId" | "hostId", AnyPgColumn>): SQL<number> {
  return sql`coalesce(${table.hostId}, ${table.noradId})`;
}

/** `toDesignatorPrefix`, in the form that is indexed. */
export function designatorPrefixSql(table: { intlDesignator: AnyPgColumn }): SQL<string> {
  return sql`left(${table.intlDesignator}, 8)`;
}

/** Everything that was ever catalogued, whose rows are never deleted, and the early orbits. */
export const objects = pgTable(
  "objects",
  {
    noradId: integer().primaryKey(),
    name: text().notNull(),
    otherNames: text().array().notNull().default([]),
    intlDesignator: text().notNull(),
    type: text({ enum: OBJECT_TYPES }).notNull(),
    owner: text().notNull(),
    active: boolean().notNull(),
    inOrbit: boolean().notNull(),
    /** CelesTrak's code for where it went beyond Earth orbit. */
    orbitCentre: text(),
    /** The station that it is docked to. */
    hostId: integer(),
    /** On CelesTrak's list of the brightest objects. */
    bright: boolean().notNull().default(false),
    launchDate: date(),
    launchSite: text(),
    addedAt: instant().notNull(),
    decayedAt: instant(),
    /** Radar cross-section. */
    rcsM2: doublePrecision(),
    // These nine are derived from the rest after each import.
    displayName: text().notNull().default(""),
    /** For labels. Null where the display name is short enough. */
    shortName: text(),
    /** One sentence that says what it is. */
    summary: text().notNull().default(""),
    groups: text().array().notNull().default([]),
    standardMagnitude: doublePrecision().notNull().default(0),
    purpose: text(),
    operator: text(),
    massKg: doublePrecision(),
    spanM: doublePrecision(),
    /** The revision that last changed this row. */
    revision: integer().notNull().default(0),
    /** The revision that added it. Null for the first import, whose objects are not announced. */
    newInRevision: integer(),
  },
  (table) => [
    index().on(table.revision),
    index().on(table.addedAt),
    index("objects_designator_prefix").on(designatorPrefixSql(table)),
    index("objects_host_or_self").on(hostOrOwnIdSql(table)),
  ],
);

/** As `isCatalogued` tells it. */
export const hasCatalogNumber = lt(objects.noradId, FIRST_TEMPORARY_ID);

/** A temporary number that is retired stays only to tell the phones that it has gone. */
export const isNotRetired = sql`(${hasCatalogNumber} or ${objects.inOrbit})`;

/** What each source calls an object. `objects.otherNames` is these, merged. */
export const sourcedNames = pgTable(
  "sourced_names",
  {
    source: text({ enum: ["gcat-satcat", "gcat-satcat100k", "satnogs", "wikipedia"] }).notNull(),
    noradId: integer().notNull(),
    names: text().array().notNull(),
  },
  (table) => [primaryKey({ columns: [table.source, table.noradId] })],
);

/** What GCAT says about an object. It can arrive before the object's catalog row does. */
export const gcatObjects = pgTable("gcat_objects", {
  noradId: integer().primaryKey(),
  /** A `?` in it marks a guess. */
  name: text().notNull(),
  altNames: text().array().notNull(),
  /** A part was let go on purpose, and a fragment was not. */
  kind: text({ enum: ["payload", "stage", "part", "fragment"] }),
  /** GCAT's letter for what a part is, or for what made a fragment. */
  subtype: text(),
  separationYear: integer(),
  /** A payload's purposes, such as `COM/MET-RO`. A `?` or `*` may follow each. */
  category: text(),
  /** Who it was launched for. */
  ownerName: text(),
  isOwnerDefunct: boolean().notNull(),
  /** A payload's at launch, and anything else's when empty. */
  massKg: doublePrecision(),
  spanM: doublePrecision(),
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

/** Kept for a while, so that a check-in is scored with the elements that the phone had. */
export const supersededElementSets = pgTable(
  "superseded_element_sets",
  { noradId: integer().notNull(), ...elementColumns, supersededAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.noradId, table.epoch] })],
);

/** Wikidata names the article and the image. The rest is fetched when someone first looks. */
export const descriptions = pgTable("descriptions", {
  noradId: integer().primaryKey(),
  articleTitle: text(),
  imageFile: text(),
  description: text(),
  articleUrl: text(),
  imageUrl: text(),
  imageCredit: text(),
  imageLicence: text(),
  imagePageUrl: text(),
  /** Null until the first attempt to fetch them has ended. */
  refreshAt: instant(),
});

/** Each request is written here before it is sent, so that CelesTrak's limits outlast a restart. */
export const celestrakRequests = pgTable("celestrak_requests", {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  path: text().notNull(),
  sentAt: instant().notNull().defaultNow(),
  /** Set once the reply is stored or rejected. With no status and no failure, we were interrupted. */
  status: integer(),
  bytes: integer().notNull().default(0),
  /** It got an unexpected reply, or none. */
  failed: boolean().notNull().default(false),
});
