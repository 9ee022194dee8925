import { countBy, range, uniqBy } from "es-toolkit";
import { expect, test } from "vitest";

import { announceEvents } from "@skyglint/core/notifications/announce";
import { startOwnServer } from "@skyglint/tests/support/own-server";
import { createPlayers } from "@skyglint/tests/support/players";

import { SO_50 } from "./catalog-support";
import { approachIn, startWithPlayer } from "./notification-support";

/** The tests start at 21:00 UTC. */
const MIDNIGHT_HOUR = 3;

function approaches(count) {
  return range(count).map((index) => approachIn(30 + index));
}

async function startWithApproaches(count, subscriptions) {
  const server = await startWithPlayer({ favourites: [SO_50], subscriptions });
  await server.predict(approaches(count));
  return server;
}

test("of seven notifications, the five soonest are pushed", async () => {
  const server = await startWithApproaches(7);
  const times = (await server.announce()).map(({ body }) => body.match(/\d\d:\d\d/)[0]);
  expect(times).toEqual(["03:00", "04:00", "05:00", "06:00", "07:00"]);
});

test("what the cap holds back is still in the inbox", async () => {
  const server = await startWithApproaches(7);
  await server.announce();
  expect((await server.readInbox()).notifications).toHaveLength(7);
});

test.each([
  ["holds until midnight UTC", MIDNIGHT_HOUR - 0.01, 1],
  ["starts afresh at midnight UTC", MIDNIGHT_HOUR, 3],
])("the cap %s", async (_, hour, count) => {
  const server = await startWithApproaches(4);
  await server.announce();
  await server.predict(approaches(7));
  expect(await server.announce(hour)).toHaveLength(count);
});

test("what the cap held back is not pushed the next day", async () => {
  const server = await startWithApproaches(7);
  await server.announce();
  expect(await server.announce(MIDNIGHT_HOUR)).toEqual([]);
});

test("favourites come before a more pressing alert about something else", async () => {
  const server = await startWithApproaches(5, [{ kind: "new_object", enabled: true }]);
  await server.reimport([SO_50, { ...SO_50, noradId: 102_001 }]);

  const pushes = await server.announce();

  expect(countBy(pushes, ({ title }) => title)).toEqual({ "Close approach ahead": 5 });
  expect((await server.readInbox()).unread).toBe(6);
});

test("two instances in the job at once send each push once, and keep to each player's cap", async () => {
  const first = await startWithApproaches(7);
  const second = await startOwnServer({ databaseUrl: first.databaseUrl });
  for (const { api } of await createPlayers(first, 29))
    await api.put(`/me/favourites/${SO_50.noradId}`);

  // The job's lease would keep one of them out, unless it had lapsed.
  await Promise.all([announceEvents(first.context), announceEvents(second.context)]);

  const sent = [...first.push.sent, ...second.push.sent];
  expect(uniqBy(sent, ({ userId, payload }) => userId + payload.url)).toHaveLength(150);
  expect(Object.values(countBy(sent, ({ userId }) => userId))).toEqual(Array(30).fill(5));
});

test("a rule that fails stops no other", async () => {
  const server = await startWithApproaches(1);
  await server.context.db.$client.query("alter table decay_predictions rename to misplaced");

  expect(await server.runJob("events")).toBe("failed");

  expect(server.push.sent).toMatchObject([{ userId: server.player.id }]);
});
