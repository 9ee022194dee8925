import { DrizzleQueryError } from "drizzle-orm";
import pg from "pg";

/** Drizzle's wrapper has the query's parameters in its message. The driver's error does not. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isUniqueViolation(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError && cause.code === "23505";
}
