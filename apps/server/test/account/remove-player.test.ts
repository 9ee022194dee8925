import { randomUUID } from "node:crypto";

import { afterAll, expect, test } from "vitest";

import { earn } from "@skyglint/tests/support/check-ins";
import { createPlayer } from "@skyglint/tests/support/players";
import { startTestServer } from "@skyglint/tests/support/server";

import { settingsFor, startEntry } from "../support/production";

const server = await startTestServer({ jobs: ["catalog"] });
afterAll(() => server.stop());

function removePlayer(id) {
  return startEntry("remove-player.ts", settingsFor(server), [id]).ended;
}

test("a player whom the operator removes leaves the leaderboard, and the rest move up", async () => {
  const cheat = await createPlayer(server, { handle: "cheat" });
  const honest = await createPlayer(server, { handle: "honest" });
  await earn(server, cheat, 200);
  await earn(server, honest, 100);

  expect(await removePlayer(cheat.id)).toEqual({
    exitCode: 0,
    output: "Removed cheat and all their data.\n",
  });

  expect((await honest.api.get("/leaderboards")).body).toMatchObject({
    entries: [{ handle: "honest" }],
    me: { rank: 1 },
  });
});

test.each([
  ["an id that nobody has", randomUUID(), "That player could not be found.\n"],
  ["a handle", "honest", "Give one player's id, as it stands in the report.\n"],
])("%s is refused with the reason", async (_, typed, output) => {
  expect(await removePlayer(typed)).toEqual({ exitCode: 1, output });
});
