import { formatNumber, UNKNOWN } from "@/lib/format";
import { findKind, type Transmitter } from "@skyglint/api/radio";

import { formatTone } from "./tones";
import { type Band, findBand, isInBand, type Link, MAX_CORRECTION_HZ } from "./tuning";

const HZ_PER_KHZ = 1000;
const HZ_PER_MHZ = 1e6;

export const DIAL_LABELS: Record<Link, string> = { downlink: "Listen on", uplink: "Send on" };

/** "145.800", "10489.7505": as on a radio's dial in any country, and with no digit lost. */
export function formatMegahertz(frequencyHz: number): string {
  return (frequencyHz / HZ_PER_MHZ).toFixed(6).replace(/0{1,3}$/, "");
}

/** "436.80466": to 10 Hz, and of one width while it changes. */
export function formatDial(frequencyHz: number): string {
  return (frequencyHz / HZ_PER_MHZ).toFixed(5);
}

/** "-1.25", as it is typed. */
export function formatKilohertz(frequencyHz: number): string {
  return String(frequencyHz / HZ_PER_KHZ);
}

function normaliseNumber(typed: string): string {
  return typed.replace(/\s/g, "").replace(",", ".").replace(/[−–]/, "-");
}

/** Gives hertz, or null. It takes a decimal comma, spaces and the unit. */
export function parseMegahertz(typed: string): number | null {
  const digits = /^(\d+\.?\d*)(?:mhz)?$/i.exec(normaliseNumber(typed))?.[1];
  return digits ? Math.round(Number(digits) * HZ_PER_MHZ) : null;
}

/** Null outside the band, which also tells that "145 950" is in kilohertz. */
export function parseFrequencyIn(band: Band, typed: string): number | null {
  const typedHz = parseMegahertz(typed);
  if (typedHz === null) return null;
  const readingsHz = [typedHz, typedHz / HZ_PER_KHZ, typedHz / HZ_PER_MHZ].map(Math.round);
  return readingsHz.find((frequencyHz) => isInBand(band, frequencyHz)) ?? null;
}

/** Reads kilohertz, and gives hertz or null. An empty field is no correction. */
export function parseCorrection(typed: string): number | null {
  const digits = /^([+-]?\d*\.?\d*)(?:khz)?$/i.exec(normaliseNumber(typed))?.[1];
  const correctionHz = Math.round(Number(digits) * HZ_PER_KHZ);
  return Math.abs(correctionHz) <= MAX_CORRECTION_HZ ? correctionHz : null;
}

/** "+9.66 kHz". */
export function formatShift(shiftHz: number): string {
  return `${shiftHz > 0 ? "+" : ""}${formatNumber(shiftHz / HZ_PER_KHZ, 2)} kHz`;
}

/** "435.610–435.670 MHz". */
export function formatBand({ lowHz, highHz }: Band): string {
  return `${formatMegahertz(lowHz)}–${formatMegahertz(highHz)} MHz`;
}

/** A link's frequency or band, or null if the transmitter has no such link. */
export function formatLink(transmitter: Transmitter, link: Link): string | null {
  const band = findBand(transmitter, link);
  if (band) return formatBand(band);
  const frequencyHz = transmitter[`${link}Hz`];
  return frequencyHz === null ? null : `${formatMegahertz(frequencyHz)} MHz`;
}

function formatModulation(transmitter: Transmitter): string {
  const { mode, uplinkMode } = transmitter;
  // SatNOGS has FM for some linear transponders, on which FM must never be sent.
  if (mode === "FM" && findKind(transmitter) === "linear") return "Linear";
  const differs = mode && uplinkMode && uplinkMode !== mode;
  return differs ? `${mode} down, ${uplinkMode} up` : (mode ?? uplinkMode ?? UNKNOWN);
}

/** "AFSK · 1,200 baud", "USB down, LSB up · Inverting". */
export function formatMode(transmitter: Transmitter): string {
  const { baud, invert } = transmitter;
  return [
    formatModulation(transmitter),
    baud && `${formatNumber(baud)} baud`,
    invert && "Inverting",
  ]
    .filter(Boolean)
    .join(" · ");
}

/** "FM · Tone 67.0 Hz · Corrected by +1.20 kHz". A repeater's tone is never left to a guess. */
export function formatSettings(transmitter: Transmitter, correctionHz: number): string {
  const tone = formatTone(transmitter) ?? (findKind(transmitter) === "fm" ? "not listed" : null);
  return [
    formatMode(transmitter),
    tone && (tone === "None" ? "No tone" : `Tone ${tone}`),
    correctionHz !== 0 && `Corrected by ${formatShift(correctionHz)}`,
  ]
    .filter(Boolean)
    .join(" · ");
}
