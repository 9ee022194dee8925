import { describe, expect, test } from "vitest";

import { parseSatelliteNames, parseTransmitters } from "../src/satnogs";

const RECORD = {
  uuid: "abc123",
  norad_cat_id: 44909,
  norad_follow_id: null,
  description: "Linear transponder",
  downlink_low: 435_610_000,
  downlink_high: 435_670_000,
  uplink_low: 145_935_000,
  uplink_high: 145_995_000,
  mode: "USB",
  uplink_mode: "LSB",
  invert: true,
  baud: null,
  status: "active",
};

function parseRecords(...changes) {
  return parseTransmitters(JSON.stringify(changes.map((change) => ({ ...RECORD, ...change }))));
}

function parseNames(name, names) {
  return parseSatelliteNames(JSON.stringify([{ norad_cat_id: 43017, name, names }])).rows[0].names;
}

test.each([
  ["equal edges is no band", { downlink_high: 435_610_000 }, { downlinkHighHz: null }],
  ["reversed edges is no band", { uplink_high: 145_000_000 }, { uplinkHighHz: null }],
  ["no description is called after its mode", { description: null }, { description: "USB" }],
  ["neither of those is kept", { description: " ", mode: null }, { description: "Transmitter" }],
  ["no mode is kept", { mode: null }, { mode: null }],
  ["no confirmation is marked", { unconfirmed: true }, { unconfirmed: true }],
  ["a NUL in its text loses it", { description: "Bea\0con" }, { description: "Beacon" }],
])("a transmitter with %s", (_, change, expected) => {
  expect(parseRecords(change).rows).toMatchObject([expected]);
});

describe.each(["downlink", "uplink"])("the %s", (link) => {
  function readLink(low, high, drifted) {
    const change = { [`${link}_low`]: low, [`${link}_high`]: high, [`${link}_drifted`]: drifted };
    const [row] = parseRecords(change).rows;
    return [row[`${link}Hz`], row[`${link}HighHz`]];
  }

  test.each([null, 435_100_000])("is where it was measured, if its upper edge is %s", (high) => {
    expect(readLink(435_100_000, high, 435_106_000)).toEqual([435_106_000, null]);
  });

  test("keeps its edges if it is a band, whatever was measured", () => {
    expect(readLink(435_610_000, 435_670_000, 435_640_000)).toEqual([435_610_000, 435_670_000]);
  });

  test("is a single frequency if it has only an upper edge", () => {
    expect(readLink(null, 437_500_000, null)).toEqual([437_500_000, null]);
  });
});

test.each([
  [98_765, 60_001, 60_001],
  [101_840, null, 101_840],
  [44_909, 60_001, 44_909],
  [44_909, 0, 44_909],
])("number %i that follows %s belongs to object %i", (norad_cat_id, norad_follow_id, noradId) => {
  expect(parseRecords({ norad_cat_id, norad_follow_id }).rows).toMatchObject([{ noradId }]);
});

test("a placeholder that follows nothing is left out", () => {
  expect(parseRecords({ norad_cat_id: 98_765 }, {})).toMatchObject({
    rows: [{ noradId: 44909 }],
    skipped: 0,
  });
});

test("a bad row is skipped and counted", () => {
  expect(parseRecords({ downlink_low: 1e30 }, {})).toMatchObject({
    rows: [{ id: "abc123" }],
    skipped: 1,
  });
});

test("a list that is mostly unreadable is refused", () => {
  expect(() => parseRecords({ status: 1 }, { status: 2 }, {})).toThrow("2 unreadable");
});

test("names are split at commas, semicolons and line ends", () => {
  expect(parseNames("Fox-1B", "AO-91,  RadFxSat; One\r\nTwo")).toEqual([
    "Fox-1B",
    "AO-91",
    "RadFxSat",
    "One",
    "Two",
  ]);
});

test("stop-gaps and designators are not names", () => {
  expect(parseNames("Unknown Satellite", "OBJECT B, 2017-073E, AO-91")).toEqual(["AO-91"]);
});

test("a satellite with no main name keeps its others", () => {
  expect(parseNames(null, "AO-91")).toEqual(["AO-91"]);
});
