import { z } from "zod";

export const TRANSMITTER_STATUSES = ["active", "inactive", "invalid"] as const;

/** What people plan a pass for: an FM repeater, a linear transponder, or weather pictures. */
export const RADIO_KINDS = ["fm", "linear", "weather"] as const;
export type RadioKind = (typeof RADIO_KINDS)[number];

export type BandMhz = readonly [low: number, high: number];

/** The bands in which amateur satellites work, from 15 metres to 3 centimetres. */
const AMATEUR_BANDS_MHZ: BandMhz[] = [
  [21, 21.45],
  [28, 29.7],
  [144, 148],
  [430, 440],
  [1260, 1270],
  [2400, 2450],
  [5650, 5850],
  [10_450, 10_500],
];

/** Those within reach of a cheap receiver. Pictures at 8 GHz need a steered dish. */
export const WEATHER_BANDS_MHZ: BandMhz[] = [
  [137, 138],
  [1670, 1710],
];
const PICTURE_FORMAT = /\b(APT|LRPT|A?HRPT|[LH]RIT)\b/;

const Frequency = z
  .int()
  .nullable()
  .describe("The frequency with any measured drift, or the lower edge of a band.");
const UpperEdge = z.int().nullable().describe("The upper edge, if the link is a band.");

export const Transmitter = z
  .object({
    id: z.string(),
    noradId: z.int(),
    description: z.string().describe("Access tones are given only here."),
    downlinkHz: Frequency,
    downlinkHighHz: UpperEdge,
    uplinkHz: Frequency,
    uplinkHighHz: UpperEdge,
    mode: z.string().nullable(),
    uplinkMode: z.string().nullable(),
    invert: z.boolean().describe("Whether the bottom of the uplink comes down at the top."),
    baud: z.number().nullable(),
    status: z.enum(TRANSMITTER_STATUSES),
    unconfirmed: z.boolean().default(false).describe("It is listed, but not known to be heard."),
  })
  .meta({ id: "Transmitter" });
export type Transmitter = z.infer<typeof Transmitter>;

export const TransmitterList = z
  .object({ transmitters: z.array(Transmitter).describe("Active ones first, then by frequency.") })
  .meta({ id: "TransmitterList" });

export const RadioSatellite = z
  .object({
    noradId: z.int(),
    name: z.string().describe("What radio amateurs call it, such as QO-100."),
    transmitters: z.array(Transmitter),
  })
  .meta({ id: "RadioSatellite" });
export type RadioSatellite = z.infer<typeof RadioSatellite>;

export const RadioSatelliteList = z
  .object({ satellites: z.array(RadioSatellite) })
  .meta({ id: "RadioSatelliteList" });

/** For a satellite that has come down, whose transmitters SatNOGS can list as active for years. */
export function markInactive(transmitter: Transmitter): Transmitter {
  return transmitter.status === "active" ? { ...transmitter, status: "inactive" } : transmitter;
}

function findBandAmong(bands: BandMhz[], frequencyHz: number | null): BandMhz | undefined {
  const mhz = (frequencyHz ?? 0) / 1e6;
  return bands.find(([low, high]) => mhz >= low && mhz <= high);
}

export function findAmateurBand(frequencyHz: number | null): BandMhz | undefined {
  return findBandAmong(AMATEUR_BANDS_MHZ, frequencyHz);
}

/** An "IQ recording" is no transmitter, but a setting for SatNOGS's own stations. */
function sendsPictures({ mode, description, downlinkHz }: Transmitter): boolean {
  if (!findBandAmong(WEATHER_BANDS_MHZ, downlinkHz) || /\bIQ\b/.test(description)) return false;
  return PICTURE_FORMAT.test(`${mode} ${description}`);
}

/** What a transmitter is for, whether or not it still works. */
export function findKind(transmitter: Transmitter): RadioKind | "other" {
  const { uplinkHz, uplinkHighHz, downlinkHz, downlinkHighHz, mode } = transmitter;
  // A relay listens in one band and sends in another. A crew's radio keeps to one.
  const [up, down] = [uplinkHz, downlinkHz].map(findAmateurBand);
  if (!up || !down || up === down) return sendsPictures(transmitter) ? "weather" : "other";
  // SatNOGS gives some linear transponders the mode FM.
  if (uplinkHighHz !== null && downlinkHighHz !== null) return "linear";
  return /^FMN?$/.test(mode ?? "") ? "fm" : "other";
}
