import { countBy } from "es-toolkit";
import { afterAll, expect, test } from "vitest";

import { createPlayer, createPlayers } from "@skyglint/tests/support/players";
import { startTestServer } from "@skyglint/tests/support/server";

const server = await startTestServer();
afterAll(() => server.stop());

async function chooseAsNewPlayer(handle) {
  return (await (await createPlayer(server)).api.patch("/me", { handle })).body;
}

test("a chosen handle keeps its case, and loses spaces and an @", async () => {
  expect(await chooseAsNewPlayer(" @Star_Gazer7 ")).toMatchObject({
    handle: "Star_Gazer7",
    handleChosen: true,
  });
});

test("a handle is taken whatever its case", async () => {
  await chooseAsNewPlayer("Iridium");
  expect(await chooseAsNewPlayer("iRIDIUM")).toEqual({
    code: "handle_taken",
    message: "That handle is taken. Try another.",
  });
});

test("a player may change the case of their own handle", async () => {
  const player = await createPlayer(server, { handle: "lyra" });
  expect((await player.api.patch("/me", { handle: "Lyra" })).body.handle).toBe("Lyra");
});

test("of ten players who want one handle at once, one gets it", async () => {
  const players = await createPlayers(server, 10);
  const replies = await Promise.all(
    players.map((player, index) =>
      player.api.patch("/me", { handle: index % 2 ? "vega" : "VEGA" }),
    ),
  );
  expect(countBy(replies, (reply) => reply.status)).toEqual({ 200: 1, 409: 9 });
});

test.each([
  ["ab", "Use at least 3 characters."],
  ["a".repeat(21), "Use at most 20 characters."],
  ["two words", "Use only the letters A to Z, digits and underscores."],
  ["v\u0435ga", "Use only the letters A to Z, digits and underscores."],
  ["sh1t_head", "That handle is not allowed."],
])("the handle %j is refused with the reason", async (handle, reason) => {
  expect((await chooseAsNewPlayer(handle)).message).toContain(reason);
});

test("nothing but the handle can be changed", async () => {
  const player = await createPlayer(server);
  const { body } = await player.api.patch("/me", {
    handle: "Deneb",
    points: 9000,
    email: "x@example.test",
  });
  expect(body).toMatchObject({ points: 0, email: player.email });
});
