import { countBy, range, uniqBy } from "es-toolkit";
import { expect, onTestFinished, test } from "vitest";

import { announceEvents } from "@skyglint/core/notifications/announce";
import { withTransaction } from "@skyglint/db/client";
import { deleteUser } from "@skyglint/db/queries/account/users";
import { replacePredictions } from "@skyglint/db/queries/events/decays";
import { startOwnServer } from "@skyglint/tests/support/own-server";
import { createPlayers } from "@skyglint/tests/support/players";
import { dropSpareDatabases } from "@skyglint/tests/support/spare-databases";

import { HUBBLE, SO_50 } from "../support/catalog";
import {
  addCrowd,
  approachIn,
  FLEET,
  fleetApproaches,
  hoursOn,
  startWithPlayer,
} from "../support/notifications";
import { startWithRelay } from "../support/push-relay";

/** The tests start at 21:00 UTC. */
const MIDNIGHT_HOUR = 3;

const LAUNCHES = { kind: "launch", enabled: true };
const LAUNCH = { name: "Tidewatch 4", date: hoursOn(2) };
const WARNING = "Launch within the hour: Tidewatch 4";
const APPROACH = "Close approach ahead";

function listTitles(pushes) {
  return pushes.map(({ title }) => title);
}

async function countBlockedQueries({ context }) {
  const { rowCount } = await context.db.$client.query(
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  return rowCount;
}

function approaches(count) {
  return fleetApproaches(range(30, 30 + count));
}

async function startWithApproaches(count, subscriptions) {
  const server = await startWithPlayer({ favourites: FLEET, subscriptions });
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

test("housekeeping leaves the day's pushes counted", async () => {
  const server = await startWithApproaches(5);
  await server.announce();
  await server.predict(approaches(7));
  server.clock.holdAt(hoursOn(1));

  await server.runJob("housekeeping");

  expect(await server.announce(1)).toEqual([]);
});

test("what the cap held back is not pushed the next day", async () => {
  const server = await startWithApproaches(7);
  await server.announce();
  expect(await server.announce(MIDNIGHT_HOUR)).toEqual([]);
});

test("favourites come before a more pressing alert about something else", async () => {
  const server = await startWithApproaches(5, [{ kind: "new_object", enabled: true }]);
  await server.reimport([...FLEET, { ...SO_50, noradId: 102_001 }]);

  const pushes = await server.announce();

  expect(listTitles(pushes)).toEqual(Array(5).fill(APPROACH));
  expect((await server.readInbox()).unread).toBe(6);
});

test("favourites leave room for the warning and liftoff of a launch later that day", async () => {
  const server = await startWithApproaches(7, [LAUNCHES]);
  await server.schedule(LAUNCH);
  const pushes = [...(await server.announce()), ...(await server.announce(1))];

  await server.schedule({ ...LAUNCH, status: "in_flight" });
  pushes.push(...(await server.announce(2)));

  expect(listTitles(pushes)).toEqual([
    APPROACH,
    APPROACH,
    APPROACH,
    WARNING,
    "Liftoff: Tidewatch 4",
  ]);
});

/** 1,100 pushes about an approach, which is more than a batch. The first batch takes an hour. */
async function startWithBacklog(approachHour) {
  const server = await startWithRelay(null);
  await server.player.api.delete(`/me/favourites/${SO_50.noradId}`);
  await addCrowd(server, 1100, "launch");
  await server.predict([approachIn(approachHour)]);
  server.relay.onRequest = async () => server.clock.holdAt(hoursOn(1));
  return server;
}

test("a launch that falls due during a backlog overtakes pushes with a later deadline", async () => {
  const server = await startWithBacklog(30);
  await server.schedule(LAUNCH);

  const titles = listTitles(await server.announce());

  expect(titles.slice(1000)).toEqual([...Array(1100).fill(WARNING), ...Array(100).fill(APPROACH)]);
});

test("a push that expires in the queue is not sent", async () => {
  const server = await startWithBacklog(0.5);
  expect(await server.announce()).toHaveLength(1000);
});

test("a re-entry reaches more subscribers than one insert holds", async () => {
  const server = await startWithPlayer();
  await addCrowd(server, 2100, "decay");
  const prediction = {
    noradId: HUBBLE.noradId,
    predictedAt: hoursOn(100),
    windowHours: 40,
    perigeeKm: 200,
  };
  await replacePredictions(server.context.db, [prediction], hoursOn(0));

  expect(await server.announce()).toHaveLength(2100);
});

test("a run with nothing new touches no player and no inbox", async () => {
  const server = await startWithApproaches(1, [LAUNCHES]);
  await server.schedule(LAUNCH);
  await server.announce(1);

  await withTransaction(server.context.db, async (tx) => {
    await tx.execute("lock table users, notifications");
    expect(await server.runJob("events")).toBe("succeeded");
  });
});

test("an account that is deleted while inboxes fill keeps nobody else from being told", async () => {
  const server = await startWithPlayer({ favourites: [SO_50] });
  await addCrowd(server, 3, "launch");
  await server.predict([approachIn(30)]);

  let pushes;
  await withTransaction(server.context.db, async (tx) => {
    await deleteUser(tx, server.player.id);
    pushes = server.announce();
    await expect.poll(() => countBlockedQueries(server), { timeout: 20_000 }).toBe(1);
  });

  expect(await pushes).toHaveLength(3);
});

test("two instances in the job at once send each push once, and keep to each player's cap", async () => {
  const first = await startWithApproaches(7);
  const second = await startOwnServer({ databaseUrl: first.databaseUrl });
  const favourites = FLEET.map(({ noradId }) => noradId);
  for (const { api } of await createPlayers(first, 29))
    await api.post("/me/merge", { favourites, presets: [] });

  // The job's lease would keep one of them out, unless it had expired.
  await Promise.all([announceEvents(first.context), announceEvents(second.context)]);

  const sent = [...first.push.sent, ...second.push.sent];
  expect(uniqBy(sent, ({ userId, payload }) => userId + payload.url)).toHaveLength(150);
  expect(Object.values(countBy(sent, ({ userId }) => userId))).toEqual(Array(30).fill(5));
});

test("a rule that fails stops no other", async () => {
  onTestFinished(dropSpareDatabases);
  const server = await startWithApproaches(1);
  await server.context.db.$client.query("alter table decay_predictions rename to misplaced");

  expect(await server.runJob("events")).toBe("failed");

  expect(server.push.sent).toMatchObject([{ userId: server.player.id }]);
});
