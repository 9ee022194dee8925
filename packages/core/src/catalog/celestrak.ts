import { setTimeout } from "node:timers/promises";

import { withTransaction } from "@skyglint/db/client";
import {
  insertCelestrakRequest,
  lockCelestrakRequests,
  selectCelestrakRequests,
  updateCelestrakRequest,
} from "@skyglint/db/queries/catalog/celestrak-requests";
import { hasObjects } from "@skyglint/db/queries/catalog/objects";
import {
  type CelestrakRequest,
  readCelestrakReply,
  sendToCelestrak,
} from "@skyglint/feeds/celestrak/request";

import type { Context } from "../context";
import { BackoffError } from "../provider-limits";
import { checkPathLimits, checkSharedLimits, wasAnswered } from "./celestrak-limits";

/** Records the request and gives its id, or null if its last answer is still current. */
function reserveRequest(
  { db, feeds: { celestrak } }: Context,
  request: CelestrakRequest<unknown>,
): Promise<number | null> {
  return withTransaction(db, async (tx) => {
    await lockCelestrakRequests(tx);
    const sent = await selectCelestrakRequests(tx);
    checkSharedLimits(sent, celestrak);
    const last = sent.find(({ path }) => path === request.path);
    if (last && wasAnswered(last) && last.ageMs < celestrak.pauseMs) return null;
    // Until the first catalog arrives, retrying it holds nothing else up.
    const pathBackoffMs = (await hasObjects(tx)) ? celestrak.pathBackoffMs : 0;
    checkPathLimits(sent, { ...celestrak, pathBackoffMs }, request);
    return insertCelestrakRequest(tx, request.path);
  });
}

async function downloadRows<Row>(
  context: Context,
  request: CelestrakRequest<Row>,
  id: number,
): Promise<{ status: number; rows: Row[] | undefined }> {
  const { db, feeds, log, stopSignal } = context;
  const { path } = request;
  let status: number | undefined;
  try {
    const reply = await sendToCelestrak(context, request);
    status = reply.status;
    await updateCelestrakRequest(db, id, { bytes: reply.text.length });
    const parsed = await readCelestrakReply(request, reply);
    if (parsed?.skipped) log.warn({ path, skipped: parsed.skipped }, "Skipped unreadable rows");
    return { status, rows: parsed?.rows };
  } catch (cause) {
    if (stopSignal.aborted && !status) throw cause;
    // A timeout is a failure too: CelesTrak does not answer an address that it has blocked.
    await updateCelestrakRequest(db, id, { status, failed: true });
    throw new BackoffError(`CelesTrak's ${path} failed`, feeds.celestrak.pauseMs, { cause });
  }
}

/**
 * Every request to CelesTrak goes through here, so that all jobs and instances share its limits.
 * It calls `store` unless there is nothing newer than our last download.
 */
export async function importFromCelestrak<Row>(
  context: Context,
  request: CelestrakRequest<Row>,
  store: (context: Context, rows: Row[]) => Promise<void>,
): Promise<void> {
  const { db, feeds, stopSignal } = context;
  await setTimeout(feeds.celestrak.requestGapMs, null, { signal: stopSignal });
  const id = await reserveRequest(context, request);
  if (id === null) return;

  const { status, rows } = await downloadRows(context, request, id);
  if (rows?.length === 0) context.log.warn({ path: request.path }, "CelesTrak found no match");
  if (rows?.length) await store(context, rows);
  // Last, so that the request does not count as answered if we crash before storing its rows.
  await updateCelestrakRequest(db, id, { status });
}
