import { formatNumber, UNKNOWN } from "@/lib/format";
import { findKind, type Transmitter } from "@skyglint/api/radio";

import { type Band, findBand, type Link } from "./tuning";

const HZ_PER_MHZ = 1e6;

/** "145.800", "10489.7505": as on a radio's dial in any country, and with no digit lost. */
export function formatMegahertz(frequencyHz: number): string {
  return (frequencyHz / HZ_PER_MHZ).toFixed(6).replace(/0{1,3}$/, "");
}

/** "436.80466": to 10 Hz, and of one width while it changes. */
export function formatDial(frequencyHz: number): string {
  return (frequencyHz / HZ_PER_MHZ).toFixed(5);
}

/** Gives hertz, or null. It takes a decimal comma, and the unit. */
export function parseMegahertz(typed: string): number | null {
  const digits = /^\s*(\d+[.,]?\d*)\s*(?:mhz)?\s*$/i.exec(typed)?.[1];
  return digits ? Math.round(Number(digits.replace(",", ".")) * HZ_PER_MHZ) : null;
}

/** "+9.66 kHz". */
export function formatShift(shiftHz: number): string {
  return `${shiftHz > 0 ? "+" : ""}${formatNumber(shiftHz / 1000, 2)} kHz`;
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

/** "145.800 Crew voice". The frequency comes first, since many descriptions are alike. */
export function formatChoice({ downlinkHz, uplinkHz, description, status }: Transmitter): string {
  const frequencyHz = downlinkHz ?? uplinkHz;
  const parts = [
    frequencyHz && formatMegahertz(frequencyHz),
    description,
    status !== "active" && `(${status})`,
  ];
  return parts.filter(Boolean).join(" ");
}
