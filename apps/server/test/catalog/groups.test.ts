import { uniqBy } from "es-toolkit";
import { afterAll, expect, test } from "vitest";

import { GROUP_IDS } from "@skyglint/api/catalog/groups";
import { createSampleCatalog } from "@skyglint/dev/sample/catalog";
import { TEST_NOW } from "@skyglint/tests/support/now";
import { startTestServer } from "@skyglint/tests/support/server";

import { HUBBLE, SO_50, SOYUZ, startWithObjects } from "../support/catalog";

const JOBS = ["catalog", "transmitters", "object-facts"];

// One object of each family keeps the import short.
const server = await startTestServer({
  jobs: JOBS,
  catalog: uniqBy(
    createSampleCatalog(new Date(TEST_NOW), "full").filter(({ elements }) => elements),
    ({ name }) => name.replace(/\d{3,}/, ""),
  ),
});
afterAll(() => server.stop());

async function readGroups(noradId, { api } = server) {
  return (await api.get(`/objects/${noradId}`)).body.groups;
}

test("the sample catalog fills every group", async () => {
  const { objects } = (await server.api.get("/catalog")).body;
  expect(new Set(objects.groups.flat())).toEqual(new Set(GROUP_IDS));
});

test.each([
  ["the ISS", 25544, ["stations", "brightest", "amateur_fm"]],
  ["a docked Soyuz", 100057, ["stations"]],
  ["GOES 18", 51850, ["weather", "geostationary"]],
  ["QO-100", 43700, ["geostationary", "amateur_linear"]],
  ["Aqua, whose purpose only GCAT knows,", 27424, ["brightest", "science"]],
  ["IO-117, which relays only data,", 53109, []],
])("%s (%i) is in %j", async (_, noradId, groups) => {
  expect(await readGroups(noradId)).toEqual(groups);
});

test("new objects reach phones in their groups, though GCAT lacks them", async () => {
  const own = await startWithObjects([SO_50]);
  const { cursor } = await own.read("/catalog");

  await own.reimport([
    SO_50,
    { ...SO_50, noradId: 102001, name: "STARLINK-38600" },
    { ...SO_50, noradId: 102002, name: "QIANFAN 17 OBJECT A" },
    { ...SO_50, noradId: 102003, name: "ICEYE-X90" },
    { ...SO_50, noradId: 102004, name: "IRIDIUM 33 DEB", type: "debris" },
  ]);

  const { objects } = await own.read(`/catalog?since=${cursor}`);
  expect(objects.groups).toEqual([
    ["starlink"],
    ["qianfan"],
    ["earth_imaging"],
    ["iridium_cosmos_debris"],
  ]);
});

test("neither a satellite nor the servicing craft docked to it is a station", async () => {
  const own = await startWithObjects([
    { ...SO_50, noradId: 28358, name: "INTELSAT 10-02" },
    { ...SOYUZ, noradId: 46113, name: "MEV-2", hostId: 28358 },
  ]);
  expect((await own.read("/catalog")).objects.groups).toEqual([[], []]);
});

test("the amateur groups follow SatNOGS at its next import", async () => {
  const own = await startWithObjects([HUBBLE, SO_50], { jobs: ["catalog", "transmitters"] });
  expect(await readGroups(SO_50.noradId, own)).toEqual(["amateur_fm"]);
  const relay = { mode: "FM", uplink_low: 145_850_000, downlink_low: 436_795_000 };
  const band = { uplink_high: 145_870_000, downlink_high: 436_815_000 };
  const body = JSON.stringify([
    { ...relay, uuid: "a", norad_cat_id: SO_50.noradId, status: "inactive" },
    { ...relay, ...band, uuid: "b", norad_cat_id: HUBBLE.noradId, status: "active" },
  ]);

  own.feeds.script({ path: "/satnogs/transmitters", body });
  await own.runJob("transmitters");

  expect(await readGroups(SO_50.noradId, own)).toEqual([]);
  expect(await readGroups(HUBBLE.noradId, own)).toEqual(["brightest", "science", "amateur_linear"]);
});
