import { expect, test, vi } from "vitest";

import { openDatabase, withConnection } from "@skyglint/db/client";
import { migrateDatabase } from "@skyglint/db/migrate";
import { claimFor, GEOSTATIONARY } from "@skyglint/tests/support/check-ins";
import { startOwnServer } from "@skyglint/tests/support/own-server";
import { PATIENTLY } from "@skyglint/tests/support/patience";
import { clientWithToken, createPlayer, createPlayers } from "@skyglint/tests/support/players";

import { openDatabaseLink } from "../support/database-link";
import { settingsFor, startProductionServer } from "../support/production";

vi.setConfig({ testTimeout: 180_000 });

/** Too many for a test to outwait, if each in turn were to take the lock and hold it. */
const CHECK_INS = 7;

/** Freezes a production server while its check-ins queue for the rows that all players share. */
async function freezeDuringCheckIns() {
  const healthy = await startOwnServer({ now: new Date().toISOString(), jobs: ["catalog"] });
  const frozen = await startProductionServer(settingsFor(healthy));
  const players = await createPlayers(healthy, CHECK_INS);
  const claim = claimFor(healthy, { noradId: GEOSTATIONARY });
  const checkInAll = () =>
    Promise.all(
      players.map(({ token }) => clientWithToken(frozen, token).post("/checkins", claim)),
    );

  return withConnection(healthy.databaseUrl, async (client) => {
    await client.query("begin; lock table score_tallies");
    const replies = checkInAll().catch((error) => error);
    const waiting = `select from pg_locks
      where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
    await expect
      .poll(async () => (await client.query(waiting)).rowCount, PATIENTLY)
      .toBe(CHECK_INS);
    frozen.kill("SIGSTOP");
    await client.query("commit");
    return { healthy, frozen, claim, replies, checkInAll };
  });
}

test("check-ins resume on a healthy instance while another stays frozen", async () => {
  const { healthy, claim } = await freezeDuringCheckIns();
  const { api } = await createPlayer(healthy);
  await expect.poll(async () => (await api.post("/checkins", claim)).status, PATIENTLY).toBe(200);
});

test("an instance that wakes asks for its check-ins again, and counts each once", async () => {
  const { healthy, frozen, replies, checkInAll } = await freezeDuringCheckIns();
  await withConnection(healthy.databaseUrl, (client) =>
    client.query("begin; lock table score_tallies"),
  );

  frozen.kill("SIGCONT");

  expect((await replies).map(({ status }) => status)).toEqual(Array(CHECK_INS).fill(503));
  const retries = await checkInAll();
  expect(retries.map(({ body }) => body.totalPoints)).toEqual(Array(CHECK_INS).fill(100));
});

test("an instance that freezes as it migrates does not keep another from starting", async () => {
  const healthy = await startOwnServer();
  const link = await openDatabaseLink(healthy.databaseUrl);
  link.silence("commit");
  migrateDatabase(openDatabase(link.url, () => {})).catch(() => {});
  await expect.poll(link.isSilent, PATIENTLY).toBe(true);

  await expect(migrateDatabase(healthy.context.db)).resolves.toBeUndefined();
});
