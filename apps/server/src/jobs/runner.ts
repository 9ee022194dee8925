import { Cron } from "croner";

import { HOUR_MS, MINUTE_MS } from "@skyglint/astro/time";
import type { Context } from "@skyglint/core/context";
import { claimJob, extendJobLease, hasJobSucceeded, releaseJob } from "@skyglint/db/queries/jobs";

const LEASE_MS = MINUTE_MS;
const RETRY_MS = HOUR_MS;
const EVERY_FIVE_SECONDS = "*/5 * * * * *";

export interface Job {
  name: string;
  everyMs: number;
  /** A job that must have succeeded once before this one can do its work. */
  needs?: string;
  run(context: Context): Promise<void>;
}

/** A job is skipped when it is not due, not ready, or running on another instance. */
export type JobOutcome = "succeeded" | "failed" | "skipped";

export interface JobRunner {
  /** Runs each job whenever it falls due. */
  start(): void;
  /** Runs a job whether or not it is due, after any run of it that is under way here. */
  runNow(job: Job): Promise<JobOutcome>;
  /** Starts nothing more, and waits for what is running. */
  stop(): Promise<void>;
}

async function runUnderLease(context: Context, job: Job): Promise<JobOutcome> {
  const { db } = context;
  const log = context.log.child({ job: job.name });
  const heartbeat = setInterval(() => {
    extendJobLease(db, job.name, LEASE_MS).catch((err) => log.warn({ err }, "Lease not extended"));
  }, LEASE_MS / 3);

  const startMs = performance.now();
  let succeeded = false;
  try {
    await job.run({ ...context, log });
    succeeded = true;
  } catch (err) {
    log.error({ err }, "Job failed");
  }
  clearInterval(heartbeat);

  const durationMs = Math.round(performance.now() - startMs);
  // A run that our own stop cut short is due again as soon as an instance is up.
  const retryMs = context.feeds.stopSignal.aborted ? 0 : Math.min(job.everyMs, RETRY_MS);
  await releaseJob(db, job.name, {
    succeeded,
    durationMs,
    nextInMs: succeeded ? job.everyMs : retryMs,
  });
  log.debug({ durationMs, succeeded }, "Job ended");
  return succeeded ? "succeeded" : "failed";
}

async function attempt(context: Context, job: Job, evenIfNotDue: boolean): Promise<JobOutcome> {
  const { db, log } = context;
  try {
    if (job.needs && !(await hasJobSucceeded(db, job.needs))) return "skipped";
    if (!(await claimJob(db, { name: job.name, leaseMs: LEASE_MS, evenIfNotDue })))
      return "skipped";
    return await runUnderLease(context, job);
  } catch (err) {
    log.error({ err, job: job.name }, "The job's schedule is out of reach");
    return "failed";
  }
}

export function createJobRunner(context: Context, jobs: Job[]): JobRunner {
  const running = new Map<string, Promise<JobOutcome>>();
  let ticker: Cron | undefined;

  function launch(job: Job, evenIfNotDue: boolean): Promise<JobOutcome> {
    const run = attempt(context, job, evenIfNotDue).finally(() => running.delete(job.name));
    running.set(job.name, run);
    return run;
  }

  function tick(): void {
    for (const job of jobs) if (!running.has(job.name)) void launch(job, false);
  }

  return {
    start() {
      ticker = new Cron(EVERY_FIVE_SECONDS, tick);
      tick();
    },
    async runNow(job) {
      while (running.has(job.name)) await running.get(job.name);
      return launch(job, true);
    },
    async stop() {
      ticker?.stop();
      await Promise.all(running.values());
    },
  };
}
