import { sql } from "drizzle-orm";
import { drizzle, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import pg from "pg";

import { ConnectionError, isDatabaseOutage } from "./errors";

const CONNECT_TIMEOUT_MS = 15_000;
/** A host that vanishes closes no connection, and TCP takes a quarter of an hour to give up. */
const QUERY_TIMEOUT_MS = 60_000;
/**
 * PostgreSQL enforces these, so they hold while an instance is frozen. The lock timeout is the
 * shorter of the first two, or that instance's queued transactions would each get the lock in turn.
 */
const SET_TIMEOUTS = `
  set lock_timeout = '5s';
  set idle_in_transaction_session_timeout = '10s';
  set statement_timeout = '55s'`;
const CASING = "snake_case";

/** The database or one of its transactions. Start a transaction with `withTransaction`. */
export type Executor = Omit<PgDatabase<NodePgQueryResultHKT>, "transaction">;
export type Database = Executor & { $client: pg.Pool };

/**
 * Drizzle's `db.transaction` never releases a connection that failed at `begin`, and ten of those
 * would empty the pool. So this checks the connection out itself.
 */
export async function withTransaction<Result>(
  db: Database,
  work: (tx: Executor) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  try {
    const result = await drizzle({ client, casing: CASING }).transaction(work);
    client.release();
    return result;
  } catch (error) {
    const shouldClose = isDatabaseOutage(error);
    client.release(shouldClose);
    throw error;
  }
}

/** Waits for the lock with this name, and holds it until the transaction ends. */
export async function acquireAdvisoryLock(tx: Executor, name: string): Promise<void> {
  // An import may hold its lock for longer than the lock timeout. The statement timeout still applies.
  await tx.execute(sql`set local lock_timeout = 0`);
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}

/** Runs `work` on a connection of its own, whose queries have no time limit. */
export async function withConnection<Result>(
  url: string | undefined,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  // A lost connection fails the query too, so `work` still gets the error.
  client.on("error", () => {});
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    // When a host has several addresses and all refuse, the error has no message.
    throw new ConnectionError(`Could not connect to PostgreSQL: ${cause.message || cause.code}`);
  });
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

export function openDatabase(url: string, onConnectionLost: (error: Error) => void): Database {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // The driver's own options for these are start-up parameters, which PgBouncer refuses.
    onConnect: (client) => client.query(SET_TIMEOUTS),
  });
  // An unhandled error event ends the process. A client emits one when its connection
  // drops, and the pool repeats it if that client was idle.
  pool.on("connect", (client) => client.on("error", onConnectionLost));
  pool.on("error", () => {});

  return drizzle({ client: pool, casing: CASING });
}

export async function closeDatabase(db: Database): Promise<void> {
  await db.$client.end();
}
