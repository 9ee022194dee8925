import { and, eq, gt, inArray, type SQL, sql } from "drizzle-orm";

import type { Executor } from "../../client";
import { emailCodes } from "../../schema/account";

export type StoredCode = typeof emailCodes.$inferSelect;

/** Replaces the code that the same network asked for before, and no other. */
export async function upsertCode(
  db: Executor,
  code: Pick<StoredCode, "identifier" | "network" | "value" | "expiresAt">,
): Promise<void> {
  const row = { ...code, wrongGuesses: [], createdAt: sql`now()` };
  await db
    .insert(emailCodes)
    .values(row)
    .onConflictDoUpdate({ target: [emailCodes.identifier, emailCodes.network], set: row });
}

/** The codes that have not expired. They are locked, so that concurrent guesses all count. */
export function lockCodes(tx: Executor, identifier: string): Promise<StoredCode[]> {
  return tx
    .select()
    .from(emailCodes)
    .where(and(eq(emailCodes.identifier, identifier), gt(emailCodes.expiresAt, sql`now()`)))
    .orderBy(emailCodes.id)
    .for("update");
}

function matchCodes(codes: StoredCode[]): SQL {
  const ids = codes.map((code) => code.id);
  return inArray(emailCodes.id, ids);
}

export async function addWrongGuess(
  tx: Executor,
  codes: StoredCode[],
  network: string,
): Promise<void> {
  await tx
    .update(emailCodes)
    .set({ wrongGuesses: sql`array_append(${emailCodes.wrongGuesses}, ${network})` })
    .where(matchCodes(codes));
}

export async function deleteCodes(tx: Executor, codes: StoredCode[]): Promise<void> {
  await tx.delete(emailCodes).where(matchCodes(codes));
}
