import { afterAll, expect, test } from "vitest";

import { MAX_SUBSCRIBED_OBJECTS } from "@skyglint/api/notifications/subscriptions";
import { createPlayer } from "@skyglint/tests/support/players";
import { startTestServer } from "@skyglint/tests/support/server";

const server = await startTestServer({ jobs: ["catalog"] });
afterAll(() => server.stop());

const DEFAULTS = [
  { kind: "conjunction", noradId: null, favouritesOnly: true, enabled: true },
  { kind: "decay", noradId: null, favouritesOnly: true, enabled: true },
  { kind: "launch", noradId: null, favouritesOnly: false, enabled: false },
  { kind: "new_object", noradId: null, favouritesOnly: false, enabled: false },
  { kind: "decay", noradId: null, favouritesOnly: false, enabled: false },
];
const LAUNCHES = { kind: "launch", enabled: true };
const ISS_DECAY = { kind: "decay", noradId: 25544, favouritesOnly: false, enabled: true };

async function createSubscriber() {
  const { api } = await createPlayer(server);
  return {
    put: (...subscriptions) => api.put("/subscriptions", { subscriptions }),
    read: async () => (await api.get("/subscriptions")).body.subscriptions,
  };
}

test("a new player is alerted only to favourites", async () => {
  expect(await (await createSubscriber()).read()).toEqual(DEFAULTS);
});

test("a change leaves the other subscriptions as they were", async () => {
  const { put } = await createSubscriber();
  await put(LAUNCHES);
  expect((await put(ISS_DECAY)).body.subscriptions).toEqual([
    ...DEFAULTS.with(2, { ...DEFAULTS[2], enabled: true }),
    ISS_DECAY,
  ]);
});

test.each([
  ["one subscription", LAUNCHES],
  ["a bare list", [LAUNCHES]],
])("a body that is %s is understood", async (_, body) => {
  const { api } = await createPlayer(server);
  expect((await api.put("/subscriptions", body)).body.subscriptions[2]).toMatchObject(LAUNCHES);
});

test("one player's choice is not another's", async () => {
  await (await createSubscriber()).put(LAUNCHES);
  expect(await (await createSubscriber()).read()).toEqual(DEFAULTS);
});

test("the same change sent several times at once is kept once", async () => {
  const { put, read } = await createSubscriber();
  await Promise.all([put(ISS_DECAY, ISS_DECAY), put(ISS_DECAY), put(ISS_DECAY)]);
  expect(await read()).toEqual([...DEFAULTS, ISS_DECAY]);
});

test("null takes a subscription back to its default", async () => {
  const { put, read } = await createSubscriber();
  await put(LAUNCHES, ISS_DECAY);
  await put({ ...LAUNCHES, enabled: null }, { ...ISS_DECAY, enabled: null });
  expect(await read()).toEqual(DEFAULTS);
});

test.each([
  ["an unknown object", { ...ISS_DECAY, noradId: 999_999 }, 404],
  ["an unknown kind", { kind: "aurora", enabled: true }, 400],
  ["launch alerts for one object", { ...LAUNCHES, noradId: 25544 }, 400],
])("a request that names %s changes nothing", async (_, change, status) => {
  const { put, read } = await createSubscriber();
  expect((await put(LAUNCHES, change)).status).toBe(status);
  expect(await read()).toEqual(DEFAULTS);
});

test("one object more than the limit is refused", async () => {
  const { put } = await createSubscriber();
  const [extra, ...others] = server.catalog.map(({ noradId }) => ({ ...ISS_DECAY, noradId }));
  expect((await put(...others.slice(0, MAX_SUBSCRIBED_OBJECTS))).status).toBe(200);
  expect((await put(extra)).body.code).toBe("limit_reached");
});
