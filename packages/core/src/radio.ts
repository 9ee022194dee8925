import { markInactive, type Transmitter } from "@skyglint/api/radio";
import {
  hasTransmitters,
  replaceTransmitters,
  selectTransmitters,
} from "@skyglint/db/queries/radio";
import { fetchSatelliteNames, fetchTransmitters } from "@skyglint/feeds/satnogs";

import { reviseObjects } from "./catalog/derive";
import { replaceOtherNames } from "./catalog/names";
import { requireObject } from "./catalog/objects";
import type { Context } from "./context";
import { Refusal } from "./refusal";

async function importRadioNames(context: Context): Promise<void> {
  const { rows, skipped } = await fetchSatelliteNames(context);
  // Several payloads can ride on one object.
  const namesById = new Map<number, string[]>();
  for (const { noradId, names } of rows) {
    namesById.set(noradId, [...(namesById.get(noradId) ?? []), ...names]);
  }
  await replaceOtherNames(context, "satnogs", namesById);
  context.log.info({ satellites: rows.length, skipped }, "Imported radio amateurs' names");
}

export async function importTransmitters(context: Context): Promise<void> {
  const { rows, skipped } = await fetchTransmitters(context);
  await replaceTransmitters(context.db, rows);
  // The amateur groups follow from the transmitters.
  await reviseObjects(context);
  context.log.info({ transmitters: rows.length, skipped }, "Imported transmitters");
  await importRadioNames(context);
}

export async function listTransmitters(context: Context, noradId: number): Promise<Transmitter[]> {
  const { decayedAt } = await requireObject(context, noradId);
  const transmitters = await selectTransmitters(context.db, noradId);
  // Phones keep an empty list as "this one has none", which we cannot know before the first import.
  if (transmitters.length === 0 && !(await hasTransmitters(context.db))) {
    throw new Refusal("unavailable", "Transmitter data has not arrived yet. Try again later.");
  }
  return decayedAt ? transmitters.map(markInactive) : transmitters;
}
