import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@skyglint/astro/time";
import type { Context } from "@skyglint/core/context";
import { BackoffError } from "@skyglint/core/provider-limits";
import { claimJob, extendJobLease, releaseJob } from "@skyglint/db/queries/jobs";

const LEASE_MS = MINUTE_MS;
const RETRY_MS = HOUR_MS;
const POLL_MS = 5 * SECOND_MS;

export interface Job {
  name: string;
  everyMs: number;
  /** The job stays due, and is not run, while this is false. */
  isReady?(context: Context): Promise<boolean>;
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

function findRetryMs({ stopSignal }: Context, error: unknown): number {
  // A run that our own stop cut short is due again as soon as an instance is up.
  if (stopSignal.aborted) return 0;
  return error instanceof BackoffError ? error.retryInMs : RETRY_MS;
}

async function runUnderLease(context: Context, job: Job): Promise<JobOutcome> {
  const { db } = context;
  const log = context.log.child({ job: job.name });
  const heartbeat = setInterval(() => {
    extendJobLease(db, job.name, LEASE_MS).catch((err) => log.warn({ err }, "Lease not extended"));
  }, LEASE_MS / 3);

  const startMs = performance.now();
  let succeeded = false;
  let nextInMs = job.everyMs;
  try {
    await job.run({ ...context, log });
    succeeded = true;
  } catch (err) {
    log.error({ err }, "Job failed");
    nextInMs = Math.min(job.everyMs, findRetryMs(context, err));
  }
  clearInterval(heartbeat);

  const durationMs = Math.round(performance.now() - startMs);
  await releaseJob(db, job.name, { succeeded, durationMs, nextInMs });
  log.debug({ durationMs, succeeded }, "Job ended");
  return succeeded ? "succeeded" : "failed";
}

async function claimAndRun(context: Context, job: Job, evenIfNotDue: boolean): Promise<JobOutcome> {
  const { db, log } = context;
  try {
    if (job.isReady && !(await job.isReady(context))) return "skipped";
    if (!(await claimJob(db, { name: job.name, leaseMs: LEASE_MS, evenIfNotDue })))
      return "skipped";
    return await runUnderLease(context, job);
  } catch (err) {
    log.error({ err, job: job.name }, "Job not claimed or released");
    return "failed";
  }
}

export function createJobRunner(context: Context, jobs: Job[]): JobRunner {
  const running = new Map<string, Promise<JobOutcome>>();
  let timer: NodeJS.Timeout | undefined;

  function startRun(job: Job, evenIfNotDue: boolean): Promise<JobOutcome> {
    const run = claimAndRun(context, job, evenIfNotDue).finally(() => running.delete(job.name));
    running.set(job.name, run);
    return run;
  }

  function tick(): void {
    for (const job of jobs) if (!running.has(job.name)) void startRun(job, false);
  }

  return {
    start() {
      timer = setInterval(tick, POLL_MS);
      tick();
    },
    async runNow(job) {
      while (running.has(job.name)) await running.get(job.name);
      return startRun(job, true);
    },
    async stop() {
      clearInterval(timer);
      await Promise.all(running.values());
    },
  };
}
