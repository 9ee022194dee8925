import { expect, test } from "vitest";

import { pruneConjunctions } from "@skyglint/core/events/conjunctions";
import { formatApproaches } from "@skyglint/dev/feeds/celestrak-csv";
import { createPlayer } from "@skyglint/tests/support/players";

import { HUBBLE, ISS, SO_50, SOYUZ, startWithObjects } from "../support/catalog";

const SOCRATES = "/celestrak/SOCRATES";
const SOONER = { primaryId: 20580, secondaryId: 27607, tca: "2027-01-04T10:00:00Z", missKm: 0.5 };
const LATER = { primaryId: 27607, secondaryId: 25544, tca: "2027-01-06T10:00:00Z", missKm: 0.2 };

/** `screen` runs the job on these approaches, and gives the list that follows. */
async function startScreening() {
  const server = await startWithObjects([HUBBLE, ISS, SO_50, SOYUZ]);
  const list = async (query = "") =>
    (await server.read(`/events?kind=conjunctions${query}`)).conjunctions;
  async function screen(...approaches) {
    server.feeds.script({ path: SOCRATES, body: formatApproaches(approaches) });
    expect(await server.runJob("conjunctions")).toBe("succeeded");
    return list();
  }
  return { ...server, list, screen };
}

test("a close approach opens with both objects and its figures", async () => {
  const server = await startScreening();
  const [{ id }] = await server.screen({ ...SOONER, relativeSpeedKmS: 9.5, probability: 0.002 });
  expect(await server.read(`/conjunctions/${id}`)).toEqual({
    id,
    primaryId: 20580,
    secondaryId: 27607,
    primary: {
      noradId: 20580,
      name: "HST",
      displayName: "Hubble Space Telescope",
      type: "payload",
    },
    secondary: {
      noradId: 27607,
      name: "SAUDISAT 1C (SO-50)",
      displayName: "SO-50",
      type: "payload",
    },
    tca: "2027-01-04T10:00:00.000Z",
    missKm: 0.5,
    relativeSpeedKmS: 9.5,
    probability: 0.002,
    status: "upcoming",
  });
});

test.each([
  ["flies in formation", { relativeSpeedKmS: 0.05 }],
  ["has an unknown object", { secondaryId: 270_001 }],
  ["has already met", { tca: "2027-01-02T20:59:00Z" }],
  ["is a station and its own craft", { primaryId: 100057 }],
])("a pair that %s is left out", async (_, change) => {
  const server = await startScreening();
  expect(await server.screen(SOONER, { ...LATER, ...change })).toMatchObject([{ missKm: 0.5 }]);
});

test("a station and its docked craft make one event, at the closest distance", async () => {
  const server = await startScreening();
  expect(await server.screen(LATER, { ...LATER, secondaryId: 100057, missKm: 0.1 })).toMatchObject([
    { secondaryId: 25544, missKm: 0.1 },
  ]);
});

test("the same pair, either way round and within ten minutes, updates its event", async () => {
  const server = await startScreening();
  const [{ id }] = await server.screen(SOONER);
  const update = { tca: "2027-01-04T10:09:00.000Z", missKm: 0.7 };
  expect(await server.screen({ ...update, primaryId: 27607, secondaryId: 20580 })).toMatchObject([
    { id, ...update },
  ]);
});

test("the same pair an orbit later is another event", async () => {
  const server = await startScreening();
  expect(await server.screen(SOONER, { ...SOONER, tca: "2027-01-04T11:35:00Z" })).toHaveLength(2);
});

test("an event that the next run lacks leaves the list, and opens as withdrawn", async () => {
  const server = await startScreening();
  const [{ id }] = await server.screen(SOONER);
  expect(await server.screen(LATER)).toMatchObject([{ missKm: 0.2 }]);
  expect((await server.read(`/conjunctions/${id}`)).status).toBe("withdrawn");
});

test("a withdrawn event that comes back keeps its id", async () => {
  const server = await startScreening();
  const [{ id }] = await server.screen(SOONER);
  await server.screen(LATER);
  expect(await server.screen(SOONER)).toMatchObject([{ id, status: "upcoming" }]);
});

test("an event that has happened leaves the list, and opens as past", async () => {
  const server = await startScreening();
  const [{ id }] = await server.screen(SOONER);
  server.clock.holdAt(new Date("2027-01-05"));
  expect(await server.screen(LATER)).toHaveLength(1);
  expect((await server.read(`/conjunctions/${id}`)).status).toBe("past");
});

test.each([
  ["2027-04-03", 200],
  ["2027-04-05", 404],
])("an event is kept for 90 days, so on %s its link gets %i", async (day, status) => {
  const server = await startScreening();
  const [{ id }] = await server.screen(SOONER);
  server.clock.holdAt(new Date(day));
  await pruneConjunctions(server.context);
  expect((await server.api.get(`/conjunctions/${id}`)).status).toBe(status);
});

test.each([
  ["a failure", { status: 503 }],
  ["an empty reply", {}],
  ["a file with no rows", { body: formatApproaches([]) }],
  ["a web page", { body: "<html>\n<p>Back soon</p>\n</html>" }],
  ["a mostly unreadable file", { body: `${formatApproaches([LATER])}1;2\r\n3;4\r\n` }],
  ["a stale file", { body: formatApproaches([{ ...LATER, tca: "2026-12-01T00:00:00Z" }]) }],
])("%s withdraws nothing", async (_, reply) => {
  const server = await startScreening();
  const before = await server.screen(SOONER);
  server.feeds.script({ path: SOCRATES, ...reply });
  expect(await server.runJob("conjunctions")).toBe("failed");
  expect(await server.list()).toEqual(before);
});

test("events are listed soonest first", async () => {
  const server = await startScreening();
  expect(await server.screen(LATER, SOONER)).toMatchObject([{ missKm: 0.5 }, { missKm: 0.2 }]);
});

const FAVOURITE_FIRST = [
  { missKm: 0.2, favourite: true },
  { missKm: 0.5, favourite: false },
];

test.each([
  ["favourite", "5, 25544"],
  ["favourite that is docked", "100057"],
])("a guest's %s comes first", async (_, favourites) => {
  const server = await startScreening();
  await server.screen(SOONER, LATER);
  expect(await server.list(`&favourites=${favourites}`)).toMatchObject(FAVOURITE_FIRST);
});

test("a player's favourite comes first", async () => {
  const server = await startScreening();
  await server.screen(SOONER, LATER);
  const { api } = await createPlayer(server);
  await api.put("/me/favourites/25544");
  expect((await api.get("/events?kind=conjunctions")).body.conjunctions).toMatchObject(
    FAVOURITE_FIRST,
  );
});

test("favourites stay first across pages", async () => {
  const server = await startScreening();
  await server.screen(SOONER, LATER);
  const path = "/events?kind=conjunctions&favourites=25544&limit=1";
  const first = await server.read(path);
  const second = await server.read(`${path}&offset=${first.nextOffset}`);
  expect([...first.conjunctions, ...second.conjunctions]).toMatchObject(FAVOURITE_FIRST);
  expect(second.nextOffset).toBeNull();
});

test("the highlights have a favourite's approach once, and the closest of the rest", async () => {
  const server = await startScreening();
  const others = [6, 2, 5, 3, 7, 4].map((tenths, hour) => ({
    ...SOONER,
    tca: `2027-01-04T0${hour}:00:00Z`,
    missKm: tenths / 10,
  }));
  await server.screen({ ...LATER, missKm: 0.1 }, ...others);
  expect(await server.read("/conjunctions?favourites=25544")).toMatchObject({
    favourites: [{ missKm: 0.1 }],
    closest: [0.2, 0.3, 0.4, 0.5, 0.6].map((missKm) => ({ missKm })),
    favouriteCount: 1,
    total: 7,
  });
});

test("the week's closest leave out what is further off", async () => {
  const server = await startScreening();
  await server.screen(SOONER, { ...LATER, tca: "2027-01-10T00:00:00Z" });
  expect((await server.read("/conjunctions")).closest).toMatchObject([{ missKm: 0.5 }]);
});

test("the highlights know a player's favourites", async () => {
  const server = await startScreening();
  await server.screen(SOONER, LATER);
  const { api } = await createPlayer(server);
  await api.put("/me/favourites/25544");
  expect((await api.get("/conjunctions")).body.favourites).toMatchObject([{ missKm: 0.2 }]);
});
