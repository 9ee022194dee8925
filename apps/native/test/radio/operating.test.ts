import { range } from "es-toolkit";
import { expect, test } from "vitest";

import { findObservedObject } from "@/lib/passes/passes";
import { cueAt, watchCues } from "@/lib/radio/cues";
import { dialsAt, findChannelIndex, planChannels, usesChannels } from "@/lib/radio/dials";
import { applyCorrection, restoreTuning } from "@/lib/radio/tuner";
import { findPasses } from "@skyglint/astro/passes/passes";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "@skyglint/astro/time";
import { createTestClock } from "@skyglint/tests/support/app/clock";
import { createHeadlessApp } from "@skyglint/tests/support/headless-app";

import { makeCatalog, NOW_MS } from "../catalog/builders";
import { BEACON, PICTURES, REPEATER, TRANSPONDER } from "./builders";

const UTRECHT = { latDeg: 52, lonDeg: 5, heightM: 0 };
const UHF_DOWN = { downlink: 437_800_000, uplink: 145_990_000 };
const UHF_UP = { downlink: 145_960_000, uplink: 435_250_000 };

const station = findObservedObject(makeCatalog([{ noradId: 1 }]), 1, UTRECHT);
const passes = findPasses(station.orbit, UTRECHT, NOW_MS, NOW_MS + DAY_MS)
  .filter(({ riseMs, setMs }) => riseMs && setMs)
  .map((pass) => ({ ...station, ...pass }));
const highPass = passes.find(({ peakElevationDeg }) => peakElevationDeg > 60);

/** Every cue from five minutes before the pass until a minute after it. */
function listCues(channels) {
  const clock = createTestClock(highPass.riseMs - 5 * MINUTE_MS);
  const cues = [];
  const record = (isStep) => (cue) => cues.push({ ...cue, isStep, atMs: clock.nowMs() });
  watchCues(clock, () => cueAt(highPass, channels, clock.nowMs()), {
    onStep: record(true),
    onMove: record(false),
  });
  while (clock.nowMs() < highPass.setMs + MINUTE_MS) clock.moveTo(clock.nowMs() + SECOND_MS);
  return cues;
}

test("a high pass takes five channels, from 10 kHz above the downlink to 10 kHz below", () => {
  expect(planChannels(highPass, UHF_DOWN)).toMatchObject([
    { downlink: 437_810_000, uplink: 145_985_000, fromMs: highPass.riseMs },
    { downlink: 437_805_000, uplink: 145_990_000 },
    { downlink: 437_800_000, uplink: 145_990_000 },
    { downlink: 437_795_000, uplink: 145_990_000 },
    { downlink: 437_790_000, uplink: 145_995_000 },
  ]);
});

test.each([
  ["downlink", UHF_DOWN],
  ["uplink", UHF_UP],
  ["downlink", { downlink: 436_793_000, uplink: null }],
])("at every second of a day's passes, the %s of %j is on its nearest channel", (link, tuning) => {
  const errorsHz = passes.flatMap((pass) => {
    const channels = planChannels(pass, tuning);
    return range(pass.riseMs, pass.setMs, SECOND_MS).map((timeMs) =>
      Math.abs(
        channels[findChannelIndex(channels, timeMs)][link] - dialsAt(pass, tuning, timeMs)[link],
      ),
    );
  });

  expect(Math.max(...errorsHz)).toBeLessThan(2520);
});

test.each([
  ["an FM repeater", REPEATER, true],
  ["a packet digipeater", { ...REPEATER, mode: "AFSK" }, true],
  ["a repeater with an uplink at 1.2 GHz", { ...REPEATER, uplinkHz: 1_267_350_000 }, false],
  ["a transponder that is listed as FM", { ...TRANSPONDER, mode: "FM" }, false],
  ["a Morse beacon", BEACON, false],
  ["weather pictures", PICTURES, false],
])("whether %s is worked in channels", (_, transmitter, expected) => {
  expect(usesChannels(transmitter)).toBe(expected);
});

test("the steps of an FM pass are a warning, each channel and the set", () => {
  const steps = listCues(planChannels(highPass, UHF_UP)).filter(({ isStep }) => isStep);

  expect(steps.map(({ step }) => step)).toEqual([
    "It is about to rise.",
    "Channel 1. Send on 435.240.",
    "Channel 2. Send on 435.245.",
    "Channel 3. Send on 435.250.",
    "Channel 4. Send on 435.255.",
    "Channel 5. Send on 435.260.",
    "It has set.",
  ]);
});

test("the cues follow the satellite from one horizon to the other", () => {
  const positions = listCues([]).map(({ position }) => position);

  expect(positions.join(" ")).toMatch(
    /^West, on the horizon\..* [6-9]0 degrees up\..* East, on the horizon\./,
  );
});

test("a position is never said within 15 seconds of another cue", () => {
  const cues = listCues(planChannels(highPass, UHF_DOWN));
  const gapsMs = cues.flatMap(({ isStep, atMs }, index) =>
    isStep ? [] : atMs - cues[index - 1].atMs,
  );

  expect(Math.min(...gapsMs)).toBe(15 * SECOND_MS);
});

test("each transmitter keeps its own place and correction through a restart", () => {
  const { tuner, storage } = createHeadlessApp();
  const place = { link: "uplink", frequencyHz: 145_950_000 };
  tuner.change(TRANSPONDER, { place });
  tuner.change(TRANSPONDER, { correctionHz: -1200 });
  tuner.change(BEACON, { correctionHz: 300 });

  expect(createHeadlessApp({ storage }).tuner.getState().byTransmitterId).toEqual({
    [TRANSPONDER.id]: { place, correctionHz: -1200 },
    [BEACON.id]: { correctionHz: 300 },
  });
});

test("a remembered place that a revised band has left outside gives way to the middle", () => {
  const place = { link: "uplink", frequencyHz: 145_900_000 };

  expect(restoreTuning(TRANSPONDER, { place }).uplink).toBe(145_965_000);
});

test("a correction moves the downlink, and never what is sent", () => {
  expect(applyCorrection(UHF_DOWN, -1200)).toEqual({ ...UHF_DOWN, downlink: 437_798_800 });
});
