import { DrizzleQueryError } from "drizzle-orm";
import pg from "pg";

/**
 * The network's codes, then PostgreSQL's for a lost connection, a lack of resources, a shutdown or
 * a statement's timeout, a lock's timeout and an idle transaction's.
 */
const OUTAGE_CODE =
  /^(ECONN|EPIPE|ETIMEDOUT|EHOST|ENET|ENOENT|ENOTFOUND|EAI_|08|53|57|55P03|25P03)/;
/** The driver's own errors have no code. */
const OUTAGE_MESSAGE =
  /^(Connection terminated|Client .* not queryable|timeout (exceeded|expired)|Query read timeout)/;

/** PostgreSQL is unreachable, or refused the connection. */
export class ConnectionError extends Error {}

/** Drizzle's wrapper has the query's parameters in its message. The driver's error does not. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isUniqueViolation(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError && cause.code === "23505";
}

/** Whether the database was unreachable or busy, so that the same query may work on another try. */
export function isDatabaseOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  // Drizzle and Better Auth each wrap the driver's error.
  if (error.cause) return isDatabaseOutage(error.cause);
  return "code" in error
    ? OUTAGE_CODE.test(String(error.code))
    : OUTAGE_MESSAGE.test(error.message);
}
