import { randomInt } from "node:crypto";

import { HOUR_MS } from "@skyglint/astro/time";
import { claimHandle, isHandleTaken } from "@skyglint/db/queries/users";

import type { Context } from "../context";
import { enforceRateLimit, type RateLimit } from "../rate-limits";
import { Refusal } from "../refusal";
import { isHandleAllowed } from "./handle-filter";

const HANDLE_TRIES: RateLimit = { name: "tries at a new handle", uses: 60, windowMs: HOUR_MS };

/** A free handle for a new account, until its owner chooses one. */
export async function inventHandle(context: Context): Promise<string> {
  const handle = `spotter_${randomInt(10_000_000, 100_000_000)}`;
  return (await isHandleTaken(context.db, handle)) ? inventHandle(context) : handle;
}

export async function chooseHandle(
  context: Context,
  userId: string,
  handle: string,
): Promise<void> {
  await enforceRateLimit(context, HANDLE_TRIES, userId);
  if (!isHandleAllowed(handle)) {
    throw new Refusal("handle_not_allowed", "That handle is not allowed. Try another.");
  }
  if (!(await claimHandle(context.db, userId, handle))) {
    throw new Refusal("handle_taken", "That handle is taken. Try another.");
  }
}
