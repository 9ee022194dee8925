import { expect, test, vi } from "vitest";

import { finishSignOut, sessionStore, signIn, signOut } from "@/lib/account/session";
import { queryClientOf } from "@/lib/query-client";
import { createApi } from "@/services/api";
import { createMemoryStorage, createStandInSecrets } from "@skyglint/dev-app/stand-ins/storage";

const ADA = { token: "ada-token", user: { id: "1", handle: "ada" } };
const BOB = { token: "bob-token", user: { id: "2", handle: "bob" } };

const echoBearer = async (request) => Response.json(request.headers.get("Authorization"));
const refuse = async () =>
  Response.json({ code: "signed_out", message: "Sign in." }, { status: 401 });

function launch(
  send,
  { storage = createMemoryStorage(), secrets = createStandInSecrets(createMemoryStorage()) } = {},
) {
  const services = {
    api: createApi("http://api.test", send),
    storage,
    secrets,
    crashReporter: { report: vi.fn() },
  };
  sessionStore(services);
  return services;
}

async function launchAsAda(send) {
  const services = launch(send);
  await signIn(services, ADA);
  queryClientOf(services).setQueryData(["me"], { points: 120 });
  return services;
}

test("requests carry the token after a restart", async () => {
  const restarted = launch(echoBearer, await launchAsAda(echoBearer));

  expect((await restarted.api.GET("/me")).data).toBe("Bearer ada-token");
});

test.each([
  ["ends", echoBearer],
  ["no longer knows", refuse],
])("no token stays in the keychain once the server %s the session", async (_, send) => {
  const services = await launchAsAda(send);

  await signOut(services);
  await finishSignOut(services);

  expect(await services.secrets.get("session-token")).toBeNull();
  expect(await services.secrets.get("left-session-token")).toBeNull();
});

test("a sign-out that is finished late ends its own session, not the next player's", async () => {
  const offline = await launchAsAda(() => Promise.reject(new Error("fetch failed")));
  await signOut(offline);
  const send = vi.fn(echoBearer);
  const services = launch(send, offline);
  await signIn(services, BOB);

  await finishSignOut(services);

  expect(send.mock.lastCall[0].headers.get("Authorization")).toBe("Bearer ada-token");
});

test("a fresh install deletes a token that the keychain kept", async () => {
  const { secrets } = await launchAsAda(echoBearer);
  expect(await secrets.get("session-token")).toBe("ada-token");

  launch(echoBearer, { secrets });

  expect(await secrets.get("session-token")).toBeNull();
});

test("a refused token expires the session but keeps its user and data", async () => {
  const services = await launchAsAda(refuse);

  await services.api.GET("/me");

  expect(sessionStore(services).getState()).toEqual({ status: "expired", user: ADA.user });
  expect(queryClientOf(services).getQueryData(["me"])).toEqual({ points: 120 });
});

test("a locked keychain is no sign-out", async () => {
  const services = await launchAsAda(refuse);
  services.secrets.get = () => Promise.reject(new Error("The phone is locked"));

  await services.api.GET("/me");

  expect(sessionStore(services).getState().status).toBe("signed-in");
});

test("a late refusal of an old token leaves the new session alone", async () => {
  const services = await launchAsAda(async () => {
    await signIn(services, BOB);
    return refuse();
  });

  await services.api.GET("/me");

  expect(sessionStore(services).getState()).toEqual({ status: "signed-in", user: BOB.user });
});
