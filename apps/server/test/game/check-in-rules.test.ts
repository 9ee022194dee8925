import { afterAll, beforeEach, expect, test } from "vitest";

import { DAY_MS, HOUR_MS, MINUTE_MS } from "@skyglint/astro/time";
import { mergeElementSets } from "@skyglint/db/queries/catalog/element-sets";
import {
  checkIn,
  claimFor,
  GEOSTATIONARY,
  HOME,
  ISS,
  SO_50,
} from "@skyglint/tests/support/check-ins";
import { TEST_NOW } from "@skyglint/tests/support/now";
import { startOwnServer } from "@skyglint/tests/support/own-server";
import { createPlayer } from "@skyglint/tests/support/players";
import { startTestServer } from "@skyglint/tests/support/server";

const NOW_MS = Date.parse(TEST_NOW);

const server = await startTestServer({ jobs: ["catalog"] });
afterAll(() => server.stop());

let player;
beforeEach(async () => {
  server.clock.holdAt(new Date(TEST_NOW));
  player = await createPlayer(server);
});

/** Sends a claim on the geostationary object, with some of its fields changed. */
function send(options, changes) {
  const claim = claimFor(server, { noradId: GEOSTATIONARY, place: HOME, ...options });
  return player.api.post("/checkins", { ...claim, ...changes });
}

async function readPoints() {
  return (await player.api.get("/me")).body.points;
}

test.each([
  [0, 100],
  [1, 90],
  [4.44, 56],
  [9.04, 10],
])("an aim that is %f° off earns %i points", async (errorDeg, points) => {
  expect((await send({ errorDeg })).body).toMatchObject({
    points,
    bonusPoints: 0,
    totalPoints: points,
    checkInsLeftToday: 29,
  });
});

test("fewer than ten points are a miss, which is not saved", async () => {
  expect((await send({ errorDeg: 9.1 })).body).toEqual({
    code: "missed",
    message: "Missed by 9.1°. Aim closer and try again.",
  });
  expect((await player.api.get("/me/checkins")).body.checkIns).toEqual([]);
});

test.each([
  [0, { points: 120, bonusPoints: 20 }],
  [1.26, { points: 104, bonusPoints: 17 }],
  [9.1, { code: "missed" }],
])(
  "a visible object %f° off gives %j, since the bonus follows the rounding",
  async (errorDeg, outcome) => {
    server.clock.holdAt(new Date("2027-01-02T18:00:00Z"));
    expect((await send({ noradId: SO_50, errorDeg })).body).toMatchObject(outcome);
  },
);

test("points come from the server's error, not from the phone's", async () => {
  expect((await send({ errorDeg: 1.9 }, { errorDeg: 0 })).body.points).toBe(81);
});

test("a claimed error more than 2° from the server's is refused", async () => {
  expect((await send({ errorDeg: 2.1 }, { errorDeg: 0 })).body.code).toBe("aim_mismatch");
});

test.each([
  [71, { points: 100 }],
  [72, { code: "not_overhead" }],
])("from %i°N, either side of 10° of elevation, the reply is %j", async (latDeg, outcome) => {
  expect((await send({ place: { latDeg, lonDeg: 25.9 } })).body).toMatchObject(outcome);
});

test.each([
  [GEOSTATIONARY, 10, "10 minutes fast"],
  [GEOSTATIONARY, -10, "10 minutes slow"],
  [ISS, 10, "10 minutes fast"],
  [ISS, -180, "3 hours slow"],
])(
  "object %i earns nothing on a phone whose clock is %i minutes off",
  async (noradId, minutes, words) => {
    expect(
      (await checkIn(server, player, { noradId, at: NOW_MS + minutes * MINUTE_MS })).body,
    ).toEqual({
      code: "clock_wrong",
      message: `Your phone’s clock is ${words}. Turn on automatic date and time, then try again.`,
    });
    expect(await readPoints()).toBe(0);
  },
);

test("a clock that is two minutes off is tolerated", async () => {
  expect((await send({ at: NOW_MS + 2 * MINUTE_MS })).status).toBe(200);
});

test.each([
  [DAY_MS, 200],
  [DAY_MS + 1, 422],
  [-10 * MINUTE_MS, 422],
])("a check-in that was queued for %i ms gets %i", async (queuedMs, status) => {
  expect((await send({ at: NOW_MS - queuedMs }, { queuedMs })).status).toBe(status);
});

test("a wrong clock is named before any fault in the aim", async () => {
  expect((await send({ at: NOW_MS + HOUR_MS, errorDeg: 15 })).body.code).toBe("clock_wrong");
});

test("a claim sent again after a lost reply gets the same answer and counts once", async () => {
  const first = await send({ errorDeg: 1 }, { id: "lost" });
  server.clock.holdAt(new Date(NOW_MS + HOUR_MS));

  const second = await send({ errorDeg: 1, at: NOW_MS }, { id: "lost" });

  expect(second.body).toEqual(first.body);
  expect(await readPoints()).toBe(90);
});

test("any text will do as a claim's id", async () => {
  const id = "2027-01-02T21:00:00.000Z/43700 #1";
  expect((await send({}, { id })).body).toMatchObject({ id, points: 100 });
});

test("a docked craft is checked in as its host", async () => {
  const { body } = await player.api.post("/checkins", { ...claimFor(server), noradId: 100882 });
  expect(body.object).toEqual({
    noradId: ISS,
    name: "ISS (ZARYA)",
    displayName: "International Space Station",
    type: "payload",
  });
});

test("an object with a six-digit number can be checked in", async () => {
  expect((await checkIn(server, player, { noradId: 101840 })).body.object.noradId).toBe(101840);
});

test("an object that is not in the catalog is refused", async () => {
  expect((await send({}, { noradId: 999_999_999 })).body.code).toBe("not_found");
});

test("the server rounds the place before it keeps it", async () => {
  await send({ place: { latDeg: 52.37403, lonDeg: -4.88969 } });
  const { rows } = await server.context.db.$client.query(
    "select lat, lon from check_ins where user_id = $1",
    [player.id],
  );
  expect(rows).toEqual([{ lat: 52.37, lon: -4.89 }]);
});

test.each([
  ["the superseded set that it names", 0, 200],
  ["the newest set, if the one that it names is unknown", 1, 422],
])("a claim is scored with %s", async (_name, epochShiftMs, status) => {
  const own = await startOwnServer({ jobs: ["catalog"] });
  const { elements } = own.catalog.find((object) => object.noradId === ISS);
  const moved = { ...elements, noradId: ISS, epoch: new Date(elements.epochMs + MINUTE_MS) };
  await mergeElementSets(own.context.db, [moved], own.clock.now());
  const claim = { ...claimFor(own), elementsEpochMs: elements.epochMs + epochShiftMs };

  expect((await (await createPlayer(own)).api.post("/checkins", claim)).status).toBe(status);
});

test.each([
  { id: "a\u0000b" },
  { at: "2027-02-30T00:00:00Z" },
  { at: "2027-01-02T21:00:00" },
  { lat: 91 },
  { errorDeg: -1 },
  { aimAzimuthDeg: null },
  { noradId: 2 ** 31 },
])("a claim with %j is refused, and the field is named", async (changes) => {
  expect((await send({}, changes)).body).toEqual({
    code: "invalid_request",
    message: expect.stringContaining(`${Object.keys(changes)[0]}: `),
  });
});
