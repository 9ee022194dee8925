import { uniqBy } from "es-toolkit";

import {
  findKind,
  markInactive,
  type RadioSatellite,
  type Transmitter,
  WEATHER_BANDS_MHZ,
} from "@skyglint/api/radio";
import {
  hasTransmitters,
  type ObjectNames,
  replaceTransmitters,
  selectTransmitters,
  selectWorkingTransmitters,
} from "@skyglint/db/queries/radio";
import { fetchSatelliteNames, fetchTransmitters } from "@skyglint/feeds/satnogs";

import { reviseObjects } from "./catalog/derive";
import { replaceOtherNames } from "./catalog/names";
import { requireObject } from "./catalog/objects";
import type { Context } from "./context";
import { Refusal } from "./refusal";

/** An OSCAR number, or else the number of a Russian "Radio Sputnik". */
const AMATEUR_NUMBERS = [/\b[A-Z]O-\d+\b/, /\bRS-?\d+S?\b/];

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

/** Phones keep an empty list as "there are none", which we cannot know before the first import. */
async function requireImport({ db }: Context): Promise<void> {
  if (!(await hasTransmitters(db))) {
    throw new Refusal("unavailable", "Transmitter data has not arrived yet. Try again later.");
  }
}

export async function listTransmitters(context: Context, noradId: number): Promise<Transmitter[]> {
  const { decayedAt } = await requireObject(context, noradId);
  const transmitters = await selectTransmitters(context.db, [noradId]);
  if (transmitters.length === 0) await requireImport(context);
  return decayedAt ? transmitters.map(markInactive) : transmitters;
}

function findAmateurName({ displayName, shortName, otherNames }: ObjectNames): string {
  const names = [displayName, ...otherNames].join(", ");
  const [number] = AMATEUR_NUMBERS.flatMap((pattern) => pattern.exec(names) ?? []);
  return number ?? shortName ?? displayName;
}

/**
 * The amateur FM, amateur linear and weather-picture satellites. SatNOGS lists transmitters as active
 * long after a satellite has died, so the catalog must call it active too.
 */
export async function listRadioSatellites(context: Context): Promise<RadioSatellite[]> {
  const working = await selectWorkingTransmitters(context.db, WEATHER_BANDS_MHZ);
  if (working.length === 0) await requireImport(context);
  const satellites = uniqBy(
    working
      .filter(({ transmitter }) => findKind(transmitter) !== "other")
      .map(({ object }) => object),
    ({ noradId }) => noradId,
  );
  const noradIds = satellites.map(({ noradId }) => noradId);
  const transmitters = await selectTransmitters(context.db, noradIds);
  return satellites.map((satellite) => ({
    noradId: satellite.noradId,
    name: findAmateurName(satellite),
    transmitters: transmitters.filter(({ noradId }) => noradId === satellite.noradId),
  }));
}
