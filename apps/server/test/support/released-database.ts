import { readFile } from "node:fs/promises";

import { withConnection } from "@skyglint/db/client";
import { MIGRATIONS_FOLDER } from "@skyglint/db/migrate";
import { createTestDatabase } from "@skyglint/tests/support/database";

/** A database as 0.1.0 left it, with the rows that `inserts` gives it. A server migrates it as it starts. */
export async function createReleasedDatabase(inserts) {
  const database = await createTestDatabase();
  const schema = await readFile(`${MIGRATIONS_FOLDER}/0000_initial.sql`, "utf8");
  await withConnection(database.url, (client) =>
    client.query(`
      drop schema public cascade; create schema public;
      delete from drizzle.__drizzle_migrations where id > 1;
      ${schema}; ${inserts}`),
  );
  return database;
}
