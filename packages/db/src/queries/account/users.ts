import { eq, inArray, lt, sql } from "drizzle-orm";

import { acquireAdvisoryLock, type Executor } from "../../client";
import { isUniqueViolation } from "../../errors";
import { emailCodes, foldHandle, sessions, users } from "../../schema/account";

export type User = Pick<typeof users.$inferSelect, keyof typeof USER_COLUMNS>;

const USER_COLUMNS = {
  id: users.id,
  email: users.email,
  handle: users.handle,
  handleChosen: users.handleChosen,
  createdAt: users.createdAt,
};

export async function selectUser(db: Executor, id: string): Promise<User | undefined> {
  const [user] = await db.select(USER_COLUMNS).from(users).where(eq(users.id, id));
  return user;
}

export async function selectUserByEmail(db: Executor, email: string): Promise<User | undefined> {
  const [user] = await db.select(USER_COLUMNS).from(users).where(eq(users.email, email));
  return user;
}

/** Gives the id of the address's account, opening one if there is none. */
export async function upsertUser(
  db: Executor,
  email: string,
  handleIfNew: string,
): Promise<string> {
  const [user] = await db
    .insert(users)
    .values({ email, handle: handleIfNew, emailVerified: true })
    .onConflictDoUpdate({ target: users.email, set: { emailVerified: true } })
    .returning({ id: users.id });
  return user!.id;
}

export async function isHandleTaken(db: Executor, handle: string): Promise<boolean> {
  return (await db.$count(users, eq(foldHandle(users.handle), handle.toLowerCase()))) > 0;
}

/** Returns false if the handle is someone else's. */
export async function claimHandle(db: Executor, id: string, handle: string): Promise<boolean> {
  try {
    await db.update(users).set({ handle, handleChosen: true }).where(eq(users.id, id));
    return true;
  } catch (error) {
    if (isUniqueViolation(error)) return false;
    throw error;
  }
}

/**
 * Locks these users until the transaction ends, and returns the ids of those who exist. Every
 * transaction takes them in the same order, so that none can deadlock.
 */
export async function lockUsers(tx: Executor, ids: string[]): Promise<string[]> {
  const rows = await tx
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, ids))
    .orderBy(users.id)
    .for("no key update");
  return rows.map((row) => row.id);
}

/** Every row that names the user goes with them, by cascade. */
export async function deleteUser(tx: Executor, id: string): Promise<void> {
  // The cascades of two friends lock their shared rows in opposite orders, and would deadlock.
  await acquireAdvisoryLock(tx, "account deletion");
  await tx.delete(users).where(eq(users.id, id));
}

export async function deleteSession(db: Executor, id: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, id));
}

export async function deleteExpiredSessionsAndCodes(db: Executor): Promise<void> {
  await db.delete(sessions).where(lt(sessions.expiresAt, sql`now()`));
  await db.delete(emailCodes).where(lt(emailCodes.expiresAt, sql`now()`));
}
