import { sql } from "drizzle-orm";

import type { Executor } from "./client";

/** Waits until no other transaction, on any instance, holds this name, and holds it to the end. */
export async function takeTurn(tx: Executor, name: string): Promise<void> {
  // An import may hold its lock for longer than the usual timeout. The statement's still applies.
  await tx.execute(sql`set local lock_timeout = 0`);
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}
