import { afterAll, expect, test } from "vitest";

import { withConnection } from "@skyglint/db/client";
import { withObjectRevision } from "@skyglint/db/queries/catalog/revisions";
import { claimFor, GEOSTATIONARY } from "@skyglint/tests/support/check-ins";
import { startOwnServer } from "@skyglint/tests/support/own-server";
import { PATIENTLY } from "@skyglint/tests/support/patience";
import { clientWithToken, createPlayer, newAddress } from "@skyglint/tests/support/players";
import { startTestServer } from "@skyglint/tests/support/server";

import { openDatabaseLink } from "../support/database-link";

const UNAVAILABLE = {
  status: 503,
  body: { code: "unavailable", message: "Skyglint is unavailable just now. Try again shortly." },
};

const direct = await startTestServer({ jobs: ["catalog"] });
afterAll(() => direct.stop());

/** A second instance, which reaches the database through a link, and a player who is signed in to it. */
async function startBehindLink() {
  const link = await openDatabaseLink(direct.databaseUrl);
  const server = await startOwnServer({ databaseUrl: link.url, catalog: direct.catalog });
  const { token } = await createPlayer(direct);
  const claim = claimFor(server, { noradId: GEOSTATIONARY });
  return { link, server, claim, api: clientWithToken(server, token) };
}

test.each([
  ["the session is read", "dropBefore", '"sessions"'],
  ["the try is counted", "dropBefore", '"rate_limits"'],
  ["the transaction begins", "dropBefore", "begin"],
  ["the points are added", "dropBefore", 'insert into "scores"'],
  ["the commit is sent", "dropBefore", "commit"],
  ["the commit is answered", "dropAfter", "commit"],
])("a check-in whose connection drops as %s counts once on a retry", async (_, drop, statement) => {
  const { link, api, claim } = await startBehindLink();
  link[drop](statement);

  expect(await api.post("/checkins", claim)).toMatchObject(UNAVAILABLE);

  expect((await api.post("/checkins", claim)).body).toMatchObject({
    totalPoints: 100,
    checkInsLeftToday: 29,
  });
});

test("a connection that drops as a transaction begins gives up its place in the pool", async () => {
  const { link, server, api, claim } = await startBehindLink();
  const pool = server.context.db.$client;
  link.dropBefore("begin");

  await api.post("/checkins", claim);

  expect(pool.totalCount - pool.idleCount).toBe(0);
});

test("a query that PostgreSQL ends, as it does at a shutdown, is answered as unavailable", async () => {
  await withConnection(direct.databaseUrl, async (client) => {
    await client.query("begin; lock table articles");
    const reply = direct.api.get("/news");
    const endWaiting = `select pg_terminate_backend(pid) from pg_locks
      where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
    await expect.poll(async () => (await client.query(endWaiting)).rowCount, PATIENTLY).toBe(1);

    expect(await reply).toMatchObject(UNAVAILABLE);
  });
});

test.each([
  ["get", "/health"],
  ["get", "/me"],
  ["post", "/auth/code", { email: newAddress() }],
])("with no database, %s %s says to try again", async (method, path, body) => {
  const { link, api } = await startBehindLink();
  link.unplug();

  const reply = await api[method](path, body);

  expect(reply).toMatchObject(UNAVAILABLE);
  expect(reply.headers.get("Retry-After")).toBe("5");
});

test("health does not wait for a database that has stopped answering", async () => {
  const { link, server } = await startBehindLink();
  await server.api.get("/health");
  link.silence();

  const probe = fetch(`${server.url}/health`, { signal: AbortSignal.timeout(12_000) });

  expect((await probe.finally(link.unplug)).status).toBe(503);
});

test("a request that waits too long for a lock is told to try again", async () => {
  await withConnection(direct.databaseUrl, async (client) => {
    await client.query("begin; lock table articles");
    expect(await direct.api.get("/news")).toMatchObject(UNAVAILABLE);
  });
});

test("an import waits for another's lock for longer than a request would", async () => {
  const { db } = direct.context;
  let waiting;
  await withObjectRevision(db, async (tx) => {
    waiting = withObjectRevision(db, async () => {});
    await tx.execute("select pg_sleep_for(current_setting('lock_timeout')::interval * 1.2)");
  });
  await expect(waiting).resolves.toBeUndefined();
});

test("PostgreSQL cancels a slow statement before the driver abandons it", async () => {
  const pool = direct.context.db.$client;
  const { rows } = await pool.query(
    "select setting::int from pg_settings where name = 'statement_timeout'",
  );
  expect(rows[0].setting).toBeGreaterThan(0);
  expect(rows[0].setting).toBeLessThan(pool.options.query_timeout);
});

test("the server recovers by itself when the database is back", async () => {
  const { link, api } = await startBehindLink();
  await api.get("/me");
  link.unplug();
  await api.get("/me");

  await link.plugIn();

  expect((await api.get("/me")).status).toBe(200);
});
