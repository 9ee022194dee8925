import pretty from "pino-pretty";

import type { FeedSettings } from "@skyglint/feeds/settings";
import { readConfig, toFeedSettings } from "@skyglint/server/config";
import { JOBS } from "@skyglint/server/jobs/list";
import { openLog } from "@skyglint/server/logger";

import { type StandInFeeds, startStandInFeeds } from "../feeds/server";
import { seedPlayers } from "../logins";
import { ensureLocalDatabase } from "../postgres";
import { createSampleCatalog } from "../sample/catalog";
import { createMovableClock, type MovableClock } from "./clock";
import { startConsole } from "./console";
import { keepReplayOffsetMs } from "./replay-offset";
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
  const log = openLog("info", pretty({ ignore: "pid,hostname", singleLine: true, sync: true }));
  const server = await startDevServer({ databaseUrl, port, clock, feeds, log });
  const devConsole = await startConsole(server, standIns, server.port + 1);
  const { stopSignal } = server.context.feeds;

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
