import { expect, test, vi } from "vitest";

import { TEST_CODE, TEST_LOGINS } from "@skyglint/dev/logins";
import { addressOfDatabase } from "@skyglint/dev/postgres";
import { startOwnServer } from "@skyglint/tests/support/own-server";
import { PATIENTLY } from "@skyglint/tests/support/patience";
import { readMailedCode } from "@skyglint/tests/support/players";

import { HUBBLE, ISS, SO_50, withElements } from "../support/catalog";
import { settingsFor, startEntry, startProductionServer } from "../support/production";

// A test here waits on up to two processes, each of which compiles the server as it starts.
vi.setConfig({ testTimeout: 180_000 });

/** A test server that lends its database and stand-ins. Production reads the real clock. */
function startHost() {
  const catalog = [HUBBLE, ISS, SO_50].map((object) =>
    withElements(object, { epochMs: Date.now() }),
  );
  return startOwnServer({ now: new Date().toISOString(), catalog });
}

async function waitForElements({ api }) {
  await expect.poll(async () => (await api.get("/elements")).status, PATIENTLY).toBe(200);
  return (await api.get("/elements")).body.elements;
}

/** Starts the server, and gives it once its import has done 2002 and is waiting for 1998. */
async function startMidImport(host) {
  const path = "/celestrak/NORAD/elements/gp.php?INTDES=1998&FORMAT=csv";
  host.feeds.script({ path, hang: true });
  const server = await startProductionServer(settingsFor(host));
  await expect.poll(() => host.feeds.requests, PATIENTLY).toContain(path);
  return server;
}

test("the production server imports the catalog by itself", async () => {
  const server = await startProductionServer(settingsFor(await startHost()));
  expect((await waitForElements(server)).noradId).toEqual([20580, 25544, 27607]);
});

test("in production a test login needs its mailed code like anyone else", async () => {
  const host = await startHost();
  const { api } = await startProductionServer(settingsFor(host));
  const [{ email }] = TEST_LOGINS;

  await api.post("/auth/code", { email });

  const code = readMailedCode(host, email);
  expect(code).not.toBe(TEST_CODE);
  expect((await api.post("/auth/verify", { email, code })).status).toBe(200);
});

test.each([
  ["missing", undefined],
  ["weak", "changeme"],
])("the production server does not start with a %s secret", async (_, AUTH_SECRET) => {
  const settings = { ...settingsFor(await startHost()), AUTH_SECRET };
  expect(await startEntry("main.ts", settings).ended).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/^Skyglint cannot start.*openssl rand.*AUTH_SECRET\n$/s),
  });
});

test("the production server names a database that it cannot open, with no stack trace", async () => {
  const settings = settingsFor(await startHost());
  settings.DATABASE_URL = addressOfDatabase(settings.DATABASE_URL, "skyglint_absent");
  expect(await startEntry("main.ts", settings).ended).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/^Could not connect to PostgreSQL: .*skyglint_absent.*\n$/),
  });
});

test("SIGTERM in the middle of an import stops the server cleanly, and leaves the job due", async () => {
  const host = await startHost();
  const server = await startMidImport(host);

  expect(await server.kill("SIGTERM")).toEqual({
    exitCode: 0,
    output: expect.stringMatching(/"msg":"Stopped"}\n$/),
  });

  const { rows } = await host.context.db.$client.query(
    "select name from jobs where leased_until is null and due_at <= now()",
  );
  expect(rows).toContainEqual({ name: "catalog" });
});

test("an import whose server was killed is taken up, and asks CelesTrak nothing twice", async () => {
  const host = await startHost();
  const killed = await startMidImport(host);
  await killed.kill("SIGKILL");
  host.feeds.reset();
  await host.context.db.$client.query(
    "update jobs set leased_until = leased_until - interval '1 minute'",
  );

  const elements = await waitForElements(await startProductionServer(settingsFor(host)));

  expect(elements.noradId).toEqual([20580, 25544, 27607]);
  expect(host.feeds.requests.filter((path) => /satcat|gp\.php/.test(path))).toEqual([
    "/celestrak/NORAD/elements/gp.php?INTDES=1990&FORMAT=csv",
  ]);
});
