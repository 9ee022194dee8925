import { except } from "hono/combine";
import { cors } from "hono/cors";
import type { Logger } from "pino";

import type { PushGateway, PushPayload } from "@skyglint/core/notifications/push-gateway";
import { type Database, openDatabase } from "@skyglint/db/client";
import { savePushToken } from "@skyglint/db/queries/notifications/push-tokens";
import type { FeedSettings } from "@skyglint/feeds/settings";
import { JOBS } from "@skyglint/server/jobs/list";
import type { JobOutcome } from "@skyglint/server/jobs/runner";
import { createSmtpMailer } from "@skyglint/server/mailer";
import { type Server, startServer } from "@skyglint/server/server";

import { chooseTestCode } from "../logins";
import type { MovableClock } from "./clock";
import { type MailCatcher, startMailCatcher } from "./mail-catcher";

interface FakePushGateway extends PushGateway {
  sent: { userId: string; payload: PushPayload }[];
}

/** The settings that have no default. */
export const DEV_SETTINGS = {
  AUTH_SECRET: "skyglint-dev-only-0f3Zq8LwT5xBv1NcK7yHd2Rm",
  MAIL_FROM: "Skyglint <hello@skyglint.test>",
  OPERATOR_EMAIL: "operator@skyglint.test",
};

/** The browser preview is served from another port. Phones need no CORS, which copies each reply. */
const allowBrowsers = except(
  (c) => !c.req.header("Origin"),
  cors({
    allowHeaders: ["Authorization", "Content-Type", "If-None-Match"],
    exposeHeaders: ["ETag", "Retry-After"],
  }),
);

interface DevServerOptions {
  databaseUrl: string;
  port: number;
  host?: string;
  trustedProxies?: number;
  clock: MovableClock;
  feeds: FeedSettings;
  log: Logger;
}

export interface DevServer extends Server {
  clock: MovableClock;
  mailCatcher: MailCatcher;
  push: FakePushGateway;
  /** Gives undefined if no job has this name. */
  runJob(name: string): Promise<JobOutcome | undefined>;
}

/** Records every push, also for a user with no phone, so that the rules can be tried with curl. */
function createFakePushGateway(db: Database): FakePushGateway {
  const sent: FakePushGateway["sent"] = [];
  return {
    sent,
    register: (token) => savePushToken(db, token),
    async send(userId, payload) {
      sent.push({ userId, payload });
      return true;
    },
  };
}

/** The real server, handed a mail catcher, a fake push gateway and the test logins. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { clock, feeds, log } = options;
  const db = openDatabase(options.databaseUrl, (err) =>
    log.warn({ err }, "Lost a database connection"),
  );
  const mailCatcher = await startMailCatcher(({ to, text }) => log.info(`Mail to ${to}:\n${text}`));
  const push = createFakePushGateway(db);

  const server = await startServer(
    {
      db,
      log,
      clock,
      push,
      feeds,
      mailer: createSmtpMailer(mailCatcher.url, DEV_SETTINGS.MAIL_FROM),
      secret: DEV_SETTINGS.AUTH_SECRET,
      operatorEmail: DEV_SETTINGS.OPERATOR_EMAIL,
    },
    {
      port: options.port,
      host: options.host,
      trustedProxies: options.trustedProxies ?? 0,
      // Tests and benchmarks send everything from one address.
      clientRequestsPerMinute: 10_000_000,
      chooseCode: chooseTestCode,
      middleware: allowBrowsers,
    },
  );

  return {
    ...server,
    clock,
    mailCatcher,
    push,
    async runJob(name) {
      const job = JOBS.find((candidate) => candidate.name === name);
      return job && server.jobs.runNow(job);
    },
    async stop() {
      await server.stop();
      await mailCatcher.stop();
    },
  };
}
