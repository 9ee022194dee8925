import { and, between, desc, eq, isNotNull, or } from "drizzle-orm";

import type { BandMhz, Transmitter } from "@skyglint/api/radio";

import { type Database, type Executor, withTransaction } from "../client";
import { objects } from "../schema/catalog";
import { transmitters } from "../schema/radio";
import { asRecordset, inBatches, isAmong } from "../sql";

export type ObjectNames = Pick<
  typeof objects.$inferSelect,
  "noradId" | "displayName" | "shortName" | "otherNames"
>;

export async function replaceTransmitters(db: Database, rows: Transmitter[]): Promise<void> {
  await withTransaction(db, async (tx) => {
    await tx.delete(transmitters);
    for (const batch of inBatches(rows)) {
      await tx.insert(transmitters).select(asRecordset(transmitters, batch)).onConflictDoNothing();
    }
  });
}

/** Active ones first, then by frequency. */
export function selectTransmitters(db: Executor, noradIds: number[]): Promise<Transmitter[]> {
  return db
    .select()
    .from(transmitters)
    .where(isAmong(transmitters.noradId, noradIds))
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

/** The active transmitters of working satellites that have an uplink, or send in one of `bands`. */
export function selectWorkingTransmitters(
  db: Executor,
  bands: BandMhz[],
): Promise<{ object: ObjectNames; transmitter: Transmitter }[]> {
  const { noradId, displayName, shortName, otherNames } = objects;
  const inBands = bands.map(([low, high]) =>
    between(transmitters.downlinkHz, low * 1e6, high * 1e6),
  );
  return db
    .select({ object: { noradId, displayName, shortName, otherNames }, transmitter: transmitters })
    .from(transmitters)
    .innerJoin(objects, eq(noradId, transmitters.noradId))
    .where(
      and(
        eq(objects.active, true),
        eq(objects.inOrbit, true),
        eq(transmitters.status, "active"),
        or(isNotNull(transmitters.uplinkHz), ...inBands),
      ),
    )
    .orderBy(noradId);
}

export async function hasTransmitters(db: Executor): Promise<boolean> {
  return (await db.$count(transmitters)) > 0;
}
