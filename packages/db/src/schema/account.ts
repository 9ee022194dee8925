import { type NotNull, sql, type SQL } from "drizzle-orm";
import {
  type AnyPgColumn,
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  type PgUUIDBuilderInitial,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import { OBJECT_TYPES } from "@skyglint/api/catalog/objects";

import { instant } from "../sql";
import { objects } from "./catalog";

/** A handle without its case. In the "C" collation one index serves uniqueness and prefix search. */
export function foldHandle(handle: AnyPgColumn): SQL<string> {
  return sql`lower(${handle} collate "C")`;
}

export const users = pgTable(
  "users",
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    handle: text().notNull(),
    handleChosen: boolean().notNull().default(false),
    createdAt: instant().notNull().defaultNow(),
    // Only Better Auth uses the rest.
    updatedAt: instant().notNull().defaultNow(),
    emailVerified: boolean().notNull(),
    image: text(),
  },
  (table) => [uniqueIndex("users_handle_unique").on(foldHandle(table.handle))],
);

/** A column that names a user. Its row is deleted with them. */
export function userReference(): NotNull<PgUUIDBuilderInitial<"">> {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: "cascade" });
}

export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userReference(),
    /** Of no use as a bearer token without its signature, which is not stored. */
    token: text().notNull().unique(),
    expiresAt: instant().notNull(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    // Better Auth needs these two. They stay empty, since it is not shown the sign-in's headers.
    ipAddress: text(),
    userAgent: text(),
  },
  (table) => [index("sessions_user").on(table.userId)],
);

/** Codes that were mailed and not yet used. Addresses, codes and networks are all keyed hashes. */
export const emailCodes = pgTable(
  "email_codes",
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The address, and what the code is for. */
    identifier: text().notNull(),
    value: text().notNull(),
    /** The network that asked for the code. */
    network: text().notNull(),
    /** The network that made each wrong guess. */
    wrongGuesses: text().array().notNull(),
    expiresAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [uniqueIndex("email_codes_identifier_network").on(table.identifier, table.network)],
);

export const favourites = pgTable(
  "favourites",
  {
    userId: userReference(),
    noradId: integer()
      .notNull()
      .references(() => objects.noradId),
    createdAt: instant().notNull(),
    /** Keeps the order of a guest's favourites, which all arrive at one instant. */
    position: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.noradId] }),
    index("favourites_object").on(table.noradId),
  ],
);

export const presets = pgTable(
  "presets",
  {
    userId: userReference(),
    /** Made by a phone, so two accounts may hold the same one. */
    id: uuid().notNull(),
    position: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
    name: text().notNull(),
    groups: text().array().notNull().default([]),
    types: text({ enum: OBJECT_TYPES }).array().notNull(),
    activeOnly: boolean().notNull(),
    addedWithinDays: integer(),
    altMinKm: integer(),
    altMaxKm: integer(),
    owners: text().array().notNull(),
    favouritesOnly: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
