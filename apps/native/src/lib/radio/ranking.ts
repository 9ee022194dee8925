// SatNOGS lists all that a satellite was ever heard to send, in no order: 50 entries for the ISS.

import { clamp, difference, sortBy, uniqBy } from "es-toolkit";

import { findAmateurBand, findKind, type Transmitter } from "@skyglint/api/radio";

import { isOwnTransmitter } from "./own-transmitters";

const MIN_LEADING = 2;
const MAX_LEADING = 5;

/** Meteor-M's usual channel. SatNOGS lists its spare ones as active too. */
const USUAL_PICTURES_HZ = 137_900_000;

/** What people tune in for, the most wanted first. */
const USES = [
  "relay or pictures",
  "packet",
  "two-way",
  "sstv",
  "beacon",
  "telemetry",
  "other",
] as const;
type Use = (typeof USES)[number];

function findUse(transmitter: Transmitter): Use {
  const { description, mode, uplinkHz, downlinkHz } = transmitter;
  if (findKind(transmitter) !== "other") return "relay or pictures";
  if (!findAmateurBand(downlinkHz) || /\b(test|IQ)\b/i.test(description)) return "other";
  if (/APRS|digipeater/i.test(description)) return "packet";
  if (mode === "SSTV") return "sstv";
  if (findAmateurBand(uplinkHz)) return "two-way";
  return mode === "CW" || /beacon/i.test(description) ? "beacon" : "telemetry";
}

/** Most stations have VHF and UHF alone. */
function needsRareBand({ uplinkHz, downlinkHz }: Transmitter): boolean {
  return [uplinkHz, downlinkHz].some((hz) => hz !== null && (hz < 30e6 || hz > 1000e6));
}

/** A transponder can be listed once for each mode. */
function excludesVoice(transmitter: Transmitter): boolean {
  return findKind(transmitter) === "linear" && /\bCW\b|digi/i.test(transmitter.description);
}

function isSpareChannel(transmitter: Transmitter): boolean {
  return findKind(transmitter) === "weather" && transmitter.downlinkHz !== USUAL_PICTURES_HZ;
}

function isInactive({ status }: Transmitter): boolean {
  return status !== "active";
}

/** The ones that people work come first, and an entry that repeats another's frequencies later. */
export function rankTransmitters(transmitters: Transmitter[]): Transmitter[] {
  const byUse = sortBy(transmitters, [
    (transmitter) => !isOwnTransmitter(transmitter),
    isInactive,
    "unconfirmed",
    (transmitter) => USES.indexOf(findUse(transmitter)),
    needsRareBand,
    excludesVoice,
    isSpareChannel,
    ({ downlinkHz }) => downlinkHz ?? Infinity,
    ({ baud }) => baud ?? 0,
  ]);
  const repeats = difference(byUse, dropRepeats(byUse));
  return sortBy(byUse, [isInactive, (transmitter) => repeats.includes(transmitter)]);
}

function dropRepeats(transmitters: Transmitter[]): Transmitter[] {
  return uniqBy(transmitters, ({ uplinkHz, downlinkHz }) => `${uplinkHz} ${downlinkHz}`);
}

/** How many of a ranked list to show before the rest is folded away. */
export function countLeading(ranked: Transmitter[]): number {
  const worked = dropRepeats(ranked)
    .filter((transmitter) => !isInactive(transmitter) && !transmitter.unconfirmed)
    .filter((transmitter) => USES.indexOf(findUse(transmitter)) < USES.indexOf("telemetry"));
  const count = clamp(worked.length, MIN_LEADING, MAX_LEADING);
  // The button would take the room of the one row that it hid.
  return ranked.length <= count + 1 ? ranked.length : count;
}
