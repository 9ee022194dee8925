import { createHash, randomUUID } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { closeDatabase, openDatabase, withConnection } from "@skyglint/db/client";
import { migrateDatabase, MIGRATIONS_FOLDER } from "@skyglint/db/migrate";
import { addressOfDatabase, databaseExists, findPostgres } from "@skyglint/dev/postgres";

/** Named for the migrations that it holds, so that a change to them gets a new template. */
function templateName() {
  const hash = createHash("sha256");
  for (const file of readdirSync(MIGRATIONS_FOLDER).filter((name) => name.endsWith(".sql"))) {
    hash.update(readFileSync(join(MIGRATIONS_FOLDER, file)));
  }
  return `skyglint_template_${hash.digest("hex").slice(0, 12)}`;
}

/** `with (force)` would fail on an autovacuum worker, which an ordinary role may not end. */
async function dropDatabase(client, name) {
  await client.query(
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = user",
    [name],
  );
  await client.query(`drop database ${name}`);
}

async function createTemplate(client, serverUrl, template) {
  const old = await client.query(
    "select datname from pg_database where starts_with(datname, 'skyglint_template_')",
  );
  for (const { datname } of old.rows) await dropDatabase(client, datname);

  // It gets its real name last, so that an interrupted run leaves no half-made template.
  const draft = "skyglint_template_draft";
  await client.query(`create database ${draft}`);
  const db = openDatabase(addressOfDatabase(serverUrl, draft), () => {});
  await migrateDatabase(db).finally(() => closeDatabase(db));
  await client.query(`alter database ${draft} rename to ${template}`);
}

/**
 * A new and migrated database, beside the one at `DATABASE_URL` or on this machine. It is empty, or a
 * copy of another that is not in use.
 */
export async function createTestDatabase({ copyOf }: { copyOf?: string } = {}) {
  const serverUrl = process.env.DATABASE_URL || (await findPostgres());
  const name = `skyglint_test_${randomUUID().replaceAll("-", "")}`;

  await withConnection(serverUrl, async (client) => {
    await client.query("select pg_advisory_lock(hashtext('skyglint template'))");
    const template = templateName();
    if (!(await databaseExists(client, template)))
      await createTemplate(client, serverUrl, template);
    await client.query("select pg_advisory_unlock_all()");
    await client.query(`create database ${name} template ${copyOf ?? template}`);
  });

  return {
    name,
    url: addressOfDatabase(serverUrl, name),
    drop: () => withConnection(serverUrl, (client) => dropDatabase(client, name)),
  };
}
