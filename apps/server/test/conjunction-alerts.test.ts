import { expect, test } from "vitest";

import { HUBBLE, ISS, SO_50, SOYUZ } from "./catalog-support";
import { approachIn, startWithPlayer } from "./notification-support";

const SO_50_ALERTS = { kind: "conjunction", noradId: SO_50.noradId, enabled: true };
const FAVOURITES_OFF = { kind: "conjunction", enabled: false };

test("a favourite's close approach is pushed with both names and a link that opens", async () => {
  const server = await startWithPlayer({ favourites: [SO_50] });
  await server.predict([approachIn(30)]);

  const pushes = await server.announce();

  const [{ id }] = (await server.read("/events?kind=conjunctions")).conjunctions;
  expect(pushes).toEqual([
    {
      title: "Close approach ahead",
      body: "SAUDISAT 1C (SO-50) and HST are predicted to pass 500 m apart on 4 January at 03:00 UTC.",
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
  const server = await startWithPlayer({ favourites: [SO_50] });
  await server.predict([approachIn(30)]);
  await server.announce();

  await server.predict([approachIn(30.1, { missKm: 0.3 })]);

  expect(await server.announce(8)).toEqual([]);
  expect((await server.readInbox()).notifications).toMatchObject([
    { body: expect.stringContaining("300 m") },
  ]);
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
  expect(await server.announce()).toMatchObject([{ body: expect.stringContaining(ISS.name) }]);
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
