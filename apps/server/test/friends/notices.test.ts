import { afterAll, beforeEach, expect, test } from "vitest";

import { DAY_MS, MINUTE_MS } from "@skyglint/astro/time";
import { deleteExpiredFriendNotices } from "@skyglint/core/friends/notices";
import { friendNotices } from "@skyglint/db/schema/friends";
import { pushes } from "@skyglint/db/schema/notifications";
import { checkIn } from "@skyglint/tests/support/check-ins";
import { TEST_NOW } from "@skyglint/tests/support/now";
import { createPlayers, makeFriends } from "@skyglint/tests/support/players";
import { startTestServer } from "@skyglint/tests/support/server";

const EMPTY = { notifications: [], unread: 0, unreadFromFriends: 0 };

const server = await startTestServer({ jobs: ["catalog"] });
afterAll(() => server.stop());

let ann, bob;
beforeEach(async () => {
  server.clock.holdAt(new Date(TEST_NOW));
  [ann, bob] = await createPlayers(server, 2);
});

const askBob = () => ann.api.post("/orbit/requests", { playerId: bob.id });
const withdraw = () => ann.api.delete(`/orbit/requests/${bob.id}`);
const readInbox = async (player = bob) => (await player.api.get("/inbox?friends=true")).body;
const wait = (ms) => server.clock.holdAt(new Date(server.clock.now().getTime() + ms));

/** Bob checks in on each object, and Ann cheers them all. Gives the path of one cheer. */
async function cheerBob(noradIds = [43700]) {
  await makeFriends(ann, bob);
  for (const noradId of noradIds) {
    wait(MINUTE_MS);
    await checkIn(server, bob, { noradId });
  }
  const { checkIns } = (await ann.api.get("/orbit/feed")).body;
  const paths = checkIns.map(({ id }) => `/orbit/cheers/${id}`);
  await Promise.all(paths.map((path) => ann.api.put(path)));
  return paths[0];
}

test("a request reaches the inbox of the player who was asked, and no other", async () => {
  await askBob();

  expect(await readInbox()).toMatchObject({
    notifications: [
      { body: `${ann.handle} would like to join your Orbit.`, url: "/profile/orbit" },
    ],
    unread: 1,
    unreadFromFriends: 1,
  });
  expect(await readInbox(ann)).toMatchObject(EMPTY);
});

test.each([
  ["accepted", () => bob.api.post(`/orbit/requests/${ann.id}/accept`)],
  ["crossed by another", () => bob.api.post("/orbit/requests", { playerId: ann.id })],
])("the sender hears of a request that is %s", async (_, answer) => {
  await askBob();
  await answer();

  expect((await readInbox(ann)).notifications).toMatchObject([
    { body: `${bob.handle} has joined your Orbit.`, read: false },
  ]);
});

test.each([
  ["withdrawn", withdraw],
  ["accepted", () => bob.api.post(`/orbit/requests/${ann.id}/accept`)],
  ["declined", () => bob.api.post(`/orbit/requests/${ann.id}/decline`)],
  ["met with a block", () => bob.api.put(`/orbit/blocks/${ann.id}`)],
  ["from a deleted account", () => ann.api.delete("/me")],
  ["30 days old", () => wait(30 * DAY_MS)],
])("a request that is %s leaves the inbox", async (_, end) => {
  await askBob();
  await end();

  expect(await readInbox()).toMatchObject(EMPTY);
});

test("asking again on the same day makes nothing unread", async () => {
  await askBob();
  await bob.api.post("/inbox/read", {});

  await withdraw();
  await askBob();

  expect((await readInbox()).notifications).toMatchObject([{ read: true }]);
});

test("asking again on another day still leaves one entry", async () => {
  await askBob();
  await withdraw();
  wait(DAY_MS);
  await askBob();

  expect((await readInbox()).notifications).toHaveLength(1);
});

test("a sender who was declined cannot reach the inbox by asking again", async () => {
  await askBob();
  await bob.api.post(`/orbit/requests/${ann.id}/decline`);

  await withdraw();
  wait(DAY_MS);
  await askBob();

  expect(await readInbox()).toMatchObject(EMPTY);
});

test("a friend's cheers of one day are one entry", async () => {
  await cheerBob([51850, 60133, 43700]);

  expect((await readInbox()).notifications).toMatchObject([
    { title: "3 cheers", body: `${ann.handle} cheered you for catching Es'hail 2 and 2 more.` },
  ]);
});

test("taking a cheer back and giving it again makes nothing unread", async () => {
  const cheer = await cheerBob();
  await bob.api.post("/inbox/read", { url: "/profile/check-ins" });

  await ann.api.delete(cheer);
  await ann.api.put(cheer);

  expect((await readInbox()).notifications).toMatchObject([{ title: "A cheer", read: true }]);
});

test("a cheer that is repeated on another day is no new entry", async () => {
  const cheer = await cheerBob();
  await bob.api.post("/inbox/read", {});

  wait(DAY_MS);
  await ann.api.put(cheer);

  expect((await readInbox()).notifications).toMatchObject([{ read: true }]);
});

test.each([
  ["it is taken back", (cheer) => ann.api.delete(cheer)],
  ["the friendship ends", () => ann.api.delete(`/orbit/friends/${bob.id}`)],
  ["the friend is blocked", () => bob.api.put(`/orbit/blocks/${ann.id}`)],
  ["the friend's account is deleted", () => ann.api.delete("/me")],
])("a cheer leaves the inbox when %s", async (_, end) => {
  await end(await cheerBob());

  expect(await readInbox()).toMatchObject(EMPTY);
});

test("an entry follows a change of handle", async () => {
  await askBob();
  await ann.api.patch("/me", { handle: "Annie_Cannon" });

  expect((await readInbox()).notifications[0].body).toMatch(/^Annie_Cannon /);
});

test("reading an alert leaves a request unread", async () => {
  await askBob();
  await bob.api.post("/inbox/read", { url: "/object/25544" });

  expect((await readInbox()).unread).toBe(1);
});

test("friends use up no push", async () => {
  await bob.api.put("/push-token", { platform: "ios", token: "0a1b2c3d" });
  await cheerBob();

  expect(await server.context.db.$count(pushes)).toBe(0);
});

test("the app of 0.1.0, which fails on a kind that it does not know, is sent none", async () => {
  await askBob();

  expect((await bob.api.get("/inbox")).body).toMatchObject(EMPTY);
});

test("expired notices are deleted, and the friendships and cheers that they told of stay", async () => {
  await cheerBob();
  wait(40 * DAY_MS);

  await deleteExpiredFriendNotices(server.context);

  expect(await server.context.db.$count(friendNotices)).toBe(0);
  expect((await bob.api.get("/orbit")).body.friends).toHaveLength(1);
  expect((await bob.api.get("/me/checkins")).body.checkIns).toMatchObject([{ cheers: 1 }]);
});
