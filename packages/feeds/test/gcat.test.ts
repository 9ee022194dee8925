import { expect, test } from "vitest";

import { parseLaunchLog } from "../src/gcat/launch-log";
import { parseSites } from "../src/gcat/sites";

const PAYLOAD = {
  Launch_Tag: "2020-014  ",
  Launch_Date: "2020 Mar  4 1928:34",
  Name: 'Lark "One"',
  PLName: "Lark FM1",
  JCAT: "S45001   ",
  LV_Type: "Falcon 9",
  Flight_ID: "-",
  Launch_Site: "CC",
  Launch_Code: "OS  ",
};

const SITE = {
  Site: "FJ",
  UCode: "FJ",
  ShortName: "Fjord",
  Name: "Fjord romhavn",
  Location: "Norge",
  Longitude: "   -15.6000 ",
  Latitude: "   69.1000 ",
  EName: "Fjord Spaceport",
};

async function readSite(change) {
  const line = Object.values({ ...SITE, ...change }).join("\t");
  return (await parseSites(`#${Object.keys(SITE).join("\t")}\n${line}`)).rows[0];
}

function formatLog(...changes) {
  const lines = changes.map((change) => Object.values({ ...PAYLOAD, ...change }).join("\t"));
  return [`#${Object.keys(PAYLOAD).join("\t")}`, "# Updated today", ...lines, ""].join("\n");
}

async function readLaunch(...changes) {
  return (await parseLaunchLog(formatLog(...changes))).rows[0];
}

test("a launch's payload lines make one launch", async () => {
  expect(await readLaunch({}, { JCAT: "S100002" }, { JCAT: "A09001" }, { JCAT: "-" })).toEqual({
    id: "2020-014",
    designatorPrefix: "2020-014",
    name: 'Lark "One" and 3 more',
    date: new Date("2020-03-04T19:28:34Z"),
    precision: "second",
    status: "success",
    vehicle: "Falcon 9",
    fullVehicle: "Falcon 9",
    siteCode: "CC",
    payloadIds: [45001, 100002],
  });
});

test.each([
  ["2020 Feb  5 0733", "2020-02-05T07:33:00Z", "minute"],
  ["2020 Jul 25", "2020-07-25T00:00:00Z", "day"],
  ["2020 Jul 25?", "2020-07-25T00:00:00Z", "day"],
  ["2020 Dec 26 0330?", "2020-12-26T03:30:00Z", "hour"],
  ["2020 Dec 27 1356:35?", "2020-12-27T13:56:35Z", "minute"],
])("the date %j is %s, good to the %s", async (text, iso, precision) => {
  expect(await readLaunch({ Launch_Date: text })).toMatchObject({ date: new Date(iso), precision });
});

test("a mistyped year gives way to the tag's", async () => {
  const { date } = await readLaunch({ Launch_Date: "2002 Mar  4" });
  expect(date).toEqual(new Date("2020-03-04T00:00:00Z"));
});

test.each([
  ["1957 ALP", "1957-001"],
  ["1961 MU", "1961-012"],
  ["1962 A EPS", "1962-029"],
  ["1962 B OME", "1962-072"],
])("the Greek tag %s is launch %s", async (tag, id) => {
  expect(await readLaunch({ Launch_Tag: tag })).toMatchObject({ id, designatorPrefix: id });
});

test("a launch that fell short of orbit has no designator", async () => {
  const launch = await readLaunch({ Launch_Tag: "2020-F01", Launch_Code: "OF" });
  expect(launch).toMatchObject({ id: "2020-F01", designatorPrefix: null, status: "failure" });
});

test("a failure that reached orbit is partial", async () => {
  expect((await readLaunch({ Launch_Code: "OF40" })).status).toBe("partial_failure");
});

test("a vehicle gets its English name", async () => {
  expect((await readLaunch({ LV_Type: "Chang Zheng 3B" })).vehicle).toBe("Long March 3B");
});

test.each([
  ["1-y ISZ", "Sputnik 1"],
  ["Explorer XIV", "Explorer 14"],
  ["Kosmos-9001", "Cosmos 9001"],
  ["[Kosmos]", "Cosmos"],
  ["Yaogan 90 hao 05 xing", "Yaogan 90-05"],
  ["Meridian-M No. 91L", "Meridian-M 91L"],
])("the launch of %j is called %s", async (Name, name) => {
  expect((await readLaunch({ Name })).name).toBe(name);
});

test.each([
  ["Starlink Group 90-21-01", "Starlink Group 90-21"],
  ["Xingwang Digui 07-01", "Guowang Group 7"],
  ["Cygnus NG-90", "Cygnus NG-90"],
])("a launch that carried %j is called %s, whatever rode along", async (PLName, name) => {
  expect((await readLaunch({ PLName }, {})).name).toBe(name);
});

test.each([
  ["057/B1045.2  F058", "Falcon 9"],
  ["054/B1046.1  F055", "Falcon 9 Block 5"],
])("the flight %j was a %s", async (Flight_ID, fullVehicle) => {
  expect((await readLaunch({ Flight_ID })).fullVehicle).toBe(fullVehicle);
});

test("an uncertain site is still that site", async () => {
  expect((await readLaunch({ Launch_Site: "TYSC?" })).siteCode).toBe("TYSC");
});

test.each([{ Launch_Date: "2020 Feb 30" }, { Launch_Date: "-" }, { Launch_Tag: "1960 XYZ" }])(
  "a line with %j is skipped and counted",
  async (change) => {
    const log = await parseLaunchLog(formatLog(change, {}));
    expect(log).toMatchObject({ rows: [{ id: "2020-014" }], skipped: 1 });
  },
);

test("CRLF line ends change nothing", async () => {
  const text = formatLog({});
  expect(await parseLaunchLog(text.replaceAll("\n", "\r\n"))).toEqual(await parseLaunchLog(text));
});

test("a site has its usual name, or else the table's", async () => {
  expect((await readSite({ UCode: "GIK-5" })).name).toBe("Baikonur Cosmodrome, Kazakhstan");
  expect((await readSite({})).name).toBe("Fjord Spaceport");
});

test("a site with no name goes by its code", async () => {
  expect((await readSite({ Name: "-", EName: "-" })).name).toBe("FJ");
});

test.each([
  [{}, { latDeg: 69.1, lonDeg: -15.6 }],
  [{ Longitude: "-", Latitude: "-" }, null],
])("a site with %j is at %j", async (change, coordinates) => {
  expect((await readSite(change)).coordinates).toEqual(coordinates);
});

test("a launch with no vehicle is kept", async () => {
  expect(await readLaunch({ LV_Type: "-" })).toMatchObject({ vehicle: "Unknown vehicle" });
});

test("a line with a stray tab is skipped, not read askew", async () => {
  const log = await parseLaunchLog(formatLog({ Name: "Lark\tTwo" }, { Name: "Wren" }));
  expect(log).toMatchObject({ rows: [{ name: "Wren", vehicle: "Falcon 9" }], skipped: 1 });
});

test("a table that has lost a column is refused, and the column is named", async () => {
  const renamed = formatLog({}).replace("LV_Type", "Vehicle");
  await expect(parseLaunchLog(renamed)).rejects.toThrow("In the first, LV_Type: ");
});
