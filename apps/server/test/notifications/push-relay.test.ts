import { range, sortBy } from "es-toolkit";
import { expect, test } from "vitest";

import { announceEvents } from "@skyglint/core/notifications/announce";
import { createPlayer } from "@skyglint/tests/support/players";

import { createRelayGateway } from "../../src/push-relay";
import { ISS } from "../support/catalog";
import { addCrowd, approachIn, fleetApproaches, hoursOn } from "../support/notifications";
import { ANDROID, IPHONE, startWithRelay } from "../support/push-relay";

/** These approaches were announced while the relay was down, and now it is up. */
async function startAfterOutage(approaches) {
  const server = await startWithRelay();
  await server.predict(approaches);
  server.relay.status = 502;
  await server.announce();
  server.relay.status = 200;
  return server;
}

async function startWithTwoPhones() {
  const server = await startWithRelay(IPHONE);
  const onTablet = await createPlayer(server, { email: server.player.email });
  await onTablet.api.put("/push-token", ANDROID);
  return server;
}

test("a push to an iPhone names the app, and carries its route as an object", async () => {
  const server = await startWithRelay(IPHONE);
  await server.sendTo(server.player);
  expect(server.relay.delivered).toEqual([
    {
      notif_id: "n0",
      platform: 1,
      tokens: [IPHONE.token],
      topic: "app.skyglint",
      push_type: "alert",
      priority: "high",
      title: "T",
      message: "Text",
      sound: "default",
      expiration: hoursOn(1).getTime() / 1000,
      data: { body: { url: "/conjunction/c1" } },
    },
  ]);
});

test("a push to Android has no topic, and carries its route as JSON", async () => {
  const server = await startWithRelay(ANDROID);
  await server.sendTo(server.player);
  expect(server.relay.delivered).toEqual([
    {
      notif_id: "n0",
      platform: 2,
      tokens: [ANDROID.token],
      title: "T",
      message: "Text",
      android: { priority: "high", ttl: "3600s", notification: { channel_id: "events" } },
      data: { body: '{"url":"/conjunction/c1"}' },
    },
  ]);
});

test.each([
  ["with its event", 2, 2],
  ["after a day, if its event is later", 100, 24],
])("a push to a phone that is off expires %s", async (_, eventHour, expiryHour) => {
  const server = await startWithTwoPhones();
  await server.predict([approachIn(eventHour)]);
  expect(sortBy(await server.announce(), ["platform"])).toMatchObject([
    { expiration: hoursOn(expiryHour).getTime() / 1000 },
    { android: { ttl: `${expiryHour * 3600}s` } },
  ]);
});

test("pushes to 250 players share three requests", async () => {
  const server = await startWithRelay();
  await addCrowd(server, 249, "launch");
  await server.predict([approachIn(30)]);

  expect(await server.announce()).toHaveLength(250);
  expect(server.relay.requests).toBe(3);
});

test("of a batch, only the push that failed is tried again", async () => {
  const server = await startWithRelay();
  await addCrowd(server, 3, "launch");
  await server.predict([approachIn(30)]);
  server.relay.errors = { [IPHONE.token]: "ServiceUnavailable" };
  await server.announce();

  server.relay.errors = {};

  expect(await server.announce(0.1)).toMatchObject([{ tokens: [IPHONE.token] }]);
});

test.each([
  ["is stuck", new Promise(() => {})],
  ["is about to answer", Promise.resolve()],
])("a push arrives once if the server stops while the relay %s", async (_, answered) => {
  const server = await startWithRelay();
  await server.predict([approachIn(30)]);
  const stopping = new AbortController();
  server.relay.onRequest = () => {
    stopping.abort(new Error("Stopping"));
    return answered;
  };
  await expect(server.announce(0, stopping.signal)).rejects.toThrow("Stopping");

  server.relay.onRequest = async () => {};

  expect(await server.announce(0.1)).toHaveLength(1);
  expect(server.logLines.join("")).not.toContain("did not answer in time");
});

test("a push that failed goes out once when the relay is back", async () => {
  const server = await startAfterOutage([approachIn(30)]);
  expect(await server.announce(0.1)).toHaveLength(1);
  expect(await server.announce(0.5)).toEqual([]);
});

test("a push that failed is given up once its event has passed", async () => {
  const server = await startAfterOutage([approachIn(1)]);
  expect(await server.announce(1.1)).toEqual([]);
});

test("a push that failed is given up once its event is called off", async () => {
  const server = await startAfterOutage([approachIn(30)]);
  await server.predict([approachIn(30, { primaryId: ISS.noradId })]);
  expect(await server.announce(0.1)).toEqual([]);
});

test("a push that failed is given up once the player has read it in the inbox", async () => {
  const server = await startAfterOutage([approachIn(30)]);
  await server.player.api.post("/inbox/read", {});
  expect(await server.announce(0.1)).toEqual([]);
});

test("pushes that failed do not use up the cap", async () => {
  const server = await startAfterOutage(fleetApproaches([0.2, 0.4, 0.6, 0.8, 1]));
  await server.predict(fleetApproaches(range(30, 36)));
  expect(await server.announce(2)).toHaveLength(5);
});

test("a relay that stays down is tried less and less often", async () => {
  const server = await startWithRelay();
  await server.predict([approachIn(30)]);
  server.relay.status = 502;

  for (const minute of range(16)) await server.announce(minute / 60);

  expect(server.relay.requests).toBe([0, 1, 3, 7, 15].length);
});

test("a push that the relay silently drops is tried again", async () => {
  const server = await startWithRelay(ANDROID);
  await server.predict([approachIn(30)]);
  server.relay.platforms = [1];
  await server.announce();

  server.relay.platforms = [1, 2];

  expect(await server.announce(0.1)).toHaveLength(1);
});

test("a push that reached one of two phones is not repeated", async () => {
  const server = await startWithTwoPhones();
  server.relay.errors[ANDROID.token] = "Internal error encountered.";
  await server.predict([approachIn(30)]);

  expect(await server.announce()).toMatchObject([{ tokens: [IPHONE.token] }]);
  expect(await server.announce(0.1)).toEqual([]);
});

test("a failure is logged with its reason and without the token", async () => {
  const server = await startWithRelay();
  server.relay.errors[IPHONE.token] = `Post "/3/device/${IPHONE.token}": connection reset`;
  await server.predict([approachIn(30)]);

  await server.announce();

  expect(server.logLines.join("")).toContain("connection reset");
  expect(server.logLines.join("")).not.toContain(IPHONE.token);
});

test("a player who had no phone gets no backlog and a whole day's quota", async () => {
  const server = await startWithRelay(null);
  await server.predict(fleetApproaches(range(30, 35)));
  await server.announce();

  await server.player.api.put("/push-token", IPHONE);
  await server.predict(fleetApproaches(range(30, 36)));

  expect(await server.announce(1)).toMatchObject([{ message: expect.stringContaining("08:00") }]);
});

test("with no relay the inbox fills, and nothing piles up for one that is set up later", async () => {
  const server = await startWithRelay();
  const { db, log } = server.context;
  await server.predict([approachIn(30)]);

  await announceEvents({
    ...server.context,
    push: createRelayGateway(db, log, { url: undefined }),
  });

  expect((await server.readInbox()).unread).toBe(1);
  expect(await server.announce(1)).toEqual([]);
});
