import { startStandInFeeds } from "@skyglint/dev/feeds/server";
import { createSampleCatalog } from "@skyglint/dev/sample/catalog";
import type { SampleObject } from "@skyglint/dev/sample/objects/types";
import { createMovableClock } from "@skyglint/dev/server/clock";
import { startDevServer } from "@skyglint/dev/server/start";
import type { FeedSettings } from "@skyglint/feeds/settings";
import { createLogger } from "@skyglint/server/logger";

import { createTestDatabase } from "./database";
import { createHttpClient } from "./http";
import { TEST_NOW } from "./now";

/** The stand-in matches a designator's start, so these spare the sample's forty queries by year. */
const QUERIES_BY_CENTURY = ["INTDES=19", "INTDES=20"];

interface TestServerOptions {
  now?: string;
  /** The jobs to run at the start, in order. No other runs unless the test asks for it. */
  jobs?: string[];
  /** The objects that the stand-in feeds know, in place of the small sample. */
  catalog?: SampleObject[];
  /** A folder to replay instead. */
  recordings?: string;
  /** Another test server's database, which makes this a second instance. */
  databaseUrl?: string;
  /** With 1, a request says in `X-Forwarded-For` which network it is from. */
  trustedProxies?: number;
  changeFeeds?: (settings: FeedSettings) => FeedSettings;
}

/** The dev server on a free port and a database of its own, with its clock held at `now`. */
export async function startTestServer({
  now = TEST_NOW,
  jobs = [],
  catalog: ownCatalog,
  recordings,
  databaseUrl,
  trustedProxies,
  changeFeeds = (settings) => settings,
}: TestServerOptions = {}) {
  const catalog = ownCatalog ?? createSampleCatalog(new Date(now), "small");
  const clock = createMovableClock();
  clock.holdAt(new Date(now));
  const database = databaseUrl ? { url: databaseUrl, drop() {} } : await createTestDatabase();
  const feeds = await startStandInFeeds(
    recordings
      ? { kind: "recordings", clock, folder: recordings }
      : { kind: "sample", clock, catalog },
  );
  if (!ownCatalog && !recordings) feeds.settings.celestrak.elementQueries = QUERIES_BY_CENTURY;
  const logLines: string[] = [];
  const server = await startDevServer({
    databaseUrl: database.url,
    port: 0,
    host: "127.0.0.1",
    trustedProxies,
    clock,
    feeds: changeFeeds(feeds.settings),
    log: createLogger("debug", { write: (line) => logLines.push(line) }),
  });

  async function stop() {
    await server.stop();
    await feeds.stop();
    await database.drop();
  }

  for (const name of jobs) {
    if ((await server.runJob(name)) !== "succeeded") {
      await stop();
      throw new Error(`The ${name} job did not succeed:\n${logLines.join("")}`);
    }
  }

  const url = `http://127.0.0.1:${server.port}`;
  return {
    ...server,
    url,
    api: createHttpClient(url),
    databaseUrl: database.url,
    catalog,
    feeds,
    logLines,
    passTime: (durationMs) => clock.holdAt(new Date(clock.now().getTime() + durationMs)),
    stop,
  };
}
