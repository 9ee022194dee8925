import { afterAll, afterEach, expect, test } from "vitest";

import { formatLaunchLog } from "@skyglint/dev/feeds/gcat";
import { formatLibraryPage } from "@skyglint/dev/feeds/launch-library";
import { formatNasaFeed } from "@skyglint/dev/feeds/nasa";
import { formatSpaceflightNews } from "@skyglint/dev/feeds/spaceflight-news";
import { startOwnServer } from "@skyglint/tests/support/own-server";
import { startTestServer } from "@skyglint/tests/support/server";

const server = await startTestServer({
  jobs: ["catalog", "past-launches", "launch-schedule", "news"],
});
afterEach(() => server.feeds.reset());
afterAll(() => server.stop());

async function readServedData() {
  const paths = ["/launches", "/launches?from=2027-01-01", "/news"];
  return Promise.all(paths.map(async (path) => (await server.api.get(path)).body));
}

const lastGoodData = await readServedData();

const FEEDS = [
  { job: "past-launches", path: "/gcat/derived", emptyList: formatLaunchLog([]) },
  { job: "past-launches", path: "/gcat/tables", emptyList: "#Site\tUCode\n" },
  { job: "upcoming-launches", path: "/launch-library", emptyList: formatLibraryPage([]) },
  {
    job: "launch-schedule",
    path: "/launch-library/launches/upcoming",
    emptyList: formatLibraryPage([]),
  },
  { job: "news", path: "/nasa", emptyList: formatNasaFeed([]) },
  { job: "news", path: "/spaceflight-news", emptyList: formatSpaceflightNews([]) },
];

const FAULTS = FEEDS.flatMap(({ job, path, emptyList }) => [
  [job, path, "an error", { status: 503 }],
  [job, path, "nothing", { body: "" }],
  [job, path, "an empty list", { body: emptyList }],
  [job, path, "a web page", { body: "<html>\n<p>Back soon</p>\n</html>" }],
]);

test.each(FAULTS)("%s keeps its last good data when %s sends %s", async (job, path, _, reply) => {
  server.feeds.script({ path, ...reply });
  expect(await server.runJob(job)).toBe("failed");
  expect(await readServedData()).toEqual(lastGoodData);
});

test.each(FEEDS)("$job keeps its last good data when $path hangs", async ({ job, path }) => {
  const impatient = await startOwnServer({
    databaseUrl: server.databaseUrl,
    changeFeeds: (feeds) => ({ ...feeds, timeoutMs: 300 }),
  });
  impatient.feeds.script({ path, hang: true });
  expect(await impatient.runJob(job)).toBe("failed");
  expect(await readServedData()).toEqual(lastGoodData);
});
