import { difference, uniq } from "es-toolkit";
import { afterAll, expect, test } from "vitest";

import { clientWithToken, createPlayer } from "@skyglint/tests/support/players";
import { startTestServer } from "@skyglint/tests/support/server";

import { createApi } from "../../src/http/api";

const PUBLIC_ROUTES = [
  "GET /aircraft",
  "POST /auth/code",
  "POST /auth/verify",
  "GET /catalog",
  "GET /conjunctions",
  "GET /conjunctions/:id",
  "GET /decays/:id",
  "GET /delete-account",
  "POST /delete-account",
  "POST /delete-account/confirm",
  "GET /elements",
  "GET /events",
  "GET /health",
  "GET /launches",
  "GET /launches/:id",
  "GET /leaderboards",
  "GET /models/:file",
  "GET /news",
  "GET /news/:id",
  "GET /objects",
  "GET /objects/:id",
  "GET /objects/:id/transmitters",
  "GET /openapi.json",
  "GET /transmitters",
];

const routes = uniq(createApi().routes.map(({ method, path }) => `${method} ${path}`));
const privateRoutes = difference(routes, PUBLIC_ROUTES);

const server = await startTestServer();
afterAll(() => server.stop());

const deleted = await createPlayer(server);
await deleted.api.delete("/me");

function call(api, route) {
  const [method, path] = route.split(" ");
  return api[method.toLowerCase()](path.replaceAll(/:\w+/g, "1"));
}

test.each(privateRoutes)("%s requires a working token", async (route) => {
  for (const api of [server.api, clientWithToken(server, "made.up"), deleted.api]) {
    expect(await call(api, route)).toMatchObject({ status: 401, body: { code: "signed_out" } });
  }
});

test.each(PUBLIC_ROUTES)("%s is open to guests", async (route) => {
  expect(routes).toContain(route);
  expect((await call(server.api, route)).status).not.toBe(401);
});

test("the OpenAPI document asks for a token on exactly the routes that require one", async () => {
  const { paths } = (await server.api.get("/openapi.json")).body;
  const documented = Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations)
      .filter(([, { security }]) => security?.every((way) => way.bearer))
      .map(([method]) => `${method.toUpperCase()} ${path.replaceAll(/{(\w+)}/g, ":$1")}`),
  );
  expect(documented.toSorted()).toEqual(privateRoutes.toSorted());
});
