import { withConnection } from "@skyglint/db/client";

import { readRecording } from "../feeds/source";

/**
 * How far the replay's clock is from real time. It is fixed on the first run and kept in the
 * database, so that a restart never takes the clock back before what is stored there.
 */
export async function keepReplayOffsetMs(databaseUrl: string, folder: string): Promise<number> {
  const recordedAtMs = Date.parse((await readRecording({ folder }, "recorded-at.txt")).trim());
  if (Number.isNaN(recordedAtMs)) throw new Error("recorded-at.txt must hold an ISO 8601 time.");

  return withConnection(databaseUrl, async (client) => {
    await client.query("create schema if not exists dev");
    await client.query("create table if not exists dev.replay (offset_ms double precision)");
    await client.query("insert into dev.replay select $1 where not exists (table dev.replay)", [
      recordedAtMs - Date.now(),
    ]);
    return (await client.query("table dev.replay")).rows[0].offset_ms;
  });
}
