import type { Transmitter } from "@skyglint/api/transmitters";
import { hasJobSucceeded } from "@skyglint/db/queries/jobs";
import { replaceTransmitters, selectTransmitters } from "@skyglint/db/queries/transmitters";
import { fetchTransmitters } from "@skyglint/feeds/satnogs";

import type { Context } from "./context";
import { Refusal } from "./refusal";

export async function importTransmitters(context: Context): Promise<void> {
  const { db, feeds, log } = context;
  const transmitters = await fetchTransmitters(feeds);
  await replaceTransmitters(db, transmitters.rows);
  log.info(
    { rows: transmitters.rows.length, skipped: transmitters.skipped },
    "Imported transmitters",
  );
}

export async function listTransmitters({ db }: Context, noradId: number): Promise<Transmitter[]> {
  const transmitters = await selectTransmitters(db, noradId);
  if (!transmitters) throw new Refusal("not_found", "No object has this catalog number.");
  // Phones keep an empty list as "this one has none", which we cannot know before the first import.
  if (transmitters.length === 0 && !(await hasJobSucceeded(db, "transmitters"))) {
    throw new Refusal("unavailable", "Transmitter data has not arrived yet. Try again later.");
  }
  return transmitters;
}
