import { pick } from "es-toolkit";
import { expect, test, vi } from "vitest";

import { createHeadlessApp } from "@skyglint/tests/support/headless-app";

const ADA = { token: "ada-token", user: { id: "1", handle: "ada" } };
const BOB = { token: "bob-token", user: { id: "2", handle: "bob" } };

const echoBearer = async (request) => Response.json(request.headers.get("Authorization"));
const refuse = async () =>
  Response.json({ code: "signed_out", message: "Sign in." }, { status: 401 });

/** `previous` is an earlier run, whose storage and keychain are kept. */
function launch(fetch, previous = {}) {
  return createHeadlessApp({ network: { fetch }, ...pick(previous, ["storage", "secrets"]) });
}

async function launchAsAda(send) {
  const app = launch(send);
  await app.session.signIn(ADA);
  app.queryClient.setQueryData(["me"], { points: 120 });
  return app;
}

test("requests carry the token after a restart", async () => {
  const restarted = launch(echoBearer, await launchAsAda(echoBearer));

  expect((await restarted.api.GET("/me")).data).toBe("Bearer ada-token");
});

test.each([
  ["ends", echoBearer],
  ["no longer knows", refuse],
])("no token stays in the keychain once the server %s the session", async (_, send) => {
  const app = await launchAsAda(send);

  await app.session.signOut();
  await app.session.finishSignOut();

  expect(await app.secrets.get("session-token")).toBeNull();
  expect(await app.secrets.get("left-session-token")).toBeNull();
});

test("a sign-out that is finished late ends its own session, not the next player's", async () => {
  const offline = await launchAsAda(() => Promise.reject(new Error("fetch failed")));
  await offline.session.signOut();
  const send = vi.fn(echoBearer);
  const app = launch(send, offline);
  await app.session.signIn(BOB);

  await app.session.finishSignOut();

  expect(send.mock.lastCall[0].headers.get("Authorization")).toBe("Bearer ada-token");
});

test("a fresh install deletes a token that the keychain kept", async () => {
  const { secrets } = await launchAsAda(echoBearer);
  expect(await secrets.get("session-token")).toBe("ada-token");

  launch(echoBearer, { secrets });

  expect(await secrets.get("session-token")).toBeNull();
});

test("a refused token expires the session but keeps its user and data", async () => {
  const app = await launchAsAda(refuse);

  await app.api.GET("/me");

  expect(app.session.getState()).toEqual({ status: "expired", user: ADA.user });
  expect(app.queryClient.getQueryData(["me"])).toEqual({ points: 120 });
});

test("a locked keychain is no sign-out", async () => {
  const app = await launchAsAda(refuse);
  app.secrets.get = () => Promise.reject(new Error("The phone is locked"));

  await app.api.GET("/me");

  expect(app.session.getState().status).toBe("signed-in");
});

test("a late refusal of an old token leaves the new session alone", async () => {
  const app = await launchAsAda(async () => {
    await app.session.signIn(BOB);
    return refuse();
  });

  await app.api.GET("/me");

  expect(app.session.getState()).toEqual({ status: "signed-in", user: BOB.user });
});
