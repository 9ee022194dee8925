import { afterAll, expect, test } from "vitest";

import { formatLaunchLog } from "@skyglint/dev/feeds/gcat";
import { createSampleCatalog } from "@skyglint/dev/sample/catalog";
import { TEST_NOW } from "@skyglint/tests/support/now";
import { startTestServer } from "@skyglint/tests/support/server";

function createObject(noradId, name, intlDesignator, changes = {}) {
  const usual = { type: "payload", owner: "US", active: true, bright: false, hostId: null };
  const dates = { launchDate: "2021-01-24", launchSite: "AFETR", decayDate: null };
  return { noradId, name, intlDesignator, ...usual, ...dates, elements: null, ...changes };
}

function createLaunch(tag, time, vehicle, siteCode, noradIds = [undefined]) {
  const payloads = noradIds.map((noradId) => ({ name: "Lark", noradId }));
  return { tag, date: new Date(time), vehicle, siteCode, payloads };
}

const server = await startTestServer({
  catalog: [
    ...createSampleCatalog(new Date(TEST_NOW), "small"),
    createObject(80001, "FALCON 9 DEB", "2021-906C", { type: "debris" }),
    createObject(80002, "LARK 1", "2021-906A"),
    createObject(80003, "LARK 2", "2021-906B", { decayDate: "2024-05-01" }),
    createObject(80004, "RELEASED CUBESAT", "1998-067XY"),
  ],
  jobs: ["catalog"],
});
afterAll(() => server.stop());

server.feeds.script({
  path: "/gcat/derived",
  body: formatLaunchLog([
    createLaunch("1998-067", "1998-11-20T06:40:00Z", "Proton-K", "TYMSC", [25544]),
    createLaunch("2021-905", "2021-01-23T23:59:59Z", "Chang Zheng 3B", "XICLF"),
    createLaunch("2021-906", "2021-01-24T00:00:00Z", "Falcon 9", "AFETR", [80002, 80003]),
    createLaunch("2021-907", "2021-01-25T23:59:59Z", "Soyuz-2-1A", "TYMSC", [80004]),
    createLaunch("2021-908", "2021-01-26T00:00:00Z", "H3-22S", "TANSC"),
  ]),
});
await server.runJob("past-launches");

async function search(query) {
  const { body } = await server.api.get(`/launches?${new URLSearchParams(query)}`);
  return body.launches.map(({ id }) => id);
}

test("a day's launch comes with all of its objects", async () => {
  const { body } = await server.api.get("/launches?from=2021-01-24&to=2021-01-24");
  expect(body.launches).toMatchObject([
    { designatorPrefix: "2021-906", vehicle: "Falcon 9", objectIds: [80001, 80002, 80003] },
  ]);
});

test("a range is of whole UTC days, with both ends included", async () => {
  expect(await search({ from: "2021-01-24", to: "2021-01-25" })).toEqual(["2021-907", "2021-906"]);
});

test.each([
  [{ vehicle: "falcon 9" }, ["2021-906"]],
  [{ vehicle: " FALCON9 " }, ["2021-906"]],
  [{ vehicle: "long march" }, ["2021-905"]],
  [{ vehicle: "chang zheng 3" }, ["2021-905"]],
  [{ vehicle: "CZ-3B" }, ["2021-905"]],
  [{ vehicle: "soyuz 2.1a" }, ["2021-907"]],
  [{ vehicle: "h3" }, ["2021-908"]],
  [{ site: "Baïkonur Cosmodrome" }, ["2021-907", "1998-067"]],
  [{ site: "cape canaveral" }, ["2021-906"]],
  [{ designator: "1998-067a" }, ["1998-067"]],
  [{ designator: "98067A" }, ["1998-067"]],
  [{ designator: "1998" }, ["1998-067"]],
  [{ site: "baikonur", vehicle: "proton" }, ["1998-067"]],
  [{ vehicle: "%" }, []],
  [{ site: "b_ikonur" }, []],
])("the search %j finds %j", async (query, ids) => {
  expect(await search(query)).toEqual(ids);
});

test("empty fields do not narrow a search", async () => {
  expect(await search({ from: "", to: "", vehicle: "", site: " ", designator: "" })).toHaveLength(
    5,
  );
});

test("results are paged", async () => {
  expect((await server.api.get("/launches?limit=2&offset=2")).body).toMatchObject({
    launches: [{ id: "2021-906" }, { id: "2021-905" }],
    total: 5,
    nextOffset: 4,
  });
});

test.each([
  ["from=2021-02-30", "Write a real day"],
  ["from=0000-01-01", "Write a real day"],
  ["from=2021-01-25&to=2021-01-24", "The last day is before the first."],
  ["designator=iss", "Write a designator such as"],
  ["site=%00", "Leave out control characters."],
])("the search %s is refused with its cause", async (query, cause) => {
  expect(await server.api.get(`/launches?${query}`)).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining(cause) },
  });
});

test("a launch lists its objects, payloads first and decayed ones too", async () => {
  expect((await server.api.get("/launches/2021-906")).body.objects).toMatchObject([
    { name: "LARK 1", type: "payload", decayed: false },
    { name: "LARK 2", type: "payload", decayed: true },
    { name: "FALCON 9 DEB", type: "debris", decayed: false },
  ]);
});

test("a launch's objects are paged", async () => {
  const { body } = await server.api.get("/launches/2021-906?limit=1&offset=1");
  expect(body).toMatchObject({ objects: [{ noradId: 80003 }], nextOffset: 2 });
});

test("a satellite released from the station belongs to the launch that carried it", async () => {
  expect((await server.api.get("/objects/80004")).body.launchId).toBe("2021-907");
  expect((await server.api.get("/launches/1998-067")).body.objectIds).toEqual([25544]);
});

test("a released satellite's designator finds the launch that carried it", async () => {
  expect(await search({ designator: "1998-067XY" })).toEqual(["2021-907"]);
});

test("an unknown launch is not found", async () => {
  expect((await server.api.get("/launches/1900-001")).status).toBe(404);
});
