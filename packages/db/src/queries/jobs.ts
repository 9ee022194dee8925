import { and, eq, isNotNull, isNull, lte, or, type SQL, sql } from "drizzle-orm";

import type { Health } from "@skyglint/api/health";

import type { Executor } from "../client";
import { jobs } from "../schema/coordination";

// Schedules go by the database's clock, the one clock that all instances share.
const NOW = sql`now()`;

function fromNow(delayMs: number): SQL {
  return sql`now() + ${delayMs} * interval '1 millisecond'`;
}

export interface JobClaim {
  name: string;
  leaseMs: number;
  evenIfNotDue: boolean;
}

/** Takes the job's lease. Of several instances that try at once, one gets it. */
export async function claimJob(db: Executor, claim: JobClaim): Promise<boolean> {
  const leasedUntil = fromNow(claim.leaseMs);
  const claimed = await db
    .insert(jobs)
    .values({ name: claim.name, dueAt: NOW, leasedUntil })
    .onConflictDoUpdate({
      target: jobs.name,
      set: { leasedUntil },
      setWhere: and(
        or(isNull(jobs.leasedUntil), lte(jobs.leasedUntil, NOW)),
        claim.evenIfNotDue ? undefined : lte(jobs.dueAt, NOW),
      ),
    })
    .returning({ name: jobs.name });
  return claimed.length > 0;
}

export async function extendJobLease(db: Executor, name: string, leaseMs: number): Promise<void> {
  await db
    .update(jobs)
    .set({ leasedUntil: fromNow(leaseMs) })
    .where(and(eq(jobs.name, name), isNotNull(jobs.leasedUntil)));
}

export interface JobResult {
  succeeded: boolean;
  durationMs: number;
  nextInMs: number;
}

export async function releaseJob(db: Executor, name: string, result: JobResult): Promise<void> {
  await db
    .update(jobs)
    .set({
      leasedUntil: null,
      dueAt: fromNow(result.nextInMs),
      lastDurationMs: result.durationMs,
      failing: !result.succeeded,
      succeededAt: result.succeeded ? NOW : undefined,
    })
    .where(eq(jobs.name, name));
}

/** A job stays due while it runs. */
export async function isJobDue(db: Executor, name: string): Promise<boolean> {
  return (await db.$count(jobs, and(eq(jobs.name, name), lte(jobs.dueAt, NOW)))) > 0;
}

export async function isJobFailing(db: Executor, name: string): Promise<boolean> {
  return (await db.$count(jobs, and(eq(jobs.name, name), eq(jobs.failing, true)))) > 0;
}

export function selectJobHealth(db: Executor): Promise<Health["jobs"]> {
  return db
    .select({
      name: jobs.name,
      ageS: sql<number | null>`extract(epoch from now() - ${jobs.succeededAt})::int`,
      failing: jobs.failing,
    })
    .from(jobs)
    .orderBy(jobs.name);
}
