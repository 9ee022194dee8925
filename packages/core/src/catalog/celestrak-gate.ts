import { setTimeout } from "node:timers/promises";

import {
  insertCelestrakRequest,
  lockCelestrakUsage,
  updateCelestrakRequest,
} from "@skyglint/db/queries/celestrak-requests";
import {
  type CelestrakRequest,
  readCelestrakReply,
  sendToCelestrak,
} from "@skyglint/feeds/celestrak/request";

import type { Context } from "../context";

/** CelesTrak blocks an address that it has refused (301, 403, 404) 50 times within two hours. */
const MAX_REFUSALS = 20;

/** Records the request and gives its id, or null if the same was asked too lately to ask again. */
function claimRequest({ db, feeds }: Context, path: string): Promise<number | null> {
  const { pauseMs, bytesPerDay } = feeds.celestrak;
  return db.transaction(async (tx) => {
    const usage = await lockCelestrakUsage(tx, path, pauseMs);
    if (usage.failedLately) throw new Error("CelesTrak is left alone after an unexpected reply");
    if (usage.refusalsLately >= MAX_REFUSALS) throw new Error("CelesTrak refused too many queries");
    if (usage.bytesInADay >= bytesPerDay) throw new Error("CelesTrak's daily allowance is spent");
    return usage.pathAskedLately ? null : insertCelestrakRequest(tx, path);
  });
}

/**
 * The one way to CelesTrak, which keeps every job on every instance within its limits.
 * Gives null when there is nothing newer than our last download.
 */
export async function askCelestrak<Row>(
  context: Context,
  request: CelestrakRequest<Row>,
): Promise<Row[] | null> {
  const { db, feeds, log } = context;
  const { path } = request;
  await setTimeout(feeds.celestrak.requestGapMs, null, { signal: feeds.stopSignal });
  const id = await claimRequest(context, path);
  if (id === null) return null;

  try {
    const reply = await sendToCelestrak(feeds, request);
    await updateCelestrakRequest(db, id, { status: reply.status, bytes: reply.text.length });
    const parsed = await readCelestrakReply(request, reply);
    if (parsed?.skipped) log.warn({ path, skipped: parsed.skipped }, "Skipped unreadable rows");
    return parsed && parsed.rows;
  } catch (error) {
    // Silence counts too: it is how CelesTrak answers an address that it has blocked.
    if (!feeds.stopSignal.aborted) await updateCelestrakRequest(db, id, { failed: true });
    throw error;
  }
}
