import { expect, test } from "vitest";

import {
  formatMegahertz,
  formatMode,
  parseCorrection,
  parseFrequencyIn,
  parseMegahertz,
} from "@/lib/radio/format";
import { tuneTo, tuneToMiddle } from "@/lib/radio/tuning";

const TRANSPONDER = {
  uplinkHz: 145_850_000,
  uplinkHighHz: 145_950_000,
  downlinkHz: 29_400_000,
  downlinkHighHz: 29_500_000,
  invert: false,
};

test("a transponder that does not invert keeps a signal's place in the band", () => {
  expect(tuneTo(TRANSPONDER, "uplink", 145_860_000)).toEqual({
    uplink: 145_860_000,
    downlink: 29_410_000,
  });
});

test("a transponder starts at the middle of both bands", () => {
  expect(tuneToMiddle(TRANSPONDER)).toEqual({ uplink: 145_900_000, downlink: 29_450_000 });
});

test("no uplink is given outside its band, when the downlink's band is the wider", () => {
  const lopsided = { ...TRANSPONDER, downlinkHighHz: 29_600_000 };

  expect(tuneTo(lopsided, "downlink", 29_550_000)).toEqual({ uplink: null, downlink: 29_550_000 });
});

test("a single uplink stays put while a downlink band is tuned", () => {
  const beacon = { ...TRANSPONDER, uplinkHighHz: null };

  expect(tuneTo(beacon, "downlink", 29_420_000)).toEqual({
    uplink: 145_850_000,
    downlink: 29_420_000,
  });
});

test.each([
  [145_800_000, "145.800"],
  [137_912_500, "137.9125"],
  [437_345_678, "437.345678"],
  [10_489_750_000, "10489.750"],
])("%d Hz is written as %s", (frequencyHz, text) => {
  expect(formatMegahertz(frequencyHz)).toBe(text);
});

test.each([
  ["145.95", 145_950_000],
  [" 145,950 MHz ", 145_950_000],
  ["10\u00a0489,750", 10_489_750_000],
  ["2400.", 2_400_000_000],
  ["", null],
  [".", null],
  ["145.9.5", null],
  ["1e3", null],
])("%j is read as %s Hz", (typed, frequencyHz) => {
  expect(parseMegahertz(typed)).toBe(frequencyHz);
});

test.each(["145.950", "145,95", "145, 950", "145.950 000", "145 950", "145 950 000"])(
  "in a band at 2 metres, %j is 145.950 MHz",
  (typed) => {
    expect(parseFrequencyIn({ lowHz: 145_935_000, highHz: 145_995_000 }, typed)).toBe(145_950_000);
  },
);

test.each([
  ["-1.5", -1500],
  [" − 1,5 kHz", -1500],
  ["+,3", 300],
  ["", 0],
  ["-", null],
  ["1200", null],
  ["1e2", null],
])("a correction of %j is read as %s Hz", (typed, correctionHz) => {
  expect(parseCorrection(typed)).toBe(correctionHz);
});

test.each([
  [{ mode: "FM", uplinkMode: "FM" }, "FM"],
  [{ mode: "USB", uplinkMode: "LSB", invert: true }, "USB down, LSB up · Inverting"],
  [{ ...TRANSPONDER, mode: "FM" }, "Linear"],
  [{ mode: "BPSK", baud: 400 }, "BPSK · 400 baud"],
  [{ mode: null, uplinkMode: null, baud: 0 }, "—"],
])("the mode of %j is %s", (transmitter, text) => {
  expect(formatMode(transmitter)).toBe(text);
});
