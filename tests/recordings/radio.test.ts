import { afterAll, expect, test } from "vitest";

import { formatMegahertz } from "@/lib/radio/format";
import { countLeading, rankTransmitters } from "@/lib/radio/ranking";
import { formatTone } from "@/lib/radio/tones";
import { findModelUrl } from "@skyglint/core/catalog/models";
import { readRecording } from "@skyglint/dev/feeds/source";
import { parseSatelliteNames, parseTransmitters } from "@skyglint/feeds/satnogs";
import { parseWikidataItems } from "@skyglint/feeds/wikimedia/wikidata";
import { parseSummary } from "@skyglint/feeds/wikimedia/wikipedia";

import { startTestServer } from "../support/server";
import { RECORDINGS } from "./folders";

const server = await startTestServer({
  recordings: RECORDINGS,
  jobs: ["catalog", "transmitters", "descriptions"],
});
afterAll(() => server.stop());

const { objects } = (await server.api.get("/catalog")).body;
const { satellites } = (await server.api.get("/transmitters")).body;

function read(path) {
  return readRecording({ folder: RECORDINGS }, path);
}

async function listTransmitters(noradId) {
  return (await server.api.get(`/objects/${noradId}/transmitters`)).body.transmitters;
}

test.each([
  [25544, 50],
  [43700, 23],
])("object %i has %i transmitters", async (noradId, count) => {
  expect(await listTransmitters(noradId)).toHaveLength(count);
});

test("UPSat, which came down in 2018, has no active transmitter", async () => {
  const statuses = (await listTransmitters(42716)).map(({ status }) => status);
  expect(new Set(statuses)).toEqual(new Set(["inactive"]));
});

test("QO-100's 10 GHz frequencies arrive as they were recorded", async () => {
  const recorded = JSON.parse(await read("satnogs/transmitters.json"))
    .filter((record) => record.norad_cat_id === 43700)
    .map((record) => record.downlink_low);
  const served = (await listTransmitters(43700)).map(({ downlinkHz }) => downlinkHz);
  expect(served).toContain(10_489_503_000);
  expect(served.sort()).toEqual(recorded.sort());
});

test("AO-7's beacons are where they have been measured", async () => {
  expect((await listTransmitters(7530)).map(({ downlinkHz }) => downlinkHz)).toEqual(
    expect.arrayContaining([435_106_000, 145_973_000]),
  );
});

test.each([
  ["ISS", /Voice Repeater/, "437.800 145.825 145.800 145.800 145.800"],
  ["SO-50", /FM Voice/, "436.793 149.025"],
  ["AO-91", /FM Voice/, "145.960 145.960"],
  ["RS-44", /Transponder/, "435.610 435.605"],
  ["AO-7", /\(B\) Lin/, "145.925 29.400 145.973 435.106 29.502"],
  ["Meteor-M2-4", /LRPT.*72 kbps/, "137.900 137.100 137.9125 1700.000 1705.000"],
  ["QO-100", /SSB Only/, "10489.650 10489.755 10489.850 10489.505 10489.540"],
])("%s leads with %s", (name, description, downlinks) => {
  const ranked = rankTransmitters(satellites.find((each) => each.name === name).transmitters);
  const leading = ranked.slice(0, countLeading(ranked));
  expect(ranked[0].description).toMatch(description);
  expect(leading.map(({ downlinkHz }) => formatMegahertz(downlinkHz)).join(" ")).toBe(downlinks);
});

test("dead satellites are not among those to work, though SatNOGS calls them active", () => {
  const names = satellites.map(({ name }) => name);
  expect(names).toEqual(expect.arrayContaining(["FO-29", "PO-101", "TO-108", "RS95S"]));
  expect(names.join()).not.toMatch(/NOAA|Metop-A|VO-96/i);
});

test("every recorded tone is read, and no other figure is taken for one", async () => {
  const tones = JSON.parse(await read("satnogs/transmitters.json"))
    .map(({ description, uplink_low }) => [
      description,
      formatTone({ description, uplinkHz: uplink_low }),
    ])
    .filter(([description, tone]) => tone !== null || /CTCSS|\bPL\b|\btone\b/i.test(description));
  expect(Object.fromEntries(tones)).toEqual({
    "Mode V/U FM - Voice Repeater CTCSS 67.0 Hz": "67.0 Hz",
    "Mode V/U FM Voice CTCSS 67.0 Hz": "67.0 Hz",
    "MODE U/V FM VOICE CTCSS 67.0Hz": "67.0 Hz",
    "MODE L/V VOICE CTCSS 67.0Hz": "67.0 Hz",
    "U/V FM CTCSS 67.0Hz": "67.0 Hz",
    "V/U FM Transponder CTCSS 67.0 Hz": "67.0 Hz",
    "V/U FM Transponder (67 Hz tone)": "67.0 Hz",
    "Mode V/U FM 67.0 PL": "67.0 Hz",
    "Mode V/U - FM Repeater (67 Hz)": "67.0 Hz",
    "Mode L/U - FM Repeater (67 Hz)": "67.0 Hz",
    "V/U FM Voice (PL 88.5Hz)": "88.5 Hz",
    "SSDV (PL 88.5Hz)": "88.5 Hz",
    "Mode U/V FM Voice (no CTCSS any longer)": "None",
    "Mode V/U FM Transponder no CTCSS": "None",
  });
});

test.each([
  ["satnogs/transmitters.json", parseTransmitters, 4875, 0],
  ["satnogs/satellites.json", parseSatelliteNames, 2509, 0],
  ["wikimedia/wikidata-excerpt.json", parseWikidataItems, 17, 1],
])("%s is read", async (path, parse, rowCount, skipped) => {
  const parsed = parse(await read(path));
  expect([parsed.rows.length, parsed.skipped]).toEqual([rowCount, skipped]);
});

test("the recorded Wikipedia summary is read", async () => {
  const summary = parseSummary(await read("wikimedia/wikipedia-summary.json"));
  expect(summary.articleUrl).toBe("https://en.wikipedia.org/wiki/Shillong");
});

test("a replay describes the ISS, and not the recorded city", async () => {
  await expect
    .poll(async () => (await server.api.get("/objects/25544")).body.description, {
      timeout: 20_000,
    })
    .toMatch(/^The International Space Station/);
});

test.each([
  ["AO-91", 43017],
  ["SO-50", 27607],
  ["RS-44", 44909],
  ["QO-100", 43700],
  ["ISS", 25544],
  ["Tiangong", 48274],
  ["Hubble Space Telescope", 20580],
])("the name %s reaches phones for object %i alone", (name, noradId) => {
  expect(objects.noradId.filter((_, row) => objects.otherNames[row].includes(name))).toEqual([
    noradId,
  ]);
});

test.each([
  ["STARLINK", "/models/starlink.glb"],
  ["NAVSTAR", "/models/gps.glb"],
])("every %s payload has its model, and nothing else does", (family, modelUrl) => {
  const all = objects.noradId.map((noradId, row) => ({
    noradId,
    name: objects.name[row],
    type: objects.type[row],
  }));
  const payloads = all.filter(({ name, type }) => name.includes(family) && type === "payload");
  expect(payloads.length).toBeGreaterThan(70);
  expect(all.filter((object) => findModelUrl(object) === modelUrl)).toEqual(payloads);
});
