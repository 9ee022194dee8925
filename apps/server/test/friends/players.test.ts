import { countBy, range } from "es-toolkit";
import { afterAll, expect, test } from "vitest";

import { startOwnServer } from "@skyglint/tests/support/own-server";
import { createPlayer, createPlayers, makeFriends } from "@skyglint/tests/support/players";
import { startTestServer } from "@skyglint/tests/support/server";

const server = await startTestServer();
afterAll(() => server.stop());

function createNamed(...handles) {
  return Promise.all(handles.map((handle) => createPlayer(server, { handle })));
}

async function search(player, text, field = "handle") {
  const { body } = await player.api.get(`/orbit/search?handle=${encodeURIComponent(text)}`);
  return body.players.map((match) => match[field]);
}

function report(player, other, reason = "cheating") {
  return player.api.post("/orbit/reports", { playerId: other.id, reason });
}

const [searcher] = await createNamed("star_seeker", "Starling", "STAR", "star_dust", "lodestar");

test.each([
  ["star", ["STAR", "star_dust", "Starling"]],
  [" @sTaRl ", ["Starling"]],
  ["star_", ["star_dust"]],
  ["%", []],
  ["\\", []],
])("a search for %j finds %j, and never the searcher", async (text, handles) => {
  expect(await search(searcher, text)).toEqual(handles);
});

test("each match has its relation to you", async () => {
  const [me, friend, asker, asked] = await createNamed("kin", "kin1", "kin2", "kin3", "kin4");
  await makeFriends(me, friend);
  await asker.api.post("/orbit/requests", { playerId: me.id });
  await me.api.post("/orbit/requests", { playerId: asked.id });

  expect(await search(me, "kin", "relation")).toEqual(["friend", "incoming", "outgoing", "none"]);
});

test("a block hides each player from the other's search", async () => {
  const [blocker, blocked] = await createNamed("foe1", "foe2", "foe3");
  await blocker.api.put(`/orbit/blocks/${blocked.id}`);
  expect([await search(blocker, "foe"), await search(blocked, "foe")]).toEqual([
    ["foe3"],
    ["foe3"],
  ]);
});

test("a report reaches the operator", async () => {
  const [reporter, reported] = await createNamed("witness", "suspect");
  await report(reporter, reported, "offensive_handle");

  expect(server.mailCatcher.mail.at(-1)).toEqual({
    to: "operator@skyglint.test",
    subject: "Skyglint report about suspect",
    text: `Player: suspect\nId: ${reported.id}\nPoints: 0\nReason: Offensive handle\nReported by: ${reporter.id}\n`,
  });
});

test("a report takes no free text", async () => {
  expect(
    (await report(searcher, await createPlayer(server), "I just don't like them")).status,
  ).toBe(400);
});

test("a player can send ten reports a day", async () => {
  const [reporter, reported] = await createPlayers(server, 2);
  const replies = await Promise.all(range(11).map(() => report(reporter, reported)));
  expect(countBy(replies, (reply) => reply.status)).toEqual({ 204: 10, 429: 1 });
});

test("a reporter is told when the mail server is down", async () => {
  const own = await startOwnServer();
  await own.mailCatcher.stop();
  expect((await report(...(await createPlayers(own, 2)))).body).toEqual({
    code: "unavailable",
    message: "The report could not be sent. Try again in a few minutes.",
  });
});
