// Emptying a database is far quicker than making one, so the tests of a file pass theirs on.
import { onTestFinished } from "vitest";

import { withConnection } from "@skyglint/db/client";

import { createTestDatabase } from "./database";

const spares = [];

/** One statement deletes from every table, so that no foreign key is broken on the way. */
const EMPTY_DATABASE = `
  select pg_terminate_backend(pid) from pg_stat_activity
  where datname = current_database() and usename = user and pid <> pg_backend_pid();
  do $$ begin execute (
    select 'with ' || string_agg(format('%1$I as (delete from public.%1$I)', tablename), ', ') || ' select'
    from pg_tables where schemaname = 'public'
  ); end $$;
  select setval(quote_ident(sequencename), 1, false) from pg_sequences where schemaname = 'public'`;

/** The address of an empty database, which is the running test's until it ends. */
export async function borrowDatabase() {
  const database = spares.pop() ?? (await createTestDatabase());
  onTestFinished(async () => {
    await withConnection(database.url, (client) => client.query(EMPTY_DATABASE));
    spares.push(database);
  });
  return database.url;
}

/** Runs after each file. A test that alters a table must first hand it to `onTestFinished`. */
export async function dropSpareDatabases() {
  for (const { drop } of spares.splice(0)) await drop();
}
