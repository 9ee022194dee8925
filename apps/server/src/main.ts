import { openDatabase } from "@skyglint/db/client";

import { runCommand } from "./command";
import { type Config, toFeedSettings } from "./config";
import { createLogger } from "./logger";
import { createSmtpMailer } from "./mailer";
import { createRelayGateway } from "./push-relay";
import { startServer } from "./server";

/** Docker kills a container ten seconds after it has asked it to stop. */
const STOP_DEADLINE_MS = 9500;
/** The requests' share of that time. The jobs have the rest. */
const STOP_GRACE_MS = 7000;

/** The handlers stay: npm forwards a signal that we got too, and an unhandled one kills at once. */
function waitForSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
}

async function serveUntilSignalled(config: Config): Promise<void> {
  const log = createLogger(config.LOG_LEVEL);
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
  const signalled = waitForSignal();
  server.jobs.start();
  if (!config.PUSH_RELAY_URL) log.warn("Pushes are off, since PUSH_RELAY_URL is not set");
  log.info({ port: server.port }, "Listening");

  await signalled;
  log.info("Stopping");
  setTimeout(() => {
    log.warn("Stopped with work unfinished");
    process.exit();
  }, STOP_DEADLINE_MS).unref();
  await server.stop(STOP_GRACE_MS);
  log.info("Stopped");
}

await runCommand(serveUntilSignalled);
