import { expect, test } from "vitest";

import { parseElements } from "../src/celestrak/elements";
import { parseSatcat } from "../src/celestrak/satcat";
import { parseApproaches } from "../src/celestrak/socrates";

const ELEMENTS = {
  OBJECT_NAME: "EXAMPLESAT",
  EPOCH: "2027-01-01T09:46:59.938000",
  MEAN_MOTION: "15.5",
  ECCENTRICITY: ".0006358",
  INCLINATION: "51.6",
  RA_OF_ASC_NODE: "38.9",
  ARG_OF_PERICENTER: "190.6",
  MEAN_ANOMALY: "169.4",
  NORAD_CAT_ID: "70001",
  BSTAR: "-.43661E-3",
  MEAN_MOTION_DOT: ".354E-5",
  MEAN_MOTION_DDOT: "0",
};

const ENTRY = {
  OBJECT_NAME: "EXAMPLESAT",
  OBJECT_ID: "2020-001A",
  NORAD_CAT_ID: "70001",
  OBJECT_TYPE: "PAY",
  OPS_STATUS_CODE: "+",
  OWNER: "NETH",
  LAUNCH_DATE: "2020-01-07",
  LAUNCH_SITE: "FRGUI",
  DECAY_DATE: "",
  RCS: "",
  ORBIT_CENTER: "EA",
  ORBIT_TYPE: "ORB",
};

const APPROACH = {
  NORAD_CAT_ID_1: "70001",
  NORAD_CAT_ID_2: "100002",
  TCA: "2027-01-05 08:23:25.215",
  TCA_RANGE: "0.500",
  TCA_RELATIVE_SPEED: "14.192",
  MAX_PROB: "9.456E-05",
  DILUTION: "0.012",
};

function toCsv(usual, ...changes) {
  const rows = changes.map((change) => Object.values({ ...usual, ...change }));
  return [Object.keys(usual), ...rows].map((cells) => `${cells.join(",")}\r\n`).join("");
}

async function readEntry(change) {
  return (await parseSatcat(toCsv(ENTRY, change))).rows[0];
}

async function readElements(change) {
  return (await parseElements(toCsv(ELEMENTS, change))).rows[0];
}

test("an epoch with no Z is read as UTC", async () => {
  expect((await readElements({})).epoch.toISOString()).toBe("2027-01-01T09:46:59.938Z");
});

test("numbers may drop their leading zero", async () => {
  expect(await readElements({})).toMatchObject({
    eccentricity: 0.0006358,
    bstar: -0.00043661,
    meanMotionDot: 0.00000354,
  });
});

test("a set with no rate of decay is kept, since SGP4 needs none", async () => {
  expect(await readElements({ MEAN_MOTION_DOT: "" })).toMatchObject({ meanMotionDot: 0 });
});

test.each([101_840, 799_500_001])("the catalog number %i is read", async (noradId) => {
  expect(await readElements({ NORAD_CAT_ID: noradId })).toMatchObject({ noradId });
});

test.each([
  ["LF line ends", (csv) => csv.replaceAll("\r", "")],
  ["a byte order mark", (csv) => `\uFEFF${csv}`],
  ["blank lines", (csv) => csv.replaceAll("\r\n", "\r\n\r\n")],
])("a file with %s reads the same", async (_, alter) => {
  const csv = toCsv(ENTRY, {});
  expect(await parseSatcat(alter(csv))).toEqual({ rows: [await readEntry({})], skipped: 0 });
});

test.each([
  ["an empty number", { INCLINATION: "" }],
  ["an infinite number", { BSTAR: "1e999" }],
  ["an open orbit", { ECCENTRICITY: "1.2" }],
  ["an impossible date", { EPOCH: "2027-02-30T00:00:00" }],
  ["the year 0", { EPOCH: "0000-01-01T00:00:00" }],
  ["a ten-digit catalog number", { NORAD_CAT_ID: "4000000000" }],
  ["a cell too many", { OBJECT_NAME: "A,B" }],
  ["a quote left open", { OBJECT_NAME: '"A' }],
])("a row with %s is skipped and counted", async (_, change) => {
  const { rows, skipped } = await parseElements(toCsv(ELEMENTS, change, { NORAD_CAT_ID: 2 }));
  expect([rows.map((row) => row.noradId), skipped]).toEqual([[2], 1]);
});

test("a file whose format has changed is refused, and the column is named", async () => {
  await expect(parseElements(toCsv(ELEMENTS, { EPOCH: "01/01/2027" }))).rejects.toThrow(
    "The reply has 0 usable rows and 1 unreadable ones. In the first, EPOCH: Invalid ISO datetime",
  );
});

test("a row that is cut inside a number is skipped", async () => {
  const cut = toCsv(ELEMENTS, { NORAD_CAT_ID: 2 }, {}).replace(/E-5,0\r\n$/, "");
  expect(await parseElements(cut)).toMatchObject({ rows: [{ noradId: 2 }], skipped: 1 });
});

test("the event loop is not blocked while a long file is read", async () => {
  let turns = 0;
  let next = setImmediate(function count() {
    turns += 1;
    next = setImmediate(count);
  });
  await parseSatcat(toCsv(ENTRY, ...Array.from({ length: 5000 })));
  clearImmediate(next);
  expect(turns).toBeGreaterThanOrEqual(5);
});

test("a quoted name keeps its comma", async () => {
  expect((await readEntry({ OBJECT_NAME: '"ONE, TWO"' })).name).toBe("ONE, TWO");
});

test("the type comes from its column and not from the name", async () => {
  expect((await readEntry({ OBJECT_NAME: "RS-44 & BREEZE-KM R/B" })).type).toBe("payload");
});

test("an object with no type is kept as unknown", async () => {
  expect((await readEntry({ OBJECT_TYPE: "" })).type).toBe("unknown");
});

test.each([
  ["+", true],
  ["P", true],
  ["B", true],
  ["S", true],
  ["X", true],
  ["-", false],
  ["D", false],
  ["", false],
])("the status '%s' makes active %s", async (code, active) => {
  expect(await readEntry({ OPS_STATUS_CODE: code })).toMatchObject({ active });
});

test.each([
  ["around the Earth", {}, { inOrbit: true, hostId: null }],
  ["docked", { ORBIT_CENTER: "25544" }, { inOrbit: true, hostId: 25544 }],
  ["around the Sun", { ORBIT_CENTER: "SU" }, { inOrbit: false, decayedAt: null }],
  [
    "down, though last docked",
    { ORBIT_CENTER: "25544", DECAY_DATE: "2021-03-04" },
    { inOrbit: false, hostId: null, decayedAt: new Date("2021-03-04T00:00:00Z") },
  ],
])("the catalog tells that an object is %s", async (_, change, expected) => {
  expect(await readEntry(change)).toMatchObject(expected);
});

test("a close approach is read with its time in UTC", async () => {
  expect((await parseApproaches(toCsv(APPROACH, {}))).rows).toEqual([
    {
      primaryId: 70001,
      secondaryId: 100002,
      tca: new Date("2027-01-05T08:23:25.215Z"),
      missKm: 0.5,
      relativeSpeedKmS: 14.192,
      probability: 0.00009456,
    },
  ]);
});

test.each([
  ["the range that was asked for", 2_000_000],
  ["the whole file", Infinity],
])("of %s, the whole lines in the first 2 MB are read", async (_, bytes) => {
  const [header, line] = toCsv(APPROACH, {}).split(/(?<=\n)/);
  const { rows, skipped } = await parseApproaches((header + line.repeat(35_000)).slice(0, bytes));
  expect([rows.length, skipped]).toEqual([
    Math.floor((2_000_000 - header.length) / line.length),
    0,
  ]);
});
