import { and, eq, or, type SQL, type SQLWrapper } from "drizzle-orm";

import type { Executor } from "../client";
import { blocks } from "../schema/friends";

/** Matches a block by either of the two against the other. */
export function blockBetween(oneId: string, otherId: string | SQLWrapper): SQL | undefined {
  return or(
    and(eq(blocks.userId, oneId), eq(blocks.blockedId, otherId)),
    and(eq(blocks.userId, otherId), eq(blocks.blockedId, oneId)),
  );
}

export async function isEitherBlocked(
  db: Executor,
  oneId: string,
  otherId: string,
): Promise<boolean> {
  return (await db.$count(blocks, blockBetween(oneId, otherId))) > 0;
}

export function countBlocks(db: Executor, userId: string): Promise<number> {
  return db.$count(blocks, eq(blocks.userId, userId));
}

export async function insertBlock(db: Executor, userId: string, blockedId: string): Promise<void> {
  await db.insert(blocks).values({ userId, blockedId }).onConflictDoNothing();
}

export async function deleteBlock(db: Executor, userId: string, blockedId: string): Promise<void> {
  await db.delete(blocks).where(and(eq(blocks.userId, userId), eq(blocks.blockedId, blockedId)));
}
