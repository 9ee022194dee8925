import { afterAll, expect, test } from "vitest";

import { selectElementSetOrNewest } from "@skyglint/db/queries/catalog/element-sets";
import { objects } from "@skyglint/db/schema/catalog";
import { readRecording } from "@skyglint/dev/feeds/source";
import { parseElements } from "@skyglint/feeds/celestrak/elements";
import { parseSatcat } from "@skyglint/feeds/celestrak/satcat";
import { parseApproaches } from "@skyglint/feeds/celestrak/socrates";

import { startTestServer } from "../support/server";
import { RECORDINGS } from "./folders";

function read(file) {
  return readRecording({ folder: RECORDINGS }, `celestrak/${file}`);
}

const server = await startTestServer({ recordings: RECORDINGS, jobs: ["catalog", "conjunctions"] });
afterAll(() => server.stop());

// This one imports the day before, and then today on top of it.
const upgraded = await startTestServer({
  recordings: RECORDINGS,
  changeFeeds: (feeds) => ({
    ...feeds,
    celestrak: { ...feeds.celestrak, elementQueries: ["GROUP=all"] },
  }),
});
afterAll(() => upgraded.stop());

// The recorded list of the brightest would bring today's elements a day early.
upgraded.feeds.script({ path: "/celestrak/NORAD", body: "No GP data found" });

async function importDay(folder) {
  upgraded.feeds.script({ path: "/celestrak/pub", body: await read(`${folder}/satcat.csv`) });
  upgraded.feeds.script({
    path: "/celestrak/NORAD/elements/gp.php?GROUP=all",
    body: await read(`${folder}/gp.csv`),
  });
  await upgraded.runJob("catalog");
  return {
    ...(await upgraded.api.get("/catalog")).body,
    ...(await upgraded.api.get("/elements")).body,
  };
}

const yesterday = await importDay("day-before");
const today = await importDay(".");

function toRows({ objects: { summaryIndex, ...others }, summaries }) {
  const columns = { ...others, summary: summaryIndex.map((index) => summaries[index]) };
  return columns.noradId.map((noradId, index) => [
    noradId,
    Object.values(columns)
      .map((column) => column[index])
      .join(),
  ]);
}

test.each([
  ["satcat.csv", 71_849, parseSatcat],
  ["gp.csv", 32_535, parseElements],
  ["gp-visual.csv", 156, parseElements],
  ["socrates-range-reply.csv", 17621, parseApproaches],
])("all of %s is read: %i rows", async (file, count, parse) => {
  const { rows, skipped } = await parse(await read(file));
  expect([rows.length, skipped]).toEqual([count, 0]);
});

test("all 71,849 rows are stored", async () => {
  expect(await server.context.db.$count(objects)).toBe(71_849);
});

test("35,511 objects and 32,535 element sets are served", async () => {
  expect((await server.api.get("/catalog")).body.objects.noradId).toHaveLength(35_511);
  expect((await server.api.get("/elements")).body.elements.noradId).toHaveLength(32_535);
});

test("eleven craft and modules are part of the ISS", async () => {
  const { hostId } = (await server.api.get("/catalog")).body.objects;
  expect(hostId.filter((id) => id === 25544)).toHaveLength(11);
});

test("a small delta turns the day before's catalog into today's", async () => {
  const delta = (await upgraded.api.get(`/catalog?since=${yesterday.cursor}`)).body;
  const held = Object.fromEntries([...toRows(yesterday), ...toRows(delta)]);
  for (const noradId of delta.removedIds) delete held[noradId];
  expect(held).toEqual(Object.fromEntries(toRows(today)));
  expect([delta.objects.noradId.length, delta.removedIds.length]).toEqual([1, 17]);
});

test("the day before's ISS elements are replaced, and can still be found", async () => {
  const [before, after] = [yesterday, today].map(
    ({ elements }) => elements.epochMs[elements.noradId.indexOf(25544)],
  );
  expect(after).toBeGreaterThan(before);
  expect((await selectElementSetOrNewest(upgraded.context.db, 25544, before)).epochMs).toBe(before);
});

test("an object in orbit that today's elements lack keeps those of the day before", () => {
  const inOrbit = new Set(today.objects.noradId);
  const served = new Set(today.elements.noradId);
  expect(yesterday.elements.noradId.filter((id) => inOrbit.has(id) !== served.has(id))).toEqual([]);
  expect(served.size).toBeGreaterThan(32_535);
});

test("a favourite's approach leads the list, and keeps its id in the next run", async () => {
  const path = "/events?kind=conjunctions&favourites=40275";
  const first = (await server.api.get(path)).body.conjunctions;
  await server.runJob("conjunctions");
  expect(first[0]).toMatchObject({ primaryId: 40275, secondaryId: 48213, missKm: 0.5 });
  expect((await server.api.get(path)).body.conjunctions).toEqual(first);
});
