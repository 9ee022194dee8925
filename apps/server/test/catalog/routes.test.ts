import { randomUUID } from "node:crypto";

import { afterAll, expect, test } from "vitest";

import { CatalogReply, ElementsReply } from "@skyglint/api/catalog/catalog";
import { SpaceObject } from "@skyglint/api/catalog/objects";
import { replaceOtherNames } from "@skyglint/core/catalog/names";
import { createSnapshotCache, getElementsSnapshot } from "@skyglint/core/catalog/snapshots";
import { createHttpClient } from "@skyglint/tests/support/http";
import { startTestServer } from "@skyglint/tests/support/server";

import { HUBBLE, ISS, SO_50, SOYUZ, startWithObjects, withElements } from "../support/catalog";

const DECAYED = { ...HUBBLE, decayDate: "2026-12-24" };
const MOVED_ISS = withElements(ISS, { epochMs: Date.parse("2027-01-02") });

const shared = await startTestServer({
  catalog: [SOYUZ, DECAYED, ISS, { ...SO_50, elements: null }],
  jobs: ["catalog"],
});
afterAll(() => shared.stop());

function getWith(headers, path, server = shared) {
  return createHttpClient(server.url, headers).get(path);
}

async function readElementsTag(server) {
  return (await server.api.get("/elements")).headers.get("ETag");
}

test("the catalog has a column for each field of the objects in orbit", async () => {
  expect((await shared.api.get("/catalog")).body.objects).toMatchObject({
    noradId: [25544, 27607, 100057],
    name: ["ISS (ZARYA)", "SAUDISAT 1C (SO-50)", "SOYUZ-MS 29"],
    otherNames: [[], [], []],
    intlDesignator: ["1998-067A", "2002-058C", "2026-162A"],
    type: ["payload", "payload", "payload"],
    owner: ["ISS", "SAUD", "CIS"],
    active: [true, true, true],
    addedAtMs: ["1998-11-20", "2002-12-20", "2026-07-14"].map(Date.parse),
    launchDate: ["1998-11-20", "2002-12-20", "2026-07-14"],
    hostId: [null, null, 25544],
    bright: [true, false, false],
    rcsM2: [400, 0.1, null],
  });
});

test("the catalog says of an object what its own route says", async () => {
  const { objects, summaries } = (await shared.api.get("/catalog")).body;
  expect((await shared.api.get("/objects/27607")).body).toMatchObject({
    displayName: objects.displayName[1],
    shortName: objects.shortName[1],
    summary: summaries[objects.summaryIndex[1]],
    groups: objects.groups[1],
    standardMagnitude: objects.standardMagnitude[1],
  });
});

test("a summary that objects share is sent once", async () => {
  const fragment = { ...SO_50, name: "SL-16 DEB", type: "debris" };
  const server = await startWithObjects(
    [900001, 900002].map((noradId) => ({ ...fragment, noradId })),
  );
  const { objects, summaries } = await server.read("/catalog");
  expect([summaries.length, objects.summaryIndex]).toEqual([1, [0, 0]]);
});

test("the elements arrive as they were published", async () => {
  const server = await startWithObjects([ISS]);
  expect((await server.read("/elements")).elements).toEqual({
    noradId: [25544],
    epochMs: [Date.parse("2027-01-01T09:46:59.938Z")],
    meanMotion: [15.50093012],
    eccentricity: [0.0006358],
    inclination: [51.6329],
    raan: [38.9552],
    argPerigee: [190.6818],
    meanAnomaly: [169.4037],
    bstar: [0.00012103],
  });
});

test("an object that decays leaves the elements", async () => {
  const server = await startWithObjects([HUBBLE, ISS]);
  await server.reimport([DECAYED, ISS]);
  expect((await server.read("/elements")).elements.noradId).toEqual([25544]);
});

test.each([
  ["/catalog", CatalogReply],
  ["/elements", ElementsReply],
  ["/objects/25544", SpaceObject],
])("%s holds what its contract says and no more", async (path, schema) => {
  const { body } = await shared.api.get(path);
  expect(schema.parse(body)).toEqual(body);
});

test.each(["/catalog", "/elements"])("before the first import %s says to wait", async (path) => {
  const server = await startWithObjects([], { jobs: [] });
  expect(await server.api.get(path)).toMatchObject({
    status: 503,
    body: { message: "The server is still fetching the catalog. Try again in a minute." },
  });
});

test("a delta holds what was added, changed and removed, and nothing else", async () => {
  const server = await startWithObjects([HUBBLE, ISS, SO_50]);
  const { cursor } = await server.read("/catalog");
  await server.reimport([DECAYED, ISS, SO_50]);
  await server.reimport([DECAYED, MOVED_ISS, { ...SO_50, name: "RENAMED" }, SOYUZ]);
  expect(await server.read(`/catalog?since=${cursor}`)).toMatchObject({
    replacement: false,
    objects: { name: ["RENAMED", "SOYUZ-MS 29"] },
    removedIds: [20580],
  });
});

test("the delta since the latest cursor is empty", async () => {
  const { cursor } = (await shared.api.get("/catalog")).body;
  expect((await shared.api.get(`/catalog?since=${cursor}`)).body).toMatchObject({
    cursor,
    replacement: false,
    objects: { noradId: [] },
    removedIds: [],
  });
});

test.each([
  ["another database's", randomUUID()],
  ["an empty", ""],
  ["a nonsense", "2027-01-01"],
])("%s cursor gets the whole catalog as a replacement", async (_, cursor) => {
  expect((await shared.api.get(`/catalog?since=${cursor}`)).body).toMatchObject({
    replacement: true,
    objects: { noradId: [25544, 27607, 100057] },
  });
});

test("other names from each source are merged, without repeats", async () => {
  const server = await startWithObjects([HUBBLE]);
  await replaceOtherNames(server.context, "satnogs", new Map([[20580, ["hst", "Hubble"]]]));
  await replaceOtherNames(server.context, "wikipedia", new Map([[20580, ["HUBBLE", 'The "Eye"']]]));
  expect((await server.read("/catalog")).objects.otherNames).toEqual([["Hubble", 'The "Eye"']]);
});

test("a delta holds only the objects whose other names changed", async () => {
  const server = await startWithObjects([HUBBLE, ISS, SO_50]);
  await replaceOtherNames(
    server.context,
    "satnogs",
    new Map([
      [20580, ["Hubble"]],
      [25544, ["Alpha"]],
    ]),
  );
  const { cursor } = await server.read("/catalog");
  await replaceOtherNames(
    server.context,
    "satnogs",
    new Map([
      [20580, ["Hubble"]],
      [27607, ["SO-50"]],
    ]),
  );
  await server.reimport([HUBBLE, ISS, SO_50]);
  expect((await server.read(`/catalog?since=${cursor}`)).objects).toMatchObject({
    noradId: [25544, 27607],
    otherNames: [[], ["SO-50"]],
  });
});

test("elements that an import left unchanged are not sent again", async () => {
  const server = await startWithObjects([ISS]);
  const headers = { "If-None-Match": await readElementsTag(server) };
  await server.reimport([ISS]);
  expect(await getWith(headers, "/elements", server)).toMatchObject({ status: 304, body: "" });
});

test("an instance serves what another imported", async () => {
  const importer = await startWithObjects([ISS]);
  const other = await startWithObjects([], { databaseUrl: importer.databaseUrl, jobs: [] });
  const headers = { "If-None-Match": await readElementsTag(other) };
  await other.read("/catalog");
  await importer.reimport([ISS, SO_50]);
  expect((await other.read("/catalog")).objects.noradId).toEqual([25544, 27607]);
  expect((await getWith(headers, "/elements", other)).body.elements.noradId).toEqual([
    25544, 27607,
  ]);
});

test("one instance honours the ETag of another", async () => {
  const other = await startWithObjects([], { databaseUrl: shared.databaseUrl, jobs: [] });
  const headers = { "If-None-Match": await readElementsTag(shared) };
  expect((await getWith(headers, "/elements", other)).status).toBe(304);
});

test("requests share one build of a reply", async () => {
  const cache = createSnapshotCache();
  const take = () => getElementsSnapshot(shared.context, cache);
  const together = await Promise.all([take(), take()]);
  expect(new Set([...together, await take()]).size).toBe(1);
});

test.each([
  ["gzip, deflate, br", "gzip"],
  ["identity", null],
])("a client that accepts %s gets the encoding %s", async (accepted, encoding) => {
  const { headers, body } = await getWith({ "Accept-Encoding": accepted }, "/elements");
  expect([headers.get("Content-Encoding"), body.elements.noradId]).toEqual([
    encoding,
    [25544, 100057],
  ]);
});

test("an object with six digits opens, with its elements", async () => {
  expect((await shared.api.get("/objects/100057")).body).toMatchObject({
    name: "SOYUZ-MS 29",
    hostId: 25544,
    elements: { noradId: 100057, inclination: 51.6329 },
  });
});

test("a decayed object still opens, without elements", async () => {
  expect((await shared.api.get("/objects/20580")).body).toMatchObject({
    name: "HST",
    inOrbit: false,
    decayedAt: "2026-12-24T00:00:00.000Z",
    elements: null,
  });
});

test.each([
  ["/objects/7", 404],
  ["/objects/99999999999", 400],
  ["/catalog?since=%00", 400],
])("%s is refused with %i", async (path, status) => {
  expect((await shared.api.get(path)).status).toBe(status);
});
