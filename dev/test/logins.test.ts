import { afterAll, expect, test } from "vitest";

import { startOwnServer } from "@skyglint/tests/support/own-server";
import { newAddress, requestCode, signIn } from "@skyglint/tests/support/players";
import { startTestServer } from "@skyglint/tests/support/server";

import { seedPlayers, TEST_CODE, TEST_LOGINS } from "../logins";

const { email } = TEST_LOGINS[0];

const seeded = await startTestServer({ jobs: ["catalog"] });
afterAll(() => seeded.stop());
await seedPlayers(seeded.context);

async function seedWithoutCatalog() {
  const server = await startOwnServer();
  await seedPlayers(server.context);
  return server;
}

test("only a test login gets the fixed code", async () => {
  expect(await requestCode(seeded, email)).toBe(TEST_CODE);
  expect(await requestCode(seeded, newAddress())).not.toBe(TEST_CODE);
});

test("every seeded player is on the leaderboard", async () => {
  const { entries } = (await seeded.api.get("/leaderboards")).body;
  expect(entries.map((entry) => entry.handle).sort()).toEqual(
    TEST_LOGINS.map((login) => login.handle).sort(),
  );
});

test("the first player has won some badges, and has others still to win", async () => {
  const vera = await signIn(seeded, { email });
  const { badges } = (await vera.api.get("/me/collection")).body;
  expect(badges).toEqual(expect.arrayContaining(["kinds", "navigation", "break_ups"]));
  expect(badges).not.toContain("landmarks");
});

test("seeding again changes nothing", async () => {
  const before = await seeded.api.get("/leaderboards");

  await seedPlayers(seeded.context);

  expect((await seeded.api.get("/leaderboards")).body).toEqual(before.body);
});

test("the first player has friends and a request, even with an empty catalog", async () => {
  const vera = await signIn(await seedWithoutCatalog(), { email });
  expect((await vera.api.get("/orbit")).body).toMatchObject({
    friends: [{ handle: "AmaraZenith" }, { handle: "kenji_73" }],
    incoming: [{ handle: "CruzDelSur" }],
  });
});

test("a deleted player comes back with their friends at the next seeding", async () => {
  const server = await seedWithoutCatalog();
  await (await signIn(server, { email })).api.delete("/me");

  await seedPlayers(server.context);

  const vera = await signIn(server, { email });
  expect((await vera.api.get("/orbit")).body.friends).toHaveLength(2);
});
