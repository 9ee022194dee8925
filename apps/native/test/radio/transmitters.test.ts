import { expect, test } from "vitest";

import { countLeading, rankTransmitters } from "@/lib/radio/ranking";
import { describeWithoutTone, formatTone } from "@/lib/radio/tones";
import { findKind } from "@skyglint/api/radio";
import { createMemoryStorage } from "@skyglint/dev-app/stand-ins/storage";
import { createHeadlessApp } from "@skyglint/tests/support/headless-app";

import { BEACON, PICTURES, REPEATER, TRANSPONDER } from "./builders";

const CREW = { ...REPEATER, description: "Crew", downlinkHz: 145_800_000 };
const SUIT = { ...BEACON, description: "Suit 1", mode: "FM", downlinkHz: 121_100_000 };

test.each([
  ["a repeater", REPEATER, "fm"],
  ["a transponder", TRANSPONDER, "linear"],
  ["a transponder listed as FM", { ...TRANSPONDER, mode: "FM" }, "linear"],
  ["a crew's channel", CREW, "other"],
  ["LRPT", PICTURES, "weather"],
  ["an IQ recording", { ...PICTURES, description: "LRPT IQ recording usage" }, "other"],
  ["pictures at 8 GHz", { ...PICTURES, downlinkHz: 7_820_000_000 }, "other"],
])("the kind of %s", (_, transmitter, kind) => {
  expect(findKind(transmitter)).toBe(kind);
});

test.each([
  ["a repeater", "a crew's channel", REPEATER, CREW],
  ["a crew's channel", "a beacon", CREW, BEACON],
  ["a beacon", "a space suit", BEACON, SUIT],
  ["a beacon", "an unconfirmed repeater", BEACON, { ...REPEATER, unconfirmed: true }],
  ["a space suit", "a retired repeater", SUIT, { ...REPEATER, status: "inactive" }],
  ["voice", "Morse", TRANSPONDER, { ...TRANSPONDER, description: "CW transponder" }],
  ["70 cm", "10 m", REPEATER, { ...REPEATER, downlinkHz: 29_400_000 }],
  ["the usual channel", "a spare one", PICTURES, { ...PICTURES, downlinkHz: 137_100_000 }],
])("%s ranks above %s", (_, __, better, worse) => {
  expect(rankTransmitters([worse, better])).toEqual([better, worse]);
});

test("a second entry for the same frequencies is folded away with the rest", () => {
  const morse = { ...TRANSPONDER, description: "CW transponder" };
  const ranked = rankTransmitters([SUIT, morse, BEACON, CREW, TRANSPONDER]);

  expect(ranked.slice(0, countLeading(ranked))).toEqual([TRANSPONDER, CREW, BEACON]);
});

test.each([
  ["Voice CTCSS 67.0 Hz", "67.0 Hz"],
  ["Voice (PL 88.5Hz)", "88.5 Hz"],
  ["FM 67.0 PL", "67.0 Hz"],
  ["Repeater (67 Hz)", "67.0 Hz"],
  ["ctcss: 141,3", "141.3 Hz"],
  ["Voice (no CTCSS any longer)", "None"],
  ["Tone 74.4 Hz arms the timer, then CTCSS 67.0", "67.0 Hz, 74.4 Hz to arm"],
  ["Voice (74.4 Hz arming tone)", "74.4 Hz to arm"],
  ["CTCSS 67.0 Hz or 88.5 Hz", null],
  ["No CTCSS (was 67.0 Hz)", null],
  ["Voice repeater", null],
  ["Digimodes (500Hz max BW)", null],
  ["Tone 145.850 MHz", null],
])("the tone of %j is %s", (description, tone) => {
  expect(formatTone({ ...REPEATER, description })).toBe(tone);
});

test.each([
  ["FM repeater CTCSS 67.0 Hz", "FM repeater"],
  ["FM repeater (PL 88.5Hz)", "FM repeater"],
  ["FM repeater, tone 67.0 Hz or tone 88.5 Hz", "FM repeater, tone 67.0 Hz or tone 88.5 Hz"],
])("beside its tone, %j reads %j", (description, name) => {
  expect(describeWithoutTone({ ...REPEATER, description })).toBe(name);
});

test("the satellites' transmitters are there offline after one request", async () => {
  const storage = createMemoryStorage();
  const satellites = [{ noradId: 27607, name: "SO-50", transmitters: [REPEATER] }];
  const network = { fetch: async () => Response.json({ satellites }) };
  await createHeadlessApp({ storage, network }).radio.downloadSatellites();

  const { radio } = createHeadlessApp({ storage });

  expect(radio.find(27607).transmitters).toEqual([REPEATER]);
  expect(radio.areSatellitesStale()).toBe(false);
});
