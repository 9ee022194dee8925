import { z } from "zod";

import { NoradId } from "@skyglint/api/fields";
import { type Transmitter, TRANSMITTER_STATUSES } from "@skyglint/api/radio";

import { downloadText, MEGABYTE } from "./download";
import { FeedText, type Parsed, parseWholeList } from "./parse";
import type { FeedContext } from "./settings";

const MAX_BYTES = 40 * MEGABYTE;
const MAX_NAME_LENGTH = 60;
/** What SatNOGS writes where it has no name: a stop-gap, or the designator. */
const NOT_A_NAME = /^(unknown\b.*|object [a-z]{1,3}|\d{4}-\d{3}[a-z]{0,3})$/i;

export interface NamedSatellite {
  noradId: number;
  names: string[];
}

const Numbered = z.object({
  norad_cat_id: NoradId.nullish(),
  // "None" is sometimes entered as 0.
  norad_follow_id: NoradId.nullish().catch(null),
});

const Hertz = z
  .int()
  .min(0)
  .nullish()
  .transform((hertz) => hertz || null);
const Mode = FeedText.nullish().transform((mode) => mode || null);

const TransmitterRecord = Numbered.extend({
  uuid: FeedText.min(1).max(100),
  description: FeedText.nullish(),
  downlink_low: Hertz,
  downlink_high: Hertz,
  downlink_drifted: Hertz,
  uplink_low: Hertz,
  uplink_high: Hertz,
  uplink_drifted: Hertz,
  mode: Mode,
  uplink_mode: Mode,
  invert: z.boolean().nullish(),
  baud: z.number().min(0).nullish(),
  status: z.enum(TRANSMITTER_STATUSES),
  unconfirmed: z.boolean().nullish(),
});

const SatelliteRecord = Numbered.extend({ name: FeedText.nullish(), names: FeedText.nullish() });

/** A satellite has a placeholder from 90000 to 99999 until someone works out which object it is. */
function findNoradId(record: z.infer<typeof Numbered>): number | undefined {
  return [record.norad_cat_id, record.norad_follow_id]
    .filter((id) => typeof id === "number")
    .find((id) => id < 90_000 || id > 99_999);
}

/** A band's two edges, or a single frequency and null. */
function readLinkHz(
  record: z.infer<typeof TransmitterRecord>,
  link: "downlink" | "uplink",
): [number | null, number | null] {
  const lowHz = record[`${link}_low`];
  const highHz = record[`${link}_high`];
  // The measured figure of a band can be its centre, so it cannot stand for an edge.
  if (lowHz && highHz && highHz > lowHz) return [lowHz, highHz];
  // A single frequency is entered as either edge, or as both.
  return [record[`${link}_drifted`] ?? lowHz ?? highHz, null];
}

function toTransmitter(record: z.infer<typeof TransmitterRecord>): Transmitter | null {
  const noradId = findNoradId(record);
  if (!noradId) return null;
  const [downlinkHz, downlinkHighHz] = readLinkHz(record, "downlink");
  const [uplinkHz, uplinkHighHz] = readLinkHz(record, "uplink");
  return {
    id: record.uuid,
    noradId,
    description: record.description || record.mode || "Transmitter",
    downlinkHz,
    downlinkHighHz,
    uplinkHz,
    uplinkHighHz,
    mode: record.mode,
    uplinkMode: record.uplink_mode,
    invert: record.invert ?? false,
    baud: record.baud || null,
    status: record.status,
    unconfirmed: record.unconfirmed ?? false,
  };
}

function toNamedSatellite(record: z.infer<typeof SatelliteRecord>): NamedSatellite | null {
  const noradId = findNoradId(record);
  if (!noradId) return null;
  const names = [record.name, record.names]
    .join(",")
    .split(/[,;\p{Cc}]/u)
    .map((name) => name.trim())
    .filter((name) => name && name.length <= MAX_NAME_LENGTH && !NOT_A_NAME.test(name));
  return { noradId, names };
}

/** The transmitters of satellites that have a real catalog number. */
export function parseTransmitters(text: string): Parsed<Transmitter> {
  return parseWholeList(TransmitterRecord.transform(toTransmitter), JSON.parse(text));
}

/** What radio amateurs call each satellite that has a real catalog number. */
export function parseSatelliteNames(text: string): Parsed<NamedSatellite> {
  return parseWholeList(SatelliteRecord.transform(toNamedSatellite), JSON.parse(text));
}

export async function fetchTransmitters(context: FeedContext): Promise<Parsed<Transmitter>> {
  const url = `${context.feeds.satnogs.url}/transmitters/?format=json`;
  return parseTransmitters(await downloadText(context, url, { maxBytes: MAX_BYTES }));
}

export async function fetchSatelliteNames(context: FeedContext): Promise<Parsed<NamedSatellite>> {
  const url = `${context.feeds.satnogs.url}/satellites/?format=json`;
  return parseSatelliteNames(await downloadText(context, url, { maxBytes: MAX_BYTES }));
}
