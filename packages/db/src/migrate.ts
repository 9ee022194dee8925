import { fileURLToPath } from "node:url";

import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";

import { type Database, withConnection } from "./client";

export const MIGRATIONS_FOLDER = fileURLToPath(new URL("../drizzle", import.meta.url));

export function migrateDatabase(db: Database): Promise<void> {
  // Not one of the pool's, since a migration may take longer than they allow a query.
  return withConnection(db.$client.options.connectionString, async (client) => {
    // Otherwise an instance that froze midway would keep the others from the tables that it alters.
    await client.query("set idle_in_transaction_session_timeout = '10s'");
    // Drizzle takes no lock, and instances may start together. This one ends with the connection.
    await client.query("select pg_advisory_lock(hashtext('skyglint migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_FOLDER });
  });
}
