import { once } from "node:events";
import { resolve } from "node:path";
import { parseArgs } from "node:util";

import { countCatalog } from "@skyglint/db/queries/catalog/objects";

import { startExpo } from "./expo";
import { TEST_CODE, TEST_LOGINS } from "./logins";
import { type DataSource, type DevSession, startDevSession } from "./server/session";

const API_PORT = Number(process.env.PORT || 3000);
const EXPO_PORT = Number(process.env.EXPO_PORT || 8081);

function readArguments(): { source: DataSource; serverOnly: boolean } {
  const { values } = parseArgs({
    options: {
      live: { type: "boolean" },
      recordings: { type: "string" },
      "server-only": { type: "boolean", default: false },
    },
  });
  if (values.live && values.recordings) throw new Error("Choose --live or --recordings, not both.");
  const source: DataSource = values.recordings
    ? { kind: "recordings", folder: resolve(values.recordings) }
    : { kind: values.live ? "live" : "sample" };
  return { source, serverOnly: values["server-only"] };
}

function printAddresses({ server, standIns, consolePort }: DevSession, withApp: boolean): void {
  console.log(`
  API           http://localhost:${server.port}
  Console       http://127.0.0.1:${consolePort} (see dev/README.md)
  Feeds         ${standIns?.url ?? "the real providers"}
  Mail catcher  ${server.mailCatcher.url} (mail is printed here)
  Test logins   ${TEST_LOGINS.map(({ email }) => email).join(", ")}; code ${TEST_CODE}`);
  if (!withApp) return;
  console.log(`
  In a browser  http://localhost:${EXPO_PORT}
  On a phone    Install a development build once (npm run ios or npm run android), join this
                machine's network, and scan Expo's QR code.
`);
}

async function fillAndReport(session: DevSession): Promise<void> {
  await session.fill();
  const { context } = session.server;
  if (context.stopSignal.aborted) return;
  const { objects, elementSets } = await countCatalog(context.db);
  context.log.info(`Ready, with ${objects} objects and ${elementSets} element sets`);
}

async function runUntilInterrupted(): Promise<void> {
  const { source, serverOnly } = readArguments();
  const session = await startDevSession(source, API_PORT);
  printAddresses(session, !serverOnly);

  const expo = serverOnly
    ? null
    : startExpo({
        port: EXPO_PORT,
        apiPort: session.server.port,
        clockOffsetMs: session.clockOffsetMs,
        dataSource: source.kind,
      });
  const ended = new Promise((end) => {
    // These listeners stay, since Ctrl-C arrives twice: from the terminal and from npm.
    process.on("SIGINT", end).on("SIGTERM", end);
    expo?.on("exit", end);
  });

  try {
    await Promise.race([ended, fillAndReport(session)]);
    await ended;
  } finally {
    if (expo?.kill()) await once(expo, "exit");
    await session.stop();
  }
}

try {
  await runUntilInterrupted();
} catch (error) {
  // These are faults in the set-up, such as a port in use, where a stack trace would not help.
  console.error((error as Error).message);
  process.exit(1);
}
