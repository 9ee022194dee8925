import { and, eq, gt } from "drizzle-orm";

import type { Executor } from "../client";
import { providerPauses } from "../schema/provider-pauses";

export async function pauseProvider(db: Executor, provider: string, endsAt: Date): Promise<void> {
  await db
    .insert(providerPauses)
    .values({ provider, endsAt })
    .onConflictDoUpdate({ target: providerPauses.provider, set: { endsAt } });
}

export async function isProviderPaused(
  db: Executor,
  provider: string,
  now: Date,
): Promise<boolean> {
  const inForce = and(eq(providerPauses.provider, provider), gt(providerPauses.endsAt, now));
  return (await db.$count(providerPauses, inForce)) > 0;
}
