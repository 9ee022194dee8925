import { randomUUID } from "node:crypto";

import { isEqual, uniqWith } from "es-toolkit";
import { afterAll, expect, test } from "vitest";

import { Events } from "@skyglint/api/events/events";
import { TEST_NOW } from "@skyglint/tests/support/now";
import { startTestServer } from "@skyglint/tests/support/server";

const KINDS = ["launches", "decays", "conjunctions"];

const server = await startTestServer({
  jobs: ["catalog", "conjunctions", "past-launches", "upcoming-launches"],
});
afterAll(() => server.stop());

test("with no kind named, the reply has events of every kind", async () => {
  const events = Events.parse((await server.api.get("/events")).body);
  expect(KINDS.filter((kind) => events[kind].length > 0)).toEqual(KINDS);
});

test.each(KINDS)("asking for %s gives a page of those alone", async (kind) => {
  const { body } = await server.api.get(`/events?kind=${kind}&limit=2`);
  expect(KINDS.flatMap((name) => body[name].map(() => name))).toEqual([kind, kind]);
  expect(body.nextOffset).toBe(2);
});

test.each([
  ["upcoming launches lie ahead", "", true],
  ["recent launches lie behind", "&when=recent", false],
])("%s", async (_, when, toCome) => {
  const { launches } = (await server.api.get(`/events?kind=launches${when}`)).body;
  expect(new Set(launches.map(({ date }) => date > TEST_NOW))).toEqual(new Set([toCome]));
});

test.each(["upcoming", "recent"])("%s launches have their site's coordinates", async (when) => {
  const { launches } = (await server.api.get(`/events?kind=launches&when=${when}`)).body;
  const fromFlorida = launches.filter(({ site }) => site.startsWith("Cape Canaveral"));
  expect(
    uniqWith(
      fromFlorida.map(({ coordinates }) => coordinates),
      isEqual,
    ),
  ).toEqual([{ latDeg: 28.56, lonDeg: -80.58 }]);
});

test.each([
  ["an unknown kind", "/events?kind=eclipses", 400],
  ["a favourite that is no number", "/events?favourites=25544,iss", 400],
  ["over 1,000 favourites", `/events?favourites=${"5,".repeat(1001)}`, 400],
  ["a malformed approach id", "/conjunctions/1", 400],
  ["an unknown approach", `/conjunctions/${randomUUID()}`, 404],
  ["the re-entry of an object that stays up", "/decays/25544", 404],
])("a request for %s is refused", async (_, path, status) => {
  expect((await server.api.get(path)).status).toBe(status);
});
