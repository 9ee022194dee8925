import { afterAll, beforeEach, expect, test } from "vitest";

import { checkIn } from "@skyglint/tests/support/check-ins";
import { TEST_NOW } from "@skyglint/tests/support/now";
import { createPlayer, createPlayers, makeFriends } from "@skyglint/tests/support/players";
import { startTestServer } from "@skyglint/tests/support/server";

const server = await startTestServer({ jobs: ["catalog"] });
afterAll(() => server.stop());

let me, friend;
beforeEach(async () => {
  [me, friend] = await createPlayers(server, 2);
  await makeFriends(me, friend);
});

function checkInAt(time, options) {
  server.clock.holdAt(new Date(time));
  return checkIn(server, friend, { noradId: 43700, ...options });
}

async function readFeed(player = me) {
  return (await player.api.get("/orbit/feed")).body.checkIns;
}

async function createCheerPath() {
  await checkInAt(TEST_NOW);
  return `/orbit/cheers/${(await readFeed())[0].id}`;
}

test("a friend sees a check-in's object, points and UTC day, and no more", async () => {
  const { body } = await checkInAt("2027-01-03T00:30:00Z", { errorDeg: 1 });

  expect(await readFeed()).toEqual([
    {
      id: expect.not.stringContaining(body.id),
      player: { id: friend.id, handle: friend.handle },
      object: { noradId: 43700, name: "ES'HAIL 2", displayName: "Es'hail 2", type: "payload" },
      points: 90,
      day: "2027-01-03",
      cheers: 0,
      cheered: false,
    },
  ]);
});

test("within a day the feed goes by points, not by time", async () => {
  await checkInAt("2027-01-02T08:00:00Z", { noradId: 43700, errorDeg: 2 });
  await checkInAt("2027-01-02T09:00:00Z", { noradId: 51850, errorDeg: 1 });
  await checkInAt("2027-01-02T10:00:00Z", { noradId: 60133, errorDeg: 3 });
  await checkInAt("2027-01-03T01:00:00Z", { noradId: 24876, errorDeg: 5 });

  expect((await readFeed()).map(({ points }) => points)).toEqual([50, 90, 80, 70]);
});

test.each([
  ["2027-01-09T23:59:59Z", 2],
  ["2027-01-10T00:00:00Z", 0],
])("a day's check-ins leave the feed together: at %s it holds %i", async (time, count) => {
  await checkInAt("2027-01-02T00:00:00Z");
  await checkInAt("2027-01-02T23:59:59Z", { noradId: 51850 });
  server.clock.holdAt(new Date(time));
  expect(await readFeed()).toHaveLength(count);
});

test("a player who has only asked sees no check-ins", async () => {
  const asker = await createPlayer(server);
  await asker.api.post("/orbit/requests", { playerId: friend.id });
  await checkInAt(TEST_NOW);
  expect(await readFeed(asker)).toEqual([]);
});

test("a removed friend sees no check-ins", async () => {
  await checkInAt(TEST_NOW);
  await friend.api.delete(`/orbit/friends/${me.id}`);
  expect(await readFeed()).toEqual([]);
});

test("a cheer counts once, however often it is sent", async () => {
  const path = await createCheerPath();
  await Promise.all([me.api.put(path), me.api.put(path)]);
  expect(await readFeed()).toMatchObject([{ cheers: 1, cheered: true }]);
});

test("another friend's cheer is counted, but is not yours", async () => {
  const other = await createPlayer(server);
  await makeFriends(other, friend);
  await other.api.put(await createCheerPath());
  expect(await readFeed()).toMatchObject([{ cheers: 1, cheered: false }]);
});

test("a cheer shows in the history of the player who earned it", async () => {
  await me.api.put(await createCheerPath());
  expect((await friend.api.get("/me/checkins")).body.checkIns).toMatchObject([{ cheers: 1 }]);
});

test("a cheer can be taken back", async () => {
  const path = await createCheerPath();
  await me.api.put(path);
  await me.api.delete(path);
  expect(await readFeed()).toMatchObject([{ cheers: 0, cheered: false }]);
});

test("neither a stranger nor its owner can cheer a check-in", async () => {
  const path = await createCheerPath();
  for (const player of [await createPlayer(server), friend]) {
    expect((await player.api.put(path)).status).toBe(404);
  }
});
