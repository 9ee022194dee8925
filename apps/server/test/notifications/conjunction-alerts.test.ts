import { expect, test } from "vitest";

import { createPlayer } from "@skyglint/tests/support/players";

import { HUBBLE, ISS, SO_50, SOYUZ } from "../support/catalog";
import { approachIn, hoursOn, startWithPlayer } from "../support/notifications";

const SO_50_ALERTS = { kind: "conjunction", noradId: SO_50.noradId, enabled: true };
const FAVOURITES_OFF = { kind: "conjunction", enabled: false };

/** The tests start at 21:00 UTC. */
const NEXT_DAY_HOUR = 3;

/** A player who has been told that SO-50 passes Hubble at 500 m in 30 hours. */
async function startAfterAlert() {
  const server = await startWithPlayer({ favourites: [SO_50] });
  await server.predict([approachIn(30)]);
  await server.announce();
  return server;
}

test("a favourite's close approach is pushed with both names and a link that opens", async () => {
  const server = await startWithPlayer({ favourites: [SO_50] });
  await server.predict([approachIn(30)]);

  const pushes = await server.announce();

  const [{ id }] = (await server.read("/events?kind=conjunctions")).conjunctions;
  expect(pushes).toEqual([
    {
      title: "Close approach ahead",
      body: "SO-50 and Hubble Space Telescope are predicted to pass 500 m apart on 4 January at 03:00 UTC.",
      url: `/conjunction/${id}`,
    },
  ]);
});

test.each([
  ["has the second object as a favourite", 1, { favourites: [HUBBLE] }],
  ["has both objects as favourites", 1, { favourites: [HUBBLE, SO_50] }],
  ["has another favourite", 0, { favourites: [ISS] }],
  ["subscribed to the object", 1, { subscriptions: [SO_50_ALERTS] }],
  ["subscribed only to its decay", 0, { subscriptions: [{ ...SO_50_ALERTS, kind: "decay" }] }],
  [
    "muted the favourite",
    0,
    { favourites: [SO_50], subscriptions: [{ ...SO_50_ALERTS, enabled: false }] },
  ],
  ["turned favourites' alerts off", 0, { favourites: [SO_50], subscriptions: [FAVOURITES_OFF] }],
  [
    "turned them off but for this one",
    1,
    { favourites: [SO_50], subscriptions: [FAVOURITES_OFF, SO_50_ALERTS] },
  ],
  [
    "turned them on but has no favourite",
    0,
    { subscriptions: [{ ...FAVOURITES_OFF, enabled: true }] },
  ],
])("a player who %s gets %i", async (_, count, choices) => {
  const server = await startWithPlayer(choices);
  await server.predict([approachIn(30)]);
  expect(await server.announce()).toHaveLength(count);
});

test("only an approach under a kilometre is announced", async () => {
  const server = await startWithPlayer({ favourites: [SO_50] });
  await server.predict([approachIn(30, { missKm: 1 }), approachIn(40, { missKm: 0.999 })]);
  expect(await server.announce()).toMatchObject([{ body: expect.stringContaining("999 m") }]);
});

test("an approach is not announced again when a later screening refines it", async () => {
  const server = await startAfterAlert();

  await server.predict([approachIn(30.1, { missKm: 0.3 })]);

  expect(await server.announce(8)).toEqual([]);
});

test.each([
  ["closer", { missKm: 0.3 }, "Close approach revised", "300 m apart"],
  ["over a kilometre", { missKm: 1.4 }, "Close approach revised", "1400 m apart"],
  ["later", { tca: hoursOn(30.1) }, "Close approach revised", "03:06 UTC"],
  ["a few seconds later", { tca: hoursOn(30.001) }, "Close approach ahead", "500 m apart"],
  ["gone", { primaryId: ISS.noradId }, "Close approach withdrawn", "no longer predicted"],
])(
  "the inbox follows an approach that a later screening finds %s",
  async (_, change, title, text) => {
    const server = await startAfterAlert();
    await server.predict([approachIn(30, change)]);

    await server.announce(8);

    expect((await server.readInbox()).notifications).toMatchObject([
      { title, body: expect.stringContaining(text) },
    ]);
  },
);

test("a withdrawn approach that returns reaches those who followed it meanwhile", async () => {
  const server = await startAfterAlert();
  await server.predict([approachIn(30, { primaryId: ISS.noradId })]);
  await (await createPlayer(server)).api.put(`/me/favourites/${SO_50.noradId}`);
  expect(await server.announce(8)).toEqual([]);

  await server.predict([approachIn(30)]);

  expect(await server.announce(16)).toHaveLength(1);
});

test("of an object's approaches the closest is pushed, and all are in the inbox", async () => {
  const server = await startWithPlayer({ favourites: [HUBBLE] });
  const missesKm = [0.9, 0.8, 0.7, 0.6, 0.5, 0.125, 0.4];
  await server.predict(missesKm.map((missKm, index) => approachIn(30 + index, { missKm })));

  const pushes = [...(await server.announce()), ...(await server.announce(NEXT_DAY_HOUR))];

  expect(pushes).toMatchObject([{ body: expect.stringContaining("125 m") }]);
  expect((await server.readInbox()).unread).toBe(7);
});

test.each([
  ["closer waits for the next day", 0.125, 1],
  ["farther stays in the inbox", 0.9, 0],
])("after an object's push of the day, an approach that is %s", async (_, missKm, count) => {
  const server = await startAfterAlert();
  await server.predict([approachIn(30), approachIn(40, { missKm })]);

  expect(await server.announce(1)).toEqual([]);
  expect(await server.announce(NEXT_DAY_HOUR)).toHaveLength(count);
});

test("an object's push of the day counts even if its approach is withdrawn", async () => {
  const server = await startAfterAlert();
  await server.predict([approachIn(40)]);
  expect(await server.announce(1)).toEqual([]);
});

test.each([
  ["a favourite", (api) => api.put(`/me/favourites/${SO_50.noradId}`)],
  [
    "a guest's favourites",
    (api) => api.post("/me/merge", { favourites: [SO_50.noradId], presets: [] }),
  ],
  ["a subscription", (api) => api.put("/subscriptions", SO_50_ALERTS)],
])("a player who adds %s is told of what others already know", async (_, choose) => {
  const server = await startAfterAlert();
  await choose((await createPlayer(server)).api);
  expect(await server.announce(1)).toHaveLength(1);
});

test("a favourite added after the job has run is still announced", async () => {
  const server = await startWithPlayer();
  await server.predict([approachIn(30)]);
  await server.announce();

  await server.player.api.put(`/me/favourites/${SO_50.noradId}`);

  expect(await server.announce()).toHaveLength(1);
});

test("a favourite that is docked shares its station's approach", async () => {
  const server = await startWithPlayer({ favourites: [SOYUZ] });
  await server.predict([approachIn(30, { primaryId: ISS.noradId })]);
  expect(await server.announce()).toMatchObject([
    { body: expect.stringContaining("Space Station") },
  ]);
});

test("an approach that has passed is not announced", async () => {
  const server = await startWithPlayer({ favourites: [SO_50] });
  await server.predict([approachIn(1)]);
  await server.announce(1.1);
  expect((await server.readInbox()).notifications).toEqual([]);
});

test("an approach that was withdrawn is not announced", async () => {
  const server = await startWithPlayer({ favourites: [SO_50] });
  await server.predict([approachIn(30)]);
  await server.predict([approachIn(30, { primaryId: ISS.noradId })]);
  expect(await server.announce()).toEqual([]);
});
