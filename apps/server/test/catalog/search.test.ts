import { range } from "es-toolkit";
import { afterAll, expect, test } from "vitest";

import { replaceOtherNames } from "@skyglint/core/catalog/names";
import { startOwnServer } from "@skyglint/tests/support/own-server";
import { startTestServer } from "@skyglint/tests/support/server";

import { ISS, SO_50, startWithObjects } from "../support/catalog";

const GONE = { ...SO_50, elements: null, decayDate: "2026-12-24" };
const SKYLARK = { ...GONE, noradId: 901, name: "SKYLARK-007", intlDesignator: "2020-011C" };
const PROBE = { ...GONE, noradId: 902, name: "RED PROBE", decayDate: null, orbitCentre: "MA" };
const SHARDS = range(1000, 1030).map((noradId) => ({ ...GONE, noradId, name: "SHARD" }));

const shared = await startTestServer({
  catalog: [SKYLARK, PROBE, ...SHARDS, ISS],
  jobs: ["catalog"],
});
await replaceOtherNames(shared.context, "satnogs", new Map([[901, ["XO-99", "Жаворонок"]]]));
afterAll(() => shared.stop());

function ask(q, server = shared) {
  return server.api.get(`/objects?${new URLSearchParams({ q })}`);
}

async function search(q, server = shared) {
  return (await ask(q, server)).body.objects;
}

test("an object that has come down says when", async () => {
  expect(await search("skylark")).toMatchObject([
    { noradId: 901, name: "SKYLARK-007", decayedAt: "2026-12-24T00:00:00.000Z", orbitCentre: null },
  ]);
});

test("an object beyond Earth orbit says what it goes round", async () => {
  expect(await search("probe")).toMatchObject([
    { noradId: 902, decayedAt: null, orbitCentre: "MA" },
  ]);
});

test.each(["7 skylark", "skylrak", "NORAD 901", "2020-11c", "xo99", "ЖАВОРОНОК"])(
  "%j is matched as it is on the phone",
  async (query) => {
    expect(await search(query)).toMatchObject([{ noradId: 901 }]);
  },
);

test("a result gives the other name that matched", async () => {
  expect(await search("xo-99")).toMatchObject([{ matchedName: "XO-99", match: "exact" }]);
});

test.each(["zarya", "25544"])("%j finds nothing, as the phone's catalog has it", async (query) => {
  expect(await search(query)).toEqual([]);
});

test("a search stops at 20 matches", async () => {
  expect(await search("shard")).toHaveLength(20);
});

test.each(["%", "' or 1=1 --", "(.*)+\\", "#", "🛰️", "9".repeat(100)])(
  "%j is only text",
  async (query) => {
    expect(await search(query)).toEqual([]);
  },
);

test.each([" ", "a\0b", "a".repeat(101)])("%j is refused, naming the field", async (query) => {
  expect(await ask(query)).toMatchObject({
    status: 400,
    body: { message: expect.stringMatching(/^q: /) },
  });
});

test("an object is found from the import that says it has come down", async () => {
  const server = await startWithObjects([ISS, SO_50]);
  expect(await search("saudisat", server)).toEqual([]);

  await server.reimport([ISS, GONE]);

  expect(await search("saudisat", server)).toMatchObject([{ noradId: SO_50.noradId }]);
});

test("a search before the first import is told to try again", async () => {
  expect((await ask("mir", await startOwnServer())).status).toBe(503);
});

test("one network may search 300 times a minute", async () => {
  const server = await startWithObjects([ISS]);

  const replies = await Promise.all(range(301).map(() => ask("mir", server)));

  expect(replies.filter(({ status }) => status === 429)).toHaveLength(1);
});
