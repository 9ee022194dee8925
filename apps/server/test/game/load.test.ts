import { sumBy } from "es-toolkit";
import { afterAll, beforeAll, expect, test } from "vitest";

import { claimFor, listTargets } from "@skyglint/tests/support/check-ins";
import { clientWithToken, createPlayers } from "@skyglint/tests/support/players";
import { startTestServer } from "@skyglint/tests/support/server";

const PLAYERS = 200;
const CHECK_INS_EACH = 2;

const first = await startTestServer({ jobs: ["catalog"] });
const second = await startTestServer({ databaseUrl: first.databaseUrl });
afterAll(async () => {
  await second.stop();
  await first.stop();
});

const targets = listTargets(first).slice(0, CHECK_INS_EACH);

/** Each claim goes to both instances at once, as it may when a phone gives up waiting and retries. */
async function play({ api, token }, index, players) {
  const neighbour = players[(index + 1) % PLAYERS];
  const replies = [
    await api.get("/elements"),
    await api.post("/orbit/requests", { playerId: neighbour.id }),
  ];
  let points = 0;
  for (const noradId of targets) {
    const claim = claimFor(first, { noradId, errorDeg: (index % 40) / 5 });
    const tries = await Promise.all(
      [api, clientWithToken(second, token)].map((instance) => instance.post("/checkins", claim)),
    );
    points += tries[0].body.points;
    replies.push(...tries);
  }
  replies.push(await api.get("/leaderboards"));
  return { points, replies };
}

let games;
let profiles;

beforeAll(async () => {
  const players = await createPlayers(first, PLAYERS);
  games = await Promise.all(players.map(play));
  profiles = await Promise.all(players.map(async ({ api }) => (await api.get("/me")).body));
}, 300_000);

test("200 players at once, on two instances, are all served", () => {
  const replies = games.flatMap((game) => game.replies);
  expect(replies.filter(({ status }) => status !== 200)).toEqual([]);
});

test("under load each total is the sum of that player's check-ins", async () => {
  const { rows } = await first.context.db.$client.query(
    "select count(*)::int, sum(points)::int from check_ins",
  );
  expect(rows).toEqual([
    { count: PLAYERS * CHECK_INS_EACH, sum: sumBy(games, (game) => game.points) },
  ]);
  expect(profiles).toMatchObject(games.map(({ points }) => ({ points, weeklyPoints: points })));
});

test("under load each rank counts the players with more points", () => {
  const ranks = games.map(({ points }) => 1 + games.filter((game) => game.points > points).length);
  expect(profiles.map(({ rank }) => rank)).toEqual(ranks);
});
