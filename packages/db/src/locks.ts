import { sql } from "drizzle-orm";

import type { Executor } from "./client";

/** Waits until no other transaction, on any instance, holds this name, and holds it to the end. */
export async function takeTurn(tx: Executor, name: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}
