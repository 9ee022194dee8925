import { expect, test } from "vitest";

import { formatObjects } from "@skyglint/dev/feeds/gcat";
import { startOwnServer } from "@skyglint/tests/support/own-server";

const SENTINEL = 40697;
const SOYUZ = 100057;

async function readObject(server, noradId) {
  return (await server.api.get(`/objects/${noradId}`)).body;
}

async function readSummaries(server, name) {
  const { objects, summaries } = (await server.api.get("/catalog")).body;
  return objects.summaryIndex
    .filter((_, row) => objects.name[row] === name)
    .map((i) => summaries[i]);
}

function scriptSentinel(server, facts) {
  const body = formatObjects([{ noradId: SENTINEL, type: "P", name: "Sentinel-2A", ...facts }]);
  server.feeds.script({ path: "/gcat/cat/satcat.tsv", body });
}

test.each([
  ["catalog", "object-facts"],
  ["object-facts", "catalog"],
])("after the jobs %s and %s, a satellite says what it is", async (...jobs) => {
  expect(await readObject(await startOwnServer({ jobs }), SENTINEL)).toMatchObject({
    name: "SENTINEL-2A",
    displayName: "Sentinel-2A",
    summary: "An imaging satellite run by the European Space Agency.",
    purpose: "Imaging",
    operator: "European Space Agency",
    massKg: 1140,
    spanM: 6,
  });
});

test("six-digit objects have their facts too", async () => {
  const server = await startOwnServer({ jobs: ["catalog", "object-facts"] });
  expect((await readObject(server, SOYUZ)).massKg).toBe(7200);
});

test("a stage names what it launched before GCAT's first import", async () => {
  const server = await startOwnServer({ jobs: ["catalog"] });
  expect(await readSummaries(server, "SL-4 R/B")).toContainEqual(
    expect.stringMatching(/^A spent stage of the rocket that launched Molniya 3-\d+ in \d{4}\.$/),
  );
});

test("the sample's objects keep their display names when GCAT's facts arrive", async () => {
  const server = await startOwnServer({ jobs: ["catalog"] });
  const before = (await server.api.get("/catalog")).body.objects.displayName;
  await server.runJob("object-facts");
  expect((await server.api.get("/catalog")).body.objects.displayName).toEqual(before);
});

test("an import that changes nothing leaves the next delta empty", async () => {
  const server = await startOwnServer({ jobs: ["catalog", "object-facts"] });
  const { cursor } = (await server.api.get("/catalog")).body;
  await server.runJob("object-facts");
  expect((await server.api.get(`/catalog?since=${cursor}`)).body.objects.noradId).toEqual([]);
});

test("GCAT's names are among the other names where they differ", async () => {
  const server = await startOwnServer({ jobs: ["catalog"] });
  scriptSentinel(server, { altNames: "Lookout 2A,Watchman?" });
  await server.runJob("object-facts");
  expect((await readObject(server, SENTINEL)).otherNames).toEqual(["Lookout 2A"]);
});

test("an object loses its facts when GCAT withdraws its identification", async () => {
  const server = await startOwnServer({ jobs: ["catalog", "object-facts"] });
  scriptSentinel(server, { isIdentified: false, massKg: 5 });
  await server.runJob("object-facts");
  expect((await readObject(server, SENTINEL)).massKg).toBeNull();
});

test.each(["/gcat/cat/satcat.tsv", "/gcat/cat/psatcat.tsv", "/gcat/tables/orgs.tsv"])(
  "a web page in place of %s fails the job and changes nothing",
  async (path) => {
    const server = await startOwnServer({ jobs: ["catalog", "object-facts"] });
    const before = await readObject(server, SENTINEL);
    server.feeds.script({ path, body: "<html>\n<p>Moved</p>\n</html>" });
    expect(await server.runJob("object-facts")).toBe("failed");
    expect(await readObject(server, SENTINEL)).toEqual(before);
  },
);

test("a missing table of six-digit objects does not cost the others their facts", async () => {
  const server = await startOwnServer({ jobs: ["catalog"] });
  server.feeds.script({ path: "/gcat/cat/satcat100k.tsv", status: 404 });
  expect(await server.runJob("object-facts")).toBe("failed");
  expect((await readObject(server, SENTINEL)).massKg).toBe(1140);
});
