import { z } from "zod";

import { NoradId } from "@skyglint/api/fields";
import { type Transmitter, TRANSMITTER_STATUSES } from "@skyglint/api/transmitters";

import { downloadText, MEGABYTE } from "./download";
import { FeedText, type Parsed } from "./rows";
import type { Feeds } from "./settings";
import { parseWholeList } from "./whole-list";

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
  description: FeedText,
  downlink_low: Hertz,
  downlink_high: Hertz,
  uplink_low: Hertz,
  uplink_high: Hertz,
  mode: Mode,
  uplink_mode: Mode,
  invert: z.boolean().nullish(),
  baud: z.number().min(0).nullish(),
  status: z.enum(TRANSMITTER_STATUSES),
});

const SatelliteRecord = Numbered.extend({ name: FeedText, names: FeedText.nullish() });

/** A satellite has a placeholder from 90000 to 99999 until someone works out which object it is. */
function findNoradId(record: z.infer<typeof Numbered>): number | undefined {
  return [record.norad_cat_id, record.norad_follow_id]
    .filter((id) => typeof id === "number")
    .find((id) => id < 90_000 || id > 99_999);
}

/** Many single frequencies are entered as both edges. */
function findUpperEdgeHz(lowHz: number | null, highHz: number | null): number | null {
  return lowHz && highHz && highHz > lowHz ? highHz : null;
}

function toTransmitter(record: z.infer<typeof TransmitterRecord>): Transmitter | null {
  const noradId = findNoradId(record);
  if (!noradId) return null;
  return {
    id: record.uuid,
    noradId,
    description: record.description,
    downlinkHz: record.downlink_low,
    downlinkHighHz: findUpperEdgeHz(record.downlink_low, record.downlink_high),
    uplinkHz: record.uplink_low,
    uplinkHighHz: findUpperEdgeHz(record.uplink_low, record.uplink_high),
    mode: record.mode,
    uplinkMode: record.uplink_mode,
    invert: record.invert ?? false,
    baud: record.baud || null,
    status: record.status,
  };
}

function toNamedSatellite(record: z.infer<typeof SatelliteRecord>): NamedSatellite | null {
  const noradId = findNoradId(record);
  if (!noradId) return null;
  const names = `${record.name},${record.names ?? ""}`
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

export async function fetchTransmitters(feeds: Feeds): Promise<Parsed<Transmitter>> {
  const url = `${feeds.satnogs.url}/transmitters/?format=json`;
  return parseTransmitters(await downloadText(feeds, url, { maxBytes: MAX_BYTES }));
}

export async function fetchSatelliteNames(feeds: Feeds): Promise<Parsed<NamedSatellite>> {
  const url = `${feeds.satnogs.url}/satellites/?format=json`;
  return parseSatelliteNames(await downloadText(feeds, url, { maxBytes: MAX_BYTES }));
}
