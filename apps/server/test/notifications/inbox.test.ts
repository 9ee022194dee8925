import { expect, test } from "vitest";

import { createPlayer } from "@skyglint/tests/support/players";

import { SO_50 } from "../support/catalog";
import { approachIn, hoursOn, startWithPlayer } from "../support/notifications";

/** One notification arrives at the start, and another an hour later. */
async function startWithInbox() {
  const server = await startWithPlayer({ favourites: [SO_50] });
  await server.predict([approachIn(30)]);
  await server.announce();
  await server.predict([approachIn(30), approachIn(60)]);
  await server.announce(1);
  return server;
}

test("the inbox is paged, latest first, and counts all that is unread", async () => {
  const server = await startWithInbox();
  expect(await server.readInbox("?limit=1")).toMatchObject({
    notifications: [{ kind: "conjunction", createdAt: "2027-01-02T22:00:00.000Z", read: false }],
    unread: 2,
    nextOffset: 1,
  });
  expect(await server.readInbox("?limit=1&offset=1")).toMatchObject({
    notifications: [{ createdAt: "2027-01-02T21:00:00.000Z" }],
    nextOffset: null,
  });
});

test("friends' notices take their place among the alerts, on any page", async () => {
  const server = await startWithInbox();
  server.clock.holdAt(new Date("2027-01-02T21:30:00Z"));
  await (await createPlayer(server)).api.post("/orbit/requests", { playerId: server.player.id });

  expect(await server.readInbox("?friends=true&limit=1&offset=1")).toMatchObject({
    notifications: [{ kind: "friend_request" }],
    unread: 3,
    nextOffset: 2,
  });
});

test("marking one event as read leaves the others unread", async () => {
  const server = await startWithInbox();
  const [{ url }] = (await server.readInbox()).notifications;
  await server.player.api.post("/inbox/read", { url });
  expect(await server.readInbox()).toMatchObject({
    notifications: [{ read: true }, { read: false }],
    unread: 1,
  });
});

test("marking everything as read touches only one's own inbox", async () => {
  const server = await startWithInbox();
  const other = await createPlayer(server);
  await other.api.put(`/me/favourites/${SO_50.noradId}`);
  await server.announce(2);

  await other.api.post("/inbox/read", {});

  expect((await other.api.get("/inbox")).body.notifications).toMatchObject([
    { read: true },
    { read: true },
  ]);
  expect((await server.readInbox()).unread).toBe(2);
});

test("housekeeping removes a notification 30 days after its event", async () => {
  const server = await startWithInbox();
  server.clock.holdAt(hoursOn(31 + 30 * 24));
  await server.runJob("housekeeping");
  expect((await server.readInbox()).notifications).toMatchObject([
    { createdAt: "2027-01-02T22:00:00.000Z" },
  ]);
});
