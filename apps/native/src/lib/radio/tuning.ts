import type { Transmitter } from "@skyglint/api/radio";
import { pairDownlinkHz, pairUplinkHz } from "@skyglint/astro/orbit/doppler";

/** A receiver for 10 GHz can be a few hundred kilohertz out. */
export const MAX_CORRECTION_HZ = 999_000;

export const LINKS = ["downlink", "uplink"] as const;
export type Link = (typeof LINKS)[number];

export interface Band {
  lowHz: number;
  highHz: number;
}

/** In hertz at the satellite, without Doppler. Null where there is nothing to tune to. */
export type Tuning = Record<Link, number | null>;

/** Null if the link is a single frequency, or is missing. */
export function findBand(transmitter: Transmitter, link: Link): Band | null {
  const lowHz = transmitter[`${link}Hz`];
  const highHz = transmitter[`${link}HighHz`];
  return lowHz === null || highHz === null ? null : { lowHz, highHz };
}

export function isInBand({ lowHz, highHz }: Band, frequencyHz: number): boolean {
  return frequencyHz >= lowHz && frequencyHz <= highHz;
}

/** Some transponders are listed with one band wider than the other. */
function keepInBand(band: Band, frequencyHz: number): number | null {
  return isInBand(band, frequencyHz) ? frequencyHz : null;
}

/** Tunes one link. On a transponder, the other follows. */
export function tuneTo(transmitter: Transmitter, link: Link, frequencyHz: number): Tuning {
  const up = findBand(transmitter, "uplink");
  const down = findBand(transmitter, "downlink");
  if (!up || !down) {
    return { uplink: transmitter.uplinkHz, downlink: transmitter.downlinkHz, [link]: frequencyHz };
  }

  const transponder = {
    uplinkLowHz: up.lowHz,
    uplinkHighHz: up.highHz,
    downlinkLowHz: down.lowHz,
    downlinkHighHz: down.highHz,
    inverting: transmitter.invert,
  };
  return link === "uplink"
    ? { uplink: frequencyHz, downlink: keepInBand(down, pairDownlinkHz(transponder, frequencyHz)) }
    : { uplink: keepInBand(up, pairUplinkHz(transponder, frequencyHz)), downlink: frequencyHz };
}

/** The links that are bands, the downlink first. */
export function listBands(transmitter: Transmitter): (Band & { link: Link })[] {
  return LINKS.flatMap((link) => {
    const band = findBand(transmitter, link);
    return band ? { ...band, link } : [];
  });
}

/** A band starts at its middle, where most calls are made. */
export function tuneToMiddle(transmitter: Transmitter): Tuning {
  const [band] = listBands(transmitter);
  if (!band) return { uplink: transmitter.uplinkHz, downlink: transmitter.downlinkHz };
  return tuneTo(transmitter, band.link, Math.round((band.lowHz + band.highHz) / 2));
}

export function isTunable({ uplinkHz, downlinkHz }: Transmitter): boolean {
  return uplinkHz !== null || downlinkHz !== null;
}
