import { type Database, type Executor, withTransaction } from "@skyglint/db/client";
import { lockUsers } from "@skyglint/db/queries/account/users";

import { noSuchPlayer, signedOut } from "../refusal";

/**
 * Runs `work` in a transaction that locks the rows of the signed-in user and these other players.
 * So their limits hold under concurrent requests, and none of them is deleted meanwhile.
 */
export function withPlayersLocked<Result>(
  db: Database,
  [userId, ...otherIds]: [userId: string, ...otherIds: string[]],
  work: (tx: Executor) => Promise<Result>,
): Promise<Result> {
  return withTransaction(db, async (tx) => {
    const lockedIds = await lockUsers(tx, [userId, ...otherIds]);
    if (!lockedIds.includes(userId)) throw signedOut();
    if (!otherIds.every((id) => lockedIds.includes(id))) throw noSuchPlayer();
    return work(tx);
  });
}
