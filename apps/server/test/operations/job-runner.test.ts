import { afterAll, expect, test, vi } from "vitest";

import { DAY_MS } from "@skyglint/astro/time";
import { claimJob } from "@skyglint/db/queries/jobs";
import { PATIENTLY } from "@skyglint/tests/support/patience";
import { startTestServer } from "@skyglint/tests/support/server";

import { createJobRunner } from "../../src/jobs/runner";

const server = await startTestServer();
afterAll(() => server.stop());

function makeJob(name, overrides) {
  return { name, everyMs: DAY_MS, run: vi.fn(async () => {}), ...overrides };
}

/** One look at the schedule by a newly started instance. */
async function tickOnce(job) {
  const runner = createJobRunner(server.context, [job]);
  runner.start();
  await runner.stop();
}

async function healthOf(job) {
  const { body } = await server.api.get("/health");
  return body.jobs.find(({ name }) => name === job.name);
}

test("three instances that start together run a due job once", async () => {
  const job = makeJob("shared");
  await Promise.all([tickOnce(job), tickOnce(job), tickOnce(job)]);
  expect(job.run).toHaveBeenCalledTimes(1);
});

test("a restart does not repeat a job before it is due", async () => {
  const job = makeJob("restarted");
  await tickOnce(job);
  await tickOnce(job);
  expect(job.run).toHaveBeenCalledTimes(1);
});

test("a job runs again once it is due", async () => {
  const job = makeJob("overdue", { everyMs: -1 });
  await tickOnce(job);
  await tickOnce(job);
  expect(job.run).toHaveBeenCalledTimes(2);
});

test("a job that another instance is running cannot be forced", async () => {
  const job = makeJob("leased");
  await claimJob(server.context.db, { name: job.name, leaseMs: DAY_MS, evenIfNotDue: false });
  expect(await server.jobs.runNow(job)).toBe("skipped");
});

test("a killed run is taken up when its lease has run out", async () => {
  const job = makeJob("killed");
  await claimJob(server.context.db, { name: job.name, leaseMs: -1, evenIfNotDue: false });
  await vi.waitFor(async () => {
    await tickOnce(job);
    expect(job.run).toHaveBeenCalledTimes(1);
  }, PATIENTLY);
});

test("a job waits until it is ready", async () => {
  const job = makeJob("follower", { isReady: vi.fn(async () => false) });
  expect(await server.jobs.runNow(job)).toBe("skipped");
  job.isReady.mockResolvedValue(true);
  expect(await server.jobs.runNow(job)).toBe("succeeded");
});

test("health marks a failing job and keeps the age of its last success", async () => {
  const job = makeJob("flaky");
  await server.jobs.runNow(job);
  job.run.mockRejectedValue(new Error("The feed is down"));
  await server.jobs.runNow(job);
  expect(await healthOf(job)).toEqual({ name: "flaky", failing: true, ageS: expect.any(Number) });
});
