import { range } from "es-toolkit";
import { describe, expect, test } from "vitest";

import { DAY_MS, HOUR_MS } from "@skyglint/astro/time";
import { importFromCelestrak } from "@skyglint/core/catalog/celestrak";
import { pruneCatalog } from "@skyglint/core/catalog/import";
import { formatApproaches } from "@skyglint/dev/feeds/celestrak-csv";
import { SATCAT_REQUEST } from "@skyglint/feeds/celestrak/satcat";
import { PATIENTLY } from "@skyglint/tests/support/patience";
import { startTestServer } from "@skyglint/tests/support/server";

import { JOBS } from "../../src/jobs/list";
import { createJobRunner } from "../../src/jobs/runner";
import { HUBBLE, ISS, SO_50, SOYUZ, startWithObjects } from "../support/catalog";

const SATCAT = "/celestrak/pub/satcat.csv";
const SOCRATES = "/celestrak/SOCRATES/sort-minRange.csv";
const GP = "/celestrak/NORAD/elements/gp.php";
const BRIGHTEST = `${GP}?GROUP=visual&FORMAT=csv`;
const year = (number) => `${GP}?INTDES=${number}&FORMAT=csv`;

const APPROACH = { primaryId: 20580, secondaryId: 27607, tca: "2027-01-04T10:00:00Z", missKm: 0.5 };
const PAUSE_MS = 2 * HOUR_MS;
const CELESTRAK_JOBS = JOBS.filter(({ name }) => ["catalog", "conjunctions"].includes(name));

function withLimits(feeds) {
  return { ...feeds, celestrak: { ...feeds.celestrak, pauseMs: PAUSE_MS, pathBackoffMs: DAY_MS } };
}

/** A new server. Its schedules and limits go by the database's clock, so its rows are aged instead. */
async function startSimulation(objects = [HUBBLE, ISS, SO_50]) {
  const server = await startWithObjects(objects, {
    jobs: [],
    changeFeeds: withLimits,
  });
  const { context, feeds } = server;
  const requestHours = [];
  let elapsedHours = 0;

  function repairFeeds() {
    feeds.reset();
    feeds.script({ path: SOCRATES, body: formatApproaches([APPROACH]) });
  }
  repairFeeds();

  async function runDueJobs(jobs) {
    for (const job of jobs) {
      const runner = createJobRunner(context, [job]);
      runner.start();
      await runner.stop();
    }
    requestHours.push(...feeds.requests.splice(0).map((path) => ({ path, hour: elapsedHours })));
  }

  async function runHours(hours) {
    for (const _ of range(hours)) {
      await runDueJobs(CELESTRAK_JOBS);
      await context.db.$client.query(`
        update jobs set due_at = due_at - interval '1 hour';
        update celestrak_requests set sent_at = sent_at - interval '1 hour'`);
      await pruneCatalog(context);
      elapsedHours += 1;
    }
  }

  return {
    ...server,
    repairFeeds,
    runDueJobs,
    runHours,
    hoursAsked: (start) =>
      requestHours.filter(({ path }) => path.startsWith(start)).map(({ hour }) => hour),
    askedAt: (at) => requestHours.filter(({ hour }) => hour === at).map(({ path }) => path),
    async listFailingJobs() {
      return (await server.read("/health")).jobs
        .filter((job) => job.failing)
        .map((job) => job.name);
    },
  };
}

function findLongestGap(hours, endHour) {
  return Math.max(...hours.map((hour, index) => (hours[index + 1] ?? endHour) - hour));
}

describe.each([SOCRATES, SATCAT, BRIGHTEST, year(2002)])("while %s fails for days", (path) => {
  async function failForDays(status) {
    const server = await startSimulation();
    await server.runHours(1);
    server.feeds.script({ path, status });
    await server.runHours(71);
    return server;
  }

  test.each([404, 500])("with a %i, elements come at least every 12 hours", async (status) => {
    const server = await failForDays(status);
    expect(findLongestGap(server.hoursAsked(year(1998)), 72)).toBeLessThanOrEqual(12);
  });

  test("it is retried once a day", async () => {
    const server = await failForDays(404);
    expect(server.hoursAsked(path)).toEqual([0, 8, 32, 56]);
  });
});

test("if no query by year works, the rest of CelesTrak's data still comes", async () => {
  const server = await startSimulation();
  server.catalog.push(
    ...range(1, 20).map((noradId) => ({
      ...SO_50,
      noradId,
      intlDesignator: `${1960 + noradId}-001A`,
    })),
  );
  server.feeds.script({ path: `${GP}?INTDES`, body: "Invalid query" });
  await server.runHours(72);
  for (const path of [BRIGHTEST, SATCAT, SOCRATES]) {
    expect(findLongestGap([0, ...server.hoursAsked(path)], 72), path).toBeLessThanOrEqual(12);
  }
});

test("a job is failing while one of its paths is, and recovers with it", async () => {
  const server = await startSimulation();
  await server.runHours(1);
  server.feeds.script({ path: SATCAT, status: 404 });
  await server.runHours(23);
  expect(await server.listFailingJobs()).toEqual(["catalog"]);

  server.repairFeeds();
  await server.runHours(12);
  expect(await server.listFailingJobs()).toEqual([]);
});

test("after one 503 an import resumes with the brightest, then what it has not reached", async () => {
  const server = await startSimulation();
  server.feeds.script({ path: year(1998), status: 503 });
  await server.runHours(1);
  server.repairFeeds();
  await server.runHours(2);
  expect(server.askedAt(2)).toEqual([
    BRIGHTEST,
    year(1990),
    year(2002),
    year(1998),
    SATCAT,
    SOCRATES,
  ]);
});

test("in an outage of days, CelesTrak gets one request for each pause", async () => {
  const server = await startSimulation();
  await server.runHours(1);
  server.feeds.script({ path: "/celestrak", status: 503 });
  await server.runHours(71);
  const hours = server.hoursAsked("/celestrak").filter((hour) => hour > 0);
  expect(Math.min(...hours.slice(1).map((hour, index) => hour - hours[index]))).toBe(2);
});

test("a server with no catalog yet asks for it after every pause", async () => {
  const server = await startSimulation();
  server.feeds.script({ path: SATCAT, status: 404 });
  await server.runHours(7);
  expect(server.hoursAsked("/celestrak")).toEqual([0, 2, 4, 6]);
});

test("a first import that fails at its first year still gives the ISS", async () => {
  const server = await startSimulation();
  server.feeds.script({ path: year(2002), status: 503 });
  await server.runHours(1);
  expect((await server.read("/elements")).elements.noradId).toContain(25544);
});

test.each([SATCAT, year(2002)])("a first 503 from %s stops no other provider", async (path) => {
  // With no six-digit number, one of GCAT's tables would be empty, which is a failure.
  const server = await startSimulation([HUBBLE, ISS, SO_50, SOYUZ]);
  server.feeds.script({ path, status: 503 });
  await server.runDueJobs(JOBS);
  const succeeded = (await server.read("/health")).jobs.filter(({ ageS }) => ageS !== null);
  expect(succeeded).toHaveLength(JOBS.length - [...CELESTRAK_JOBS, "early-orbits"].length);
});

test("other providers' data does not pass for an empty catalog", async () => {
  const server = await startSimulation();
  server.feeds.script({ path: SATCAT, status: 503 });
  await server.runDueJobs(JOBS);
  expect((await server.api.get("/catalog")).status).toBe(503);
});

test("names that came before the catalog are given to its objects", async () => {
  const server = await startWithObjects([SO_50], { jobs: ["transmitters", "catalog"] });
  expect((await server.read("/objects/27607")).otherNames).toContain("SO-50");
});

test.each([
  ["news does not wait for the first import to end", "news", "succeeded"],
  ["SOCRATES waits for an import, which its failure would pause", "conjunctions", "skipped"],
])("%s", async (_, job, outcome) => {
  const server = await startSimulation();
  server.feeds.script({ path: year(2002), hang: true });
  void server.runJob("catalog");
  await expect.poll(() => server.feeds.requests, PATIENTLY).toContain(year(2002));
  expect(await server.runJob(job)).toBe(outcome);
});

/** Another instance starts the import, and is stopped while it waits for this path. */
async function stopDuring({ databaseUrl, catalog }, path) {
  const stopped = await startTestServer({ databaseUrl, catalog });
  stopped.feeds.script({ path, hang: true });
  const run = stopped.runJob("catalog");
  await expect.poll(() => stopped.feeds.requests, PATIENTLY).toContain(path);
  await Promise.all([stopped.stop(), run]);
}

test.each([SATCAT, BRIGHTEST, year(1998)])(
  "a restart during %s gives the ISS at once",
  async (path) => {
    const server = await startSimulation();
    await stopDuring(server, path);
    await server.runDueJobs(CELESTRAK_JOBS);
    expect((await server.read("/elements")).elements.noradId).toContain(25544);
  },
);

test("a query that a restart cut short is repeated as soon as CelesTrak allows", async () => {
  const server = await startSimulation();
  await stopDuring(server, year(2002));
  await server.runHours(4);
  expect(server.hoursAsked(year(2002))).toEqual([2]);
});

const crash = () => Promise.reject(new Error("Killed"));

test.each([
  [2, 0],
  [3, 2],
])(
  "a catalog that %i crashes kept from being stored is fetched again at hour %i",
  async (crashes, hour) => {
    const server = await startSimulation();
    for (const _ of range(crashes)) {
      await expect(importFromCelestrak(server.context, SATCAT_REQUEST, crash)).rejects.toThrow(
        "Killed",
      );
    }
    server.repairFeeds();
    await server.runHours(4);
    expect(server.hoursAsked(SATCAT)).toEqual([hour]);
  },
);
