import { userInfo } from "node:os";

import type pg from "pg";

import { withConnection } from "@skyglint/db/client";

/** No one address works on every machine. */
function usualAddresses(user: string): string[] {
  const name = encodeURIComponent(user);
  return [
    `postgres://${name}@%2Fvar%2Frun%2Fpostgresql/postgres`, // Debian
    `postgres://${name}@127.0.0.1/postgres`, // Homebrew, Postgres.app
    "postgres://postgres:postgres@127.0.0.1/postgres", // Docker
  ];
}

/** The address of the PostgreSQL on this machine. */
export async function findPostgres(): Promise<string> {
  const user = userInfo().username;
  const reasons: string[] = [];
  for (const url of usualAddresses(user)) {
    try {
      return await withConnection(url, async () => url);
    } catch (error) {
      reasons.push(`  ${url}: ${(error as Error).message}`);
    }
  }
  throw new Error(
    [
      "No PostgreSQL answered:",
      ...reasons,
      `Start it, or set DATABASE_URL. On Debian, run once: sudo -u postgres createuser --createdb ${user}`,
    ].join("\n"),
  );
}

export function addressOfDatabase(serverUrl: string, name: string): string {
  const url = new URL(serverUrl);
  url.pathname = name;
  return url.href;
}

export async function databaseExists(client: pg.Client, name: string): Promise<boolean> {
  const { rowCount } = await client.query("select from pg_database where datname = $1", [name]);
  return rowCount === 1;
}

/** The address of a local database, which is made if it is not there yet. */
export async function ensureLocalDatabase(name: string): Promise<string> {
  const serverUrl = await findPostgres();
  await withConnection(serverUrl, async (client) => {
    if (!(await databaseExists(client, name))) await client.query(`create database ${name}`);
  });
  return addressOfDatabase(serverUrl, name);
}
