import { expect, test } from "vitest";

import { near } from "@skyglint/tests/support/near";

import { listenHz, pairDownlinkHz, pairUplinkHz, sendHz } from "../src/orbit/doppler";
import { lookAt } from "../src/orbit/look";
import { at, RS_44, SO_50, UTRECHT } from "./known-orbits";

const BANDS = {
  uplinkLowHz: 145_935_000,
  uplinkHighHz: 145_995_000,
  downlinkLowHz: 435_610_000,
  downlinkHighHz: 435_670_000,
};

// The expected frequencies are from Skyfield 1.54.
test.each([
  ["SO-50 rises", SO_50, "17:56:44", [436_795_000, 436_804_660], [145_850_000, 145_846_770]],
  ["SO-50 sets", SO_50, "18:10:20", [436_795_000, 436_785_280], [145_850_000, 145_853_250]],
  ["RS-44 nears", RS_44, "06:57:39", [435_655_000, 435_663_950], [145_950_000, 145_947_000]],
])(
  "as %s, the two links shift opposite ways",
  (_, orbit, time, [downlink, heard], [uplink, sent]) => {
    const { rangeRateKmS } = lookAt(orbit, UTRECHT, at(time));
    expect(listenHz(downlink, rangeRateKmS)).toEqual(near(heard, 50));
    expect(sendHz(uplink, rangeRateKmS)).toEqual(near(sent, 50));
  },
);

test.each([
  ["an inverting", true, 435_655_000],
  ["a plain", false, 435_625_000],
])("%s transponder pairs its links", (_, inverting, downlinkHz) => {
  expect(pairDownlinkHz({ ...BANDS, inverting }, 145_950_000)).toBe(downlinkHz);
  expect(pairUplinkHz({ ...BANDS, inverting }, downlinkHz)).toBe(145_950_000);
});
