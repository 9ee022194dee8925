import { desc, eq } from "drizzle-orm";

import type { Transmitter } from "@skyglint/api/transmitters";

import { inBatches } from "../bulk";
import type { Executor } from "../client";
import { objects } from "../schema/catalog";
import { transmitters } from "../schema/transmitters";

export async function replaceTransmitters(db: Executor, rows: Transmitter[]): Promise<void> {
  await db.transaction(async (tx) => {
    await tx.delete(transmitters);
    for (const batch of inBatches(rows)) {
      await tx.insert(transmitters).values(batch).onConflictDoNothing();
    }
  });
}

/** Active ones first, then by frequency. Null if the catalog has no such object. */
export async function selectTransmitters(
  db: Executor,
  noradId: number,
): Promise<Transmitter[] | null> {
  const rows = await db
    .select({ transmitter: transmitters })
    .from(objects)
    .leftJoin(transmitters, eq(transmitters.noradId, objects.noradId))
    .where(eq(objects.noradId, noradId))
    .orderBy(
      desc(eq(transmitters.status, "active")),
      transmitters.status,
      transmitters.downlinkHz,
      transmitters.uplinkHz,
      transmitters.id,
    );
  return rows.length > 0 ? rows.flatMap(({ transmitter }) => transmitter ?? []) : null;
}

export async function hasTransmitters(db: Executor): Promise<boolean> {
  return (await db.select({ id: transmitters.id }).from(transmitters).limit(1)).length > 0;
}
