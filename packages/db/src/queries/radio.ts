import { desc, eq, isNotNull } from "drizzle-orm";

import type { Transmitter } from "@skyglint/api/radio";

import { type Database, type Executor, withTransaction } from "../client";
import { transmitters } from "../schema/radio";
import { asRecordset, inBatches } from "../sql";

export async function replaceTransmitters(db: Database, rows: Transmitter[]): Promise<void> {
  await withTransaction(db, async (tx) => {
    await tx.delete(transmitters);
    for (const batch of inBatches(rows)) {
      await tx.insert(transmitters).select(asRecordset(transmitters, batch)).onConflictDoNothing();
    }
  });
}

/** Active ones first, then by frequency. */
export function selectTransmitters(db: Executor, noradId: number): Promise<Transmitter[]> {
  return db
    .select()
    .from(transmitters)
    .where(eq(transmitters.noradId, noradId))
    .orderBy(
      desc(eq(transmitters.status, "active")),
      transmitters.status,
      transmitters.downlinkHz,
      transmitters.uplinkHz,
      transmitters.id,
    );
}

export function selectTransmittersWithUplink(db: Executor): Promise<Transmitter[]> {
  return db.select().from(transmitters).where(isNotNull(transmitters.uplinkHz));
}

export async function hasTransmitters(db: Executor): Promise<boolean> {
  return (await db.$count(transmitters)) > 0;
}
