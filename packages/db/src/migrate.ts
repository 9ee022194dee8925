import { fileURLToPath } from "node:url";

import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";

import type { Database } from "./client";

export const MIGRATIONS_FOLDER = fileURLToPath(new URL("../drizzle", import.meta.url));

export async function migrateDatabase(db: Database): Promise<void> {
  // Not one of the pool's, since a migration may take longer than they allow a query.
  const client = new pg.Client({ ...db.$client.options, query_timeout: 0 });
  await client.connect();
  try {
    // Drizzle takes no lock of its own, and instances may start together.
    await client.query("select pg_advisory_lock(hashtext('skyglint migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_FOLDER });
  } finally {
    // Closing the connection frees the lock.
    await client.end();
  }
}
