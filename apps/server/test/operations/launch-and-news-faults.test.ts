import { afterAll, afterEach, expect, test } from "vitest";

import { formatLaunchLog } from "@skyglint/dev/feeds/gcat";
import { formatLibraryPage } from "@skyglint/dev/feeds/launch-library";
import { formatNasaFeed } from "@skyglint/dev/feeds/nasa";
import { formatSpaceflightNews } from "@skyglint/dev/feeds/spaceflight-news";
import { FEED_FAULTS, withShortTimeout } from "@skyglint/tests/support/feed-faults";
import { startTestServer } from "@skyglint/tests/support/server";

const server = await startTestServer({
  changeFeeds: withShortTimeout,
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

const FAULTS = FEEDS.flatMap(({ job, path, emptyList }) => {
  const faults = [...FEED_FAULTS, ["sends an empty list", { body: emptyList }]];
  return faults.map(([fault, reply]) => [job, path, fault, reply]);
});

test.each(FAULTS)("%s keeps its last good data when %s %s", async (job, path, _, reply) => {
  server.feeds.script({ path, ...reply });
  expect(await server.runJob(job)).toBe("failed");
  expect(await readServedData()).toEqual(lastGoodData);
});
