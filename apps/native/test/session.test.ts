import { expect, test, vi } from "vitest";

import { queryClientOf } from "@/lib/query-client";
import { sessionStore, signIn, signOut } from "@/lib/session";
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

test("signing out takes the token out of the keychain", async () => {
  const services = await launchAsAda(echoBearer);

  await signOut(services);

  expect(await services.secrets.get("session-token")).toBeNull();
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

test.each([
  ["signs out", signOut],
  ["gives way to another", (services) => signIn(services, BOB)],
])("what was fetched is forgotten when the account %s", async (_, leave) => {
  const services = await launchAsAda(echoBearer);

  await leave(services);

  expect(queryClientOf(services).getQueryData(["me"])).toBeUndefined();
});
