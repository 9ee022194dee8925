import { expect, test } from "vitest";

import { startOwnServer } from "@skyglint/tests/support/own-server";
import { newAddress, requestCode, signIn } from "@skyglint/tests/support/players";

import { seedPlayers, TEST_CODE, TEST_LOGINS } from "../logins";

const { email } = TEST_LOGINS[0];

async function startSeededServer(jobs) {
  const server = await startOwnServer({ jobs });
  await seedPlayers(server.context);
  return server;
}

test("only a test login gets the fixed code", async () => {
  const server = await startOwnServer();
  expect(await requestCode(server, email)).toBe(TEST_CODE);
  expect(await requestCode(server, newAddress())).not.toBe(TEST_CODE);
});

test("every seeded player is on the leaderboard", async () => {
  const server = await startSeededServer(["catalog"]);
  const { entries } = (await server.api.get("/leaderboards")).body;
  expect(entries.map((entry) => entry.handle).sort()).toEqual(
    TEST_LOGINS.map((login) => login.handle).sort(),
  );
});

test("seeding again changes nothing", async () => {
  const server = await startSeededServer(["catalog"]);
  const before = await server.api.get("/leaderboards");

  await seedPlayers(server.context);

  expect((await server.api.get("/leaderboards")).body).toEqual(before.body);
});

test("the first player has friends and a request, even with an empty catalog", async () => {
  const vera = await signIn(await startSeededServer([]), { email });
  expect((await vera.api.get("/orbit")).body).toMatchObject({
    friends: [{ handle: "AmaraZenith" }, { handle: "kenji_73" }],
    incoming: [{ handle: "CruzDelSur" }],
  });
});

test("a deleted player comes back with their friends at the next seeding", async () => {
  const server = await startSeededServer([]);
  await (await signIn(server, { email })).api.delete("/me");

  await seedPlayers(server.context);

  const vera = await signIn(server, { email });
  expect((await vera.api.get("/orbit")).body.friends).toHaveLength(2);
});
