import { expect, test } from "vitest";

import { createPlayer } from "@skyglint/tests/support/players";

import { ANDROID, IPHONE, startWithRelay } from "../support/push-relay";

test("a token follows the player who is signed in on the phone", async () => {
  const server = await startWithRelay();
  const next = await createPlayer(server);

  await next.api.put("/push-token", IPHONE);

  expect(await server.sendTo(server.player)).toBe(false);
  expect(await server.sendTo(next)).toBe(true);
});

test("a phone's new token replaces its old one", async () => {
  const server = await startWithRelay();
  await server.player.api.put("/push-token", { ...IPHONE, token: "fresh" });
  await server.sendTo(server.player);
  expect(server.relay.delivered).toMatchObject([{ tokens: ["fresh"] }]);
});

test("uploads that cross are all accepted", async () => {
  const { player } = await startWithRelay();
  const replies = await Promise.all(
    [IPHONE, ANDROID, IPHONE, ANDROID].map((phone) => player.api.put("/push-token", phone)),
  );
  expect(replies.map(({ status }) => status)).toEqual([204, 204, 204, 204]);
});

test.each([
  ["the player signs out", ({ player }) => player.api.post("/auth/sign-out")],
  ["the account is deleted", ({ player }) => player.api.delete("/me")],
  [
    "the session expires",
    ({ context }) => context.db.$client.query("update sessions set expires_at = 'yesterday'"),
  ],
])("a token is dropped when %s", async (_, end) => {
  const server = await startWithRelay();
  await end(server);
  await server.sendTo(server.player);
  expect(server.relay.requests).toBe(0);
});

test.each(["Unregistered", "ExpiredToken", "NotRegistered", "Requested entity was not found."])(
  "a token that the relay reports as %j is not used again",
  async (error) => {
    const server = await startWithRelay();
    server.relay.errors[IPHONE.token] = error;
    await server.sendTo(server.player);
    await server.sendTo(server.player);
    expect(server.relay.requests).toBe(1);
  },
);

test("a token outlives BadDeviceToken, which a relay in the wrong environment says of all", async () => {
  const server = await startWithRelay();
  server.relay.errors = { [IPHONE.token]: "BadDeviceToken" };
  await expect(server.sendTo(server.player)).rejects.toThrow("BadDeviceToken");

  server.relay.errors = {};

  expect(await server.sendTo(server.player)).toBe(true);
});

test.each([
  ["is empty", ""],
  ["holds a NUL", "a\0b"],
  ["is too long", "a".repeat(1025)],
])("a token that %s is refused", async (_, token) => {
  const { player } = await startWithRelay();
  expect((await player.api.put("/push-token", { ...IPHONE, token })).status).toBe(400);
});
