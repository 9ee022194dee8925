import { once } from "node:events";

import { openDatabase } from "@skyglint/db/client";

import { runCommand } from "./command";
import { type Config, toFeedSettings } from "./config";
import { openLog } from "./logger";
import { createSmtpMailer } from "./mailer";
import { createRelayGateway } from "./push-relay";
import { startServer } from "./server";

async function serveUntilSignalled(config: Config): Promise<void> {
  const log = openLog(config.LOG_LEVEL);
  const db = openDatabase(config.DATABASE_URL, (err) =>
    log.warn({ err }, "Lost a database connection"),
  );
  const server = await startServer(
    {
      db,
      log,
      clock: { now: () => new Date() },
      mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
      push: createRelayGateway(db, log, {
        url: config.PUSH_RELAY_URL,
        iosBundleId: config.IOS_BUNDLE_ID,
      }),
      feeds: toFeedSettings(config),
      secret: config.AUTH_SECRET,
      operatorEmail: config.OPERATOR_EMAIL,
    },
    {
      host: config.HOST,
      port: config.PORT,
      trustedProxies: config.TRUSTED_PROXIES,
      clientRequestsPerMinute: config.CLIENT_REQUESTS_PER_MINUTE,
    },
  );
  const signalled = Promise.race([once(process, "SIGINT"), once(process, "SIGTERM")]);
  server.jobs.start();
  if (!config.PUSH_RELAY_URL) log.warn("Pushes are off, since PUSH_RELAY_URL is not set");
  log.info({ port: server.port }, "Listening");

  await signalled;
  await server.stop();
  log.info("Stopped");
}

await runCommand(serveUntilSignalled);
