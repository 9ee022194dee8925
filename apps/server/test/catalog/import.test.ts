import { expect, test } from "vitest";

import { DAY_MS, HOUR_MS } from "@skyglint/astro/time";
import { pruneCatalog } from "@skyglint/core/catalog/import";
import { selectElementSetOrNewest } from "@skyglint/db/queries/catalog/element-sets";
import { selectNewObjects, upsertObjects } from "@skyglint/db/queries/catalog/objects";
import { withObjectRevision } from "@skyglint/db/queries/catalog/revisions";
import { TEST_NOW } from "@skyglint/tests/support/now";

import { HUBBLE, ISS, SO_50, SOYUZ, startWithObjects, withElements } from "../support/catalog";

const EPOCH_MS = ISS.elements.epochMs;
const NEWER_ISS = withElements(ISS, { epochMs: EPOCH_MS + DAY_MS, meanAnomaly: 10 });

test("a newer element set replaces the stored one", async () => {
  const server = await startWithObjects([ISS]);
  await server.reimport([NEWER_ISS]);
  expect((await server.read("/elements")).elements).toMatchObject({
    epochMs: [EPOCH_MS + DAY_MS],
    meanAnomaly: [10],
  });
});

test.each([
  ["an older one", "2026-12-19"],
  ["one with a mistyped year", "2072-01-01"],
])("an element set is not replaced by %s", async (_, day) => {
  const server = await startWithObjects([ISS]);
  await server.reimport([withElements(ISS, { epochMs: Date.parse(day) })]);
  expect((await server.read("/elements")).elements.epochMs).toEqual([EPOCH_MS]);
});

test("an object that is listed twice gets its newer elements", async () => {
  const server = await startWithObjects([ISS, NEWER_ISS, ISS]);
  expect((await server.read("/elements")).elements.epochMs).toEqual([EPOCH_MS + DAY_MS]);
});

test.each([
  ["is still found by its epoch just short of 15 days", -HOUR_MS, ISS],
  ["gives way to the newest after 15 days", HOUR_MS, NEWER_ISS],
])("a superseded element set %s", async (_, offsetMs, { elements }) => {
  const server = await startWithObjects([ISS]);
  await server.reimport([NEWER_ISS]);
  server.clock.holdAt(new Date(Date.parse(TEST_NOW) + 15 * DAY_MS + offsetMs));
  await pruneCatalog(server.context);
  const { epochMs, meanAnomaly } = elements;
  expect(await selectElementSetOrNewest(server.context.db, 25544, EPOCH_MS)).toMatchObject({
    epochMs,
    meanAnomaly,
  });
});

test("an object that CelesTrak leaves out is kept, with its elements", async () => {
  const server = await startWithObjects([HUBBLE, ISS]);
  await server.reimport([ISS]);
  expect((await server.read("/elements")).elements.noradId).toEqual([20580, 25544]);
});

test("objects of the first import were added at launch, and later ones when first seen", async () => {
  const server = await startWithObjects([ISS]);
  await server.reimport([ISS, SO_50]);
  server.clock.holdAt(new Date("2027-01-05"));
  await server.reimport([ISS, { ...SO_50, name: "RENAMED" }]);
  expect((await server.read("/catalog")).objects.addedAtMs).toEqual([
    Date.parse("1998-11-20"),
    Date.parse(TEST_NOW),
  ]);
});

test("each import after the first tells which objects it saw first", async () => {
  const server = await startWithObjects([HUBBLE]);
  await server.reimport([HUBBLE, ISS, SO_50]);
  await server.reimport([HUBBLE, ISS, SO_50, SOYUZ]);
  const arrivals = await selectNewObjects(server.context.db, new Date(0));
  expect(
    arrivals.map(({ noradId, importId }) => [noradId, importId === arrivals[0].importId]),
  ).toEqual([
    [25544, true],
    [27607, true],
    [100057, false],
  ]);
});

test("edits to an object are taken over", async () => {
  const server = await startWithObjects([SO_50]);
  const edits = {
    name: "RENAMED",
    owner: "US",
    type: "debris",
    intlDesignator: "2002-059A",
    launchDate: "2002-12-21",
    active: false,
  };
  await server.reimport([{ ...SO_50, ...edits }]);
  expect(await server.read("/objects/27607")).toMatchObject(edits);
});

test("an object whose decay date is withdrawn is back in orbit", async () => {
  const server = await startWithObjects([ISS, { ...SO_50, decayDate: "2027-01-01" }]);
  const { cursor } = await server.read("/catalog");
  await server.reimport([ISS, SO_50]);
  expect((await server.read(`/catalog?since=${cursor}`)).objects.noradId).toEqual([27607]);
});

test("a craft has a host only while it is docked", async () => {
  const server = await startWithObjects([ISS, SOYUZ]);
  expect((await server.read("/catalog")).objects.hostId).toEqual([null, 25544]);
  await server.reimport([ISS, { ...SOYUZ, hostId: null }]);
  expect((await server.read("/catalog")).objects.hostId).toEqual([null, null]);
});

test("the list of the brightest objects replaces the last one", async () => {
  const server = await startWithObjects([ISS, SO_50]);
  await server.reimport([
    { ...ISS, bright: false },
    { ...SO_50, bright: true },
  ]);
  expect((await server.read("/catalog")).objects.bright).toEqual([false, true]);
});

test("an import that fails half way serves what it got", async () => {
  const server = await startWithObjects([ISS, SO_50], { jobs: [] });
  server.feeds.script({ path: "/celestrak/NORAD/elements/gp.php?INTDES=2002", status: 500 });
  expect(await server.runJob("catalog")).toBe("failed");
  expect((await server.read("/elements")).elements.noradId).toEqual([25544]);
});

test("a first import that finds no elements fails, so that it is soon tried again", async () => {
  const server = await startWithObjects([{ ...ISS, elements: null }], { jobs: [] });
  expect(await server.runJob("catalog")).toBe("failed");
});

test("a catalog that cannot be stored to its end is not stored at all", async () => {
  const server = await startWithObjects([ISS]);
  const entries = Array.from({ length: 1500 }, (_, index) => ({
    ...ISS,
    inOrbit: true,
    noradId: index + 1,
  }));
  entries.at(-1).name = null;
  const storing = withObjectRevision(server.context.db, (tx, revision) =>
    upsertObjects(tx, entries, revision, { announce: true, addedAt: server.clock.now }),
  );
  await expect(storing).rejects.toThrow("Failed query");
  expect((await server.read("/health")).objects).toBe(1);
});

test("the counts in health follow each import", async () => {
  const server = await startWithObjects([ISS]);
  expect(await server.read("/health")).toMatchObject({ objects: 1, elementSets: 1 });
  await server.reimport([ISS, { ...HUBBLE, elements: null }]);
  expect(await server.read("/health")).toMatchObject({ objects: 2, elementSets: 1 });
});
