import { expect, test } from "vitest";

import { parseAircraft } from "../src/aircraft";

const REPORT = {
  hex: "4ca7b5",
  flight: "RYR12   ",
  lat: 52.1,
  lon: 4.3,
  alt_baro: 34_000,
  alt_geom: 35_000,
  gs: 450,
  track: 270,
  true_heading: 265,
  seen_pos: 2.5,
};

function parseReports(...changes) {
  const ac = changes.map((change) => ({ ...REPORT, ...change }));
  return parseAircraft(JSON.stringify({ ac, now: Date.parse("2027-01-02T12:00:00Z") }));
}

test("a report is given in metres, and dated by its last position", () => {
  expect(parseReports({}).rows).toEqual([
    {
      icao24: "4ca7b5",
      callsign: "RYR12",
      lat: 52.1,
      lon: 4.3,
      altM: 10_668,
      headingDeg: 270,
      groundSpeedMS: 231.5,
      seenAt: "2027-01-02T11:59:57.500Z",
    },
  ]);
});

test.each([
  ["no geometric altitude uses the barometric one", { alt_geom: undefined }, { altM: 10_363 }],
  ["no track uses the true heading", { track: undefined }, { headingDeg: 265 }],
  ["a track due north keeps it", { track: 0 }, { headingDeg: 0, groundSpeedMS: 231.5 }],
  ["no heading stands still", { track: undefined, true_heading: undefined }, { groundSpeedMS: 0 }],
  ["null headings stands still", { track: null, true_heading: null }, { groundSpeedMS: 0 }],
  ["a blank callsign has none", { flight: "        " }, { callsign: null }],
  ["a made-up address keeps its mark", { hex: "~2B01AF" }, { icao24: "~2b01af" }],
])("a report with %s", (_, change, expected) => {
  expect(parseReports(change).rows).toMatchObject([expected]);
});

test.each(["flight", "alt_baro", "alt_geom", "gs", "track", "true_heading"])(
  "a null %s is read as if it were left out",
  (field) => {
    const { rows } = parseReports({ [field]: null }, { [field]: undefined });
    expect(rows[0]).toEqual(rows[1]);
  },
);

test("a parked aircraft is left out even if it has a geometric altitude", () => {
  expect(parseReports({ alt_baro: "ground", alt_geom: 150 })).toEqual({ rows: [], skipped: 0 });
});

test.each([{ lat: undefined }, { lat: 91 }, { seen_pos: 1e300 }, { hex: "\0" }])(
  "a report with %o is skipped and counted",
  (change) => {
    expect(parseReports(change, {})).toMatchObject({ rows: [{ icao24: "4ca7b5" }], skipped: 1 });
  },
);

test.each(["", "<html>", "{}", '{"ac":[],"now":1e300}'])("the reply %j is refused", (text) => {
  expect(() => parseAircraft(text)).toThrow();
});
