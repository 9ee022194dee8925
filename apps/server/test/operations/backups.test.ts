// Runs the commands that docs/deployment.md gives the operator.
import { exec } from "node:child_process";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

import { afterAll, beforeAll, expect, test } from "vitest";

import { withConnection } from "@skyglint/db/client";
import { earn } from "@skyglint/tests/support/check-ins";
import { createTestDatabase } from "@skyglint/tests/support/database";
import { clientWithToken, createPlayer, signIn } from "@skyglint/tests/support/players";
import { startTestServer } from "@skyglint/tests/support/server";

import { IPHONE } from "../support/push-relay";

const manual = await readFile(new URL("../../../../docs/deployment.md", import.meta.url), "utf8");
const folder = await mkdtemp(join(tmpdir(), "skyglint-backup-"));
afterAll(() => rm(folder, { recursive: true }));

function runDocumented(command, DATABASE_URL) {
  const script = manual.split(/```(?:sh\n)?/).find((block) => block.startsWith(command));
  return promisify(exec)(`set -e\n${script}`, {
    cwd: folder,
    env: { ...process.env, DATABASE_URL },
  });
}

const original = await startTestServer({ jobs: ["catalog"] });
afterAll(() => original.stop());
const database = await createTestDatabase();
afterAll(() => database.drop());

let player;
let restored;

beforeAll(async () => {
  player = await createPlayer(original);
  await earn(original, player, 100);
  await player.api.put("/push-token", IPHONE);
  await runDocumented("pg_dump", original.databaseUrl);
  await player.api.post("/auth/sign-out");

  await withConnection(database.url, (client) =>
    client.query("drop schema public, drizzle cascade; create schema public"),
  );
  await runDocumented("pg_restore", database.url);
  restored = await startTestServer({ databaseUrl: database.url });
});
afterAll(() => restored?.stop());

test("a restore brings back a player's points", async () => {
  const { api } = await signIn(restored, { email: player.email });
  expect((await api.get("/me")).body).toMatchObject({ points: 100 });
});

test("a session that ended after the dump stays ended", async () => {
  expect((await clientWithToken(restored, player.token).get("/me")).status).toBe(401);
});

test("a restore leaves no token by which to push to a phone that has signed out", async () => {
  expect((await restored.context.db.$client.query("table push_tokens")).rows).toEqual([]);
});
