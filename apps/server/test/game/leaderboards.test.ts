import { range } from "es-toolkit";
import { beforeEach, expect, test } from "vitest";

import { checkIn, earn, listTargets } from "@skyglint/tests/support/check-ins";
import { createPlayer, createPlayers, makeFriends } from "@skyglint/tests/support/players";
import { startTestServer } from "@skyglint/tests/support/server";

let server;
beforeEach(async () => {
  server = await startTestServer({ jobs: ["catalog"] });
  return () => server.stop();
});

async function createScorers(pointsByHandle) {
  const players = {};
  for (const [handle, points] of Object.entries(pointsByHandle)) {
    players[handle] = await createPlayer(server, { handle });
    await earn(server, players[handle], points);
  }
  return players;
}

async function readBoard(reader, query) {
  return (await reader.api.get(`/leaderboards?${query}`)).body;
}

function summarise({ entries }) {
  return entries.map(({ rank, points }) => `${rank}: ${points}`);
}

test("equal points share a rank", async () => {
  await createScorers({ ann: 90, bob: 250, cat: 90, dan: 89 });
  expect(summarise(await readBoard(server, "scope=global"))).toEqual([
    "1: 250",
    "2: 90",
    "2: 90",
    "4: 89",
  ]);
});

test("pages join up, even through a tie", async () => {
  await createScorers({ ann: 90, bob: 250, cat: 90, dan: 89, eve: 90 });

  const pages = await Promise.all(
    [0, 2, 4].map((offset) => readBoard(server, `limit=2&offset=${offset}`)),
  );

  expect(pages.flatMap((page) => page.entries)).toEqual((await readBoard(server, "")).entries);
  expect(pages.map((page) => page.nextOffset)).toEqual([2, 4, null]);
});

test("your own rank comes with a page that you are not on", async () => {
  const { dan } = await createScorers({ ann: 200, bob: 199, cat: 101, dan: 100, eve: 99 });
  expect((await readBoard(dan, "limit=1")).me).toEqual({
    id: dan.id,
    handle: "dan",
    points: 100,
    rank: 4,
  });
});

test("a player without points is not on the global board", async () => {
  const { bob } = await createScorers({ ann: 50, bob: 0 });
  expect(await readBoard(bob, "scope=global")).toMatchObject({
    entries: [{ handle: "ann" }],
    me: null,
  });
});

test("the weekly board holds only this week's points", async () => {
  const { ann } = await createScorers({ ann: 300 });
  server.clock.holdAt(new Date("2027-01-04T00:00:00Z"));
  await createScorers({ bob: 40 });

  expect(await readBoard(ann, "scope=weekly")).toMatchObject({
    entries: [{ handle: "bob", points: 40, rank: 1 }],
    me: null,
  });
});

test("the Orbit's board holds you and your friends, with or without points", async () => {
  const { ann, bob, cat, asked } = await createScorers({
    ann: 50,
    bob: 0,
    cat: 70,
    asked: 90,
    stranger: 80,
  });
  await makeFriends(ann, bob);
  await makeFriends(cat, ann);
  await ann.api.post("/orbit/requests", { playerId: asked.id });

  const board = await readBoard(ann, "scope=orbit");

  expect(summarise(board)).toEqual(["1: 70", "2: 50", "3: 0"]);
  expect(board.me).toMatchObject({ handle: "ann", rank: 2 });
});

test("the Orbit's board needs a token", async () => {
  expect((await readBoard(server, "scope=orbit")).code).toBe("signed_out");
});

test.each(["global", "weekly"])("a deleted player gives up their %s rank", async (scope) => {
  const { ann, bob } = await createScorers({ ann: 250, bob: 40 });
  await ann.api.delete("/me");
  expect((await readBoard(bob, `scope=${scope}`)).me.rank).toBe(1);
});

test("totals and ranks match the check-ins after many players score and leave together", async () => {
  const players = await createPlayers(server, 24);
  const targets = listTargets(server);

  const requests = range(8).flatMap((round) =>
    players.map((player, index) =>
      index === round
        ? player.api.delete("/me")
        : checkIn(server, player, { noradId: targets[round], errorDeg: (index * round) % 5 }),
    ),
  );
  const statuses = (await Promise.all(requests)).map((reply) => reply.status);

  expect(statuses).not.toContain(500);
  const { rows } = await server.context.db.$client.query(`
    select user_id as id, sum(points)::int as points, rank() over (order by sum(points) desc)::int
    from check_ins group by user_id`);
  expect(rows).toHaveLength(16);
  for (const expected of rows) {
    const player = players.find(({ id }) => id === expected.id);
    expect((await readBoard(player, "scope=global")).me).toMatchObject(expected);
    expect((await readBoard(player, "scope=weekly")).me).toMatchObject(expected);
  }
});
