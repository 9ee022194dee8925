import { range } from "es-toolkit";
import { afterAll, describe, expect, test } from "vitest";

import { DAY_MS, HOUR_MS } from "@skyglint/astro/time";
import { formatLibraryPage } from "@skyglint/dev/feeds/launch-library";
import { toLaunchId } from "@skyglint/dev/sample/launches/schedule";
import { claimFor } from "@skyglint/tests/support/check-ins";
import { createPlayer } from "@skyglint/tests/support/players";
import { startTestServer } from "@skyglint/tests/support/server";

import { ISS, startWithObjects } from "../support/catalog";
import { hoursOn, startWithPlayer } from "../support/notifications";

const SUPPLEMENTAL = "/celestrak/NORAD/elements/supplemental/sup-gp.php";
const TEMPORARY_IDS = range(799_500_001, 799_500_007);
const CATALOG_IDS = range(102_001, 102_007);

/** So low and so fast falling, as new Starlinks are, that they seem about to re-enter. */
const CATALOGUED = CATALOG_IDS.map((noradId, index) => ({
  ...ISS,
  noradId,
  name: `STARLINK-3800${index}`,
  intlDesignator: `2027-001${"ABCDEF"[index]}`,
  launchDate: "2027-01-01",
  bright: false,
  elements: { ...ISS.elements, meanMotion: 16.1, meanMotionDot: 0.01 },
}));
const EARLY = CATALOGUED.map((object, index) => ({ ...object, temporaryId: TEMPORARY_IDS[index] }));
const LAUNCH = { name: "Starlink Group 21-3", date: hoursOn(-30), status: "success" };

function startWithEarlyOrbits() {
  return startWithObjects([ISS, ...EARLY], { jobs: ["catalog", "early-orbits"] });
}

async function readIdsWithElements(server) {
  return (await server.read("/elements")).elements.noradId.slice(1);
}

async function importLaunches(server, launches) {
  const body = formatLibraryPage(launches);
  server.feeds.script({ path: "/launch-library/launches/upcoming", body });
  await server.runJob("upcoming-launches");
}

describe("a satellite with a temporary number", async () => {
  const server = await startTestServer({
    catalog: [ISS, ...EARLY],
    jobs: ["catalog", "past-launches", "early-orbits"],
  });
  afterAll(() => server.stop());
  const player = await createPlayer(server);
  const [noradId] = TEMPORARY_IDS;

  test("is served with its name, its launch and a train's brightness", async () => {
    expect((await server.api.get(`/objects/${noradId}`)).body).toMatchObject({
      displayName: "Starlink 38000",
      groups: ["starlink"],
      standardMagnitude: 4.5,
      launchId: "2027-001",
      launchDate: "2027-01-01",
      elements: { meanMotion: 16.1 },
    });
  });

  test("cannot be a favourite", async () => {
    expect((await player.api.put(`/me/favourites/${noradId}`)).status).toBe(404);
  });

  test("cannot be subscribed to", async () => {
    const subscriptions = [{ kind: "decay", noradId, enabled: true }];
    expect((await player.api.put("/subscriptions", { subscriptions })).status).toBe(404);
  });

  test("cannot be checked in", async () => {
    const claim = { ...claimFor(server, { noradId: CATALOG_IDS[0] }), noradId };
    expect((await player.api.post("/checkins", claim)).body.message).toMatch("not catalogued yet");
  });
});

test("the supplemental orbit of a catalogued satellite is not used", async () => {
  const server = await startWithObjects([ISS, CATALOGUED[0]]);
  const before = await server.read("/elements");
  server.catalog[1] = { ...CATALOGUED[0], elements: { ...ISS.elements, epochMs: +hoursOn(0) } };
  expect(await server.runJob("early-orbits")).toBe("succeeded");
  expect(await server.read("/elements")).toEqual(before);
});

test.each([
  ["under their names", (object) => object],
  ["as unnamed objects", (object) => ({ ...object, name: `OBJECT ${object.intlDesignator[8]}` })],
  ["under another designator", (object) => ({ ...object, intlDesignator: "2027-002A" })],
])("once catalogued %s, they replace the temporary ones for good", async (_, toCatalogued) => {
  const server = await startWithEarlyOrbits();
  const { cursor } = await server.read("/catalog");
  const lateFile = await (await fetch(`${server.feeds.url}${SUPPLEMENTAL}?FILE=starlink`)).text();
  server.feeds.script({ path: SUPPLEMENTAL, body: lateFile });

  await server.reimport([ISS, ...CATALOGUED.map(toCatalogued)]);
  expect(await readIdsWithElements(server)).toEqual(CATALOG_IDS);
  await server.runJob("early-orbits");

  expect(await server.read(`/catalog?since=${cursor}`)).toMatchObject({
    objects: { noradId: CATALOG_IDS },
    removedIds: TEMPORARY_IDS,
  });
  expect((await server.read("/objects?q=starlink")).objects).toEqual([]);
  expect((await server.api.get(`/objects/${TEMPORARY_IDS[0]}`)).status).toBe(404);
});

test("they stay while the catalog lists their launch but has no elements for it", async () => {
  const server = await startWithEarlyOrbits();
  await server.reimport([ISS, ...CATALOGUED.map((object) => ({ ...object, elements: null }))]);
  await server.runJob("early-orbits");
  expect(await readIdsWithElements(server)).toEqual(TEMPORARY_IDS);
});

test("they go once their orbits have not been renewed for four days", async () => {
  const server = await startWithEarlyOrbits();
  server.passTime(4 * DAY_MS);
  await server.runJob("early-orbits");
  expect(await readIdsWithElements(server)).toEqual([]);
});

test("a launch that has no designator yet takes theirs, and keeps it", async () => {
  const server = await startWithEarlyOrbits();
  await importLaunches(server, [LAUNCH, { ...LAUNCH, name: "Tidewatch 2", date: hoursOn(-3) }]);
  await server.runJob("early-orbits");
  await server.runJob("upcoming-launches");

  expect(await server.read(`/objects/${TEMPORARY_IDS[0]}`)).toMatchObject({
    launchId: toLaunchId(LAUNCH.name),
    launchDate: "2027-01-01",
  });
});

test("they cause no alert of a new object or a re-entry", async () => {
  const subscriptions = ["new_object", "decay"].map((kind) => ({
    kind,
    enabled: true,
    favouritesOnly: false,
  }));
  const server = await startWithPlayer({ objects: [ISS, ...EARLY], subscriptions });
  await server.runJob("early-orbits");
  await server.runJob("catalog");
  await server.announce();
  expect((await server.readInbox()).notifications).toEqual([]);
});

test("an empty file is no failure, and is not asked for again within two hours", async () => {
  const server = await startWithObjects([ISS], {
    jobs: ["catalog", "early-orbits", "early-orbits"],
    changeFeeds: (feeds) => ({ ...feeds, celestrak: { ...feeds.celestrak, pauseMs: 2 * HOUR_MS } }),
  });
  expect(server.feeds.requests.filter((path) => path.startsWith(SUPPLEMENTAL))).toHaveLength(1);
});
