import { type NotNull, type SQL, sql } from "drizzle-orm";
import {
  type AnyPgColumn,
  boolean,
  index,
  pgTable,
  type PgUUIDBuilderInitial,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import { instant } from "../columns";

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
