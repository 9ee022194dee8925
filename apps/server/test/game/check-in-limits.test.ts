import { countBy, range, sumBy } from "es-toolkit";
import { afterAll, beforeEach, expect, test } from "vitest";

import {
  checkIn,
  claimFor,
  GEOSTATIONARY,
  HOME,
  listTargets,
  SO_50,
} from "@skyglint/tests/support/check-ins";
import { TEST_NOW } from "@skyglint/tests/support/now";
import { createPlayer } from "@skyglint/tests/support/players";
import { startTestServer } from "@skyglint/tests/support/server";

const SAME_PASS = { code: "already_checked_in", message: "Already checked in this pass" };

const server = await startTestServer({ jobs: ["catalog"] });
afterAll(() => server.stop());

let player;
beforeEach(async () => {
  server.clock.holdAt(new Date(TEST_NOW));
  player = await createPlayer(server);
});

function checkInAt(time, noradId) {
  server.clock.holdAt(new Date(time));
  return checkIn(server, player, { noradId, place: HOME });
}

function sendFromQueue(options) {
  const queuedMs = server.clock.now() - Date.parse(options.at);
  return player.api.post("/checkins", { ...claimFor(server, options), queuedMs });
}

function checkInTogether(count) {
  return Promise.all(
    listTargets(server)
      .slice(0, count)
      .map((noradId) => checkIn(server, player, { noradId })),
  );
}

test("a pass over midnight is one pass", async () => {
  expect((await checkInAt("2027-01-01T23:59:50Z")).status).toBe(200);
  expect((await checkInAt("2027-01-02T00:02:50Z")).body).toEqual(SAME_PASS);
});

test("an object can be checked in again on its next pass", async () => {
  await checkInAt("2027-01-02T18:03:40Z", SO_50);
  expect((await checkInAt("2027-01-02T19:43:00Z", SO_50)).body.checkInsLeftToday).toBe(28);
});

test("a queued check-in is refused if a later one of its pass came first", async () => {
  await checkInAt("2027-01-02T18:05:00Z", SO_50);
  const { body } = await sendFromQueue({ at: "2027-01-02T18:01:00Z", noradId: SO_50, place: HOME });
  expect(body).toEqual(SAME_PASS);
});

test.each([
  ["2027-01-03T20:59:59Z", 409],
  ["2027-01-03T21:00:00Z", 200],
])("what never sets starts a new pass after a day: %s gets %i", async (time, status) => {
  await checkInAt("2027-01-02T21:00:00Z", GEOSTATIONARY);
  expect((await checkInAt(time, GEOSTATIONARY)).status).toBe(status);
});

test("a docked craft shares its host's pass", async () => {
  await checkIn(server, player);
  expect(
    (await player.api.post("/checkins", { ...claimFor(server), noradId: 49044 })).body,
  ).toEqual(SAME_PASS);
});

test("of ten check-ins sent together for one pass, one counts", async () => {
  const replies = await Promise.all(range(10).map(() => checkIn(server, player)));
  expect(countBy(replies, (reply) => reply.status)).toEqual({ 200: 1, 409: 9 });
});

test("ten copies of one claim sent together all succeed, and count once", async () => {
  const claim = claimFor(server, { noradId: GEOSTATIONARY });
  const replies = await Promise.all(range(10).map(() => player.api.post("/checkins", claim)));
  expect(replies.map((reply) => reply.body.totalPoints)).toEqual(Array(10).fill(100));
});

test("of forty check-ins sent together in one day, thirty count", async () => {
  const replies = await checkInTogether(40);

  expect(countBy(replies, ({ body }) => body.code ?? "saved")).toEqual({
    saved: 30,
    limit_reached: 10,
  });
  expect((await player.api.get("/me")).body).toMatchObject({
    points: sumBy(replies, ({ body }) => body.points ?? 0),
    checkInsLeftToday: 0,
  });
});

test("a new day's check-ins start at midnight UTC", async () => {
  await checkInTogether(30);
  server.clock.holdAt(new Date("2027-01-03T00:00:00Z"));
  expect((await checkIn(server, player, { noradId: 101840 })).body.checkInsLeftToday).toBe(29);
});

test("a queued check-in counts against the day on which it was made", async () => {
  await checkInTogether(30);
  server.clock.holdAt(new Date("2027-01-03T08:00:00Z"));
  const { body } = await sendFromQueue({ at: "2027-01-02T23:59:59Z", noradId: 101840 });
  expect(body.code).toBe("limit_reached");
});

test.each([
  ["2027-01-03T23:59:59Z", 100],
  ["2027-01-04T00:00:00Z", 0],
])("weekly points start again on Monday UTC: at %s they are %i", async (time, weeklyPoints) => {
  await checkInAt(TEST_NOW, GEOSTATIONARY);
  server.clock.holdAt(new Date(time));
  expect((await player.api.get("/me")).body).toMatchObject({ points: 100, weeklyPoints });
});

test("Sunday's check-in adds nothing to the new week when it arrives on Monday", async () => {
  server.clock.holdAt(new Date("2027-01-04T08:00:00Z"));
  await sendFromQueue({ at: "2027-01-03T22:00:00Z", noradId: GEOSTATIONARY });
  expect((await player.api.get("/me")).body).toMatchObject({ points: 100, weeklyPoints: 0 });
});

test("the history is paged, with the latest check-in first", async () => {
  await checkInAt(TEST_NOW, GEOSTATIONARY);
  await sendFromQueue({ at: "2027-01-02T18:03:40Z", noradId: SO_50, place: HOME });

  expect((await player.api.get("/me/checkins?limit=1")).body).toMatchObject({
    checkIns: [{ object: { name: "ES'HAIL 2" }, at: "2027-01-02T21:00:00.000Z", points: 100 }],
    nextOffset: 1,
  });
  expect((await player.api.get("/me/checkins?limit=1&offset=1")).body).toMatchObject({
    checkIns: [{ object: { noradId: SO_50 }, elevationDeg: expect.closeTo(70.7, 0) }],
    nextOffset: null,
  });
});
