import { afterAll, afterEach, expect, test } from "vitest";

import { FEED_FAULTS, withShortTimeout } from "@skyglint/tests/support/feed-faults";
import { startOwnServer } from "@skyglint/tests/support/own-server";
import { startTestServer } from "@skyglint/tests/support/server";

const JOBS = ["catalog", "transmitters"];
const FAULTS = [...FEED_FAULTS, ["sends an empty list", { body: "[]" }]];

const server = await startTestServer({ jobs: JOBS, changeFeeds: withShortTimeout });
afterEach(() => server.feeds.reset());
afterAll(() => server.stop());

async function listTransmitters(noradId, { api } = server) {
  return (await api.get(`/objects/${noradId}/transmitters`)).body.transmitters;
}

test("a repeater has one frequency each way", async () => {
  expect(await listTransmitters(27607)).toEqual([
    {
      id: "sample27607x0",
      noradId: 27607,
      description: "Voice repeater, tone 67.0 Hz",
      downlinkHz: 436_795_000,
      downlinkHighHz: null,
      uplinkHz: 145_850_000,
      uplinkHighHz: null,
      mode: "FM",
      uplinkMode: null,
      invert: false,
      baud: null,
      status: "active",
      unconfirmed: false,
    },
  ]);
});

test("an inverting transponder has both bands and both modes", async () => {
  expect((await listTransmitters(44909)).at(-1)).toMatchObject({
    downlinkHz: 435_610_000,
    downlinkHighHz: 435_670_000,
    uplinkHz: 145_935_000,
    uplinkHighHz: 145_995_000,
    mode: "USB",
    uplinkMode: "LSB",
    invert: true,
  });
});

test("frequencies above 2³¹ arrive whole, as numbers, in rising order", async () => {
  const frequencies = (await listTransmitters(43700)).map(({ downlinkHz }) => downlinkHz);
  expect(frequencies).toEqual([10_489_500_000, 10_489_750_000, 10_491_000_000]);
});

test("twin transmitters are both listed, the active one first", async () => {
  const twins = (await listTransmitters(25544)).filter((row) => row.description === "Crew voice");
  expect(twins.map(({ status }) => status)).toEqual(["active", "inactive"]);
});

test("an object with no transmitters has an empty list", async () => {
  expect(await listTransmitters(20580)).toEqual([]);
});

test.each([
  ["999999999", 404],
  ["99999999999", 400],
  ["iss", 400],
])("the object %s is refused with %i", async (id, status) => {
  expect(await server.api.get(`/objects/${id}/transmitters`)).toMatchObject({ status });
});

test("before the first import, no list is said to be empty", async () => {
  const fresh = await startOwnServer({ jobs: ["catalog"] });
  for (const path of ["/objects/25544/transmitters", "/transmitters"]) {
    expect(await fresh.api.get(path)).toMatchObject({ status: 503, body: { code: "unavailable" } });
  }
});

test("one request gives the FM, linear and weather satellites, under their amateur names", async () => {
  const { satellites } = (await server.api.get("/transmitters")).body;
  expect(satellites.map(({ name }) => name).join()).toBe(
    "AO-7,ISS,SO-50,AO-73,AO-91,QO-100,RS-44,Meteor-M2-3",
  );
  expect(satellites[1].transmitters).toEqual(await listTransmitters(25544));
});

test("that list may be cached, and is not sent again while it is unchanged", async () => {
  const { headers } = await fetch(`${server.url}/transmitters`);
  const again = await fetch(`${server.url}/transmitters`, {
    headers: { "If-None-Match": headers.get("ETag") },
  });
  expect(headers.get("Cache-Control")).toBe("public, max-age=3600");
  expect(again.status).toBe(304);
});

test("a transmitter that SatNOGS gives to another object moves there", async () => {
  const own = await startOwnServer({ jobs: JOBS });
  const moved = { uuid: "sample27607x0", norad_cat_id: 20580, description: "", status: "active" };
  own.feeds.script({ path: "/satnogs/transmitters", body: JSON.stringify([moved]) });
  await own.runJob("transmitters");
  expect(await listTransmitters(27607, own)).toEqual([]);
  expect(await listTransmitters(20580, own)).toMatchObject([{ id: "sample27607x0" }]);
});

test("the transmitter of an object that has come down is inactive", async () => {
  const own = await startOwnServer({ jobs: JOBS });
  const listed = { uuid: "fallen", norad_cat_id: 12529, description: "Beacon", status: "active" };
  own.feeds.script({ path: "/satnogs/transmitters", body: JSON.stringify([listed]) });
  await own.runJob("transmitters");
  expect(await listTransmitters(12529, own)).toMatchObject([{ status: "inactive" }]);
});

test.each(FAULTS)("transmitters outlast a feed that %s", async (_, fault) => {
  server.feeds.script({ path: "/satnogs/transmitters", ...fault });
  expect(await server.runJob("transmitters")).toBe("failed");
  expect(await listTransmitters(25544)).toHaveLength(5);
});

test.each(FAULTS)("names outlast a feed that %s", async (_, fault) => {
  server.feeds.script({ path: "/satnogs/satellites", ...fault });
  expect(await server.runJob("transmitters")).toBe("failed");
  expect((await server.api.get("/objects/43017")).body.otherNames).toContain("AO-91");
});
