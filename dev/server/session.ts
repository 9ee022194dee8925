import pretty from "pino-pretty";

import { withConnection } from "@skyglint/db/client";
import type { FeedSettings } from "@skyglint/feeds/settings";
import { readConfig, toFeedSettings } from "@skyglint/server/config";
import { JOBS } from "@skyglint/server/jobs/list";
import { createLogger } from "@skyglint/server/logger";

import { type StandInFeeds, startStandInFeeds } from "../feeds/server";
import { readRecording } from "../feeds/source";
import { seedPlayers } from "../logins";
import { ensureLocalDatabase } from "../postgres";
import { createSampleCatalog } from "../sample/catalog";
import { createMovableClock, type MovableClock } from "./clock";
import { startConsole } from "./console";
import { DEV_SETTINGS, type DevServer, startDevServer } from "./start";

export type DataSource =
  | { kind: "sample" }
  | { kind: "live" }
  | { kind: "recordings"; folder: string };

export interface DevSession {
  server: DevServer;
  standIns: StandInFeeds | null;
  consolePort: number;
  clockOffsetMs: number;
  /** Imports every feed, seeds the test players, and leaves the jobs running on their schedules. */
  fill(): Promise<void>;
  stop(): Promise<void>;
}

/**
 * How far the replay's clock is from real time. It is fixed on the first run and kept in the
 * database, so that a restart never takes the clock back before what is stored there.
 */
async function keepReplayOffsetMs(databaseUrl: string, folder: string): Promise<number> {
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

async function startStandIns(
  source: DataSource,
  clock: MovableClock,
): Promise<StandInFeeds | null> {
  if (source.kind === "live") return null;
  if (source.kind === "recordings") return startStandInFeeds({ ...source, clock });
  return startStandInFeeds({ ...source, clock, catalog: createSampleCatalog(clock.now(), "full") });
}

function liveFeedSettings(databaseUrl: string): FeedSettings {
  const defaults = { ...DEV_SETTINGS, DATABASE_URL: databaseUrl, SMTP_URL: "smtp://127.0.0.1" };
  return toFeedSettings(readConfig({ ...defaults, ...process.env }));
}

/** Everything that `npm run dev` runs, but for Expo. */
export async function startDevSession(source: DataSource, port: number): Promise<DevSession> {
  // The sample, the recordings and the live feeds each fill a database of their own.
  const databaseUrl =
    process.env.DATABASE_URL || (await ensureLocalDatabase(`skyglint_${source.kind}`));
  const clockOffsetMs =
    source.kind === "recordings" ? await keepReplayOffsetMs(databaseUrl, source.folder) : 0;
  const clock = createMovableClock();
  clock.moveTo(new Date(Date.now() + clockOffsetMs));

  const standIns = await startStandIns(source, clock);
  const feeds = standIns?.settings ?? liveFeedSettings(databaseUrl);
  const log = createLogger(
    "info",
    pretty({ ignore: "pid,hostname", singleLine: true, sync: true }),
  );
  const server = await startDevServer({ databaseUrl, port, clock, feeds, log });
  const devConsole = await startConsole(server, standIns, server.port + 1);
  const { stopSignal } = server.context;

  return {
    server,
    standIns,
    consolePort: devConsole.port,
    clockOffsetMs,
    async fill() {
      // Real providers are asked only when a job is due, however often dev restarts.
      for (const job of standIns ? JOBS : []) {
        if (!stopSignal.aborted) await server.jobs.runNow(job);
      }
      if (stopSignal.aborted) return;
      await seedPlayers(server.context);
      server.jobs.start();
    },
    async stop() {
      await devConsole.close(0);
      await server.stop();
      await standIns?.stop();
    },
  };
}
