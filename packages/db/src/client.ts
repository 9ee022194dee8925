import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import pg from "pg";

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database or one of its transactions. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

export function openDatabase(url: string, onConnectionLost: (error: Error) => void): Database {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: 15_000 });
  // An error event that nobody hears ends the process. A client emits one when its connection
  // drops, and the pool repeats it if that client was idle.
  pool.on("connect", (client) => client.on("error", onConnectionLost));
  pool.on("error", () => {});
  return drizzle({ client: pool, casing: "snake_case" });
}

export async function closeDatabase(db: Database): Promise<void> {
  await db.$client.end();
}
