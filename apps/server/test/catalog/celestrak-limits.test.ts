import { expect, test } from "vitest";

import { HOUR_MS } from "@skyglint/astro/time";
import { formatElements } from "@skyglint/dev/feeds/celestrak-csv";
import { PATIENTLY } from "@skyglint/tests/support/patience";
import { startTestServer } from "@skyglint/tests/support/server";

import { HUBBLE, ISS, SO_50, startWithObjects } from "../support/catalog";

const SATCAT = "/celestrak/pub/satcat.csv";
const GP = "/celestrak/NORAD/elements/gp.php";
const NOT_UPDATED = "GP data has not updated since your last successful download of this data.";

const EXPECTED_REPLIES = [
  ["no match, as a 404", { path: GP, status: 404, body: "No GP data found" }],
  ["no match, as a 200", { path: GP, body: "No GP data found" }],
  ["a repeat within an update", { path: GP, status: 403, body: NOT_UPDATED }],
];

const UNEXPECTED_REPLIES = [
  ["a bad query", { path: GP, body: 'Invalid query: "INTDES=1998"' }],
  ["a block page", { path: GP, status: 403, body: "<html>\n<h1>Forbidden</h1>\n</html>" }],
  ["no answer", { path: GP, hang: true }],
  ["a redirect", { path: GP, status: 301, headers: { Location: SATCAT } }],
  ["a server error", { path: SATCAT, status: 500 }],
  ["an empty catalog", { path: SATCAT }],
  ["a web page for a catalog", { path: SATCAT, body: "<html>\n<p>Back soon</p>\n</html>" }],
];

function withSettings(celestrak) {
  return {
    changeFeeds: (feeds) => ({
      ...feeds,
      timeoutMs: 2000,
      celestrak: { ...feeds.celestrak, ...celestrak },
    }),
  };
}

const REAL_PAUSE = withSettings({ pauseMs: 2 * HOUR_MS });

/** The limits go by the database's clock, which a test cannot move. */
async function ageRequests({ context }, interval) {
  await context.db.$client.query("update celestrak_requests set sent_at = sent_at - $1::interval", [
    interval,
  ]);
}

async function readEverything(server) {
  return [(await server.read("/catalog")).objects, await server.read("/elements")];
}

test("an import asks for the catalog, the brightest, and each year with objects in orbit", async () => {
  const server = await startWithObjects([HUBBLE, ISS, { ...SO_50, decayDate: "2020-01-01" }]);
  expect(server.feeds.requests).toEqual([
    SATCAT,
    `${GP}?GROUP=visual&FORMAT=csv`,
    `${GP}?INTDES=1998&FORMAT=csv`,
    `${GP}?INTDES=1990&FORMAT=csv`,
  ]);
});

test("an operator's own queries take the place of the years", async () => {
  const server = await startWithObjects([ISS], {
    jobs: [],
    ...withSettings({ elementQueries: ["NAME=R/B"] }),
  });
  server.feeds.script({ path: GP, body: formatElements([ISS]) });
  await server.runJob("catalog");
  expect(server.feeds.requests).toEqual([
    SATCAT,
    `${GP}?GROUP=visual&FORMAT=csv`,
    `${GP}?NAME=R/B&FORMAT=csv`,
  ]);
});

test.each([...EXPECTED_REPLIES, ...UNEXPECTED_REPLIES])("%s loses no data", async (_, reply) => {
  const server = await startWithObjects([HUBBLE, ISS], withSettings({}));
  const before = await readEverything(server);
  server.feeds.script(reply);
  await server.runJob("catalog");
  expect(await readEverything(server)).toEqual(before);
});

test.each(EXPECTED_REPLIES)("after %s the import goes on", async (_, reply) => {
  const server = await startWithObjects([ISS, SO_50], { jobs: [], ...REAL_PAUSE });
  server.feeds.script({ ...reply, path: `${GP}?INTDES=2002` });
  expect(await server.runJob("catalog")).toBe("succeeded");
  expect((await server.read("/elements")).elements.noradId).toEqual([25544]);
});

test.each(UNEXPECTED_REPLIES)("after %s no job sends CelesTrak anything", async (_, reply) => {
  const server = await startWithObjects([HUBBLE, ISS], REAL_PAUSE);
  await ageRequests(server, "3 hours");
  server.feeds.reset();
  server.feeds.script(reply);
  for (const job of ["catalog", "catalog", "conjunctions"]) {
    expect(await server.runJob(job)).toBe("failed");
  }
  const failed = server.feeds.requests.findIndex((request) => request.startsWith(reply.path));
  expect(server.feeds.requests.slice(failed + 1)).toEqual([]);
});

test("CelesTrak is asked again once the pause is over", async () => {
  const server = await startWithObjects([ISS], { jobs: [], ...REAL_PAUSE });
  server.feeds.script({ path: SATCAT, status: 500 });
  await server.runJob("catalog");
  server.feeds.reset();
  await ageRequests(server, "121 minutes");
  expect(await server.runJob("catalog")).toBe("succeeded");
});

test("a server that has just started repeats no query of the last two hours", async () => {
  const { databaseUrl } = await startWithObjects([ISS], REAL_PAUSE);
  const restarted = await startWithObjects([ISS], { databaseUrl, ...REAL_PAUSE });
  expect(restarted.feeds.requests).toEqual([]);
});

test("an import ends well before refusals would put us in the firewall", async () => {
  const oneEachYear = Array.from({ length: 60 }, (_, index) => ({
    ...SO_50,
    noradId: index + 1,
    intlDesignator: `${1960 + index}-001A`,
  }));
  const server = await startWithObjects(oneEachYear, { jobs: [], ...REAL_PAUSE });
  server.feeds.script({ path: GP, status: 403, body: NOT_UPDATED });
  await server.runJob("catalog");
  expect(server.feeds.requests.filter((request) => request.startsWith(GP))).toHaveLength(20);
});

test("nothing is sent once the day's quota of bytes is spent", async () => {
  const server = await startWithObjects([ISS], { jobs: [], ...withSettings({ bytesPerDay: 100 }) });
  await server.runJob("catalog");
  expect(server.feeds.requests).toEqual([SATCAT]);
});

test("an import that a stop cut short is taken up after the query that was under way", async () => {
  const survivor = await startWithObjects([HUBBLE, ISS], { jobs: [], ...REAL_PAUSE });
  const { databaseUrl, catalog } = survivor;
  const stopped = await startTestServer({ databaseUrl, catalog });
  stopped.feeds.script({ path: GP, hang: true });
  const run = stopped.runJob("catalog");
  await expect.poll(() => stopped.feeds.requests, PATIENTLY).toHaveLength(2);
  await Promise.all([stopped.stop(), run]);

  await survivor.runJob("catalog");
  expect(survivor.feeds.requests).toEqual([
    `${GP}?INTDES=1998&FORMAT=csv`,
    `${GP}?INTDES=1990&FORMAT=csv`,
  ]);
});
